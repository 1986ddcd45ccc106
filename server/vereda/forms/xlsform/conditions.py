"""Conversion of a `relevant` expression to a visibility rule."""

from collections.abc import Mapping

from vereda.forms.definition import Condition, Visibility
from vereda.forms.xlsform.expressions import (
    Call,
    Comparison,
    Constant,
    Expression,
    Junction,
    Reference,
    UnsupportedExpressionError,
    parse_expression,
)
from vereda.forms.xlsform.rules import (
    Source,
    combine_rules,
    create_equality_rule,
    create_inequality_rule,
    create_rule,
    get_equality_operator,
)


class ConditionConverter:
    """Converts one expression. `sources` holds the earlier questions by XLSForm name."""

    def __init__(self, sources: Mapping[str, Source | None]) -> None:
        self._sources = sources
        # `${multi} = 'a'` is true in XLSForm only if 'a' is the sole selection.
        self.has_multi_equality = False

    def convert_text(self, text: str) -> Visibility:
        return self._convert_expression(parse_expression(text))

    def _convert_expression(self, expression: Expression) -> Visibility:
        match expression:
            case Junction(match, operands):
                return combine_rules(match, [self._convert_expression(item) for item in operands])
            case Call("not", [Comparison(Reference() as reference, "=", Constant(""))]):
                return create_rule(self._get_source(reference), "isAnswered", None)
            case Call("not", [operand]):
                return self._negate_rule(self._convert_expression(operand))
            case Call("selected", [Reference() as reference, Constant(text)]):
                return create_equality_rule(self._get_source(reference), text)
            case (
                (Reference() as reference)
                | Comparison(Reference() as reference, "!=", Constant(""))
                | Comparison(
                    Call("string-length" | "count-selected", [Reference() as reference]),
                    ">" | "!=",
                    Constant("0"),
                )
            ):
                return create_rule(self._get_source(reference), "isAnswered", None)
            case Comparison(Reference() as reference, "=" | "!=" as operator, Constant(text)):
                source = self._get_source(reference)
                self.has_multi_equality |= source.question["type"] == "multi"
                rule = create_equality_rule(source, text)
                return rule if operator == "=" else self._negate_rule(rule)
            case Comparison(Reference() as reference, operator, Constant(text)):
                return create_inequality_rule(self._get_source(reference), operator, text)
        raise UnsupportedExpressionError("expression has no equivalent condition")

    def _get_source(self, reference: Reference) -> Source:
        source = self._sources.get(reference.name or "")
        if source is None:
            raise UnsupportedExpressionError(f"{reference.name!r} is not one earlier question")
        return source

    def _negate_rule(self, rule: Visibility) -> Visibility:
        conditions = [self._negate_condition(condition) for condition in rule["conditions"]]
        return {"match": "any" if rule["match"] == "all" else "all", "conditions": conditions}

    def _negate_condition(self, condition: Condition) -> Condition:
        if condition["operator"] in ("is", "includes"):
            return {**condition, "operator": "isNot"}
        if condition["operator"] != "isNot":
            # The opposite operator would be false, not true, for an unanswered question.
            raise UnsupportedExpressionError(f"{condition['operator']} has no negation")
        questions = (source.question for source in self._sources.values() if source)
        question = next(item for item in questions if item["id"] == condition["questionId"])
        return {**condition, "operator": get_equality_operator(question)}
