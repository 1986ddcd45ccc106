"""The `type` column of the survey sheet."""

import re
from dataclasses import dataclass

from flask_babel import gettext

from vereda.forms.definition import QuestionType
from vereda.forms.xlsform.tables import Record
from vereda.text import normalize_for_search

SELECT_PATTERN = re.compile(
    r"(?P<keyword>select[ _]?(?:one|1|multiple|all that apply)(?:[ _]from[ _]file|_external)?|rank)"
    r"(?: (?P<list_name>.+?))??(?P<other> or[ _](?:specify[ _])?other)?"
)
KEYWORD_ALIASES = {
    "selectone": "select_one",
    "select1": "select_one",
    "selectmultiple": "select_multiple",
    "select_all_that_apply": "select_multiple",
    "string": "text",
    "int": "integer",
    "trigger": "acknowledge",
    "date_time": "datetime",
}
EXACT_TYPES: dict[str, QuestionType] = {
    "text": "text",
    "integer": "number",
    "decimal": "number",
    "date": "date",
    "select_one": "single",
    "select_multiple": "multi",
}
SUBSTITUTE_TYPES: dict[str, QuestionType] = {
    "range": "number",
    "acknowledge": "bool",
    "rank": "multi",
    "datetime": "date",
    "time": "text",
    "barcode": "text",
    "select_one_from_file": "text",
    "select_multiple_from_file": "text",
    "select_one_external": "text",
}
QUESTION_TYPES_BY_KEYWORD = EXACT_TYPES | SUBSTITUTE_TYPES
LOCATION_KEYWORDS = {"geopoint", "geotrace", "geoshape", "gps", "start-geopoint", "location"}
MEDIA_KEYWORDS = {"image", "photo", "picture", "audio", "background-audio"}
METADATA_KEYWORDS = {
    *("start", "end", "today", "username", "email", "audit"),
    *("deviceid", "subscriberid", "simserial", "phonenumber"),
}


@dataclass(frozen=True)
class RowType:
    keyword: str
    list_name: str = ""
    has_other: bool = False


def parse_row_type(text: str) -> RowType:
    normalized_text = normalize_for_search(text)
    match = SELECT_PATTERN.fullmatch(normalized_text)
    keyword = (match["keyword"] if match else normalized_text).replace(" ", "_").rstrip(".")
    keyword = KEYWORD_ALIASES.get(keyword, keyword)
    if match:
        return RowType(keyword, match["list_name"] or "", bool(match["other"]))
    return RowType(keyword)


def get_omission_reason(record: Record, keyword: str) -> str | None:
    """Return why a row that is neither a group nor a note yields no question, if it does not."""
    if keyword in METADATA_KEYWORDS:
        return gettext("Vereda records the time and the researcher of each interview itself.")
    if keyword in LOCATION_KEYWORDS:
        return gettext("Location question. The app stores each interview’s location itself.")
    if keyword in MEDIA_KEYWORDS:
        return gettext("Media question. Photos and audio can be added to any interview.")
    if keyword in ("video", "file"):
        return gettext("Media question. Videos and other files cannot be attached.")
    is_unlabelled = not any(column.startswith(("label", "hint")) for column in record.values)
    if keyword in ("calculate", "hidden") or (record.get_text("calculation") and is_unlabelled):
        return gettext("Calculations are not supported.")
    if not keyword:
        return gettext("The row has no type.")
    if keyword not in QUESTION_TYPES_BY_KEYWORD:
        return gettext("The type “%(type)s” is not supported.", type=record.get_text("type"))
    if record.get_flag("read_only"):
        return gettext("A read-only question cannot be answered.")
    return None
