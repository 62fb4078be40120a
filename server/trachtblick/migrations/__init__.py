"""Alembic migrations."""

import importlib
import pkgutil

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, MetaData, func, select
from sqlmodel import SQLModel

import trachtblick


def load_model_metadata() -> MetaData:
    """Import the `models` module of every feature package and return all tables."""
    for module in pkgutil.walk_packages(trachtblick.__path__, "trachtblick."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)
    return SQLModel.metadata


def run_migrations(engine: Engine, revision: str = "head") -> None:
    """Upgrade the database to `revision` in one transaction. Concurrent calls run in turn."""
    config = _create_config()
    with engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
        config.attributes["connection"] = connection
        command.upgrade(config, revision)


def has_pending_migrations(engine: Engine) -> bool:
    """A database that a later release has migrated has none, which allows a rolling upgrade."""
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(_create_config()).walk_revisions()
    return revision in {script.down_revision for script in scripts}


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "trachtblick:migrations")
    return config
