"""The designer page, the saving of its draft, and publishing."""

from typing import Any
from uuid import UUID

from flask import flash, redirect, render_template, request, url_for
from flask_babel import gettext
from marshmallow import ValidationError
from werkzeug import Response

from vereda.console.access import create_project_blueprint
from vereda.database import db
from vereda.forms import service
from vereda.forms.changes import list_accepted_changes, list_removed_questions
from vereda.forms.definition import MAX_DEFINITION_BYTES
from vereda.forms.designer_settings import build_designer_settings
from vereda.forms.problems import count_missing_translations, list_problems
from vereda.forms.queries import get_form_or_404, get_published_definition, list_deleted_questions
from vereda.forms.schemas import DraftUpdateSchema

blueprint = create_project_blueprint("form_designer", __name__, is_admin_only=True)


@blueprint.get("/forms/<uuid:form_id>")
def show_designer(form_id: UUID) -> str:
    form = get_form_or_404(form_id)
    return render_template(
        "forms/designer.html",
        form=form,
        state={"definition": form.draft, "deletedQuestions": list_deleted_questions(form)},
        settings=build_designer_settings(),
    )


@blueprint.put("/forms/<uuid:form_id>/draft")
def save_draft(form_id: UUID) -> tuple[dict[str, Any], int]:
    """Save a draft that was edited from the current revision. Answer 409 to any other."""
    request.max_content_length = MAX_DEFINITION_BYTES
    form = get_form_or_404(form_id, is_locked=True)
    try:
        update = DraftUpdateSchema().load(request.get_json())
    except (ValidationError, RecursionError) as error:
        return {"code": "invalid_request", "reason": str(error)}, 422
    # An equal draft is a repeat of a request whose response was lost, not a conflict.
    if update["definition"] != form.draft:
        if update["revision"] != form.draft_revision:
            return {"revision": form.draft_revision}, 409
        service.save_draft(form, update["definition"])
    revision = form.draft_revision
    db.session.commit()
    return {"revision": revision}, 200


@blueprint.get("/forms/<uuid:form_id>/publish")
def review_draft(form_id: UUID) -> str:
    form = get_form_or_404(form_id)
    published = get_published_definition(form)
    return render_template(
        "forms/review.html",
        form=form,
        is_unchanged=published == form.draft,
        problems=list_problems(form.draft),
        missing_translations=count_missing_translations(form.draft),
        removed_questions=list_removed_questions(published, form.draft) if published else [],
        accepted_changes=list_accepted_changes(published, form.draft) if published else [],
    )


@blueprint.post("/forms/<uuid:form_id>/publish")
def publish_draft(form_id: UUID) -> Response:
    form = get_form_or_404(form_id, is_locked=True)
    review_url = url_for(".review_draft", form_id=form_id)
    if request.form.get("revision", type=int) != form.draft_revision:
        flash(gettext("The draft changed while you were reading. Review it again."), "warning")
        return redirect(review_url)
    if list_problems(form.draft):
        return redirect(review_url)
    if get_published_definition(form) != form.draft:
        service.publish_draft(form)
    db.session.commit()
    flash(gettext("Version %(version)d is published.", version=form.current_version), "success")
    return redirect(url_for("form_pages.list_forms"))
