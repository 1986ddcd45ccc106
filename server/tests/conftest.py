"""Fixtures on a PostgreSQL database that each test process creates, migrates and drops."""

from uuid import uuid4

import pytest
from argon2 import PasswordHasher, profiles
from flask_migrate import upgrade
from sqlalchemy import text

from dev.databases import create_database_if_missing, drop_database, get_database_url
from dev.directory_storage import DirectoryStorage
from tests.support import factories
from tests.support.clients import IsolatedClient
from tests.support.phone import create_phone
from vereda import create_app
from vereda.accounts import service as accounts_service
from vereda.database import db
from vereda.extensions import limiter, mail


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url().set(database=f"vereda_test_{uuid4().hex}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def migrated_app(database_url):
    app = create_app(
        {
            "TESTING": True,
            "SQLALCHEMY_DATABASE_URI": database_url,
            "SECRET_KEY": uuid4().hex,
            "WTF_CSRF_ENABLED": False,
            "MAIL_DEFAULT_SENDER": "vereda@example.org",
            "CELERY": {
                "broker_url": "memory://localhost",
                "task_always_eager": True,
                "task_eager_propagates": True,
            },
        }
    )
    app.test_client_class = IsolatedClient
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def storage(tmp_path):
    return DirectoryStorage(tmp_path / "storage")


@pytest.fixture
def app(migrated_app, storage, monkeypatch):
    """The application with empty tables and storage, and an application context."""
    monkeypatch.setitem(migrated_app.extensions, "storage", storage)
    migrated_app.extensions["celery"].set_current()
    migrated_app.extensions["celery"].set_default()
    fast_hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    monkeypatch.setattr(accounts_service, "password_hasher", fast_hasher)
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        delete_all_rows()
        limiter.reset()


def delete_all_rows():
    tables = reversed(db.metadata.sorted_tables)
    db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
    db.session.commit()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def admin(app):
    return factories.create_user(display_name="Rosa Huamán")


@pytest.fixture
def project(admin):
    return factories.create_project(admin)


@pytest.fixture
def researcher(project):
    return factories.create_member(project, display_name="Inés Quispe")


@pytest.fixture
def form(project):
    return factories.create_form(project)


@pytest.fixture
def interview(form, researcher):
    return factories.create_interview(form, researcher)


@pytest.fixture
def phone(app, researcher):
    return create_phone(app, researcher)
