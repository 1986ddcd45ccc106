"""Conversion of XLSForm names to unique question and option ids."""

from collections import Counter

from flask_babel import gettext

from vereda.forms.definition import MAX_ID_LENGTH
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record


class IdAllocator:
    def __init__(self, report: Report) -> None:
        self._report = report
        self._ids: set[str] = set()
        self._collision_counts: Counter[str] = Counter()

    def allocate_id(self, record: Record, name: str) -> str:
        """Return `name` if it is a valid unused id, or else a reported variant of it."""
        base_id = item_id = (name or f"row_{record.row_number}")[:MAX_ID_LENGTH]
        while item_id in self._ids:
            self._collision_counts[base_id] += 1
            suffix = f"_{self._collision_counts[base_id] + 1}"
            item_id = base_id[: MAX_ID_LENGTH - len(suffix)] + suffix
        self._ids.add(item_id)
        if item_id != name:
            reason = gettext(
                "Its name is repeated, empty or too long, so it is stored as “%(id)s”.", id=item_id
            )
            self._report.add_change(record, reason)
        return item_id
