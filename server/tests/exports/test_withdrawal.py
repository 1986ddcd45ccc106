from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import text

from tests.support.concurrency import wait_until
from tests.support.exports import build_export, list_export_files, queue_export, read_export
from tests.support.factories import create_form, create_interview, create_media_file, create_plant
from vereda.database import db
from vereda.deletion.service import delete_interview, delete_items, delete_plant
from vereda.exports.kinds import EXPORT_KINDS
from vereda.exports.service import withdraw_exports
from vereda.exports.tasks import run_export
from vereda.interviews.models import Interview

WAITING_LOCKS_QUERY = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database "
    "WHERE locktype = 'advisory' AND NOT granted AND datname = current_database()"
)


def delete_interview_by_id(interview_id):
    delete_interview(db.session.get(Interview, interview_id))


@pytest.mark.parametrize("kind", EXPORT_KINDS)
def test_deleting_an_interview_erases_a_stored_export(project, form, interview, storage, kind):
    create_plant(project, interview.author, interview=interview)
    export = build_export(project, kind, form_id=form.id if "interviews" in kind else None)

    delete_interview(interview)

    assert export.state == "withdrawn"
    assert list_export_files(storage) == []


def test_deleting_a_plant_record_erases_a_stored_export(project, researcher, storage):
    plant = create_plant(project, researcher)
    build_export(project, author_id=researcher.id)

    delete_plant(plant)

    assert list_export_files(storage) == []


@pytest.mark.parametrize(
    "method_name",
    ["create_multipart_upload", "read_object", "upload_part", "complete_multipart_upload"],
)
def test_deleting_an_interview_erases_a_build_in_progress(
    project, interview, storage, interrupt_storage, method_name
):
    create_media_file(interview)
    interrupt_storage(method_name, partial(delete_interview_by_id, interview.id))

    export = build_export(project)

    assert export.state == "withdrawn"
    assert list_export_files(storage) == []


def test_build_omits_an_interview_whose_deletion_was_uncommitted_at_its_start(
    project, form, interview
):
    export = queue_export(project, "interviews_csv", form_id=form.id)
    interview_id = interview.id
    withdraw_exports(interview)

    with ThreadPoolExecutor(1) as executor:
        build = executor.submit(run_export, str(export.id))
        wait_until(lambda: build.done() or db.session.scalar(WAITING_LOCKS_QUERY))
        delete_items([interview_id], [])

    db.session.refresh(export)
    assert str(interview_id).encode() not in read_export(export)


def test_deleting_an_interview_keeps_the_exports_that_cannot_hold_it(
    project, form, researcher, admin
):
    earlier_export = build_export(project)
    interview = create_interview(form, researcher)
    exports = [
        earlier_export,
        build_export(project, author_id=admin.id),
        build_export(project, "interviews_csv", form_id=create_form(project).id),
    ]

    delete_interview(interview)

    assert [export.state for export in exports] == ["ready"] * 3
