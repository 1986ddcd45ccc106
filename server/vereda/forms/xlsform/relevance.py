"""The visibility of a question, from its own `relevant` cell and those of its groups."""

from flask_babel import gettext

from vereda.forms.definition import Question, Visibility
from vereda.forms.xlsform.conditions import ConditionConverter
from vereda.forms.xlsform.expressions import UnsupportedExpressionError
from vereda.forms.xlsform.groups import Group
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.rules import Source, combine_rules
from vereda.forms.xlsform.tables import Record


def apply_relevance(
    question: Question,
    record: Record,
    groups: list[Group],
    sources: dict[str, Source | None],
    report: Report,
) -> None:
    """Apply each condition that can be expressed, from the outermost group inward.

    Skipping a condition only shows the question more often, so it then becomes optional.
    """
    enclosing_ids: set[str] = set()
    for owner, member_ids in [*((g.record, g.question_ids) for g in groups), (record, set())]:
        if not owner.has_condition:
            continue
        converter = ConditionConverter(sources)
        try:
            rule = converter.convert_text(owner.get_text("relevant"))
            outer_rule = question["visibleWhen"]
            if outer_rule and not requires_answer_from(rule, enclosing_ids):
                rule = combine_rules("all", [outer_rule, rule])
        except UnsupportedExpressionError:
            report_unsupported_condition(question, record, owner, report)
            continue
        question["visibleWhen"] = rule
        enclosing_ids = member_ids
        if converter.has_multi_equality:
            reason = gettext("“=” on a multiple choice was imported as “includes”.")
            report.add_change(owner, reason)


def requires_answer_from(rule: Visibility, question_ids: set[str]) -> bool:
    """Return whether `rule` is false while all of `question_ids` are hidden.

    Such a rule already implies the condition of the group that holds those questions.
    """
    combine = any if rule["match"] == "all" else all
    return combine(
        condition["questionId"] in question_ids and condition["operator"] != "isNot"
        for condition in rule["conditions"]
    )


def report_unsupported_condition(
    question: Question, record: Record, owner: Record, report: Report
) -> None:
    reason = gettext(
        "The condition “%(expression)s” could not be imported, so it does not hide this question.",
        expression=owner.get_text("relevant"),
    )
    report.add_change(record, reason)
    if question["required"]:
        question["required"] = False
        report.add_change(record, gettext("It is no longer required."))
