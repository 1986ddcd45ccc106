"""Browser sessions, kept by Flask-Login."""

from uuid import UUID

from flask import Flask, redirect, request, session, url_for
from flask_login import LoginManager, login_user
from werkzeug import Response

from vereda.accounts.models import User
from vereda.console.i18n import remember_language
from vereda.database import db


def load_user(login_id: str) -> User | None:
    """Return the user whose `get_id()` is `login_id`; a new password invalidates the id."""
    user = db.session.get(User, UUID(login_id.split(":")[0]))
    return user if user and user.get_id() == login_id else None


def start_web_session(user: User, target_url: str) -> Response:
    session.clear()
    login_user(user)
    response = redirect(target_url)
    if user.language:
        remember_language(response, user.language)
    return response


def redirect_to_sign_in() -> Response:
    is_returnable = request.method == "GET" and request.endpoint != "console.show_home"
    next_path = request.full_path.removesuffix("?") if is_returnable else None
    return redirect(url_for("entrance.sign_in", next=next_path))


def init_web_sessions(app: Flask) -> None:
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.user_loader(load_user)
    login_manager.unauthorized_handler(redirect_to_sign_in)
