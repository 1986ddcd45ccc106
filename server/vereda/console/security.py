"""Cookies, CSRF protection and response headers of the pages."""

from urllib.parse import urlsplit

from flask import Flask, Response, current_app, request
from flask_wtf.csrf import CSRFProtect

from vereda.console.errors import APP_SIGN_IN_PATH, is_console_request, is_page_request

csrf = CSRFProtect()


def get_redirect_source(redirect_uri: str) -> str:
    """Return the CSP source for `redirect_uri`: its origin, or the scheme of a deep link."""
    parts = urlsplit(redirect_uri)
    is_web_address = parts.scheme in ("http", "https")
    return f"{parts.scheme}://{parts.netloc}" if is_web_address else f"{parts.scheme}:"


def build_content_security_policy() -> str:
    form_targets = ["'self'"]
    # Browsers apply form-action to the redirect that follows a POST.
    if request.path == APP_SIGN_IN_PATH:
        form_targets += map(get_redirect_source, current_app.config["REDIRECT_URIS"])
    return (
        "default-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'; "
        f"form-action {' '.join(form_targets)}"
    )


def add_security_headers(response: Response) -> Response:
    if is_page_request():
        response.headers["Content-Security-Policy"] = build_content_security_policy()
        response.headers["X-Content-Type-Options"] = "nosniff"
        response.headers["Referrer-Policy"] = "same-origin"
        response.headers.setdefault("Cache-Control", "no-store")
    return response


def check_csrf_token() -> None:
    """Protect the console. The API authenticates with bearer tokens and needs no CSRF token."""
    if is_console_request() and request.endpoint and current_app.config["WTF_CSRF_ENABLED"]:
        csrf.protect()


def init_security(app: Flask) -> None:
    app.config.update(
        SESSION_COOKIE_SECURE=app.config["PUBLIC_URL"].startswith("https://"),
        SESSION_COOKIE_SAMESITE="Lax",
        WTF_CSRF_CHECK_DEFAULT=False,
        # A token lasts as long as its session, so a page left open can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    app.before_request(check_csrf_token)
    app.after_request(add_security_headers)
