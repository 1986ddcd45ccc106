from uuid import uuid4

from tests.console.access.table import ADMINS, Route
from tests.support.factories import save_row
from vereda.categories.service import add_category
from vereda.species.models import Species


def create_species_values(study):
    name = uuid4().hex
    species = save_row(Species(project_id=study.project.id, scientific_name=name, name_key=name))
    return {"species_id": species.id}


def create_category_values(study):
    return {"category_id": save_row(add_category(study.project, {"en": uuid4().hex})).id}


def create_csv_values(_study):
    return {"extension": "csv"}


ROUTES = [
    Route("species.list_species", "GET", ADMINS),
    Route("species.add_species", "GET", ADMINS),
    Route("species.add_species", "POST", ADMINS),
    Route("species.edit_species", "GET", ADMINS, create_species_values),
    Route("species.edit_species", "POST", ADMINS, create_species_values),
    Route("species.delete_species", "POST", ADMINS, create_species_values),
    Route("species.import_species", "GET", ADMINS),
    Route("species.import_species", "POST", ADMINS),
    Route("name_groups.list_groups", "GET", ADMINS),
    Route("name_groups.show_group", "GET", ADMINS),
    Route("species_links.link_records", "POST", ADMINS),
    Route("species_links.link_new_species", "GET", ADMINS),
    Route("species_links.link_new_species", "POST", ADMINS),
    Route("species_links.unlink_records", "POST", ADMINS),
    Route("species_links.undo_change", "POST", ADMINS, lambda _: {"change": uuid4()}),
    Route("informants.list_informants", "GET", ADMINS),
    Route("informants.show_informant", "GET", ADMINS),
    Route("informants.merge_informants", "POST", ADMINS),
    Route("informants.confirm_distinct", "POST", ADMINS),
    Route("informants.split_interview", "POST", ADMINS),
    Route("informants.mark_practice", "POST", ADMINS),
    Route("categories.list_categories", "GET", ADMINS),
    Route("categories.add_category", "GET", ADMINS),
    Route("categories.add_category", "POST", ADMINS),
    Route("categories.edit_category", "GET", ADMINS, create_category_values),
    Route("categories.edit_category", "POST", ADMINS, create_category_values),
    Route("categories.move_category", "POST", ADMINS, create_category_values),
    Route("categories.remove_category", "POST", ADMINS, create_category_values),
    Route("categories.restore_category", "POST", ADMINS, create_category_values),
    Route("categories.apply_preset", "POST", ADMINS),
    Route("indices.show_indices", "GET", ADMINS),
    Route("index_downloads.download_results", "GET", ADMINS, create_csv_values),
    Route("index_downloads.download_use_table", "GET", ADMINS, create_csv_values),
    Route("index_downloads.download_heat_map_table", "GET", ADMINS, create_csv_values),
    Route("index_downloads.download_heat_map", "GET", ADMINS),
    Route("index_downloads.download_bar_chart", "GET", ADMINS),
    Route("darwin_core.show_options", "GET", ADMINS),
    Route("darwin_core.download_archive", "GET", ADMINS),
]
