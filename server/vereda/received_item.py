"""Columns and indexes that interviews and plant records share."""

from datetime import datetime, timedelta, timezone
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from vereda.accounts.models import User
from vereda.database import Timestamp, UuidKey
from vereda.projects.models import Project


class ExpectedMedia(TypedDict):
    id: str
    kind: str
    bytes: int


class ReceivedItem:
    # The UUID that the phone gave the item.
    id: Mapped[UuidKey]
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    revision: Mapped[int] = mapped_column(default=0)
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    # The phone's UTC offset when the item was started.
    utc_offset_minutes: Mapped[int] = mapped_column(default=0)
    # The media that the phone announced, whether or not it has arrived.
    expected_media: Mapped[list[ExpectedMedia]] = mapped_column(JSONB, default=list)
    # Output of `normalize_for_search`.
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    # The server's time of first receipt.
    received_at: Mapped[Timestamp]

    @declared_attr
    def project(cls) -> Mapped[Project]:  # noqa: N805
        return relationship(Project)

    @declared_attr
    def author(cls) -> Mapped[User]:  # noqa: N805
        return relationship(User)

    def convert_to_phone_time(self, instant: datetime) -> datetime:
        return instant.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))


def create_list_indexes(table_name: str) -> tuple[Index, ...]:
    """Return the indexes behind the paged, searchable lists of administrators and researchers."""
    return (
        Index(f"ix_{table_name}_project_list", "project_id", "received_at", "id"),
        Index(f"ix_{table_name}_author_list", "project_id", "author_id", "received_at", "id"),
        Index(
            f"ix_{table_name}_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )
