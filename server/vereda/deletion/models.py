from sqlalchemy.orm import Mapped

from vereda.database import Model, Timestamp, UuidKey


class Tombstone(Model):
    """The id of a deleted interview, plant record or media file, which no phone may use again."""

    __tablename__ = "tombstones"

    id: Mapped[UuidKey]
    deleted_at: Mapped[Timestamp]


class PendingObjectDeletion(Model):
    """An object whose row is deleted. This row remains until storage confirms the deletion."""

    __tablename__ = "pending_object_deletions"

    id: Mapped[UuidKey]
    key: Mapped[str]
    # Set when the key also has an unfinished multipart upload.
    multipart_id: Mapped[str | None]
