"""The columns of a form's questions, merged across its published versions."""

from dataclasses import dataclass, field
from datetime import date
from typing import Any, cast

from sqlalchemy import select

from vereda.database import db
from vereda.exports.names import join_labels, shorten_label
from vereda.forms.definition import QUESTION_TYPES, Question, QuestionType
from vereda.forms.labels import get_label
from vereda.forms.models import Form, FormVersion
from vereda.spreadsheets.tables import CellValue
from vereda.unique_names import UniqueNames


@dataclass
class Entry:
    """A question or an option, under its latest wording."""

    id: str
    # Every wording, newest first.
    labels: list[str] = field(default_factory=list)
    versions: set[int] = field(default_factory=set)
    # None for an option of a single choice, which has no column.
    header: str | None = None

    def add_version(self, version: int, label: str) -> None:
        self.versions.add(version)
        if label not in self.labels:
            self.labels.append(label)


@dataclass
class QuestionEntry(Entry):
    type: QuestionType = "text"
    options: dict[str, Entry] = field(default_factory=dict)
    # The text of each option in a cell, unique within the question.
    option_texts: dict[str, str] = field(default_factory=dict)

    def list_headers(self) -> list[str]:
        return [entry.header for entry in (self, *self.options.values()) if entry.header]

    def convert_answer(self, value: Any) -> CellValue:
        if value is None:
            return None
        match self.type:
            case "single":
                return self.option_texts[value]
            case "multi":
                return join_labels(self.option_texts, value)
            case "date":
                return date.fromisoformat(value)
            case _:
                return cast(CellValue, value)

    def build_cells(self, value: Any, version: int) -> list[CellValue]:
        """Return a cell for each header. An option that `version` did not offer is empty, not 0."""
        value = value if version in self.versions else None
        cells = [self.convert_answer(value)]
        if self.type == "multi":
            cells += [
                option.id in value if value and version in option.versions else None
                for option in self.options.values()
            ]
        return cells


class FormLayout:
    """The current version's questions in order, then those that only earlier versions have.

    A question whose type changed gets a column for each type.
    """

    def __init__(self, form: Form, language: str, reserved_headers: list[str]) -> None:
        self.form = form
        self.language = language
        self.questions: dict[tuple[str, QuestionType], QuestionEntry] = {}
        query = select(FormVersion.version, FormVersion.definition).filter_by(form_id=form.id)
        query = query.order_by(FormVersion.version.desc()).execution_options(yield_per=1)
        for version, definition in db.session.execute(query):
            for question in definition["questions"]:
                self.add_question(question, version)
        self.assign_headers(UniqueNames(*reserved_headers))

    def add_question(self, question: Question, version: int) -> None:
        entry = self.questions.setdefault(
            (question["id"], question["type"]), QuestionEntry(question["id"], type=question["type"])
        )
        entry.add_version(version, get_label(question["label"], self.language) or entry.id)
        for option in question["options"]:
            option_entry = entry.options.setdefault(option["id"], Entry(option["id"]))
            label = get_label(option["label"], self.language) or option["id"]
            option_entry.add_version(version, label)

    def assign_headers(self, headers: UniqueNames) -> None:
        for question in self.questions.values():
            question.header = headers.reserve_name(shorten_label(question.labels[0]))
            option_texts = UniqueNames()
            for option in question.options.values():
                text = option_texts.reserve_name(option.labels[0])
                question.option_texts[option.id] = text
                if question.type == "multi":
                    header = f"{question.header} / {shorten_label(text)}"
                    option.header = headers.reserve_name(header)

    def get_question(self, question_id: str, version: int) -> QuestionEntry:
        entries = (self.questions.get((question_id, type_name)) for type_name in QUESTION_TYPES)
        return next(entry for entry in entries if entry and version in entry.versions)

    def list_headers(self) -> list[str]:
        return [header for entry in self.questions.values() for header in entry.list_headers()]

    def build_cells(self, answers: dict[str, Any], version: int) -> list[CellValue]:
        return [
            cell
            for entry in self.questions.values()
            for cell in entry.build_cells(answers.get(entry.id), version)
        ]
