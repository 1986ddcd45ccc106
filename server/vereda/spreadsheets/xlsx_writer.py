"""Writing of tables as an .xlsx workbook. What exceeds a limit of Excel continues on new sheets."""

import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import IO
from uuid import UUID

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from vereda.spreadsheets.tables import CellValue, Table, is_altered_on_entry

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MAX_COLUMN_COUNT = 16_384
MAX_ROW_COUNT = 1_048_576
MAX_CELL_LENGTH = 32_767
MAX_SHEET_NAME_LENGTH = 24
# Fits in a cell even if every character needs a seven-character escape.
TEXT_PART_LENGTH = MAX_CELL_LENGTH // 7
FIRST_EXCEL_DATE = date(1900, 3, 1)
LONG_TEXTS_SHEET_NAME = "long_texts"
HEADER_FONT = Font(name="Calibri", size=11, bold=True)
COLUMN_WIDTH = 22

SHEET_NAME_PATTERN = re.compile(r"[\\/*?:\[\]'\x00-\x1f]")
# Characters that XML rejects or normalizes, and an underscore that would be read as an escape.
ESCAPED_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\ud800-\udfff\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4})")


def write_xlsx(output: IO[bytes], tables: Iterable[Table]) -> None:
    """Write one or more tables, each on its own sheet. Rows are buffered in temporary files."""
    writer = WorkbookWriter()
    try:
        for table in tables:
            writer.add_table(table)
    finally:
        # Saving is the only way to make openpyxl remove its temporary files.
        writer.workbook.save(output)


def escape_text(text: str) -> str:
    return ESCAPED_PATTERN.sub(lambda match: f"_x{ord(match[0]):04X}_", text)


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


class WorkbookWriter:
    def __init__(self) -> None:
        self.workbook = Workbook(write_only=True)
        self.long_texts_sheet: SheetWriter | None = None
        self.long_text_count = 0

    def add_table(self, table: Table) -> None:
        """Split the columns over as many sheets as needed, repeating the first one on each."""
        step = MAX_COLUMN_COUNT - 1
        starts = range(1, max(len(table.headers), 2), step)
        sheets = {
            start: SheetWriter(
                self, table.name, [table.headers[0], *table.headers[start : start + step]]
            )
            for start in starts
        }
        for row in table.rows:
            for start, sheet in sheets.items():
                sheet.append_row([row[0], *row[start : start + step]])

    def store_long_text(self, text: str) -> str:
        """Write `text` in parts on its own sheet, and return its beginning with a reference."""
        if self.long_texts_sheet is None:
            self.long_texts_sheet = SheetWriter(
                self, LONG_TEXTS_SHEET_NAME, ["text_number", "part_number", "text"]
            )
        self.long_text_count += 1
        for part_number, start in enumerate(range(0, len(text), TEXT_PART_LENGTH), start=1):
            part = text[start : start + TEXT_PART_LENGTH]
            self.long_texts_sheet.append_row([self.long_text_count, part_number, part])
        return f"[{LONG_TEXTS_SHEET_NAME} {self.long_text_count}] {text[: TEXT_PART_LENGTH // 2]}…"


class SheetWriter:
    """Appends rows under `headers`, and starts another sheet when one is full."""

    def __init__(self, parent: WorkbookWriter, name: str, headers: Sequence[str]) -> None:
        self.parent = parent
        self.name = SHEET_NAME_PATTERN.sub(" ", name)[:MAX_SHEET_NAME_LENGTH].strip()
        self.headers = headers
        self.start_sheet()

    def start_sheet(self) -> None:
        # openpyxl appends a number to a name that is in use.
        self.sheet = self.parent.workbook.create_sheet(self.name)
        self.sheet.freeze_panes = "A2"
        for number in range(1, len(self.headers) + 1):
            self.sheet.column_dimensions[get_column_letter(number)].width = COLUMN_WIDTH
        cells = [self.create_text_cell(header) for header in self.headers]
        for cell in cells:
            cell.font = HEADER_FONT
        self.sheet.append(cells)
        self.row_count = 1

    def append_row(self, values: Sequence[CellValue]) -> None:
        if self.row_count == MAX_ROW_COUNT:
            self.start_sheet()
        self.sheet.append([self.convert_value(value) for value in values])
        self.row_count += 1

    def convert_value(self, value: CellValue) -> Cell | CellValue:
        match value:
            case None | "":
                return None
            case str():
                return self.create_text_cell(value)
            case bool():
                return int(value)
            case UUID():
                return str(value)
            case datetime():
                # An Excel date cannot hold the UTC offset.
                return value.isoformat(timespec="seconds")
            case date() if value < FIRST_EXCEL_DATE:
                return value.isoformat()
            case _:
                return value

    def create_text_cell(self, text: str) -> Cell:
        escaped_text = escape_text(text)
        if count_utf16_units(escaped_text) > MAX_CELL_LENGTH:
            escaped_text = escape_text(self.parent.store_long_text(text))
        cell = WriteOnlyCell(self.sheet, escaped_text)
        # openpyxl infers a formula from "=" and an error from "#N/A".
        cell.data_type = "s"
        if is_altered_on_entry(text):
            # Keeps the cell text after someone edits it.
            cell.quotePrefix = True
        return cell
