"""Checks of membership and tombstones, which raise the API's refusals."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import bindparam, select

from vereda.api.errors import ApiError
from vereda.database import db
from vereda.deletion.models import Tombstone
from vereda.projects.models import Membership

SELECT_ROLE = select(Membership.role).where(
    Membership.project_id == bindparam("project_id"), Membership.user_id == bindparam("user_id")
)
SELECT_TOMBSTONE = select(Tombstone.id).where(Tombstone.id == bindparam("id"))


def require_membership(project_id: UUID, user_id: UUID) -> None:
    parameters = {"project_id": project_id, "user_id": user_id}
    if db.session.connection().scalar(SELECT_ROLE, parameters) is None:
        raise ApiError("access_revoked")


def refuse_if_deleted(item_id: UUID) -> None:
    """Call this after inserting or locking the row, so that a concurrent deletion is visible."""
    if db.session.connection().scalar(SELECT_TOMBSTONE, {"id": item_id}) is not None:
        raise ApiError("deleted")


def refuse_missing_item(item_id: UUID, code: str) -> NoReturn:
    """Raise `deleted` if the item was deleted on the web, and `code` otherwise."""
    refuse_if_deleted(item_id)
    raise ApiError(code)
