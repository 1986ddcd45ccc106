import pytest

from tests.support.workbooks import build_row, import_rows


@pytest.mark.parametrize(
    ("row_type", "expected_type"),
    [
        ("text", "text"),
        (" Text ", "text"),
        ("integer", "number"),
        ("decimal", "number"),
        ("date", "date"),
        ("select_one parts", "single"),
        ("select one  Parts", "single"),
        ("select_multiple parts", "multi"),
    ],
)
def test_imports_a_supported_type_without_a_report_entry(row_type, expected_type):
    form = import_rows(build_row(row_type, "answer"))

    assert form.questions["answer"]["type"] == expected_type
    assert form.get_report_text(2) == ""


@pytest.mark.parametrize(
    ("row_type", "expected_type"),
    [
        ("range", "number"),
        ("acknowledge", "bool"),
        ("dateTime", "date"),
        ("time", "text"),
        ("rank parts", "multi"),
        ("select_one_from_file villages.csv", "text"),
        ("select_one missing_list", "text"),
    ],
)
def test_reports_a_type_that_it_replaces(row_type, expected_type):
    form = import_rows(build_row(row_type, "answer"))

    assert form.questions["answer"]["type"] == expected_type
    assert form.get_report_text(2).startswith("changed")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (build_row("start", "start"), "Vereda records the time"),
        (build_row("geopoint", "site"), "Location question"),
        (build_row("image", "picture"), "Media question"),
        (build_row("photo", "picture"), "Media question"),
        (build_row("video", "clip"), "Media question"),
        (build_row("calculate", "total"), "Calculations"),
        ({"type": "integer", "name": "total", "calculation": "1 + 1"}, "Calculations"),
        (build_row("txet", "typo"), "The type “txet”"),
        (build_row("", "untyped"), "The row has no type"),
        (build_row("text", "fixed", read_only="yes"), "A read-only question"),
        (build_row("text", "old", disabled="yes"), "The row is disabled"),
    ],
)
def test_reports_a_row_that_it_leaves_out(row, expected_reason):
    form = import_rows(build_row("text", "code"), row)

    assert list(form.questions) == ["code"]
    assert form.get_report_text(3).startswith(f"omitted: {expected_reason}")


@pytest.mark.parametrize(
    ("value", "is_required"),
    [
        ("yes", True),
        ("TRUE", True),
        ("true()", True),
        (True, True),
        ("Sí", True),
        (False, False),
        ("no", False),
    ],
)
def test_reads_each_spelling_of_required(value, is_required):
    form = import_rows(build_row("text", "code", required=value))

    assert (form.questions["code"]["required"], form.get_report_text(2)) == (is_required, "")


def test_makes_a_conditionally_required_question_optional():
    form = import_rows(build_row("text", "code", required="${age} > 18"))

    assert not form.questions["code"]["required"]
    assert "so it is optional" in form.get_report_text(2)


def test_gives_a_repeated_question_name_a_new_id():
    form = import_rows(build_row("text", "code"), build_row("date", "code"))

    assert list(form.questions) == ["code", "code_2"]
    assert "stored as “code_2”" in form.get_report_text(3)


def test_reports_cells_that_it_does_not_use():
    form = import_rows(build_row("text", "code", default="A1", appearance="multiline"))

    assert form.get_report_text(2) == "changed: These cells were left out: appearance, default."


def test_reports_an_unknown_column_on_the_header_row():
    form = import_rows(build_row("text", "code", relevent="${age} > 1"))

    assert form.get_report_text(1) == "changed: The “relevent” column was left out."
