from uuid import uuid4

import pytest

from tests.support import factories
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.support.phone import Upload, create_phone, get_error
from vereda.media.models import MAX_MEDIA_SIZE, PART_SIZE, MediaUpload


@pytest.fixture
def upload(phone, interview):
    """A started upload of two parts."""
    upload = Upload(interview.id, bytes(PART_SIZE))
    assert phone.start_upload(upload).json == {"uploadId": str(upload.id)}
    return upload


def test_status_lists_the_parts_that_arrived(phone, upload):
    assert phone.put_part(upload, 2).json == {"partNumber": 2}

    assert phone.get(upload.path).json == {"partsDone": [2]}


def test_repeated_start_keeps_the_parts(phone, upload):
    phone.put_part(upload, 1)

    assert phone.start_upload(upload).json == {"uploadId": str(upload.id)}
    assert phone.get(upload.path).json == {"partsDone": [1]}


def test_concurrent_starts_create_one_upload(phone, interview):
    upload = Upload(interview.id, b"photo")

    responses = run_concurrently(*[lambda: phone.start_upload(upload)] * 4)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(MediaUpload) == 1


def test_concurrent_parts_are_all_recorded(phone, upload):
    run_concurrently(*[lambda: phone.put_part(upload, 1), lambda: phone.put_part(upload, 2)] * 2)

    assert phone.complete_upload(upload).status_code == 200


def test_start_refuses_a_known_id_with_another_size(phone, upload):
    assert get_error(phone.start_upload(upload, bytes=100)) == (409, "media_changed")


def test_start_refuses_the_id_of_another_author(app, form, admin, upload):
    own_interview = factories.create_interview(form, admin)

    response = create_phone(app, admin).start_upload(upload, ownerId=str(own_interview.id))

    assert get_error(response) == (409, "id_conflict")


def test_start_refuses_an_unknown_owner(phone):
    assert get_error(phone.start_upload(Upload(uuid4(), b"photo"))) == (404, "owner_not_found")


def test_start_refuses_the_owner_of_another_author(app, admin, interview):
    response = create_phone(app, admin).start_upload(Upload(interview.id, b"photo"))

    assert get_error(response) == (404, "owner_not_found")


@pytest.mark.parametrize(("size", "status"), [(MAX_MEDIA_SIZE, 200), (MAX_MEDIA_SIZE + 1, 413)])
def test_start_enforces_the_size_limit(phone, interview, size, status):
    assert phone.start_upload(Upload(interview.id, b"photo"), bytes=size).status_code == status


@pytest.mark.parametrize(
    ("name", "value"),
    [("bytes", 0), ("fileKey", "c2hvcnQ="), ("mime", "text/html"), ("mime", "audio/x-ima-adpcm")],
)
def test_start_names_the_invalid_field(phone, interview, name, value):
    response = phone.start_upload(Upload(interview.id, b"photo"), **{name: value})

    assert get_error(response) == (422, "invalid_request")
    assert response.json["reason"].startswith(name)


@pytest.mark.parametrize(("part_number", "size"), [(1, 5_000_000), (2, 1), (0, PART_SIZE), (3, 1)])
def test_part_with_a_wrong_number_or_size_is_refused(phone, upload, part_number, size):
    assert get_error(phone.put_part(upload, part_number, bytes(size))) == (422, "invalid_part")
    assert phone.get(upload.path).json == {"partsDone": []}


def test_part_is_refused_for_the_upload_of_another_author(app, admin, upload):
    assert get_error(create_phone(app, admin).put_part(upload, 2)) == (404, "upload_not_found")


def test_status_of_an_unknown_upload_is_not_found(phone):
    assert get_error(phone.get(f"/media/uploads/{uuid4()}")) == (404, "upload_not_found")
