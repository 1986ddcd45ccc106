"""Serves media to those who may see its interview or plant record."""

from uuid import UUID

from flask import Response, abort

from vereda.console.access import create_project_blueprint, get_visible_or_404
from vereda.media.models import MediaFile
from vereda.storage.responses import send_object

blueprint = create_project_blueprint("media_pages", __name__)


@blueprint.get("/media/<uuid:media_id>/original")
def send_original(media_id: UUID) -> Response:
    media_file = get_visible_or_404(MediaFile, media_id)
    download_name = None if media_file.kind == "photo" else f"{media_file.id}.wav"
    return send_object(media_file.original_key, media_file.size, media_file.mime, download_name)


@blueprint.get("/media/<uuid:media_id>/preview")
def send_preview(media_id: UUID) -> Response:
    """Send a thumbnail or an MP3. A photo stands in for its thumbnail until that is made."""
    media_file = get_visible_or_404(MediaFile, media_id)
    if media_file.preview_size is not None:
        return send_object(media_file.preview_key, media_file.preview_size, media_file.preview_mime)
    if media_file.kind != "photo":
        abort(404)
    return send_object(media_file.original_key, media_file.size, media_file.mime)
