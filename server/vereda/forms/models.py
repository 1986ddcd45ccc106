from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.database import Model, Timestamp, UuidKey
from vereda.forms.definition import FormDefinition
from vereda.projects.models import Project


class Form(Model):
    __tablename__ = "forms"

    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    draft: Mapped[FormDefinition] = mapped_column(JSONB)
    # Raised by each save of the draft, so that a stale editor cannot overwrite a newer one.
    draft_revision: Mapped[int] = mapped_column(default=0)
    # The number of the latest published version; None until the first publication.
    current_version: Mapped[int | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]

    project: Mapped[Project] = relationship()
    versions: Mapped[list["FormVersion"]] = relationship(
        back_populates="form", order_by="FormVersion.version", passive_deletes="all"
    )


class FormVersion(Model):
    """A published definition. It never changes."""

    __tablename__ = "form_versions"

    form_id: Mapped[UUID] = mapped_column(
        ForeignKey("forms.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    definition: Mapped[FormDefinition] = mapped_column(JSONB)
    published_at: Mapped[Timestamp]

    form: Mapped[Form] = relationship(back_populates="versions")
