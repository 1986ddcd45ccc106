"""Completion of an upload.

Each step can be repeated after a crash: the parts are joined into the encrypted object, that
object is decrypted into the original, and one transaction replaces the upload with its MediaFile.
"""

import io
from contextlib import suppress
from tempfile import TemporaryFile
from uuid import UUID

from vereda.api.errors import ApiError
from vereda.database import db
from vereda.media.frames import DamagedFileError, decrypt_frames
from vereda.media.models import MediaFile, MediaUpload
from vereda.media.tasks import process_media
from vereda.media.uploads import discard_parts, lock_own_media
from vereda.media.wav import write_wav
from vereda.signals import send_media_received
from vereda.storage.base import MultipartUploadLostError, ObjectNotFoundError, get_storage
from vereda.task_queue import enqueue_task


def complete_upload(upload_id: UUID, author_id: UUID) -> None:
    """Return only when the file is verified, stored and committed."""
    upload = lock_own_media(upload_id, author_id)
    if isinstance(upload, MediaFile):
        return
    try:
        join_parts(upload)
        media_file = store_original(upload)
    except ObjectNotFoundError as error:
        discard_parts(upload)
        db.session.commit()
        raise ApiError("parts_missing", "the parts expired in object storage") from error
    except DamagedFileError as error:
        discard_parts(upload)
        db.session.commit()
        raise ApiError("file_damaged", str(error)) from error

    db.session.delete(upload)
    db.session.add(media_file)
    db.session.flush()
    # Detached, the object keeps its values after the commit even if the row is deleted.
    db.session.expunge(media_file)
    db.session.commit()

    send_media_received(media_file)
    # If the broker is down, `process_pending_media` finds the file later.
    enqueue_task(process_media, str(upload_id))


def join_parts(upload: MediaUpload) -> None:
    etags = {int(part_number): etag for part_number, etag in upload.part_etags.items()}
    if upload.multipart_id is None or len(etags) < upload.part_count:
        raise ApiError("parts_missing", f"{len(etags)} of {upload.part_count} parts have arrived")
    storage = get_storage()
    # An earlier attempt may have joined the parts. If they are lost instead, get_size raises.
    with suppress(MultipartUploadLostError):
        storage.complete_multipart_upload(upload.encrypted_key, upload.multipart_id, etags)
    joined_size = storage.get_size(upload.encrypted_key)
    if joined_size != upload.encrypted_size:
        raise DamagedFileError(f"file has {joined_size} bytes, not {upload.encrypted_size}")


def store_original(upload: MediaUpload) -> MediaFile:
    storage = get_storage()
    media_file = MediaFile(
        id=upload.id,
        project_id=upload.project_id,
        author_id=upload.author_id,
        interview_id=upload.interview_id,
        plant_id=upload.plant_id,
        kind=upload.kind,
        encrypted_size=upload.encrypted_size,
        created_at=upload.created_at,
    )
    chunks = storage.read_object(upload.encrypted_key)
    plaintexts = decrypt_frames(chunks, upload.file_key, upload.id)
    # The file keeps memory constant, and nothing is stored before the last frame is verified.
    with TemporaryFile() as original:
        if upload.kind == "photo":
            media_file.mime = "image/jpeg"
            original.writelines(plaintexts)
        else:
            media_file.mime = "audio/wav"
            media_file.duration_s = write_wav(original, plaintexts)
        media_file.size = original.seek(0, io.SEEK_END)
        original.seek(0)
        storage.write_object(upload.original_key, original, media_file.mime)
    return media_file
