"""Columns with fixed names. Each is declared once, for its table and for the codebook."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from flask_babel import LazyString, lazy_gettext
from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import QueryableAttribute

from vereda.media.models import MediaFile
from vereda.received_item import ReceivedItem
from vereda.spreadsheets.tables import CellValue, Table


@dataclass(frozen=True)
class Column:
    name: str
    description: LazyString
    # Takes a row of the table's query.
    read_value: Callable[[Any], CellValue]


@dataclass
class ItemRow:
    item: ReceivedItem
    researcher: str
    media_ids: list[str] | None


def list_names(columns: Sequence[Column]) -> list[str]:
    return [column.name for column in columns]


def read_values(columns: Sequence[Column], row: Any) -> list[CellValue]:
    return [column.read_value(row) for column in columns]


def build_table(name: str, columns: Sequence[Column], rows: Iterable[Any]) -> Table:
    return Table(name, list_names(columns), (read_values(columns, row) for row in rows))


def select_media_ids(
    owner_column: QueryableAttribute[Any], owner_id: QueryableAttribute[Any]
) -> ScalarSelect[Any]:
    return select(func.json_agg(MediaFile.id)).where(owner_column == owner_id).scalar_subquery()


def count_pending_media(row: ItemRow) -> int:
    expected_ids = {media["id"] for media in row.item.expected_media}
    return len(expected_ids.difference(row.media_ids or []))


# The columns below read an ItemRow.
RESEARCHER_COLUMN = Column("researcher", lazy_gettext("Who sent it"), lambda row: row.researcher)
RECEIVED_ITEM_COLUMNS = [
    Column(
        "received_at",
        lazy_gettext("When the server received it"),
        lambda row: row.item.convert_to_phone_time(row.item.received_at),
    ),
    Column("latitude", lazy_gettext("Decimal degrees, WGS 84"), lambda row: row.item.lat),
    Column("longitude", lazy_gettext("Decimal degrees, WGS 84"), lambda row: row.item.lon),
    Column(
        "accuracy_m",
        lazy_gettext("Accuracy of the location, in metres"),
        lambda row: row.item.accuracy_m,
    ),
    Column(
        "media_count",
        lazy_gettext("Photos and recordings received"),
        lambda row: len(row.media_ids or []),
    ),
    Column(
        "pending_media_count",
        lazy_gettext("Photos and recordings still to arrive"),
        count_pending_media,
    ),
]
