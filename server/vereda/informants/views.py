"""The pages that list, merge and split informants, and that exclude practice interviews."""

from uuid import UUID

from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from vereda.console.access import create_project_blueprint, get_project, get_visible_or_404
from vereda.console.numbered_pages import paginate_list, search_list
from vereda.database import db
from vereda.forms.queries import load_form_titles
from vereda.informants import service
from vereda.informants.grouping import Informant, find_code_conflicts, normalize_code
from vereda.interviews.models import Interview
from vereda.projects.service import lock_project

MAX_SHOWN_CONFLICT_COUNT = 5
MERGE_CANDIDATES_PER_PAGE = 6

blueprint = create_project_blueprint("informants", __name__, is_admin_only=True)


def load_sorted_informants() -> list[Informant]:
    informants = service.load_informants(get_project().id)
    return sorted(informants, key=lambda item: (not item.codes, normalize_code(item.label)))


def get_search_text(informant: Informant) -> str:
    return " ".join([informant.label, *informant.codes, *informant.author_names])


def select_informants(informants: list[Informant], interview_ids: set[UUID]) -> list[Informant]:
    """Return the informants of `interview_ids`, or respond with 404 if there is none."""
    return [
        informant
        for informant in informants
        if any(interview.id in interview_ids for interview in informant.interviews)
    ] or abort(404)


def lock_informants(interview_id: UUID) -> list[Informant]:
    """Return the informants of `interview_id` and of the form's `other` interview ids."""
    lock_project(get_project())
    interview_ids = {interview_id, *request.form.getlist("other", type=UUID)}
    return select_informants(service.load_informants(get_project().id), interview_ids)


def commit_change(message: str, url: str) -> ResponseReturnValue:
    db.session.commit()
    flash(message, "success")
    return redirect(url)


@blueprint.get("/indices/informants")
def list_informants() -> str:
    informants = load_sorted_informants()
    conflicts = find_code_conflicts(informants)
    shows_only_practice = request.args.get("practice") == "only"
    shown = [item for item in informants if item.has_practice_interview or not shows_only_practice]
    return render_template(
        "informants/list.html",
        informant_count=len(informants),
        page=paginate_list(search_list(shown, get_search_text)),
        conflicts=conflicts[:MAX_SHOWN_CONFLICT_COUNT],
        conflict_count=len(conflicts),
        flagged_ids={informant.id for conflict in conflicts for informant in conflict},
    )


@blueprint.get("/indices/informants/<uuid:interview_id>")
def show_informant(interview_id: UUID) -> str:
    informants = load_sorted_informants()
    [informant] = select_informants(informants, {interview_id})
    others = [item for item in informants if item is not informant]
    return render_template(
        "informants/detail.html",
        informant=informant,
        form_titles=load_form_titles(),
        has_others=bool(others),
        page=paginate_list(search_list(others, get_search_text), MERGE_CANDIDATES_PER_PAGE),
    )


@blueprint.post("/indices/informants/<uuid:interview_id>/merge")
def merge_informants(interview_id: UUID) -> ResponseReturnValue:
    service.merge_informants(lock_informants(interview_id))
    is_review = "review" in request.args
    url = url_for(".list_informants") if is_review else build_informant_url(interview_id)
    return commit_change(gettext("They now count as one informant."), url)


@blueprint.post("/indices/informants/<uuid:interview_id>/confirm")
def confirm_distinct(interview_id: UUID) -> ResponseReturnValue:
    service.confirm_distinct(lock_informants(interview_id))
    return commit_change(gettext("They count as different people."), url_for(".list_informants"))


@blueprint.post("/indices/informants/<uuid:interview_id>/split")
def split_interview(interview_id: UUID) -> ResponseReturnValue:
    lock_project(get_project())
    [informant] = select_informants(service.load_informants(get_project().id), {interview_id})
    service.split_interview(informant, interview_id)
    message = gettext("This interview now counts as a separate informant.")
    return commit_change(message, build_informant_url(interview_id))


@blueprint.post("/interviews/<uuid:interview_id>/practice")
def mark_practice(interview_id: UUID) -> ResponseReturnValue:
    interview = get_visible_or_404(Interview, interview_id)
    interview.is_practice = "is_practice" in request.form
    if interview.is_practice:
        message = gettext("The interview is now left out of the analysis.")
    else:
        message = gettext("The interview counts in the analysis again.")
    is_from_informant = request.args.get("origin") == "informant"
    endpoint = ".show_informant" if is_from_informant else "interview_pages.show_interview"
    return commit_change(message, url_for(endpoint, interview_id=interview_id))


def build_informant_url(interview_id: UUID) -> str:
    return url_for(".show_informant", interview_id=interview_id)
