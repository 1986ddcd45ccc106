"""The table of plant records."""

from collections.abc import Iterator
from dataclasses import dataclass

from flask_babel import LazyString, lazy_gettext
from sqlalchemy import select

from vereda.accounts.models import User
from vereda.exports.names import join_labels
from vereda.exports.scope import Source
from vereda.exports.tables.columns import (
    RECEIVED_ITEM_COLUMNS,
    RESEARCHER_COLUMN,
    Column,
    ItemRow,
    build_table,
    select_media_ids,
)
from vereda.forms.labels import get_label
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile
from vereda.plants.display import PLANT_FIELD_LABELS
from vereda.plants.models import PlantRecord
from vereda.species.models import Species
from vereda.spreadsheets.tables import Table
from vereda.unique_names import UniqueNames

PLANT_TABLE_NAME = "plant_records"


@dataclass
class PlantRow(ItemRow):
    item: PlantRecord
    informant_code: str | None
    species: Species | None


def create_field_column(name: str, description: LazyString | None = None) -> Column:
    return Column(
        name, description or PLANT_FIELD_LABELS[name], lambda row: getattr(row.item, name)
    )


def create_species_column(name: str, attribute: str, description: LazyString) -> Column:
    return Column(name, description, lambda row: row.species and getattr(row.species, attribute))


PLANT_COLUMNS = [
    Column("plant_id", lazy_gettext("Identifier of the plant record"), lambda row: row.item.id),
    create_field_column("local_name"),
    create_species_column("scientific_name", "scientific_name", lazy_gettext("Linked species")),
    create_species_column(
        "scientific_name_author", "author", lazy_gettext("Author of the species")
    ),
    create_species_column("family", "family", lazy_gettext("Family of the species")),
    create_field_column("notes"),
    create_field_column("collected", lazy_gettext("1 if a specimen was collected, otherwise 0")),
    create_field_column("permit_number"),
    create_field_column("collection_number"),
    create_field_column("interview_id", lazy_gettext("Interview in which it was recorded, if any")),
    Column("informant_code", lazy_gettext("Informant code"), lambda row: row.informant_code),
    create_field_column("question_id", lazy_gettext("Question at which it was recorded, if any")),
    RESEARCHER_COLUMN,
    Column(
        "created_at",
        lazy_gettext("When it was started, in the phone’s local time"),
        lambda row: row.item.convert_to_phone_time(row.item.created_at),
    ),
    *RECEIVED_ITEM_COLUMNS,
]


def create_category_column(header: str, category_id: str) -> Column:
    return Column(
        header,
        lazy_gettext("1 if the record has this use category, otherwise 0"),
        lambda row: category_id in row.item.use_category_ids,
    )


def get_category_labels(source: Source) -> dict[str, str]:
    """Return unique labels by category id. Removed categories are included: records keep them."""
    names = UniqueNames()
    language = source.export.language
    return {
        category.id: names.reserve_name(get_label(category.label, language))
        for category in source.export.project.use_categories
    }


def list_plant_columns(source: Source) -> list[Column]:
    labels = get_category_labels(source)
    return [
        *PLANT_COLUMNS,
        Column(
            "use_categories",
            PLANT_FIELD_LABELS["use_category_ids"],
            lambda row: join_labels(labels, row.item.use_category_ids),
        ),
        *(create_category_column(f"use / {label}", key) for key, label in labels.items()),
    ]


def build_plant_table(source: Source) -> Table:
    return build_table(PLANT_TABLE_NAME, list_plant_columns(source), stream_plant_rows(source))


def stream_plant_rows(source: Source) -> Iterator[PlantRow]:
    query = (
        select(
            PlantRecord,
            User.display_name,
            select_media_ids(MediaFile.plant_id, PlantRecord.id),
            Interview.informant_code,
            Species,
        )
        .join(PlantRecord.author)
        .outerjoin(PlantRecord.interview)
        .outerjoin(PlantRecord.species)
        .where(source.scope.build_condition(PlantRecord))
        .order_by(PlantRecord.created_at, PlantRecord.id)
    )
    return (PlantRow(*row) for row in source.stream_rows(query, work=1))
