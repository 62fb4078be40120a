"""The operator's command line."""

import gc
import logging.config
import signal
import sys
from contextlib import suppress
from dataclasses import replace
from datetime import date
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError
from rich.progress import Progress
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.api import create_app
from trachtblick.assistant.chat_completions import AssistantSettings, create_language_model
from trachtblick.core.clock import SystemClock, get_today
from trachtblick.core.database import create_database_engine, open_session
from trachtblick.core.logs import create_logging_config
from trachtblick.core.settings import DatabaseSettings, Settings, format_settings_error
from trachtblick.delivery.push_gateway import QueuePushGateway
from trachtblick.feedback.report import print_feedback
from trachtblick.jobs.backfill import run_backfill
from trachtblick.jobs.daily import run_daily_job
from trachtblick.jobs.file_import import import_station_directory
from trachtblick.jobs.providers import open_national_providers
from trachtblick.jobs.worker import Worker, start_scheduler
from trachtblick.mail.smtp import MailSettings, SmtpMailer
from trachtblick.migrations import has_pending_migrations, run_migrations
from trachtblick.weather.providers import FIRST_SEASON, Network
from trachtblick.weather.station_files import StationFileError

# The app's event streams never end by themselves.
GC_THRESHOLD_OBJECT_COUNT = 20_000
SHUTDOWN_TIMEOUT_SECONDS = 10
# Under load, uvicorn's default of 5 s expires while a new process still imports its modules.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(
    help="Run the Trachtblick server and its jobs. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    run_migrations(create_database_engine(DatabaseSettings().database_url))
    print("The database is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of processes.")] = 1,
    forwarded_allow_ips: Annotated[
        str,
        typer.Option(
            envvar="FORWARDED_ALLOW_IPS", help="Proxies whose X-Forwarded-For is trusted."
        ),
    ] = "127.0.0.1",
) -> None:
    """Serve the API."""
    # Validates the settings once, so that an error is not repeated by every process.
    Settings()
    AssistantSettings()
    connect_to_migrated_database().dispose()
    uvicorn.run(
        "trachtblick.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=forwarded_allow_ips,
        log_config=create_logging_config(),
        # Request lines contain client addresses, cell ids and unsubscribe tokens.
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )


@cli.command("run-worker")
def run_worker() -> None:
    """Run the daily job on schedule, and deliver alerts and mail."""
    settings, mailer = Settings(), SmtpMailer(MailSettings())
    engine = connect_to_migrated_database()
    with open_national_providers() as providers:
        worker = Worker(engine, settings, SystemClock(), providers, mailer, QueuePushGateway())
        scheduler = start_scheduler(worker)
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        with suppress(KeyboardInterrupt):
            signal.pause()
        scheduler.shutdown()


@cli.command("backfill")
def backfill_seasons(
    from_season: Annotated[int, typer.Option(min=FIRST_SEASON)] = FIRST_SEASON,
    to_season: Annotated[int | None, typer.Option(help="Default: the current season.")] = None,
    network: Annotated[Network | None, typer.Option(help="Default: all networks.")] = None,
) -> None:
    """Download and compute past seasons. Run it again to resume."""
    clock = SystemClock()
    current_season = get_today(clock).year
    to_season = current_season if to_season is None else to_season
    if not from_season <= to_season <= current_season:
        raise typer.BadParameter(f"expected --from-season <= --to-season <= {current_season}")
    engine = connect_to_migrated_database()
    with (
        open_national_providers() as providers,
        open_session(engine) as session,
        Progress() as progress,
    ):
        observations = [
            provider
            for provider in providers.observations
            if network is None or provider.network is network
        ]
        incomplete_networks = run_backfill(
            session,
            replace(providers, observations=observations),
            range(from_season, to_season + 1),
            clock,
            progress,
        )
    if incomplete_networks:
        sys.exit(f"Incomplete: {', '.join(incomplete_networks)}. Run the command again to resume.")


@cli.command("import-observations")
def import_observations(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Import stations.csv and daily_mean_<year>.csv(.gz), and compute their seasons."""
    with open_session(connect_to_migrated_database()) as session, Progress() as progress:
        seasons, errors = import_station_directory(session, directory, SystemClock(), progress)
    print(f"Imported seasons: {', '.join(map(str, seasons)) or 'none'}")
    if errors:
        sys.exit("\n".join(f"Not imported: {error}" for error in errors))


@cli.command("run-daily-job")
def run_daily_job_now() -> None:
    """Download the latest weather, publish the grid and evaluate the alerts."""
    engine = connect_to_migrated_database()
    with open_national_providers() as providers:
        outdated_feeds = run_daily_job(engine, providers, SystemClock(), is_forced=True)
    if outdated_feeds:
        sys.exit(f"Not up to date: {', '.join(outdated_feeds)}. The other feeds are published.")


@cli.command("evaluate-alerts")
def evaluate_alerts_now() -> None:
    """Create the alerts that are due. The worker delivers them."""
    alert_count = evaluate_alerts(connect_to_migrated_database(), SystemClock())
    print(f"New alerts: {alert_count}")


@cli.command("list-feedback")
def list_feedback(
    since: Annotated[
        date | None, typer.Option(parser=date.fromisoformat, metavar="YYYY-MM-DD")
    ] = None,
) -> None:
    """Print the users' feedback, oldest first."""
    with open_session(connect_to_migrated_database()) as session:
        print_feedback(session, since)


def create_production_app() -> FastAPI:
    app = create_app(Settings(), SystemClock(), create_language_model(AssistantSettings()))
    # Full garbage collections would otherwise traverse every imported module.
    gc.freeze()
    # The default of 700 objects starts a collection within nearly every request.
    gc.set_threshold(GC_THRESHOLD_OBJECT_COUNT)
    return app


def connect_to_migrated_database() -> Engine:
    engine = create_database_engine(DatabaseSettings().database_url)
    if has_pending_migrations(engine):
        sys.exit("The database has pending migrations. Run `trachtblick migrate` first.")
    return engine


def main() -> None:
    logging.config.dictConfig(create_logging_config())
    try:
        cli(prog_name="trachtblick")
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    except OperationalError as error:
        sys.exit(f"The database in DATABASE_URL is unavailable: {str(error.orig).splitlines()[0]}")
    except StationFileError as error:
        sys.exit(f"Not imported: {error}")
