"""Creation and removal of development and test databases on the server in DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_SERVER_URL = "postgresql:///postgres"
FIRST_VERSION_WITH_COPY_STRATEGY = 150_000


def get_server_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL


def get_database_url(name: str) -> str:
    return make_url(get_server_url()).set(database=name).render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection[tuple[str]]:
    return psycopg.connect(get_server_url(), autocommit=True)


def list_databases(prefix: str) -> list[str]:
    """Return the names that start with `prefix`, newest first."""
    statement = "SELECT datname FROM pg_database WHERE starts_with(datname, %s) ORDER BY oid DESC"
    with connect_to_server() as connection:
        return [name for (name,) in connection.execute(statement, [prefix])]


def create_database(name: str, template: str = "template0") -> str:
    """Create the database `name` as a copy of `template` and return its URL."""
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'").format(
        sql.Identifier(name), sql.Identifier(template)
    )
    with connect_to_server() as connection:
        has_strategies = connection.info.server_version >= FIRST_VERSION_WITH_COPY_STRATEGY
        # The default strategy would write all of a seeded template to the write-ahead log.
        if has_strategies and template != "template0":
            statement += sql.SQL(" STRATEGY FILE_COPY")
        connection.execute(statement)
    return get_database_url(name)


def rename_database(name: str, new_name: str) -> None:
    statement = sql.SQL("ALTER DATABASE {} RENAME TO {}")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(name), sql.Identifier(new_name)))


def drop_database(name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(template: str = "template0") -> Iterator[str]:
    """Provide the URL of a new database, and drop the database afterwards."""
    name = f"trachtblick_test_{uuid4().hex}"
    try:
        yield create_database(name, template)
    finally:
        drop_database(name)
