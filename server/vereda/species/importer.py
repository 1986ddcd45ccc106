"""Reading of a species list from a CSV or .xlsx file."""

from dataclasses import dataclass
from typing import IO

from flask_babel import gettext

from vereda.species.names import MAX_NAME_LENGTH
from vereda.spreadsheets.table_reader import normalize_header, read_table
from vereda.spreadsheets.workbook import Row, SpreadsheetError

MAX_SPECIES_COUNT = 10_000
# Outputs of `normalize_header`, by field. Where a file has two for a field, the earlier one wins.
HEADER_NAMES = {
    "name": (
        *("scientificname", "nombrecientifico", "nomecientifico", "botanicalname", "latinname"),
        *("nombrebotanico", "nomebotanico", "speciesname", "spname", "taxonname", "taxon"),
        *("species", "especie", "especies", "specificepithet", "epithet", "epiteto"),
        "epitetoespecifico",
    ),
    "genus": ("genus", "genero"),
    "author": (
        *("scientificnameauthorship", "author", "authors", "authority", "authorship"),
        *("taxonauthors", "autor", "autores", "autoria", "autoridad", "autoridade"),
    ),
    "family": ("family", "familia", "botanicalfamily", "familiabotanica", "familyname"),
}
# Like a text without letters, these are not names.
NON_NAMES = {"na", "n/a", "#n/a", "null", "total"}


@dataclass(frozen=True)
class SpeciesRow:
    number: int
    # Empty where the row has other cells but no name.
    scientific_name: str
    author: str
    family: str


@dataclass(frozen=True)
class SpeciesFile:
    rows: list[SpeciesRow]
    ignored_sheet_names: tuple[str, ...]


def read_species_file(stream: IO[bytes]) -> SpeciesFile:
    """Raise SpreadsheetError for a file that is not a species list."""
    table = read_table(stream, score_header)
    if table is None:
        raise SpreadsheetError(
            gettext("No column is headed “Scientific name”. Add a header row and try again.")
        )
    if not table.rows:
        raise SpreadsheetError(gettext("The file has a header, but no species under it."))
    if len(table.rows) > MAX_SPECIES_COUNT:
        raise SpreadsheetError(
            gettext("A file can hold at most %(count)d species.", count=MAX_SPECIES_COUNT)
        )
    columns = find_columns(table.header.cells)
    return SpeciesFile([convert_row(row, columns) for row in table.rows], table.ignored_sheet_names)


def find_columns(cells: list[str]) -> dict[str, int]:
    headers = [normalize_header(cell) for cell in cells]
    columns = {}
    for field, names in HEADER_NAMES.items():
        if name := next((name for name in names if name in headers), None):
            columns[field] = headers.index(name)
    return columns


def score_header(cells: list[str]) -> int:
    """A title such as "Species" scores lower than a header that has more cells."""
    columns = find_columns(cells)
    return 2 * len(columns) + (sum(map(bool, cells)) > 1) if "name" in columns else 0


def convert_row(row: Row, columns: dict[str, int]) -> SpeciesRow:
    values = {field: clean_cell(row, index) for field, index in columns.items()}
    name, genus = values["name"], values.get("genus", "")
    if genus and genus.casefold() not in name.casefold().split()[:1]:
        name = join_genus(genus, name)
    elif "genus" in columns and not genus and name[:1].islower():
        # An epithet alone, as under a merged genus cell, names no species.
        name = ""
    return SpeciesRow(row.number, name, values.get("author", ""), values.get("family", ""))


def join_genus(genus: str, name: str) -> str:
    """Complete an epithet, or a name whose genus is abbreviated. Keep any other binomial."""
    name = name.removeprefix(f"{genus[0]}. ")
    is_binomial = name[:1].isupper() and " " in name
    return name if is_binomial else f"{genus} {name}".strip()


def clean_cell(row: Row, index: int) -> str:
    text = " ".join(row.cells[index].split())
    if len(text) > MAX_NAME_LENGTH:
        raise SpreadsheetError(
            gettext(
                "Row %(number)d has a text of more than %(count)d characters.",
                number=row.number,
                count=MAX_NAME_LENGTH,
            )
        )
    is_name = any(map(str.isalpha, text)) and text.casefold() not in NON_NAMES
    return text if is_name else ""
