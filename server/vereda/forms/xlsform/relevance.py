"""The visibility of a row, from its own `relevant` cell and those of its groups."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace

from flask_babel import gettext

from vereda.forms.definition import Question, Visibility
from vereda.forms.xlsform.conditions import ConditionConverter
from vereda.forms.xlsform.expressions import UnsupportedExpressionError, abbreviate_expression
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.rules import Source, combine_rules
from vereda.forms.xlsform.tables import Record


@dataclass(frozen=True)
class Relevance:
    rule: Visibility | None = None
    # The questions imported so far that `rule` hides.
    question_ids: set[str] = field(default_factory=set)
    unsupported_expressions: tuple[str, ...] = ()


def extend_relevance(
    outer: Relevance, record: Record, sources: Mapping[str, Source | None], report: Report
) -> Relevance:
    """Add the condition of `record` to those of its groups, if it can be expressed."""
    if not record.has_condition:
        return outer
    text = record.get_text("relevant")
    converter = ConditionConverter(sources)
    try:
        rule = converter.convert_text(text)
        if outer.rule and not requires_answer_from(rule, outer.question_ids):
            rule = combine_rules("all", [outer.rule, rule])
    except UnsupportedExpressionError:
        return replace(outer, unsupported_expressions=(*outer.unsupported_expressions, text))
    if converter.has_multi_equality:
        report.add_change(record, gettext("“=” on a multiple choice was imported as “includes”."))
    return replace(outer, rule=rule, question_ids=set())


def requires_answer_from(rule: Visibility, question_ids: set[str]) -> bool:
    """Return whether `rule` is false while all of `question_ids` are hidden.

    Such a rule already implies the condition that hides those questions.
    """
    combine = any if rule["match"] == "all" else all
    return combine(
        condition["questionId"] in question_ids and condition["operator"] != "isNot"
        for condition in rule["conditions"]
    )


def apply_relevance(
    question: Question, relevance: Relevance, record: Record, report: Report
) -> None:
    """A skipped condition shows the question more often, so the question becomes optional."""
    question["visibleWhen"] = relevance.rule
    for text in relevance.unsupported_expressions:
        reason = gettext(
            "The condition “%(expression)s” could not be imported,"
            " so it does not hide this question.",
            expression=abbreviate_expression(text),
        )
        report.add_change(record, reason)
    if relevance.unsupported_expressions and question["required"]:
        question["required"] = False
        report.add_change(record, gettext("It is no longer required."))
