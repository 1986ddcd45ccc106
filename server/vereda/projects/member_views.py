"""One member's page: role, phones and removal."""

from uuid import UUID

from flask import abort, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext

from vereda.accounts.phones import list_phones, revoke_phone
from vereda.console.access import create_project_blueprint, get_project, get_user
from vereda.console.live import reset_admin_room
from vereda.database import db
from vereda.projects.models import Membership
from vereda.projects.team import LastAdminError, delete_membership, set_member_role
from vereda.projects.web_forms import RoleForm

blueprint = create_project_blueprint("members", __name__, is_admin_only=True)


def get_member_or_404(user_id: UUID) -> Membership:
    return db.get_or_404(Membership, (get_project().id, user_id))


def commit_team_change(user_id: UUID, message: str) -> ResponseReturnValue:
    db.session.commit()
    reset_admin_room(get_project().id)
    flash(message, "success")
    # Administrators who changed their own membership may have lost access to the Team page.
    endpoint = "project_list.list_projects" if user_id == get_user().id else "team.show_team"
    return redirect(url_for(endpoint))


@blueprint.errorhandler(LastAdminError)
def explain_last_admin(_error: LastAdminError) -> ResponseReturnValue:
    message = gettext("A project needs an administrator. Give that role to someone else first.")
    flash(message, "danger")
    return redirect(url_for(".show_member", **request.view_args or {}))


@blueprint.get("/team/members/<uuid:user_id>")
def show_member(user_id: UUID) -> str:
    member = get_member_or_404(user_id)
    return render_template(
        "projects/member.html",
        member=member,
        form=RoleForm(obj=member),
        phones=list_phones(user_id),
    )


@blueprint.post("/team/members/<uuid:user_id>/role")
def change_role(user_id: UUID) -> ResponseReturnValue:
    member = get_member_or_404(user_id)
    form = RoleForm()
    if not form.validate():
        abort(400)
    set_member_role(member, form.role.data)
    return commit_team_change(user_id, gettext("The role was saved."))


@blueprint.post("/team/members/<uuid:user_id>/remove")
def remove_member(user_id: UUID) -> ResponseReturnValue:
    member = get_member_or_404(user_id)
    message = gettext("%(name)s is no longer in the project.", name=member.user.display_name)
    delete_membership(member)
    return commit_team_change(user_id, message)


@blueprint.post("/team/members/<uuid:user_id>/phones/<uuid:session_id>/sign-out")
def sign_out_phone(user_id: UUID, session_id: UUID) -> ResponseReturnValue:
    revoke_phone(get_member_or_404(user_id).user_id, session_id)
    db.session.commit()
    flash(gettext("The phone was signed out."), "success")
    return redirect(url_for(".show_member", user_id=user_id))
