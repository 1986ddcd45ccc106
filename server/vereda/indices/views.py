"""The indices page."""

from flask import render_template

from vereda.console.access import create_project_blueprint
from vereda.console.numbered_pages import paginate_list
from vereda.forms.queries import load_form_titles
from vereda.indices import options
from vereda.indices.charts import HEAT_LEVEL_COUNT, build_bars, build_heat_map
from vereda.indices.definitions import INDEX_DEFINITIONS, TEXT_COLUMN_NAMES, format_index
from vereda.indices.tables import FIDELITY_TABLE, SPECIES_TABLE

# A typical study fits on one page, where the browser can search it.
ROWS_PER_PAGE = 1000

blueprint = create_project_blueprint("indices", __name__, is_admin_only=True)
blueprint.add_app_template_filter(format_index, "index_value")
blueprint.add_app_template_global(options.build_indices_url)
blueprint.add_app_template_global(INDEX_DEFINITIONS.__getitem__, "get_index_definition")


@blueprint.get("/indices")
def show_indices() -> str:
    table = options.get_requested_table()
    project_study = options.load_requested_study()
    study, limit = project_study.study, options.get_chart_limit()
    chart_column = options.get_chart_column()
    return render_template(
        "indices/indices.html",
        project_study=project_study,
        study=study,
        form_titles=load_form_titles(),
        form_ids=options.get_requested_form_ids(),
        table=table,
        page=paginate_list(options.compute_sorted_rows(study, table), ROWS_PER_PAGE),
        sorting=options.get_requested_sorting(table),
        text_column_names=TEXT_COLUMN_NAMES,
        chart_column=chart_column,
        chart_limit_name=options.get_chart_limit_name(),
        chart_limits=options.CHART_LIMITS,
        bars=build_bars(study, chart_column, limit) if table is SPECIES_TABLE else None,
        heat_map=build_heat_map(study, limit) if table is FIDELITY_TABLE else None,
        heat_level_count=HEAT_LEVEL_COUNT,
    )
