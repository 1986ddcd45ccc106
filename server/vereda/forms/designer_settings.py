"""The rules and names that the designer's scripts take from the server."""

from typing import Any

from flask_babel import force_locale, gettext

from vereda.console.i18n import LANGUAGE_NAMES, get_language
from vereda.forms.definition import (
    LANGUAGES,
    MAX_CONDITION_COUNT,
    MAX_OPTION_COUNT,
    MAX_QUESTION_COUNT,
    MAX_TEXT_LENGTH,
    OPERATORS_BY_TYPE,
    QUESTION_TYPES,
)
from vereda.forms.type_names import get_type_name


def build_designer_settings() -> dict[str, Any]:
    page_language = get_language()
    return {
        "languages": sorted(LANGUAGES, key=lambda language: language != page_language),
        "languageNames": LANGUAGE_NAMES,
        "typeNames": {item: get_type_name(item) for item in QUESTION_TYPES},
        "operatorsByType": OPERATORS_BY_TYPE,
        "limits": {
            "questionCount": MAX_QUESTION_COUNT,
            "optionCount": MAX_OPTION_COUNT,
            "conditionCount": MAX_CONDITION_COUNT,
            "textLength": MAX_TEXT_LENGTH,
        },
        "previewTexts": {language: build_preview_texts(language) for language in LANGUAGES},
    }


def build_preview_texts(language: str) -> dict[str, str]:
    """Return the phone's own words, which follow the language chosen for the preview."""
    with force_locale(language):
        return {
            "progress": gettext("{answered} of {total} answered"),
            "required": gettext("Required"),
            "yes": gettext("Yes"),
            "no": gettext("No"),
            "addPlant": gettext("Add plant"),
            "finish": gettext("Finish"),
        }
