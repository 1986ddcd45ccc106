"""The form that requests an export."""

from collections.abc import Mapping

from flask_babel import lazy_gettext
from flask_wtf import FlaskForm
from wtforms import SelectField

from vereda.console.i18n import LANGUAGE_NAMES, get_language
from vereda.console.inputs import build_choices
from vereda.exports.kinds import EXPORT_KINDS

DELIMITER_LABELS = {
    ",": lazy_gettext("Comma (decimals: 1.5)"),
    ";": lazy_gettext("Semicolon (decimals: 1,5)"),
}


def get_default_delimiter() -> str:
    """Excel in Brazil splits on semicolons. In Spanish it varies by country."""
    return ";" if get_language() == "pt" else ","


class ExportForm(FlaskForm):
    kind = SelectField(choices=build_choices({name: name for name in EXPORT_KINDS}))
    form_id = SelectField(lazy_gettext("Form"), validate_choice=False)
    label_language = SelectField(
        lazy_gettext("Language of labels"),
        choices=build_choices(LANGUAGE_NAMES),
        default=get_language,
    )
    delimiter = SelectField(
        lazy_gettext("CSV separator"),
        choices=build_choices(DELIMITER_LABELS),
        default=get_default_delimiter,
        description=lazy_gettext("If Excel shows everything in one column, choose the other."),
    )

    def __init__(self, form_titles: Mapping[str, str], defaults: Mapping[str, str]) -> None:
        super().__init__(data=defaults)
        self.form_id.choices = build_choices(form_titles)
        self.form_id.validate_choice = self.is_per_form()

    def is_per_form(self) -> bool:
        return self.kind.data in EXPORT_KINDS and EXPORT_KINDS[self.kind.data].is_per_form
