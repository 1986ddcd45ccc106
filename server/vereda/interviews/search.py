"""The columns of an interview that are derived from its answers."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from vereda.database import db
from vereda.forms.published import PublishedForm, get_published_form
from vereda.interviews.models import Answer, Interview
from vereda.text import normalize_for_search


def derive_search_columns(form: PublishedForm, values: Mapping[str, Any]) -> dict[str, str]:
    """Return `informant_code` and `search_text` for `values`, which are keyed by question id."""
    informant_code = format_informant_code(values.get(form.informant_question_id or ""))
    texts = [
        values[question_id]
        for question_id, question in form.questions.items()
        if question["type"] == "text" and values.get(question_id)
    ]
    return {
        "informant_code": informant_code,
        "search_text": normalize_for_search(" ".join([informant_code, *texts])),
    }


def format_informant_code(value: str | float | None) -> str:
    if isinstance(value, str):
        return value.strip()
    return "" if value is None else f"{value:.15g}"


def refresh_interview_search(interview: Interview) -> None:
    """Update the derived columns after a change to the answers. The caller commits."""
    version = interview.published_form
    form = get_published_form(version.form_id, version.version, version.published_at)
    query = select(Answer.question_id, Answer.value).filter_by(interview_id=interview.id)
    values = {question_id: value for question_id, value in db.session.execute(query)}  # noqa: C416
    for name, value in derive_search_columns(form, values).items():
        setattr(interview, name, value)
