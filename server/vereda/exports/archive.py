"""The ZIP archive of every table, form version and original media file."""

import json
from datetime import UTC, datetime
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from sqlalchemy import select

from vereda.database import db
from vereda.exports.geojson import write_geojson
from vereda.exports.readme import build_readme
from vereda.exports.scope import Source
from vereda.exports.tables import corrections, media, plants
from vereda.exports.tables.codebook import build_codebook
from vereda.exports.tables.interviews import FormTable, build_interview_table, list_form_tables
from vereda.forms.models import FormVersion
from vereda.spreadsheets.csv_writer import write_csv
from vereda.spreadsheets.tables import Table
from vereda.storage.base import ObjectNotFoundError, get_storage

# Copying this many bytes takes about as long as writing one row.
BYTES_PER_WORK_UNIT = 20_000
FILE_MODE = 0o100644


def write_archive(output: IO[bytes], source: Source) -> None:
    form_tables = list_form_tables(source)
    with ZipFile(output, "w") as archive:

        def add_table(table: Table, directory: str = "") -> None:
            with open_text_member(archive, f"{directory}{table.name}.csv") as member:
                write_csv(member, table, source.export.delimiter)

        for form_table in form_tables:
            add_table(build_interview_table(source, form_table), "interviews/")
            add_form_versions(archive, form_table)
        add_table(plants.build_plant_table(source))
        with open_text_member(archive, f"{plants.PLANT_TABLE_NAME}.geojson") as member:
            write_geojson(member, plants.build_plant_table(source))
        add_table(corrections.build_correction_table(source, form_tables))
        add_table(media.build_position_table(source, form_tables))
        lost_ids = add_media_files(archive, source)
        add_table(media.build_media_table(source, lost_ids))
        add_table(build_archive_codebook(source, form_tables))
        add_readme(archive, source, len(lost_ids))


def create_member_info(path: str, compression: int) -> ZipInfo:
    info = ZipInfo(path, datetime.now(UTC).timetuple()[:6])
    info.compress_type = compression
    info.external_attr = FILE_MODE << 16
    return info


def open_text_member(archive: ZipFile, path: str) -> IO[bytes]:
    # The size is unknown in advance, and may exceed 4 GiB.
    return archive.open(create_member_info(path, ZIP_DEFLATED), "w", force_zip64=True)


def add_form_versions(archive: ZipFile, table: FormTable) -> None:
    query = select(FormVersion.version, FormVersion.definition).order_by(FormVersion.version)
    query = query.filter_by(form_id=table.layout.form.id).execution_options(yield_per=1)
    for version, definition in db.session.execute(query):
        with open_text_member(archive, f"forms/{table.name}-v{version}.json") as member:
            member.write(json.dumps(definition, ensure_ascii=False, indent=2).encode())


def add_media_files(archive: ZipFile, source: Source) -> set[UUID]:
    """Return the ids of the files that storage no longer holds."""
    lost_ids = set()
    for file in media.stream_media_files(source):
        try:
            chunks = get_storage().read_object(file.original_key)
        except ObjectNotFoundError:
            lost_ids.add(file.id)
            continue
        info = create_member_info(media.get_media_path(file), ZIP_STORED)
        with archive.open(info, "w") as member:
            for chunk in chunks:
                member.write(chunk)
                source.advance_progress(len(chunk) / BYTES_PER_WORK_UNIT)
    return lost_ids


def build_archive_codebook(source: Source, form_tables: list[FormTable]) -> Table:
    columns_by_table = {
        plants.PLANT_TABLE_NAME: plants.list_plant_columns(source),
        corrections.CORRECTION_TABLE_NAME: corrections.CORRECTION_COLUMNS,
        media.MEDIA_TABLE_NAME: media.MEDIA_COLUMNS,
        media.POSITION_TABLE_NAME: media.POSITION_COLUMNS,
    }
    return build_codebook(form_tables, columns_by_table)


def add_readme(archive: ZipFile, source: Source, lost_count: int) -> None:
    text = build_readme(source.export, lost_count)
    with open_text_member(archive, "README.txt") as member:
        member.write(text.encode())
