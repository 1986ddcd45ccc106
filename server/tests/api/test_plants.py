from uuid import UUID, uuid4

import pytest

from tests.support import factories
from tests.support.concurrency import run_concurrently
from tests.support.factories import count_rows
from tests.support.phone import build_plant, create_phone, get_error
from vereda.corrections.models import Correction
from vereda.database import db
from vereda.forms.definition import MAX_TEXT_LENGTH
from vereda.plants.models import PlantRecord


def send_plant(phone, body):
    assert phone.post("/plants", body).json == {"serverId": body["id"]}
    return db.session.get_one(PlantRecord, UUID(body["id"]))


def test_post_links_the_record_to_its_interview(phone, project, interview):
    plant = send_plant(phone, build_plant(project, interviewId=str(interview.id), questionId="age"))

    assert (plant.interview, plant.question_id) == (interview, "age")


def test_post_makes_the_record_searchable(phone, project):
    body = build_plant(project, collected=True, permitNumber="007-2024", collectionNumber="IQ 12")

    assert send_plant(phone, body).search_text == "una de gato 007-2024 iq 12"


def test_post_ignores_an_unknown_use_category(phone, project):
    body = build_plant(project, useCategoryIds=["medicines", "removed", "food"])

    assert send_plant(phone, body).use_category_ids == ["food", "medicines"]


def test_post_stores_a_repeated_use_category_once(phone, project):
    body = build_plant(project, useCategoryIds=["medicines", "food", "food"])

    assert send_plant(phone, body).use_category_ids == ["food", "medicines"]


def test_post_keeps_the_visible_text_of_pasted_input(phone, project):
    assert send_plant(phone, build_plant(project, notes="=2\x00 hojas 🌿")).notes == "=2 hojas 🌿"


def test_edit_after_a_lost_response_updates_the_one_row(phone, project):
    body = build_plant(project, revision=1)
    send_plant(phone, body)

    plant = send_plant(phone, {**body, "revision": 2, "localName": "sangre de grado"})

    assert plant.local_name == "sangre de grado"
    assert count_rows(PlantRecord) == 1


def test_delayed_request_does_not_undo_an_edit(phone, project):
    body = build_plant(project, revision=2, localName="edited")
    send_plant(phone, body)

    assert send_plant(phone, {**body, "revision": 1, "localName": "old"}).local_name == "edited"


def test_concurrent_posts_create_one_row(phone, project):
    body = build_plant(project)

    responses = run_concurrently(*[lambda: phone.post("/plants", body)] * 4)

    assert [response.json for response in responses] == [{"serverId": body["id"]}] * 4
    assert count_rows(PlantRecord) == 1


def test_repeat_changes_only_uncorrected_fields(phone, project, researcher, admin):
    plant = factories.create_plant(project, researcher, local_name="corrected")
    factories.save_row(Correction(plant_id=plant.id, field="local_name", corrected_by=admin))

    send_plant(phone, build_plant(project, id=str(plant.id), notes="new note", revision=5))

    assert (plant.local_name, plant.notes) == ("corrected", "new note")


def test_post_refuses_a_collected_plant_without_a_permit(phone, project):
    response = phone.post("/plants", build_plant(project, collected=True, permitNumber=" "))

    assert get_error(response) == (422, "permit_required")


def test_post_refuses_a_link_to_an_unknown_interview(phone, project):
    response = phone.post("/plants", build_plant(project, interviewId=str(uuid4())))

    assert get_error(response) == (404, "interview_not_found")


def test_post_refuses_a_link_to_the_interview_of_another_author(app, admin, project, interview):
    body = build_plant(project, interviewId=str(interview.id))

    assert get_error(create_phone(app, admin).post("/plants", body)) == (404, "interview_not_found")


def test_post_refuses_the_id_of_another_author(phone, project, admin):
    plant = factories.create_plant(project, admin, local_name="original")

    response = phone.post("/plants", build_plant(project, id=str(plant.id)))

    assert get_error(response) == (409, "id_conflict")
    assert plant.local_name == "original"


@pytest.mark.parametrize(
    ("name", "value"),
    [("collected", "yes"), ("localName", 7), ("notes", "x" * (MAX_TEXT_LENGTH + 1))],
    ids=["flag", "text", "length"],
)
def test_post_names_the_invalid_field(phone, project, name, value):
    response = phone.post("/plants", build_plant(project, **{name: value}))

    assert get_error(response) == (422, "invalid_request")
    assert response.json["reason"].startswith(name)
