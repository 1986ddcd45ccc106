"""Deletion of received data by an administrator."""

from uuid import UUID

from flask import flash, redirect, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext, ngettext

from vereda.console.access import create_project_blueprint, get_project, get_visible_or_404
from vereda.deletion import service
from vereda.informants.service import detach_interview
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord
from vereda.projects.service import lock_project

blueprint = create_project_blueprint("deletion", __name__, is_admin_only=True)


@blueprint.post("/interviews/<uuid:interview_id>/delete")
def delete_interview(interview_id: UUID) -> ResponseReturnValue:
    lock_project(get_project())
    interview = get_visible_or_404(Interview, interview_id)
    remaining = detach_interview(interview)
    service.delete_interview(interview)
    flash(gettext("The interview was deleted, with its plant records and media."), "success")
    if not remaining:
        return redirect(url_for("interview_pages.list_interviews"))
    message = ngettext(
        "This informant has %(num)d more interview. If they withdrew, delete it too.",
        "This informant has %(num)d more interviews. If they withdrew, delete those too.",
        len(remaining),
    )
    flash(message, "warning")
    return redirect(url_for("informants.show_informant", interview_id=remaining[0].id))


@blueprint.post("/plants/<uuid:plant_id>/delete")
def delete_plant(plant_id: UUID) -> ResponseReturnValue:
    service.delete_plant(get_visible_or_404(PlantRecord, plant_id))
    flash(gettext("The plant record was deleted, with its media."), "success")
    return redirect(url_for("plant_pages.list_plants"))
