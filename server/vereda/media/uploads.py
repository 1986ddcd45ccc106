"""Resumable uploads. Every operation locks the upload's row, so it can be repeated or raced."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from vereda.api.access import refuse_if_deleted, refuse_missing_item, require_membership
from vereda.api.errors import ApiError
from vereda.database import db
from vereda.interviews.models import Interview
from vereda.media.models import MAX_MEDIA_SIZE, PART_SIZE, MediaFile, MediaUpload
from vereda.plants.models import PlantRecord
from vereda.storage.base import MultipartUploadLostError, get_storage

IMMUTABLE_COLUMNS = ("interview_id", "plant_id", "kind", "encrypted_size")


def start_upload(fields: dict[str, Any], author_id: UUID) -> None:
    """Create the upload unless it exists. `fields` is the output of UploadRequestSchema."""
    if fields["bytes"] > MAX_MEDIA_SIZE:
        raise ApiError("too_large", f"bytes exceeds the limit of {MAX_MEDIA_SIZE}")
    is_interview = fields["owner_type"] == "interview"
    project_id = lock_owner(
        Interview if is_interview else PlantRecord, fields["owner_id"], author_id
    )
    columns = {
        "id": fields["id"],
        "project_id": project_id,
        "author_id": author_id,
        "interview_id": fields["owner_id"] if is_interview else None,
        "plant_id": None if is_interview else fields["owner_id"],
        "kind": fields["kind"],
        "encrypted_size": fields["bytes"],
        "file_key": fields["file_key"],
        "created_at": fields["created_at"],
    }

    media = lock_media(fields["id"]) or insert_upload(columns)
    if media.author_id != author_id:
        raise ApiError("id_conflict")
    if any(getattr(media, name) != columns[name] for name in IMMUTABLE_COLUMNS):
        raise ApiError("media_changed")
    if isinstance(media, MediaUpload):
        media.file_key = columns["file_key"]
        media.last_activity_at = func.now()
    db.session.commit()


def list_stored_parts(upload_id: UUID, author_id: UUID) -> list[int]:
    media = lock_own_media(upload_id, author_id)
    if isinstance(media, MediaFile):
        return list(range(1, media.part_count + 1))
    return sorted(map(int, media.part_etags))


def store_part(upload_id: UUID, part_number: int, content: bytes, author_id: UUID) -> None:
    media = lock_own_media(upload_id, author_id)
    validate_part(media, part_number, len(content))
    if isinstance(media, MediaFile):
        return
    try:
        upload_part(media, part_number, content)
    except MultipartUploadLostError:
        discard_parts(media)
        upload_part(media, part_number, content)
    db.session.commit()


def upload_part(upload: MediaUpload, part_number: int, content: bytes) -> None:
    storage = get_storage()
    if upload.multipart_id is None:
        upload.multipart_id = storage.create_multipart_upload(upload.encrypted_key)
    etag = storage.upload_part(upload.encrypted_key, upload.multipart_id, part_number, content)
    upload.part_etags = {**upload.part_etags, str(part_number): etag}
    upload.last_activity_at = func.now()


def validate_part(media: MediaUpload | MediaFile, part_number: int, size: int) -> None:
    if not 1 <= part_number <= media.part_count:
        raise ApiError("invalid_part", f"part number must be from 1 to {media.part_count}")
    expected_size = min(PART_SIZE, media.encrypted_size - (part_number - 1) * PART_SIZE)
    if size != expected_size:
        raise ApiError("invalid_part", f"part {part_number} has {size} bytes, not {expected_size}")


def discard_parts(upload: MediaUpload) -> None:
    """Return the upload to its state before the first part. The caller commits."""
    storage = get_storage()
    if upload.multipart_id is not None:
        storage.abort_multipart_upload(upload.encrypted_key, upload.multipart_id)
    storage.delete_object(upload.encrypted_key)
    upload.multipart_id = None
    upload.part_etags = {}


def lock_owner(model: type[Interview | PlantRecord], owner_id: UUID, author_id: UUID) -> UUID:
    """Serialize this request with its repeats and with deletion, and return the project's id."""
    query = select(model.project_id).filter_by(id=owner_id, author_id=author_id)
    project_id = db.session.scalar(query.with_for_update(key_share=True))
    if project_id is None:
        refuse_missing_item(owner_id, "owner_not_found")
    require_membership(project_id, author_id)
    return project_id


def lock_media(media_id: UUID) -> MediaUpload | MediaFile | None:
    """Return the locked upload or, if it was completed, the stored file."""
    upload = db.session.get(MediaUpload, media_id, with_for_update=True)
    return upload or db.session.get(MediaFile, media_id)


def lock_own_media(media_id: UUID, author_id: UUID) -> MediaUpload | MediaFile:
    media = lock_media(media_id)
    if media is None or media.author_id != author_id:
        refuse_missing_item(media_id, "upload_not_found")
    require_membership(media.project_id, author_id)
    return media


def insert_upload(columns: dict[str, Any]) -> MediaUpload:
    statement = insert(MediaUpload).values(columns).on_conflict_do_nothing().returning(MediaUpload)
    upload = db.session.scalar(statement)
    if upload is None:
        raise ApiError("id_conflict")
    refuse_if_deleted(upload.id)
    return upload
