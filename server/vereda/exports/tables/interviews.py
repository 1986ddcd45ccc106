"""One table for each form, with a row for each interview."""

from collections.abc import Iterator
from dataclasses import dataclass

from flask_babel import LazyString, lazy_gettext
from sqlalchemy import func, select

from vereda.accounts.models import User
from vereda.exports.names import get_form_title, join_slugs
from vereda.exports.scope import Source
from vereda.exports.tables.columns import (
    RECEIVED_ITEM_COLUMNS,
    RESEARCHER_COLUMN,
    Column,
    ItemRow,
    list_names,
    read_values,
    select_media_ids,
)
from vereda.exports.tables.form_layout import FormLayout
from vereda.interviews.display import get_consent_time
from vereda.interviews.models import Answer, Interview
from vereda.media.models import MediaFile
from vereda.spreadsheets.tables import CellValue, Table


def create_consent_column(subject: str, description: LazyString) -> Column:
    return Column(
        f"consent_{subject}", description, lambda row: (row.item.consent or {}).get(subject)
    )


INTERVIEW_COLUMNS = [
    Column("interview_id", lazy_gettext("Identifier of the interview"), lambda row: row.item.id),
    Column("informant_code", lazy_gettext("Informant code"), lambda row: row.item.informant_code),
    RESEARCHER_COLUMN,
    Column(
        "form_version",
        lazy_gettext("Version of the form that was filled in"),
        lambda row: row.item.form_version,
    ),
    Column(
        "started_at",
        lazy_gettext("When it was started, in the phone’s local time"),
        lambda row: row.item.convert_to_phone_time(row.item.started_at),
    ),
    *RECEIVED_ITEM_COLUMNS,
    Column(
        "is_practice",
        lazy_gettext("1 for a practice interview, otherwise 0"),
        lambda row: row.item.is_practice,
    ),
    Column(
        "consent_at",
        lazy_gettext("When the informant agreed; empty if the form asks for no consent"),
        lambda row: get_consent_time(row.item),
    ),
    create_consent_column("audio", lazy_gettext("1 if the informant agreed to audio, otherwise 0")),
    create_consent_column(
        "photos", lazy_gettext("1 if the informant agreed to photos, otherwise 0")
    ),
    create_consent_column(
        "location", lazy_gettext("1 if the informant agreed to the location, otherwise 0")
    ),
]


@dataclass(frozen=True)
class FormTable:
    # Starts with a number, since forms may share a title.
    name: str
    layout: FormLayout


def list_form_tables(source: Source) -> list[FormTable]:
    language = source.export.language
    return [
        FormTable(
            join_slugs(str(number), get_form_title(form, language)),
            FormLayout(form, language, list_names(INTERVIEW_COLUMNS)),
        )
        for number, form in enumerate(source.scope.list_forms(), start=1)
    ]


def build_interview_table(source: Source, form_table: FormTable) -> Table:
    headers = list_names(INTERVIEW_COLUMNS) + form_table.layout.list_headers()
    return Table(form_table.name, headers, stream_interview_rows(source, form_table.layout))


def stream_interview_rows(source: Source, layout: FormLayout) -> Iterator[list[CellValue]]:
    answers = select(func.json_object_agg(Answer.question_id, Answer.value)).where(
        Answer.interview_id == Interview.id
    )
    query = (
        select(
            Interview,
            User.display_name,
            select_media_ids(MediaFile.interview_id, Interview.id),
            answers.scalar_subquery(),
        )
        .join(Interview.author)
        .where(source.scope.build_condition(Interview), Interview.form_id == layout.form.id)
        .order_by(Interview.started_at, Interview.id)
    )
    for interview, researcher, media_ids, values in source.stream_rows(query, work=1):
        cells = read_values(INTERVIEW_COLUMNS, ItemRow(interview, researcher, media_ids))
        yield cells + layout.build_cells(values or {}, interview.form_version)
