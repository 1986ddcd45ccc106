"""Reading of an .xlsx workbook, within limits on its size."""

import warnings
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from flask_babel import gettext
from openpyxl import Workbook, load_workbook

from vereda.spreadsheets.archive_limits import is_archive_too_large
from vereda.spreadsheets.cells import format_cell

MEBIBYTE = 1024 * 1024
MAX_FILE_BYTES = 10 * MEBIBYTE
MAX_ROW_NUMBER = 1_048_576
# Each cell counts as one, plus the length of its text.
MAX_CONTENT_SIZE = 10_000_000
# Signature of both the .xls format and password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


class SpreadsheetError(Exception):
    """A file cannot be imported. The message is translated and names the cause."""


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


def read_workbook(stream: IO[bytes]) -> dict[str, list[Row]]:
    """Return the non-empty rows of each sheet by sheet name, or raise SpreadsheetError."""
    content = read_file_content(stream)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise SpreadsheetError(
            gettext("This is an .xls file or has a password. Save it as .xlsx with no password.")
        )
    try:
        if is_archive_too_large(content):
            raise create_size_error()
        # openpyxl warns about styles and validation rules, which do not affect cell values.
        with (
            warnings.catch_warnings(action="ignore", category=UserWarning),
            closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook,
        ):
            return read_sheets(workbook)
    except SpreadsheetError:
        raise
    except Exception as error:
        # A damaged archive surfaces as any of a dozen zip, XML, lookup and value errors.
        raise SpreadsheetError(
            gettext("This file is not an .xlsx workbook, or it is damaged. Save it again as .xlsx.")
        ) from error


def read_file_content(stream: IO[bytes]) -> bytes:
    content = stream.read(MAX_FILE_BYTES + 1)
    if not content:
        raise SpreadsheetError(gettext("The file is empty."))
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(
            gettext("The file is larger than %(size)d MB.", size=MAX_FILE_BYTES // MEBIBYTE)
        )
    return content


def read_sheets(workbook: Workbook) -> dict[str, list[Row]]:
    sheets: dict[str, list[Row]] = {}
    content_size = 0
    for sheet in workbook.worksheets:
        # Some programs declare a wrong used range, which would truncate or pad the rows.
        sheet.reset_dimensions()
        rows = sheets[sheet.title] = []
        for number, values in enumerate(sheet.iter_rows(values_only=True), start=1):
            # Many cells can share one stored string, so the archive's size does not bound this.
            texts = (value for value in values if isinstance(value, str))
            content_size += max(len(values), 1) + sum(map(len, texts))
            if number > MAX_ROW_NUMBER or content_size > MAX_CONTENT_SIZE:
                raise create_size_error()
            cells = ["" if value is None else format_cell(value) for value in values]
            if any(cells):
                rows.append(Row(number, cells))
    return sheets


def create_size_error() -> SpreadsheetError:
    return SpreadsheetError(
        gettext("The workbook holds too much data. Copy only the rows you need into a new one.")
    )
