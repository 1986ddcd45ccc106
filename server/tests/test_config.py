import os
import subprocess
import sys
from pathlib import Path

import pytest

from vereda.config import REQUIRED_SETTINGS, SettingsError, load_server_config

SETTINGS = dict.fromkeys(REQUIRED_SETTINGS, "x" * 32) | {
    "DATABASE_URL": "postgresql://vereda@db.example.org/vereda",
    "PUBLIC_URL": "https://vereda.example.org/",
    "SMTP_URL": "smtp+starttls://team%40example.org:p%2Fw@mail.example.org",
}


def run_flask_without_settings(*arguments):
    return subprocess.run(
        [sys.executable, "-m", "flask", "--app", "vereda", *arguments],
        cwd=Path(__file__).parent.parent,
        env={name: value for name, value in os.environ.items() if name not in REQUIRED_SETTINGS},
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_serving_without_settings_names_every_missing_one():
    result = run_flask_without_settings("run")

    assert f"Missing environment variables: {', '.join(REQUIRED_SETTINGS)}." in result.stderr


def test_command_without_settings_succeeds_when_it_needs_no_database():
    assert "/health" in run_flask_without_settings("routes").stdout


def test_command_without_settings_names_the_database_url_when_it_needs_one():
    result = run_flask_without_settings("db", "upgrade")

    assert result.stderr.strip() == "Error: Missing environment variables: DATABASE_URL."


def test_plain_database_url_selects_psycopg2():
    url = load_server_config(SETTINGS)["SQLALCHEMY_DATABASE_URI"]

    assert url.drivername == "postgresql+psycopg2"


def test_smtp_url_gives_the_mail_settings():
    expected = {
        "MAIL_SERVER": "mail.example.org",
        "MAIL_PORT": 587,
        "MAIL_USE_TLS": True,
        "MAIL_USERNAME": "team@example.org",
        "MAIL_PASSWORD": "p/w",
    }

    assert load_server_config(SETTINGS).items() >= expected.items()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///vereda.db"),
        ("SECRET_KEY", "short"),
        ("PUBLIC_URL", "vereda.example.org"),
        ("SMTP_URL", "mail.example.org"),
        ("TRUSTED_PROXY_COUNT", "yes"),
    ],
)
def test_malformed_setting_is_named(name, value):
    with pytest.raises(SettingsError, match=name):
        load_server_config({**SETTINGS, name: value})
