"""Everything that is registered on the application: models, routes and commands."""

from importlib import import_module

import click
from flask import Flask

from vereda.accounts.commands import accounts_commands
from vereda.api.setup import init_api
from vereda.console.setup import init_console
from vereda.forms.commands import forms_commands
from vereda.indices.commands import indices_commands

# Modules that define tables or tasks, imported so that Alembic and Celery know them.
MODULE_NAMES = [
    "vereda.accounts.models",
    "vereda.accounts.passwords",
    "vereda.corrections.models",
    "vereda.deletion.models",
    "vereda.deletion.tasks",
    "vereda.exports.models",
    "vereda.exports.tasks",
    "vereda.forms.models",
    "vereda.informants.models",
    "vereda.interviews.models",
    "vereda.mail",
    "vereda.media.models",
    "vereda.media.tasks",
    "vereda.plants.models",
    "vereda.projects.models",
    "vereda.species.models",
]

COMMAND_GROUPS: list[click.Group] = [
    accounts_commands,
    forms_commands,
    indices_commands,
]


def register_features(app: Flask) -> None:
    for module_name in MODULE_NAMES:
        import_module(module_name)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    init_api(app)
    init_console(app)
