"""deploy/backup.sh and deploy/restore.sh."""

import os
import subprocess
from uuid import uuid4

import pytest
from sqlalchemy import NullPool, create_engine, text

from dev.databases import create_database_if_missing, drop_database
from tests.support import factories
from tests.support.buckets import create_temporary_bucket, list_keys
from tests.support.deployment import DEPLOY_DIRECTORY, build_storage_settings
from tests.support.media_files import ADPCM_BLOCKS, create_jpeg, read_object
from tests.support.phone import Upload, build_answer
from vereda.database import db

pytestmark = pytest.mark.integration


def run_script(name, directory, database_url, storage):
    environment = {**os.environ, **build_storage_settings(database_url, storage)}
    return subprocess.run([DEPLOY_DIRECTORY / name, directory], env=environment).returncode


def read_tables(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        query = 'SELECT row::text FROM "{}" AS row ORDER BY 1'
        names = [*db.metadata.tables, "alembic_version"]
        return {name: connection.scalars(text(query.format(name))).all() for name in names}


def read_objects(storage):
    return {key: read_object(storage, key) for key in list_keys(storage)}


@pytest.fixture
def backup_directory(tmp_path, database_url, storage, phone, project, researcher, interview):
    """The backup of a project with answers, a plant, media and an unfinished upload."""
    plant = factories.create_plant(project, researcher, interview_id=interview.id)
    phone.post_answers(interview.id, build_answer("remarks", "ka'a he'ẽ 🌿"))
    phone.send_file(Upload(interview.id, ADPCM_BLOCKS, "audio"))
    phone.send_file(Upload(plant.id, create_jpeg(), owner_type="plant"))
    phone.send_parts(Upload(interview.id, create_jpeg()))
    assert run_script("backup.sh", tmp_path / "backup", database_url, storage) == 0
    return tmp_path / "backup"


@pytest.fixture
def empty_database_url(database_url):
    url = database_url.set(database=f"vereda_test_{uuid4().hex}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture
def empty_storage():
    with create_temporary_bucket() as storage:
        yield storage


def test_restore_reproduces_every_row_except_unfinished_uploads(
    backup_directory, database_url, empty_database_url, empty_storage
):
    assert run_script("restore.sh", backup_directory, empty_database_url, empty_storage) == 0

    assert read_tables(empty_database_url) == {**read_tables(database_url), "media_uploads": []}


def test_restore_reproduces_every_object(
    backup_directory, storage, empty_database_url, empty_storage
):
    run_script("restore.sh", backup_directory, empty_database_url, empty_storage)

    assert len(list_keys(empty_storage)) == 4
    assert read_objects(empty_storage) == read_objects(storage)


def test_restore_refuses_a_database_that_has_data(backup_directory, database_url, storage):
    factories.create_user()
    tables = read_tables(database_url)

    assert run_script("restore.sh", backup_directory, database_url, storage) != 0
    assert read_tables(database_url) == tables


def test_backup_refuses_to_overwrite_another(backup_directory, database_url, storage):
    assert run_script("backup.sh", backup_directory, database_url, storage) != 0
