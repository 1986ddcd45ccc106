"""The fields of a plant record that pages show and administrators can correct."""

from typing import Any

from flask_babel import gettext, lazy_gettext

from vereda.console.formatting import format_label
from vereda.plants.models import PlantRecord

PLANT_FIELD_LABELS = {
    "local_name": lazy_gettext("Local name"),
    "notes": lazy_gettext("Use notes"),
    "use_category_ids": lazy_gettext("Use categories"),
    "collected": lazy_gettext("Specimen collected"),
    "permit_number": lazy_gettext("Permit number"),
    "collection_number": lazy_gettext("Collection number"),
}


def format_plant_value(plant: PlantRecord, field: str, value: Any) -> str:
    """Return the text of `value`, a present or former value of `field`."""
    if field == "collected":
        return str(gettext("Yes") if value else gettext("No"))
    if field == "use_category_ids":
        categories = plant.project.use_categories
        return ", ".join(format_label(item.label) for item in categories if item.id in value)
    return str(value)


def format_use_categories(plant: PlantRecord) -> str:
    return format_plant_value(plant, "use_category_ids", plant.use_category_ids)
