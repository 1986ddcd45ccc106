"""Translated names of the question types."""

from flask_babel import gettext

from vereda.forms.definition import QuestionType


def get_type_name(question_type: QuestionType) -> str:
    return {
        "text": gettext("Text"),
        "number": gettext("Number"),
        "single": gettext("Single choice"),
        "multi": gettext("Multiple choice"),
        "date": gettext("Date"),
        "bool": gettext("Yes / no"),
    }[question_type]
