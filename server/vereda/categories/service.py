"""Changes to use categories. Callers lock the project first, then raise its forms version."""

from collections import Counter
from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import func, select

from vereda.database import db
from vereda.forms.definition import LANGUAGES, TextMap
from vereda.forms.labels import get_label
from vereda.plants.models import PlantRecord
from vereda.projects.models import Project, UseCategory
from vereda.text import normalize_for_search


def count_records_by_category(project_id: UUID) -> Counter[str]:
    category_id = func.unnest(PlantRecord.use_category_ids).label("category_id")
    query = select(category_id, func.count()).where(PlantRecord.project_id == project_id)
    return Counter({key: count for key, count in db.session.execute(query.group_by(category_id))})  # noqa: C416


def find_category(project: Project, category_id: str) -> UseCategory | None:
    return next((item for item in project.use_categories if item.id == category_id), None)


def find_namesake(categories: list[UseCategory], label: TextMap) -> UseCategory | None:
    """Return the first of `categories` that would show the same name as `label` in a language."""
    names = list_shown_names(label)
    return next((item for item in categories if names & list_shown_names(item.label)), None)


def list_shown_names(label: TextMap) -> set[tuple[str, str]]:
    return {(language, normalize_for_search(get_label(label, language))) for language in LANGUAGES}


def add_category(project: Project, label: TextMap, category_id: str | None = None) -> UseCategory:
    position = max((item.position for item in project.use_categories), default=-1) + 1
    category = UseCategory(
        id=category_id or uuid4().hex, label=label, position=position, is_archived=False
    )
    project.use_categories.append(category)
    return category


def move_category(project: Project, category: UseCategory, step: int) -> None:
    """Swap positions with the active category at the offset `step`, if there is one."""
    categories = project.active_use_categories
    if category not in categories:
        return
    index = categories.index(category) + step
    if 0 <= index < len(categories):
        neighbor = categories[index]
        category.position, neighbor.position = neighbor.position, category.position


def apply_preset(project: Project, preset: Mapping[str, TextMap], *, is_replacing: bool) -> None:
    """Add or restore the preset's categories. With `is_replacing`, archive all others."""
    preset_categories = [
        find_category(project, category_id)
        or find_namesake(project.use_categories, label)
        or add_category(project, label, category_id)
        for category_id, label in preset.items()
    ]
    for category in project.use_categories:
        if category in preset_categories:
            category.is_archived = False
        elif is_replacing:
            category.is_archived = True
