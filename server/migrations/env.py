"""Runs migrations on the application's database, in one transaction."""

from alembic import context

from vereda.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
