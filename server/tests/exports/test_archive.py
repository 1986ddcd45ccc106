import random
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.support import factories
from tests.support.exports import export_file, parse_csv, pick_values
from vereda.corrections.service import save_answer_correction, save_plant_correction
from vereda.database import db
from vereda.exports.multipart_writer import BASE_PART_SIZE
from vereda.forms.labels import get_label


def export_archive(project, **columns):
    return ZipFile(BytesIO(export_file(project, **columns)))


def export_table(project, path, **columns):
    return parse_csv(export_archive(project, **columns).read(path))


def create_full_interview(form, author, admin, code):
    """Create an interview that has a row in every table of the archive."""
    interview = factories.create_interview(form, author, {"code": code, "remarks": code})
    plant = factories.create_plant(
        form.project, author, interview=interview, notes=code, recording_id=uuid4()
    )
    factories.create_media_file(plant, code.encode())
    save_answer_correction(interview, "remarks", "corrected", admin)
    save_plant_correction(plant, {"notes": "corrected"}, admin)
    for answer in interview.answers:
        answer.recording_id, answer.recording_offset_s = uuid4(), 70.5
    db.session.commit()
    return interview


def read_all_members(archive):
    return b"".join(map(archive.read, archive.namelist())).decode()


def test_archive_holds_every_table_and_form_version(project, interview):
    assert sorted(export_archive(project).namelist()) == [
        "README.txt",
        "codebook.csv",
        "corrections.csv",
        "forms/1-plant-uses-v1.json",
        "interviews/1-plant-uses.csv",
        "media.csv",
        "plant_records.csv",
        "plant_records.geojson",
        "recording_positions.csv",
    ]


def test_media_is_byte_identical_if_it_spans_several_parts(project, interview):
    content = random.randbytes(BASE_PART_SIZE + 1000)
    factories.create_media_file(interview, content, "audio")

    archive = export_archive(project)

    [row] = parse_csv(archive.read("media.csv"))
    assert archive.read(row["path"]) == content


def test_lost_media_is_reported_and_the_rest_is_exported(project, interview, storage):
    storage.delete_object(factories.create_media_file(interview).original_key)

    archive = export_archive(project)

    assert parse_csv(archive.read("media.csv"))[0]["path"] == ""
    assert "1 file is missing" in archive.read("README.txt").decode()


def test_corrections_table_has_labels_of_old_and_new_answers(project, form, researcher, admin):
    interview = factories.create_interview(form, researcher, {"main_part": "leaf"})
    save_answer_correction(interview, "main_part", "root", admin)
    db.session.commit()

    [row] = export_table(project, "corrections.csv")

    values = pick_values(row, "column", "old_value", "new_value", "corrected_by")
    assert values == ["Main part", "Leaf", "Root", "Rosa Huamán"]


def test_corrections_table_has_labels_of_use_categories(project, researcher, admin):
    category = project.use_categories[0]
    plant = factories.create_plant(project, researcher)
    save_plant_correction(plant, {"use_category_ids": [category.id]}, admin)
    db.session.commit()

    [row] = export_table(project, "corrections.csv")

    assert pick_values(row, "old_value", "new_value") == ["", get_label(category.label, "en")]


def test_positions_table_relates_answers_to_the_recording(project, form, researcher, admin):
    create_full_interview(form, researcher, admin, "INF-001")

    rows = export_table(project, "recording_positions.csv")

    assert ["Remarks", "70.5"] in [pick_values(row, "column", "offset_s") for row in rows]


@pytest.mark.parametrize(
    "path",
    ["interviews/1-plant-uses", "plant_records", "corrections", "media", "recording_positions"],
)
def test_codebook_describes_every_column(project, form, researcher, admin, path):
    create_full_interview(form, researcher, admin, "INF-001")

    archive = export_archive(project)

    entries = parse_csv(archive.read("codebook.csv"))
    columns = {entry["column"] for entry in entries if entry["table"] == path.split("/")[-1]}
    assert columns == set(parse_csv(archive.read(f"{path}.csv"))[0])


def test_codebook_marks_a_deleted_question(project, form, interview):
    factories.publish_version(form, factories.build_definition(factories.QUESTIONS[:-1]))

    entries = export_table(project, "codebook.csv")

    assert [entry["column"] for entry in entries if entry["is_removed"] == "1"] == ["Remarks"]


def test_codebook_follows_the_chosen_language(project, interview):
    entries = export_table(project, "codebook.csv", language="es")

    assert entries[0]["description"] == "Identificador de la entrevista"


def test_archive_of_one_author_has_nothing_from_another(project, form, researcher, admin):
    create_full_interview(form, researcher, admin, "OWN-CODE")
    other = create_full_interview(form, admin, admin, "OTHER-CODE")

    content = read_all_members(export_archive(project, author_id=researcher.id))

    assert "OWN-CODE" in content
    assert "OTHER-CODE" not in content
    assert str(other.id) not in content


def test_archive_has_nothing_from_another_project(project, admin):
    other_form = factories.create_form(factories.create_project(admin))
    other = create_full_interview(other_form, admin, admin, "OTHER-CODE")

    content = read_all_members(export_archive(project))

    assert "OTHER-CODE" not in content
    assert str(other.id) not in content
