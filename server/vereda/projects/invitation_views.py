"""The page behind an invitation's link."""

from flask import Blueprint, flash, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import current_user
from flask_wtf import FlaskForm

from vereda.accounts.models import User
from vereda.accounts.service import create_user, find_user
from vereda.accounts.web_forms import CurrentPasswordForm, NewAccountForm
from vereda.accounts.web_sessions import start_web_session
from vereda.console.i18n import get_language
from vereda.database import db
from vereda.extensions import limiter
from vereda.projects.invitations import lock_valid_invitation, redeem_invitation
from vereda.projects.web_forms import ROLE_LABELS

blueprint = Blueprint("invitation", __name__, url_prefix="/console")


def create_acceptance_form(invitee: User | None) -> FlaskForm:
    """Administrators can copy the link, so it never opens an existing account by itself."""
    if invitee is None:
        return NewAccountForm()
    return FlaskForm() if invitee == current_user else CurrentPasswordForm(invitee.email)


@blueprint.route("/invitations/<token>", methods=["GET", "POST"])
@limiter.limit("10 per minute", key_func=lambda: request.path, methods=["POST"])
def accept_invitation(token: str) -> ResponseReturnValue:
    invitation = lock_valid_invitation(token)
    if invitation is None:
        return render_template("projects/accept_invitation.html"), 410
    invitee = find_user(invitation.email)
    form = create_acceptance_form(invitee)
    if not form.validate_on_submit():
        return render_template(
            "projects/accept_invitation.html",
            invitation=invitation,
            form=form,
            role_labels=ROLE_LABELS,
        )

    project = invitation.project
    user = invitee or create_user(
        invitation.email, form.data["display_name"], form.data["new_password"], get_language()
    )
    redeem_invitation(invitation, user)
    db.session.commit()
    response = start_web_session(user, url_for("overview.show_overview", project_id=project.id))
    flash(gettext("Welcome to %(project)s.", project=project.name), "success")
    return response
