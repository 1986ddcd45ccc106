"""Names of columns and files that are derived from users' text."""

import re
from collections.abc import Collection, Mapping

from vereda.database import db
from vereda.forms.labels import get_label
from vereda.forms.models import Form, FormVersion
from vereda.text import normalize_for_search

MAX_HEADER_LENGTH = 150
MAX_SLUG_LENGTH = 40


def shorten_label(label: str) -> str:
    """Return one line for a header. The codebook holds the whole label."""
    line = " ".join(label.split())
    return line if len(line) <= MAX_HEADER_LENGTH else f"{line[: MAX_HEADER_LENGTH - 1]}…"


def join_labels(labels: Mapping[str, str], chosen_ids: Collection[str]) -> str:
    return "; ".join(label for key, label in labels.items() if key in chosen_ids)


def create_slug(text: str) -> str:
    """Return ASCII letters, digits and hyphens, which every file system accepts."""
    return "-".join(re.findall("[a-z0-9]+", normalize_for_search(text)))[:MAX_SLUG_LENGTH]


def join_slugs(*texts: str) -> str:
    return "-".join(slug for text in texts if (slug := create_slug(text).strip("-")))


def get_form_title(form: Form, language: str) -> str:
    key = (form.id, form.current_version)
    return get_label(db.session.get_one(FormVersion, key).definition["title"], language)
