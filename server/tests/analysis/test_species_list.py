from tests.support.analysis import create_citation, create_species
from tests.support.browser import read_text
from vereda.database import db


def test_add_species_shows_it_in_the_list(pages):
    response = pages.post("species/new", scientific_name="Inga edulis", author="Mart.")

    assert "Inga edulis Mart." in read_text(response)


def test_add_species_refuses_a_known_name_in_another_case(pages, project):
    create_species(project, "Inga edulis")

    response = pages.post("species/new", scientific_name="inga  EDULIS")

    assert "already in the list" in read_text(response)


def test_edit_species_keeps_its_links(pages, interview):
    plant = create_citation(interview, "Inga edulus")

    pages.post(f"species/{plant.species_id}", scientific_name="Inga edulis")

    assert "Inga edulis" in read_text(pages.get(f"interviews/{interview.id}"))


def test_delete_species_keeps_its_records_unlinked(pages, interview):
    plant = create_citation(interview, "Inga edulis")

    pages.post(f"species/{plant.species_id}/delete")

    db.session.refresh(plant)
    assert plant.species_id is None


def test_list_searches_by_family(pages, project):
    create_species(project, "Inga edulis", family="Fabaceae")
    create_species(project, "Piper auritum", family="Piperaceae")

    text = read_text(pages.get("species/list", search="fabá"))

    assert "Inga edulis" in text
    assert "Piper auritum" not in text
