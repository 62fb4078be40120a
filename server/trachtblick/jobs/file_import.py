"""The import of a station data directory."""

from pathlib import Path

import numpy as np
from rich.progress import Progress
from sqlmodel import Session

from trachtblick.core.clock import Clock, get_today
from trachtblick.jobs.publishing import publish_grid
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import StationSeries
from trachtblick.weather.station_files import (
    StationFileError,
    list_observation_files,
    read_observation_file,
    read_stations,
)


def import_station_directory(
    session: Session, directory: Path, clock: Clock, progress: Progress
) -> tuple[list[int], list[StationFileError]]:
    """Import each valid file whole. Return the published seasons and the other files' errors."""
    positions = read_stations(directory)
    seasons: set[int] = set()
    errors = []
    for path in progress.track(list_observation_files(directory), description="Importing files"):
        try:
            station_series = read_observation_file(path, positions)
            _reject_future_days(path, station_series, clock)
        except StationFileError as error:
            errors.append(error)
            continue
        store_observations(session, station_series)
        session.commit()
        # Includes unchanged seasons, which an interrupted import may have left unpublished.
        for series in station_series:
            seasons.update(day.year for day in np.unique(series.dates.astype("M8[Y]")).tolist())
    if seasons:
        tracked_seasons = progress.track(sorted(seasons), description="Computing seasons")
        publish_grid(session, tracked_seasons, clock.get_now())
    return sorted(seasons), errors


def _reject_future_days(path: Path, station_series: list[StationSeries], clock: Clock) -> None:
    """An import has precedence over the feeds, so a future date would block the real value."""
    today = np.datetime64(get_today(clock))
    for series in station_series:
        if series.dates.max() >= today:
            raise StationFileError(
                f"{path}: {series.network} station {series.station_id} has a value for "
                f"{series.dates.max()}, which is not before today"
            )
