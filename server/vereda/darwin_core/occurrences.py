"""Conversion of plant records to Darwin Core occurrences."""

import json
from collections.abc import Iterator
from decimal import Decimal
from math import ceil, hypot
from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select

from vereda.accounts.models import User
from vereda.darwin_core.options import ArchiveOptions
from vereda.database import db
from vereda.forms.labels import get_label
from vereda.informants.service import load_informant_labels
from vereda.interviews.models import Consent, Interview
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.projects.models import Project
from vereda.species.models import Species

# The first term is the record's identifier.
TERMS = (
    *("occurrenceID", "basisOfRecord", "occurrenceStatus", "datasetName", "eventDate"),
    *("scientificName", "scientificNameAuthorship", "family", "vernacularName"),
    *("recordedBy", "recordNumber", "decimalLatitude", "decimalLongitude", "geodeticDatum"),
    *("coordinateUncertaintyInMeters", "coordinatePrecision", "occurrenceRemarks"),
    *("dynamicProperties", "informationWithheld", "dataGeneralizations"),
)
# The longest degree on the WGS 84 ellipsoid, so the uncertainty is never understated.
METERS_PER_DEGREE = 111_700
EXACT_DECIMAL_COUNT = 7
BATCH_SIZE = 1000

Occurrence = dict[str, str | int | Decimal]


def select_occurrence_records(project_id: UUID) -> Select[PlantRecord]:
    """Select linked records that were collected or photographed, outside practice interviews."""
    return (
        select(PlantRecord)
        .join(PlantRecord.species)
        .outerjoin(PlantRecord.interview)
        .where(
            PlantRecord.project_id == project_id,
            or_(PlantRecord.collected, PlantRecord.media_files.any(MediaFile.kind == "photo")),
            Interview.is_practice.is_not(True),
        )
    )


def generate_occurrences(project: Project, options: ArchiveOptions) -> Iterator[Occurrence]:
    """Yield each occurrence by term. A term without a value is absent or empty."""
    informant_labels = load_informant_labels(project.id) if options.includes_informants else {}
    query = (
        select_occurrence_records(project.id)
        .join(PlantRecord.author)
        .add_columns(Species, User.display_name, Interview.consent)
        # Ordering by time would put the records of one interview next to each other.
        .order_by(Species.name_key, PlantRecord.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for plant, species, author_name, consent in db.session.execute(query):
        informant = informant_labels.get(plant.interview_id)
        yield {
            "occurrenceID": plant.id.urn,
            "basisOfRecord": "PreservedSpecimen" if plant.collected else "HumanObservation",
            "occurrenceStatus": "present",
            "datasetName": project.name,
            "eventDate": plant.convert_to_phone_time(plant.created_at).date().isoformat(),
            "scientificName": f"{species.scientific_name} {species.author}",
            "scientificNameAuthorship": species.author,
            "family": species.family,
            "vernacularName": plant.local_name,
            "recordedBy": author_name,
            "recordNumber": plant.collection_number if plant.collected else "",
            "occurrenceRemarks": plant.notes if options.includes_uses else "",
            "dynamicProperties": format_dynamic_properties(project, plant, informant, options),
            "informationWithheld": options.describe_withheld(),
            **build_location(plant, consent, options),
        }


def format_dynamic_properties(
    project: Project, plant: PlantRecord, informant: str | None, options: ArchiveOptions
) -> str:
    """Darwin Core has no term for a permit, an informant or a use category."""
    properties: dict[str, Any] = {"permitNumber": plant.permit_number, "informant": informant}
    if options.includes_uses:
        properties["useCategories"] = [
            get_label(category.label, "en")
            for category in project.use_categories
            if category.id in plant.use_category_ids
        ]
    present_properties = {name: value for name, value in properties.items() if value}
    return json.dumps(present_properties, ensure_ascii=False) if present_properties else ""


def build_location(
    plant: PlantRecord, consent: Consent | None, options: ArchiveOptions
) -> Occurrence:
    if plant.lat is None or plant.lon is None or (consent and not consent["location"]):
        return {}
    decimals = options.coordinate_decimals
    location: Occurrence = {
        "decimalLatitude": Decimal(f"{plant.lat:z.{decimals or EXACT_DECIMAL_COUNT}f}"),
        "decimalLongitude": Decimal(f"{plant.lon:z.{decimals or EXACT_DECIMAL_COUNT}f}"),
        "geodeticDatum": "EPSG:4326",
        "dataGeneralizations": options.describe_generalizations(),
    }
    rounding_error_m = 0.0
    if decimals:
        location["coordinatePrecision"] = Decimal(1).scaleb(-decimals)
        half_step_m = METERS_PER_DEGREE * 10**-decimals / 2
        rounding_error_m = hypot(half_step_m, half_step_m)
    # A phone reports an accuracy of 0 when it does not know it.
    if plant.accuracy_m:
        location["coordinateUncertaintyInMeters"] = ceil(plant.accuracy_m + rounding_error_m)
    return location
