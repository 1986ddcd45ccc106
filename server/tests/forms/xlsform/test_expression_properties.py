"""Property-based tests of the expression parser and of the conversion to conditions."""

import operator
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.factories import build_definition
from vereda.forms.definition import create_question
from vereda.forms.skip_logic import evaluate_visibility
from vereda.forms.xlsform.conditions import ConditionConverter
from vereda.forms.xlsform.constraints import apply_constraint
from vereda.forms.xlsform.expressions import UnsupportedExpressionError
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.rules import Source
from vereda.forms.xlsform.tables import Record

QUESTIONS = [
    *build_definition()["questions"],
    create_question("count", "number", {}) | {"wholeNumber": True},
]
SOURCES = {
    question["id"]: Source(question, {item["id"]: [item["id"]] for item in question["options"]})
    for question in QUESTIONS
}
COMPARATORS = {
    "=": operator.eq,
    "!=": operator.ne,
    "<": operator.lt,
    "<=": operator.le,
    ">": operator.gt,
    ">=": operator.ge,
}

operands = st.sampled_from(
    [
        *(f"${{{name}}}" for name in SOURCES),
        ".",
        "''",
        "'leaf'",
        "'nan'",
        "0",
        "-1.5",
        "1e308",
        "1e999",
        "'0001-01-01'",
        "date('2024-02-29')",
        "today()",
    ]
)
expressions = st.recursive(
    operands,
    lambda inner: st.one_of(
        st.builds("{} {} {}".format, inner, st.sampled_from([*COMPARATORS, "and", "or"]), inner),
        st.builds("{}({})".format, st.sampled_from(["", "not", "date", "string-length"]), inner),
        st.builds("selected({}, {})".format, inner, inner),
    ),
    max_leaves=8,
)
texts = st.one_of(expressions, st.text(), st.text("${}()'\".,=<>! -e01andor"))


def build_comparison(name, symbol, number):
    """Return an expression and its XPath meaning, in which no answer compares as NaN."""
    compare = COMPARATORS[symbol]
    return f"${{{name}}} {symbol} {number}", lambda answers: compare(
        answers.get(name, float("nan")), number
    )


def build_junction(keyword, items):
    combine = all if keyword == "and" else any
    text = f" {keyword} ".join(f"({text})" for text, _ in items)
    return text, lambda answers: combine(evaluate(answers) for _, evaluate in items)


def build_negation(item):
    text, evaluate = item
    return f"not({text})", lambda answers: not evaluate(answers)


numbers = st.sampled_from([-1, 0, 0.5, 1, 2])
evaluated_expressions = st.recursive(
    st.builds(
        build_comparison,
        st.sampled_from(["age", "count"]),
        st.sampled_from(list(COMPARATORS)),
        numbers,
    ),
    lambda inner: st.one_of(
        st.builds(build_negation, inner),
        st.builds(
            build_junction, st.sampled_from(["and", "or"]), st.lists(inner, min_size=2, max_size=3)
        ),
    ),
    max_leaves=4,
)
answer_sets = st.fixed_dictionaries({}, optional={"age": numbers, "count": st.integers(-2, 3)})
property_settings = settings(max_examples=500, deadline=None, database=None)


@property_settings
@given(texts)
def test_any_text_is_unsupported_or_yields_a_rule_that_the_schema_accepts(text):
    with suppress(UnsupportedExpressionError):
        rule = ConditionConverter(SOURCES).convert_text(text)
        target = create_question("target", "text", {}) | {"visibleWhen": rule}

        assert build_definition([*QUESTIONS, target])["questions"][-1]["visibleWhen"] == rule


@property_settings
@given(texts.filter(bool), st.booleans())
def test_any_constraint_is_reported_or_sets_a_bound(text, is_whole_number):
    question = create_question("age", "number", {}) | {"wholeNumber": is_whole_number}
    report = Report()

    apply_constraint(question, Record("survey", 2, {"name": "age", "constraint": text}), report)

    assert report.list_entries() or (question["minimum"], question["maximum"]) != (None, None)


@property_settings
@given(evaluated_expressions, answer_sets)
def test_an_imported_rule_has_the_meaning_of_its_expression(expression, answers):
    text, evaluate = expression
    with suppress(UnsupportedExpressionError):
        rule = ConditionConverter(SOURCES).convert_text(text)

        assert evaluate_visibility(rule, answers) == evaluate(answers)
