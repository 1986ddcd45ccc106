"""Projects. Callers commit."""

from collections.abc import Mapping

from vereda.accounts.models import User
from vereda.database import db
from vereda.forms.definition import TextMap
from vereda.projects.models import Membership, Project, UseCategory
from vereda.projects.standard_categories import STANDARD_USE_CATEGORIES


def create_project(name: str, admin: User) -> Project:
    project = Project(
        name=name,
        memberships=[Membership(user=admin, role="admin")],
        use_categories=build_use_categories(STANDARD_USE_CATEGORIES),
    )
    db.session.add(project)
    db.session.flush()
    return project


def build_use_categories(labels_by_id: Mapping[str, TextMap]) -> list[UseCategory]:
    return [
        UseCategory(id=category_id, label=label, position=position)
        for position, (category_id, label) in enumerate(labels_by_id.items())
    ]


def increment_forms_version(project: Project) -> None:
    """Make phones download the project's forms and use categories again."""
    project.forms_version = Project.forms_version + 1
    db.session.flush()


def lock_project(project: Project) -> None:
    """Serialize changes to the project's lists until the commit. Phones can still send data."""
    db.session.refresh(project, with_for_update={"key_share": True})
