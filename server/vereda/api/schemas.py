"""Schemas that several resources use."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any, get_args

from marshmallow import EXCLUDE, Schema, ValidationError, fields, post_load, validates_schema
from marshmallow.validate import Length, OneOf, Range

from vereda.api.fields import Count, Number
from vereda.forms.schemas import BoundedList
from vereda.media.models import MediaKind

MAX_EXPECTED_MEDIA_COUNT = 5_000


class ApiSchema(Schema):
    """snake_case in Python, camelCase in JSON. Unknown keys, as from a newer app, are ignored."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = re.sub("_(.)", lambda match: match[1].upper(), field_name)


class ErrorSchema(ApiSchema):
    code = fields.String(required=True)
    reason = fields.String(required=True)


class ConfirmationSchema(ApiSchema):
    server_id = fields.UUID(required=True)


class RecordingPositionSchema(ApiSchema):
    recording_id = fields.UUID(load_default=None)
    recording_offset_s = Number(load_default=None, validate=Range(min=0))


class ExpectedMediaSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=OneOf(get_args(MediaKind)))
    bytes = Count(required=True)

    @post_load
    def format_id(self, media: dict[str, Any], **_: Any) -> dict[str, Any]:
        return {**media, "id": str(media["id"])}


class ReceivedItemSchema(ApiSchema):
    """The fields of `ReceivedItem` that a phone sends."""

    id = fields.UUID(required=True)
    project_id = fields.UUID(required=True)
    revision = Count(load_default=0)
    lat = Number(load_default=None, validate=Range(-90, 90))
    lon = Number(load_default=None, validate=Range(-180, 180))
    accuracy_m = Number(load_default=None, validate=Range(min=0))
    expected_media = BoundedList(
        ExpectedMediaSchema, Length(max=MAX_EXPECTED_MEDIA_COUNT), load_default=list
    )

    @validates_schema
    def validate_coordinate_pair(self, item: dict[str, Any], **_: Any) -> None:
        if (item["lat"] is None) != (item["lon"] is None):
            raise ValidationError("lat and lon must both be numbers or both be null.", "lat")

    @post_load
    def clear_missing_location(self, item: dict[str, Any], **_: Any) -> dict[str, Any]:
        """Receivers report (0, 0) when they have no fix."""
        if not item["lat"] and not item["lon"]:
            item.update(lat=None, lon=None, accuracy_m=None)
        return item


def split_utc_offset(item: dict[str, Any], field_name: str) -> dict[str, Any]:
    """Convert the instant `item[field_name]` to UTC, and add its offset as a column value."""
    instant: datetime = item[field_name]
    offset_minutes = int((instant.utcoffset() or timedelta()) / timedelta(minutes=1))
    return {**item, field_name: instant.astimezone(UTC), "utc_offset_minutes": offset_minutes}
