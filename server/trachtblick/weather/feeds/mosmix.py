"""Daily means and night minima from DWD's hourly MOSMIX_S forecast."""

from datetime import date, timedelta

import numpy as np
from numpy.typing import NDArray

from trachtblick.weather.feeds.download import Downloader, DownloadLimits
from trachtblick.weather.feeds.mosmix_parser import HourlyRun, parse_kmz
from trachtblick.weather.plausibility import is_in_region
from trachtblick.weather.providers import ForecastRun, ProviderError, StationForecast

LIMITS = DownloadLimits(max_bytes=150_000_000, total_timeout_seconds=600)
LATEST_RUN_PATH = "MOSMIX_S/all_stations/kml/MOSMIX_S_LATEST_240.kmz"
HOURS_PER_DAY = 24
# A night runs from this UTC hour of the previous day to `NIGHT_LAST_HOUR`, inclusive.
NIGHT_FIRST_HOUR = 18
NIGHT_LAST_HOUR = 7
MIN_HOURLY_TEMPERATURE_C = -90
MAX_HOURLY_TEMPERATURE_C = 60


class MosmixProvider:
    def __init__(self, downloader: Downloader) -> None:
        self._downloader = downloader

    def fetch_forecast(self, today: date) -> ForecastRun:
        run = self._downloader.fetch_file(LATEST_RUN_PATH, parse_kmz)
        # A stored run from the future would take precedence over every later one.
        if run.issued_at.date() > today + timedelta(days=1):
            raise ProviderError(f"the MOSMIX issue time {run.issued_at} is after {today}")
        # A feed that has stopped updating still answers, and would count as up to date.
        if run.issued_at.date() < today - timedelta(days=1):
            raise ProviderError(f"the latest MOSMIX run is from {run.issued_at}, before yesterday")
        return summarize_run(run)


def summarize_run(run: HourlyRun) -> ForecastRun:
    """Reduce the hours to UTC days, for the stations in the region."""
    first_step = run.steps[0]
    stations = [
        StationForecast(
            station_id, station.position, *_summarize_hours(station.temperatures_c, first_step.hour)
        )
        for station_id, station in run.stations.items()
        if is_in_region(station.position.lat, station.position.lon)
    ]
    return ForecastRun(run.issued_at, first_step.date(), first_step.hour == 0, stations)


def _summarize_hours(
    temperatures_c: NDArray[np.float64], first_hour: int
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the daily means and night minima; a day or night that lacks an hour is NaN.

    The first day's mean is the exception: it uses the hours from `first_hour` on.
    """
    is_plausible = (temperatures_c >= MIN_HOURLY_TEMPERATURE_C) & (
        temperatures_c <= MAX_HOURLY_TEMPERATURE_C
    )
    # Index [day, hour], where day 0 precedes the run and completes the shape of the first night.
    start_index = HOURS_PER_DAY + first_hour
    padding = (start_index, -(start_index + len(temperatures_c)) % HOURS_PER_DAY)
    hours = np.pad(np.where(is_plausible, temperatures_c, np.nan), padding, constant_values=np.nan)
    hours = hours.reshape(-1, HOURS_PER_DAY)

    means_c = hours[1:].mean(axis=1)
    means_c[0] = hours[1, first_hour:].mean()
    nights = np.hstack([hours[:-1, NIGHT_FIRST_HOUR:], hours[1:, : NIGHT_LAST_HOUR + 1]])
    return means_c, nights.min(axis=1)
