import pytest

from tests.support.workbooks import build_row, import_rows
from vereda.forms.labels import get_label
from vereda.spreadsheets.workbook import SpreadsheetError

END_GROUP = build_row("end_group")


def list_headings(form):
    return [get_label(question["section"], "en") for question in form.questions.values()]


def test_shows_the_path_of_nested_groups_as_headings():
    form = import_rows(
        build_row("begin group", "garden"),
        build_row("text", "a"),
        build_row("text", "b"),
        build_row("begin_group", "trees"),
        build_row("text", "c"),
        END_GROUP,
        build_row("text", "d"),
        END_GROUP,
        build_row("text", "e"),
    )

    assert list_headings(form) == ["Garden", "", "Garden › Trees", "Garden", "Other questions"]


def test_shows_a_note_under_the_heading_of_the_next_question():
    form = import_rows(
        build_row("begin_group", "garden"),
        build_row("note", "welcome"),
        build_row("text", "a"),
        END_GROUP,
    )

    assert list_headings(form) == ["Garden\nWelcome"]
    assert form.get_report_text(3) == "changed: The note was imported as a heading."


@pytest.mark.parametrize(
    "rows",
    [
        [build_row("note", "thanks")],
        [build_row("note", "stop", relevant="${a} = 'no'"), build_row("text", "b")],
    ],
    ids=["last row", "conditional"],
)
def test_reports_a_note_that_cannot_be_a_heading(rows):
    form = import_rows(build_row("text", "a"), *rows)

    assert not any(list_headings(form))
    assert form.get_report_text(3).startswith("omitted")


def test_does_not_carry_the_last_note_of_a_repeat_out_of_it():
    form = import_rows(
        build_row("begin_repeat", "story"),
        build_row("text", "a"),
        build_row("note", "another"),
        build_row("end_repeat"),
        build_row("text", "b"),
    )

    assert list_headings(form) == ["Story", "Other questions"]
    assert form.get_report_text(4).startswith("omitted")


def test_imports_the_questions_of_a_repeat_once_and_reports_each_row():
    form = import_rows(
        build_row("begin_repeat", "story"), build_row("text", "a"), build_row("end_repeat")
    )

    assert list(form.questions) == ["a"]
    assert "Repeats are not supported" in form.get_report_text(2)
    assert "asked only once" in form.get_report_text(3)


@pytest.mark.parametrize(
    ("rows", "expected_message"),
    [
        ([END_GROUP], "Row 3 ends a group that never began"),
        ([build_row("begin_group", "garden")], "begins in row 3 never ends"),
    ],
)
def test_names_the_row_of_an_unbalanced_group(rows, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        import_rows(build_row("text", "a"), *rows)


def test_refuses_groups_nested_past_the_depth_limit():
    with pytest.raises(SpreadsheetError, match="more than 30 groups"):
        import_rows(build_row("text", "a"), *[build_row("begin_group", "garden")] * 31)


def test_imports_every_question_of_a_600_row_form_with_nested_groups():
    rows = []
    for index in range(60):
        condition = f"selected(${{parts_{index}}}, 'leaf')"
        rows += [
            build_row("begin_group", f"outer_{index}"),
            build_row("select_multiple parts", f"parts_{index}"),
            build_row("begin_group", f"inner_{index}", relevant=condition),
            *(build_row("integer", f"count_{index}_{n}", constraint=". > 0") for n in range(5)),
            END_GROUP,
            END_GROUP,
        ]

    form = import_rows(*rows)

    assert (len(rows), len(form.questions), form.report_entries) == (600, 360, [])
