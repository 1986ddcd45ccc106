"""Comparison of local and scientific names."""

from vereda.text import normalize_for_search

# Keeps a key well under the size limit of a PostgreSQL index entry.
MAX_NAME_LENGTH = 200


def create_name_key(name: str) -> str:
    """Return a key that is equal for names that differ only in case, accents or spacing."""
    return normalize_for_search(name)[:MAX_NAME_LENGTH]
