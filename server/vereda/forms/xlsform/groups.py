"""Conversion of nested groups, repeats and notes to flat section headings."""

from dataclasses import dataclass

from flask_babel import gettext

from vereda.forms.definition import LANGUAGES, MAX_TEXT_LENGTH, TextMap
from vereda.forms.labels import get_label
from vereda.forms.xlsform.relevance import Relevance
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record
from vereda.spreadsheets.workbook import SpreadsheetError

MAX_GROUP_DEPTH = 30
UNGROUPED_HEADING = {"es": "Otras preguntas", "en": "Other questions", "pt": "Outras perguntas"}


@dataclass(eq=False)
class Group:
    record: Record
    label: TextMap
    is_repeat: bool
    relevance: Relevance
    has_questions: bool = False


class GroupTracker:
    """Follows the open groups, and the notes that wait for a question to stand above."""

    def __init__(self, report: Report) -> None:
        self._open_groups: list[Group] = []
        self._report = report
        self._heading_groups: list[Group] = []
        self._notes: list[tuple[Record, TextMap]] = []

    def get_relevance(self) -> Relevance:
        return self._open_groups[-1].relevance if self._open_groups else Relevance()

    def open_group(self, group: Group) -> None:
        if len(self._open_groups) == MAX_GROUP_DEPTH:
            message = gettext(
                "Row %(row)d is inside more than %(count)d groups. Check the end_group rows.",
                row=group.record.row_number,
                count=MAX_GROUP_DEPTH,
            )
            raise SpreadsheetError(message)
        self._open_groups.append(group)
        if group.is_repeat:
            reason = gettext("Repeats are not supported, so its questions are asked once.")
            self._report.add_change(group.record, reason)

    def close_group(self, record: Record) -> None:
        if not self._open_groups:
            message = gettext("Row %(row)d ends a group that never began.", row=record.row_number)
            raise SpreadsheetError(message)
        group = self._open_groups.pop()
        if not group.has_questions:
            self._report.add_omission(group.record, gettext("It holds no imported question."))
        if group.is_repeat or group.record.has_condition:
            self._discard_notes_from(group.record.row_number)

    def add_group_hint(self, record: Record, hint: TextMap) -> None:
        self._notes.append((record, hint))

    def add_note(self, record: Record, text: TextMap) -> None:
        if record.has_condition:
            self._report.add_omission(record, gettext("A note cannot depend on a condition."))
        elif not text:
            self._report.add_omission(record, gettext("The note has no text."))
        else:
            self._notes.append((record, text))
            self._report.add_change(record, gettext("The note was imported as a heading."))

    def add_question(self, record: Record, question_id: str) -> TextMap | None:
        """Register a question in the open groups and return the heading to show above it."""
        for group in self._open_groups:
            group.has_questions = True
            group.relevance.question_ids.add(question_id)
        if any(group.is_repeat for group in self._open_groups):
            self._report.add_change(record, gettext("It is in a repeat, and is asked only once."))
        lines = [text for _, text in self._notes]
        labelled_groups = [group for group in self._open_groups if group.label]
        if labelled_groups and labelled_groups != self._heading_groups:
            lines.insert(0, join_texts([group.label for group in labelled_groups], " › "))
        elif self._heading_groups and not labelled_groups and not lines:
            lines.append(UNGROUPED_HEADING)
            reason = gettext("A heading was added to separate it from the group before it.")
            self._report.add_change(record, reason)
        self._heading_groups, self._notes = labelled_groups, []
        return self._truncate_heading(record, join_texts(lines, "\n")) or None

    def finish_survey(self) -> None:
        if self._open_groups:
            row_number = self._open_groups[-1].record.row_number
            raise SpreadsheetError(
                gettext("The group that begins in row %(row)d never ends.", row=row_number)
            )
        self._discard_notes_from(0)

    def _discard_notes_from(self, row_number: int) -> None:
        while self._notes and self._notes[-1][0].row_number >= row_number:
            record, _ = self._notes.pop()
            self._report.add_omission(record, gettext("No question follows this note."))

    def _truncate_heading(self, record: Record, heading: TextMap) -> TextMap:
        if any(len(text) > MAX_TEXT_LENGTH for text in heading.values()):
            self._report.add_change(record, gettext("The heading above it was shortened."))
        return {language: text[:MAX_TEXT_LENGTH] for language, text in heading.items()}


def join_texts(text_maps: list[TextMap], separator: str) -> TextMap:
    """Join per language. A part that lacks a language contributes its fallback translation."""
    return {
        language: separator.join(get_label(text_map, language) for text_map in text_maps)
        for language in LANGUAGES
        if any(language in text_map for text_map in text_maps)
    }
