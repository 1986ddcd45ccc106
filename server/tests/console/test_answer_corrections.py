import pytest

from tests.support.browser import build_project_path, read_text
from tests.support.factories import create_interview
from tests.support.phone import build_answer, create_phone
from vereda.corrections.service import list_corrections_by_field

ANSWERS = {
    "code": "INF-001",
    "age": 61,
    "main_part": "leaf",
    "parts": ["root", "leaf"],
    "last_use": "2026-03-08",
    "is_healer": True,
}


@pytest.fixture
def interview(form, researcher):
    return create_interview(form, researcher, ANSWERS)


@pytest.fixture
def correct_answer(browser, project, interview):
    def post_correction(question_id, value, language="en"):
        return browser.post(
            build_project_path(project, f"interviews/{interview.id}/correction"),
            query_string={"question": question_id, "language": language},
            # As in a browser, the token keeps the body from being empty when no box is ticked.
            data={"value": value, "csrf_token": "unchecked"},
            follow_redirects=True,
        )

    return post_correction


def get_values(interview):
    return {answer.question_id: answer.value for answer in interview.answers}


@pytest.mark.parametrize(
    ("question_id", "input_value", "expected_value"),
    [
        ("remarks", "=2 hojas\r\npor día", "=2 hojas\npor día"),
        ("age", "0", 0),
        ("age", "2,5", 2.5),
        ("age", "1.234", 1.234),
        ("main_part", "bark", "bark"),
        ("parts", ["bark", "root"], ["bark", "root"]),
        ("last_use", "2025-12-31", "2025-12-31"),
        ("is_healer", "no", False),
    ],
)
def test_correction_stores_the_typed_value(
    correct_answer, interview, question_id, input_value, expected_value
):
    correct_answer(question_id, input_value)

    assert get_values(interview) == {**ANSWERS, question_id: expected_value}


@pytest.mark.parametrize("question_id", ANSWERS)
def test_empty_correction_clears_the_answer(correct_answer, interview, question_id):
    correct_answer(question_id, [] if question_id == "parts" else "")

    assert question_id not in get_values(interview)


@pytest.mark.parametrize(
    ("question_id", "input_value"),
    [
        ("age", "sixty"),
        ("age", "nan"),
        ("age", "121"),
        ("age", "1.234,5"),
        ("main_part", "seed"),
        ("parts", ["seed"]),
        ("last_use", "2026-02-30"),
        pytest.param("code", "x" * 50_001, id="long text"),
    ],
)
def test_invalid_correction_shows_an_error_and_changes_nothing(
    correct_answer, interview, question_id, input_value
):
    response = correct_answer(question_id, input_value)

    assert "field-error" in response.text
    assert get_values(interview) == ANSWERS


def test_number_that_reads_as_thousands_in_the_language_is_refused(correct_answer):
    assert "sem separadores de milhar" in read_text(correct_answer("age", "1.234", language="pt"))


def test_second_correction_keeps_the_original_and_its_author(correct_answer):
    correct_answer("age", "16")

    text = read_text(correct_answer("age", "60"))

    assert "Age 60 Before: 16 Corrected by Rosa Huamán" in text
    assert "Original: 61 Corrected by Rosa Huamán" in text


def test_saving_the_same_choices_records_no_correction(correct_answer, interview):
    correct_answer("parts", ["leaf", "root"])

    assert list_corrections_by_field(interview) == {}


def test_corrected_informant_code_is_searchable(correct_answer, browser, project):
    correct_answer("code", "INF-077")

    assert "INF-077" in browser.get(build_project_path(project, "interviews?search=077")).text


def test_phone_s_repeat_does_not_undo_a_correction(app, correct_answer, interview, researcher):
    correct_answer("age", "16")

    create_phone(app, researcher).post_answers(interview.id, build_answer("age", 61, revision=9))

    assert get_values(interview)["age"] == 16


def test_correction_of_an_unknown_question_is_not_found(correct_answer):
    assert correct_answer("unknown", "1").status_code == 404
