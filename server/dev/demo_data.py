"""The accounts and projects of the repository's dev/ directory."""

import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Any
from uuid import UUID

from marshmallow import EXCLUDE
from sqlalchemy import select

from dev.received_data.loader import load_received_data
from dev.received_data.species import load_species
from vereda.accounts.models import User
from vereda.accounts.service import create_user
from vereda.database import db
from vereda.forms.models import Form, FormVersion
from vereda.forms.schemas import FormDefinitionSchema
from vereda.projects.models import Membership, Project
from vereda.projects.service import build_use_categories

DEV_DIRECTORY = Path(__file__).parents[2] / "dev"


def load_demo_data(*, is_admin_only: bool) -> None:
    """Fill a database that has no account yet, and leave any other unchanged."""
    if db.session.scalar(select(User.id).limit(1)):
        return
    accounts = read_json("accounts.json")
    members = [
        (create_account(account), account["role"])
        for account in accounts
        if account["role"] == "admin" or not is_admin_only
    ]
    if not is_admin_only:
        projects = [create_project(data, members) for data in read_json("demo/projects.json")]
        load_received_data(projects[0])
        load_species(projects[0])
    db.session.commit()


def read_json(relative_path: str) -> Any:
    return json.loads((DEV_DIRECTORY / relative_path).read_text(encoding="utf-8"))


def create_account(account: dict[str, str]) -> User:
    user = create_user(account["email"], account["displayName"], account["password"])
    user.is_server_admin = account["role"] == "admin"
    return user


def create_project(data: dict[str, Any], members: list[tuple[User, str]]) -> Project:
    labels_by_id = {category["id"]: category["label"] for category in data["useCategories"]}
    project = Project(
        id=UUID(data["id"]),
        name=data["name"],
        forms_version=data["formsVersion"],
        use_categories=build_use_categories(labels_by_id),
        memberships=[Membership(user=user, role=role) for user, role in members],
        created_at=datetime.now(UTC),
    )
    db.session.add_all([project, *(build_form(project, form) for form in data["forms"])])
    db.session.flush()
    return project


def build_form(project: Project, data: dict[str, Any]) -> Form:
    definition = FormDefinitionSchema().load(data, unknown=EXCLUDE)
    return Form(
        id=UUID(data["id"]),
        project=project,
        draft=definition,
        current_version=data["version"],
        versions=[FormVersion(version=data["version"], definition=definition)],
        created_at=datetime.now(UTC),
    )
