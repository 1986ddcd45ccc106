"""Schemas of a form definition. Loaded data keeps the camelCase keys of the wire format."""
# ruff: noqa: N815

from collections import Counter
from collections.abc import Iterable
from typing import Any, get_args

from marshmallow import Schema, ValidationError, fields, post_load, validates_schema
from marshmallow.validate import And, Length, OneOf

from vereda.forms.definition import (
    CHOICE_TYPES,
    INFORMANT_CODE_TYPES,
    MAX_CONDITION_COUNT,
    MAX_ID_LENGTH,
    MAX_OPTION_COUNT,
    MAX_QUESTION_COUNT,
    MAX_TEXT_LENGTH,
    QUESTION_TYPES,
    Condition,
    FormDefinition,
    Match,
    Operator,
    Question,
    TextMap,
    get_conditions,
    index_questions,
)
from vereda.forms.skip_logic import is_intact_condition
from vereda.text import sanitize_text


def validate_storable_text(text: str) -> None:
    if sanitize_text(text) != text:
        raise ValidationError("Must not contain control characters or lone surrogates.")


ID_VALIDATORS = And(Length(min=1, max=MAX_ID_LENGTH), validate_storable_text)
TEXT_LENGTH = Length(max=MAX_TEXT_LENGTH)


class BoundedList(fields.List[Any]):
    """A list whose length is checked before any item is deserialized."""

    def __init__(
        self, item: type[Schema] | fields.Field[Any], length: Length, **kwargs: Any
    ) -> None:
        item_field = item if isinstance(item, fields.Field) else fields.Nested(item)
        super().__init__(item_field, validate=length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate(value)
        return super()._deserialize(value, attr, data, **kwargs)


class TextMapSchema(Schema):
    es = fields.String(validate=TEXT_LENGTH)
    en = fields.String(validate=TEXT_LENGTH)
    pt = fields.String(validate=TEXT_LENGTH)

    @post_load
    def remove_blank_texts(self, text_map: TextMap, **_: Any) -> TextMap:
        texts = {language: sanitize_text(text).strip() for language, text in text_map.items()}
        return {language: text for language, text in texts.items() if text}


class OptionSchema(Schema):
    id = fields.String(required=True, validate=ID_VALIDATORS)
    label = fields.Nested(TextMapSchema, required=True)


class ConditionSchema(Schema):
    questionId = fields.String(required=True, validate=ID_VALIDATORS)
    operator = fields.String(required=True, validate=OneOf(get_args(Operator)))
    value = fields.Raw(load_default=None)

    @post_load
    def normalize_value(self, condition: Condition, **_: Any) -> Condition:
        if condition["operator"] == "isAnswered":
            condition["value"] = None
        elif isinstance(condition["value"], str):
            condition["value"] = sanitize_text(condition["value"]).strip() or None
        return condition


class VisibilitySchema(Schema):
    match = fields.String(required=True, validate=OneOf(get_args(Match)))
    conditions = BoundedList(ConditionSchema, Length(1, MAX_CONDITION_COUNT), required=True)


class QuestionSchema(Schema):
    id = fields.String(required=True, validate=ID_VALIDATORS)
    type = fields.String(required=True, validate=OneOf(QUESTION_TYPES))
    label = fields.Nested(TextMapSchema, required=True)
    required = fields.Boolean(load_default=False)
    options = BoundedList(OptionSchema, Length(max=MAX_OPTION_COUNT), load_default=list)
    order = fields.Integer(load_default=0)
    hint = fields.Nested(TextMapSchema, load_default=None)
    section = fields.Nested(TextMapSchema, load_default=None)
    minimum = fields.Float(load_default=None)
    maximum = fields.Float(load_default=None)
    wholeNumber = fields.Boolean(load_default=False)
    visibleWhen = fields.Nested(VisibilitySchema, load_default=None)

    @validates_schema
    def validate_option_ids(self, question: Question, **_: Any) -> None:
        validate_unique_ids((option["id"] for option in question["options"]), "options")

    @post_load
    def clear_unused_fields(self, question: Question, **_: Any) -> Question:
        question["hint"] = question["hint"] or None
        question["section"] = question["section"] or None
        if question["type"] not in CHOICE_TYPES:
            question["options"] = []
        if question["type"] != "number":
            question.update({"minimum": None, "maximum": None, "wholeNumber": False})
        return question


class FormDefinitionSchema(Schema):
    """Checks structure and references. A draft that is merely incomplete is valid."""

    title = fields.Nested(TextMapSchema, required=True)
    informantQuestionId = fields.String(load_default=None)
    consentText = fields.Nested(TextMapSchema, load_default=None)
    questions = BoundedList(QuestionSchema, Length(max=MAX_QUESTION_COUNT), required=True)

    @validates_schema
    def validate_question_ids(self, definition: FormDefinition, **_: Any) -> None:
        validate_unique_ids((question["id"] for question in definition["questions"]), "questions")

    @validates_schema
    def validate_informant_question(self, definition: FormDefinition, **_: Any) -> None:
        question_id = definition["informantQuestionId"]
        if question_id is None:
            return
        question = index_questions(definition).get(question_id)
        if question is None or question["type"] not in INFORMANT_CODE_TYPES:
            message = f"{question_id!r} is not the id of a text or number question."
            raise ValidationError(message, "informantQuestionId")

    @validates_schema
    def validate_conditions(self, definition: FormDefinition, **_: Any) -> None:
        earlier_questions: dict[str, Question] = {}
        for question in definition["questions"]:
            for condition in get_conditions(question):
                source_question = earlier_questions.get(condition["questionId"])
                if source_question is None or not is_intact_condition(condition, source_question):
                    message = f"A condition of {question['id']!r} matches no earlier question."
                    raise ValidationError(message, "questions")
            earlier_questions[question["id"]] = question

    @post_load
    def normalize_definition(self, definition: FormDefinition, **_: Any) -> FormDefinition:
        definition["consentText"] = definition["consentText"] or None
        for order, question in enumerate(definition["questions"], start=1):
            question["order"] = order
        return definition


class FormSchema(FormDefinitionSchema):
    """A published version, as phones download it."""

    id = fields.String(required=True)
    projectId = fields.String(required=True)
    version = fields.Integer(required=True)


class DraftUpdateSchema(Schema):
    revision = fields.Integer(required=True, strict=True)
    definition = fields.Nested(FormDefinitionSchema, required=True)


def validate_unique_ids(ids: Iterable[str], field_name: str) -> None:
    for item_id, count in Counter(ids).items():
        if count > 1:
            raise ValidationError(f"The id {item_id!r} occurs {count} times.", field_name)
