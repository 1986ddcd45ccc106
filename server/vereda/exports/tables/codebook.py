"""The table that describes every column of the others."""

from collections.abc import Iterator, Mapping, Sequence

from flask_babel import gettext

from vereda.exports.tables.columns import Column
from vereda.exports.tables.form_layout import Entry, QuestionEntry
from vereda.exports.tables.interviews import INTERVIEW_COLUMNS, FormTable
from vereda.spreadsheets.tables import CellValue, Table

CODEBOOK_HEADERS = [
    "table",
    "column",
    "description",
    "type",
    "values",
    "question_id",
    "option_id",
    "first_version",
    "last_version",
    "is_removed",
    "earlier_wording",
]


def build_codebook(
    form_tables: Sequence[FormTable], columns_by_table: Mapping[str, Sequence[Column]]
) -> Table:
    entries = describe_tables(form_tables, columns_by_table)
    rows = ([entry.get(name) for name in CODEBOOK_HEADERS] for entry in entries)
    return Table("codebook", CODEBOOK_HEADERS, rows)


def describe_tables(
    form_tables: Sequence[FormTable], columns_by_table: Mapping[str, Sequence[Column]]
) -> Iterator[dict[str, CellValue]]:
    for table in form_tables:
        yield from describe_columns(table.name, INTERVIEW_COLUMNS)
        for question in table.layout.questions.values():
            yield from describe_question(table, question)
    for table_name, columns in columns_by_table.items():
        yield from describe_columns(table_name, columns)


def describe_columns(table_name: str, columns: Sequence[Column]) -> Iterator[dict[str, CellValue]]:
    for column in columns:
        yield {"table": table_name, "column": column.name, "description": str(column.description)}


def describe_question(table: FormTable, question: QuestionEntry) -> Iterator[dict[str, CellValue]]:
    """Yield a row for the question, then one for each of its options."""
    yield describe_entry(table, question) | {
        "type": question.type,
        "values": describe_values(question),
        "question_id": question.id,
    }
    for option in question.options.values():
        values = gettext("1 if chosen, 0 if not; empty if unanswered or not offered")
        yield describe_entry(table, option) | {
            "column": option.header or question.header,
            "type": "option",
            "values": values if option.header else question.option_texts[option.id],
            "question_id": question.id,
            "option_id": option.id,
        }


def describe_entry(table: FormTable, entry: Entry) -> dict[str, CellValue]:
    return {
        "table": table.name,
        "column": entry.header,
        "description": entry.labels[0],
        "first_version": min(entry.versions),
        "last_version": max(entry.versions),
        "is_removed": table.layout.form.current_version not in entry.versions,
        "earlier_wording": "\n".join(entry.labels[1:]),
    }


def describe_values(question: QuestionEntry) -> str | None:
    match question.type:
        case "single":
            return str(gettext("One of the options below"))
        case "multi":
            return str(gettext("The chosen options, separated by semicolons"))
        case "bool":
            return str(gettext("1 for yes, 0 for no"))
        case _:
            return None
