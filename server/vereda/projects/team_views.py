"""The Team page: the project's name, its members and its invitations."""

from uuid import UUID

from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from sqlalchemy import select

from vereda.console.access import create_project_blueprint, get_project, get_user
from vereda.database import db
from vereda.projects.invitations import (
    build_invitation_url,
    list_invitations,
    save_invitation,
    send_invitation_mail,
)
from vereda.projects.models import Invitation, Role
from vereda.projects.server_link import build_server_link, render_qr_code
from vereda.projects.team import list_members
from vereda.projects.web_forms import ROLE_LABELS, InvitationForm, ProjectNameForm

blueprint = create_project_blueprint("team", __name__, is_admin_only=True)
blueprint.add_app_template_global(build_server_link)
blueprint.add_app_template_global(render_qr_code)


def get_invitation_or_404(invitation_id: UUID) -> Invitation:
    query = select(Invitation).filter_by(id=invitation_id, project_id=get_project().id)
    invitation: Invitation = db.first_or_404(query)
    return invitation


def send_invitation(email: str, role: Role) -> ResponseReturnValue:
    invitation = save_invitation(get_project(), email, role, get_user())
    db.session.commit()
    if send_invitation_mail(invitation):
        flash(gettext("An invitation is on its way to %(email)s.", email=email), "success")
    else:
        flash(gettext("The mail could not be sent. Copy the link and pass it on."), "warning")
    return redirect(url_for(".show_team"))


@blueprint.get("/team")
def show_team(
    invitation_form: InvitationForm | None = None, name_form: ProjectNameForm | None = None
) -> str:
    project = get_project()
    return render_template(
        "projects/team.html",
        members=list_members(project),
        invitations=list_invitations(project),
        build_invitation_url=build_invitation_url,
        invitation_form=invitation_form or InvitationForm(formdata=None),
        name_form=name_form or ProjectNameForm(formdata=None, obj=project),
        role_labels=ROLE_LABELS,
    )


@blueprint.post("/team/project-name")
def rename_project() -> ResponseReturnValue:
    form = ProjectNameForm()
    if not form.validate():
        return show_team(name_form=form)
    get_project().name = form.name.data
    db.session.commit()
    flash(gettext("The project was renamed."), "success")
    return redirect(url_for(".show_team"))


@blueprint.post("/team/invitations")
def invite_member() -> ResponseReturnValue:
    form = InvitationForm()
    if not form.validate():
        return show_team(invitation_form=form)
    return send_invitation(form.email.data, form.role.data)


@blueprint.post("/team/invitations/<uuid:invitation_id>/resend")
def resend_invitation(invitation_id: UUID) -> ResponseReturnValue:
    invitation = get_invitation_or_404(invitation_id)
    return send_invitation(invitation.email, invitation.role)


@blueprint.post("/team/invitations/<uuid:invitation_id>/cancel")
def cancel_invitation(invitation_id: UUID) -> ResponseReturnValue:
    db.session.delete(get_invitation_or_404(invitation_id))
    db.session.commit()
    flash(gettext("The invitation was cancelled. Its link no longer works."), "success")
    return redirect(url_for(".show_team"))
