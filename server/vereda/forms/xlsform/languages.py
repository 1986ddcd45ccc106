"""Assignment of translated columns to the supported languages."""

import re

from vereda.forms.definition import LANGUAGES
from vereda.forms.xlsform.tables import Table
from vereda.text import normalize_for_search

LANGUAGE_KEYWORDS = {
    "es": {"es", "spa", "spanish", "espanol", "espanhol", "castellano"},
    "en": {"en", "eng", "english", "ingles"},
    "pt": {"pt", "por", "portuguese", "portugues"},
}


def identify_language(name: str) -> str | None:
    """Identify 'Spanish (es)', 'Español(es)', 'es-MX' or 'Español'. A bracketed code wins."""
    keyword = normalize_for_search(name)
    for word in [*re.findall(r"\( ?([a-z]+)", keyword), *re.findall(r"^[a-z]+", keyword)]:
        for language, keywords in LANGUAGE_KEYWORDS.items():
            if word in keywords:
                return language
    return None


def find_translated_columns(table: Table, base_column: str) -> dict[str, str]:
    """Return the first `base_column::language` column of each supported language."""
    columns: dict[str, str] = {}
    for column in table.headings:
        base, _, qualifier = column.partition("::")
        if base == base_column and (language := identify_language(qualifier)):
            columns.setdefault(language, column)
    return columns


def select_default_language(survey: Table, setting: str, preferred_language: str) -> str:
    """Return the language of the title and of columns that name no language."""
    if language := identify_language(setting):
        return language
    translated_languages = list(find_translated_columns(survey, "label"))
    candidates = [preferred_language, *LANGUAGES]
    has_plain_labels = "label" in survey.headings
    # Plain labels beside translated ones are in a language that has no column of its own.
    matches = (c for c in candidates if (c in translated_languages) != has_plain_labels)
    return next(matches, preferred_language)
