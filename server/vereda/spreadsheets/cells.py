"""Conversion of cell values to text."""

import re
import unicodedata
from datetime import datetime, time

from openpyxl.utils.escape import unescape

from vereda.text import sanitize_text

NO_BREAK_SPACE_PATTERN = re.compile("[\u00a0\u202f]")
INVISIBLE_PATTERN = re.compile("[\r\u200b\ufeff]")


def format_cell(value: object) -> str:
    """Return trimmed NFC text that does not depend on the type that the cell was saved with."""
    match value:
        case None:
            return ""
        case bool():
            return str(value).lower()
        case float():
            return f"{value:.15g}"
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case _:
            text = NO_BREAK_SPACE_PATTERN.sub(" ", sanitize_text(unescape(str(value))))
            return unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).strip()
