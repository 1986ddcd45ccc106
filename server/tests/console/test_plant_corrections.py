import pytest

from tests.support.browser import build_project_path, read_text
from tests.support.factories import create_plant
from vereda.corrections.service import list_corrections_by_field


@pytest.fixture
def plant(project, researcher):
    return create_plant(project, researcher, local_name="ruda", notes="Té\npara el cólico ")


@pytest.fixture
def correct_plant(browser, project, plant):
    def post_correction(**changes):
        fields = {"local_name": "ruda", "notes": "Té\r\npara el cólico ", **changes}
        path = build_project_path(project, f"plants/{plant.id}/correction")
        return browser.post(path, data=fields, follow_redirects=True)

    return post_correction


def test_correction_records_only_the_fields_that_changed(correct_plant, plant):
    correct_plant(collection_number="IQ-12")

    assert list(list_corrections_by_field(plant)) == ["collection_number"]


def test_correction_shows_the_original_name(correct_plant):
    assert "Local name Romero Original: ruda" in read_text(correct_plant(local_name="Romero"))


def test_correction_sets_use_categories(correct_plant, project, plant):
    category_ids = [category.id for category in project.use_categories[:2]]

    correct_plant(use_category_ids=category_ids)

    assert plant.use_category_ids == category_ids


def test_correction_refuses_a_collected_plant_without_a_permit(correct_plant, plant):
    assert "needs a permit number" in read_text(correct_plant(collected="y"))
    assert not plant.collected


def test_corrected_name_is_searchable(correct_plant, browser, project):
    correct_plant(local_name="Saúco")

    assert "Saúco" in browser.get(build_project_path(project, "plants?search=sauco")).text
