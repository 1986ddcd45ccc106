from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.database import Model
from vereda.interviews.models import Interview
from vereda.received_item import ReceivedItem, create_list_indexes
from vereda.species.models import Species

if TYPE_CHECKING:
    from vereda.media.models import MediaFile


class PlantRecord(ReceivedItem, Model):
    __tablename__ = "plant_records"
    __table_args__ = (
        Index("ix_plant_records_name_groups", "project_id", "name_key", "species_id"),
        Index("ix_plant_records_use_category_ids", "use_category_ids", postgresql_using="gin"),
        *create_list_indexes("plant_records"),
    )

    interview_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("interviews.id", ondelete="CASCADE"), index=True
    )
    local_name: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    collected: Mapped[bool] = mapped_column(default=False)
    permit_number: Mapped[str] = mapped_column(default="")
    collection_number: Mapped[str] = mapped_column(default="")
    use_category_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The question and the moment of the interview's recording at which the record was started.
    question_id: Mapped[str | None]
    recording_id: Mapped[UUID | None]
    recording_offset_s: Mapped[float | None]
    created_at: Mapped[datetime]
    # Output of `create_name_key` for `local_name`.
    name_key: Mapped[str] = mapped_column(server_default="")
    species_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("species.id", ondelete="SET NULL"), index=True
    )
    # Shared by the records whose `species_id` one action set, so that the action can be undone.
    link_change_id: Mapped[UUID | None]

    species: Mapped[Species | None] = relationship()
    interview: Mapped[Interview | None] = relationship(back_populates="plants")
    media_files: Mapped[list["MediaFile"]] = relationship(
        back_populates="plant", order_by="MediaFile.created_at", passive_deletes="all"
    )
