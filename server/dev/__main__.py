"""The development entry point. It passes the stand-ins to the API and the worker."""

import logging
import os
import signal
import sys
from contextlib import ExitStack
from datetime import date
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi import FastAPI
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles
from pydantic import SecretStr

from dev.databases import (
    create_database,
    create_temporary_database,
    get_database_url,
    list_databases,
)
from dev.language_model import CannedLanguageModel
from dev.logins import create_missing_logins
from dev.routes import create_dev_router
from dev.scenarios import ScenarioError, open_scenario
from dev.seeding import prepare_database
from dev.templates import ensure_template
from trachtblick.api import create_app
from trachtblick.core.database import create_database_engine, open_session
from trachtblick.core.settings import Settings
from trachtblick.delivery.push_gateway import QueuePushGateway
from trachtblick.jobs.worker import Worker, start_scheduler
from trachtblick.mail.smtp import MailSettings, SmtpMailer
from trachtblick.weather.station_files import StationFileError

API_PATH = "/api"

DateOption = Annotated[date | None, typer.Option(parser=date.fromisoformat, metavar="YYYY-MM-DD")]

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_scenario(
    current_date: DateOption = None,
    station_data_directory: Path | None = None,
    live_weather: bool = False,
) -> None:
    """Create, migrate and seed the weather source's database, with the test logins."""
    with open_scenario(current_date, station_data_directory, live_weather) as scenario:
        if scenario.database_name not in list_databases(scenario.database_name):
            create_database(scenario.database_name)
        engine = create_database_engine(get_database_url(scenario.database_name))
        prepare_database(engine, scenario)
        with open_session(engine) as session:
            create_missing_logins(session, scenario.clock.get_now())


@cli.command("create-template")
def create_template() -> None:
    """Build the database that `serve --temporary-database` copies, unless it is cached."""
    print(ensure_template())


@cli.command("serve")
def serve_scenario(
    host: str = "127.0.0.1",
    port: int = 8000,
    current_date: DateOption = None,
    station_data_directory: Path | None = None,
    live_weather: bool = False,
    temporary_database: bool = False,
    preview_directory: Path | None = None,
) -> None:
    """Run the API and the worker in one process, so that they share the clock."""
    with ExitStack() as stack:
        scenario = stack.enter_context(
            open_scenario(current_date, station_data_directory, live_weather)
        )
        database_url = (
            stack.enter_context(create_temporary_database(ensure_template()))
            if temporary_database
            else get_database_url(scenario.database_name)
        )
        api_path = API_PATH if preview_directory else ""
        settings = create_settings(database_url, f"http://{host}:{port}{api_path}")
        engine = create_database_engine(settings.database_url)
        prepare_database(engine, scenario)

        mailer = SmtpMailer(MailSettings())
        worker = Worker(
            engine, settings, scenario.clock, scenario.providers, mailer, QueuePushGateway()
        )
        stack.callback(start_scheduler(worker).shutdown)
        app = create_app(settings, scenario.clock, CannedLanguageModel())
        app.include_router(create_dev_router(scenario, worker))
        if preview_directory:
            app = mount_beside_preview(app, preview_directory)
        uvicorn.run(app, host=host, port=port, log_config=None, timeout_graceful_shutdown=1)


def mount_beside_preview(api: FastAPI, preview_directory: Path) -> FastAPI:
    """Serve a build of the browser preview, with `api` at the path where it expects it."""
    site = FastAPI(lifespan=api.router.lifespan_context, openapi_url=None)
    site.mount(API_PATH, api)
    site.mount("/", StaticFiles(directory=preview_directory))
    # Any other path is the address of a screen.
    site.add_exception_handler(404, lambda *_: FileResponse(preview_directory / "index.html"))
    return site


def create_settings(database_url: str, public_base_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr(os.environ.get("JWT_SECRET") or "development-only-" * 2),
        public_base_url=public_base_url,
        imprint_name="Beispiel-Imkerverein e. V.",
        imprint_address="Musterweg 1, 34117 Kassel",
        imprint_email="kontakt@example.org",
    )


if __name__ == "__main__":
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # Python's default handler would skip the cleanup of a temporary database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        cli()
    except (ScenarioError, StationFileError) as error:
        sys.exit(str(error))
    except (psycopg.OperationalError, psycopg.ProgrammingError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL and set DATABASE_URL to a role with CREATEDB ({cause}).")
