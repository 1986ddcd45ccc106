"""XLSForm import. The file is posted once for its report, and again to create the draft."""

from flask import flash, redirect, render_template, request, url_for
from flask_babel import gettext
from werkzeug import Response

from vereda.console.access import create_project_blueprint, get_project
from vereda.console.i18n import get_language
from vereda.database import db
from vereda.forms import service
from vereda.forms.definition import LANGUAGES
from vereda.forms.xlsform.importer import ImportResult, import_xlsform
from vereda.spreadsheets.workbook import MAX_FILE_BYTES, SpreadsheetError

blueprint = create_project_blueprint("form_import", __name__, is_admin_only=True)


@blueprint.get("/forms/import")
def show_import_page() -> str:
    return render_template("forms/import.html", max_file_bytes=MAX_FILE_BYTES)


@blueprint.post("/forms/import/report")
def report_import() -> str:
    try:
        return render_template("forms/import_report.html", result=convert_uploaded_file())
    except SpreadsheetError as error:
        return render_template("forms/import_report.html", error=str(error))


@blueprint.post("/forms/import")
def import_form() -> Response:
    try:
        result = convert_uploaded_file()
    except SpreadsheetError as error:
        flash(str(error), "danger")
        return redirect(url_for(".show_import_page"))
    form = service.create_form(get_project(), result.definition)
    db.session.commit()
    flash(gettext("The form was imported as a draft. Check it, then publish it."), "success")
    return redirect(url_for("form_designer.show_designer", form_id=form.id))


def convert_uploaded_file() -> ImportResult:
    file = request.files.get("file")
    if not file:
        raise SpreadsheetError(gettext("Choose an .xlsx file."))
    language = request.form.get("label_language", "")
    preferred_language = language if language in LANGUAGES else get_language()
    return import_xlsform(file.stream, file.filename or "", preferred_language)
