"""The list and the detail page of received plant records."""

from uuid import UUID

from flask import render_template, request
from sqlalchemy.orm import joinedload, selectinload

from vereda.console.access import create_project_blueprint, get_project, get_visible_or_404
from vereda.console.filters import get_researcher_options, select_requested
from vereda.console.pagination import paginate_items
from vereda.corrections.service import list_corrections_by_field
from vereda.media.models import MediaFile
from vereda.media.summary import summarize_media
from vereda.plants.display import PLANT_FIELD_LABELS, format_plant_value, format_use_categories
from vereda.plants.models import PlantRecord

blueprint = create_project_blueprint("plant_pages", __name__)
blueprint.add_app_template_filter(format_use_categories, "use_categories")


@blueprint.get("/plants")
def list_plants() -> str:
    query = select_requested(PlantRecord).options(
        selectinload(PlantRecord.author),
        selectinload(PlantRecord.interview),
        joinedload(PlantRecord.species),
        selectinload(PlantRecord.media_files).defer(MediaFile.peaks),
    )
    if request.args.get("missing") == "interview":
        query = query.where(PlantRecord.interview_id.is_(None))
    elif request.args.get("missing") == "category":
        # "Only removed categories" can use an index, and "no active category" cannot.
        removed_ids = [item.id for item in get_project().use_categories if item.is_archived]
        query = query.where(PlantRecord.use_category_ids.contained_by(removed_ids))
    return render_template(
        "plants/list.html",
        page=paginate_items(PlantRecord, query),
        researchers=get_researcher_options(),
        summarize_media=summarize_media,
    )


@blueprint.get("/plants/<uuid:plant_id>")
def show_plant(plant_id: UUID) -> str:
    plant = get_visible_or_404(
        PlantRecord, plant_id, joinedload(PlantRecord.author), joinedload(PlantRecord.interview)
    )
    return render_template(
        "plants/detail.html",
        plant=plant,
        field_labels=PLANT_FIELD_LABELS,
        corrections=list_corrections_by_field(plant),
        plant_media=summarize_media(plant),
        format_plant_value=format_plant_value,
    )
