"""Error pages."""

from flask import render_template, request
from flask_babel import lazy_gettext
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import HTTPException

APP_SIGN_IN_PATH = "/auth/sign-in"

INVALID_REQUEST_MESSAGE = (
    lazy_gettext("This link does not work"),
    lazy_gettext("Nothing was changed. Go back and start again."),
)
EXPIRED_FORM_MESSAGE = (
    lazy_gettext("This page has expired"),
    lazy_gettext("Nothing was changed. Go back, reload the page and try again."),
)
SERVER_ERROR_MESSAGE = (
    lazy_gettext("Something went wrong on the server"),
    lazy_gettext("The data already received is safe. Try again in a moment."),
)
MESSAGES_BY_STATUS = {
    403: (
        lazy_gettext("This page is for administrators"),
        lazy_gettext("Ask an administrator of the project to do this, or to change your role."),
    ),
    404: (
        lazy_gettext("Page not found"),
        lazy_gettext("It may have been deleted, or your account may not have access to it."),
    ),
    413: (
        lazy_gettext("That is too large to send"),
        lazy_gettext("Nothing was changed. Go back and try a smaller file or a shorter text."),
    ),
    429: (
        lazy_gettext("Too many attempts"),
        lazy_gettext("Wait a few minutes, then go back and try again."),
    ),
}


def is_console_request() -> bool:
    return request.path == "/" or request.path.split("/")[1] == "console"


def is_page_request() -> bool:
    return is_console_request() or request.path == APP_SIGN_IN_PATH


def render_error_page(error: HTTPException) -> tuple[str, int, list[tuple[str, str]]]:
    status = error.code or 500
    if isinstance(error, CSRFError):
        title, explanation = EXPIRED_FORM_MESSAGE
    else:
        default_message = SERVER_ERROR_MESSAGE if status >= 500 else INVALID_REQUEST_MESSAGE
        title, explanation = MESSAGES_BY_STATUS.get(status, default_message)
    page = render_template(
        "console/error.html",
        title=title,
        explanation=explanation,
        is_home_linked=is_console_request(),
    )
    return page, status, error.get_headers()
