"""Reading of the one table in a CSV or .xlsx file, located by its header row."""

import csv
from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from io import BytesIO, StringIO
from itertools import islice
from typing import IO

from bs4.dammit import UnicodeDammit
from flask_babel import gettext

from vereda.spreadsheets.cells import format_cell
from vereda.spreadsheets.workbook import (
    COMPOUND_FILE_SIGNATURE,
    Row,
    SpreadsheetError,
    read_file_content,
    read_workbook,
)
from vereda.text import normalize_for_search

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = ",;\t|"
# Tried in order for a file without a byte order mark. Excel for Windows saves the second.
ENCODINGS = ["utf-8", "windows-1252"]
MAX_HEADER_SEARCH_ROW_COUNT = 50

# Returns 0 for a row that cannot be the header, and more the likelier it is.
HeaderScorer = Callable[[list[str]], int]


@dataclass(frozen=True)
class ImportedTable:
    header: Row
    # The non-empty rows under the header, each with as many cells as it.
    rows: list[Row]
    # Other sheets that have a possible header row, with a lower score.
    ignored_sheet_names: tuple[str, ...] = ()


def read_table(stream: IO[bytes], score_header: HeaderScorer) -> ImportedTable | None:
    """Return None if no row can be the header. Raise SpreadsheetError for an unreadable file."""
    content = read_file_content(stream)
    if content.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE)):
        return read_workbook_table(content, score_header)
    return read_csv_table(content, score_header)


def read_workbook_table(content: bytes, score_header: HeaderScorer) -> ImportedTable | None:
    sheets = read_workbook(BytesIO(content))
    scores = {name: find_best_score(iter(rows), score_header) for name, rows in sheets.items()}
    best_score = max(scores.values(), default=0)
    if best_score == 0:
        return None
    names = [name for name, score in scores.items() if score == best_score]
    if len(names) > 1:
        raise SpreadsheetError(
            gettext(
                "Several sheets hold such a table: %(names)s. Save the one you need by itself.",
                names=", ".join(names),
            )
        )
    ignored_names = tuple(name for name, score in scores.items() if 0 < score < best_score)
    return replace(extract_table(sheets[names[0]], score_header), ignored_sheet_names=ignored_names)


def read_csv_table(content: bytes, score_header: HeaderScorer) -> ImportedTable | None:
    text = UnicodeDammit(content, user_encodings=ENCODINGS).unicode_markup or ""
    scores = {
        delimiter: find_best_score(parse_rows(text, delimiter, is_strict=False), score_header)
        for delimiter in DELIMITERS
    }
    delimiter = max(scores, key=scores.__getitem__)
    if scores[delimiter] == 0:
        return None
    rows = list(parse_rows(text, delimiter, is_strict=True))
    table = extract_table(rows, score_header)
    for row in rows:
        if row.number > table.header.number and any(row.cells[len(table.header.cells) :]):
            raise SpreadsheetError(
                gettext(
                    "Row %(number)d has more cells than the header. "
                    "Put quotes around any text that contains “%(delimiter)s”.",
                    number=row.number,
                    delimiter=delimiter,
                )
            )
    return table


def parse_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[Row]:
    """Yield the non-empty rows, numbered as a spreadsheet program numbers them."""
    lines = StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    number = 0
    try:
        for number, values in enumerate(reader, start=1):
            # The apostrophe is the one that `escape_text` adds to a CSV export.
            cells = [format_cell(value).removeprefix("'") for value in values]
            if any(cells):
                yield Row(number, cells)
    except csv.Error as error:
        raise SpreadsheetError(
            gettext("Row %(number)d has a misplaced or unclosed quote.", number=number + 1)
        ) from error


def find_best_score(rows: Iterator[Row], score_header: HeaderScorer) -> int:
    candidates = islice(rows, MAX_HEADER_SEARCH_ROW_COUNT)
    return max((score_header(row.cells) for row in candidates), default=0)


def extract_table(rows: list[Row], score_header: HeaderScorer) -> ImportedTable:
    """Drop the title rows above the header, and repeats of the header below it."""
    header = max(rows[:MAX_HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row.cells))
    width = len(header.cells)
    body = [
        Row(row.number, row.cells[:width] + [""] * (width - len(row.cells)))
        for row in rows
        if row.number > header.number
    ]
    return ImportedTable(header, [row for row in body if row.cells != header.cells])


def normalize_header(text: str) -> str:
    """Return the letters and digits of `text`, without case, accents or a trailing note."""
    name = normalize_for_search(text).split("(")[0]
    return "".join(filter(str.isalnum, name))
