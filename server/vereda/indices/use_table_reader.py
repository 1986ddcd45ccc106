"""Reading of a use table from a CSV or .xlsx file. Its errors are for the command line."""

from dataclasses import dataclass
from functools import lru_cache
from typing import IO

from vereda.indices.formulas import Study, UseReport
from vereda.indices.use_table import KEY_COLUMNS
from vereda.informants.grouping import normalize_code
from vereda.spreadsheets.table_reader import ImportedTable, normalize_header, read_table
from vereda.spreadsheets.workbook import Row, SpreadsheetError
from vereda.text import normalize_for_search

NORMALIZED_KEY_COLUMNS = [normalize_header(name) for name in KEY_COLUMNS]
CITED_WORDS = {"x", "✓", "✔", "y", "s", "yes", "si", "sim", "true", "verdadero", "verdadeiro"}
UNCITED_WORDS = {"", "-", "n", "no", "nao", "false", "falso"}


@dataclass(frozen=True)
class ImportedStudy:
    study: Study
    # Columns that hold only free text, such as notes, and so cannot be use categories.
    ignored_columns: list[str]


class NameIndex:
    """Maps names that differ only in case or spacing to the spelling that came first."""

    def __init__(self) -> None:
        self.names_by_key: dict[str, str] = {}

    def add_name(self, name: str) -> str:
        return self.names_by_key.setdefault(normalize_code(name), " ".join(name.split()))

    def list_names(self) -> list[str]:
        return list(self.names_by_key.values())


def read_use_table(stream: IO[bytes]) -> ImportedStudy:
    """Raise SpreadsheetError for a file that is not a use table."""
    table = read_table(stream, score_header)
    if table is None:
        raise SpreadsheetError("No header row has the columns 'informant' and 'sp_name'.")
    if not table.rows:
        raise SpreadsheetError("The table has no rows under its header.")
    headers = [normalize_header(cell) for cell in table.header.cells]
    informant_index, species_index = map(headers.index, NORMALIZED_KEY_COLUMNS)
    columns = find_other_columns(table, {informant_index, species_index})
    categories = {index: name for index, name in columns.items() if not is_free_text(table, index)}
    if not categories:
        raise SpreadsheetError("The table has no use category column, with 0 or 1 in each row.")
    study = build_study(table.rows, informant_index, species_index, categories)
    return ImportedStudy(study, [name for name in columns.values() if name not in study.categories])


def build_study(
    rows: list[Row], informant_index: int, species_index: int, categories: dict[int, str]
) -> Study:
    informants, species_names = NameIndex(), NameIndex()
    reports: set[UseReport] = set()
    for row in rows:
        cited = [name for index, name in categories.items() if is_cited(row, index, name)]
        if not any(map(str.isalnum, row.cells[informant_index])):
            raise SpreadsheetError(f"Row {row.number}: 'informant' has no letter or digit.")
        informant = informants.add_name(row.cells[informant_index])
        if row.cells[species_index]:
            species = species_names.add_name(row.cells[species_index])
            reports.update((informant, species, category) for category in cited)
        elif cited or not all(row.cells[index] for index in categories):
            raise SpreadsheetError(
                f"Row {row.number}: 'sp_name' is empty. Name the species, delete the row, "
                "or write 0 in every category for an informant who cited nothing."
            )
    return Study(
        informants=informants.list_names(),
        species=sorted(species_names.list_names(), key=normalize_for_search),
        categories=list(categories.values()),
        reports=reports,
    )


def score_header(cells: list[str]) -> int:
    return int(set(NORMALIZED_KEY_COLUMNS) <= set(map(normalize_header, cells)))


def find_other_columns(table: ImportedTable, key_indexes: set[int]) -> dict[int, str]:
    """Return the other columns' names by index. R writes row names in an unnamed first column."""
    header, columns, names = table.header, {}, set()
    for index, name in enumerate(header.cells):
        if name and name in names:
            raise SpreadsheetError(f"Row {header.number}: the column {name!r} appears twice.")
        names.add(name)
        if name and index not in key_indexes:
            columns[index] = name
        elif not name and index > min(key_indexes) and any(row.cells[index] for row in table.rows):
            raise SpreadsheetError(f"Row {header.number}: column {index + 1} has no name.")
    return columns


def is_free_text(table: ImportedTable, index: int) -> bool:
    texts = {row.cells[index] for row in table.rows} - {""}
    return bool(texts) and all(parse_mark(text) is None for text in texts)


@lru_cache(maxsize=256)
def parse_mark(text: str) -> bool | None:
    """Return whether `text` marks a use, or None if it is no mark. Any count above 0 is one use."""
    word = normalize_for_search(text)
    if word in CITED_WORDS or word in UNCITED_WORDS:
        return word in CITED_WORDS
    try:
        count = float(word.replace(",", "."))
    except ValueError:
        return None
    return count > 0 if count >= 0 and count.is_integer() else None


def is_cited(row: Row, index: int, category: str) -> bool:
    mark = parse_mark(row.cells[index])
    if mark is None:
        raise SpreadsheetError(
            f"Row {row.number}: the column {category!r} holds {row.cells[index][:50]!r}. "
            "Write 0 or 1, or delete the column if it is not a use category."
        )
    return mark
