"""The list and the detail page of received interviews."""

from uuid import UUID

from flask import render_template, request
from sqlalchemy.orm import joinedload, selectinload

from vereda.console.access import create_project_blueprint, get_visible_or_404
from vereda.console.filters import get_researcher_options, select_requested
from vereda.console.formatting import format_label
from vereda.console.pagination import paginate_items
from vereda.forms.models import FormVersion
from vereda.forms.queries import load_form_titles
from vereda.interviews.display import format_answer, get_consent_time, list_answer_rows
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile
from vereda.media.summary import summarize_media
from vereda.plants.models import PlantRecord

blueprint = create_project_blueprint("interview_pages", __name__)


@blueprint.get("/interviews")
def list_interviews() -> str:
    query = select_requested(Interview).options(
        selectinload(Interview.author),
        selectinload(Interview.media_files).defer(MediaFile.peaks),
        selectinload(Interview.plants).selectinload(PlantRecord.media_files).defer(MediaFile.peaks),
    )
    if form_id := request.args.get("form", type=UUID):
        query = query.where(Interview.form_id == form_id)
    return render_template(
        "interviews/list.html",
        page=paginate_items(Interview, query),
        form_titles=load_form_titles(),
        researchers=get_researcher_options(),
        summarize_media=summarize_media,
    )


@blueprint.get("/interviews/<uuid:interview_id>")
def show_interview(interview_id: UUID) -> str:
    interview = get_visible_or_404(
        Interview,
        interview_id,
        joinedload(Interview.author),
        joinedload(Interview.published_form).joinedload(FormVersion.form),
        selectinload(Interview.plants).options(
            joinedload(PlantRecord.species), selectinload(PlantRecord.media_files)
        ),
    )
    return render_template(
        "interviews/detail.html",
        interview=interview,
        form_title=format_label(interview.published_form.definition["title"]),
        answer_rows=list_answer_rows(interview),
        consent_time=get_consent_time(interview),
        own_media=summarize_media(interview),
        all_media=summarize_media(interview, *interview.plants),
        format_answer=format_answer,
        summarize_media=summarize_media,
    )
