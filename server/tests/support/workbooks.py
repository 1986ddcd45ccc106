"""Workbooks built in memory."""

from io import BytesIO

from openpyxl import Workbook

from vereda.forms.definition import index_questions
from vereda.forms.schemas import FormDefinitionSchema
from vereda.forms.xlsform.importer import import_xlsform

PART_CHOICES = [
    ["list_name", "name", "label::English (en)"],
    ["parts", "leaf", "Leaf"],
    ["parts", "bark", "Bark"],
    ["parts", "other", "Other"],
]


def build_workbook(**sheets):
    """Return an .xlsx stream; each keyword is a sheet name with its list of rows."""
    workbook = Workbook(write_only=True)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    stream = BytesIO()
    workbook.save(stream)
    stream.seek(0)
    return stream


def build_row(row_type, name="", **cells):
    return {"type": row_type, "name": name, "label::English (en)": name.title(), **cells}


def build_xlsform(rows, choices=PART_CHOICES):
    """Return an XLSForm whose survey holds the dicts in `rows`, from row 2 on."""
    columns = list(dict.fromkeys(["type", "name", *(column for row in rows for column in row)]))
    survey = [columns, *([row.get(column) for column in columns] for row in rows)]
    return build_workbook(survey=survey, choices=choices, settings=[["form_title"], ["Plant uses"]])


class ImportedForm:
    """The result of importing `stream`, whose definition must pass the designer's schema."""

    def __init__(self, stream, language="en"):
        result = import_xlsform(stream, "garden_survey.xlsx", language)
        assert FormDefinitionSchema().load(result.definition) == result.definition
        self.definition = result.definition
        self.questions = index_questions(result.definition)
        self.report_entries = result.report_entries

    def get_report_text(self, row_number, sheet_name="survey"):
        """Return 'outcome: reasons' for a row, or '' if the report does not list it."""
        for entry in self.report_entries:
            if (entry.sheet_name, entry.row_number) == (sheet_name, row_number):
                return f"{entry.outcome}: {' '.join(entry.reasons)}"
        return ""


def import_rows(*rows, choices=PART_CHOICES):
    return ImportedForm(build_xlsform(rows, choices))
