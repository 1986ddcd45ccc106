"""Reporting of the columns and cells that an import does not use."""

from flask_babel import gettext

from vereda.forms.xlsform.report import Report
from vereda.forms.xlsform.tables import Record, Table

# Survey columns that alter one row's behaviour are reported for each row that fills them.
ROW_COLUMNS = {
    *("appearance", "calculation", "choice_filter", "default", "parameters", "read_only"),
    *("repeat_count", "trigger", "constraint_message", "required_message", "guidance_hint"),
    *("media", "image", "audio", "video"),
}


def report_unused_columns(table: Table, used_columns: set[str], report: Report) -> None:
    for column, heading in sorted(table.headings.items()):
        is_reported_per_row = table.header.sheet_name == "survey" and is_row_column(column)
        if column in used_columns or is_reported_per_row:
            continue
        if column.startswith(("label::", "hint::")):
            reason = gettext(
                "The “%(column)s” column was left out: forms have one text each in Spanish,"
                " English and Portuguese.",
                column=heading,
            )
        else:
            reason = gettext("The “%(column)s” column was left out.", column=heading)
        report.add_change(table.header, reason)


def report_unused_cells(record: Record, keyword: str, report: Report) -> None:
    columns = {column for column in record.values if is_row_column(column)}
    if keyword == "range":
        columns.discard("parameters")
    if record.get_flag("read_only") is False:
        columns.discard("read_only")
    if columns:
        names = sorted({column.partition("::")[0] for column in columns})
        reason = gettext("These cells were left out: %(columns)s.", columns=", ".join(names))
        report.add_change(record, reason)


def is_row_column(column: str) -> bool:
    return column.partition("::")[0] in ROW_COLUMNS
