"""A phone's value that arrives after an administrator has corrected the same field."""

import pytest

from tests.support.factories import create_plant
from tests.support.phone import build_answer, build_plant
from vereda.corrections.service import (
    list_corrections_by_field,
    save_answer_correction,
    save_plant_correction,
)
from vereda.database import db


@pytest.fixture
def correct_age(interview, admin):
    def save_age(value):
        save_answer_correction(interview, "age", value, admin)
        db.session.commit()

    return save_age


def list_changes(item, field):
    """Return the old and new value of each correction, newest first."""
    return [(row.old_value, row.new_value) for row in list_corrections_by_field(item)[field]]


def test_late_answer_becomes_the_original_of_the_first_correction(phone, interview, correct_age):
    correct_age(41)
    correct_age(42)

    phone.post_answers(interview.id, build_answer("age", 14, revision=1))

    assert list_changes(interview, "age") == [(41, 42), (14, 41)]
    assert [answer.value for answer in interview.answers] == [42]


def test_delayed_request_does_not_replace_a_newer_original(phone, interview, correct_age):
    correct_age(41)
    phone.post_answers(interview.id, build_answer("age", 14, revision=2))

    phone.post_answers(interview.id, build_answer("age", 1, revision=1))

    assert list_changes(interview, "age") == [(14, 41)]


def test_invalid_late_answer_is_refused(phone, interview, correct_age):
    correct_age(41)

    response = phone.post_answers(interview.id, build_answer("age", "forty", revision=1))

    assert response.json["results"][0]["code"] == "invalid_value"
    assert list_changes(interview, "age") == [(None, 41)]


def test_late_plant_edit_becomes_the_original(phone, project, researcher, admin):
    plant = create_plant(project, researcher, notes="Boiled brak")
    save_plant_correction(plant, {"notes": "Boiled bark"}, admin)
    db.session.commit()
    edited_notes = "Boiled brak, never for children"

    phone.post("/plants", build_plant(project, id=str(plant.id), notes=edited_notes, revision=1))

    assert list_changes(plant, "notes") == [(edited_notes, "Boiled bark")]
    assert plant.notes == "Boiled bark"
