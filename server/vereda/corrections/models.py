from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.accounts.models import User
from vereda.database import Model, Timestamp, UuidKey


class Correction(Model):
    """One change by an administrator. A phone can then write only the field's original value."""

    __tablename__ = "corrections"
    __table_args__ = (CheckConstraint("num_nonnulls(interview_id, plant_id) = 1", "one_owner"),)

    id: Mapped[UuidKey]
    interview_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("interviews.id", ondelete="CASCADE"), index=True
    )
    plant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("plant_records.id", ondelete="CASCADE"), index=True
    )
    # A question id, or the name of a PlantRecord attribute.
    field: Mapped[str]
    old_value: Mapped[Any] = mapped_column(JSONB(none_as_null=True), nullable=True)
    new_value: Mapped[Any] = mapped_column(JSONB(none_as_null=True), nullable=True)
    corrected_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    corrected_at: Mapped[Timestamp]

    corrected_by: Mapped[User] = relationship()
