import pytest

from tests.support.factories import PLANT_PARTS, QUESTIONS, build_definition
from vereda.forms.changes import list_accepted_changes, list_removed_questions
from vereda.forms.problems import count_missing_translations, list_problems

EMPTY_CONDITION = {"match": "all", "conditions": [{"questionId": "code", "operator": "is"}]}


def change_question(question_id, **fields):
    return build_definition(
        [item | fields if item["id"] == question_id else item for item in QUESTIONS]
    )


@pytest.mark.parametrize(
    ("definition", "expected_text"),
    [
        (build_definition(title={}), "The form needs a title."),
        (build_definition([]), "The form needs at least one question."),
        (change_question("age", label={}), "Write the question in at least one language."),
        (change_question("parts", options=[]), "Add at least one option."),
        (change_question("parts", options=[{"id": "a", "label": {}}]), "Fill in or remove"),
        (change_question("age", minimum=121), "No number fits"),
        (change_question("age", minimum=0.2, maximum=0.8, wholeNumber=True), "No number fits"),
        (change_question("age", visibleWhen=EMPTY_CONDITION), "A condition has no value."),
    ],
)
def test_lists_the_problem_that_blocks_publishing(definition, expected_text):
    [problem] = list_problems(definition)

    assert problem.text.startswith(expected_text)


def test_counts_missing_translations_of_texts_that_exist():
    question = {"id": "a", "type": "text", "label": {"en": "Age", "es": "Edad"}}

    assert count_missing_translations(build_definition([question])) == {"es": 1, "pt": 2}


def test_lists_a_deleted_question_as_the_only_change():
    published, draft = build_definition(), build_definition([QUESTIONS[0], *QUESTIONS[2:]])

    assert [question["id"] for question in list_removed_questions(published, draft)] == ["age"]
    assert list_accepted_changes(published, draft) == []


@pytest.mark.parametrize(
    ("draft", "expected_text"),
    [
        (build_definition(title={"en": "Uses"}), "The title changed."),
        (build_definition(consentText={"en": "May we?"}), "The consent text changed."),
        (build_definition(informantQuestionId=None), "The informant-code question changed."),
        (build_definition(QUESTIONS[::-1]), "The order of the questions changed."),
        (build_definition([*QUESTIONS, QUESTIONS[0] | {"id": "new"}]), "Added."),
        (change_question("age", type="text"), "The type changed from “Number” to “Text”."),
        (change_question("age", maximum=99), "The accepted numbers changed."),
        (change_question("age", required=True), "It is now required."),
        (change_question("age", visibleWhen=EMPTY_CONDITION), "Its conditions changed."),
        (change_question("age", hint={"en": "In years"}), "Its wording changed."),
        (change_question("parts", options=PLANT_PARTS[:1]), "2 options were removed."),
        (
            change_question("parts", options=PLANT_PARTS[::-1]),
            "Options were reworded or reordered.",
        ),
    ],
)
def test_describes_a_change_that_refuses_no_answer(draft, expected_text):
    published = build_definition()

    assert [change.text for change in list_accepted_changes(published, draft)] == [expected_text]
    assert list_removed_questions(published, draft) == []
