"""The species list of a project. Callers commit."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Select, select

from vereda.database import db
from vereda.projects.models import Project
from vereda.projects.service import lock_project
from vereda.species.importer import SpeciesRow
from vereda.species.models import Species
from vereda.species.names import create_name_key


@dataclass(frozen=True)
class ImportConflict:
    row_number: int
    scientific_name: str
    kept_value: str
    ignored_value: str


@dataclass
class ImportReport:
    added_count: int = 0
    completed_count: int = 0
    unchanged_count: int = 0
    unnamed_row_numbers: list[int] = field(default_factory=list)
    conflicts: list[ImportConflict] = field(default_factory=list)


def select_species(project_id: UUID) -> Select[Species]:
    return select(Species).filter_by(project_id=project_id).order_by(Species.name_key)


def find_species(project_id: UUID, scientific_name: str) -> Species | None:
    name_key = create_name_key(scientific_name)
    return db.session.scalar(select_species(project_id).filter_by(name_key=name_key))


def save_species(species: Species, scientific_name: str, author: str, family: str) -> None:
    species.scientific_name = " ".join(scientific_name.split())
    species.name_key = create_name_key(scientific_name)
    species.author = author
    species.family = family
    db.session.add(species)


def import_species(project: Project, rows: list[SpeciesRow]) -> ImportReport:
    """Add the new species, and fill empty fields of known ones. No value is overwritten."""
    lock_project(project)
    species_by_key = {
        item.name_key: item for item in db.session.scalars(select_species(project.id))
    }
    report = ImportReport()
    for row in rows:
        name_key = create_name_key(row.scientific_name)
        if not name_key:
            report.unnamed_row_numbers.append(row.number)
        elif name_key in species_by_key:
            complete_species(species_by_key[name_key], row, report)
        else:
            species = species_by_key[name_key] = Species(project_id=project.id)
            save_species(species, row.scientific_name, row.author, row.family)
            report.added_count += 1
    return report


def complete_species(species: Species, row: SpeciesRow, report: ImportReport) -> None:
    is_completed = False
    for name, value in {"author": row.author, "family": row.family}.items():
        current_value = getattr(species, name)
        if value and not current_value:
            setattr(species, name, value)
            is_completed = True
        elif value and create_name_key(value) != create_name_key(current_value):
            conflict = ImportConflict(row.number, species.scientific_name, current_value, value)
            report.conflicts.append(conflict)
    if is_completed:
        report.completed_count += 1
    else:
        report.unchanged_count += 1
