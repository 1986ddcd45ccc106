import json
from pathlib import Path

import pytest
from marshmallow import ValidationError

from tests.support.factories import QUESTIONS, build_definition
from vereda.forms.definition import MAX_OPTION_COUNT, MAX_QUESTION_COUNT, MAX_TEXT_LENGTH
from vereda.forms.problems import count_missing_translations, list_problems
from vereda.forms.schemas import FormSchema

DEMO_PATH = Path(__file__).parents[3] / "dev" / "demo" / "projects.json"


def build_question(**fields):
    return {"id": "extra", "type": "text", "label": {"en": "Extra"}, **fields}


def build_conditional_question(question_id, operator, value):
    condition = {"questionId": question_id, "operator": operator, "value": value}
    return build_question(visibleWhen={"match": "all", "conditions": [condition]})


def test_removes_blank_translations():
    question = build_question(label={"en": "Extra", "es": " "}, hint={"pt": ""})

    [loaded] = build_definition([question])["questions"]

    assert (loaded["label"], loaded["hint"]) == ({"en": "Extra"}, None)


def test_strips_control_characters_and_whitespace_from_a_label():
    [loaded] = build_definition([build_question(label={"en": " Ex\x00tra "})])["questions"]

    assert loaded["label"] == {"en": "Extra"}


def test_clears_settings_that_belong_to_another_type():
    question = build_question(options=[{"id": "a", "label": {}}], minimum=1, wholeNumber=True)

    [loaded] = build_definition([question])["questions"]

    assert (loaded["options"], loaded["minimum"], loaded["wholeNumber"]) == ([], None, False)


@pytest.mark.parametrize(
    "question",
    [
        pytest.param(build_question(id="code"), id="repeated id"),
        pytest.param(build_question(id="a\x00"), id="control character in id"),
        pytest.param(build_question(label={"en": "a" * (MAX_TEXT_LENGTH + 1)}), id="long label"),
        pytest.param(build_question(options=[{"id": "a", "label": {}}] * 2), id="repeated option"),
        pytest.param(build_conditional_question("extra", "isAnswered", None), id="self reference"),
        pytest.param(build_conditional_question("code", "lessThan", "a"), id="wrong operator"),
        pytest.param(build_conditional_question("age", "is", "7"), id="wrong value type"),
        pytest.param(build_conditional_question("parts", "includes", "seed"), id="unknown option"),
    ],
)
def test_rejects_an_inconsistent_question(question):
    with pytest.raises(ValidationError):
        build_definition([*QUESTIONS, question])


def test_rejects_a_condition_on_a_later_question():
    with pytest.raises(ValidationError, match="matches no earlier question"):
        build_definition([build_conditional_question("age", "is", 7), *QUESTIONS])


def test_rejects_a_choice_question_as_the_informant_code():
    with pytest.raises(ValidationError, match="informantQuestionId"):
        build_definition(informantQuestionId="parts")


@pytest.mark.parametrize(
    "questions",
    [
        [{"id": "a"}] * (MAX_QUESTION_COUNT + 1),
        [build_question(options=[{}] * (MAX_OPTION_COUNT + 1))],
    ],
    ids=["questions", "options"],
)
def test_rejects_an_oversized_list_before_validating_its_items(questions):
    with pytest.raises(ValidationError, match="Longer than maximum length"):
        build_definition(questions)


def load_demo_forms():
    projects = json.loads(DEMO_PATH.read_text(encoding="utf-8"))
    return [FormSchema().load(form) for project in projects for form in project["forms"]]


def test_demo_forms_are_publishable():
    assert [list_problems(form) for form in load_demo_forms()] == [[]] * 3


def test_demo_forms_are_fully_translated():
    assert [count_missing_translations(form) for form in load_demo_forms()] == [{}] * 3
