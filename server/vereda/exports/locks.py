"""PostgreSQL advisory locks. They end with their transaction, or with the process that died."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import func, select

from vereda.database import db


def get_lock_key(row_id: UUID) -> int:
    return int.from_bytes(row_id.bytes[8:], signed=True)


def lock_project_exports(project_id: UUID) -> None:
    """Order the start of a build against the deletion of an item, until the session commits.

    A build that starts first is running when the deletion looks for exports to withdraw.
    One that starts second takes its snapshot after the item is gone.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(get_lock_key(project_id))))


@contextmanager
def try_build_lock(export_id: UUID) -> Iterator[bool]:
    """Yield whether the lock was acquired. It was not if a live worker is building the export."""
    with db.engine.begin() as connection:
        query = select(func.pg_try_advisory_xact_lock(get_lock_key(export_id)))
        yield bool(connection.scalar(query))
