from uuid import uuid4

import pytest

from tests.support import factories
from tests.support.concurrency import run_concurrently
from tests.support.factories import QUESTIONS, build_definition, count_rows, publish_version
from tests.support.phone import build_answer, create_phone, get_error
from vereda.corrections.models import Correction
from vereda.forms.definition import MAX_QUESTION_COUNT, MAX_TEXT_LENGTH
from vereda.interviews.models import Answer

VALUES = {
    "code": "INF-07",
    "age": 2.5,
    "main_part": "leaf",
    "parts": ["bark", "root"],
    "last_use": "2026-03-08",
    "is_healer": False,
}


def get_values(interview):
    return {answer.question_id: answer.value for answer in interview.answers}


def get_codes(response):
    return [result["code"] for result in response.json["results"]]


def delete_question(form, question_id):
    remaining = [question for question in QUESTIONS if question["id"] != question_id]
    publish_version(form, build_definition(remaining))


def test_post_stores_all_six_types(phone, interview):
    response = phone.post_answers(interview.id, *map(build_answer, VALUES, VALUES.values()))

    assert {result["status"] for result in response.json["results"]} == {"accepted"}
    assert get_values(interview) == VALUES


def test_post_accepts_an_empty_list(phone, interview):
    assert phone.post_answers(interview.id).json == {"results": []}


def test_post_stores_the_position_in_the_recording(phone, interview):
    recording_id = uuid4()
    answer = build_answer("age", 40, recordingId=str(recording_id), recordingOffsetS=12.5)

    phone.post_answers(interview.id, answer)

    [stored] = interview.answers
    assert (stored.recording_id, stored.recording_offset_s) == (recording_id, 12.5)


def test_post_derives_the_search_columns_from_all_batches(phone, interview):
    phone.post_answers(interview.id, build_answer("code", " INF-07 "))
    phone.post_answers(interview.id, build_answer("remarks", "Uña de Gato"))

    assert interview.informant_code == "INF-07"
    assert "una de gato" in interview.search_text


def test_post_keeps_the_visible_text_of_pasted_input(phone, interview):
    phone.post_answers(interview.id, build_answer("remarks", "ka'a\x00 he'ẽ\x1b 🌿\ud83c\n"))

    assert get_values(interview) == {"remarks": "ka'a he'ẽ 🌿\ufffd\n"}


@pytest.mark.parametrize(
    ("question_id", "value", "expected_code"),
    [
        ("age", "forty", "invalid_value"),
        ("age", float("nan"), "invalid_value"),
        ("age", 121, "out_of_range"),
        ("parts", [{"id": "\x00"}], "invalid_value"),
        ("remarks", "x" * (MAX_TEXT_LENGTH + 1), "invalid_value"),
        ("colour", "red", "unknown_question"),
    ],
    ids=["type", "nan", "range", "option", "length", "question"],
)
def test_post_refuses_one_answer_and_stores_the_rest(
    phone, interview, question_id, value, expected_code
):
    answers = [build_answer(question_id, value), build_answer("code", "A")]

    assert get_codes(phone.post_answers(interview.id, *answers)) == [expected_code, None]
    assert get_values(interview) == {"code": "A"}


def test_post_refuses_an_answer_to_a_deleted_question(phone, form, interview):
    delete_question(form, "age")
    answer = build_answer("age", 40)

    [result] = phone.post_answers(interview.id, answer).json["results"]

    refusal = {"status": "refused", "code": "question_deleted", "reason": "question deleted"}
    assert result == {"id": answer["id"], **refusal}


def test_retry_succeeds_after_the_question_is_restored(phone, form, interview):
    delete_question(form, "age")
    phone.post_answers(interview.id, build_answer("age", 40))
    publish_version(form, build_definition())

    assert get_codes(phone.post_answers(interview.id, build_answer("age", 40))) == [None]


def test_repeat_is_accepted_after_its_question_is_deleted(phone, form, interview):
    phone.post_answers(interview.id, build_answer("age", 40))
    delete_question(form, "age")

    assert get_codes(phone.post_answers(interview.id, build_answer("age", 40))) == [None]
    assert get_values(interview) == {"age": 40}


def test_post_validates_against_the_version_of_the_interview(phone, form, interview):
    publish_version(form, build_definition([{**QUESTIONS[1], "maximum": 10}]))

    assert get_codes(phone.post_answers(interview.id, build_answer("age", 40))) == [None]


def test_null_clears_an_answer_to_a_deleted_question(phone, form, interview):
    phone.post_answers(interview.id, build_answer("age", 40))
    delete_question(form, "age")

    assert get_codes(phone.post_answers(interview.id, build_answer("age", None))) == [None]
    assert get_values(interview) == {}


def test_delayed_request_does_not_restore_a_cleared_answer(phone, interview):
    phone.post_answers(interview.id, build_answer("age", None, revision=2))

    response = phone.post_answers(interview.id, build_answer("age", 40, revision=1))

    assert get_codes(response) == [None]
    assert get_values(interview) == {}


def test_latest_edit_wins_when_the_clock_jumped_back(phone, interview):
    phone.post_answers(interview.id, build_answer("age", 40, revision=1))

    edit = build_answer("age", 41, revision=2, updatedAt="2001-01-01T00:00:00Z")
    phone.post_answers(interview.id, edit)

    assert get_values(interview) == {"age": 41}


def test_last_answer_wins_when_a_batch_repeats_a_question(phone, interview):
    phone.post_answers(interview.id, build_answer("age", 40), build_answer("age", 41))

    assert get_values(interview) == {"age": 41}


def test_concurrent_batches_store_each_answer_once(phone, interview):
    interview_id = interview.id
    answers = list(map(build_answer, VALUES, VALUES.values()))

    responses = run_concurrently(
        lambda: phone.post_answers(interview_id, *answers),
        lambda: phone.post_answers(interview_id, *reversed(answers)),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert count_rows(Answer) == len(VALUES)


def test_repeat_does_not_undo_a_correction(phone, form, researcher, admin):
    interview = factories.create_interview(form, researcher, {"age": 41})
    factories.save_row(Correction(interview_id=interview.id, field="age", corrected_by=admin))

    response = phone.post_answers(interview.id, build_answer("age", 14, revision=9))

    assert get_codes(response) == [None]
    assert get_values(interview) == {"age": 41}


def test_post_refuses_an_unknown_interview(phone):
    assert get_error(phone.post_answers(uuid4())) == (404, "interview_not_found")


def test_post_refuses_the_interview_of_another_author(app, admin, interview):
    response = create_phone(app, admin).post_answers(interview.id, build_answer("age", 40))

    assert get_error(response) == (404, "interview_not_found")


def test_post_refuses_too_many_answers_before_it_reads_them(phone, interview):
    response = phone.post_answers(interview.id, *[{}] * (MAX_QUESTION_COUNT + 1))

    assert response.json["reason"] == "answers: Longer than maximum length 1000."
