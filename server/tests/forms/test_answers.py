import pytest

from tests.support.factories import build_definition
from vereda.forms.answers import AnswerRefusal, validate_answer
from vereda.forms.definition import MAX_TEXT_LENGTH, index_questions

QUESTIONS = index_questions(build_definition())


def get_refusal_code(question, value):
    refusal = validate_answer(question, value, is_in_current_version=True)
    return refusal and refusal.code


@pytest.mark.parametrize(
    ("question_id", "value"),
    [
        ("code", ""),
        ("age", 0),
        ("age", 120),
        ("age", 2.5),
        ("main_part", "leaf"),
        ("parts", []),
        ("parts", ["bark", "leaf"]),
        ("last_use", "2024-02-29"),
        ("is_healer", False),
    ],
)
def test_accepts_a_value_of_the_question_type(question_id, value):
    assert get_refusal_code(QUESTIONS[question_id], value) is None


@pytest.mark.parametrize(
    ("question_id", "value"),
    [
        ("code", 7),
        pytest.param("code", "a" * (MAX_TEXT_LENGTH + 1), id="long text"),
        ("age", "7"),
        ("age", True),
        ("age", float("nan")),
        pytest.param("age", 10**400, id="huge integer"),
        ("main_part", "seed"),
        ("main_part", ["leaf"]),
        ("parts", "leaf"),
        ("parts", ["leaf", "leaf"]),
        ("parts", [{}]),
        ("last_use", "2023-02-29"),
        ("last_use", "20240229"),
        ("is_healer", 1),
    ],
)
def test_refuses_a_value_that_does_not_fit_the_question_type(question_id, value):
    assert get_refusal_code(QUESTIONS[question_id], value) == "invalid_value"


@pytest.mark.parametrize("value", [-0.5, 121])
def test_refuses_a_number_outside_the_range(value):
    assert get_refusal_code(QUESTIONS["age"], value) == "out_of_range"


def test_refuses_a_fraction_when_the_question_takes_whole_numbers():
    assert get_refusal_code({**QUESTIONS["age"], "wholeNumber": True}, 2.5) == "invalid_value"


def test_refuses_an_answer_to_a_question_that_its_version_lacks():
    assert get_refusal_code(None, "text") == "unknown_question"


def test_refuses_an_answer_when_the_current_version_lacks_the_question():
    refusal = validate_answer(QUESTIONS["code"], "A1", is_in_current_version=False)

    assert refusal == AnswerRefusal("question_deleted", "question deleted")


def test_accepts_a_cleared_answer_to_a_deleted_question():
    assert validate_answer(QUESTIONS["code"], None, is_in_current_version=False) is None
