"""The pages on which an administrator corrects received data."""

from uuid import UUID

from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from vereda.console.access import create_project_blueprint, get_user, get_visible_or_404
from vereda.console.formatting import format_label
from vereda.corrections.answer_form import convert_to_answer_value, create_answer_form
from vereda.corrections.plant_form import PlantForm
from vereda.corrections.service import save_answer_correction, save_plant_correction
from vereda.database import db
from vereda.forms.definition import index_questions
from vereda.interviews.models import Answer, Interview
from vereda.plants.models import PlantRecord

blueprint = create_project_blueprint("corrections", __name__, is_admin_only=True)


def commit_correction(has_changed: bool, return_url: str) -> ResponseReturnValue:
    db.session.commit()
    if has_changed:
        flash(gettext("The correction was saved."), "success")
    else:
        flash(gettext("Nothing was changed."), "info")
    return redirect(return_url)


# The question is a query parameter because its id can hold any character.
@blueprint.route("/interviews/<uuid:interview_id>/correction", methods=["GET", "POST"])
def correct_answer(interview_id: UUID) -> ResponseReturnValue:
    interview = get_visible_or_404(Interview, interview_id)
    definition = interview.published_form.definition
    question = index_questions(definition).get(request.args.get("question", "")) or abort(404)
    answer = db.session.get(Answer, (interview.id, question["id"]))
    form = create_answer_form(question, answer.value if answer else None)
    return_url = url_for(
        "interview_pages.show_interview",
        interview_id=interview.id,
        _anchor=f"question-{question['order']}",
    )
    if form.validate_on_submit():
        value = convert_to_answer_value(question, form.data["value"])
        has_changed = save_answer_correction(interview, question["id"], value, get_user())
        return commit_correction(has_changed, return_url)
    return render_template(
        "corrections/answer.html",
        form=form,
        item_title=interview.informant_code or format_label(definition["title"]),
        return_url=return_url,
    )


@blueprint.route("/plants/<uuid:plant_id>/correction", methods=["GET", "POST"])
def correct_plant(plant_id: UUID) -> ResponseReturnValue:
    plant = get_visible_or_404(PlantRecord, plant_id)
    form = PlantForm(plant)
    return_url = url_for("plant_pages.show_plant", plant_id=plant.id)
    if form.validate_on_submit():
        has_changed = save_plant_correction(plant, form.get_values(), get_user())
        return commit_correction(has_changed, return_url)
    return render_template(
        "corrections/plant.html",
        form=form,
        item_title=plant.local_name or gettext("Unnamed plant"),
        return_url=return_url,
    )
