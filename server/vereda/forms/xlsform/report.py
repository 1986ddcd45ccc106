"""The list of workbook rows that an import changed or left out."""

from dataclasses import dataclass
from typing import Literal

from vereda.forms.xlsform.tables import SHEET_NAMES, Record

Outcome = Literal["changed", "omitted"]


@dataclass
class ReportEntry:
    sheet_name: str
    row_number: int
    name: str
    outcome: Outcome
    reasons: list[str]


class Report:
    """Collects one entry per row, with every reason given for that row."""

    def __init__(self) -> None:
        self._entries: dict[tuple[int, int], ReportEntry] = {}

    def add_change(self, record: Record, reason: str) -> None:
        entry = self._get_or_create_entry(record)
        if reason not in entry.reasons:
            entry.reasons.append(reason)

    def add_omission(self, record: Record, reason: str) -> None:
        """Replace earlier reasons: changes to a row are irrelevant once it is left out."""
        entry = self._get_or_create_entry(record)
        entry.outcome = "omitted"
        entry.reasons = [reason]

    def list_entries(self) -> list[ReportEntry]:
        return [self._entries[key] for key in sorted(self._entries)]

    def _get_or_create_entry(self, record: Record) -> ReportEntry:
        key = (SHEET_NAMES.index(record.sheet_name), record.row_number)
        entry = ReportEntry(record.sheet_name, record.row_number, record.name, "changed", [])
        return self._entries.setdefault(key, entry)
