"""Validation and storage of the answers that a phone sends."""

import json
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, bindparam, cast, column, exists, func, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.orm import aliased

from vereda.api.access import refuse_missing_item, require_membership
from vereda.corrections.models import Correction
from vereda.corrections.service import replace_original_value
from vereda.database import db
from vereda.forms.answers import AnswerRefusal, validate_answer
from vereda.forms.models import Form, FormVersion
from vereda.forms.published import PublishedForm, get_published_form
from vereda.interviews.models import Answer, Interview
from vereda.interviews.search import derive_search_columns
from vereda.signals import send_item_received
from vereda.text import sanitize_text

CurrentVersion = aliased(FormVersion)

LOCK_INTERVIEW = (
    select(
        Interview.project_id,
        Interview.form_id,
        Interview.form_version,
        FormVersion.published_at,
        Form.current_version,
        CurrentVersion.published_at.label("current_published_at"),
    )
    .join(Interview.published_form)
    .join(FormVersion.form)
    .join(Form.versions.of_type(CurrentVersion))
    .where(CurrentVersion.version == Form.current_version)
    .where(Interview.id == bindparam("interview_id"), Interview.author_id == bindparam("author_id"))
    .with_for_update(of=Interview, key_share=True)
)
SELECT_STORED_ANSWERS = select(
    Answer.question_id,
    Answer.value,
    Answer.revision,
    exists().where(
        Correction.interview_id == Answer.interview_id, Correction.field == Answer.question_id
    ),
).where(Answer.interview_id == bindparam("interview_id"))
# All rows travel as one JSON text, which costs a fraction of binding each value.
ANSWER_ROWS = (
    func.jsonb_to_recordset(cast(bindparam("rows_json", type_=Text), JSONB))
    .table_valued(*(column(item.name, item.type) for item in Answer.__table__.columns))
    .render_derived(with_types=True)
)
INSERT_ANSWERS = insert(Answer).from_select(ANSWER_ROWS.columns.keys(), select(ANSWER_ROWS))
UPSERT_ANSWERS = INSERT_ANSWERS.on_conflict_do_update(
    index_elements=[Answer.interview_id, Answer.question_id], set_=dict(INSERT_ANSWERS.excluded)
)
UPDATE_INTERVIEW = update(Interview).where(Interview.id == bindparam("interview_id"))


@dataclass(frozen=True)
class StoredAnswer:
    value: Any = None
    revision: int = 0
    is_corrected: bool = False


def receive_answers(
    interview_id: UUID, answers: list[dict[str, Any]], author_id: UUID
) -> list[AnswerRefusal | None]:
    """Store the valid answers, commit, and return each answer's refusal or None."""
    interview = lock_interview(interview_id, author_id)
    form = get_published_form(interview.form_id, interview.form_version, interview.published_at)
    current_form = get_published_form(
        interview.form_id, interview.current_version, interview.current_published_at
    )
    stored_answers = load_stored_answers(interview_id)

    refusals: list[AnswerRefusal | None] = []
    changed_rows = {}
    for answer in answers:
        question_id, value = answer["question_id"], sanitize_value(answer["value"])
        stored = stored_answers.get(question_id, StoredAnswer())
        if answer["revision"] < stored.revision:
            refusals.append(None)
            continue
        refusal = validate_change(question_id, value, stored, form, current_form)
        refusals.append(refusal)
        if refusal is None and question_id in form.questions:
            if stored.is_corrected:
                replace_original_value(question_id, value, interview_id=interview_id)
                value = stored.value
            stored_answers[question_id] = StoredAnswer(
                value, answer["revision"], stored.is_corrected
            )
            changed_rows[question_id] = {**answer, "interview_id": interview_id, "value": value}

    if changed_rows:
        values = {question_id: stored.value for question_id, stored in stored_answers.items()}
        search_columns = derive_search_columns(form, values)
        rows_json = json.dumps(list(changed_rows.values()), default=str)
        connection = db.session.connection()
        connection.execute(UPSERT_ANSWERS, {"rows_json": rows_json})
        connection.execute(UPDATE_INTERVIEW, {"interview_id": interview_id, **search_columns})
    db.session.commit()

    send_item_received(
        "interview", interview_id, project_id=interview.project_id, author_id=author_id
    )
    return refusals


def lock_interview(interview_id: UUID, author_id: UUID) -> Row[*tuple[Any, ...]]:
    """Serialize this request with its repeats, with corrections and with deletion."""
    parameters = {"interview_id": interview_id, "author_id": author_id}
    interview = db.session.connection().execute(LOCK_INTERVIEW, parameters).first()
    if interview is None:
        refuse_missing_item(interview_id, "interview_not_found")
    require_membership(interview.project_id, author_id)
    return interview


def load_stored_answers(interview_id: UUID) -> dict[str, StoredAnswer]:
    rows = db.session.connection().execute(SELECT_STORED_ANSWERS, {"interview_id": interview_id})
    return {
        question_id: StoredAnswer(value, revision, is_corrected)
        for question_id, value, revision, is_corrected in rows
    }


def sanitize_value(value: Any) -> Any:
    return sanitize_text(value) if isinstance(value, str) else value


def validate_change(
    question_id: str,
    value: Any,
    stored: StoredAnswer,
    form: PublishedForm,
    current_form: PublishedForm,
) -> AnswerRefusal | None:
    """A deleted question still accepts a value that leaves the stored answer as it is."""
    is_unchanged = stored.is_corrected or value == stored.value
    is_available = question_id in current_form.questions or is_unchanged
    question = form.questions.get(question_id)
    return validate_answer(question, value, is_in_current_version=is_available)
