from celery import shared_task
from sqlalchemy import select

from vereda.database import db
from vereda.deletion.models import PendingObjectDeletion
from vereda.storage.base import get_storage


@shared_task
def delete_pending_objects() -> None:
    storage = get_storage()
    query = select(PendingObjectDeletion).with_for_update(skip_locked=True).limit(1)
    while deletion := db.session.scalar(query):
        if deletion.multipart_id is not None:
            storage.abort_multipart_upload(deletion.key, deletion.multipart_id)
        storage.delete_object(deletion.key)
        db.session.delete(deletion)
        db.session.commit()
