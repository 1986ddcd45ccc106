from datetime import datetime
from math import ceil
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vereda.database import Model, Timestamp, UuidKey
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord

MediaKind = Literal["audio", "photo", "voiceNote"]

PART_SIZE = 5 * 1024 * 1024
MAX_MEDIA_SIZE = 512 * 1024 * 1024
ONE_OWNER_CONDITION = "num_nonnulls(interview_id, plant_id) = 1"


class MediaColumns:
    # The UUID that the phone gave the file.
    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    interview_id: Mapped[UUID | None] = mapped_column(ForeignKey("interviews.id"), index=True)
    plant_id: Mapped[UUID | None] = mapped_column(ForeignKey("plant_records.id"), index=True)
    kind: Mapped[MediaKind] = mapped_column(Text)
    encrypted_size: Mapped[int]
    created_at: Mapped[datetime]

    @property
    def part_count(self) -> int:
        return ceil(self.encrypted_size / PART_SIZE)

    @property
    def encrypted_key(self) -> str:
        return f"uploads/{self.id}"

    @property
    def original_key(self) -> str:
        return f"media/{self.id}/original"

    @property
    def preview_key(self) -> str:
        """The key of a photo's JPEG thumbnail or of a recording's MP3."""
        return f"media/{self.id}/preview"


class MediaUpload(MediaColumns, Model):
    """A file that is arriving. Completion replaces it with a MediaFile, which erases the key."""

    __tablename__ = "media_uploads"
    __table_args__ = (CheckConstraint(ONE_OWNER_CONDITION, "one_owner"),)

    file_key: Mapped[bytes]
    # None until the first part arrives.
    multipart_id: Mapped[str | None]
    # ETags by part number; JSON keys are strings.
    part_etags: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    last_activity_at: Mapped[Timestamp]


class MediaFile(MediaColumns, Model):
    """A file that is decrypted, verified and stored under `original_key`."""

    __tablename__ = "media_files"
    __table_args__ = (
        CheckConstraint(ONE_OWNER_CONDITION, "one_owner"),
        Index(
            "ix_media_files_unprocessed",
            "received_at",
            postgresql_where=text("processed_at IS NULL"),
        ),
    )

    # The type and size of the stored original: image/jpeg or audio/wav.
    mime: Mapped[str]
    size: Mapped[int]
    duration_s: Mapped[float | None]
    received_at: Mapped[Timestamp]
    processed_at: Mapped[datetime | None]
    # The size of the object under `preview_key`; None before processing or if decoding failed.
    preview_size: Mapped[int | None]
    # A recording's peak amplitudes from 0 to 1, at equal intervals.
    peaks: Mapped[list[float] | None] = mapped_column(JSONB(none_as_null=True))

    interview: Mapped[Interview | None] = relationship(back_populates="media_files")
    plant: Mapped[PlantRecord | None] = relationship(back_populates="media_files")

    @property
    def preview_mime(self) -> str:
        return "image/jpeg" if self.kind == "photo" else "audio/mpeg"
