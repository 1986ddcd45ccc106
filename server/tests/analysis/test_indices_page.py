import pytest

from tests.support.analysis import create_citation
from tests.support.browser import read_text, record_queries
from tests.support.factories import (
    create_form,
    create_interview,
    create_media_file,
    create_plant,
    create_project,
)

pytestmark = pytest.mark.usefixtures("interviews")

PIPER_ROW = "Piper auritum 4 3 2 0.750 1.000 1.000 1.000 0.1154"
RUTA_ROW = "Ruta chalepensis 1 1 1 0.250 0.250 0.250 0.417 0.0048"


def test_page_shows_the_indices_of_the_worked_example(pages):
    assert f"{PIPER_ROW} {RUTA_ROW}" in read_text(pages.get("indices"))


def test_page_counts_an_informant_who_cited_nothing(pages):
    assert "Informants (N) 4" in read_text(pages.get("indices"))


def test_page_counts_a_use_once_when_an_informant_repeats_it(pages, form, researcher):
    second_interview = create_interview(form, researcher, {"code": " a"})
    create_citation(second_interview, "Piper auritum", "food")

    assert PIPER_ROW in read_text(pages.get("indices"))


def test_page_ignores_another_project(pages, admin):
    other_interview = create_interview(create_form(create_project(admin)), admin)
    create_citation(other_interview, "Piper auritum", "fuels")

    assert PIPER_ROW in read_text(pages.get("indices"))


def test_page_sorts_the_table_by_the_requested_column(pages):
    assert f"{RUTA_ROW} {PIPER_ROW}" in read_text(pages.get("indices", sort="RI", order="asc"))


def test_page_lists_an_undefined_consensus_last(pages):
    text = read_text(pages.get("indices", table="consensus", order="asc"))

    assert "ICF Medicines 4 2 0.667 Food 1 1 —" in text


def test_fidelity_page_shows_the_heat_map(pages):
    text = read_text(pages.get("indices", table="fidelity"))

    assert "Food Medicines Piper auritum 1 3 Ruta chalepensis 1" in text


def test_fidelity_page_shows_the_fidelity_levels(pages):
    assert "Piper auritum Food 33.33" in read_text(pages.get("indices", table="fidelity"))


def test_page_leaves_out_the_interviews_of_unchosen_forms(pages, project, form, researcher):
    create_citation(create_interview(create_form(project), researcher), "Piper auritum", "fuels")

    text = read_text(pages.get("indices", form=form.id))

    assert PIPER_ROW in text
    assert "1 interview of another form" in text


def test_next_page_keeps_every_chosen_form(pages, project, form, monkeypatch):
    monkeypatch.setattr("vereda.indices.views.ROWS_PER_PAGE", 1)
    other_form = create_form(project)

    response = pages.get("indices", form=[other_form.id, form.id])

    assert f"?form={other_form.id}&amp;form={form.id}&amp;page=2" in response.text


def test_page_leaves_out_a_practice_interview(pages, interview):
    create_citation(interview, "Piper auritum", "fuels")
    pages.post(f"interviews/{interview.id}/practice", is_practice="")

    text = read_text(pages.get("indices"))

    assert PIPER_ROW in text
    assert "1 practice interview" in text


def test_page_states_which_records_it_left_out(pages, project, researcher, interviews):
    create_plant(project, researcher)
    create_plant(project, researcher, interview_id=interviews["D"].id, use_category_ids=["food"])
    create_citation(interviews["D"], "Piper auritum")

    text = read_text(pages.get("indices"))

    assert PIPER_ROW in text
    assert (
        "1 record without a species 1 record without a use category 1 record without an interview"
    ) in text


@pytest.mark.parametrize("missing", ["category", "interview"])
def test_plant_list_shows_only_the_records_with_missing_data(pages, project, researcher, missing):
    create_plant(project, researcher, local_name="Sauco")

    text = read_text(pages.get("plants", missing=missing))

    assert "Sauco" in text
    assert "Piper auritum" not in text


@pytest.mark.parametrize(
    "path",
    [
        *("indices", "indices/informants", "indices/categories", "indices/use-table.csv"),
        *("species", "species/list", "plants", "exports/darwin-core.zip"),
    ],
)
def test_page_uses_a_constant_number_of_queries(pages, form, researcher, path):
    def add_interview(number):
        interview = create_interview(form, researcher, {"code": f"INF-{number}"})
        create_media_file(create_citation(interview, f"Species {number}", "food"))
        name = f"Name {number}"
        create_media_file(create_plant(form.project, researcher, local_name=name))

    def count_queries():
        with record_queries() as statements:
            assert pages.get(path).status_code == 200
        return len(statements)

    add_interview(0)
    expected_count = count_queries()
    for number in range(1, 4):
        add_interview(number)

    assert count_queries() == expected_count
