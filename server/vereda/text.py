"""Normalization of text that users typed or pasted."""

import re
import unicodedata

# PostgreSQL rejects NUL and XML rejects the others. Tab, line feed and carriage return are kept.
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\ufffe\uffff]")
PAGE_BREAKS = re.compile("[\x0b\x0c]")
COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
LONE_SURROGATES = re.compile("[\ud800-\udfff]")


def sanitize_text(text: str) -> str:
    """Keep the visible text, and remove what cannot be stored or exported."""
    if text.isprintable():
        return text
    text = PAGE_BREAKS.sub("\n", CONTROL_CHARACTERS.sub("", text))
    return LONE_SURROGATES.sub("\N{REPLACEMENT CHARACTER}", text)


def normalize_for_search(text: str) -> str:
    """Fold case, remove accents and collapse whitespace."""
    decomposed = unicodedata.normalize("NFKD", sanitize_text(text)).casefold()
    return " ".join(COMBINING_ACCENTS.sub("", decomposed).split())
