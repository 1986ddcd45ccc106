"""Validation and evaluation of the conditions that show or hide a question."""

from collections.abc import Iterable, Mapping
from typing import Any

from vereda.forms.answers import has_valid_type
from vereda.forms.definition import OPERATORS_BY_TYPE, Condition, Question, Visibility


def is_intact_condition(condition: Condition, source_question: Question) -> bool:
    """Check `condition` against the question that it refers to. A draft may omit the value."""
    if condition["operator"] not in OPERATORS_BY_TYPE[source_question["type"]]:
        return False
    value = condition["value"]
    answer = [value] if source_question["type"] == "multi" else value
    return value is None or has_valid_type(source_question, answer)


def is_complete_condition(condition: Condition) -> bool:
    return condition["operator"] == "isAnswered" or is_answered(condition["value"])


def find_visible_question_ids(
    questions: Iterable[Question], answers: Mapping[str, Any]
) -> list[str]:
    """Return the ids of the visible questions. A hidden question counts as unanswered."""
    visible_answers: dict[str, Any] = {}
    for question in questions:
        visibility = question["visibleWhen"]
        if visibility is None or evaluate_visibility(visibility, visible_answers):
            visible_answers[question["id"]] = answers.get(question["id"])
    return list(visible_answers)


def evaluate_visibility(visibility: Visibility, answers: Mapping[str, Any]) -> bool:
    combine = all if visibility["match"] == "all" else any
    return combine(
        evaluate_condition(condition, answers.get(condition["questionId"]))
        for condition in visibility["conditions"]
    )


def evaluate_condition(condition: Condition, answer: Any) -> bool:
    if not is_answered(answer):
        return condition["operator"] == "isNot"
    answer = answer.strip() if isinstance(answer, str) else answer
    values = answer if isinstance(answer, list) else [answer]
    match condition["operator"]:
        case "is" | "includes":
            return condition["value"] in values
        case "isNot":
            return condition["value"] not in values
        case "greaterThan":
            return bool(answer > condition["value"])
        case "lessThan":
            return bool(answer < condition["value"])
        case "isAnswered":
            return True


def is_answered(value: object) -> bool:
    return bool(value.strip()) if isinstance(value, str) else value not in (None, [])
