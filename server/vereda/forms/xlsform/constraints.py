"""Conversion of a `constraint` expression and of `range` parameters to a number range."""

import math
import re

from flask_babel import gettext

from vereda.forms.definition import Question
from vereda.forms.xlsform.expressions import (
    Comparison,
    Constant,
    Expression,
    Junction,
    Reference,
    UnsupportedExpressionError,
    abbreviate_expression,
    parse_expression,
    parse_number,
)
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record

DEFAULT_RANGE_PARAMETERS = {"start": "1", "end": "10", "step": "1"}

Bound = tuple[str, float]


def apply_range_parameters(question: Question, record: Record, report: Report) -> None:
    pairs = re.findall(r"\b(start|end|step) *= *([^\s;,]+)", record.get_text("parameters").lower())
    parameters = DEFAULT_RANGE_PARAMETERS | dict(pairs)
    try:
        start, end, step = (parse_number(parameters[name]) for name in DEFAULT_RANGE_PARAMETERS)
    except UnsupportedExpressionError:
        report.add_change(record, gettext("Its limits could not be read, so it has none."))
        return
    question["minimum"], question["maximum"] = sorted((start, end))
    question["wholeNumber"] = start.is_integer() and step.is_integer()


def apply_constraint(question: Question, record: Record, report: Report) -> None:
    text = record.get_text("constraint")
    if not text:
        return
    try:
        bounds = list_bounds(parse_expression(text), record.name)
        question["minimum"], question["maximum"] = compute_range(question, bounds)
    except UnsupportedExpressionError:
        reason = gettext(
            "The constraint “%(expression)s” could not be imported, so it is not checked.",
            expression=abbreviate_expression(text),
        )
        report.add_change(record, reason)
        return
    if not question["wholeNumber"] and any(operator in ("<", ">") for operator, _ in bounds):
        report.add_change(record, gettext("A number equal to the limit is now accepted too."))


def list_bounds(expression: Expression, question_name: str) -> list[Bound]:
    match expression:
        case Junction("all", operands):
            return [bound for item in operands for bound in list_bounds(item, question_name)]
        case Comparison(Reference(name), "<" | "<=" | ">" | ">=" as operator, Constant(text)) if (
            name in (None, question_name)
        ):
            return [(operator, parse_number(text))]
    raise UnsupportedExpressionError("expression is not a conjunction of numeric bounds")


def compute_range(question: Question, bounds: list[Bound]) -> tuple[float | None, float | None]:
    if question["type"] != "number":
        raise UnsupportedExpressionError(f"a {question['type']} question has no range")
    minimums = [] if question["minimum"] is None else [question["minimum"]]
    maximums = [] if question["maximum"] is None else [question["maximum"]]
    for operator, number in bounds:
        if question["wholeNumber"] and operator in ("<", ">"):
            number = math.floor(number) + 1 if operator == ">" else math.ceil(number) - 1
        (minimums if operator.startswith(">") else maximums).append(number)
    if minimums and maximums and max(minimums) > min(maximums):
        raise UnsupportedExpressionError("minimum exceeds maximum")
    return max(minimums, default=None), min(maximums, default=None)
