"""Writing of a table as a CSV file that Excel opens without altering its text."""

import codecs
import csv
from datetime import date, datetime
from typing import IO, Literal

from vereda.spreadsheets.tables import CellValue, Table, is_altered_on_entry

# Excel expects ";" wherever the decimal separator is a comma, so ";" implies decimal commas.
Delimiter = Literal[",", ";"]

CSV_MIME = "text/csv"


def write_csv(output: IO[bytes], table: Table, delimiter: Delimiter = ",") -> None:
    """Write UTF-8 with a byte order mark, one row at a time. `output` stays open."""
    text_output = codecs.getwriter("utf-8-sig")(output)
    writer = csv.writer(text_output, delimiter=delimiter, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow([escape_text(header) for header in table.headers])
    for row in table.rows:
        writer.writerow([convert_value(value, delimiter) for value in row])


def escape_text(text: str) -> str:
    """Prefix an apostrophe where Excel would alter `text`, or where it already starts with one.

    Removing one leading apostrophe therefore restores every text.
    """
    return f"'{text}" if text.startswith("'") or is_altered_on_entry(text) else text


def convert_value(value: CellValue, delimiter: Delimiter) -> CellValue:
    match value:
        case str():
            return escape_text(value)
        case bool():
            return int(value)
        case float() if delimiter == ";":
            return str(value).replace(".", ",")
        case datetime():
            return value.isoformat(timespec="seconds")
        case date():
            return value.isoformat()
        case _:
            return value
