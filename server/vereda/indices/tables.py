"""The three result tables, with the column names that the command and the downloads use."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from vereda.indices.formulas import (
    Study,
    compute_consensus,
    compute_fidelity_levels,
    compute_species_indices,
)
from vereda.spreadsheets.tables import Table
from vereda.text import normalize_for_search

ResultValue = str | int | float | None
ResultRow = Sequence[ResultValue]

# CV falls below 0.000001 in a study of a few hundred informants.
EXPORTED_DECIMAL_COUNT = 10


@dataclass(frozen=True)
class ResultTable:
    name: str
    columns: tuple[str, ...]
    compute_rows: Callable[[Study], Sequence[ResultRow]]
    default_sort_column: str


SPECIES_TABLE = ResultTable(
    "species",
    ("sp_name", "UR", "FC", "NU", "RFC", "CI", "UV", "RI", "CV"),
    compute_species_indices,
    "UR",
)
FIDELITY_TABLE = ResultTable(
    "fidelity", ("sp_name", "use_category", "FL"), compute_fidelity_levels, "sp_name"
)
CONSENSUS_TABLE = ResultTable(
    "consensus", ("use_category", "Nur", "Nt", "ICF"), compute_consensus, "ICF"
)
RESULT_TABLES = {table.name: table for table in (SPECIES_TABLE, FIDELITY_TABLE, CONSENSUS_TABLE)}
TEXT_COLUMNS = ("sp_name", "use_category")


def sort_rows(rows: Sequence[ResultRow], index: int, *, is_descending: bool) -> list[ResultRow]:
    """Sort by the value at `index`. Ties keep their order, and undefined values come last."""

    def get_sort_key(row: ResultRow) -> str | float:
        value = row[index]
        return normalize_for_search(value) if isinstance(value, str) else value or 0

    defined_rows = [row for row in rows if row[index] is not None]
    undefined_rows = [row for row in rows if row[index] is None]
    return sorted(defined_rows, key=get_sort_key, reverse=is_descending) + undefined_rows


def build_export_table(table: ResultTable, rows: Sequence[ResultRow]) -> Table:
    return Table(table.name, table.columns, [list(map(round_value, row)) for row in rows])


def round_value(value: ResultValue) -> ResultValue:
    return round(value, EXPORTED_DECIMAL_COUNT) if isinstance(value, float) else value
