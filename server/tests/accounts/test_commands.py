import pytest

from tests.support.factories import PASSWORD, count_rows, create_user
from vereda.accounts.models import User
from vereda.accounts.service import authenticate_user


def run_create_admin(app, email="rosa@example.org", name="Rosa", password=PASSWORD):
    arguments = ["accounts", "create-admin", "--email", email, "--name", name]
    return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")


def test_create_admin_makes_an_account_that_can_sign_in(app):
    run_create_admin(app, email="Rosa@Example.org")

    assert authenticate_user("rosa@example.org", PASSWORD).is_server_admin


def test_create_admin_stores_an_argon2_hash(app):
    run_create_admin(app)

    assert authenticate_user("rosa@example.org", PASSWORD).password_hash.startswith("$argon2id$")


def test_create_admin_refuses_an_existing_email(app):
    create_user("rosa@example.org")

    assert "already has an account" in run_create_admin(app).output


@pytest.mark.parametrize(("name", "value"), [("email", "rosa"), ("name", " "), ("password", "abc")])
def test_create_admin_names_the_invalid_option(app, name, value):
    result = run_create_admin(app, **{name: value})

    assert f"Invalid value for --{name}" in result.output
    assert count_rows(User) == 0
