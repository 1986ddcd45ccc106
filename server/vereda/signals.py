"""Signals that the API sends after it has committed a change."""

from typing import Literal
from uuid import UUID

from blinker import Namespace
from flask import current_app

from vereda.media.models import MediaFile

ItemType = Literal["interview", "plant"]

item_received = Namespace().signal("item-received")


def send_item_received(
    item_type: ItemType, item_id: UUID, *, project_id: UUID, author_id: UUID
) -> None:
    """Announce that an interview or plant record arrived, or gained answers or media."""
    item_received.send(
        current_app._get_current_object(),  # type: ignore[attr-defined]
        item_type=item_type,
        item_id=item_id,
        project_id=project_id,
        author_id=author_id,
    )


def send_media_received(media_file: MediaFile) -> None:
    """Announce the owner of a file that was stored or processed."""
    owner_ids: dict[ItemType, UUID | None] = {
        "interview": media_file.interview_id,
        "plant": media_file.plant_id,
    }
    for item_type, item_id in owner_ids.items():
        if item_id is not None:
            send_item_received(
                item_type, item_id, project_id=media_file.project_id, author_id=media_file.author_id
            )
