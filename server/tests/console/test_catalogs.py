import re
from collections import defaultdict

import pytest

from dev.catalogs import (
    CATALOG_LOCALES,
    extract_messages,
    list_translated_directories,
    read_catalog,
)

pytestmark = pytest.mark.parametrize("language", CATALOG_LOCALES)
parametrize_by_directory = pytest.mark.parametrize(
    "directory", list_translated_directories(), ids=lambda directory: directory.name
)


def list_plural_forms(text):
    return [text] if isinstance(text, str) else list(text)


def index_messages(catalog):
    return {(item.context, *list_plural_forms(item.id)): item for item in catalog if item.id}


def find_placeholders(text):
    return set(re.findall(r"%\(\w+\)\w|%[sd]|\{\w+\}", text))


@parametrize_by_directory
def test_catalog_has_exactly_the_messages_in_the_code(directory, language):
    expected_keys = index_messages(extract_messages(directory)).keys()

    assert index_messages(read_catalog(directory, language)).keys() == expected_keys


@parametrize_by_directory
def test_catalog_keeps_no_obsolete_message(directory, language):
    assert read_catalog(directory, language).obsolete == {}


@parametrize_by_directory
def test_catalog_translates_every_message(directory, language):
    messages = index_messages(read_catalog(directory, language)).values()

    assert [
        item.id for item in messages if item.fuzzy or not all(list_plural_forms(item.string))
    ] == []


@parametrize_by_directory
def test_translations_keep_the_placeholders_of_their_messages(directory, language):
    mismatches = [
        translation
        for message in index_messages(read_catalog(directory, language)).values()
        for source, translation in zip(
            list_plural_forms(message.id), list_plural_forms(message.string), strict=False
        )
        if find_placeholders(source) != find_placeholders(translation)
    ]

    assert mismatches == []


def test_catalogs_agree_on_a_message_that_they_share(language):
    translations = defaultdict(set)
    for directory in list_translated_directories():
        for key, message in index_messages(read_catalog(directory, language)).items():
            translations[key].add(message.string)

    assert {key: texts for key, texts in translations.items() if len(texts) > 1} == {}
