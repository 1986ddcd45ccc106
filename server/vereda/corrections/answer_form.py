"""The form that corrects one answer, built for its question's type."""

from datetime import date
from typing import Any

from flask_babel import gettext
from flask_wtf import FlaskForm
from wtforms import DateField, Field, RadioField, SelectMultipleField, TextAreaField
from wtforms.validators import Optional, ValidationError

from vereda.console.formatting import format_label
from vereda.console.inputs import build_choices, clean_text, limit_length
from vereda.corrections.number_field import NumberField
from vereda.forms.answers import validate_range
from vereda.forms.definition import MAX_TEXT_LENGTH, Question
from vereda.interviews.display import format_number

BOOLEANS_BY_CHOICE = {"yes": True, "no": False}


def describe_number_rules(question: Question) -> str:
    rules = [gettext("Whole numbers only.")] if question["wholeNumber"] else []
    if question["minimum"] is not None:
        rules.append(gettext("At least %(number)s.", number=format_number(question["minimum"])))
    if question["maximum"] is not None:
        rules.append(gettext("At most %(number)s.", number=format_number(question["maximum"])))
    return " ".join(rules)


def create_number_field(question: Question, label: str) -> Field:
    rules = describe_number_rules(question)

    def check_range(_form: FlaskForm, field: NumberField) -> None:
        if field.data is not None and validate_range(question, field.data):
            raise ValidationError(rules)

    return NumberField(label, [check_range], description=rules)


def create_value_field(question: Question) -> Field:
    label = format_label(question["label"])
    options = {option["id"]: format_label(option["label"]) for option in question["options"]}
    no_answer = {"": gettext("No answer")}
    match question["type"]:
        case "text":
            return TextAreaField(label, [limit_length(MAX_TEXT_LENGTH)], filters=[clean_text])
        case "number":
            return create_number_field(question, label)
        case "single":
            return RadioField(label, choices=build_choices(options | no_answer))
        case "multi":
            return SelectMultipleField(label, choices=build_choices(options))
        case "date":
            return DateField(label, [Optional()])
        case "bool":
            labels = {"yes": gettext("Yes"), "no": gettext("No")}
            return RadioField(label, choices=build_choices(labels | no_answer))


def convert_to_field_data(question: Question, value: Any) -> Any:
    if value is None:
        return "" if question["type"] in ("single", "bool") else None
    if question["type"] == "bool":
        return "yes" if value else "no"
    return date.fromisoformat(value) if question["type"] == "date" else value


def convert_to_answer_value(question: Question, field_data: Any) -> Any:
    if field_data in (None, "", []):
        return None
    match question["type"]:
        case "bool":
            return BOOLEANS_BY_CHOICE[field_data]
        case "date":
            return field_data.isoformat()
        case "multi":
            return list(dict.fromkeys(field_data))
        case _:
            return field_data


def create_answer_form(question: Question, current_value: Any) -> FlaskForm:
    class AnswerForm(FlaskForm):
        value = create_value_field(question)

    return AnswerForm(value=convert_to_field_data(question, current_value))
