"""Exports on a real S3 server, built by a process that can be killed."""

import sys
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select, text

from tests.support.buckets import list_keys
from tests.support.concurrency import wait_until
from tests.support.deployment import Deployment, build_storage_settings
from tests.support.exports import build_export, queue_export, read_export
from tests.support.factories import create_media_file
from vereda.database import db
from vereda.deletion.service import delete_interview
from vereda.exports.models import Export
from vereda.exports.multipart_writer import BASE_PART_SIZE
from vereda.exports.tasks import resume_exports

pytestmark = pytest.mark.integration

BUILD_SCRIPT = """
import sys
import vereda.worker
from vereda.exports.tasks import run_export
run_export(sys.argv[1])
"""
AUDIO = bytes(BASE_PART_SIZE + 1)


@pytest.fixture
def export(project, interview):
    create_media_file(interview, AUDIO, "audio")
    return queue_export(project)


@pytest.fixture
def table_lock(app):
    """A transaction that blocks builds at the table of use categories until it is rolled back."""
    with db.engine.connect() as connection:
        yield connection


@pytest.fixture
def blocked_builder(export, table_lock, database_url, storage, tmp_path):
    settings = build_storage_settings(database_url, storage) | {"SMTP_URL": "smtp://127.0.0.1"}
    table_lock.execute(text("LOCK TABLE use_categories"))
    with Deployment(tmp_path, **settings) as deployment:
        deployment.start_process("builder", sys.executable, "-c", BUILD_SCRIPT, str(export.id))
        wait_until(lambda: db.session.scalar(select(Export.multipart_id)))
        yield deployment.processes["builder"]


def is_ready_after_resume():
    resume_exports()
    return db.session.scalar(select(Export.state)) == "ready"


def test_export_is_rebuilt_after_its_builder_is_killed(export, blocked_builder, table_lock):
    blocked_builder.kill()
    table_lock.rollback()

    wait_until(is_ready_after_resume)

    db.session.refresh(export)
    assert export.attempt_count == 2
    assert ZipFile(BytesIO(read_export(export))).testzip() is None


def test_deleting_an_interview_empties_the_bucket_during_a_build(
    interview, export, blocked_builder, table_lock, storage
):
    delete_interview(interview)
    table_lock.rollback()

    assert blocked_builder.wait() == 0
    assert list_keys(storage) == []
    uploads = storage.client.list_multipart_uploads(Bucket=storage.bucket, Prefix=export.key)
    assert uploads.get("Uploads", []) == []


def test_deleting_an_interview_empties_the_bucket_after_a_build(project, interview, storage):
    build_export(project)

    delete_interview(interview)

    assert list_keys(storage) == []
