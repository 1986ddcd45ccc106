from tests.support.exports import export_file, export_interview_rows, parse_sheet, pick_values
from tests.support.factories import (
    PLANT_PARTS,
    QUESTIONS,
    build_definition,
    create_form,
    create_interview,
    create_media_file,
    publish_version,
)
from vereda.corrections.service import save_answer_correction
from vereda.database import db

ANSWERS = {
    "code": "INF-014",
    "age": 0,
    "main_part": "bark",
    "parts": ["root", "leaf"],
    "last_use": "2026-02-28",
    "is_healer": False,
}
OPTION_HEADERS = ["Parts used / Leaf", "Parts used / Bark", "Parts used / Root"]


def publish_change(form, question_id, **changes):
    questions = [item | changes if item["id"] == question_id else item for item in QUESTIONS]
    publish_version(form, build_definition(questions))


def export_rows_by_version(form):
    return sorted(export_interview_rows(form), key=lambda row: row["form_version"])


def test_csv_has_a_column_for_each_question_and_option(form, researcher):
    create_interview(form, researcher, ANSWERS)

    [row] = export_interview_rows(form)

    assert list(row.items())[-10:] == [
        ("Informant code", "INF-014"),
        ("Age", "0"),
        ("Main part", "Bark"),
        ("Parts used", "Leaf; Root"),
        ("Parts used / Leaf", "1"),
        ("Parts used / Bark", "0"),
        ("Parts used / Root", "1"),
        ("Last use", "2026-02-28"),
        ("Healer", "0"),
        ("Remarks", ""),
    ]


def test_xlsx_holds_typed_cells(form, researcher):
    create_interview(form, researcher, ANSWERS)

    content = export_file(form.project, "interviews_xlsx", form_id=form.id)

    [row] = parse_sheet(content, "1-plant-uses")
    cells = pick_values(row, "Informant code", "Age", "Last use", "Healer")
    assert [cell.data_type for cell in cells] == ["s", "n", "d", "n"]


def test_option_columns_are_empty_if_the_question_is_unanswered(form, interview):
    assert pick_values(export_interview_rows(form)[0], *OPTION_HEADERS) == ["", "", ""]


def test_deleted_question_keeps_its_column(form, researcher):
    create_interview(form, researcher, {"age": 61})
    publish_version(form, build_definition([item for item in QUESTIONS if item["id"] != "age"]))
    create_interview(form, researcher)

    assert [row["Age"] for row in export_rows_by_version(form)] == ["61", ""]


def test_removed_option_keeps_its_column_and_shifts_no_value(form, researcher):
    create_interview(form, researcher, {"parts": ["leaf"]})
    publish_change(form, "parts", options=PLANT_PARTS[1:])
    create_interview(form, researcher, {"parts": ["root"]})

    rows = export_rows_by_version(form)

    assert [pick_values(row, *OPTION_HEADERS) for row in rows] == [["1", "0", "0"], ["", "0", "1"]]


def test_reworded_question_keeps_one_column_under_its_latest_label(form, researcher):
    create_interview(form, researcher, {"age": 61})
    publish_change(form, "age", label={"en": "Age in years"})
    create_interview(form, researcher, {"age": 40})

    assert [row["Age in years"] for row in export_rows_by_version(form)] == ["61", "40"]


def test_question_gets_a_column_for_each_type_that_it_had(form, researcher):
    create_interview(form, researcher, {"remarks": "often"})
    publish_change(form, "remarks", type="bool")
    create_interview(form, researcher, {"remarks": True})

    rows = export_rows_by_version(form)

    assert [pick_values(row, "Remarks", "Remarks (2)") for row in rows] == [
        ["", "often"],
        ["1", ""],
    ]


def test_headers_are_distinct_if_labels_repeat(project, researcher):
    questions = [{"id": key, "type": "text", "label": {"en": "latitude"}} for key in "ab"]
    form = create_form(project, build_definition(questions))
    create_interview(form, researcher, {"a": "north", "b": "south"}, lat=17.5, lon=1)

    [row] = export_interview_rows(form)

    assert pick_values(row, "latitude", "latitude (2)", "latitude (3)") == [
        "17.5",
        "north",
        "south",
    ]


def test_labels_follow_the_chosen_language(form, researcher):
    options = [{"id": "leaf", "label": {"en": "Leaf", "pt": "Folha"}}]
    publish_change(form, "main_part", label={"en": "Main part", "pt": "Parte"}, options=options)
    create_interview(form, researcher, {"main_part": "leaf"})

    assert export_interview_rows(form, language="pt")[0]["Parte"] == "Folha"


def test_consent_is_exported_with_its_local_time(form, researcher):
    consent = {"audio": True, "photos": False, "location": True, "recordedAt": "2026-03-15T02:00Z"}
    create_interview(form, researcher, consent=consent, utc_offset_minutes=-360)

    [row] = export_interview_rows(form)

    assert {name: value for name, value in row.items() if name.startswith("consent")} == {
        "consent_at": "2026-03-14T20:00:00-06:00",
        "consent_audio": "1",
        "consent_photos": "0",
        "consent_location": "1",
    }


def test_corrected_value_replaces_the_original(form, researcher, admin):
    interview = create_interview(form, researcher, {"age": 16})
    save_answer_correction(interview, "age", 61, admin)
    db.session.commit()

    assert export_interview_rows(form)[0]["Age"] == "61"


def test_media_that_has_not_arrived_is_counted(form, interview):
    media_ids = [str(create_media_file(interview).id), "not arrived"]
    interview.expected_media = [{"id": key, "kind": "photo", "bytes": 1} for key in media_ids]
    db.session.commit()

    [row] = export_interview_rows(form)

    assert pick_values(row, "media_count", "pending_media_count") == ["1", "1"]


def test_other_forms_are_left_out(project, form, interview, researcher):
    create_interview(create_form(project), researcher)

    assert [row["interview_id"] for row in export_interview_rows(form)] == [str(interview.id)]
