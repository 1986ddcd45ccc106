"""The linking page, and the page of the records that share a local name."""

from uuid import UUID

from flask import render_template, request
from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from vereda.console.access import (
    create_project_blueprint,
    get_project,
    get_visible_or_404,
    select_visible,
)
from vereda.console.numbered_pages import paginate_list, search_list
from vereda.database import db
from vereda.media.models import MediaFile
from vereda.media.summary import summarize_media
from vereda.plants.models import PlantRecord
from vereda.species.name_groups import NameGroup, list_name_groups, load_group_details
from vereda.species.service import select_species
from vereda.species.suggestions import SpeciesSuggester

blueprint = create_project_blueprint("name_groups", __name__, is_admin_only=True)


def create_suggester(groups: list[NameGroup]) -> SpeciesSuggester:
    return SpeciesSuggester(db.session.scalars(select_species(get_project().id)), groups)


@blueprint.get("/species")
def list_groups() -> str:
    groups = list_name_groups(get_project().id)
    suggester = create_suggester(groups)
    linked_groups = [group for group in groups if group.species_id]
    unlinked_groups = [group for group in groups if not group.species_id]
    shows_linked = request.args.get("show") == "linked"

    def get_search_text(group: NameGroup) -> str:
        species = suggester.species_by_id.get(group.species_id) if group.species_id else None
        return f"{group.name_key} {species.name_key if species else ''}"

    shown_groups = linked_groups if shows_linked else unlinked_groups
    page = paginate_list(search_list(shown_groups, get_search_text))
    return render_template(
        "species/groups.html",
        page=page,
        details=load_group_details(get_project().id, page.items),
        suggester=suggester,
        shows_linked=shows_linked,
        linked_groups=linked_groups,
        unlinked_groups=unlinked_groups,
    )


@blueprint.get("/species/records/<uuid:plant_id>")
def show_group(plant_id: UUID) -> str:
    """List every record with this record's local name, starting with the record itself."""
    plant = get_visible_or_404(PlantRecord, plant_id)
    order = (PlantRecord.id != plant_id, PlantRecord.received_at.desc(), PlantRecord.id)
    id_query = select(PlantRecord.id).filter_by(
        project_id=plant.project_id, name_key=plant.name_key
    )
    page = paginate_list(db.session.scalars(id_query.order_by(*order)).all())
    records = db.session.scalars(
        select_visible(PlantRecord)
        .where(PlantRecord.id.in_(page.items))
        .order_by(*order)
        .options(
            joinedload(PlantRecord.author),
            joinedload(PlantRecord.interview),
            selectinload(PlantRecord.media_files).defer(MediaFile.peaks),
        )
    ).all()
    groups = list_name_groups(plant.project_id)
    own_groups = [group for group in groups if group.name_key == plant.name_key]
    return render_template(
        "species/group.html",
        plant=plant,
        page=page,
        records=records,
        record_count=sum(group.record_count for group in own_groups),
        unlinked_count=sum(group.record_count for group in own_groups if not group.species_id),
        suggester=create_suggester(groups),
        summarize_media=summarize_media,
    )
