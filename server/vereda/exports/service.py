"""Creation and removal of exports. Callers commit."""

from typing import Any

from sqlalchemy import func, or_, select

from vereda.database import db
from vereda.deletion.service import item_deleting, schedule_object_deletion
from vereda.exports.kinds import EXPORT_KINDS
from vereda.exports.locks import lock_project_exports
from vereda.exports.models import UNFINISHED_STATES, Export
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord


def request_export(**settings: Any) -> Export:
    """Return a queued export with the columns in `settings`, or an equal unfinished one."""
    lock_project_exports(settings["project_id"])
    query = select(Export).filter_by(**settings).where(Export.state.in_(UNFINISHED_STATES))
    export = db.session.scalar(query) or Export(**settings)
    db.session.add(export)
    return export


def discard_file(export: Export) -> None:
    """Delete the latest attempt's object, whole or partial. `export` must be locked."""
    if export.multipart_id is not None:
        schedule_object_deletion(export.key, export.multipart_id)
        export.multipart_id = export.size = None


def delete_export(export: Export) -> None:
    """`export` must be locked. A build in progress stops at its next progress report."""
    discard_file(export)
    db.session.delete(export)


@item_deleting.connect
def withdraw_exports(item: Interview | PlantRecord) -> None:
    """Discard every file, finished or not, that may hold `item` or its plant records."""
    lock_project_exports(item.project_id)
    query = select(Export).where(
        Export.project_id == item.project_id,
        or_(Export.author_id.is_(None), Export.author_id == item.author_id),
        func.coalesce(Export.finished_at >= item.received_at, True),
    )
    locked_query = query.with_for_update().execution_options(populate_existing=True)
    for export in db.session.scalars(locked_query).all():
        if covers_item(export, item):
            discard_file(export)
            if export.state in ("running", "ready"):
                export.state = "withdrawn"


def covers_item(export: Export, item: Interview | PlantRecord) -> bool:
    if not EXPORT_KINDS[export.kind].is_per_form:
        return True
    return isinstance(item, Interview) and item.form_id == export.form_id
