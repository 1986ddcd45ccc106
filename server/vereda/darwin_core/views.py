"""The page that configures a Darwin Core Archive, and its download."""

from flask import render_template, request
from sqlalchemy import func, select
from werkzeug import Response

from vereda.console.access import create_project_blueprint, get_project, get_user
from vereda.console.downloads import send_generated_file
from vereda.darwin_core.archive import write_archive
from vereda.darwin_core.occurrences import select_occurrence_records
from vereda.darwin_core.options import (
    COORDINATE_DECIMALS,
    DEFAULT_COORDINATE_DECIMALS,
    LICENSES,
    ArchiveOptions,
)
from vereda.database import db

blueprint = create_project_blueprint("darwin_core", __name__, is_admin_only=True)


@blueprint.get("/exports/darwin-core")
def show_options() -> str:
    records = select_occurrence_records(get_project().id).subquery()
    occurrence_count = db.session.scalar(select(func.count()).select_from(records))
    return render_template("darwin_core/options.html", occurrence_count=occurrence_count)


@blueprint.get("/exports/darwin-core.zip")
def download_archive() -> Response:
    precision_name = request.args.get("coordinates", "")
    options = ArchiveOptions(
        coordinate_decimals=COORDINATE_DECIMALS.get(precision_name, DEFAULT_COORDINATE_DECIMALS),
        includes_uses=request.args.get("uses") == "on",
        includes_informants=request.args.get("informants") == "on",
        license=LICENSES.get(request.args.get("license", "")),
    )
    return send_generated_file(
        "darwin-core.zip",
        "application/zip",
        lambda file: write_archive(file, get_project(), get_user(), options),
    )
