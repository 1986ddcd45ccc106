"""The table that the CSV and XLSX writers take."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

# A str is always written as text, and a bool as 1 or 0.
CellValue = str | int | float | bool | date | datetime | UUID | None

FORMULA_PATTERN = re.compile(r"\s*[=+\-@＝＋－＠]")
DIGIT_PATTERN = re.compile(r"\d")
PLAIN_INTEGER_PATTERN = re.compile("0|[1-9][0-9]{0,10}")
MONTHS = "jan|ene|feb|fev|mar|apr|abr|may|mai|jun|jul|aug|ago|sep|set|oct|out|nov|dec|dic|dez"
NUMBER_OR_DATE_PATTERN = re.compile(rf"(?:[\d\s.,:/%$()e+-]|am|pm|{MONTHS})+", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    # The name of the sheet in a workbook.
    name: str
    headers: Sequence[str]
    # Iterated once, so a generator keeps memory constant.
    rows: Iterable[Sequence[CellValue]]


def is_altered_on_entry(text: str) -> bool:
    """Return whether Excel would turn `text` into a formula, a date or a different number."""
    if FORMULA_PATTERN.match(text):
        return True
    return bool(
        NUMBER_OR_DATE_PATTERN.fullmatch(text)
        and DIGIT_PATTERN.search(text)
        and not PLAIN_INTEGER_PATTERN.fullmatch(text)
    )
