from typing import Any
from uuid import UUID

from flask import request

from vereda.api.authentication import get_user_id
from vereda.api.blueprint import ApiBlueprint
from vereda.api.schemas import ConfirmationSchema
from vereda.media.completion import complete_upload
from vereda.media.schemas import PartSchema, UploadRequestSchema, UploadSchema, UploadStatusSchema
from vereda.media.uploads import list_stored_parts, start_upload, store_part

blueprint = ApiBlueprint("media", description="Resumable uploads of encrypted files")

UPLOAD_ERRORS = ("unauthorized", "access_revoked", "upload_not_found", "deleted")
PART_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


@blueprint.post("/media/uploads")
@blueprint.arguments(UploadRequestSchema())
@blueprint.response(200, UploadSchema)
@blueprint.errors(
    "unauthorized",
    "access_revoked",
    "owner_not_found",
    "id_conflict",
    "media_changed",
    "deleted",
    "too_large",
)
def post_upload(upload: dict[str, Any]) -> dict[str, UUID]:
    """Start an upload, or return the one that exists for this id"""
    start_upload(upload, get_user_id())
    return {"upload_id": upload["id"]}


@blueprint.get("/media/uploads/<uuid:upload_id>")
@blueprint.response(200, UploadStatusSchema)
@blueprint.errors(*UPLOAD_ERRORS)
def get_upload(upload_id: UUID) -> dict[str, list[int]]:
    """List the parts that have arrived"""
    return {"parts_done": list_stored_parts(upload_id, get_user_id())}


@blueprint.put("/media/uploads/<uuid:upload_id>/parts/<int:part_number>")
@blueprint.doc(requestBody=PART_BODY)
@blueprint.response(200, PartSchema)
@blueprint.errors(*UPLOAD_ERRORS, "too_large", "invalid_part")
def put_part(upload_id: UUID, part_number: int) -> dict[str, int]:
    """Store one part

    Parts are numbered from 1. Every part but the last has 5,242,880 bytes.
    """
    store_part(upload_id, part_number, request.get_data(), get_user_id())
    return {"part_number": part_number}


@blueprint.post("/media/uploads/<uuid:upload_id>/complete")
@blueprint.response(200, ConfirmationSchema)
@blueprint.errors(*UPLOAD_ERRORS, "parts_missing", "file_damaged")
def post_completion(upload_id: UUID) -> dict[str, UUID]:
    """Decrypt, verify and store the file

    After file_damaged the upload has no parts, and the file can be sent again.
    """
    complete_upload(upload_id, get_user_id())
    return {"server_id": upload_id}
