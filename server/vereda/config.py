"""Flask configuration: defaults, and the production settings read from the environment."""

from collections.abc import Mapping
from typing import Any, NoReturn
from urllib.parse import unquote, urlsplit

import click
from sqlalchemy import URL, make_url

MEBIBYTE = 1024 * 1024
MIN_SECRET_KEY_LENGTH = 32
APP_REDIRECT_URI = "org.vereda.app://auth"
SMTP_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}

REQUIRED_SETTINGS = (
    "DATABASE_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "REDIS_URL",
    "S3_ENDPOINT_URL",
    "S3_BUCKET",
    "S3_ACCESS_KEY_ID",
    "S3_SECRET_ACCESS_KEY",
    "SMTP_URL",
    "MAIL_SENDER",
)

DEFAULT_CONFIG: dict[str, Any] = {
    "PUBLIC_URL": "http://localhost",
    "REDIRECT_URIS": [APP_REDIRECT_URI],
    "REDIS_URL": None,
    "TRUSTED_PROXY_COUNT": 0,
    "CELERY": {},
    # An imported file of 10 MiB plus its form. deploy/nginx.conf has the same limit.
    "MAX_CONTENT_LENGTH": 11 * MEBIBYTE,
    "MAX_FORM_MEMORY_SIZE": 2 * MEBIBYTE,
    "RATELIMIT_STORAGE_URI": "memory://",
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "pool_pre_ping": True,
        "connect_args": {"connect_timeout": 10},
        # Keeps answers and file keys out of logged errors.
        "hide_parameters": True,
    },
    "API_TITLE": "Vereda",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
}


class SettingsError(click.ClickException):
    """A setting is missing or malformed."""


def load_server_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration of a process that serves requests or runs tasks."""
    missing_names = [name for name in REQUIRED_SETTINGS if not environment.get(name)]
    if missing_names:
        raise SettingsError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise SettingsError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    redis_url = environment["REDIS_URL"]
    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "SECRET_KEY": environment["SECRET_KEY"],
        "PUBLIC_URL": parse_public_url(environment["PUBLIC_URL"]),
        "REDIRECT_URIS": environment.get("REDIRECT_URIS", "").split() or [APP_REDIRECT_URI],
        "TRUSTED_PROXY_COUNT": parse_proxy_count(environment.get("TRUSTED_PROXY_COUNT") or "1"),
        "REDIS_URL": redis_url,
        "CELERY": {"broker_url": redis_url},
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
        "S3": {
            "endpoint_url": environment["S3_ENDPOINT_URL"],
            "bucket": environment["S3_BUCKET"],
            "access_key_id": environment["S3_ACCESS_KEY_ID"],
            "secret_access_key": environment["S3_SECRET_ACCESS_KEY"],
            "region": environment.get("S3_REGION") or "us-east-1",
        },
        "MAIL_DEFAULT_SENDER": environment["MAIL_SENDER"],
        **parse_smtp_url(environment["SMTP_URL"]),
    }


def load_command_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration of a `flask` command, which needs at most DATABASE_URL."""
    if environment.get("DATABASE_URL"):
        return {"SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"])}
    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url("postgresql://"),
        "SQLALCHEMY_ENGINE_OPTIONS": {"creator": refuse_database_connection},
    }


def refuse_database_connection() -> NoReturn:
    raise SettingsError("Missing environment variables: DATABASE_URL.")


def parse_database_url(text: str) -> URL:
    """Select psycopg2, since SQLAlchemy maps a plain postgresql:// URL to psycopg 3."""
    if not text.startswith(("postgresql://", "postgres://", "postgresql+psycopg2://")):
        raise SettingsError("DATABASE_URL must start with postgresql://.")
    return make_url(text).set(drivername="postgresql+psycopg2")


def parse_public_url(text: str) -> str:
    url = urlsplit(text)
    if url.scheme not in ("http", "https") or not url.hostname or url.path.strip("/"):
        raise SettingsError(f"PUBLIC_URL must have the form https://host, not {text!r}.")
    return f"{url.scheme}://{url.netloc}"


def parse_proxy_count(text: str) -> int:
    if not text.isdecimal():
        raise SettingsError(f"TRUSTED_PROXY_COUNT must be a whole number, not {text!r}.")
    return int(text)


def parse_smtp_url(text: str) -> dict[str, Any]:
    url = urlsplit(text)
    if url.scheme not in SMTP_PORTS or not url.hostname:
        raise SettingsError("SMTP_URL must start with smtps://, smtp+starttls:// or smtp://.")
    return {
        "MAIL_SERVER": url.hostname,
        "MAIL_PORT": url.port or SMTP_PORTS[url.scheme],
        "MAIL_USE_SSL": url.scheme == "smtps",
        "MAIL_USE_TLS": url.scheme == "smtp+starttls",
        "MAIL_USERNAME": url.username and unquote(url.username),
        "MAIL_PASSWORD": url.password and unquote(url.password),
    }
