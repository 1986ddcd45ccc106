"""The tables that relate media files to interviews, plant records and answers."""

from collections.abc import Container, Iterator
from dataclasses import dataclass
from datetime import UTC
from uuid import UUID

from flask_babel import lazy_gettext
from sqlalchemy import select

from vereda.exports.scope import Source
from vereda.exports.tables.columns import Column, build_table
from vereda.exports.tables.interviews import FormTable
from vereda.interviews.models import Answer, Interview
from vereda.media.models import MediaFile
from vereda.plants.models import PlantRecord
from vereda.spreadsheets.tables import Table

MEDIA_TABLE_NAME = "media"
POSITION_TABLE_NAME = "recording_positions"
EXTENSIONS = {"image/jpeg": "jpg", "audio/wav": "wav"}
MEDIA_ID_DESCRIPTION = lazy_gettext("Identifier of the photo or recording")
INTERVIEW_ID_DESCRIPTION = lazy_gettext("Identifier of the interview")
PLANT_ID_DESCRIPTION = lazy_gettext("Identifier of the plant record")


@dataclass
class MediaRow:
    file: MediaFile
    path: str | None


@dataclass
class PositionRow:
    interview_id: UUID | None
    column: str | None
    plant_id: UUID | None
    media_id: UUID | None
    offset_s: float | None


MEDIA_COLUMNS = [
    Column("media_id", MEDIA_ID_DESCRIPTION, lambda row: row.file.id),
    Column(
        "path",
        lazy_gettext("Path in this archive; empty if the server’s storage has lost the file"),
        lambda row: row.path,
    ),
    Column("kind", lazy_gettext("audio, photo or voiceNote"), lambda row: row.file.kind),
    Column("interview_id", INTERVIEW_ID_DESCRIPTION, lambda row: row.file.interview_id),
    Column("plant_id", PLANT_ID_DESCRIPTION, lambda row: row.file.plant_id),
    Column(
        "created_at",
        lazy_gettext("When it was captured"),
        lambda row: row.file.created_at.astimezone(UTC),
    ),
    Column("duration_s", lazy_gettext("Duration, in seconds"), lambda row: row.file.duration_s),
    Column("size_bytes", lazy_gettext("Size, in bytes"), lambda row: row.file.size),
]

POSITION_COLUMNS = [
    Column("interview_id", INTERVIEW_ID_DESCRIPTION, lambda row: row.interview_id),
    Column("column", lazy_gettext("The column of the answer"), lambda row: row.column),
    Column("plant_id", PLANT_ID_DESCRIPTION, lambda row: row.plant_id),
    Column("media_id", MEDIA_ID_DESCRIPTION, lambda row: row.media_id),
    Column(
        "offset_s",
        lazy_gettext("Seconds into the recording at which the answer or plant was entered"),
        lambda row: row.offset_s,
    ),
]


def get_media_path(file: MediaFile) -> str:
    owner = f"interviews/{file.interview_id}" if file.interview_id else f"plants/{file.plant_id}"
    return f"media/{owner}/{file.kind}-{file.id}.{EXTENSIONS[file.mime]}"


def stream_media_files(source: Source) -> Iterator[MediaFile]:
    query = select(MediaFile).where(source.scope.build_condition(MediaFile))
    return (
        file for (file,) in source.stream_rows(query.order_by(MediaFile.created_at, MediaFile.id))
    )


def build_media_table(source: Source, lost_ids: Container[UUID]) -> Table:
    rows = (
        MediaRow(file, None if file.id in lost_ids else get_media_path(file))
        for file in stream_media_files(source)
    )
    return build_table(MEDIA_TABLE_NAME, MEDIA_COLUMNS, rows)


def build_position_table(source: Source, form_tables: list[FormTable]) -> Table:
    return build_table(POSITION_TABLE_NAME, POSITION_COLUMNS, stream_positions(source, form_tables))


def stream_positions(source: Source, form_tables: list[FormTable]) -> Iterator[PositionRow]:
    layouts = {table.layout.form.id: table.layout for table in form_tables}
    answers = (
        select(Answer, Interview.form_id, Interview.form_version)
        .join(Interview)
        .where(source.scope.build_condition(Interview), Answer.recording_id.is_not(None))
        .where(Answer.value.is_not(None))
        .order_by(Interview.started_at, Interview.id, Answer.recording_offset_s)
    )
    for answer, form_id, version in source.stream_rows(answers):
        header = layouts[form_id].get_question(answer.question_id, version).header
        yield PositionRow(
            answer.interview_id, header, None, answer.recording_id, answer.recording_offset_s
        )
    plants = (
        select(PlantRecord)
        .where(source.scope.build_condition(PlantRecord), PlantRecord.recording_id.is_not(None))
        .order_by(PlantRecord.created_at, PlantRecord.id)
    )
    for (plant,) in source.stream_rows(plants):
        yield PositionRow(
            plant.interview_id, None, plant.id, plant.recording_id, plant.recording_offset_s
        )
