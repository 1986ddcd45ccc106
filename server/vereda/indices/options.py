"""The query parameters that the indices page and its downloads share."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import abort, request, url_for

from vereda.console.access import get_project
from vereda.console.i18n import get_language
from vereda.indices.formulas import Study
from vereda.indices.study import ProjectStudy, load_study
from vereda.indices.tables import (
    RESULT_TABLES,
    SPECIES_TABLE,
    TEXT_COLUMNS,
    ResultRow,
    ResultTable,
    sort_rows,
)

# The number of species in a chart; None shows all.
CHART_LIMITS = {"10": 10, "20": 20, "50": 50, "all": None}
DEFAULT_CHART_LIMIT = "20"
OPTION_NAMES = ("form", "table", "sort", "order", "limit")


@dataclass(frozen=True)
class Sorting:
    column: str
    is_descending: bool


def load_requested_study() -> ProjectStudy:
    return load_study(get_project(), get_language(), get_requested_form_ids())


def get_requested_form_ids() -> list[UUID]:
    return request.args.getlist("form", type=UUID)


def get_requested_table() -> ResultTable:
    return RESULT_TABLES.get(request.args.get("table", SPECIES_TABLE.name)) or abort(404)


def get_requested_sorting(table: ResultTable) -> Sorting:
    """Without the parameter `order`, text ascends and numbers descend."""
    column = request.args.get("sort", "")
    column = column if column in table.columns else table.default_sort_column
    default_order = "asc" if column in TEXT_COLUMNS else "desc"
    return Sorting(column, request.args.get("order", default_order) == "desc")


def compute_sorted_rows(study: Study, table: ResultTable) -> list[ResultRow]:
    sorting = get_requested_sorting(table)
    index = table.columns.index(sorting.column)
    return sort_rows(table.compute_rows(study), index, is_descending=sorting.is_descending)


def get_chart_column() -> str:
    """The bar chart ranks by the index that the species table is sorted by."""
    column = get_requested_sorting(SPECIES_TABLE).column
    return SPECIES_TABLE.default_sort_column if column in TEXT_COLUMNS else column


def get_chart_limit_name() -> str:
    name = request.args.get("limit", "")
    return name if name in CHART_LIMITS else DEFAULT_CHART_LIMIT


def get_chart_limit() -> int | None:
    return CHART_LIMITS[get_chart_limit_name()]


def build_indices_url(endpoint: str = "indices.show_indices", **changes: Any) -> str:
    """Return the address of `endpoint` with the current options; None in `changes` removes one."""
    options: dict[str, Any] = {name: request.args.getlist(name) for name in OPTION_NAMES}
    return url_for(endpoint, **options | changes)
