"""The use table in ethnobotanyR's layout: informant, sp_name, then a column for each category."""

from collections import defaultdict
from collections.abc import Iterator

from vereda.indices.formulas import Study
from vereda.spreadsheets.tables import CellValue, Table

KEY_COLUMNS = ("informant", "sp_name")


def build_use_table(study: Study) -> Table:
    return Table("use_table", [*KEY_COLUMNS, *study.categories], generate_use_rows(study))


def generate_use_rows(study: Study) -> Iterator[list[CellValue]]:
    """An informant who cited nothing gets one row of zeros, so that N is preserved."""
    uses: dict[str, dict[str, set[str]]] = defaultdict(lambda: defaultdict(set))
    for informant, species, category in study.reports:
        uses[informant][species].add(category)
    no_uses: dict[str, set[str]] = {next(iter(study.species), ""): set()}
    for informant in study.informants:
        for species, categories in sorted(uses.get(informant, no_uses).items()):
            yield [informant, species, *(int(name in categories) for name in study.categories)]
