"""What a draft still lacks: problems that block publishing, and missing translations."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

from flask_babel import gettext

from vereda.forms.definition import (
    CHOICE_TYPES,
    LANGUAGES,
    FormDefinition,
    Question,
    get_conditions,
)
from vereda.forms.skip_logic import is_complete_condition


@dataclass(frozen=True)
class Finding:
    """A translated remark about `question`, or about the whole form if that is None."""

    question: Question | None
    text: str


def list_problems(definition: FormDefinition) -> list[Finding]:
    problems = []
    if not definition["title"]:
        problems.append(Finding(None, gettext("The form needs a title.")))
    if not definition["questions"]:
        problems.append(Finding(None, gettext("The form needs at least one question.")))
    for question in definition["questions"]:
        problems += [Finding(question, text) for text in describe_problems(question)]
    return problems


def describe_problems(question: Question) -> Iterator[str]:
    if not question["label"]:
        yield gettext("Write the question in at least one language.")
    if question["type"] in CHOICE_TYPES and not question["options"]:
        yield gettext("Add at least one option.")
    if not all(option["label"] for option in question["options"]):
        yield gettext("Fill in or remove the empty options.")
    if has_empty_range(question):
        yield gettext("No number fits between the minimum and the maximum.")
    if not all(is_complete_condition(condition) for condition in get_conditions(question)):
        yield gettext("A condition has no value.")


def has_empty_range(question: Question) -> bool:
    minimum, maximum = question["minimum"], question["maximum"]
    if minimum is None or maximum is None:
        return False
    return (math.ceil(minimum) if question["wholeNumber"] else minimum) > maximum


def count_missing_translations(definition: FormDefinition) -> dict[str, int]:
    """Return the number of untranslated texts of each language that has any."""
    text_maps = [definition["title"], definition["consentText"]]
    for question in definition["questions"]:
        text_maps += [question["label"], question["hint"], question["section"]]
        text_maps += [option["label"] for option in question["options"]]
    counts = {
        language: sum(language not in text_map for text_map in text_maps if text_map)
        for language in LANGUAGES
    }
    return {language: count for language, count in counts.items() if count}
