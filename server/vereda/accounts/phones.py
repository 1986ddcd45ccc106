"""The phones on which an account is signed in."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from vereda.accounts.models import DeviceSession
from vereda.database import db


def list_phones(user_id: UUID) -> Sequence[DeviceSession]:
    query = select(DeviceSession).filter_by(user_id=user_id)
    return db.session.scalars(query.order_by(DeviceSession.last_used_at.desc())).all()


def revoke_phone(user_id: UUID, session_id: UUID) -> None:
    """Revoke the session if it belongs to `user_id`. The caller commits."""
    db.session.execute(delete(DeviceSession).filter_by(id=session_id, user_id=user_id))
