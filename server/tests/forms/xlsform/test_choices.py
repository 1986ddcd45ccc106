import pytest

from tests.support.workbooks import PART_CHOICES, build_row, import_rows
from vereda.spreadsheets.workbook import SpreadsheetError


def import_list(choices, *extra_rows, row_type="select_one items"):
    rows = [PART_CHOICES[0], *(["items", name, label] for name, label in choices)]
    return import_rows(build_row(row_type, "item"), *extra_rows, choices=rows)


def list_option_ids(form):
    return [option["id"] for option in form.questions["item"]["options"]]


def list_condition_values(question):
    return [condition["value"] for condition in question["visibleWhen"]["conditions"]]


def test_matches_numeric_choice_names_in_conditions():
    form = import_list(
        [(1, "Leaf"), (2.0, "Bark")], build_row("text", "why", relevant="${item} = 2")
    )

    assert list_option_ids(form) == ["1", "2"]
    assert list_condition_values(form.questions["why"]) == ["2"]


def test_keeps_and_reports_choices_that_share_a_name():
    form = import_list([("a", "Leaf"), ("a", "Bark")])

    assert list_option_ids(form) == ["a", "a_2"]
    assert "repeated" in form.get_report_text(3, "choices")


def test_applies_a_condition_to_every_choice_that_shares_its_name():
    form = import_list(
        [("a", "Leaf"), ("a", "Bark")], build_row("text", "why", relevant="${item}='a'")
    )

    assert form.questions["why"]["visibleWhen"]["match"] == "any"
    assert list_condition_values(form.questions["why"]) == ["a", "a_2"]


def test_turns_a_yes_no_list_into_a_boolean_question():
    form = import_list([(1, "Yes"), (0, "No")], build_row("text", "why", relevant="${item} = '0'"))

    assert form.questions["item"]["type"] == "bool"
    assert list_condition_values(form.questions["why"]) == [False]


def test_keeps_a_two_choice_list_whose_labels_say_more_than_yes_and_no():
    form = import_list([("yes", "Yes, every year"), ("no", "No")])

    assert list_option_ids(form) == ["yes", "no"]


def test_expands_or_other_to_an_option_and_a_conditional_question():
    form = import_list([("leaf", "Leaf")], row_type="select_multiple items or_other")

    assert list_option_ids(form) == ["leaf", "other"]
    assert list_condition_values(form.questions["item_other"]) == ["other"]


def test_reports_a_list_that_no_question_uses():
    form = import_rows(build_row("text", "code"))

    assert "No imported question uses the list “parts”" in form.get_report_text(2, "choices")


def test_imports_a_list_at_the_option_limit():
    assert len(list_option_ids(import_list((n, f"Plant {n}") for n in range(2000)))) == 2000


def test_refuses_a_list_past_the_option_limit():
    with pytest.raises(SpreadsheetError, match="more than 2000 choices"):
        import_list((n, f"Plant {n}") for n in range(2001))


def test_refuses_a_form_whose_repeated_lists_exceed_the_size_limit():
    rows = [build_row("select_one items", f"item_{n}") for n in range(100)]

    with pytest.raises(SpreadsheetError, match="too large for phones"):
        import_list(((n, "Plant " * 200) for n in range(100)), *rows)


def test_reports_joining_lists_whose_names_differ_only_in_accents():
    choices = [PART_CHOICES[0], ["año", "first", "First"], ["ano", "second", "Second"]]

    form = import_rows(build_row("select_one año", "item"), choices=choices)

    assert "joined the list “año”" in form.get_report_text(3, "choices")
