"""Reads for the Exports page, limited to what the visitor may see."""

from uuid import UUID

from flask import abort
from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from vereda.console.access import get_project, get_user, is_admin
from vereda.database import db
from vereda.exports.models import Export
from vereda.exports.scope import Scope
from vereda.interviews.models import Interview


def get_visitor_scope() -> Scope:
    return Scope(get_project().id, None if is_admin() else get_user().id)


def select_visible_exports() -> Select[Export]:
    """A former administrator loses the exports that hold other people's data."""
    query = select(Export).filter_by(project_id=get_project().id)
    query = query.where(Export.expires_at > func.now())
    return query if is_admin() else query.filter_by(author_id=get_user().id)


def list_visible_exports() -> list[Export]:
    query = select_visible_exports().options(joinedload(Export.requested_by))
    return list(db.session.scalars(query.order_by(Export.created_at.desc(), Export.id)))


def get_export_or_404(export_id: UUID, *, is_locked: bool = False) -> Export:
    query = select_visible_exports().filter_by(id=export_id)
    return db.session.scalar(query.with_for_update() if is_locked else query) or abort(404)


def load_last_settings() -> dict[str, str]:
    """Return the settings of the visitor's newest export, by field of ExportForm."""
    query = select_visible_exports().filter_by(requested_by_id=get_user().id)
    export = db.session.scalar(query.order_by(Export.created_at.desc()).limit(1))
    if export is None:
        return {}
    return {
        "form_id": str(export.form_id),
        "label_language": export.language,
        "delimiter": export.delimiter,
    }


def count_interviews_by_form() -> dict[UUID, int]:
    query = select(Interview.form_id, func.count()).group_by(Interview.form_id)
    query = query.where(get_visitor_scope().build_condition(Interview))
    return dict(db.session.execute(query).all())
