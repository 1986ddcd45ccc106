"""Filters, choices and validators that the pages' WTForms forms share."""

from collections.abc import Mapping
from typing import cast

from flask_babel import lazy_gettext
from wtforms import SelectChoice
from wtforms.validators import DataRequired, Length

from vereda.text import sanitize_text

MAX_NAME_LENGTH = 120

REQUIRED = DataRequired(lazy_gettext("Fill in this field."))


def clean_text(text: str | None) -> str:
    """Browsers submit line breaks as CRLF; phones send LF."""
    return sanitize_text(text or "").replace("\r\n", "\n").strip()


def build_choices(labels_by_value: Mapping[str, object]) -> list[SelectChoice]:
    """Keep each label as it is, so that a lazy one is translated when it is rendered."""
    return [SelectChoice(value, cast(str, label)) for value, label in labels_by_value.items()]


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=lazy_gettext("Use at most %(max)d characters."))
