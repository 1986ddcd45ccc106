"""The files that can be exported."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import IO

from flask_babel import LazyString, lazy_gettext

from vereda.exports.archive import BYTES_PER_WORK_UNIT, write_archive
from vereda.exports.geojson import GEOJSON_MIME, write_geojson
from vereda.exports.scope import Scope, Source
from vereda.exports.tables.codebook import build_codebook
from vereda.exports.tables.corrections import (
    CORRECTION_COLUMNS,
    CORRECTION_TABLE_NAME,
    build_correction_table,
)
from vereda.exports.tables.interviews import build_interview_table, list_form_tables
from vereda.exports.tables.plants import PLANT_TABLE_NAME, build_plant_table, list_plant_columns
from vereda.interviews.models import Interview
from vereda.plants.models import PlantRecord
from vereda.spreadsheets.csv_writer import CSV_MIME, write_csv
from vereda.spreadsheets.xlsx_writer import XLSX_MIME, write_xlsx


@dataclass(frozen=True)
class ExportKind:
    title: LazyString
    extension: str
    mime: str
    write_file: Callable[[IO[bytes], Source], None]
    # Returns the sum of what `write_file` will pass to `Source.advance_progress`.
    estimate_work: Callable[[Scope], float]
    # Whether the file holds one form's interviews and nothing else.
    is_per_form: bool = False


def write_interviews_csv(output: IO[bytes], source: Source) -> None:
    [form_table] = list_form_tables(source)
    write_csv(output, build_interview_table(source, form_table), source.export.delimiter)


def write_interviews_xlsx(output: IO[bytes], source: Source) -> None:
    [form_table] = list_form_tables(source)
    write_xlsx(
        output, [build_interview_table(source, form_table), build_codebook([form_table], {})]
    )


def write_plants_csv(output: IO[bytes], source: Source) -> None:
    write_csv(output, build_plant_table(source), source.export.delimiter)


def write_plants_geojson(output: IO[bytes], source: Source) -> None:
    write_geojson(output, build_plant_table(source))


def write_workbook(output: IO[bytes], source: Source) -> None:
    form_tables = list_form_tables(source)
    columns_by_table = {
        PLANT_TABLE_NAME: list_plant_columns(source),
        CORRECTION_TABLE_NAME: CORRECTION_COLUMNS,
    }
    tables = [
        *(build_interview_table(source, form_table) for form_table in form_tables),
        build_plant_table(source),
        build_correction_table(source, form_tables),
        build_codebook(form_tables, columns_by_table),
    ]
    write_xlsx(output, tables)


def count_interviews(scope: Scope) -> int:
    return scope.count_rows(Interview)


def count_plants(scope: Scope) -> int:
    return scope.count_rows(PlantRecord)


def count_items(scope: Scope) -> int:
    return count_interviews(scope) + count_plants(scope)


def estimate_archive_work(scope: Scope) -> float:
    """Plant records are written twice: as CSV and as GeoJSON."""
    return count_items(scope) + count_plants(scope) + scope.sum_media_bytes() / BYTES_PER_WORK_UNIT


INTERVIEWS_TITLE = lazy_gettext("Interviews")
PLANTS_TITLE = lazy_gettext("Plant records")

EXPORT_KINDS = {
    "interviews_csv": ExportKind(
        INTERVIEWS_TITLE, "csv", CSV_MIME, write_interviews_csv, count_interviews, is_per_form=True
    ),
    "interviews_xlsx": ExportKind(
        INTERVIEWS_TITLE,
        "xlsx",
        XLSX_MIME,
        write_interviews_xlsx,
        count_interviews,
        is_per_form=True,
    ),
    "plants_csv": ExportKind(PLANTS_TITLE, "csv", CSV_MIME, write_plants_csv, count_plants),
    "plants_geojson": ExportKind(
        PLANTS_TITLE, "geojson", GEOJSON_MIME, write_plants_geojson, count_plants
    ),
    "workbook": ExportKind(
        lazy_gettext("All tables"), "xlsx", XLSX_MIME, write_workbook, count_items
    ),
    "archive": ExportKind(
        lazy_gettext("Everything"), "zip", "application/zip", write_archive, estimate_archive_work
    ),
}
