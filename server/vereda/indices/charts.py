"""The data of the ranked bar chart and of the heat map."""

from dataclasses import dataclass
from math import ceil
from typing import cast

from vereda.indices.formulas import Study, compute_species_indices
from vereda.indices.tables import SPECIES_TABLE, ResultRow, sort_rows
from vereda.spreadsheets.tables import Table

HEAT_LEVEL_COUNT = 5


@dataclass(frozen=True)
class Bar:
    species: str
    value: float
    # Of the longest bar, from 0 to 1.
    fraction: float


@dataclass(frozen=True)
class HeatMap:
    categories: list[str]
    # The use reports in each of `categories`, by species, from the most reported species down.
    counts: dict[str, list[int]]
    max_count: int

    def get_level(self, count: int) -> int:
        """Return 0 for no report, and otherwise 1 to HEAT_LEVEL_COUNT."""
        return ceil(HEAT_LEVEL_COUNT * count / self.max_count)


def rank_species(study: Study, column: str, limit: int | None) -> list[ResultRow]:
    index = SPECIES_TABLE.columns.index(column)
    return sort_rows(compute_species_indices(study), index, is_descending=True)[:limit]


def build_bars(study: Study, column: str, limit: int | None) -> list[Bar]:
    index = SPECIES_TABLE.columns.index(column)
    values = {str(row[0]): cast(float, row[index]) for row in rank_species(study, column, limit)}
    max_value = max(values.values(), default=0)
    return [Bar(species, value, value / max_value) for species, value in values.items()]


def build_heat_map(study: Study, limit: int | None) -> HeatMap:
    """Categories without any use report get no column."""
    cited_categories = {category for _, category in study.use_counts}
    categories = [category for category in study.categories if category in cited_categories]
    species_names = [str(row[0]) for row in rank_species(study, "UR", limit)]
    counts = {
        species: [study.use_counts[species, category] for category in categories]
        for species in species_names
    }
    return HeatMap(categories, counts, max(map(max, counts.values()), default=1))


def build_heat_map_table(study: Study) -> Table:
    heat_map = build_heat_map(study, limit=None)
    rows: list[ResultRow] = [[species, *counts] for species, counts in heat_map.counts.items()]
    return Table("use_reports", ["sp_name", *heat_map.categories], rows)
