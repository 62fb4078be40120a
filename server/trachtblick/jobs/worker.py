"""The recurring tasks. Any number of workers can run at once."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from trachtblick.accounts.cleanup import delete_expired_rows
from trachtblick.core.clock import Clock
from trachtblick.core.database import open_session
from trachtblick.core.settings import Settings
from trachtblick.delivery.dispatch import dispatch_alerts
from trachtblick.delivery.push_gateway import PushGateway
from trachtblick.jobs.daily import run_daily_job
from trachtblick.jobs.providers import WeatherProviders
from trachtblick.mail.mailer import Mailer
from trachtblick.mail.outbox import send_pending_mail

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Worker:
    engine: Engine
    settings: Settings
    clock: Clock
    providers: WeatherProviders
    mailer: Mailer
    push_gateway: PushGateway

    def update_weather(self) -> None:
        run_daily_job(self.engine, self.providers, self.clock)

    def deliver_alerts(self) -> None:
        dispatch_alerts(self.engine, self.push_gateway, self.settings, self.clock)

    def send_mail(self) -> None:
        with open_session(self.engine) as session:
            send_pending_mail(session, self.mailer, self.clock)

    def clean_up_tables(self) -> None:
        with open_session(self.engine) as session:
            delete_expired_rows(session, self.clock.get_now())


def start_scheduler(worker: Worker) -> BackgroundScheduler:
    """Run each task now, which catches up after downtime, and from then on at its interval."""
    if worker.settings.public_base_url is None:
        logger.warning("PUBLIC_BASE_URL is not set, so alert mail has no unsubscribe link")
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    triggers: list[tuple[Callable[[], None], dict[str, object]]] = [
        (worker.update_weather, {"trigger": "cron", "minute": 0}),
        (worker.deliver_alerts, {"trigger": "interval", "seconds": 10}),
        (worker.send_mail, {"trigger": "interval", "seconds": 1}),
        (worker.clean_up_tables, {"trigger": "interval", "minutes": 10}),
    ]
    for task, trigger in triggers:
        scheduler.add_job(
            _run_task, args=[task], name=task.__name__, next_run_time=datetime.now(UTC), **trigger
        )
    scheduler.start()
    return scheduler


def _run_task(task: Callable[[], None]) -> None:
    """Log a database outage in one line. The scheduler logs other errors with a traceback."""
    try:
        task()
    except OperationalError as error:
        logger.error("Task %s lost the database: %s", task.__name__, type(error.orig).__name__)
