"""Counts of the received data that the visitor may see."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Date, cast, func
from sqlalchemy.orm import InstrumentedAttribute

from vereda.console.access import select_visible
from vereda.console.pagination import Item
from vereda.database import db
from vereda.media.models import MediaFile


@dataclass(frozen=True)
class ItemCounts:
    by_day: Counter[date] = field(default_factory=Counter)
    by_author: Counter[UUID] = field(default_factory=Counter)

    @property
    def total(self) -> int:
        return self.by_author.total()


@dataclass(frozen=True)
class MediaTotals:
    photo_count: int
    duration_s: float


def count_items(model: type[Item], captured_at: InstrumentedAttribute[datetime]) -> ItemCounts:
    """Count by author, and by the day that the phone showed at `captured_at`."""
    phone_time = func.timezone("UTC", captured_at) + model.utc_offset_minutes * timedelta(minutes=1)
    phone_day = cast(phone_time, Date).label("day")
    query = select_visible(model).with_only_columns(phone_day, model.author_id, func.count())
    counts = ItemCounts()
    for day, author_id, count in db.session.execute(query.group_by("day", model.author_id)):
        counts.by_day[day] += count
        counts.by_author[author_id] += count
    return counts


def sum_media() -> MediaTotals:
    query = select_visible(MediaFile).with_only_columns(
        func.count().filter(MediaFile.kind == "photo"), func.sum(MediaFile.duration_s)
    )
    photo_count, duration_s = db.session.execute(query).one()
    return MediaTotals(photo_count, duration_s or 0)
