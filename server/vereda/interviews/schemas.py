from typing import Any

from marshmallow import fields, post_load
from marshmallow.validate import Length, OneOf

from vereda.api.fields import Count, Flag, Instant, Text, UtcInstant
from vereda.api.schemas import (
    ApiSchema,
    ReceivedItemSchema,
    RecordingPositionSchema,
    split_utc_offset,
)
from vereda.forms.definition import MAX_ID_LENGTH, MAX_QUESTION_COUNT
from vereda.forms.schemas import BoundedList
from vereda.interviews.models import Consent


class ConsentSchema(ApiSchema):
    audio = Flag(required=True)
    photos = Flag(required=True)
    location = Flag(required=True)
    recorded_at = Instant(required=True)

    @post_load
    def build_consent(self, consent: dict[str, Any], **_: Any) -> Consent:
        return Consent(
            audio=consent["audio"],
            photos=consent["photos"],
            location=consent["location"],
            recordedAt=consent["recorded_at"].isoformat(),
        )


class InterviewSchema(ReceivedItemSchema):
    form_id = fields.UUID(required=True)
    form_version = Count(required=True)
    started_at = Instant(required=True)
    updated_at = UtcInstant(required=True)
    consent = fields.Nested(ConsentSchema, load_default=None)

    @post_load
    def extract_utc_offset(self, interview: dict[str, Any], **_: Any) -> dict[str, Any]:
        return split_utc_offset(interview, "started_at")


class AnswerSchema(RecordingPositionSchema):
    id = fields.UUID(required=True)
    question_id = Text(MAX_ID_LENGTH, required=True)
    value = fields.Raw(
        required=True, allow_none=True, metadata={"description": "null clears the answer"}
    )
    updated_at = UtcInstant(required=True)
    revision = Count(load_default=0)


class AnswerBatchSchema(ApiSchema):
    answers = BoundedList(AnswerSchema, Length(max=MAX_QUESTION_COUNT), required=True)


class AnswerResultSchema(ApiSchema):
    id = fields.UUID(required=True)
    status = fields.String(required=True, validate=OneOf(["accepted", "refused"]))
    code = fields.String(allow_none=True)
    reason = fields.String(allow_none=True)


class AnswerResultsSchema(ApiSchema):
    results = fields.List(fields.Nested(AnswerResultSchema), required=True)
