from typing import Any
from uuid import UUID

from marshmallow import fields, post_load
from marshmallow.validate import Length

from vereda.api.authentication import get_user_id
from vereda.api.blueprint import ApiBlueprint
from vereda.api.fields import Flag, Instant, Text
from vereda.api.schemas import (
    ConfirmationSchema,
    ReceivedItemSchema,
    RecordingPositionSchema,
    split_utc_offset,
)
from vereda.forms.definition import MAX_ID_LENGTH, MAX_OPTION_COUNT
from vereda.forms.schemas import BoundedList
from vereda.plants.receipt import receive_plant

blueprint = ApiBlueprint("plants", description="Plant records")


class PlantSchema(ReceivedItemSchema, RecordingPositionSchema):
    interview_id = fields.UUID(load_default=None)
    question_id = Text(MAX_ID_LENGTH, load_default=None)
    local_name = Text(required=True)
    notes = Text(load_default="")
    collected = Flag(load_default=False)
    permit_number = Text(load_default="")
    collection_number = Text(load_default="")
    use_category_ids = BoundedList(
        Text(MAX_ID_LENGTH), Length(max=MAX_OPTION_COUNT), load_default=list
    )
    created_at = Instant(required=True)

    @post_load
    def extract_utc_offset(self, plant: dict[str, Any], **_: Any) -> dict[str, Any]:
        return split_utc_offset(plant, "created_at")


@blueprint.post("/plants")
@blueprint.arguments(PlantSchema())
@blueprint.response(200, ConfirmationSchema)
@blueprint.errors(
    "unauthorized",
    "access_revoked",
    "interview_not_found",
    "id_conflict",
    "deleted",
    "invalid_request",
    "permit_required",
)
def post_plant(plant: dict[str, Any]) -> dict[str, UUID]:
    """Create or update a plant record

    A lower revision than the one stored is confirmed and ignored. So are unknown use categories.
    A field that an administrator has corrected keeps the correction, with this as its original.
    """
    receive_plant(plant, get_user_id())
    return {"server_id": plant["id"]}
