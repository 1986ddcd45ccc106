"""Parser for the subset of XPath that conditions and ranges can express."""

import math
from dataclasses import dataclass
from typing import Any

from lark import Lark, LarkError, Token, Transformer_NonRecursive

from vereda.forms.definition import Match

MAX_EXPRESSION_LENGTH = 5_000
# Bounds the depth of the syntax tree, which is converted recursively.
MAX_PARENTHESIS_COUNT = 150
MAX_QUOTED_LENGTH = 300
STRAIGHT_QUOTES = str.maketrans("‘’“”", "''\"\"")
MIRRORED_OPERATORS = {"<": ">", ">": "<", "<=": ">=", ">=": "<=", "=": "=", "!=": "!="}

GRAMMAR = r"""
?disjunction: conjunction ("or"i conjunction)*
?conjunction: comparison ("and"i comparison)*
?comparison: operand (OPERATOR operand)?
?operand: REFERENCE -> reference
    | "." -> current_node
    | SIGNED_NUMBER -> number
    | STRING -> string
    | NAME "(" (disjunction ("," disjunction)*)? ")" -> call
    | "(" disjunction ")"

OPERATOR: "<=" | ">=" | "!=" | "=" | "<" | ">"
REFERENCE: /\$\{[^${}]+\}/
STRING: /'[^']*'/ | /"[^"]*"/
NAME: /[a-zA-Z][a-zA-Z-]*/

%import common.SIGNED_NUMBER
%ignore /\s+/
"""


class UnsupportedExpressionError(Exception):
    """An expression is malformed, or has no equivalent in a form definition."""


@dataclass(frozen=True)
class Reference:
    """`${name}`, or `.` when `name` is None."""

    name: str | None


@dataclass(frozen=True)
class Constant:
    text: str


@dataclass(frozen=True)
class Call:
    name: str
    arguments: list["Expression"]


@dataclass(frozen=True)
class Comparison:
    """If one operand is a constant, it is `right`."""

    left: "Expression"
    operator: str
    right: "Expression"


@dataclass(frozen=True)
class Junction:
    match: Match
    operands: list["Expression"]


Expression = Reference | Constant | Call | Comparison | Junction


class ExpressionBuilder(Transformer_NonRecursive[Token, Expression]):
    """Lark calls the method that has the name of each grammar rule."""

    def disjunction(self, children: list[Expression]) -> Expression:
        return Junction("any", children)

    def conjunction(self, children: list[Expression]) -> Expression:
        return Junction("all", children)

    def comparison(self, children: list[Any]) -> Expression:
        left, operator, right = children
        if isinstance(left, Constant):
            return Comparison(right, MIRRORED_OPERATORS[operator], left)
        return Comparison(left, str(operator), right)

    def reference(self, children: list[Token]) -> Expression:
        return Reference(children[0][2:-1].strip())

    def current_node(self, _: list[Token]) -> Expression:
        return Reference(None)

    def number(self, children: list[Token]) -> Expression:
        return Constant(f"{float(children[0]):.15g}")

    def string(self, children: list[Token]) -> Expression:
        return Constant(children[0][1:-1].strip())

    def call(self, children: list[Any]) -> Expression:
        name, *arguments = children
        if name == "date" and len(arguments) == 1 and isinstance(arguments[0], Constant):
            return arguments[0]
        return Call(name.lower(), arguments)


PARSER = Lark(GRAMMAR, start="disjunction", parser="lalr")


def parse_expression(text: str) -> Expression:
    if len(text) > MAX_EXPRESSION_LENGTH or text.count("(") > MAX_PARENTHESIS_COUNT:
        raise UnsupportedExpressionError("expression exceeds the length or nesting limit")
    try:
        tree = PARSER.parse(text.translate(STRAIGHT_QUOTES))
    except LarkError as error:
        raise UnsupportedExpressionError(f"cannot parse {text!r}") from error
    return ExpressionBuilder().transform(tree)


def abbreviate_expression(text: str) -> str:
    """Return `text` on one line and of bounded length, for quoting in the report."""
    line = " ".join(text.split())
    return line if len(line) <= MAX_QUOTED_LENGTH else f"{line[:MAX_QUOTED_LENGTH]}…"


def parse_number(text: str) -> float:
    try:
        number = float(text)
    except ValueError as error:
        raise UnsupportedExpressionError(f"{text!r} is not a number") from error
    if not math.isfinite(number):
        raise UnsupportedExpressionError(f"{text!r} is not finite")
    return number
