"""The application factory."""

import os
from collections.abc import Mapping
from typing import Any

import click
from flask import Flask
from flask.cli import FlaskGroup
from werkzeug.middleware.proxy_fix import ProxyFix

from vereda.config import DEFAULT_CONFIG, load_command_config, load_server_config
from vereda.database import db
from vereda.extensions import limiter, mail, migrate
from vereda.registry import register_features
from vereda.storage.base import ObjectStorage
from vereda.storage.s3 import S3Storage
from vereda.task_queue import init_celery


def create_app(
    config: Mapping[str, Any] | None = None, storage: ObjectStorage | None = None
) -> Flask:
    """Create the application.

    `config` defaults to the environment's settings, and `storage` to the S3 bucket they name.
    """
    app = Flask("vereda", static_folder=None)
    app.config.update(DEFAULT_CONFIG)
    app.config.update(load_environment_config() if config is None else config)

    if storage is None and "S3" in app.config:
        storage = S3Storage(**app.config["S3"])
    app.extensions["storage"] = storage

    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    db.init_app(app)
    migrate.init_app(app, db)
    mail.init_app(app)
    limiter.init_app(app)
    init_celery(app)
    register_features(app)
    return app


def load_environment_config() -> dict[str, Any]:
    if is_non_serving_command():
        return load_command_config(os.environ)
    return load_server_config(os.environ)


def is_non_serving_command() -> bool:
    """Return whether this process is a `flask` command other than `flask run`."""
    context = click.get_current_context(silent=True)
    if context is None or not isinstance(context.find_root().command, FlaskGroup):
        return False
    return context.info_name != "run"
