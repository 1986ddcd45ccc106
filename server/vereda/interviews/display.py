"""An interview's answers, as its page shows them."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from babel.numbers import format_decimal
from flask_babel import format_date, get_locale, gettext

from vereda.console.formatting import format_label
from vereda.corrections.models import Correction
from vereda.corrections.service import list_corrections_by_field
from vereda.database import db
from vereda.forms.definition import Question, TextMap, index_questions
from vereda.forms.models import FormVersion
from vereda.forms.skip_logic import find_visible_question_ids
from vereda.interviews.models import Answer, Interview


@dataclass(frozen=True)
class AnswerRow:
    question: Question
    # Set on the first row of a section, even if the question that holds the heading is hidden.
    section: TextMap | None
    answer: Answer | None
    corrections: list[Correction]
    is_question_deleted: bool
    # False where a correction of an earlier answer hides this question.
    is_condition_met: bool


def list_answer_rows(interview: Interview) -> list[AnswerRow]:
    """Return the questions of the interview's own form version that were asked or answered."""
    version = interview.published_form
    questions = version.definition["questions"]
    current_version = db.session.get_one(
        FormVersion, (version.form_id, version.form.current_version)
    )
    current_questions = index_questions(current_version.definition)
    answers = {answer.question_id: answer for answer in interview.answers}
    corrections = list_corrections_by_field(interview)
    values = {question_id: answer.value for question_id, answer in answers.items()}
    visible_ids = set(find_visible_question_ids(questions, values))
    shown_ids = {*visible_ids, *answers, *corrections}
    rows, section = [], None
    for question in questions:
        section = question["section"] or section
        if (question_id := question["id"]) in shown_ids:
            row = AnswerRow(
                question,
                section,
                answers.get(question_id),
                corrections.get(question_id, []),
                is_question_deleted=question_id not in current_questions,
                is_condition_met=question_id in visible_ids,
            )
            rows.append(row)
            section = None
    return rows


def get_consent_time(interview: Interview) -> datetime | None:
    if interview.consent is None:
        return None
    return interview.convert_to_phone_time(datetime.fromisoformat(interview.consent["recordedAt"]))


def format_number(number: float) -> str:
    """Keep every decimal and use no grouping, since the number may be a year or a code."""
    return format_decimal(
        number, locale=get_locale(), decimal_quantization=False, group_separator=False
    )


def format_answer(question: Question, value: Any) -> str:
    """Return the text of `value` in the page's language, or "" if it is no answer."""
    if value is None:
        return ""
    labels = {option["id"]: option["label"] for option in question["options"]}
    match question["type"]:
        case "text":
            return str(value)
        case "number":
            return format_number(value)
        case "single":
            return format_label(labels[value])
        case "multi":
            return ", ".join(format_label(label) for key, label in labels.items() if key in value)
        case "date":
            return str(format_date(date.fromisoformat(value), "long"))
        case "bool":
            return str(gettext("Yes") if value else gettext("No"))
