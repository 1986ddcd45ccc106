from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.accounts.models import User
from vereda.database import Model, Timestamp, UuidKey
from vereda.forms.models import Form
from vereda.projects.models import Project
from vereda.spreadsheets.csv_writer import Delimiter

ExportState = Literal["queued", "running", "ready", "failed", "withdrawn"]

UNFINISHED_STATES: tuple[ExportState, ...] = ("queued", "running")
EXPORT_LIFETIME = timedelta(days=7)


class Export(Model):
    __tablename__ = "exports"

    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The only author whose data is included; None for the whole project.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The only form whose interviews are included; None for every form.
    form_id: Mapped[UUID | None] = mapped_column(ForeignKey("forms.id"))
    # A key of EXPORT_KINDS.
    kind: Mapped[str]
    language: Mapped[str]
    delimiter: Mapped[Delimiter] = mapped_column(Text)
    state: Mapped[ExportState] = mapped_column(Text, default="queued")
    attempt_count: Mapped[int] = mapped_column(default=0)
    # From 0 to 1.
    progress: Mapped[float] = mapped_column(default=0)
    # The upload of the latest attempt, recorded before any content is sent to it.
    multipart_id: Mapped[str | None]
    size: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[Timestamp]
    finished_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(default=func.now() + EXPORT_LIFETIME)

    project: Mapped[Project] = relationship()
    requested_by: Mapped[User] = relationship(foreign_keys=[requested_by_id])
    form: Mapped[Form | None] = relationship()

    @property
    def key(self) -> str:
        """Differs by attempt, so that deleting an earlier attempt's object spares a later one."""
        return f"exports/{self.id}/{self.attempt_count}"

    @property
    def is_unfinished(self) -> bool:
        return self.state in UNFINISHED_STATES
