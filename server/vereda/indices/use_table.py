"""The use table in ethnobotanyR's layout: informant, sp_name, then a column for each category."""

import re
from collections import defaultdict
from collections.abc import Iterator
from typing import IO

from vereda.indices.formulas import Study, UseReport
from vereda.informants.grouping import normalize_code
from vereda.spreadsheets.table_reader import normalize_header, read_table
from vereda.spreadsheets.tables import CellValue, Table
from vereda.spreadsheets.workbook import Row, SpreadsheetError
from vereda.text import normalize_for_search

KEY_COLUMNS = ("informant", "sp_name")
NORMALIZED_KEY_COLUMNS = [normalize_header(name) for name in KEY_COLUMNS]
COUNT_PATTERN = re.compile(r"([0-9]+)(?:[.,]0+)?")
CITED_WORDS = {"x", "yes", "si", "sim", "true", "verdadero", "verdadeiro"}
UNCITED_WORDS = {"", "no", "nao", "false", "falso"}


def build_use_table(study: Study) -> Table:
    return Table("use_table", [*KEY_COLUMNS, *study.categories], generate_use_rows(study))


def generate_use_rows(study: Study) -> Iterator[list[CellValue]]:
    """An informant who cited nothing gets one row of zeros, so that N is preserved."""
    uses: dict[str, dict[str, set[str]]] = defaultdict(lambda: defaultdict(set))
    for report in study.reports:
        uses[report.informant][report.species].add(report.category)
    no_uses: dict[str, set[str]] = {next(iter(study.species), ""): set()}
    for informant in study.informants:
        for species, categories in sorted(uses.get(informant, no_uses).items()):
            yield [informant, species, *(int(name in categories) for name in study.categories)]


def read_use_table(stream: IO[bytes]) -> Study:
    """Raise SpreadsheetError, with an English message, for a file that is not a use table."""
    table = read_table(stream, score_header)
    if table is None:
        raise SpreadsheetError("No header row has the columns 'informant' and 'sp_name'.")
    headers = [normalize_header(cell) for cell in table.header.cells]
    informant_index, species_index = map(headers.index, NORMALIZED_KEY_COLUMNS)
    categories = find_category_columns(table.header, table.rows, {informant_index, species_index})

    informants, species_names = NameIndex(), NameIndex()
    reports: set[UseReport] = set()
    for row in table.rows:
        cited = [name for index, name in categories.items() if is_cited(row, index, name)]
        if not row.cells[informant_index]:
            raise SpreadsheetError(f"Row {row.number}: 'informant' is empty.")
        informant = informants.add_name(row.cells[informant_index])
        if row.cells[species_index]:
            species = species_names.add_name(row.cells[species_index])
            reports.update(UseReport(informant, species, category) for category in cited)
        elif cited:
            raise SpreadsheetError(f"Row {row.number}: 'sp_name' is empty, but a use is marked.")
    if not table.rows:
        raise SpreadsheetError("The table has no rows under its header.")
    return Study(
        informants=informants.list_names(),
        species=sorted(species_names.list_names(), key=normalize_for_search),
        categories=list(categories.values()),
        reports=reports,
    )


class NameIndex:
    """Maps names that differ only in case or spacing to the spelling that came first."""

    def __init__(self) -> None:
        self.names_by_key: dict[str, str] = {}

    def add_name(self, name: str) -> str:
        return self.names_by_key.setdefault(normalize_code(name), " ".join(name.split()))

    def list_names(self) -> list[str]:
        return list(self.names_by_key.values())


def score_header(cells: list[str]) -> int:
    return int(set(NORMALIZED_KEY_COLUMNS) <= set(map(normalize_header, cells)))


def find_category_columns(header: Row, rows: list[Row], key_indexes: set[int]) -> dict[int, str]:
    """Return category names by column index. R writes row names in an unnamed first column."""
    categories: dict[int, str] = {}
    for index, name in enumerate(header.cells):
        if name and header.cells.index(name) < index:
            raise SpreadsheetError(f"Row {header.number}: the column {name!r} appears twice.")
        if name and index not in key_indexes:
            categories[index] = name
        elif not name and index > min(key_indexes) and any(row.cells[index] for row in rows):
            raise SpreadsheetError(f"Row {header.number}: column {index + 1} has no name.")
    if not categories:
        raise SpreadsheetError(f"Row {header.number}: the header has no use category column.")
    return categories


def is_cited(row: Row, index: int, category: str) -> bool:
    """A count above 1 is still one use report."""
    text = row.cells[index]
    if match := COUNT_PATTERN.fullmatch(text):
        return bool(match[1].strip("0"))
    word = normalize_for_search(text)
    if word in CITED_WORDS or word in UNCITED_WORDS:
        return word in CITED_WORDS
    raise SpreadsheetError(
        f"Row {row.number}: the column {category!r} holds {text[:50]!r}. Write 0 or 1, "
        "or delete the column if it is not a use category."
    )
