from uuid import uuid4

import pytest

from tests.support.browser import build_project_path, read_text
from tests.support.factories import (
    QUESTIONS,
    build_definition,
    create_form,
    create_interview,
    create_media_file,
    create_plant,
    publish_version,
)
from vereda.database import db


@pytest.fixture
def open_interview(browser, project):
    return lambda interview, query="": browser.get(
        build_project_path(project, f"interviews/{interview.id}{query}")
    )


@pytest.mark.parametrize(
    ("question_id", "value", "expected_text"),
    [
        ("age", 0, "Age 0"),
        ("age", 2.50625, "Age 2,50625"),
        ("main_part", "bark", "Main part Bark"),
        ("parts", ["root", "leaf"], "Parts used Leaf, Root"),
        ("last_use", "2026-03-08", "Last use 8 de março de 2026"),
        ("is_healer", False, "Healer Não"),
        ("remarks", "<b>ka'a he'ẽ</b>", "Remarks <b>ka'a he'ẽ</b>"),
    ],
)
def test_interview_shows_an_answer_in_the_language_of_the_page(
    open_interview, form, researcher, question_id, value, expected_text
):
    interview = create_interview(form, researcher, {question_id: value})

    assert expected_text in read_text(open_interview(interview, "?language=pt"))


def test_interview_keeps_the_answer_to_a_deleted_question(open_interview, form, researcher):
    interview = create_interview(form, researcher, {"remarks": "Para la tos"})
    publish_version(form, build_definition(QUESTIONS[:-1]))

    assert "Remarks Question since deleted Para la tos" in read_text(open_interview(interview))


@pytest.fixture
def conditional_form(project):
    """The section Healing holds Remarks, which only healers are asked, and Village."""
    condition = {"questionId": "is_healer", "operator": "is", "value": True}
    remarks = {
        **QUESTIONS[-1],
        "section": {"en": "Healing"},
        "visibleWhen": {"match": "all", "conditions": [condition]},
    }
    village = {**QUESTIONS[-1], "id": "village", "label": {"en": "Village"}}
    return create_form(project, build_definition([*QUESTIONS[:-1], remarks, village]))


def test_interview_omits_a_question_that_was_skipped(open_interview, conditional_form, researcher):
    interview = create_interview(conditional_form, researcher, {"is_healer": False})

    assert "Remarks" not in read_text(open_interview(interview))


def test_interview_keeps_the_heading_of_a_skipped_question(
    open_interview, conditional_form, researcher
):
    interview = create_interview(conditional_form, researcher, {"is_healer": False})

    assert "Healing Village" in read_text(open_interview(interview))


def test_interview_marks_an_answer_whose_condition_is_not_met(
    open_interview, conditional_form, researcher
):
    answers = {"is_healer": False, "remarks": "Para la tos"}
    interview = create_interview(conditional_form, researcher, answers)

    assert "Remarks Condition not met Para la tos" in read_text(open_interview(interview))


def test_interview_shows_the_time_of_the_phone(open_interview, form, researcher):
    interview = create_interview(form, researcher, utc_offset_minutes=-300)

    assert "14 Mar 2026, 10:30 local time" in read_text(open_interview(interview))


def test_interview_shows_a_location_on_the_equator(open_interview, form, researcher):
    interview = create_interview(form, researcher, lat=0, lon=-78.5, accuracy_m=6)

    assert "0.00000, -78.50000 ±6 m" in read_text(open_interview(interview))


def test_interview_shows_each_consent_choice(open_interview, form, researcher):
    consent = {
        "audio": False,
        "photos": True,
        "location": True,
        "recordedAt": "2026-03-14T10:28:00-05:00",
    }
    interview = create_interview(form, researcher, consent=consent, utc_offset_minutes=-300)

    expected_text = "Audio Declined Photos Agreed Location Agreed Recorded 14 Mar 2026, 10:28"
    assert expected_text in read_text(open_interview(interview))


def test_interview_lists_only_the_media_that_has_not_arrived(open_interview, form, researcher):
    photo = {"id": str(uuid4()), "kind": "photo", "bytes": 300_000}
    audio = {"id": str(uuid4()), "kind": "audio", "bytes": 19_900_000}
    interview = create_interview(form, researcher, expected_media=[photo, audio])
    create_media_file(interview, id=photo["id"])

    assert "Still to arrive Recording 19.9 MB These files" in read_text(open_interview(interview))


def test_interview_links_an_answer_to_its_recording_offset(open_interview, form, researcher):
    interview = create_interview(form, researcher, {"age": 61})
    recording = create_media_file(interview, kind="audio", preview_size=9, duration_s=90)
    interview.answers[0].recording_id = recording.id
    interview.answers[0].recording_offset_s = 70.5
    db.session.commit()

    assert f'href="#recording-{recording.id}@70.5"' in open_interview(interview).text


def test_interview_offers_the_original_of_an_unprocessed_recording(
    open_interview, form, researcher
):
    interview = create_interview(form, researcher)
    recording = create_media_file(interview, kind="audio")

    assert f"/media/{recording.id}/original" in open_interview(interview).text


def test_plant_shows_its_categories_and_voucher(browser, project, researcher):
    voucher = {"collected": True, "permit_number": "007-2024", "collection_number": "IQ-12"}
    plant = create_plant(
        project, researcher, use_category_ids=[project.use_categories[0].id], **voucher
    )

    text = read_text(browser.get(build_project_path(project, f"plants/{plant.id}")))

    assert "Food Specimen collected Yes Permit number 007-2024 Collection number IQ-12" in text
