"""Validation of one answer value against its question."""

import sys
from dataclasses import dataclass
from datetime import date
from typing import TypeGuard

from vereda.forms.definition import MAX_TEXT_LENGTH, Question


@dataclass(frozen=True)
class AnswerRefusal:
    code: str
    reason: str


def validate_answer(
    question: Question | None, value: object, *, is_in_current_version: bool
) -> AnswerRefusal | None:
    """Return the refusal for `value`, or None if it is accepted.

    `question` comes from the form version that the answer was given under, and is None if that
    version has no such question. A None `value` clears the answer and is always accepted.
    """
    if value is None:
        return None
    if question is None:
        return AnswerRefusal("unknown_question", "question not in this form version")
    if not is_in_current_version:
        return AnswerRefusal("question_deleted", "question deleted")
    if not has_valid_type(question, value):
        return AnswerRefusal("invalid_value", f"value not valid for a {question['type']} question")
    return validate_range(question, value) if is_number(value) else None


def has_valid_type(question: Question, value: object) -> bool:
    match question["type"]:
        case "text":
            return isinstance(value, str) and len(value) <= MAX_TEXT_LENGTH
        case "number":
            return is_number(value)
        case "single":
            return are_distinct_option_ids(question, [value])
        case "multi":
            return isinstance(value, list) and are_distinct_option_ids(question, value)
        case "date":
            return is_iso_date(value)
        case "bool":
            return isinstance(value, bool)


def validate_range(question: Question, number: float) -> AnswerRefusal | None:
    minimum, maximum = question["minimum"], question["maximum"]
    if question["wholeNumber"] and number != int(number):
        return AnswerRefusal("invalid_value", "value is not a whole number")
    if minimum is not None and number < minimum:
        return AnswerRefusal("out_of_range", f"value is below the minimum {minimum:.15g}")
    if maximum is not None and number > maximum:
        return AnswerRefusal("out_of_range", f"value is above the maximum {maximum:.15g}")
    return None


def are_distinct_option_ids(question: Question, values: list[object]) -> bool:
    option_ids = {option["id"] for option in question["options"]}
    matched_ids = option_ids.intersection(value for value in values if isinstance(value, str))
    return len(matched_ids) == len(values)


def is_number(value: object) -> TypeGuard[float]:
    """Accept what a double can hold, which excludes booleans, NaN and infinities."""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return False
    return abs(value) <= sys.float_info.max


def is_iso_date(value: object) -> bool:
    """Accept YYYY-MM-DD only; `date.fromisoformat` alone also accepts other ISO 8601 formats."""
    try:
        return isinstance(value, str) and date.fromisoformat(value).isoformat() == value
    except ValueError:
        return False
