"""The `flask forms` commands."""

from typing import IO

import click
from flask.cli import AppGroup
from flask_babel import force_locale

from vereda.forms.definition import LANGUAGES
from vereda.forms.xlsform.importer import import_xlsform
from vereda.forms.xlsform.report import ReportEntry
from vereda.spreadsheets.workbook import SpreadsheetError

OUTCOME_NAMES = {"changed": "changed", "omitted": "left out"}

forms_commands = AppGroup("forms", help="Work with form files.")


@forms_commands.command("check")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--language",
    type=click.Choice(LANGUAGES),
    default="en",
    show_default=True,
    help="Language of labels whose language the file does not state.",
)
def check_xlsform(file: IO[bytes], language: str) -> None:
    """Print what importing the XLSForm FILE would change or leave out."""
    try:
        with force_locale("en"):
            result = import_xlsform(file, file.name, language)
    except SpreadsheetError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Questions imported: {len(result.definition['questions'])}")
    for entry in result.report_entries:
        click.echo(format_entry(entry))


def format_entry(entry: ReportEntry) -> str:
    name = f" ({entry.name})" if entry.name else ""
    location = f"{entry.sheet_name} row {entry.row_number}{name}"
    return f"{location}, {OUTCOME_NAMES[entry.outcome]}: {' '.join(entry.reasons)}"
