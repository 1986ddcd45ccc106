"""The forms of the account pages."""

from flask_babel import gettext, lazy_gettext
from flask_wtf import FlaskForm
from wtforms import EmailField, PasswordField, RadioField, StringField
from wtforms.validators import Length, ValidationError

from vereda.accounts.service import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    authenticate_user,
    is_valid_email,
)
from vereda.console.i18n import LANGUAGE_NAMES
from vereda.console.inputs import MAX_NAME_LENGTH, REQUIRED, build_choices, clean_text, limit_length

MAX_EMAIL_LENGTH = 254


def check_email_syntax(_form: FlaskForm, field: EmailField) -> None:
    if not is_valid_email(field.data or ""):
        raise ValidationError(gettext("Enter an email address, such as name@example.org."))


def create_email_field() -> EmailField:
    validators = [REQUIRED, limit_length(MAX_EMAIL_LENGTH), check_email_syntax]
    return EmailField(lazy_gettext("Email"), validators, filters=[clean_text])


def create_name_field() -> StringField:
    validators = [REQUIRED, limit_length(MAX_NAME_LENGTH)]
    return StringField(lazy_gettext("Your name"), validators, filters=[clean_text])


def create_new_password_field() -> PasswordField:
    message = lazy_gettext("Use at least %(min)d characters.", min=MIN_PASSWORD_LENGTH)
    validators = [Length(MIN_PASSWORD_LENGTH, message=message), limit_length(MAX_PASSWORD_LENGTH)]
    return PasswordField(lazy_gettext("New password"), validators, description=message)


class SignInForm(FlaskForm):
    email = EmailField(lazy_gettext("Email"), [REQUIRED], filters=[clean_text])
    password = PasswordField(lazy_gettext("Password"), [REQUIRED])

    def add_credentials_error(self) -> None:
        self.password.errors = (gettext("The email or password is not right."),)


class EmailForm(FlaskForm):
    email = create_email_field()


class NewPasswordForm(FlaskForm):
    new_password = create_new_password_field()


class NewAccountForm(NewPasswordForm):
    display_name = create_name_field()


class CurrentPasswordForm(FlaskForm):
    current_password = PasswordField(lazy_gettext("Current password"), [REQUIRED])

    def __init__(self, account_email: str) -> None:
        super().__init__()
        self.account_email = account_email

    def validate_current_password(self, field: PasswordField) -> None:
        if authenticate_user(self.account_email, field.data or "") is None:
            raise ValidationError(gettext("This is not the account’s password."))


class ChangePasswordForm(CurrentPasswordForm):
    new_password = create_new_password_field()


class ProfileForm(FlaskForm):
    display_name = create_name_field()
    language = RadioField(lazy_gettext("Language"), choices=build_choices(LANGUAGE_NAMES))
