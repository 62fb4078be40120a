"""The import of past seasons from the providers."""

import logging
from datetime import date

from rich.progress import Progress
from sqlmodel import Session

from trachtblick.core.clock import Clock, get_today
from trachtblick.jobs.archives import import_archives
from trachtblick.jobs.providers import WeatherProviders
from trachtblick.jobs.publishing import publish_grid
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import ObservationProvider, ProviderError

logger = logging.getLogger(__name__)


def run_backfill(
    session: Session, providers: WeatherProviders, seasons: range, clock: Clock, progress: Progress
) -> list[str]:
    """Import and publish `seasons`, and return the networks that are incomplete.

    A repeated call downloads only the archives that no earlier call has imported.
    """
    incomplete_networks: list[str] = []
    for provider in providers.observations:
        try:
            _import_network(session, provider, seasons, get_today(clock), progress)
        except ProviderError as error:
            logger.error("Backfill of %s is incomplete: %s", provider.network, error)
            incomplete_networks.append(provider.network)
    tracked_seasons = progress.track(seasons, description="Computing seasons")
    publish_grid(session, tracked_seasons, clock.get_now(), providers.attribution)
    return incomplete_networks


def _import_network(
    session: Session, provider: ObservationProvider, seasons: range, today: date, progress: Progress
) -> None:
    archive_ids = provider.list_archive_ids(seasons, today)
    stored_ids = progress.track(
        import_archives(session, provider, archive_ids),
        total=len(archive_ids),
        description=f"Importing {provider.network}",
    )
    failed_ids = set(archive_ids).difference(stored_ids)
    # The archives can end up to two seasons ago.
    if seasons[-1] >= today.year - 2:
        store_observations(session, provider.fetch_recent_series(today))
        session.commit()
    if failed_ids:
        raise ProviderError(f"{len(failed_ids)} of {len(archive_ids)} archives failed")
