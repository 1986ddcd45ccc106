"""Keyset pagination of received items, whose cost does not grow with the table."""

from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from flask import request
from sqlalchemy import Select, tuple_

from vereda.console.urls import build_page_url
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord

PAGE_SIZE = 25

Item = TypeVar("Item", Interview, PlantRecord)


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    previous_url: str | None
    next_url: str | None


def format_cursor(item: Item) -> str:
    return f"{item.received_at.isoformat()}_{item.id}"


def parse_cursor(text: str) -> tuple[datetime, UUID]:
    received_at, item_id = text.split("_")
    return datetime.fromisoformat(received_at), UUID(item_id)


def paginate_items(model: type[Item], query: Select[Item]) -> Page[Item]:
    """Return the page, newest first, next to the query parameter `before` or `after`."""
    before = request.args.get("before", type=parse_cursor)
    after = request.args.get("after", type=parse_cursor)
    sort_key = tuple_(model.received_at, model.id)
    if after:
        query = query.where(sort_key > after).order_by(model.received_at, model.id)
    else:
        query = query.where(sort_key < before) if before else query
        query = query.order_by(model.received_at.desc(), model.id.desc())

    rows = list(db.session.scalars(query.limit(PAGE_SIZE + 1)))
    if not rows:
        return Page([], None, None)
    has_more = len(rows) > PAGE_SIZE
    items = rows[:PAGE_SIZE][::-1] if after else rows[:PAGE_SIZE]
    has_newer, has_older = (has_more, True) if after else (before is not None, has_more)
    return Page(
        items,
        build_page_url(after=format_cursor(items[0]), before=None) if has_newer else None,
        build_page_url(before=format_cursor(items[-1]), after=None) if has_older else None,
    )
