from hashlib import sha256
from uuid import UUID

from flask_login import UserMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.database import Model, Timestamp, UuidKey


class User(UserMixin, Model):
    __tablename__ = "users"

    id: Mapped[UuidKey]
    # Stored as `normalize_email` returns it.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    language: Mapped[str | None]
    # Set by `flask accounts create-admin`. It grants no access to any project's data.
    is_server_admin: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]

    def get_id(self) -> str:
        """Return the id in browser sessions and reset links, which changes with the password."""
        return f"{self.id}:{sha256(self.password_hash.encode()).hexdigest()[:32]}"


class DeviceSession(Model):
    """One sign-in on a phone. Deleting the row revokes its refresh and access tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    code_challenge: Mapped[str]
    user_agent: Mapped[str] = mapped_column(default="")
    created_at: Mapped[Timestamp]
    last_used_at: Mapped[Timestamp]

    user: Mapped[User] = relationship()
