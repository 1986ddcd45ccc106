"""Celery tasks. The periodic ones also do the work that was missed while Redis was down."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, select

from vereda.database import db
from vereda.media.models import MediaFile, MediaUpload
from vereda.media.processing import process_media_file
from vereda.media.uploads import discard_parts
from vereda.signals import send_media_received
from vereda.storage.base import get_storage

UPLOAD_LIFETIME = timedelta(days=30)


@shared_task
def process_media(media_id: str) -> None:
    media_file = db.session.get(MediaFile, UUID(media_id))
    if media_file is None or media_file.processed_at is not None:
        return
    get_storage().delete_object(media_file.encrypted_key)
    process_media_file(media_file)
    db.session.flush()
    # Detached, the object keeps its values after the commit even if the row is deleted.
    db.session.expunge(media_file)
    db.session.commit()
    send_media_received(media_file)


@shared_task
def process_pending_media() -> None:
    query = select(MediaFile.id).filter_by(processed_at=None).order_by(MediaFile.received_at)
    for media_id in db.session.scalars(query).all():
        process_media.delay(str(media_id))


@shared_task
def remove_abandoned_uploads() -> None:
    """Remove uploads without recent activity, and their keys. A phone can start them again."""
    query = (
        select(MediaUpload)
        .where(MediaUpload.last_activity_at < func.now() - UPLOAD_LIFETIME)
        .with_for_update(skip_locked=True)
        .limit(1)
    )
    while upload := db.session.scalar(query):
        discard_parts(upload)
        # A crash during completion can leave an original that was never confirmed.
        get_storage().delete_object(upload.original_key)
        db.session.delete(upload)
        db.session.commit()
