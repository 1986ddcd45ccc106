from io import BytesIO

import pytest
from sqlalchemy import select

from tests.support.analysis import create_species
from tests.support.browser import read_text
from tests.support.workbooks import build_workbook
from vereda.database import db
from vereda.species.models import Species

LIST = "Scientific name,Author,Family\nPiper auritum,Kunth,Piperaceae\nSalvia patens,Sessé,\n"
EXPECTED_SPECIES = [("Piper auritum", "Kunth", "Piperaceae"), ("Salvia patens", "Sessé", "")]
ROWS = [line.split(",") for line in LIST.splitlines()]


def import_file(pages, content):
    content = content.encode() if isinstance(content, str) else content
    return pages.post("species/import", file=(BytesIO(content), "species"))


def list_species():
    query = select(Species.scientific_name, Species.author, Species.family)
    return db.session.execute(query.order_by(Species.name_key)).all()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(LIST, id="plain"),
        pytest.param(LIST.replace(",", ";").encode("cp1252"), id="Excel for Windows"),
        pytest.param(LIST.replace(",", "\t").encode("utf-16"), id="Unicode text"),
        pytest.param(f"Species\n\n{LIST}\n,,\n", id="title and empty rows"),
        pytest.param(LIST + LIST, id="two lists joined"),
        pytest.param(
            "Nº;FAMILIA;Nombre científico;Autor(es)\n"
            "1;Piperaceae;Piper  auritum ;Kunth\n2;-;Salvia patens;Sessé",
            id="Spanish headers",
        ),
        pytest.param(
            "Gênero,Espécie,Autor,Família\nPiper,auritum,Kunth,Piperaceae\nSalvia,S. patens,Sessé,",
            id="genus and epithet",
        ),
    ],
)
def test_import_reads_each_csv_encoding_and_layout(pages, content):
    import_file(pages, content)

    assert list_species() == EXPECTED_SPECIES


def test_import_finds_the_list_on_a_later_sheet(pages):
    import_file(pages, build_workbook(notes=[["Read me"]], plants=ROWS).read())

    assert list_species() == EXPECTED_SPECIES


def test_import_fills_the_empty_fields_of_a_known_species(pages, project):
    create_species(project, "Piper auritum")

    import_file(pages, LIST)

    assert list_species() == EXPECTED_SPECIES


def test_import_reports_a_different_value_and_keeps_the_known_one(pages, project):
    species = create_species(project, "Piper auritum", "L.")

    response = import_file(pages, LIST)

    assert "2 Piper auritum L. Kunth" in read_text(response)
    assert db.session.scalar(select(Species.author).filter_by(id=species.id)) == "L."


@pytest.mark.parametrize("last_row", [",,Rosaceae", "Total,2,", "---"])
def test_import_reports_a_row_without_a_name(pages, last_row):
    assert "no scientific name: 4" in read_text(import_file(pages, LIST + last_row))


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "The file is empty"),
        ("Piper auritum,Kunth\n", "No column is headed"),
        ("Species\n", "no species under it"),
        (LIST + "Inga edulis,Mart., 1837,Fabaceae\n", "Row 4 has more cells than the header"),
        (LIST + '"Inga edulis,,\nInga vera,,\n', "Row 4 has a misplaced or unclosed quote"),
        (LIST + "x" * 201, "Row 4 has a text of more than 200 characters"),
    ],
)
def test_import_names_the_cause_and_adds_nothing_for_a_bad_file(pages, content, expected_message):
    assert expected_message in read_text(import_file(pages, content))
    assert list_species() == []


def test_import_names_the_sheets_when_several_hold_a_list(pages):
    response = import_file(pages, build_workbook(trees=ROWS, herbs=ROWS).read())

    assert "Several sheets hold such a table: trees, herbs" in read_text(response)


def test_import_reports_a_sheet_of_species_that_it_did_not_read(pages):
    content = build_workbook(trees=ROWS, herbs=[["Species"], ["Ruta chalepensis"]]).read()

    assert "were not read: herbs" in read_text(import_file(pages, content))


def test_import_reports_an_epithet_whose_genus_cell_is_empty(pages):
    response = import_file(pages, "Genus,Species\nPiper,auritum\n,amalago\n")

    assert "no scientific name: 3" in read_text(response)
    assert list_species() == [("Piper auritum", "", "")]
