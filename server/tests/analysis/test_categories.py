import pytest

from tests.support.analysis import create_citation
from tests.support.browser import read_text
from tests.support.phone import build_plant, create_phone
from vereda.categories.ailments import AILMENT_CATEGORIES
from vereda.projects.standard_categories import STANDARD_USE_CATEGORIES


@pytest.fixture
def phone(app, researcher):
    return create_phone(app, researcher)


def download_project(phone):
    return phone.get("/projects").json[0]


def download_category_ids(phone):
    return [category["id"] for category in download_project(phone)["useCategories"]]


@pytest.mark.parametrize(
    "action", ["new", "food/edit", "food/move", "food/remove", "food/restore", "preset"]
)
def test_change_increments_the_forms_version(pages, phone, action):
    version = download_project(phone)["formsVersion"]

    pages.post(f"indices/categories/{action}", en="Dyes", preset="ailments")

    assert download_project(phone)["formsVersion"] == version + 1


def test_add_category_offers_it_last_on_the_phone(pages, phone):
    pages.post("indices/categories/new", es="Tintes", en="Dyes")

    assert download_project(phone)["useCategories"][-1]["label"] == {"es": "Tintes", "en": "Dyes"}


@pytest.mark.parametrize(
    ("label", "expected_message"),
    [({"es": " "}, "at least one language"), ({"es": "FOOD"}, "“Food” already has")],
)
def test_add_category_refuses_an_empty_or_repeated_name(pages, label, expected_message):
    assert expected_message in read_text(pages.post("indices/categories/new", **label))


def test_rename_category_changes_it_on_existing_records(pages, interview):
    plant = create_citation(interview, "Inga edulis", "food")

    pages.post("indices/categories/food/edit", en="Edible")

    assert "Edible" in read_text(pages.get(f"plants/{plant.id}"))


def test_move_category_swaps_it_with_its_neighbor(pages, phone):
    pages.post("indices/categories/food_additives/move", direction="up")

    assert download_category_ids(phone)[:2] == ["food_additives", "food"]


def test_remove_category_stops_offering_it(pages, phone):
    pages.post("indices/categories/food/remove")

    assert "food" not in download_category_ids(phone)


def test_removed_category_is_kept_on_a_record_that_arrives_later(pages, phone, project):
    pages.post("indices/categories/fuels/remove")
    plant = build_plant(project, useCategoryIds=["fuels"])

    phone.post("/plants", plant)

    assert "Fuels" in read_text(pages.get(f"plants/{plant['id']}"))


def test_restore_category_counts_its_records_again(pages, interview):
    create_citation(interview, "Inga edulis", "food")
    pages.post("indices/categories/food/remove")
    assert "Use reports 0" in read_text(pages.get("indices"))

    pages.post("indices/categories/food/restore")

    assert "Use reports 1" in read_text(pages.get("indices"))


def test_preset_adds_its_categories_once_when_applied_twice(pages, phone):
    pages.post("indices/categories/preset", preset="ailments")
    pages.post("indices/categories/preset", preset="ailments")

    assert download_category_ids(phone) == [*STANDARD_USE_CATEGORIES, *AILMENT_CATEGORIES]


def test_preset_replaces_the_other_categories_on_request(pages, phone):
    pages.post("indices/categories/preset", preset="ailments", is_replacing="y")

    assert download_category_ids(phone) == list(AILMENT_CATEGORIES)
