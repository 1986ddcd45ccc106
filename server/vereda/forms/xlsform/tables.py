"""The sheets of an XLSForm as records keyed by normalized column name."""

import re
from dataclasses import dataclass, field

from flask_babel import gettext
from openpyxl.utils import get_column_letter

from vereda.forms.definition import MAX_TEXT_LENGTH
from vereda.spreadsheets.workbook import Row, SpreadsheetError
from vereda.text import normalize_for_search

SHEET_NAMES = ("survey", "choices", "settings")
COLUMN_ALIASES = {
    "listname": "list_name",
    "value": "name",
    "caption": "label",
    "relevance": "relevant",
    "calculate": "calculation",
    "readonly": "read_only",
    "title": "form_title",
}
TRUE_KEYWORDS = {"yes", "y", "true", "true()", "1", "si", "sim", "verdadero", "verdadeiro"}
FALSE_KEYWORDS = {"", "no", "n", "false", "false()", "0", "nao", "falso"}


@dataclass(frozen=True)
class Record:
    sheet_name: str
    row_number: int
    values: dict[str, str] = field(default_factory=dict)

    @property
    def name(self) -> str:
        return self.get_text("name")

    @property
    def has_condition(self) -> bool:
        return bool(self.get_text("relevant")) and not self.get_flag("relevant")

    def get_text(self, column: str) -> str:
        return self.values.get(column, "")

    def get_flag(self, column: str) -> bool | None:
        """Return None if the cell holds neither a true nor a false keyword."""
        keyword = normalize_for_search(self.get_text(column))
        if keyword in TRUE_KEYWORDS | FALSE_KEYWORDS:
            return keyword in TRUE_KEYWORDS
        return None


@dataclass(frozen=True)
class Table:
    header: Record
    # The heading as typed, by normalized name, for each column that has a value.
    headings: dict[str, str]
    records: list[Record]


def read_table(sheet_name: str, rows: list[Row], key_columns: set[str]) -> Table:
    """Read the rows below the first row that names every column in `key_columns`."""
    if not rows:
        return Table(Record(sheet_name, 1), {}, [])
    header_index = find_header_index(sheet_name, rows, key_columns)
    header, data_rows = rows[header_index], rows[header_index + 1 :]
    used_indices = sorted({i for row in data_rows for i, cell in enumerate(row.cells) if cell})
    columns: dict[int, str] = {}
    headings: dict[str, str] = {}
    for index in used_indices:
        heading = header.cells[index] if index < len(header.cells) else ""
        column = normalize_column(heading) or f"#{index}"
        if column in headings:
            message = gettext(
                "The “%(sheet)s” sheet has two “%(column)s” columns. Keep only one.",
                sheet=sheet_name,
                column=heading,
            )
            raise SpreadsheetError(message)
        columns[index] = column
        headings[column] = heading or get_column_letter(index + 1)
    records = [create_record(sheet_name, row, columns) for row in data_rows]
    return Table(Record(sheet_name, header.number), headings, records)


def find_header_index(sheet_name: str, rows: list[Row], key_columns: set[str]) -> int:
    for index, row in enumerate(rows):
        if key_columns <= {normalize_column(cell) for cell in row.cells if cell}:
            return index
    message = gettext(
        "The “%(sheet)s” sheet needs a header row with these columns: %(columns)s.",
        sheet=sheet_name,
        columns=", ".join(sorted(key_columns)),
    )
    raise SpreadsheetError(message)


def create_record(sheet_name: str, row: Row, columns: dict[int, str]) -> Record:
    if any(len(cell) > MAX_TEXT_LENGTH for cell in row.cells):
        message = gettext(
            "Row %(row)d of the “%(sheet)s” sheet has a text longer than %(count)d characters.",
            row=row.number,
            sheet=sheet_name,
            count=MAX_TEXT_LENGTH,
        )
        raise SpreadsheetError(message)
    values = {columns[index]: cell for index, cell in enumerate(row.cells) if cell}
    return Record(sheet_name, row.number, values)


def normalize_column(heading: str) -> str:
    """Map 'List name' to 'list_name', and 'Label : Español (es)' to 'label::espanol (es)'."""
    keyword = normalize_for_search(heading).removeprefix("bind::")
    base, *qualifiers = (part.strip() for part in re.split(":+", keyword))
    base = base.replace(" ", "_")
    return "::".join([COLUMN_ALIASES.get(base, base), *qualifiers])
