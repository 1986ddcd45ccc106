from uuid import uuid4

from tests.console.access.table import (
    ADMINS,
    ALLOWED,
    PUBLIC,
    SIGN_IN,
    SIGNED_IN,
    Route,
    create_policy,
)
from vereda.database import db
from vereda.projects.invitations import create_serializer, save_invitation

ADMINS_OF_ANY_PROJECT = create_policy(SIGN_IN, ALLOWED, 403, 403, ALLOWED)


def create_invitation(study):
    invitation = save_invitation(study.project, "new@example.org", "admin", study.users["admin"])
    db.session.commit()
    return {"invitation_id": invitation.id}


def create_invitation_token(study):
    return {"token": create_serializer().dumps(create_invitation(study)["invitation_id"].hex)}


ROUTES = [
    Route("project_list.list_projects", "GET", SIGNED_IN),
    Route("project_list.create_project", "POST", ADMINS_OF_ANY_PROJECT),
    Route("team.show_team", "GET", ADMINS),
    Route("team.rename_project", "POST", ADMINS),
    Route("team.invite_member", "POST", ADMINS),
    Route("team.resend_invitation", "POST", ADMINS, create_invitation),
    Route("team.cancel_invitation", "POST", ADMINS, create_invitation),
    Route("invitation.accept_invitation", "GET", PUBLIC, create_invitation_token),
    Route("invitation.accept_invitation", "POST", PUBLIC, create_invitation_token),
    Route("members.show_member", "GET", ADMINS),
    Route("members.change_role", "POST", ADMINS),
    Route("members.remove_member", "POST", ADMINS),
    Route("members.sign_out_phone", "POST", ADMINS, lambda _: {"session_id": uuid4()}),
]
