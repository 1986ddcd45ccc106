from marshmallow import fields
from sqlalchemy import select

from vereda.api.blueprint import ApiBlueprint
from vereda.api.schemas import ApiSchema
from vereda.database import db

blueprint = ApiBlueprint("health", description="Availability", is_public=True)


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
@blueprint.errors("unavailable")
def get_health() -> dict[str, str]:
    """Check that the server and its database answer"""
    db.session.execute(select(1))
    return {"status": "ok"}
