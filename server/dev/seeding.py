"""Bringing a development database to a scenario's date."""

from datetime import date, datetime, time, timedelta

from rich.progress import Progress
from sqlalchemy import Engine, delete, func, select
from sqlmodel import Session, SQLModel, col

from dev.scenarios import Scenario
from trachtblick.alerts.models import Notification
from trachtblick.alerts.rules import reset_rules_after_move
from trachtblick.apiaries.models import Apiary
from trachtblick.core.clock import LOCAL_TIME_ZONE, get_today
from trachtblick.core.database import open_session
from trachtblick.grid.freshness import load_freshness
from trachtblick.grid.models import CellNormal, CellSeason, CountrySeason, DayMap
from trachtblick.jobs.backfill import run_backfill
from trachtblick.jobs.daily import run_daily_job
from trachtblick.jobs.models import FeedUpdate, ImportedArchive
from trachtblick.migrations import run_migrations
from trachtblick.weather.models import StationForecastDay, StationSeason
from trachtblick.weather.providers import FIRST_SEASON


def prepare_database(engine: Engine, scenario: Scenario) -> None:
    """Migrate, seed every season once, and publish the weather as of the scenario's date."""
    run_migrations(engine)
    today = get_today(scenario.clock)
    with open_session(engine) as session:
        published_at = load_freshness(session).published_at
        is_rewind = published_at and published_at.astimezone(LOCAL_TIME_ZONE).date() > today
        if published_at is None:
            with Progress() as progress:
                seasons = range(FIRST_SEASON, today.year + 1)
                run_backfill(session, scenario.providers, seasons, scenario.clock, progress)
        elif is_rewind:
            _rewind_weather(session, today)
        _resume_clock(session, scenario)
        session.commit()
        run_daily_job(engine, scenario.providers, scenario.clock)
        if is_rewind:
            _rewind_alerts(session, scenario.clock.get_now())


def _rewind_weather(session: Session, today: date) -> None:
    """Delete the current and later seasons. The daily job restores the days before `today`."""
    for model in (StationSeason, CellSeason, CellNormal, CountrySeason):
        session.exec(delete(model).where(col(model.season) >= today.year))
    session.exec(delete(ImportedArchive).where(col(ImportedArchive.archive_id) >= str(today.year)))
    session.exec(delete(DayMap).where(col(DayMap.day) >= date(today.year, 1, 1)))
    session.exec(delete(StationForecastDay))
    session.exec(delete(FeedUpdate))
    session.commit()


def _rewind_alerts(session: Session, now: datetime) -> None:
    """Delete the alerts of later days and let them fire again."""
    session.exec(delete(Notification).where(col(Notification.created_at) > now))
    for apiary in session.scalars(select(Apiary)).all():
        reset_rules_after_move(session, apiary, now.date())
    session.commit()


def _resume_clock(session: Session, scenario: Scenario) -> None:
    """Continue after the newest row of an earlier run on this date, so that lists stay ordered."""
    tomorrow = get_today(scenario.clock) + timedelta(days=1)
    midnight = datetime.combine(tomorrow, time.min, LOCAL_TIME_ZONE)
    for table in SQLModel.metadata.sorted_tables:
        if "created_at" in table.columns:
            column = table.columns["created_at"]
            created_at = session.scalar(select(func.max(column)).where(column < midnight))
            if created_at and created_at > scenario.clock.get_now():
                scenario.clock.set_now(created_at)
