import pytest
from sqlalchemy import select

from tests.support.browser import build_project_path
from tests.support.factories import create_interview, create_media_file, create_plant
from vereda.database import db
from vereda.deletion.models import Tombstone
from vereda.deletion.service import item_deleting
from vereda.storage.base import ObjectNotFoundError


@pytest.fixture
def interview(form, researcher):
    return create_interview(form, researcher, {"code": "INF-001"})


@pytest.fixture
def plant(project, researcher, interview):
    return create_plant(project, researcher, interview_id=interview.id)


def list_tombstone_ids():
    return set(db.session.scalars(select(Tombstone.id)))


def test_deleting_an_interview_leaves_tombstones_for_all_of_it(browser, project, interview, plant):
    expected_ids = {interview.id, plant.id, create_media_file(plant).id}

    browser.post(build_project_path(project, f"interviews/{interview.id}/delete"))

    assert list_tombstone_ids() == expected_ids


def test_deleting_a_plant_removes_its_stored_photo(browser, project, plant, storage):
    key = create_media_file(plant).original_key

    browser.post(build_project_path(project, f"plants/{plant.id}/delete"))

    with pytest.raises(ObjectNotFoundError):
        storage.get_size(key)


def test_signal_reaches_receivers_while_the_rows_exist(browser, project, interview):
    answer_counts = []

    with item_deleting.connected_to(lambda item: answer_counts.append(len(item.answers))):
        browser.post(build_project_path(project, f"interviews/{interview.id}/delete"))

    assert answer_counts == [1]
