"""The `flask indices` commands. They need no database."""

import csv
from io import StringIO
from typing import IO

import click
from flask.cli import AppGroup
from flask_babel import force_locale

from vereda.indices.tables import RESULT_TABLES, build_export_table
from vereda.indices.use_table_reader import read_use_table
from vereda.spreadsheets.csv_writer import convert_value
from vereda.spreadsheets.workbook import SpreadsheetError

indices_commands = AppGroup("indices", help="Compute ethnobotanical indices.")


@indices_commands.command("compute")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--table",
    "table_name",
    type=click.Choice(list(RESULT_TABLES)),
    default="species",
    show_default=True,
    help="Indices by species, FL by species and category, or ICF by category.",
)
def compute_indices(file: IO[bytes], table_name: str) -> None:
    """Print the indices of the use table FILE as CSV.

    FILE is CSV or XLSX, with the columns informant, sp_name and one of 0 or 1 for each category.
    """
    try:
        with force_locale("en"):
            imported = read_use_table(file)
    except SpreadsheetError as error:
        raise click.ClickException(str(error)) from error
    for name in imported.ignored_columns:
        click.echo(f"Ignored the column {name!r}, which holds only text.", err=True)
    result_table = RESULT_TABLES[table_name]
    table = build_export_table(result_table, result_table.compute_rows(imported.study))

    output = StringIO()
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(table.headers)
    writer.writerows([convert_value(value, ",") for value in row] for row in table.rows)
    click.echo(output.getvalue(), nl=False)
