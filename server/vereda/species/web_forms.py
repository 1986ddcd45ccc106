"""The form that adds or edits a species."""

from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import StringField
from wtforms.validators import ValidationError

from vereda.console.inputs import REQUIRED, clean_text, limit_length
from vereda.species.models import Species
from vereda.species.names import MAX_NAME_LENGTH
from vereda.species.service import find_species

MAX_LENGTH = limit_length(MAX_NAME_LENGTH)


class SpeciesForm(FlaskForm):
    scientific_name = StringField(
        lazy_gettext("Scientific name"),
        [REQUIRED, MAX_LENGTH],
        filters=[clean_text],
        description=lazy_gettext("Without the author, such as Piper auritum."),
    )
    author = StringField(lazy_gettext("Author"), [MAX_LENGTH], filters=[clean_text])
    family = StringField(lazy_gettext("Family"), [MAX_LENGTH], filters=[clean_text])

    def __init__(self, species: Species) -> None:
        super().__init__(obj=species)
        self.species = species

    def validate_scientific_name(self, field: StringField) -> None:
        namesake = find_species(self.species.project_id, field.data or "")
        if namesake and namesake is not self.species:
            raise ValidationError(gettext("This species is already in the list."))
