import pytest

from tests.support.workbooks import build_row, import_rows

SOURCE_ROWS = [
    build_row("text", "code"),
    build_row("integer", "age"),
    build_row("decimal", "area"),
    build_row("date", "day"),
    build_row("select_one parts", "part"),
    build_row("select_multiple parts", "parts"),
    build_row("calculate", "total"),
]
TARGET_ROW_NUMBER = len(SOURCE_ROWS) + 2


def import_condition(expression):
    return import_rows(
        *SOURCE_ROWS, build_row("text", "target", relevant=expression, required="yes")
    )


def format_rule(question):
    rule = question["visibleWhen"]
    texts = ["{questionId} {operator} {value}".format(**item) for item in rule["conditions"]]
    return (" and " if rule["match"] == "all" else " or ").join(texts)


@pytest.mark.parametrize(
    ("expression", "expected_rule"),
    [
        ("${part} = 'leaf'", "part is leaf"),
        ("${part}=‘leaf’", "part is leaf"),
        ('"leaf" != ${part}', "part isNot leaf"),
        ("selected(${part}, 'leaf')", "part is leaf"),
        ("selected(${parts}, 'leaf')", "parts includes leaf"),
        ("not(selected(${parts}, 'leaf'))", "parts isNot leaf"),
        ("not(${parts} != 'leaf')", "parts includes leaf"),
        ("${code} != ''", "code isAnswered None"),
        ("not(${code} = '')", "code isAnswered None"),
        ("count-selected(${parts}) > 0", "parts isAnswered None"),
        ("18 < ${age}", "age greaterThan 18.0"),
        ("${age} >= '18'", "age greaterThan 17"),
        ("${age} <= 18.5", "age lessThan 19"),
        ("${area} >= .5", "area greaterThan 0.5 or area is 0.5"),
        ("${day} >= date('2024-03-01')", "day greaterThan 2024-02-29"),
        (
            "(${age} > 1 and ${age} < 9) AND ${code} = 'A'",
            "age greaterThan 1.0 and age lessThan 9.0 and code is A",
        ),
        ("not(${part} = 'leaf' or ${part} = 'bark')", "part isNot leaf and part isNot bark"),
    ],
)
def test_imports_an_equivalent_condition(expression, expected_rule):
    question = import_condition(expression).questions["target"]

    assert (format_rule(question), question["required"]) == (expected_rule, True)


def test_reports_equality_on_a_multiple_choice_as_includes():
    form = import_condition("${parts} = 'other'")

    assert format_rule(form.questions["target"]) == "parts includes other"
    assert "imported as “includes”" in form.get_report_text(TARGET_ROW_NUMBER)


@pytest.mark.parametrize(
    "expression",
    [
        "${age} + 1 > 5",
        "${age} > ${area}",
        "${total} > 1",
        "${target} = 'a'",
        "${part} = 'seed'",
        "${code} = ''",
        "${code} > 5",
        "not(${age} > 5)",
        "${age} > 1 and (${part} = 'leaf' or ${part} = 'bark')",
        "${day} < today()",
        "${age} > 1e999",
        "${part} = 'leaf",
        pytest.param("not(" * 500 + "${age} = 1" + ")" * 500, id="deep nesting"),
    ],
)
def test_leaves_a_question_optional_when_its_condition_cannot_be_imported(expression):
    form = import_condition(expression)

    question = form.questions["target"]
    assert (question["visibleWhen"], question["required"]) == (None, False)
    assert expression[:100] in form.get_report_text(TARGET_ROW_NUMBER)


def import_group(group_expression, expression=None):
    return import_rows(
        build_row("integer", "age"),
        build_row("begin_group", "adults", relevant=group_expression),
        build_row("select_one parts", "part"),
        build_row("text", "target", relevant=expression, required="yes"),
        build_row("end_group"),
    ).questions["target"]


def test_combines_the_conditions_of_a_group_and_its_question():
    question = import_group("${age} > 17", "${part} != 'leaf'")

    assert format_rule(question) == "age greaterThan 17.0 and part isNot leaf"


def test_omits_a_group_condition_that_the_question_condition_implies():
    question = import_group("${age} > 17", "${part} = 'leaf' or ${part} = 'bark'")

    assert (format_rule(question), question["required"]) == ("part is leaf or part is bark", True)


def test_keeps_the_group_condition_when_the_two_cannot_be_combined():
    question = import_group("${age} > 17", "${age} = 20 or ${age} = 30")

    assert (format_rule(question), question["required"]) == ("age greaterThan 17.0", False)


def test_leaves_a_question_optional_when_its_group_condition_cannot_be_imported():
    assert not import_group("${age} mod 2 = 0")["required"]
