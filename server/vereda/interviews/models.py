from datetime import datetime
from typing import TYPE_CHECKING, Any, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.database import Model
from vereda.forms.models import FormVersion
from vereda.received_item import ReceivedItem, create_list_indexes

if TYPE_CHECKING:
    from vereda.media.models import MediaFile
    from vereda.plants.models import PlantRecord


class Consent(TypedDict):
    audio: bool
    photos: bool
    location: bool
    recordedAt: str


class Interview(ReceivedItem, Model):
    __tablename__ = "interviews"
    __table_args__ = (
        ForeignKeyConstraint(
            ["form_id", "form_version"], ["form_versions.form_id", "form_versions.version"]
        ),
        Index("ix_interviews_form_list", "form_id", "received_at", "id"),
        *create_list_indexes("interviews"),
    )

    form_id: Mapped[UUID]
    form_version: Mapped[int]
    started_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # None when the form asks for no consent.
    consent: Mapped[Consent | None] = mapped_column(JSONB(none_as_null=True))
    # A copy of the answer to the form's informant-code question, or "".
    informant_code: Mapped[str] = mapped_column(default="")
    # Excluded from the indices, the use table and the Darwin Core Archive.
    is_practice: Mapped[bool] = mapped_column(server_default="false")

    published_form: Mapped[FormVersion] = relationship()
    answers: Mapped[list["Answer"]] = relationship(
        primaryjoin="and_(Interview.id == Answer.interview_id, Answer.value.is_not(None))",
        viewonly=True,
    )
    plants: Mapped[list["PlantRecord"]] = relationship(
        back_populates="interview", order_by="PlantRecord.created_at", passive_deletes="all"
    )
    media_files: Mapped[list["MediaFile"]] = relationship(
        back_populates="interview", order_by="MediaFile.created_at", passive_deletes="all"
    )


class Answer(Model):
    __tablename__ = "answers"

    interview_id: Mapped[UUID] = mapped_column(
        ForeignKey("interviews.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(default=uuid4)
    # A cleared answer keeps its row with NULL here, so that its revision outranks older requests.
    value: Mapped[Any] = mapped_column(JSONB(none_as_null=True), nullable=True)
    revision: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]
    # Not a foreign key: the recording may arrive later, or never.
    recording_id: Mapped[UUID | None]
    recording_offset_s: Mapped[float | None]
