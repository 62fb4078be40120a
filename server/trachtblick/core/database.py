"""Connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, create_engine, func, make_url, select
from sqlmodel import Session

POOL_SIZE = 12
POOL_OVERFLOW = 4
CONNECT_TIMEOUT_SECONDS = 10


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for a plain `postgresql://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Statement parameters contain e-mail addresses and coordinates, which must not be logged.
        hide_parameters=True,
    )


def open_session(engine: Engine) -> Session:
    """Open a session whose objects stay readable after a commit."""
    return Session(engine, expire_on_commit=False)


def acquire_transaction_lock(session: Session, name: str) -> None:
    """Wait for the advisory lock `name` and hold it until the transaction of `session` ends."""
    session.scalar(select(func.pg_advisory_xact_lock(func.hashtext(name))))


@contextmanager
def hold_advisory_lock(engine: Engine, name: str) -> Iterator[None]:
    """Wait for the lock `name` and hold it across transactions. A crash releases it."""
    with engine.connect() as connection:
        # A detached connection is closed instead of pooled, which releases its lock.
        connection.detach()
        connection.execute(select(func.pg_advisory_lock(func.hashtext(name))))
        connection.commit()
        yield
