from typing import Any
from uuid import UUID

from sqlalchemy import select

from vereda.api.access import require_membership
from vereda.api.authentication import get_user_id
from vereda.api.blueprint import ApiBlueprint
from vereda.database import db
from vereda.forms.models import Form, FormVersion
from vereda.forms.schemas import FormSchema

blueprint = ApiBlueprint("forms", description="Published forms")


@blueprint.get("/projects/<uuid:project_id>/forms")
@blueprint.response(200, FormSchema(many=True))
@blueprint.errors("unauthorized", "access_revoked")
def list_forms(project_id: UUID) -> list[dict[str, Any]]:
    """List the current version of each published form that is not archived"""
    require_membership(project_id, get_user_id())
    versions = db.session.scalars(
        select(FormVersion)
        .join(FormVersion.form)
        .where(Form.project_id == project_id, ~Form.is_archived)
        .where(FormVersion.version == Form.current_version)
        .order_by(Form.created_at, Form.id)
    )
    return [
        {"id": version.form_id, "projectId": project_id, "version": version.version}
        | dict(version.definition)
        for version in versions
    ]
