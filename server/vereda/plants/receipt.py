"""Storage of the plant records that a phone sends."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from vereda.api.access import refuse_if_deleted, refuse_missing_item, require_membership
from vereda.api.errors import ApiError
from vereda.corrections.models import Correction
from vereda.corrections.service import replace_original_value
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord
from vereda.plants.search import refresh_plant_search
from vereda.projects.models import UseCategory
from vereda.signals import send_item_received


def receive_plant(fields: dict[str, Any], author_id: UUID) -> None:
    """Create or update the record, and commit. `fields` is the output of PlantSchema."""
    plant_id, project_id = fields["id"], fields["project_id"]
    require_membership(project_id, author_id)
    if fields["collected"] and not fields["permit_number"].strip():
        raise ApiError("permit_required")
    if fields["interview_id"]:
        lock_linked_interview(fields["interview_id"], project_id, author_id)

    category_ids = select_known_category_ids(project_id, fields["use_category_ids"])
    columns = {**fields, "author_id": author_id, "use_category_ids": category_ids}
    db.session.execute(insert(PlantRecord).on_conflict_do_nothing(), columns)
    plant = db.session.get(PlantRecord, plant_id, with_for_update={"key_share": True})
    if plant is None:
        raise ApiError("deleted")
    refuse_if_deleted(plant_id)
    if (plant.author_id, plant.project_id) != (author_id, project_id):
        raise ApiError("id_conflict")
    if columns["revision"] >= plant.revision:
        update_fields(plant, columns)
    db.session.commit()

    send_item_received("plant", plant_id, project_id=project_id, author_id=author_id)


def lock_linked_interview(interview_id: UUID, project_id: UUID, author_id: UUID) -> None:
    """Keep the interview from being deleted until the record is committed."""
    query = select(Interview.id).filter_by(
        id=interview_id, project_id=project_id, author_id=author_id
    )
    if db.session.scalar(query.with_for_update(read=True)) is None:
        refuse_missing_item(interview_id, "interview_not_found")


def select_known_category_ids(project_id: UUID, category_ids: list[str]) -> list[str]:
    query = (
        select(UseCategory.id)
        .where(UseCategory.project_id == project_id, UseCategory.id.in_(category_ids))
        .order_by(UseCategory.position)
    )
    return list(db.session.scalars(query))


def update_fields(plant: PlantRecord, columns: dict[str, Any]) -> None:
    corrected_names = set(db.session.scalars(select(Correction.field).filter_by(plant_id=plant.id)))
    for name, value in columns.items():
        if name in corrected_names:
            replace_original_value(name, value, plant_id=plant.id)
        else:
            setattr(plant, name, value)
    refresh_plant_search(plant)
