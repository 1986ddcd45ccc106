"""Links from plant records to species. Callers commit. A local name is never written."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, update

from vereda.database import db
from vereda.plants.models import PlantRecord
from vereda.species.models import Species


@dataclass(frozen=True)
class LinkSelection:
    """The records to change: `plant`, or all that share its name and `current_species_id`."""

    plant: PlantRecord
    is_group: bool
    # What the page showed. Records that someone has linked since then are not selected.
    current_species_id: UUID | None


@dataclass(frozen=True)
class LinkChange:
    id: UUID
    record_count: int


def link_records(selection: LinkSelection, species: Species | None) -> LinkChange:
    """Link the selected records to `species`, or unlink them if it is None."""
    plant, change_id = selection.plant, uuid4()
    # Records without a name have nothing in common, so they never form a group.
    is_group = selection.is_group and plant.name_key
    species_id = species.id if species else None
    record_count = update_links(
        species_id,
        change_id,
        PlantRecord.project_id == plant.project_id,
        PlantRecord.name_key == plant.name_key if is_group else PlantRecord.id == plant.id,
        PlantRecord.species_id == selection.current_species_id,
        PlantRecord.species_id.is_distinct_from(species_id),
    )
    return LinkChange(change_id, record_count)


def undo_link_change(project_id: UUID, change_id: UUID, previous_species: Species | None) -> int:
    """Restore the records that no later change has touched, and return their number."""
    return update_links(
        previous_species.id if previous_species else None,
        None,
        PlantRecord.project_id == project_id,
        PlantRecord.link_change_id == change_id,
    )


def update_links(
    species_id: UUID | None, change_id: UUID | None, *conditions: ColumnElement[bool]
) -> int:
    statement = update(PlantRecord).where(*conditions)
    statement = statement.values(species_id=species_id, link_change_id=change_id)
    return len(db.session.scalars(statement.returning(PlantRecord.id)).all())
