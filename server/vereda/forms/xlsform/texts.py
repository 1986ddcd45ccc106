"""Reading of the translated label and hint columns of a sheet."""

import html
import re

from flask_babel import gettext

from vereda.console.i18n import LANGUAGE_NAMES
from vereda.forms.definition import LANGUAGES, TextMap
from vereda.forms.xlsform.languages import find_translated_columns
from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record, Table
from vereda.spreadsheets.cells import format_cell

REFERENCE_PATTERN = re.compile(r"\$\{[^${}]*\}")
ENTITY_PATTERN = re.compile(r"&#?\w{1,8};")
LINE_BREAK_PATTERN = re.compile(r"<br ?/?>", re.IGNORECASE)
MARKUP_PATTERN = re.compile(
    r"</?(?:span|b|i|u|p|em|strong|font|h[1-6])(?: [^<>]*)?>|\*\*|^#{1,6} ",
    re.IGNORECASE | re.MULTILINE,
)


class TextReader:
    """Reads `base_column` and its translations as a text map."""

    def __init__(
        self, table: Table, base_column: str, default_language: str, report: Report
    ) -> None:
        self._report = report
        self._default_language = default_language
        self._translated_columns = find_translated_columns(table, base_column)
        self._plain_column = base_column if base_column in table.headings else None
        if not self._plain_column and not self._translated_columns and base_column == "label":
            # A form written only in other languages keeps its first language.
            label_columns = (column for column in table.headings if column.startswith("label::"))
            self._plain_column = next(label_columns, None)
        self.columns = set(self._translated_columns.values())
        if self._plain_column:
            self.columns.add(self._plain_column)
            reason = gettext(
                "The “%(column)s” column was imported as %(language)s.",
                column=table.headings[self._plain_column],
                language=LANGUAGE_NAMES[default_language],
            )
            report.add_change(table.header, reason)

    def read_text_map(self, record: Record) -> TextMap:
        texts = {
            language: record.get_text(column)
            for language, column in self._translated_columns.items()
            if record.get_text(column)
        }
        plain_text = record.get_text(self._plain_column) if self._plain_column else ""
        if plain_text and texts.setdefault(self._default_language, plain_text) != plain_text:
            reason = gettext("The translated text was kept in place of the one with no language.")
            self._report.add_change(record, reason)
        texts = {language: self._remove_markup(record, text) for language, text in texts.items()}
        return {language: texts[language] for language in LANGUAGES if texts.get(language)}

    def read_label(self, record: Record, fallback_text: str) -> TextMap:
        if label := self.read_text_map(record):
            return label
        self._report.add_change(record, gettext("It has no label, so its name is shown."))
        return {self._default_language: fallback_text}

    def _remove_markup(self, record: Record, text: str) -> str:
        text, reference_count = REFERENCE_PATTERN.subn("…", text)
        if reference_count:
            reason = gettext("A text cannot quote an earlier answer, so “…” is shown in its place.")
            self._report.add_change(record, reason)
        plain_text = MARKUP_PATTERN.sub("", LINE_BREAK_PATTERN.sub("\n", text))
        plain_text = format_cell(
            ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), plain_text)
        )
        if plain_text != text:
            self._report.add_change(record, gettext("Text formatting was removed."))
        return plain_text
