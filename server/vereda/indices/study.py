"""Builds a project's study from its interviews and plant records."""

from collections.abc import Collection
from dataclasses import astuple, dataclass
from uuid import UUID

from sqlalchemy import select

from vereda.database import db
from vereda.forms.labels import get_label
from vereda.indices.formulas import Study, UseReport
from vereda.informants.grouping import find_code_conflicts, number_duplicates
from vereda.informants.service import load_informants
from vereda.plants.models import PlantRecord
from vereda.projects.models import Project
from vereda.species.models import Species
from vereda.text import normalize_for_search

BATCH_SIZE = 1000


@dataclass
class Omissions:
    """What the indices leave out. A plant record is counted under the first reason that applies."""

    practice_interview_count: int = 0
    other_form_interview_count: int = 0
    without_interview_count: int = 0
    unlinked_count: int = 0
    uncategorized_count: int = 0

    @property
    def total_count(self) -> int:
        return sum(astuple(self))


@dataclass(frozen=True)
class ProjectStudy:
    study: Study
    interview_count: int
    omissions: Omissions
    code_conflict_count: int


def load_study(project: Project, language: str, form_ids: Collection[UUID] = ()) -> ProjectStudy:
    """Use the interviews of `form_ids`, or of every form if it is empty."""
    omissions = Omissions()
    informants = load_informants(project.id)
    informant_labels: dict[UUID, str] = {}
    for informant in informants:
        for interview in informant.interviews:
            if form_ids and interview.form_id not in form_ids:
                omissions.other_form_interview_count += 1
            elif interview.is_practice:
                omissions.practice_interview_count += 1
            else:
                informant_labels[interview.id] = informant.label

    category_labels = get_category_labels(project, language)
    reports = load_use_reports(project, informant_labels, category_labels, omissions)
    study = Study(
        informants=list(dict.fromkeys(informant_labels.values())),
        species=sorted({species for _, species, _ in reports}, key=normalize_for_search),
        categories=list(category_labels.values()),
        reports=reports,
    )
    conflict_count = len(find_code_conflicts(informants))
    return ProjectStudy(study, len(informant_labels), omissions, conflict_count)


def get_category_labels(project: Project, language: str) -> dict[str, str]:
    """Return a distinct label for each active category, by id."""
    categories = project.active_use_categories
    labels = number_duplicates(get_label(category.label, language) for category in categories)
    return {category.id: label for category, label in zip(categories, labels, strict=True)}


def load_use_reports(
    project: Project,
    informant_labels: dict[UUID, str],
    category_labels: dict[str, str],
    omissions: Omissions,
) -> set[UseReport]:
    """Return the reports of the interviews in `informant_labels`, and add to `omissions`."""
    query = (
        select(PlantRecord.interview_id, Species.scientific_name, PlantRecord.use_category_ids)
        .outerjoin(PlantRecord.species)
        .where(PlantRecord.project_id == project.id)
        # Holding every row at once would make garbage collection grow faster than the study.
        .execution_options(yield_per=BATCH_SIZE)
    )
    reports: set[UseReport] = set()
    for interview_id, species, category_ids in db.session.execute(query):
        categories = [category_labels[key] for key in category_ids if key in category_labels]
        if interview_id is None:
            omissions.without_interview_count += 1
        elif interview_id not in informant_labels:
            continue
        elif not species:
            omissions.unlinked_count += 1
        elif not categories:
            omissions.uncategorized_count += 1
        else:
            informant = informant_labels[interview_id]
            reports.update((informant, species, category) for category in categories)
    return reports
