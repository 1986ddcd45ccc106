"""The table of corrections, which keeps the values that the other tables no longer show."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC
from typing import Any

from flask_babel import lazy_gettext
from sqlalchemy import or_, select

from vereda.accounts.models import User
from vereda.corrections.models import Correction
from vereda.exports.names import join_labels
from vereda.exports.scope import Source
from vereda.exports.tables.columns import Column, build_table
from vereda.exports.tables.form_layout import FormLayout
from vereda.exports.tables.interviews import FormTable
from vereda.exports.tables.plants import get_category_labels
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord
from vereda.spreadsheets.tables import CellValue, Table

CORRECTION_TABLE_NAME = "corrections"


@dataclass
class CorrectionRow:
    correction: Correction
    corrected_by: str
    column: str | None
    old_value: CellValue
    new_value: CellValue


CORRECTION_COLUMNS = [
    Column(
        "interview_id",
        lazy_gettext("Identifier of the interview"),
        lambda row: row.correction.interview_id,
    ),
    Column(
        "plant_id",
        lazy_gettext("Identifier of the plant record"),
        lambda row: row.correction.plant_id,
    ),
    Column("column", lazy_gettext("The column that was corrected"), lambda row: row.column),
    Column("old_value", lazy_gettext("The value before the correction"), lambda row: row.old_value),
    Column("new_value", lazy_gettext("The value after the correction"), lambda row: row.new_value),
    Column("corrected_by", lazy_gettext("Who corrected it"), lambda row: row.corrected_by),
    Column(
        "corrected_at",
        lazy_gettext("When it was corrected"),
        lambda row: row.correction.corrected_at.astimezone(UTC),
    ),
]


def build_correction_table(source: Source, form_tables: list[FormTable]) -> Table:
    rows = stream_correction_rows(source, form_tables)
    return build_table(CORRECTION_TABLE_NAME, CORRECTION_COLUMNS, rows)


def stream_correction_rows(source: Source, form_tables: list[FormTable]) -> Iterator[CorrectionRow]:
    layouts = {table.layout.form.id: table.layout for table in form_tables}
    scope = source.scope
    query = (
        select(Correction, User.display_name, Interview.form_id, Interview.form_version)
        .join(Correction.corrected_by)
        .outerjoin(Interview, Interview.id == Correction.interview_id)
        .outerjoin(PlantRecord, PlantRecord.id == Correction.plant_id)
        .where(or_(scope.build_condition(Interview), scope.build_condition(PlantRecord)))
        .order_by(Correction.corrected_at, Correction.id)
    )
    for correction, corrected_by, form_id, version in source.stream_rows(query):
        if correction.interview_id:
            yield convert_answer_correction(correction, corrected_by, layouts[form_id], version)
        else:
            yield convert_plant_correction(correction, corrected_by, source)


def convert_answer_correction(
    correction: Correction, corrected_by: str, layout: FormLayout, version: int
) -> CorrectionRow:
    question = layout.get_question(correction.field, version)
    values = map(question.convert_answer, (correction.old_value, correction.new_value))
    return CorrectionRow(correction, corrected_by, question.header, *values)


def convert_plant_correction(
    correction: Correction, corrected_by: str, source: Source
) -> CorrectionRow:
    values: list[Any] = [correction.old_value, correction.new_value]
    if correction.field != "use_category_ids":
        return CorrectionRow(correction, corrected_by, correction.field, *values)
    labels = get_category_labels(source)
    texts = (join_labels(labels, category_ids) for category_ids in values)
    return CorrectionRow(correction, corrected_by, "use_categories", *texts)
