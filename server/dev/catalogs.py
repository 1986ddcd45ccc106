"""Brings the .po catalogs in line with the messages in the code.

Usage: python -m dev.catalogs [SUBJECT ...]
"""

import sys
from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po, write_po

from vereda.console.subjects import PACKAGE_DIRECTORY, list_subject_directories

CATALOG_LOCALES = {"es": "es", "pt": "pt_BR"}
EXTRACTION_METHODS = [("**.py", "python"), ("templates/**", "jinja2")]
EXTRACTION_OPTIONS = {"templates/**": {"silent": "false"}}
KEYWORDS = {
    **DEFAULT_KEYWORDS,
    "lazy_gettext": None,
    "lazy_ngettext": (1, 2),
    "lazy_pgettext": ((1, "c"), 2),
}


def list_translated_directories() -> list[Path]:
    """Return the packages that have templates or catalogs."""
    with_catalogs = [path.parent for path in PACKAGE_DIRECTORY.glob("*/locales")]
    return sorted({*list_subject_directories(), *with_catalogs})


def extract_messages(subject_directory: Path) -> Catalog:
    template = Catalog()
    for _, _, message_id, _, context in extract_from_dir(
        subject_directory, EXTRACTION_METHODS, EXTRACTION_OPTIONS, KEYWORDS
    ):
        template.add(message_id, context=context)
    return template


def get_catalog_path(subject_directory: Path, language: str) -> Path:
    return subject_directory / "locales" / f"{language}.po"


def read_catalog(subject_directory: Path, language: str) -> Catalog:
    path = get_catalog_path(subject_directory, language)
    if not path.exists():
        return Catalog(
            locale=CATALOG_LOCALES[language],
            project="Vereda",
            version=subject_directory.name,
            header_comment="# Translated by a language model.",
            fuzzy=False,
        )
    with path.open("rb") as catalog_file:
        return read_po(catalog_file)


def write_catalog(subject_directory: Path, language: str, catalog: Catalog) -> None:
    path = get_catalog_path(subject_directory, language)
    path.parent.mkdir(exist_ok=True)
    with path.open("wb") as catalog_file:
        write_po(catalog_file, catalog, width=100, sort_output=True, ignore_obsolete=True)


def update_catalog(subject_directory: Path, language: str) -> None:
    """Add new messages, drop obsolete ones, and reuse other subjects' translations."""
    catalog = read_catalog(subject_directory, language)
    catalog.update(
        extract_messages(subject_directory), no_fuzzy_matching=True, update_creation_date=False
    )
    for directory in list_translated_directories():
        for translated in read_catalog(directory, language):
            message = catalog.get(translated.id, translated.context)
            if message and not any(message.string or ""):
                message.string = translated.string
    write_catalog(subject_directory, language, catalog)


if __name__ == "__main__":
    requested_directories = [PACKAGE_DIRECTORY / name for name in sys.argv[1:]]
    for requested_directory in requested_directories or list_translated_directories():
        for catalog_language in CATALOG_LOCALES:
            update_catalog(requested_directory, catalog_language)
