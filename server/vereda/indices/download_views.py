"""Downloads of the result tables, the charts and the use table."""

from dataclasses import asdict

from flask import render_template
from flask_babel import gettext, pgettext
from werkzeug import Response

from vereda.console.access import create_project_blueprint
from vereda.console.downloads import send_generated_file
from vereda.forms.queries import load_form_titles
from vereda.indices import options
from vereda.indices.charts import build_bars, build_heat_map, build_heat_map_table
from vereda.indices.definitions import INDEX_DEFINITIONS
from vereda.indices.study import ProjectStudy
from vereda.indices.tables import RESULT_TABLES, ResultRow, build_export_table
from vereda.indices.use_table import build_use_table
from vereda.spreadsheets.csv_writer import CSV_MIME, write_csv
from vereda.spreadsheets.tables import Table
from vereda.spreadsheets.xlsx_writer import XLSX_MIME, write_xlsx

blueprint = create_project_blueprint("index_downloads", __name__, is_admin_only=True)


@blueprint.get("/indices/results.<any(csv, xlsx):extension>")
def download_results(extension: str) -> Response:
    """The CSV holds the requested table; the workbook has it first, then the others."""
    requested_table = options.get_requested_table()
    project_study = options.load_requested_study()
    others = [table for table in RESULT_TABLES.values() if table is not requested_table]
    tables = [
        build_export_table(table, options.compute_sorted_rows(project_study.study, table))
        for table in [requested_table, *others]
    ]
    name = f"indices-{requested_table.name}" if extension == "csv" else "indices"
    return send_tables(name, extension, [*tables, build_method_table(project_study)])


@blueprint.get("/indices/use-table.<any(csv, xlsx):extension>")
def download_use_table(extension: str) -> Response:
    study = options.load_requested_study().study
    return send_tables("use-table", extension, [build_use_table(study)])


@blueprint.get("/indices/heat-map.<any(csv, xlsx):extension>")
def download_heat_map_table(extension: str) -> Response:
    study = options.load_requested_study().study
    return send_tables("heat-map", extension, [build_heat_map_table(study)])


@blueprint.get("/indices/heat-map.svg")
def download_heat_map() -> Response:
    study = options.load_requested_study().study
    heat_map = build_heat_map(study, options.get_chart_limit())
    return send_svg(
        "heat-map", render_template("indices/heat_map.svg", study=study, heat_map=heat_map)
    )


@blueprint.get("/indices/ranking.svg")
def download_bar_chart() -> Response:
    study = options.load_requested_study().study
    column = options.get_chart_column()
    bars = build_bars(study, column, options.get_chart_limit())
    svg = render_template("indices/bar_chart.svg", study=study, column=column, bars=bars)
    return send_svg(f"ranking-{column}", svg)


def send_tables(name: str, extension: str, tables: list[Table]) -> Response:
    """A CSV file holds only the first of `tables`."""
    if extension == "csv":
        return send_generated_file(f"{name}.csv", CSV_MIME, lambda file: write_csv(file, tables[0]))
    return send_generated_file(f"{name}.xlsx", XLSX_MIME, lambda file: write_xlsx(file, tables))


def send_svg(name: str, svg: str) -> Response:
    return send_generated_file(
        f"{name}.svg", "image/svg+xml", lambda file: file.write(svg.encode())
    )


def build_method_table(project_study: ProjectStudy) -> Table:
    """State what the results were computed from, so that the workbook explains itself."""
    study, form_ids = project_study.study, options.get_requested_form_ids()
    titles = [title for key, title in load_form_titles().items() if not form_ids or key in form_ids]
    rows: list[ResultRow] = [
        ["N", gettext("Informants"), len(study.informants)],
        ["NC", gettext("Use categories"), len(study.categories)],
        ["forms", gettext("Forms"), "; ".join(titles)],
        *(
            [name, pgettext("indices", "Left out"), count]
            for name, count in asdict(project_study.omissions).items()
        ),
        *(
            [column, str(definition.name), str(definition.formula), definition.source]
            for column, definition in INDEX_DEFINITIONS.items()
        ),
    ]
    return Table("method", ["item", "name", "value", "source"], rows)
