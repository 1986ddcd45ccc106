"""Storage of the interview metadata that a phone sends."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from vereda.api.access import refuse_if_deleted, refuse_missing_item, require_membership
from vereda.api.errors import ApiError
from vereda.database import db
from vereda.forms.models import Form, FormVersion
from vereda.interviews.models import Interview
from vereda.signals import send_item_received

IMMUTABLE_COLUMNS = ("author_id", "project_id", "form_id", "form_version")

SELECT_FORM_PROJECT_ID = (
    select(Form.project_id)
    .join(Form.versions)
    .where(Form.id == bindparam("form_id"), FormVersion.version == bindparam("form_version"))
)
INSERT_INTERVIEW = insert(Interview).on_conflict_do_nothing().returning(Interview.id)


def receive_interview(fields: dict[str, Any], author_id: UUID) -> None:
    """Create or update the interview, and commit. `fields` is the output of InterviewSchema."""
    columns = {**fields, "author_id": author_id}
    interview_id, project_id = columns["id"], columns["project_id"]
    connection = db.session.connection()

    require_membership(project_id, author_id)
    if connection.scalar(SELECT_FORM_PROJECT_ID, columns) != project_id:
        raise ApiError("form_not_found")

    is_new = connection.scalar(INSERT_INTERVIEW, columns) is not None
    if is_new:
        refuse_if_deleted(interview_id)
    else:
        update_interview(columns)
    db.session.commit()

    if is_new:
        send_item_received("interview", interview_id, project_id=project_id, author_id=author_id)


def update_interview(columns: dict[str, Any]) -> None:
    interview = db.session.get(Interview, columns["id"], with_for_update={"key_share": True})
    if interview is None:
        refuse_missing_item(columns["id"], "interview_not_found")
    if any(getattr(interview, name) != columns[name] for name in IMMUTABLE_COLUMNS):
        raise ApiError("id_conflict")
    if columns["revision"] >= interview.revision:
        db.session.execute(update(Interview).filter_by(id=interview.id).values(columns))
