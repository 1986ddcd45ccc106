"""Creation of a stored file's preview and waveform peaks."""

import io
import logging
from tempfile import TemporaryFile
from typing import BinaryIO

from sqlalchemy import func, select

from vereda.database import db
from vereda.media.models import MediaFile
from vereda.media.previews import UndecodableMediaError, write_mp3, write_thumbnail
from vereda.storage.base import get_storage

logger = logging.getLogger(__name__)


def process_media_file(media_file: MediaFile) -> None:
    """Store the preview and mark the file as processed. The caller commits."""
    storage = get_storage()
    with TemporaryFile() as original, TemporaryFile() as preview:
        original.writelines(storage.read_object(media_file.original_key))
        original.seek(0)
        peaks = write_preview(media_file, original, preview)

        # The lock is taken only now, so that encoding never delays a deletion. A preview stored
        # after the deletion would remain in the bucket.
        query = select(MediaFile.id).filter_by(id=media_file.id).with_for_update()
        if db.session.scalar(query) is None:
            return
        if preview_size := preview.seek(0, io.SEEK_END):
            preview.seek(0)
            storage.write_object(media_file.preview_key, preview, media_file.preview_mime)
            media_file.preview_size = preview_size
    media_file.peaks = peaks
    media_file.processed_at = func.now()


def write_preview(
    media_file: MediaFile, original: BinaryIO, preview: BinaryIO
) -> list[float] | None:
    """Return the peaks of a recording. `preview` stays empty if `original` cannot be decoded."""
    try:
        if media_file.kind != "photo":
            return write_mp3(original, preview)
        write_thumbnail(original, preview)
    except UndecodableMediaError as error:
        logger.warning("Media file %s has no preview: %s", media_file.id, error)
    return None
