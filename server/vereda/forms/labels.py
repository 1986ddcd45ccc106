"""Selection of a translation from a text map."""

from collections.abc import Mapping

from vereda.forms.definition import LANGUAGES


def get_label(text_map: Mapping[str, str] | None, language: str) -> str:
    """Return the text in `language`, or else the first non-blank text in LANGUAGES order."""
    texts = ((text_map or {}).get(candidate, "") for candidate in (language, *LANGUAGES))
    return next((text for text in texts if text.strip()), "")
