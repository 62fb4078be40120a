"""Creation and removal of development and test databases on the server in DATABASE_URL."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_SERVER_URL = "postgresql:///postgres"


def get_server_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL


def get_database_url(name: str) -> str:
    return make_url(get_server_url()).set(database=name).render_as_string(hide_password=False)


def create_database(name: str, template: str = "template0") -> str:
    """Create the database `name` as a copy of `template` and return its URL."""
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
    with psycopg.connect(get_server_url(), autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template)))
    return get_database_url(name)


def drop_database(name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with psycopg.connect(get_server_url(), autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(name)))
