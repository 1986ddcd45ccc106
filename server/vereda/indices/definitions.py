"""The name, formula and source of each column, as the page and the workbook state them."""

from dataclasses import dataclass

from flask_babel import LazyString, format_decimal, lazy_gettext

TARDIO = "Tardío & Pardo-de-Santayana 2008"
PRANCE = "Prance et al. 1987"
TROTTER = "Trotter & Logan 1986"
TEXT_COLUMN_NAMES = {
    "sp_name": lazy_gettext("Scientific name"),
    "use_category": lazy_gettext("Use category"),
}


@dataclass(frozen=True)
class IndexDefinition:
    name: LazyString
    formula: LazyString | str
    source: str
    # A CLDR number pattern.
    pattern: str = "0.000"


INDEX_DEFINITIONS = {
    "UR": IndexDefinition(
        lazy_gettext("Use reports"),
        lazy_gettext("Distinct combinations of informant and category for the species"),
        TARDIO,
        "0",
    ),
    "FC": IndexDefinition(
        lazy_gettext("Frequency of citation"),
        lazy_gettext("Informants who cite the species"),
        TARDIO,
        "0",
    ),
    "NU": IndexDefinition(
        lazy_gettext("Number of uses"),
        lazy_gettext("Categories in which the species is cited"),
        PRANCE,
        "0",
    ),
    "RFC": IndexDefinition(lazy_gettext("Relative frequency of citation"), "FC / N", TARDIO),
    "CI": IndexDefinition(lazy_gettext("Cultural importance"), "UR / N", TARDIO),
    "UV": IndexDefinition(
        lazy_gettext("Use value"),
        lazy_gettext("UR / N. Uses are counted by category, so UV equals CI."),
        f"Phillips & Gentry 1993; {TARDIO}",
    ),
    "RI": IndexDefinition(
        lazy_gettext("Relative importance"), "(FC / max FC + NU / max NU) / 2", TARDIO
    ),
    "CV": IndexDefinition(
        lazy_gettext("Cultural value"),
        "(NU / NC) × (FC / N) × (UR / N)",
        "Reyes-García et al. 2006",
        "0.0000",
    ),
    "FL": IndexDefinition(
        lazy_gettext("Fidelity level"),
        lazy_gettext("100 × informants who cite the species for the category / FC"),
        "Friedman et al. 1986",
        "0.00",
    ),
    "Nur": IndexDefinition(
        lazy_gettext("Use reports"), lazy_gettext("Use reports in the category"), TROTTER, "0"
    ),
    "Nt": IndexDefinition(
        lazy_gettext("Number of species"),
        lazy_gettext("Species cited in the category"),
        TROTTER,
        "0",
    ),
    "ICF": IndexDefinition(
        lazy_gettext("Informant consensus factor"),
        lazy_gettext("(Nur − Nt) / (Nur − 1). Undefined with fewer than two use reports."),
        TROTTER,
    ),
}


def format_index(value: float | None, column: str) -> str:
    if value is None:
        return "\N{EM DASH}"
    return str(format_decimal(value, INDEX_DEFINITIONS[column].pattern))
