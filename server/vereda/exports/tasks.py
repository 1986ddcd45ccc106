from uuid import UUID

from celery import shared_task
from sqlalchemy import func, select

from vereda.database import db
from vereda.deletion.tasks import delete_pending_objects
from vereda.exports.builder import build_export
from vereda.exports.models import UNFINISHED_STATES, Export
from vereda.exports.service import delete_export


@shared_task
def run_export(export_id: str) -> None:
    build_export(UUID(export_id))


@shared_task
def resume_exports() -> None:
    """Publish again the exports whose task was lost with Redis or with a worker."""
    query = select(Export.id).where(Export.state.in_(UNFINISHED_STATES))
    for export_id in db.session.scalars(query.order_by(Export.created_at)).all():
        run_export.delay(str(export_id))


@shared_task
def remove_expired_exports() -> None:
    query = select(Export).where(Export.expires_at <= func.now()).with_for_update(skip_locked=True)
    for export in db.session.scalars(query).all():
        delete_export(export)
    db.session.commit()
    delete_pending_objects()
