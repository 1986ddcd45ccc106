"""Changing and resetting a password."""

from celery import shared_task
from flask import current_app
from flask_babel import force_locale, gettext
from itsdangerous import BadData, URLSafeTimedSerializer
from sqlalchemy import delete

from vereda.accounts.models import DeviceSession, User
from vereda.accounts.service import find_user, hash_password
from vereda.accounts.web_sessions import load_user
from vereda.console.i18n import LOCALES
from vereda.console.urls import build_public_url
from vereda.database import db
from vereda.mail import send_mail

RESET_LINK_MAX_AGE_S = 60 * 60


def replace_password(user: User, password: str) -> None:
    """Set the password, which signs out every browser and phone. The caller commits."""
    user.password_hash = hash_password(password)
    db.session.execute(delete(DeviceSession).filter_by(user_id=user.id))


def create_reset_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="password-reset")


@shared_task
def send_reset_link(email: str, language: str) -> None:
    """Mail a link if `email` has an account.

    The look-up is part of the task, so that no response or response time reveals an account.
    """
    if user := find_user(email):
        with force_locale(LOCALES[language]):
            send_mail.delay(user.email, gettext("Reset your password"), build_reset_text(user))


def build_reset_text(user: User) -> str:
    token = create_reset_serializer().dumps(user.get_id())
    paragraphs = [
        gettext("Open this link within an hour to choose a new password for Vereda:"),
        build_public_url("entrance.reset_password", token=token),
        gettext("If you did not ask for it, ignore this message. Your password stays the same."),
    ]
    return "\n\n".join(paragraphs)


def find_user_by_reset_token(token: str) -> User | None:
    try:
        return load_user(create_reset_serializer().loads(token, max_age=RESET_LINK_MAX_AGE_S))
    except BadData:
        return None
