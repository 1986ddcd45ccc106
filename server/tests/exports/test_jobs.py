from datetime import UTC, datetime
from functools import partial
from io import BytesIO
from unittest.mock import Mock
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from tests.support.exports import build_export, list_export_files, queue_export, read_export
from tests.support.factories import count_rows, create_media_file, create_plant
from vereda.database import db
from vereda.deletion.tasks import delete_pending_objects
from vereda.exports import multipart_writer
from vereda.exports.builder import MAX_ATTEMPT_COUNT
from vereda.exports.models import Export
from vereda.exports.tasks import remove_expired_exports, resume_exports, run_export
from vereda.plants.models import PlantRecord
from vereda.storage.base import StorageUnavailableError


def raise_error(error):
    raise error


def resume_and_reload(export):
    resume_exports()
    db.session.refresh(export)


@pytest.fixture
def abandoned_export(project, interview, interrupt_storage):
    """An export whose worker exited after uploading a part. SystemExit bypasses every handler."""
    export = queue_export(project)
    interrupt_storage("complete_multipart_upload", partial(raise_error, SystemExit))
    with pytest.raises(SystemExit):
        run_export(str(export.id))
    return export


def test_periodic_task_builds_an_export_whose_task_was_lost(project):
    export = queue_export(project)

    resume_and_reload(export)

    assert export.state == "ready"


def test_periodic_task_rebuilds_an_export_whose_worker_exited(abandoned_export):
    resume_and_reload(abandoned_export)

    assert (abandoned_export.state, abandoned_export.attempt_count) == ("ready", 2)


def test_parts_of_an_aborted_attempt_are_deleted(abandoned_export, storage):
    resume_and_reload(abandoned_export)
    delete_pending_objects()

    assert list_export_files(storage) == [storage.objects_directory / abandoned_export.key]


def test_repeated_task_skips_a_running_build(project, interrupt_storage):
    interrupt_storage("upload_part", resume_exports)

    export = build_export(project)

    assert (export.state, export.attempt_count) == ("ready", 1)


def test_repeated_task_skips_a_finished_export(project):
    export = build_export(project)

    run_export(str(export.id))

    db.session.refresh(export)
    assert export.attempt_count == 1


def test_export_is_retried_after_a_storage_outage(project, interrupt_storage):
    interrupt_storage("upload_part", partial(raise_error, StorageUnavailableError))
    export = build_export(project)

    resume_and_reload(export)

    assert (export.state, export.attempt_count) == ("ready", 2)


def test_export_fails_if_every_attempt_fails(project, storage, monkeypatch):
    monkeypatch.setattr(storage, "upload_part", Mock(side_effect=StorageUnavailableError))
    export = queue_export(project)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        resume_and_reload(export)

    assert export.state == "failed"


def test_unexpected_error_fails_the_export_and_leaves_no_file(project, interrupt_storage, storage):
    interrupt_storage("complete_multipart_upload", partial(raise_error, ValueError("defect")))

    with pytest.raises(ValueError, match="defect"):
        build_export(project)

    assert db.session.scalar(select(Export.state)) == "failed"
    assert list_export_files(storage) == []


def test_progress_is_visible_during_the_build(project, interview, interrupt_storage, monkeypatch):
    monkeypatch.setattr(multipart_writer, "BASE_PART_SIZE", 1_000_000)
    create_media_file(interview, bytes(2_000_000))
    readings = []
    interrupt_storage(
        "upload_part", lambda: readings.append(db.session.scalar(select(Export.progress)))
    )

    build_export(project)

    assert 0.3 < readings[0] < 0.7


def test_archive_is_one_snapshot_if_data_arrives_during_the_build(
    project, researcher, interrupt_storage
):
    plant = create_plant(project, researcher)
    create_media_file(plant)
    plant_id = plant.id
    interrupt_storage(
        "read_object", lambda: create_media_file(db.session.get(PlantRecord, plant_id))
    )

    archive = ZipFile(BytesIO(read_export(build_export(project))))

    assert len(archive.read("media.csv").splitlines()) == 2


def test_only_expired_exports_are_removed(project, storage):
    expired, current = build_export(project), build_export(project)
    expired.expires_at = datetime.now(UTC)
    db.session.commit()

    remove_expired_exports()

    assert count_rows(Export) == 1
    assert list_export_files(storage) == [storage.objects_directory / current.key]
