"""Alembic's entry point, for `run_migrations` and for the `alembic` command."""

from alembic import context
from sqlalchemy import Connection

from trachtblick.core.database import create_database_engine
from trachtblick.core.settings import DatabaseSettings
from trachtblick.migrations import load_model_metadata


def migrate_connection(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_model_metadata())
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    migrate_connection(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        migrate_connection(new_connection)
