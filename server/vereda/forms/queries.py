"""Reads of forms for the console."""

from typing import Any, TypedDict
from uuid import UUID

from flask import abort
from sqlalchemy import Row, and_, func, select

from vereda.console.access import get_project
from vereda.console.formatting import format_label
from vereda.database import db
from vereda.forms.definition import FormDefinition, Question, index_questions
from vereda.forms.models import Form, FormVersion


class DeletedQuestion(TypedDict):
    question: Question
    index: int
    isInformantCode: bool


def get_form_or_404(form_id: UUID, *, is_locked: bool = False) -> Form:
    query = select(Form).where(Form.id == form_id, Form.project_id == get_project().id)
    return db.session.scalar(
        query.with_for_update(key_share=True) if is_locked else query
    ) or abort(404)


def get_published_definition(form: Form) -> FormDefinition | None:
    if form.current_version is None:
        return None
    return db.session.get_one(FormVersion, (form.id, form.current_version)).definition


def load_form_titles() -> dict[UUID, str]:
    """Return the title of each published form by id, oldest form first."""
    is_current = and_(FormVersion.form_id == Form.id, FormVersion.version == Form.current_version)
    query = (
        select(Form.id, FormVersion.definition["title"])
        .join(FormVersion, is_current)
        .where(Form.project_id == get_project().id)
        .order_by(Form.created_at, Form.id)
    )
    return {form_id: format_label(title) for form_id, title in db.session.execute(query)}


def list_form_summaries() -> list[Row[Any]]:
    """Return the project's forms, newest first, without loading their definitions."""
    is_current = and_(FormVersion.form_id == Form.id, FormVersion.version == Form.current_version)
    query = (
        select(
            Form.id,
            Form.current_version,
            Form.is_archived,
            Form.updated_at,
            Form.draft["title"].label("title"),
            func.jsonb_array_length(Form.draft["questions"]).label("question_count"),
            (Form.draft != FormVersion.definition).label("has_changes"),
        )
        .outerjoin(FormVersion, is_current)
        .where(Form.project_id == get_project().id)
        .order_by(Form.created_at.desc(), Form.id)
    )
    return list(db.session.execute(query))


def list_deleted_questions(form: Form) -> list[DeletedQuestion]:
    """Return each published question that the draft lacks, as it was last published."""
    seen_ids = set(index_questions(form.draft))
    deleted_questions: list[DeletedQuestion] = []
    query = (
        select(FormVersion.definition)
        .where(FormVersion.form_id == form.id)
        .order_by(FormVersion.version.desc())
        .execution_options(yield_per=1)
    )
    for definition in db.session.scalars(query):
        for index, question in enumerate(definition["questions"]):
            if question["id"] not in seen_ids:
                seen_ids.add(question["id"])
                is_informant_code = definition["informantQuestionId"] == question["id"]
                deleted_questions.append(
                    {"question": question, "index": index, "isInformantCode": is_informant_code}
                )
    return deleted_questions
