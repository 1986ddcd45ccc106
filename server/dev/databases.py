"""Creation and removal of PostgreSQL databases."""

import os

from sqlalchemy import URL, Engine, NullPool, create_engine, text

from vereda.config import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///vereda_dev"


def get_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def create_database_if_missing(url: URL) -> None:
    engine = create_maintenance_engine(url)
    with engine.connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            name = engine.dialect.identifier_preparer.quote(url.database)
            connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))


def drop_database(url: URL) -> None:
    engine = create_maintenance_engine(url)
    with engine.connect() as connection:
        name = engine.dialect.identifier_preparer.quote(url.database)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def create_maintenance_engine(url: URL) -> Engine:
    maintenance_url = url.set(database="postgres")
    return create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
