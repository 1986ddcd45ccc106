"""The actions that link and unlink plant records.

The query of an action holds `scope` (record or group), `current` (the species id that the page
showed, if any) and the page to return to: `origin` (the plant id of a group's page, or absent
for the linking page) with that page's own parameters.
"""

from typing import Any
from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from markupsafe import Markup

from vereda.console.access import create_project_blueprint, get_project, get_visible_or_404
from vereda.console.inputs import clean_text
from vereda.database import db
from vereda.plants.models import PlantRecord
from vereda.species import links
from vereda.species.models import Species
from vereda.species.names import MAX_NAME_LENGTH
from vereda.species.service import find_species
from vereda.species.views import get_species_or_404, submit_species_form
from vereda.species.web_forms import SpeciesForm

RETURN_PARAMETER_NAMES = ("show", "search", "page")

blueprint = create_project_blueprint("species_links", __name__, is_admin_only=True)


@blueprint.app_template_global()
def build_link_url(endpoint: str, **values: Any) -> str:
    """Return the address of an action that leads back to the page where the visitor started."""
    parameters: dict[str, Any] = {name: request.args.get(name) for name in RETURN_PARAMETER_NAMES}
    is_group_page = request.endpoint == "name_groups.show_group"
    parameters["origin"] = (
        (request.view_args or {})["plant_id"] if is_group_page else request.args.get("origin")
    )
    return url_for(endpoint, **parameters | values)


def build_return_url() -> str:
    if origin := request.args.get("origin", type=UUID):
        return build_link_url("name_groups.show_group", plant_id=origin, origin=None)
    return build_link_url("name_groups.list_groups", origin=None)


def get_requested_selection(plant_id: UUID) -> links.LinkSelection:
    return links.LinkSelection(
        get_visible_or_404(PlantRecord, plant_id),
        is_group=request.args.get("scope") == "group",
        current_species_id=request.args.get("current", type=UUID),
    )


def commit_link(selection: links.LinkSelection, species: Species | None) -> ResponseReturnValue:
    change = links.link_records(selection, species)
    db.session.commit()
    if change.record_count:
        notice = render_template(
            "species/link_notice.html", selection=selection, species=species, change=change
        )
        flash(Markup(notice), "success")
    else:
        flash(gettext("Nothing changed. The list shows the current links."), "info")
    return redirect(build_return_url())


@blueprint.post("/species/records/<uuid:plant_id>/link")
def link_records(plant_id: UUID) -> ResponseReturnValue:
    selection = get_requested_selection(plant_id)
    name = clean_text(request.form.get("species"))[:MAX_NAME_LENGTH]
    if species := find_species(get_project().id, name):
        return commit_link(selection, species)
    scope, current = request.args.get("scope"), selection.current_species_id
    return redirect(
        build_link_url(
            ".link_new_species", plant_id=plant_id, scope=scope, current=current, name=name
        )
    )


@blueprint.route("/species/records/<uuid:plant_id>/new", methods=["GET", "POST"])
def link_new_species(plant_id: UUID) -> ResponseReturnValue:
    """Confirm a name that is not in the list, so that a typing error adds no species."""
    selection = get_requested_selection(plant_id)
    name = clean_text(request.args.get("name"))
    form = SpeciesForm(Species(project_id=get_project().id, scientific_name=name))
    if submit_species_form(form):
        return commit_link(selection, form.species)
    return render_template(
        "species/link_new.html", form=form, plant=selection.plant, return_url=build_return_url()
    )


@blueprint.post("/species/records/<uuid:plant_id>/unlink")
def unlink_records(plant_id: UUID) -> ResponseReturnValue:
    return commit_link(get_requested_selection(plant_id), None)


@blueprint.post("/species/changes/<uuid:change>/undo")
def undo_change(change: UUID) -> ResponseReturnValue:
    previous_id = request.args.get("previous", type=UUID)
    previous_species = get_species_or_404(previous_id) if previous_id else None
    record_count = links.undo_link_change(get_project().id, change, previous_species)
    db.session.commit()
    if record_count:
        flash(gettext("The change was undone."), "success")
    else:
        flash(gettext("Nothing changed. The list shows the current links."), "info")
    return redirect(build_return_url())
