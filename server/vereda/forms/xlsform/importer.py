"""Entry point of XLSForm import. It needs no database."""

from dataclasses import dataclass
from pathlib import PurePath
from typing import IO

from flask_babel import gettext

from vereda.forms.definition import FormDefinition, TextMap
from vereda.forms.xlsform.choices import ChoiceSheet
from vereda.forms.xlsform.columns import report_unused_columns
from vereda.forms.xlsform.languages import select_default_language
from vereda.forms.xlsform.report import Report, ReportEntry
from vereda.forms.xlsform.survey import SurveyConverter
from vereda.forms.xlsform.tables import Record, Table, normalize_column, read_table
from vereda.forms.xlsform.texts import TextReader
from vereda.spreadsheets.cells import format_cell
from vereda.spreadsheets.workbook import Row, SpreadsheetError, read_workbook
from vereda.text import normalize_for_search

SETTINGS_COLUMNS = {"form_title", "default_language"}


@dataclass(frozen=True)
class ImportResult:
    definition: FormDefinition
    report_entries: list[ReportEntry]


def import_xlsform(stream: IO[bytes], file_name: str, preferred_language: str) -> ImportResult:
    """Convert a workbook, or raise SpreadsheetError.

    `preferred_language` applies to text whose language the workbook does not state.
    """
    sheets = {normalize_for_search(name): rows for name, rows in read_workbook(stream).items()}
    if "survey" not in sheets:
        message = gettext(
            "This workbook is not an XLSForm: it has no sheet named “survey”, only %(sheets)s.",
            sheets=", ".join(f"“{name}”" for name in sheets),
        )
        raise SpreadsheetError(message)
    survey = read_table("survey", sheets["survey"], {"type", "name"})
    choices = read_table("choices", sheets.get("choices", []), {"list_name", "name"})
    settings = read_settings(sheets.get("settings", []))
    setting_values = settings.records[0] if settings.records else settings.header

    report = Report()
    language_setting = setting_values.get_text("default_language")
    language = select_default_language(survey, language_setting, preferred_language)
    choice_labels = TextReader(choices, "label", language, report)
    choice_sheet = ChoiceSheet(choices, choice_labels, report)
    questions = SurveyConverter(survey, choice_sheet, language, report).convert_rows()
    if not questions:
        raise SpreadsheetError(gettext("The “survey” sheet has no question that can be imported."))
    choice_sheet.report_unused_lists()
    report_unused_columns(choices, {"list_name", "name", *choice_labels.columns}, report)
    report_unused_columns(settings, SETTINGS_COLUMNS, report)
    definition: FormDefinition = {
        "title": read_title(setting_values, file_name, language, report),
        "informantQuestionId": None,
        "consentText": None,
        "questions": questions,
    }
    return ImportResult(definition, report.list_entries())


def read_settings(rows: list[Row]) -> Table:
    """The settings sheet has no mandatory column, so any column in use identifies its header."""
    columns = {normalize_column(cell) for row in rows for cell in row.cells if cell}
    return read_table("settings", rows, set(sorted(columns & SETTINGS_COLUMNS)[:1]))


def read_title(settings: Record, file_name: str, language: str, report: Report) -> TextMap:
    if title := settings.get_text("form_title"):
        return {language: title}
    report.add_change(settings, gettext("The form has no title, so it takes the file’s name."))
    title = format_cell(PurePath(file_name).stem.replace("_", " "))
    return {language: title[:1].upper() + title[1:]}
