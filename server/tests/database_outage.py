from contextlib import contextmanager

from psycopg import sql
from sqlalchemy import make_url

from dev.databases import connect_to_server


@contextmanager
def stop_database(database_url):
    """End and refuse the connections of one database, as a restart of PostgreSQL does."""
    name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = %s AND backend_type = 'client backend'",
                [name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))
