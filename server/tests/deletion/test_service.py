from unittest.mock import Mock

import pytest

from tests.support import factories
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.support.media_files import create_jpeg, list_stored_files
from tests.support.phone import Upload, build_answer, build_interview, build_plant, get_error
from vereda.database import db
from vereda.deletion.service import delete_interview, delete_plant
from vereda.deletion.tasks import delete_pending_objects
from vereda.interviews.models import Answer, Interview
from vereda.media.models import MediaFile, MediaUpload
from vereda.plants.models import PlantRecord
from vereda.storage.base import StorageUnavailableError


@pytest.fixture
def plant(project, researcher, interview):
    return factories.create_plant(project, researcher, interview_id=interview.id)


@pytest.fixture
def stored_photo(phone, plant):
    upload = Upload(plant.id, create_jpeg(), owner_type="plant")
    phone.send_file(upload)
    return upload


@pytest.fixture
def unfinished_upload(phone, interview):
    upload = Upload(interview.id, create_jpeg())
    phone.send_parts(upload)
    return upload


def count_received_rows():
    return sum(map(count_rows, [Interview, Answer, PlantRecord, MediaFile, MediaUpload]))


@pytest.mark.usefixtures("stored_photo", "unfinished_upload")
def test_deleting_an_interview_removes_every_row_and_object_under_it(phone, interview, storage):
    phone.post_answers(interview.id, build_answer("age", 40))

    delete_interview(interview)

    assert (count_received_rows(), list_stored_files(storage)) == (0, [])


@pytest.mark.usefixtures("stored_photo")
def test_deleting_a_plant_keeps_its_interview(plant, storage):
    delete_plant(plant)

    assert (count_rows(Interview), count_received_rows(), list_stored_files(storage)) == (1, 1, [])


@pytest.mark.usefixtures("stored_photo")
def test_periodic_task_deletes_objects_when_storage_was_down(interview, storage, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_object", Mock(side_effect=StorageUnavailableError))
        delete_interview(interview)

    delete_pending_objects()

    assert list_stored_files(storage) == []


def test_phone_cannot_restore_anything_under_a_deleted_interview(
    phone, project, form, interview, plant, stored_photo, unfinished_upload
):
    interview_id, plant_id = str(interview.id), str(plant.id)
    delete_interview(interview)

    responses = [
        phone.post("/interviews", build_interview(form, id=interview_id)),
        phone.post_answers(interview_id, build_answer("age", 40)),
        phone.post("/plants", build_plant(project, id=plant_id)),
        phone.post("/plants", build_plant(project, interviewId=interview_id)),
        phone.start_upload(stored_photo),
        phone.get(unfinished_upload.path),
        phone.put_part(unfinished_upload, 1),
        phone.complete_upload(unfinished_upload),
    ]

    assert set(map(get_error, responses)) == {(410, "deleted")}
    assert count_received_rows() == 0


@pytest.mark.parametrize("attempt", range(5))
def test_deletion_leaves_nothing_when_it_races_with_a_phone(
    app, phone, project, form, interview, unfinished_upload, storage, attempt
):
    interview_id = interview.id
    interview_body = build_interview(form, id=str(interview_id))
    plant_body = build_plant(project, interviewId=str(interview_id))

    def delete_in_own_session():
        with app.app_context():
            delete_interview(db.session.get_one(Interview, interview_id))

    _, *responses = run_concurrently(
        delete_in_own_session,
        lambda: phone.complete_upload(unfinished_upload),
        lambda: phone.start_upload(Upload(interview_id, b"photo")),
        lambda: phone.post("/interviews", interview_body),
        lambda: phone.post("/plants", plant_body),
    )

    assert {response.status_code for response in responses} <= {200, 410}
    assert (count_received_rows(), list_stored_files(storage)) == (0, [])
