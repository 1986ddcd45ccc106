"""The form that corrects a plant record."""

from typing import Any

from flask_babel import gettext
from flask_wtf import FlaskForm
from wtforms import BooleanField, SelectMultipleField, StringField, TextAreaField
from wtforms.validators import ValidationError

from vereda.console.formatting import format_label
from vereda.console.inputs import build_choices, clean_text, limit_length
from vereda.forms.definition import MAX_TEXT_LENGTH
from vereda.plants.display import PLANT_FIELD_LABELS
from vereda.plants.models import PlantRecord


def create_text_field(name: str, field_class: type[StringField] = StringField) -> StringField:
    validators = [limit_length(MAX_TEXT_LENGTH)]
    return field_class(PLANT_FIELD_LABELS[name], validators, filters=[clean_text])


class PlantForm(FlaskForm):
    local_name = create_text_field("local_name")
    notes = create_text_field("notes", TextAreaField)
    use_category_ids = SelectMultipleField(PLANT_FIELD_LABELS["use_category_ids"])
    collected = BooleanField(PLANT_FIELD_LABELS["collected"])
    permit_number = create_text_field("permit_number")
    collection_number = create_text_field("collection_number")

    def __init__(self, plant: PlantRecord) -> None:
        super().__init__(obj=plant)
        labels = {
            category.id: format_label(category.label)
            for category in plant.project.use_categories
            if not category.is_archived or category.id in plant.use_category_ids
        }
        self.use_category_ids.choices = build_choices(labels)

    def validate_permit_number(self, field: StringField) -> None:
        if self.collected.data and not field.data:
            raise ValidationError(gettext("A collected specimen needs a permit number."))

    def get_values(self) -> dict[str, Any]:
        values = {name: self[name].data for name in PLANT_FIELD_LABELS}
        return values | {"use_category_ids": list(dict.fromkeys(values["use_category_ids"]))}
