"""The operator's command line."""

import typer

from trachtblick.core.database import create_database_engine
from trachtblick.core.settings import DatabaseSettings
from trachtblick.migrations import run_migrations

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def configure_cli() -> None:
    """Run the Trachtblick server and its jobs."""


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    run_migrations(create_database_engine(DatabaseSettings().database_url))
