from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.accounts.models import User
from vereda.database import Model, Timestamp, UuidKey
from vereda.forms.definition import TextMap

Role = Literal["admin", "researcher"]
ROLE_CONDITION = "role IN ('admin', 'researcher')"


class Project(Model):
    __tablename__ = "projects"

    id: Mapped[UuidKey]
    name: Mapped[str]
    # Raised by every change that phones must download.
    forms_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]

    memberships: Mapped[list["Membership"]] = relationship(
        back_populates="project", cascade="all, delete-orphan", passive_deletes=True
    )
    use_categories: Mapped[list["UseCategory"]] = relationship(
        order_by="UseCategory.position", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def active_use_categories(self) -> list["UseCategory"]:
        return [category for category in self.use_categories if not category.is_archived]


class Membership(Model):
    __tablename__ = "memberships"
    __table_args__ = (CheckConstraint(ROLE_CONDITION, "role"),)

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role] = mapped_column(Text)
    created_at: Mapped[Timestamp]

    project: Mapped[Project] = relationship(back_populates="memberships")
    user: Mapped[User] = relationship()


class Invitation(Model):
    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("project_id", "email"),
        CheckConstraint(ROLE_CONDITION, "role"),
    )

    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"))
    email: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    invited_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]

    project: Mapped[Project] = relationship()
    invited_by: Mapped[User] = relationship()

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= datetime.now(UTC)


class UseCategory(Model):
    __tablename__ = "use_categories"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    # Unique within the project, and unchanged when the label changes.
    id: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[TextMap] = mapped_column(JSONB)
    position: Mapped[int]
    # A removed category keeps its row, so that plant records keep what was recorded.
    is_archived: Mapped[bool] = mapped_column(default=False, server_default="false")
