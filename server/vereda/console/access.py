"""Blueprints that check access before any of their views runs, and who the visitor is."""

from typing import Any, TypeVar
from uuid import UUID

from flask import Blueprint, abort, g
from flask_login import current_user, login_required
from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from vereda.accounts.models import User
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.projects.models import Membership, Project

PROJECT_URL_PREFIX = "/console/projects/<uuid:project_id>"

Received = TypeVar("Received", Interview, PlantRecord, MediaFile)


def create_user_blueprint(name: str, import_name: str, url_prefix: str = "/console") -> Blueprint:
    """Return a blueprint that redirects anonymous visitors to the sign-in page."""
    blueprint = Blueprint(name, import_name, url_prefix=url_prefix)
    blueprint.before_request(login_required(lambda: None))
    return blueprint


def create_project_blueprint(
    name: str, import_name: str, *, is_admin_only: bool = False
) -> Blueprint:
    """Return a blueprint for the members of the project in the address; others get 404.

    Its views take no `project_id`: they call `get_project`, and `url_for` supplies the id.
    """
    blueprint = create_user_blueprint(name, import_name, PROJECT_URL_PREFIX)
    blueprint.url_value_preprocessor(extract_project_id)
    blueprint.url_defaults(supply_project_id)
    blueprint.before_request(load_membership)
    if is_admin_only:
        blueprint.before_request(require_admin)
    return blueprint


def extract_project_id(_endpoint: str | None, values: dict[str, Any] | None) -> None:
    g.project_id = (values or {}).pop("project_id")


def supply_project_id(_endpoint: str, values: dict[str, Any]) -> None:
    values.setdefault("project_id", g.get("project_id"))


def load_membership() -> None:
    key = (g.project_id, get_user().id)
    membership = db.session.get(Membership, key, options=[joinedload(Membership.project)])
    if membership is None:
        abort(404)
    g.project = membership.project
    g.role = membership.role


def get_user() -> User:
    user: User = current_user._get_current_object()
    return user


def get_project() -> Project:
    project: Project = g.project
    return project


def is_admin() -> bool:
    return bool(g.get("role") == "admin")


def require_admin() -> None:
    if not is_admin():
        abort(403)


def select_visible(model: type[Received]) -> Select[Received]:
    """Select the project's rows for an administrator, and only their own for a researcher."""
    query = select(model).where(model.project_id == get_project().id)
    return query if is_admin() else query.where(model.author_id == get_user().id)


def get_visible_or_404(model: type[Received], item_id: UUID, *options: Any) -> Received:
    query = select_visible(model).where(model.id == item_id).options(*options)
    return db.session.scalar(query) or abort(404)
