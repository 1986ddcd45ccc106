from datetime import date

import pytest

from tests.support.workbooks import (
    PART_CHOICES,
    ImportedForm,
    build_row,
    build_workbook,
    import_rows,
)
from vereda.spreadsheets.workbook import SpreadsheetError

SURVEY = [
    ["type", "name", "label::English (en)", "relevant"],
    ["select_one parts", "part", "Part", None],
    ["text", "part_other", "Which?", "${part} = 'other'"],
]
SETTINGS = [["form_title", "version"], ["Plant uses", date(2026, 3, 14)]]
SHEETS = {"survey": SURVEY, "choices": PART_CHOICES, "settings": SETTINGS}
LAYOUTS = {
    "reversed columns": lambda rows: [row[::-1] for row in rows],
    "title rows": lambda rows: [["Field form", "2026"], [], *rows],
    "offset table": lambda rows: [[], *([None, *row] for row in rows)],
    "empty rows": lambda rows: [line for row in rows for line in (row, [])],
    "typed headers": lambda rows: [[f"{c.upper().replace('_', ' ')} " for c in rows[0]], *rows[1:]],
}


def import_definition(sheets):
    return ImportedForm(build_workbook(**sheets)).definition


@pytest.mark.parametrize("layout", LAYOUTS)
def test_imports_the_same_definition_from_another_table_layout(layout):
    sheets = {name: LAYOUTS[layout](rows) for name, rows in SHEETS.items()}

    assert import_definition(sheets) == import_definition(SHEETS)


def test_finds_capitalized_sheets_after_an_unrelated_one():
    sheets = {"Notes": [["Read me"]], **{name.title(): rows for name, rows in SHEETS.items()}}

    assert import_definition(sheets) == import_definition(SHEETS)


def test_takes_the_title_from_the_file_name_when_the_form_has_none():
    form = ImportedForm(build_workbook(survey=SURVEY, choices=PART_CHOICES))

    assert form.definition["title"] == {"en": "Garden survey"}
    assert "no title" in form.get_report_text(1, "settings")


@pytest.mark.parametrize(
    ("sheets", "expected_message"),
    [
        ({"Sheet1": SURVEY}, "no sheet named “survey”, only “sheet1”"),
        ({"survey": SURVEY[1:]}, "needs a header row with these columns: name, type"),
        ({"survey": SURVEY[:1]}, "no question that can be imported"),
        ({"survey": SURVEY, "choices": PART_CHOICES[1:]}, "list_name, name"),
        ({"survey": [["type", "name", "Name"], ["text", "a", "b"]]}, "two “Name” columns"),
    ],
)
def test_names_the_cause_when_a_workbook_is_not_an_xlsform(sheets, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        import_definition(sheets)


def test_refuses_a_survey_past_the_question_limit():
    with pytest.raises(SpreadsheetError, match="up to 1000 questions"):
        import_rows(*(build_row("text", f"question_{index}") for index in range(1001)))
