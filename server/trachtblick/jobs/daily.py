"""The daily job: download, publish, evaluate alerts.

Every step is idempotent, and a feed is recorded as updated only after the last one. A run that
fails or is killed is therefore repeated whole.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, timedelta

from sqlalchemy import Engine
from sqlmodel import Session

from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.core.clock import Clock, get_today
from trachtblick.core.database import hold_advisory_lock, open_session
from trachtblick.demo.sample_alerts import refresh_demo_account
from trachtblick.grid.completeness import NETWORK_BY_COUNTRY
from trachtblick.grid.freshness import load_observed_through
from trachtblick.jobs.archives import import_archives
from trachtblick.jobs.models import FeedUpdate
from trachtblick.jobs.providers import WeatherProviders
from trachtblick.jobs.publishing import publish_grid
from trachtblick.jobs.schedule import FORECAST_FEED, list_due_feeds, load_update_times
from trachtblick.weather.forecast_storage import store_forecast
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import FIRST_SEASON, ObservationProvider, ProviderError

logger = logging.getLogger(__name__)

# Values arrive late or are corrected for this long, so a run in January covers December.
REVISION_PERIOD = timedelta(days=31)
# A few files of a network can be permanently invalid, which must not cause hourly retries.
MAX_FAILED_ARCHIVE_SHARE = 0.1


def run_daily_job(
    engine: Engine, providers: WeatherProviders, clock: Clock, *, is_forced: bool = False
) -> list[str]:
    """Update the feeds that are due, or all if `is_forced`. Return those that are still behind.

    Concurrent calls run in turn, also across processes.
    """
    with hold_advisory_lock(engine, "daily_job"), open_session(engine) as session:
        started_at, today = clock.get_now(), get_today(clock)
        update_times = load_update_times(session)
        due_feeds = list_due_feeds({} if is_forced else update_times, started_at)
        if not due_feeds:
            return []

        # The recent feeds also revise the previous season.
        seasons = {max(FIRST_SEASON, today.year - 1), today.year}
        downloaded_feeds: set[str] = set()
        for provider in providers.observations:
            if provider.network in due_feeds:
                incomplete_seasons = _load_incomplete_seasons(
                    session, provider.network, update_times, today
                )
                with _isolate_failure(session, provider.network):
                    store_observations(session, provider.fetch_recent_series(today))
                    session.commit()
                    seasons.update(incomplete_seasons)
                    _import_missing_archives(session, provider, incomplete_seasons, today)
                    downloaded_feeds.add(provider.network)
        if FORECAST_FEED in due_feeds:
            with _isolate_failure(session, FORECAST_FEED):
                store_forecast(session, providers.forecast.fetch_forecast(today))
                session.commit()
                downloaded_feeds.add(FORECAST_FEED)

        publish_grid(session, sorted(seasons), clock.get_now(), providers.attribution)
        evaluate_alerts(engine, clock)
        refresh_demo_account(session, clock.get_now())

        updated_feeds = downloaded_feeds - _list_networks_without_yesterday(session, today)
        for feed in updated_feeds:
            session.merge(FeedUpdate(feed=feed, updated_at=started_at))
        session.commit()
    outdated_feeds = [feed for feed in due_feeds if feed not in updated_feeds]
    logger.info("Daily job finished; feeds still behind: %s", ", ".join(outdated_feeds) or "none")
    return outdated_feeds


@contextmanager
def _isolate_failure(session: Session, feed: str) -> Iterator[None]:
    """Log an error of one feed, so that the others are still published."""
    # Ends the read transaction, which would stay open during the download.
    session.commit()
    try:
        yield
    except Exception as error:
        session.rollback()
        is_unexpected = not isinstance(error, ProviderError)
        logger.error("Update of %s failed: %s", feed, error, exc_info=is_unexpected)


def _load_last_observed_dates(session: Session) -> dict[str, date | None]:
    dates = load_observed_through(session)
    return {network: dates[country] for country, network in NETWORK_BY_COUNTRY.items()}


def _load_incomplete_seasons(
    session: Session, network: str, update_times: dict[str, datetime], today: date
) -> range:
    """Return the seasons that may have gained values since the network was last up to date."""
    complete_dates = [today, _load_last_observed_dates(session)[network] or today]
    if network in update_times:
        complete_dates.append(update_times[network].date())
    first_season = max(FIRST_SEASON, (min(complete_dates) - REVISION_PERIOD).year)
    return range(first_season, today.year + 1)


def _import_missing_archives(
    session: Session, provider: ObservationProvider, seasons: range, today: date
) -> None:
    """Import the days that left the recent feed while the job was not running."""
    if seasons.start < today.year:
        archive_ids = provider.list_archive_ids(seasons, today)
        failed_ids = set(archive_ids).difference(import_archives(session, provider, archive_ids))
        if len(failed_ids) > MAX_FAILED_ARCHIVE_SHARE * len(archive_ids):
            raise ProviderError(f"{len(failed_ids)} of {len(archive_ids)} archives failed")


def _list_networks_without_yesterday(session: Session, today: date) -> set[str]:
    return {
        network
        for network, last_date in _load_last_observed_dates(session).items()
        if last_date is None or last_date < today - timedelta(days=1)
    }
