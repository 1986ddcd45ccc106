"""Permanent deletion of received data. Rows are deleted first, then their objects."""

import logging
from collections.abc import Sequence
from typing import cast
from uuid import UUID

from blinker import Namespace
from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from vereda.database import db
from vereda.deletion.models import PendingObjectDeletion, Tombstone
from vereda.deletion.tasks import delete_pending_objects
from vereda.interviews.models import Interview
from vereda.media.models import MediaFile, MediaUpload
from vereda.plants.models import PlantRecord
from vereda.storage.base import StorageUnavailableError

logger = logging.getLogger(__name__)

# Sent inside the deleting transaction, while the rows still exist. The sender is the Interview or
# PlantRecord. A receiver deletes what it derived from that item, and does not commit.
item_deleting = Namespace().signal("item-deleting")


def delete_interview(interview: Interview) -> None:
    """Delete the interview with its answers, plant records and media, and commit."""
    interview_ids = lock_ids(Interview, id=interview.id)
    plant_ids = lock_ids(PlantRecord, interview_id=interview.id)
    item_deleting.send(interview)
    delete_items(interview_ids, plant_ids)


def delete_plant(plant: PlantRecord) -> None:
    """Delete the record with its media, and commit."""
    plant_ids = lock_ids(PlantRecord, id=plant.id)
    item_deleting.send(plant)
    delete_items([], plant_ids)


def schedule_object_deletion(key: str, multipart_id: str | None = None) -> None:
    """Delete the object once the current transaction is committed."""
    db.session.add(PendingObjectDeletion(key=key, multipart_id=multipart_id))


def lock_ids(model: type[Interview | PlantRecord], **criteria: UUID) -> Sequence[UUID]:
    """Keep phones from adding anything under the matching rows.

    FOR NO KEY UPDATE lets a completion that is in progress insert its MediaFile and end.
    """
    query = select(model.id).filter_by(**criteria).with_for_update(key_share=True)
    return db.session.scalars(query).all()


def delete_items(interview_ids: Sequence[UUID], plant_ids: Sequence[UUID]) -> None:
    # Uploads come first: deleting one waits for its completion, which adds a MediaFile.
    upload_ids = delete_media(MediaUpload, interview_ids, plant_ids)
    file_ids = delete_media(MediaFile, interview_ids, plant_ids)
    db.session.execute(delete(PlantRecord).where(PlantRecord.id.in_(plant_ids)))
    db.session.execute(delete(Interview).where(Interview.id.in_(interview_ids)))
    if deleted_ids := [*interview_ids, *plant_ids, *upload_ids, *file_ids]:
        tombstones = [{"id": deleted_id} for deleted_id in deleted_ids]
        db.session.execute(insert(Tombstone).on_conflict_do_nothing(), tombstones)
    db.session.commit()

    try:
        delete_pending_objects()
    except StorageUnavailableError as error:
        logger.warning("Object deletion is left to the periodic task: %s", error)


def delete_media(
    model: type[MediaUpload | MediaFile], interview_ids: Sequence[UUID], plant_ids: Sequence[UUID]
) -> list[UUID]:
    is_owned = or_(model.interview_id.in_(interview_ids), model.plant_id.in_(plant_ids))
    query = select(model).where(is_owned).with_for_update()
    result = db.session.scalars(query.execution_options(populate_existing=True))
    rows = cast(Sequence[MediaUpload | MediaFile], result.all())
    media_ids = []
    for media in rows:
        multipart_id = media.multipart_id if isinstance(media, MediaUpload) else None
        schedule_object_deletion(media.encrypted_key, multipart_id)
        schedule_object_deletion(media.original_key)
        schedule_object_deletion(media.preview_key)
        media_ids.append(media.id)
    db.session.execute(delete(model).where(is_owned))
    return media_ids
