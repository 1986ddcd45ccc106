import json

import pytest

from tests.support.exports import export_file, parse_csv, parse_sheet, pick_values
from tests.support.factories import create_interview, create_plant, save_row
from vereda.database import db
from vereda.forms.labels import get_label
from vereda.species.models import Species

NOTE = 'Hervir; luego, "colar"\ny beber 🌿'


@pytest.fixture
def voucher(project, researcher):
    return create_plant(
        project,
        researcher,
        notes="=2 hojas",
        collected=True,
        permit_number="007-2024",
        lat=17.33012,
        lon=-96.48741,
    )


def export_plant_rows(project):
    return parse_csv(export_file(project, "plants_csv"))


def export_features(project):
    return json.loads(export_file(project, "plants_geojson"))["features"]


@pytest.mark.parametrize("delimiter", [",", ";"])
@pytest.mark.parametrize("name", ["uña de gato", "ka'a he'ẽ"])
def test_csv_round_trips_accents_and_separators(project, researcher, name, delimiter):
    create_plant(project, researcher, local_name=name, notes=NOTE)

    [row] = parse_csv(export_file(project, "plants_csv", delimiter=delimiter), delimiter)

    assert pick_values(row, "local_name", "notes") == [name, NOTE]


def test_csv_keeps_texts_as_text_and_the_longitude_as_a_number(project, voucher):
    [row] = export_plant_rows(project)

    assert pick_values(row, "notes", "permit_number", "longitude") == [
        "'=2 hojas",
        "'007-2024",
        "-96.48741",
    ]


def test_workbook_keeps_texts_as_text_and_the_longitude_as_a_number(project, voucher):
    [row] = parse_sheet(export_file(project, "workbook"), "plant_records")

    cells = pick_values(row, "notes", "permit_number", "longitude")
    assert [(cell.value, cell.data_type) for cell in cells] == [
        ("=2 hojas", "s"),
        ("007-2024", "s"),
        (-96.48741, "n"),
    ]


def test_workbook_opens_if_a_note_has_control_characters(project, researcher):
    create_plant(project, researcher, notes="té\x1b🌿")

    [row] = parse_sheet(export_file(project, "workbook"), "plant_records")

    assert row["notes"].value == "té_x001B_🌿"


def test_geojson_puts_the_longitude_first(project, voucher):
    [feature] = export_features(project)

    assert feature["geometry"] == {"type": "Point", "coordinates": [-96.48741, 17.33012]}


def test_geojson_keeps_text_verbatim(project, voucher):
    [feature] = export_features(project)

    assert pick_values(feature["properties"], "notes", "permit_number") == ["=2 hojas", "007-2024"]


def test_geojson_keeps_records_without_a_location(project, researcher):
    create_plant(project, researcher)
    create_plant(project, researcher)

    assert [feature["geometry"] for feature in export_features(project)] == [None, None]


def test_geojson_is_valid_without_records(project):
    assert export_features(project) == []


def test_csv_has_the_species_informant_and_collection_number(project, form, researcher):
    species = save_row(
        Species(project_id=project.id, scientific_name="Piper auritum", name_key="piper auritum")
    )
    interview = create_interview(form, researcher, {"code": "INF-014"})
    create_plant(
        project, researcher, species=species, interview=interview, collection_number="IQ-102"
    )

    [row] = export_plant_rows(project)

    assert pick_values(row, "scientific_name", "informant_code", "collection_number") == [
        "Piper auritum",
        "INF-014",
        "IQ-102",
    ]


def test_csv_keeps_a_use_category_that_was_removed(project, researcher):
    used, unused = project.use_categories[:2]
    used_label, unused_label = get_label(used.label, "en"), get_label(unused.label, "en")
    create_plant(project, researcher, use_category_ids=[used.id])
    used.is_archived = True
    db.session.commit()

    [row] = export_plant_rows(project)

    headers = ["use_categories", f"use / {used_label}", f"use / {unused_label}"]
    assert pick_values(row, *headers) == [used_label, "1", "0"]
