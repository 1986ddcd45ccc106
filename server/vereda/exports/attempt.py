"""One attempt to build an export, as the export's row records it."""

import time
from typing import Any

from sqlalchemy import update

from vereda.database import db
from vereda.exports.models import Export

PROGRESS_INTERVAL_SECONDS = 0.5


class AttemptCancelledError(Exception):
    """The export was deleted, withdrawn, or claimed by a later attempt."""


class Attempt:
    def __init__(self, export: Export) -> None:
        self.export_id = export.id
        self.number = export.attempt_count
        self.key = export.key
        self.total_work = 0.0
        self.completed_work = 0.0
        self.reported_at = time.monotonic()

    def update_export(self, **values: Any) -> None:
        """Commit `values` on another connection, since the session holds the build's snapshot."""
        statement = update(Export).filter_by(
            id=self.export_id, attempt_count=self.number, state="running"
        )
        with db.engine.begin() as connection:
            if connection.execute(statement.values(values)).rowcount == 0:
                raise AttemptCancelledError(f"export {self.export_id}, attempt {self.number}")

    def advance_progress(self, work: float) -> None:
        self.completed_work += work
        if time.monotonic() - self.reported_at >= PROGRESS_INTERVAL_SECONDS:
            self.update_export(progress=min(self.completed_work / max(self.total_work, 1), 1))
            self.reported_at = time.monotonic()
