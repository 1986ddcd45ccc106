"""The forms that name a use category and apply a preset."""

from typing import cast

from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import BooleanField, RadioField, StringField

from vereda.categories.ailments import AILMENT_CATEGORIES
from vereda.categories.service import find_namesake
from vereda.console.formatting import format_label
from vereda.console.i18n import LANGUAGE_NAMES
from vereda.console.inputs import MAX_NAME_LENGTH, build_choices, clean_text, limit_length
from vereda.forms.definition import LANGUAGES, TextMap
from vereda.projects.models import UseCategory
from vereda.projects.standard_categories import STANDARD_USE_CATEGORIES

PRESETS = {"ailments": AILMENT_CATEGORIES, "standard": STANDARD_USE_CATEGORIES}
PRESET_NAMES = {
    "ailments": lazy_gettext("Ailments by body system, for medicinal studies"),
    "standard": lazy_gettext("Economic Botany standard"),
}


def create_label_field(language: str) -> StringField:
    validators = [limit_length(MAX_NAME_LENGTH)]
    return StringField(LANGUAGE_NAMES[language], validators, filters=[clean_text])


class CategoryForm(FlaskForm):
    es = create_label_field("es")
    en = create_label_field("en")
    pt = create_label_field("pt")

    def get_label(self) -> TextMap:
        texts = {language: self[language].data for language in LANGUAGES}
        return cast(TextMap, {language: text for language, text in texts.items() if text})

    def validate_label(self, other_categories: list[UseCategory]) -> bool:
        """Validate a submission. Errors about the label as a whole go in `form_errors`."""
        if not self.validate_on_submit():
            return False
        if not self.get_label():
            self.form_errors.append(gettext("Write the name in at least one language."))
        elif namesake := find_namesake(other_categories, self.get_label()):
            self.form_errors.append(describe_namesake(namesake))
        return not self.form_errors


def describe_namesake(category: UseCategory) -> str:
    name = format_label(category.label)
    if category.is_archived:
        return str(gettext("“%(name)s” was removed earlier. Restore it instead.", name=name))
    return str(gettext("The category “%(name)s” already has one of these names.", name=name))


class PresetForm(FlaskForm):
    preset = RadioField(
        lazy_gettext("Preset"), choices=build_choices(PRESET_NAMES), default="ailments"
    )
    is_replacing = BooleanField(
        lazy_gettext("Remove the other categories"),
        description=lazy_gettext("Plant records keep them, and you can restore them at any time."),
    )
