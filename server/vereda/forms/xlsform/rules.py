"""Construction and combination of visibility rules."""

import math
from dataclasses import dataclass
from datetime import date, timedelta

from vereda.forms.answers import is_iso_date
from vereda.forms.definition import (
    CHOICE_TYPES,
    MAX_CONDITION_COUNT,
    Condition,
    Match,
    Operator,
    Question,
    Visibility,
)
from vereda.forms.skip_logic import is_complete_condition, is_intact_condition
from vereda.forms.xlsform.choices import ChoiceValues
from vereda.forms.xlsform.expressions import UnsupportedExpressionError, parse_number


@dataclass(frozen=True)
class Source:
    """An imported question that later conditions can refer to."""

    question: Question
    choice_values: ChoiceValues


def combine_rules(match: Match, rules: list[Visibility]) -> Visibility:
    """Merge `rules` into one flat rule, which cannot mix 'all' with 'any'."""
    if len(rules) == 1:
        return rules[0]
    conditions: list[Condition] = []
    for rule in rules:
        if rule["match"] != match and len(rule["conditions"]) > 1:
            raise UnsupportedExpressionError("expression mixes 'and' with 'or'")
        conditions += [item for item in rule["conditions"] if item not in conditions]
        if len(conditions) > MAX_CONDITION_COUNT:
            raise UnsupportedExpressionError(f"more than {MAX_CONDITION_COUNT} conditions")
    return {"match": match, "conditions": conditions}


def get_equality_operator(question: Question) -> Operator:
    return "includes" if question["type"] == "multi" else "is"


def create_rule(source: Source, operator: Operator, value: str | float | None) -> Visibility:
    question_id = source.question["id"]
    condition: Condition = {"questionId": question_id, "operator": operator, "value": value}
    if not (is_complete_condition(condition) and is_intact_condition(condition, source.question)):
        raise UnsupportedExpressionError(f"{operator} {value!r} is not valid for {question_id!r}")
    return {"match": "all", "conditions": [condition]}


def create_equality_rule(source: Source, text: str) -> Visibility:
    question_type = source.question["type"]
    operator = get_equality_operator(source.question)
    if question_type not in (*CHOICE_TYPES, "bool"):
        return create_rule(source, "is", parse_number(text) if question_type == "number" else text)
    if text not in source.choice_values:
        raise UnsupportedExpressionError(f"{text!r} is not a choice name")
    rules = [create_rule(source, operator, value) for value in source.choice_values[text]]
    return combine_rules("any", rules)


def create_inequality_rule(source: Source, operator: str, text: str) -> Visibility:
    """Rewrite `>=` and `<=` as one strict comparison where the values are discrete."""
    is_lower_bound = operator.startswith(">")
    strict_operator: Operator = "greaterThan" if is_lower_bound else "lessThan"
    is_inclusive = operator.endswith("=")
    if source.question["type"] == "date":
        day_count = -1 if is_lower_bound else 1
        bound = add_days(text, day_count) if is_inclusive else text
        return create_rule(source, strict_operator, bound)
    number = parse_number(text)
    if is_inclusive and source.question["wholeNumber"]:
        strict_bound = math.ceil(number) - 1 if is_lower_bound else math.floor(number) + 1
        return create_rule(source, strict_operator, strict_bound)
    strict_rule = create_rule(source, strict_operator, number)
    if is_inclusive:
        return combine_rules("any", [strict_rule, create_rule(source, "is", number)])
    return strict_rule


def add_days(text: str, day_count: int) -> str:
    if not is_iso_date(text) or date.fromisoformat(text) in (date.min, date.max):
        raise UnsupportedExpressionError(f"{text!r} is not a date with adjacent days")
    return (date.fromisoformat(text) + timedelta(days=day_count)).isoformat()
