"""`flask accounts` commands."""

import click
from flask.cli import AppGroup

from vereda.accounts.service import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    create_user,
    find_user,
    is_valid_email,
)
from vereda.database import db

accounts_commands = AppGroup("accounts", help="Manage accounts.")


@accounts_commands.command("create-admin")
@click.option("--email", prompt=True)
@click.option("--name", prompt=True, help="The name that the team sees.")
@click.password_option()
def create_admin(email: str, name: str, password: str) -> None:
    """Create an account that can create projects and invite a team."""
    if not is_valid_email(email.strip()):
        raise click.BadParameter(f"{email!r} is not an email address.", param_hint="--email")
    if find_user(email):
        raise click.BadParameter(f"{email} already has an account.", param_hint="--email")
    if not name.strip():
        raise click.BadParameter("The name is empty.", param_hint="--name")
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        message = f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        raise click.BadParameter(message, param_hint="--password")

    user = create_user(email, name, password)
    user.is_server_admin = True
    db.session.commit()
    click.echo(f"Created the administrator {user.email}.")
