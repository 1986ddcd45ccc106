"""Conversion of one survey row's type, choices and required flag to a question."""

from flask_babel import gettext

from vereda.forms.definition import CHOICE_TYPES, Question, TextMap, create_question
from vereda.forms.type_names import get_type_name
from vereda.forms.xlsform.choices import ChoiceSheet
from vereda.forms.xlsform.constraints import apply_constraint, apply_range_parameters
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.row_types import QUESTION_TYPES_BY_KEYWORD, SUBSTITUTE_TYPES, RowType
from vereda.forms.xlsform.rules import Source
from vereda.forms.xlsform.tables import Record


def convert_question(
    record: Record,
    row_type: RowType,
    question_id: str,
    label: TextMap,
    choices: ChoiceSheet,
    report: Report,
) -> Source:
    question = create_question(question_id, QUESTION_TYPES_BY_KEYWORD[row_type.keyword], label)
    question["required"] = read_required_flag(record, report)
    question["wholeNumber"] = row_type.keyword == "integer"
    if row_type.keyword in SUBSTITUTE_TYPES:
        reason = gettext(
            "The type “%(keyword)s” was imported as “%(type)s”.",
            keyword=row_type.keyword,
            type=get_type_name(question["type"]),
        )
        report.add_change(record, reason)
    if row_type.keyword == "range":
        apply_range_parameters(question, record, report)
    apply_constraint(question, record, report)
    if question["type"] in CHOICE_TYPES:
        return apply_choices(question, record, row_type, choices, report)
    return Source(question, {"OK": [True]} if row_type.keyword == "acknowledge" else {})


def read_required_flag(record: Record, report: Report) -> bool:
    is_required = record.get_flag("required")
    if is_required is None:
        reason = gettext(
            "“%(value)s” in the required column is not yes or no, so it is optional.",
            value=record.get_text("required"),
        )
        report.add_change(record, reason)
    return bool(is_required)


def apply_choices(
    question: Question, record: Record, row_type: RowType, choices: ChoiceSheet, report: Report
) -> Source:
    choice_list = choices.read_list(row_type.list_name, has_other=row_type.has_other)
    if choice_list is None:
        question["type"] = "text"
        reason = gettext(
            "The list “%(name)s” is not in the choices sheet, so the answer is typed as text.",
            name=row_type.list_name,
        )
        report.add_change(record, reason)
        return Source(question, {})
    if question["type"] == "single" and (boolean_values := choice_list.get_boolean_values()):
        question["type"] = "bool"
        report.add_change(record, gettext("Its two choices became a yes / no question."))
        return Source(question, boolean_values)
    question["options"] = choice_list.options
    return Source(question, choice_list.values)
