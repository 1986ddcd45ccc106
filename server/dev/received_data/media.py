"""Stores demo media as a completed upload would."""

from datetime import datetime
from functools import cache
from io import BytesIO

from dev.received_data.audio import synthesize_recording
from dev.received_data.photos import PlantAppearance, draw_plant_photo
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile, MediaKind
from vereda.media.processing import process_media_file
from vereda.plants.models import PlantRecord
from vereda.storage.base import get_storage

# Drawing is the slow part of loading the demo data, so records of one plant share photos.
get_photo = cache(draw_plant_photo)


def store_media(
    owner: Interview | PlantRecord,
    kind: MediaKind,
    content: bytes,
    created_at: datetime,
    duration_s: int | None = None,
) -> MediaFile:
    media_file = MediaFile(
        project_id=owner.project_id,
        author_id=owner.author_id,
        kind=kind,
        mime="image/jpeg" if kind == "photo" else "audio/wav",
        size=len(content),
        encrypted_size=len(content),
        duration_s=duration_s,
        created_at=created_at,
        received_at=owner.received_at,
    )
    owner.media_files.append(media_file)
    db.session.flush()
    get_storage().write_object(media_file.original_key, BytesIO(content), media_file.mime)
    process_media_file(media_file)
    return media_file


def add_photo(
    owner: Interview | PlantRecord, appearance: PlantAppearance, seed: str, created_at: datetime
) -> None:
    store_media(owner, "photo", get_photo(appearance, seed), created_at)


def add_recording(
    owner: Interview | PlantRecord, duration_s: int, created_at: datetime
) -> MediaFile:
    kind: MediaKind = "audio" if isinstance(owner, Interview) else "voiceNote"
    content = synthesize_recording(duration_s, seed=duration_s)
    return store_media(owner, kind, content, created_at, duration_s)
