"""Conversion of the survey sheet to a list of questions."""

import json

from flask_babel import gettext

from vereda.forms.definition import (
    MAX_DEFINITION_BYTES,
    MAX_QUESTION_COUNT,
    Question,
    create_question,
)
from vereda.forms.xlsform.choices import OTHER_NAME, ChoiceSheet
from vereda.forms.xlsform.columns import report_unused_cells, report_unused_columns
from vereda.forms.xlsform.groups import Group, GroupTracker, join_texts
from vereda.forms.xlsform.identifiers import IdAllocator
from vereda.forms.xlsform.questions import convert_question
from vereda.forms.xlsform.relevance import Relevance, apply_relevance, extend_relevance
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.row_types import RowType, get_omission_reason, parse_row_type
from vereda.forms.xlsform.rules import Source, create_equality_rule
from vereda.forms.xlsform.tables import Record, Table
from vereda.forms.xlsform.texts import TextReader
from vereda.spreadsheets.workbook import SpreadsheetError

SURVEY_COLUMNS = {"type", "name", "required", "relevant", "constraint", "disabled"}
SPECIFY_LABEL = {"es": "Especifique", "en": "Please specify", "pt": "Especifique"}


class SurveyConverter:
    def __init__(self, table: Table, choices: ChoiceSheet, language: str, report: Report) -> None:
        self._table = table
        self._choices = choices
        self._report = report
        self._labels = TextReader(table, "label", language, report)
        self._hints = TextReader(table, "hint", language, report)
        self._groups = GroupTracker(report)
        self._ids = IdAllocator(report)
        self._questions: list[Question] = []
        self._byte_count = 0
        # None marks a name that conditions cannot use.
        self._sources: dict[str, Source | None] = {}

    def convert_rows(self) -> list[Question]:
        used_columns = SURVEY_COLUMNS | self._labels.columns | self._hints.columns
        report_unused_columns(self._table, used_columns, self._report)
        for record in self._table.records:
            self._convert_row(record, parse_row_type(record.get_text("type")))
        self._groups.finish_survey()
        return self._questions

    def _convert_row(self, record: Record, row_type: RowType) -> None:
        keyword = row_type.keyword
        if record.get_flag("disabled"):
            self._report.add_omission(record, gettext("The row is disabled."))
        elif keyword in ("end_group", "end_repeat"):
            self._groups.close_group(record)
        elif keyword in ("begin_group", "begin_repeat"):
            report_unused_cells(record, keyword, self._report)
            label = self._labels.read_text_map(record)
            is_repeat = keyword == "begin_repeat"
            self._groups.open_group(Group(record, label, is_repeat, self._read_relevance(record)))
            if hint := self._hints.read_text_map(record):
                self._groups.add_group_hint(record, hint)
        elif keyword == "note":
            report_unused_cells(record, keyword, self._report)
            texts = [self._labels.read_text_map(record), self._hints.read_text_map(record)]
            self._groups.add_note(record, join_texts([text for text in texts if text], "\n"))
        elif reason := get_omission_reason(record, keyword):
            self._report.add_omission(record, reason)
        else:
            self._convert_question_row(record, row_type)

    def _read_relevance(self, record: Record) -> Relevance:
        return extend_relevance(self._groups.get_relevance(), record, self._sources, self._report)

    def _convert_question_row(self, record: Record, row_type: RowType) -> None:
        question_id = self._ids.allocate_id(record, record.name)
        label = self._labels.read_label(record, question_id)
        source = convert_question(record, row_type, question_id, label, self._choices, self._report)
        question = source.question
        question["hint"] = self._hints.read_text_map(record) or None
        apply_relevance(question, self._read_relevance(record), record, self._report)
        report_unused_cells(record, row_type.keyword, self._report)
        self._append_question(record, question)
        # Answers typed in place of a list or a time cannot be compared with the original values.
        is_comparable = row_type.keyword != "datetime" and (
            question["type"] != "text" or row_type.keyword in ("text", "barcode")
        )
        is_usable = is_comparable and record.name not in self._sources
        self._sources[record.name] = source if is_usable else None
        if row_type.has_other and question["options"]:
            self._append_other_question(record, source)

    def _append_other_question(self, record: Record, source: Source) -> None:
        question_id = self._ids.allocate_id(record, f"{source.question['id']}_other")
        question = create_question(question_id, "text", SPECIFY_LABEL)
        question["visibleWhen"] = create_equality_rule(source, OTHER_NAME)
        self._append_question(record, question)
        reason = gettext("“or_other” became an “Other” option and a text question after it.")
        self._report.add_change(record, reason)

    def _append_question(self, record: Record, question: Question) -> None:
        question["section"] = self._groups.add_question(record, question["id"])
        self._questions.append(question)
        question["order"] = len(self._questions)
        if len(self._questions) > MAX_QUESTION_COUNT:
            raise SpreadsheetError(
                gettext("A form can hold up to %(count)d questions.", count=MAX_QUESTION_COUNT)
            )
        self._byte_count += len(json.dumps(question, ensure_ascii=False).encode())
        if self._byte_count > MAX_DEFINITION_BYTES:
            raise SpreadsheetError(
                gettext("The form is too large for phones. Split it or shorten its choice lists.")
            )
