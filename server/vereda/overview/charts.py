"""The values behind the overview's two bar charts."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from vereda.accounts.models import User
from vereda.database import db
from vereda.overview.statistics import ItemCounts

CHART_DAY_COUNT = 30


@dataclass(frozen=True)
class DayBar:
    day: date
    interview_count: int
    plant_count: int


@dataclass(frozen=True)
class ResearcherBar:
    user_id: UUID
    name: str
    interview_count: int
    plant_count: int


def list_day_bars(interviews: ItemCounts, plants: ItemCounts) -> list[DayBar]:
    """Return the days up to the last day of fieldwork, ignoring clocks set in the future."""
    today = datetime.now(UTC).date()
    latest_plausible_day = today + timedelta(days=1)
    earliest_plausible_day = date(2000, 1, 1)
    active_days = interviews.by_day + plants.by_day
    last_day = max(
        (day for day in active_days if earliest_plausible_day <= day <= latest_plausible_day),
        default=today,
    )
    days = [last_day - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    return [DayBar(day, interviews.by_day[day], plants.by_day[day]) for day in days]


def list_researcher_bars(interviews: ItemCounts, plants: ItemCounts) -> list[ResearcherBar]:
    """Return everyone who sent something, former members included, most interviews first."""
    query = select(User.id, User.display_name).order_by(User.display_name)
    authors = db.session.execute(query.where(User.id.in_(interviews.by_author + plants.by_author)))
    bars = [
        ResearcherBar(user_id, name, interviews.by_author[user_id], plants.by_author[user_id])
        for user_id, name in authors
    ]
    return sorted(bars, key=lambda bar: bar.interview_count, reverse=True)


def get_max_count(bars: list[DayBar] | list[ResearcherBar]) -> int:
    """Return the end of the axis: an even number, so that its middle is whole."""
    largest = max((max(bar.interview_count, bar.plant_count) for bar in bars), default=0)
    return max(2, largest + largest % 2)
