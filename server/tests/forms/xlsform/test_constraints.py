import pytest

from tests.support.workbooks import build_row, import_rows


def import_range(row_type, **cells):
    form = import_rows(build_row(row_type, "size", **cells))
    question = form.questions["size"]
    return (
        question["minimum"],
        question["maximum"],
        question["wholeNumber"],
    ), form.get_report_text(2)


@pytest.mark.parametrize(
    ("row_type", "constraint", "expected_range"),
    [
        ("integer", ". >= 0 and . <= 120", (0, 120, True)),
        ("integer", ".>0 and .<10", (1, 9, True)),
        ("integer", "-5 <= ${size}", (-5, None, True)),
        ("decimal", ". <= 2.5", (None, 2.5, False)),
    ],
)
def test_imports_bounds_as_an_equivalent_range(row_type, constraint, expected_range):
    assert import_range(row_type, constraint=constraint) == (expected_range, "")


def test_reports_a_strict_decimal_bound_that_becomes_inclusive():
    number_range, report_text = import_range("decimal", constraint=". > 0")

    assert number_range == (0, None, False)
    assert "equal to the limit" in report_text


@pytest.mark.parametrize(
    ("row_type", "constraint"),
    [
        ("decimal", ". >= 0 or . = -99"),
        ("decimal", ". <= ${total}"),
        ("decimal", ". > 9 and . < 1"),
        ("text", "regex(., '[0-9]+')"),
        ("text", ". > 1"),
    ],
)
def test_reports_a_constraint_that_is_not_a_range(row_type, constraint):
    number_range, report_text = import_range(row_type, constraint=constraint)

    assert number_range == (None, None, False)
    assert constraint in report_text


@pytest.mark.parametrize(
    ("parameters", "expected_range"),
    [(None, (1, 10, True)), ("start=0; end=5; step=0.5", (0, 5, False))],
)
def test_takes_the_limits_of_a_range_question_from_its_parameters(parameters, expected_range):
    assert import_range("range", parameters=parameters)[0] == expected_range
