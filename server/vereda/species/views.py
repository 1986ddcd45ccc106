"""The species list, and the pages that add, edit and import species."""

from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import func, select

from vereda.console.access import create_project_blueprint, get_project
from vereda.console.numbered_pages import paginate_list, search_list
from vereda.database import db
from vereda.plants.models import PlantRecord
from vereda.projects.service import lock_project
from vereda.species import service
from vereda.species.importer import read_species_file
from vereda.species.models import Species
from vereda.species.web_forms import SpeciesForm
from vereda.spreadsheets.workbook import SpreadsheetError

SPECIES_PER_PAGE = 50

blueprint = create_project_blueprint("species", __name__, is_admin_only=True)


def get_species_or_404(species_id: UUID) -> Species:
    species: Species = db.first_or_404(
        service.select_species(get_project().id).filter_by(id=species_id)
    )
    return species


def count_records(species_list: list[Species]) -> dict[UUID | None, int]:
    query = (
        select(PlantRecord.species_id, func.count())
        .where(PlantRecord.species_id.in_([species.id for species in species_list]))
        .group_by(PlantRecord.species_id)
    )
    return {species_id: count for species_id, count in db.session.execute(query)}  # noqa: C416


def submit_species_form(form: SpeciesForm) -> bool:
    """Save the form's species if the request is a valid submission. The caller commits."""
    if not form.is_submitted():
        return False
    lock_project(get_project())
    if not form.validate():
        return False
    values = (form.scientific_name.data, form.author.data, form.family.data)
    service.save_species(form.species, *(value or "" for value in values))
    db.session.flush()
    return True


@blueprint.get("/species/list")
def list_species() -> str:
    species_list = db.session.scalars(service.select_species(get_project().id)).all()
    matches = search_list(
        species_list, lambda species: f"{species.name_key} {species.author} {species.family}"
    )
    page = paginate_list(matches, SPECIES_PER_PAGE)
    return render_template(
        "species/list.html",
        page=page,
        species_count=len(species_list),
        record_counts=count_records(page.items),
    )


@blueprint.route("/species/new", methods=["GET", "POST"])
def add_species() -> ResponseReturnValue:
    form = SpeciesForm(Species(project_id=get_project().id))
    if not submit_species_form(form):
        return render_template("species/edit.html", form=form, record_count=0)
    db.session.commit()
    flash(gettext("%(name)s was added.", name=form.species.scientific_name), "success")
    return redirect(url_for(".add_species" if "add_another" in request.form else ".list_species"))


@blueprint.route("/species/<uuid:species_id>", methods=["GET", "POST"])
def edit_species(species_id: UUID) -> ResponseReturnValue:
    form = SpeciesForm(get_species_or_404(species_id))
    if not submit_species_form(form):
        record_count = count_records([form.species]).get(species_id, 0)
        return render_template("species/edit.html", form=form, record_count=record_count)
    db.session.commit()
    flash(gettext("%(name)s was saved.", name=form.species.scientific_name), "success")
    return redirect(url_for(".list_species"))


@blueprint.post("/species/<uuid:species_id>/delete")
def delete_species(species_id: UUID) -> ResponseReturnValue:
    species = get_species_or_404(species_id)
    message = gettext("%(name)s was removed from the list.", name=species.scientific_name)
    db.session.delete(species)
    db.session.commit()
    flash(message, "success")
    return redirect(url_for(".list_species"))


@blueprint.route("/species/import", methods=["GET", "POST"])
def import_species() -> ResponseReturnValue:
    if request.method != "POST":
        return render_template("species/import.html")
    try:
        if not (file := request.files.get("file")):
            raise SpreadsheetError(gettext("Choose a CSV or .xlsx file."))
        species_file = read_species_file(file.stream)
    except SpreadsheetError as error:
        return render_template("species/import.html", error=str(error)), 422
    report = service.import_species(get_project(), species_file.rows)
    db.session.commit()
    return render_template(
        "species/import_report.html",
        report=report,
        ignored_sheet_names=species_file.ignored_sheet_names,
    )
