from typing import Any, get_args

from marshmallow import fields
from marshmallow.validate import OneOf
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from vereda.api.authentication import get_user_id
from vereda.api.blueprint import ApiBlueprint
from vereda.api.schemas import ApiSchema
from vereda.database import db
from vereda.forms.schemas import TextMapSchema
from vereda.projects.models import Membership, Project, Role

blueprint = ApiBlueprint("projects", description="The user's projects")


class UseCategorySchema(ApiSchema):
    id = fields.String(required=True)
    label = fields.Nested(TextMapSchema, required=True)


class ProjectSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role = fields.String(required=True, validate=OneOf(get_args(Role)))
    forms_version = fields.Integer(required=True)
    use_categories = fields.List(fields.Nested(UseCategorySchema))


@blueprint.get("/projects")
@blueprint.response(200, ProjectSchema(many=True))
@blueprint.errors("unauthorized")
def list_projects() -> list[dict[str, Any]]:
    """List the projects of which the user is a member"""
    rows = db.session.execute(
        select(Project, Membership.role)
        .join(Project.memberships)
        .where(Membership.user_id == get_user_id())
        .options(selectinload(Project.use_categories))
        .order_by(Project.created_at, Project.name)
    )
    return [
        {
            "id": project.id,
            "name": project.name,
            "role": role,
            "forms_version": project.forms_version,
            "use_categories": project.active_use_categories,
        }
        for project, role in rows
    ]
