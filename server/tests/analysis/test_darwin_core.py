import json
from io import BytesIO
from xml.etree import ElementTree
from zipfile import ZipFile

import pytest

from tests.support.analysis import create_citation, create_species
from tests.support.factories import create_interview, create_media_file, create_plant, save_row

SPECIMEN = {
    "collected": True,
    "permit_number": "007-2024",
    "collection_number": "IQ-12",
    "notes": "Bath for fever",
    "lat": 17.33012,
    "lon": -96.48741,
    "accuracy_m": 6,
}


@pytest.fixture
def add_specimen(project, form, researcher):
    create_species(project, "Piper auritum", "Kunth", "Piperaceae")
    interview = create_interview(form, researcher, {"code": "INF-014"})
    return lambda **columns: create_citation(
        interview, "Piper auritum", "medicines", **SPECIMEN | columns
    )


def download_files(pages, **options):
    with ZipFile(BytesIO(pages.get("exports/darwin-core.zip", **options).data)) as archive:
        return {name: archive.read(name).decode() for name in archive.namelist()}


def download_occurrences(pages, **options):
    """Read the occurrences as a consumer does, by the columns that meta.xml declares."""
    files = download_files(pages, **options)
    fields = ElementTree.fromstring(files["meta.xml"]).findall(".//{*}field")
    rows = [line.split("\t") for line in files["occurrence.txt"].splitlines()[1:]]
    return [
        {field.get("term").rpartition("/")[2]: row[int(field.get("index"))] for field in fields}
        for row in rows
    ]


def test_archive_describes_a_specimen_with_rounded_coordinates(pages, add_specimen):
    plant = add_specimen()

    assert download_occurrences(pages) == [
        {
            "occurrenceID": f"urn:uuid:{plant.id}",
            "basisOfRecord": "PreservedSpecimen",
            "occurrenceStatus": "present",
            "datasetName": "Medicinal plants",
            "eventDate": "2026-03-14",
            "scientificName": "Piper auritum Kunth",
            "scientificNameAuthorship": "Kunth",
            "family": "Piperaceae",
            "vernacularName": "uña de gato",
            "recordedBy": "Inés Quispe",
            "recordNumber": "IQ-12",
            "decimalLatitude": "17.3",
            "decimalLongitude": "-96.5",
            "geodeticDatum": "EPSG:4326",
            "coordinateUncertaintyInMeters": "7905",
            "coordinatePrecision": "0.1",
            "occurrenceRemarks": "",
            "dynamicProperties": '{"permitNumber": "007-2024"}',
            "informationWithheld": "Withheld: informant identities, use notes, use categories, "
            "interview answers, photographs and recordings.",
            "dataGeneralizations": "Coordinates rounded to 0.1 degrees.",
        }
    ]


@pytest.mark.parametrize("text", ["INF-014", "Bath for fever", "Medicines", "17.33"])
def test_archive_withholds_private_data_from_every_file_by_default(pages, add_specimen, text):
    add_specimen()

    assert text not in "".join(download_files(pages, coordinates="unknown").values())


def test_archive_discloses_what_was_requested(pages, add_specimen):
    add_specimen()

    [occurrence] = download_occurrences(pages, coordinates="exact", uses="on", informants="on")

    assert (occurrence["decimalLatitude"], occurrence["dataGeneralizations"]) == ("17.3301200", "")
    assert occurrence["occurrenceRemarks"] == "Bath for fever"
    assert json.loads(occurrence["dynamicProperties"])["informant"] == "INF-014"


def test_archive_holds_a_photographed_plant_as_an_observation(pages, add_specimen):
    create_media_file(add_specimen(collected=False))

    assert download_occurrences(pages)[0]["basisOfRecord"] == "HumanObservation"


def test_archive_omits_a_plant_that_was_only_mentioned(pages, add_specimen):
    create_media_file(add_specimen(collected=False), kind="voiceNote")

    assert download_occurrences(pages) == []


def test_archive_omits_an_unlinked_specimen(pages, project, researcher):
    create_plant(project, researcher, **SPECIMEN)

    assert download_occurrences(pages) == []


def test_archive_holds_a_specimen_without_an_interview(pages, project, researcher):
    create_plant(project, researcher, species_id=create_species(project).id, **SPECIMEN)

    assert len(download_occurrences(pages)) == 1


def test_archive_omits_a_specimen_of_a_practice_interview(pages, add_specimen):
    interview = add_specimen().interview
    interview.is_practice = True
    save_row(interview)

    assert download_occurrences(pages) == []


def test_archive_omits_the_location_when_the_informant_refused_it(pages, add_specimen):
    interview = add_specimen().interview
    interview.consent = {"audio": True, "photos": True, "location": False, "recordedAt": ""}
    save_row(interview)

    assert download_occurrences(pages)[0]["decimalLatitude"] == ""


@pytest.mark.parametrize("accuracy_m", [None, 0])
def test_archive_leaves_an_unknown_uncertainty_empty(pages, add_specimen, accuracy_m):
    add_specimen(accuracy_m=accuracy_m)

    assert download_occurrences(pages)[0]["coordinateUncertaintyInMeters"] == ""


def test_archive_dates_a_record_in_the_time_zone_of_the_phone(pages, add_specimen):
    add_specimen(utc_offset_minutes=10 * 60)

    assert download_occurrences(pages)[0]["eventDate"] == "2026-03-15"


@pytest.mark.parametrize(
    ("local_name", "expected_text"), [('a\t"b"\nc', 'a "b" c'), ("=2 hojas", "'=2 hojas")]
)
def test_archive_keeps_typed_text_as_one_text_field(pages, add_specimen, local_name, expected_text):
    add_specimen(local_name=local_name)

    assert download_occurrences(pages)[0]["vernacularName"] == expected_text


def test_metadata_names_the_project(pages, project):
    project.name = "Plants <&> people"
    save_row(project)

    metadata = ElementTree.fromstring(download_files(pages, license="cc-by")["eml.xml"])

    assert metadata.findtext("dataset/title") == "Plants <&> people"


def test_metadata_links_to_the_license(pages):
    metadata = ElementTree.fromstring(download_files(pages, license="cc-by")["eml.xml"])

    assert "licenses/by/4.0" in metadata.find(".//ulink").get("url")
