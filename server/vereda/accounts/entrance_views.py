"""The pages that sign a browser in and out, and reset a password."""

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_babel import gettext
from flask_login import logout_user

from vereda.accounts.passwords import find_user_by_reset_token, replace_password, send_reset_link
from vereda.accounts.rate_limits import limit_failed_sign_ins, limit_reset_requests
from vereda.accounts.service import authenticate_user
from vereda.accounts.web_forms import EmailForm, NewPasswordForm, SignInForm
from vereda.accounts.web_sessions import start_web_session
from vereda.console.i18n import get_language
from vereda.database import db
from vereda.task_queue import enqueue_task

blueprint = Blueprint("entrance", __name__, url_prefix="/console")


def get_return_url() -> str:
    """Return the query parameter `next` if it is a path of the console, never another site."""
    next_path = request.args.get("next", "")
    is_console_path = next_path.startswith("/console/") and next_path.isprintable()
    return next_path if is_console_path else url_for("console.show_home")


@blueprint.route("/sign-in", methods=["GET", "POST"])
@limit_failed_sign_ins
def sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if form.validate_on_submit():
        if user := authenticate_user(form.email.data, form.password.data):
            return start_web_session(user, get_return_url())
        form.add_credentials_error()
    return render_template("accounts/sign_in.html", form=form)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    logout_user()
    session.clear()
    return redirect(url_for(".sign_in"))


@blueprint.route("/forgot-password", methods=["GET", "POST"])
@limit_reset_requests
def request_password_reset() -> ResponseReturnValue:
    form = EmailForm()
    if not form.validate_on_submit():
        return render_template("accounts/forgot_password.html", form=form)
    if not enqueue_task(send_reset_link, form.email.data, get_language()):
        return render_template("accounts/forgot_password.html", form=form, has_failed=True), 503
    return render_template("accounts/forgot_password.html", form=form, is_sent=True)


@blueprint.route("/reset-password/<token>", methods=["GET", "POST"])
def reset_password(token: str) -> ResponseReturnValue:
    user = find_user_by_reset_token(token)
    if user is None:
        return render_template("accounts/reset_password.html"), 410
    form = NewPasswordForm()
    if not form.validate_on_submit():
        return render_template("accounts/reset_password.html", user=user, form=form)
    replace_password(user, form.new_password.data)
    db.session.commit()
    response = start_web_session(user, url_for("account.show_account"))
    flash(gettext("Your password was changed."), "success")
    return response
