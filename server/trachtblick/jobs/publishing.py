"""The last step of every job that stores observations."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlmodel import Session

from trachtblick.grid.models import WeatherSource
from trachtblick.grid.publication import NATIONAL_NETWORKS, publish_forecast, publish_season


def publish_grid(
    session: Session,
    seasons: Iterable[int],
    now: datetime,
    attribution: Sequence[WeatherSource] = NATIONAL_NETWORKS,
) -> None:
    """Recompute `seasons` and the forecast, and commit them in one transaction."""
    for season in seasons:
        publish_season(session, season, now)
    publish_forecast(session, now, attribution)
    session.commit()
