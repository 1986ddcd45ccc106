"""The list of forms, and the actions on a whole form."""

from uuid import UUID

from flask import flash, redirect, render_template, url_for
from flask_babel import gettext
from werkzeug import Response

from vereda.console.access import create_project_blueprint, get_project
from vereda.database import db
from vereda.forms import service
from vereda.forms.queries import get_form_or_404, get_published_definition, list_form_summaries

blueprint = create_project_blueprint("form_pages", __name__, is_admin_only=True)


@blueprint.get("/forms")
def list_forms() -> str:
    return render_template("forms/list.html", summaries=list_form_summaries())


@blueprint.post("/forms")
def create_form() -> Response:
    form = service.create_form(
        get_project(),
        {"title": {}, "informantQuestionId": None, "consentText": None, "questions": []},
    )
    db.session.commit()
    return redirect(url_for("form_designer.show_designer", form_id=form.id, question=""))


@blueprint.post("/forms/<uuid:form_id>/duplicate")
def duplicate_form(form_id: UUID) -> Response:
    form = service.duplicate_form(get_form_or_404(form_id))
    db.session.commit()
    flash(gettext("This is the copy. Phones get it once you publish it."), "success")
    return redirect(url_for("form_designer.show_designer", form_id=form.id))


@blueprint.post("/forms/<uuid:form_id>/archive")
def archive_form(form_id: UUID) -> Response:
    service.set_archived(get_form_or_404(form_id, is_locked=True), is_archived=True)
    db.session.commit()
    flash(gettext("The form is archived. Interviews already started still arrive."), "success")
    return redirect(url_for(".list_forms"))


@blueprint.post("/forms/<uuid:form_id>/unarchive")
def unarchive_form(form_id: UUID) -> Response:
    service.set_archived(get_form_or_404(form_id, is_locked=True), is_archived=False)
    db.session.commit()
    flash(gettext("The form is back in use."), "success")
    return redirect(url_for(".list_forms"))


@blueprint.post("/forms/<uuid:form_id>/discard")
def discard_draft(form_id: UUID) -> Response:
    """Return to the published version, or delete a form that was never published."""
    form = get_form_or_404(form_id, is_locked=True)
    if published_definition := get_published_definition(form):
        service.save_draft(form, published_definition)
        message = gettext("The unpublished changes were discarded.")
    else:
        db.session.delete(form)
        message = gettext("The draft was deleted.")
    db.session.commit()
    flash(message, "success")
    return redirect(url_for(".list_forms"))
