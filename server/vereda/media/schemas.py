from base64 import b64decode
from datetime import UTC, datetime
from typing import Any, get_args

from marshmallow import ValidationError, fields, post_load, validates_schema
from marshmallow.validate import OneOf, Range, Regexp

from vereda.api.fields import Number, UtcInstant
from vereda.api.schemas import ApiSchema
from vereda.media.models import MediaKind
from vereda.signals import ItemType

MIME_BY_KIND = {
    "audio": "audio/x-ima-adpcm",
    "photo": "image/jpeg",
    "voiceNote": "audio/x-ima-adpcm",
}


class UploadRequestSchema(ApiSchema):
    id = fields.UUID(required=True)
    owner_type = fields.String(required=True, validate=OneOf(get_args(ItemType)))
    owner_id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=OneOf(get_args(MediaKind)))
    mime = fields.String(required=True, validate=OneOf(sorted(set(MIME_BY_KIND.values()))))
    bytes = fields.Integer(
        required=True,
        strict=True,
        validate=Range(min=1),
        metadata={"description": "Size of the encrypted file, at most 512 MiB"},
    )
    file_key = fields.String(
        required=True,
        validate=Regexp(r"^[A-Za-z0-9+/]{43}=$", error="Must be 32 bytes in base64."),
    )
    duration_s = Number(
        load_default=None,
        metadata={"description": "Informative: the server measures the stored audio"},
    )
    created_at = UtcInstant(load_default=lambda: datetime.now(UTC))

    @validates_schema
    def validate_mime(self, upload: dict[str, Any], **_: Any) -> None:
        expected_mime = MIME_BY_KIND[upload["kind"]]
        if upload["mime"] != expected_mime:
            raise ValidationError(f"Must be {expected_mime} for kind {upload['kind']}.", "mime")

    @post_load
    def decode_file_key(self, upload: dict[str, Any], **_: Any) -> dict[str, Any]:
        return {**upload, "file_key": b64decode(upload["file_key"])}


class UploadSchema(ApiSchema):
    upload_id = fields.UUID(required=True)


class UploadStatusSchema(ApiSchema):
    parts_done = fields.List(fields.Integer(), required=True)


class PartSchema(ApiSchema):
    part_number = fields.Integer(required=True)
