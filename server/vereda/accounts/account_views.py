"""The signed-in user's own account."""

from uuid import UUID

from flask import flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_babel import force_locale, gettext
from flask_login import login_user

from vereda.accounts.passwords import replace_password
from vereda.accounts.phones import list_phones, revoke_phone
from vereda.accounts.web_forms import ChangePasswordForm, ProfileForm
from vereda.console.access import create_user_blueprint, get_user
from vereda.console.i18n import get_language, remember_language
from vereda.database import db
from vereda.extensions import limiter

blueprint = create_user_blueprint("account", __name__, "/console/account")


@blueprint.get("")
def show_account(
    profile_form: ProfileForm | None = None, password_form: ChangePasswordForm | None = None
) -> str:
    user = get_user()
    profile = {"display_name": user.display_name, "language": get_language()}
    return render_template(
        "accounts/account.html",
        profile_form=profile_form or ProfileForm(formdata=None, data=profile),
        password_form=password_form or ChangePasswordForm(user.email),
        phones=list_phones(user.id),
    )


@blueprint.post("/profile")
def update_profile() -> ResponseReturnValue:
    form = ProfileForm()
    if not form.validate():
        return show_account(profile_form=form)
    get_user().display_name = form.display_name.data
    get_user().language = form.language.data
    db.session.commit()
    with force_locale(form.language.data):
        flash(gettext("Your profile was saved."), "success")
    response = redirect(url_for(".show_account"))
    remember_language(response, form.language.data)
    return response


@blueprint.post("/password")
@limiter.limit("10 per minute")
def change_password() -> ResponseReturnValue:
    user = get_user()
    form = ChangePasswordForm(user.email)
    if not form.validate():
        return show_account(password_form=form)
    replace_password(user, form.new_password.data)
    db.session.commit()
    # The new password ended every session, this one included.
    login_user(user)
    flash(gettext("Your password was changed."), "success")
    return redirect(url_for(".show_account"))


@blueprint.post("/phones/<uuid:session_id>/sign-out")
def sign_out_phone(session_id: UUID) -> ResponseReturnValue:
    revoke_phone(get_user().id, session_id)
    db.session.commit()
    flash(gettext("The phone was signed out."), "success")
    return redirect(url_for(".show_account"))
