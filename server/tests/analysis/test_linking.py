import pytest

from tests.support.analysis import create_species, find_form_action
from tests.support.browser import create_browser, read_text
from tests.support.factories import create_media_file, create_plant, create_project
from tests.support.phone import build_plant, create_phone
from vereda.database import db

ELDER = "Sambucus canadensis"


@pytest.fixture
def elder(project):
    return create_species(project, ELDER)


@pytest.fixture
def add_plant(project, researcher):
    return lambda name, **columns: create_plant(project, researcher, local_name=name, **columns)


def link_plant(pages, plant, scope="group", species=ELDER):
    return pages.post(f"species/records/{plant.id}/link?scope={scope}", species=species)


def read_species(*plants):
    db.session.expire_all()
    return [plant.species for plant in plants]


def test_page_groups_names_that_differ_in_case_and_accents(pages, add_plant):
    for name in ["Saúco", "Saúco", "SAUCO "]:
        add_plant(name)

    assert "Saúco 3 records · also written SAUCO" in read_text(pages.get("species"))


def test_page_shows_the_photos_of_a_group(pages, add_plant):
    photo = create_media_file(add_plant("Saúco"))

    assert str(photo.id) in pages.get("species").text


@pytest.mark.parametrize(
    ("name", "expected_reason"),
    [
        ("SAUCO", "Linked to this name before"),
        ("sauko", "Linked to “sauco”"),
        ("sambucus canadiensis", "Similar scientific name"),
    ],
)
def test_page_suggests_a_species(pages, add_plant, elder, name, expected_reason):
    add_plant("Saúco", species_id=elder.id)
    add_plant(name)

    assert f"{ELDER} {expected_reason}" in read_text(pages.get("species"))


def test_page_suggests_nothing_for_an_unrelated_name(pages, add_plant, elder):
    add_plant("Saúco", species_id=elder.id)
    add_plant("Ruda")

    assert ELDER not in read_text(pages.get("species"))


def test_link_group_links_every_spelling_and_keeps_the_names(pages, add_plant, elder):
    plants = [add_plant("Saúco"), add_plant("sauco"), add_plant("Ruda")]

    link_plant(pages, plants[0])

    assert read_species(*plants) == [elder, elder, None]
    assert [plant.local_name for plant in plants] == ["Saúco", "sauco", "Ruda"]


def test_link_record_leaves_the_rest_of_its_group(pages, add_plant, elder):
    plants = [add_plant("Saúco"), add_plant("Saúco")]

    link_plant(pages, plants[0], scope="record")

    assert read_species(*plants) == [elder, None]


def test_link_group_leaves_a_record_that_has_another_species(pages, project, add_plant, elder):
    other_species = create_species(project, "Sambucus nigra")
    plants = [add_plant("Saúco"), add_plant("Saúco", species_id=other_species.id)]

    link_plant(pages, plants[0])

    assert read_species(*plants) == [elder, other_species]


def test_link_group_leaves_the_records_of_another_project(pages, admin, add_plant, elder):
    other_plant = create_plant(create_project(admin), admin, local_name="Saúco")

    link_plant(pages, add_plant("Saúco"))

    assert read_species(other_plant) == [None]


def test_link_group_links_one_record_when_it_has_no_name(pages, add_plant, elder):
    plants = [add_plant(""), add_plant("")]

    link_plant(pages, plants[0])

    assert read_species(*plants) == [elder, None]


def test_link_to_an_unknown_name_waits_for_confirmation(pages, add_plant):
    plant = add_plant("Saúco")

    response = link_plant(pages, plant)

    assert "not in the species list yet" in read_text(response)
    assert read_species(plant) == [None]


def test_confirming_an_unknown_name_adds_and_links_it(pages, add_plant):
    plants = [add_plant("Saúco"), add_plant("Saúco")]
    confirmation_path = link_plant(pages, plants[0]).request.full_path

    pages.post(confirmation_path, scientific_name=ELDER)

    assert [species.scientific_name for species in read_species(*plants)] == [ELDER, ELDER]


def test_undo_unlinks_only_the_records_of_that_link(pages, add_plant, elder):
    plants = [add_plant("Saúco"), add_plant("Saúco", species_id=elder.id)]
    response = link_plant(pages, plants[0])

    pages.post(find_form_action(response, "/undo"))

    assert read_species(*plants) == [None, elder]


def test_undo_restores_the_species_after_unlinking(pages, add_plant, elder):
    plant = add_plant("Saúco", species_id=elder.id)
    response = pages.post(find_form_action(pages.get("species", show="linked"), "/unlink"))
    assert read_species(plant) == [None]

    pages.post(find_form_action(response, "/undo"))

    assert read_species(plant) == [elder]


def test_link_from_the_page_of_a_name_returns_to_that_page(pages, add_plant, elder):
    group_page = pages.get(f"species/records/{add_plant('Saúco').id}")

    response = pages.post(find_form_action(group_page, "/link"), species=ELDER)

    assert response.request.path == group_page.request.path


def test_link_persists_when_the_phone_sends_the_record_again(
    app, pages, project, researcher, add_plant, elder
):
    plant = add_plant("Saúco", species_id=elder.id)

    response = create_phone(app, researcher).post("/plants", build_plant(project, id=str(plant.id)))

    assert response.status_code == 200
    assert read_species(plant) == [elder]


def test_interview_asks_only_an_administrator_to_link(app, pages, interview, add_plant):
    add_plant("Saúco", interview_id=interview.id)
    path = f"interviews/{interview.id}"
    author_browser = create_browser(app, interview.author)

    assert "Link a species" in pages.get(path).text
    assert "Link a species" not in author_browser.get(pages.root_path + path).text
