"""The application with fakes in place of S3, Redis and SMTP."""

import secrets
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_mail import Message, email_dispatched
from sqlalchemy import URL

from dev.directory_storage import DirectoryStorage
from vereda import create_app
from vereda.config import APP_REDIRECT_URI

API_PATH_PATTERN = r"^/(health|auth|projects|interviews|plants|media)(/|$)"


def create_dev_app(
    database_url: URL, data_directory: Path, *, server_port: int, preview_port: int
) -> Flask:
    preview_origins = [f"http://{host}:{preview_port}" for host in ("localhost", "127.0.0.1")]
    config = {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SECRET_KEY": load_secret_key(data_directory / "secret-key"),
        "PUBLIC_URL": f"http://localhost:{server_port}",
        "REDIRECT_URIS": [APP_REDIRECT_URI, *(f"{origin}/auth" for origin in preview_origins)],
        "CELERY": {
            "broker_url": "memory://localhost",
            "broker_transport_options": {"polling_interval": 0.1},
            "task_acks_late": False,
            "worker_prefetch_multiplier": 0,
        },
        "MAIL_DEFAULT_SENDER": "Vereda <vereda@localhost>",
        "MAIL_SUPPRESS_SEND": True,
        "TEMPLATES_AUTO_RELOAD": True,
    }
    app = create_app(config, DirectoryStorage(data_directory / "storage"))
    CORS(app, resources=API_PATH_PATTERN, origins=preview_origins, max_age=600)
    email_dispatched.connect(partial(write_mail, data_directory / "outbox"), app, weak=False)
    return app


def load_secret_key(path: Path) -> str:
    """Return a random key that persists, so that sessions survive a restart."""
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(secrets.token_hex())
    return path.read_text()


def write_mail(outbox_directory: Path, _app: Flask, message: Message) -> None:
    outbox_directory.mkdir(exist_ok=True)
    path = outbox_directory / f"{datetime.now(UTC):%Y%m%dT%H%M%S%f}.eml"
    path.write_bytes(message.as_bytes())
    print(f"Mail to {', '.join(message.recipients)}: {path}", flush=True)
