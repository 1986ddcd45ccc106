"""A project's first page."""

from flask import render_template

from vereda.console.access import create_project_blueprint, select_visible
from vereda.database import db
from vereda.forms.queries import load_form_titles
from vereda.interviews.models import Interview
from vereda.overview.charts import get_max_count, list_day_bars, list_researcher_bars
from vereda.overview.statistics import count_items, sum_media
from vereda.plants.models import PlantRecord

LATEST_INTERVIEW_COUNT = 3

blueprint = create_project_blueprint("overview", __name__)


@blueprint.get("/")
def show_overview() -> str:
    interviews = count_items(Interview, Interview.started_at)
    plants = count_items(PlantRecord, PlantRecord.created_at)
    latest = select_visible(Interview).order_by(Interview.received_at.desc(), Interview.id.desc())
    return render_template(
        "overview/overview.html",
        interview_count=interviews.total,
        plant_count=plants.total,
        media_totals=sum_media(),
        day_bars=list_day_bars(interviews, plants),
        researcher_bars=list_researcher_bars(interviews, plants),
        get_max_count=get_max_count,
        latest_interviews=db.session.scalars(latest.limit(LATEST_INTERVIEW_COUNT)).all(),
        form_titles=load_form_titles(),
    )
