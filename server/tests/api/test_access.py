"""The checks that every route with project data shares."""

import pytest
from sqlalchemy import delete

from tests.support.phone import Phone, Upload, build_interview, build_plant, get_error
from vereda.database import db
from vereda.projects.models import Membership

REQUESTS = {
    "forms": lambda phone, form, _upload: phone.get(f"/projects/{form.project_id}/forms"),
    "interview": lambda phone, form, _upload: phone.post("/interviews", build_interview(form)),
    "answers": lambda phone, _form, upload: phone.post_answers(upload.body["ownerId"]),
    "plant": lambda phone, form, _upload: phone.post("/plants", build_plant(form.project)),
    "upload": lambda phone, _form, upload: phone.start_upload(upload),
    "status": lambda phone, _form, upload: phone.get(upload.path),
    "part": lambda phone, _form, upload: phone.put_part(upload, 1),
    "completion": lambda phone, _form, upload: phone.complete_upload(upload),
}

pytestmark = pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS)


@pytest.fixture
def upload(phone, interview):
    upload = Upload(interview.id, b"photo")
    phone.send_parts(upload)
    return upload


def test_route_answers_a_member_without_caching(send_request, phone, form, upload):
    response = send_request(phone, form, upload)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


def test_route_refuses_a_malformed_token(send_request, client, form, upload):
    response = send_request(Phone(client, "not-a-token"), form, upload)

    assert get_error(response) == (401, "unauthorized")


def test_route_refuses_a_removed_member(send_request, phone, form, upload, researcher):
    db.session.execute(delete(Membership).filter_by(user_id=researcher.id))
    db.session.commit()

    assert get_error(send_request(phone, form, upload)) == (403, "access_revoked")
