"""Template filters for labels, times and coordinates."""

from collections.abc import Callable
from datetime import UTC, datetime
from math import ceil

from flask_babel import format_datetime, format_decimal, format_timedelta

from vereda.console.i18n import get_language
from vereda.forms.definition import TextMap
from vereda.forms.labels import get_label
from vereda.received_item import ReceivedItem


def format_label(text_map: TextMap | None) -> str:
    return get_label(text_map, get_language())


def format_local_datetime(instant: datetime) -> str:
    """Format `instant` in its own UTC offset."""
    return str(format_datetime(instant, "d MMM y, H:mm", rebase=False))


def format_local_date(instant: datetime) -> str:
    return str(format_datetime(instant, "d MMM y", rebase=False))


def format_utc_datetime(instant: datetime) -> str:
    return f"{format_local_datetime(instant.astimezone(UTC))} UTC"


def format_time_ago(instant: datetime) -> str:
    elapsed = instant - datetime.now(UTC)
    return str(format_timedelta(-abs(elapsed), add_direction=True))


def format_duration(total_seconds: float) -> str:
    minutes, seconds = divmod(int(total_seconds), 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"


def format_total_duration(total_seconds: float) -> str:
    if total_seconds < 3600:
        return f"{ceil(total_seconds / 60)} min"
    return f"{format_decimal(total_seconds / 3600, '#,##0.#')} h"


def format_file_size(byte_count: int) -> str:
    if byte_count < 1_000_000:
        return f"{ceil(byte_count / 1_000)} kB"
    return f"{format_decimal(byte_count / 1_000_000, '#,##0.#')} MB"


def format_location(item: ReceivedItem) -> str:
    """Use decimal points in every language, so that the text can be pasted into a map."""
    accuracy = "" if item.accuracy_m is None else f" ±{item.accuracy_m:.0f}\N{NO-BREAK SPACE}m"
    return f"{item.lat:.5f}, {item.lon:.5f}{accuracy}"


TEMPLATE_FILTERS: dict[str, Callable[..., str]] = {
    "label": format_label,
    "local_datetime": format_local_datetime,
    "local_date": format_local_date,
    "utc_datetime": format_utc_datetime,
    "time_ago": format_time_ago,
    "duration": format_duration,
    "total_duration": format_total_duration,
    "file_size": format_file_size,
    "location": format_location,
}
