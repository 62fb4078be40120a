"""Small providers for job tests."""

from dataclasses import replace
from datetime import date, datetime

import numpy as np
from rich.progress import Progress

from dev.weather.providers import Station, Temperatures, create_replay_providers, list_season_dates
from tests.grid.factories import KASSEL_CELL_ID, create_stations
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.grid.cells import find_cell_id, get_cell
from trachtblick.grid.completeness import NETWORK_BY_COUNTRY
from trachtblick.grid.freshness import load_observed_through
from trachtblick.grid.history import load_observed_season
from trachtblick.grid.publication import NATIONAL_NETWORKS
from trachtblick.grid.seasons import get_day_index
from trachtblick.weather.providers import ProviderError

CELL_IDS = (KASSEL_CELL_ID, find_cell_id(47.07, 15.44), find_cell_id(46.95, 7.45))


class UniformWeather:
    """4 °C on every day, at three stations each in Kassel, Graz and Bern."""

    def __init__(self):
        self.stations = [
            Station(NETWORK_BY_COUNTRY[get_cell(cell_id).country], station_id, position)
            for cell_id in CELL_IDS
            for station_id, position in create_stations(cell_id).items()
        ]

    def load_season(self, season):
        means_c = np.full((len(self.stations), len(list_season_dates(season))), 4.0)
        return Temperatures(means_c, means_c - 5)


class ControlledProvider:
    """Records the downloads of an observation provider and injects faults."""

    def __init__(self, provider):
        self._provider = provider
        self.network = provider.network
        self.list_archive_ids = provider.list_archive_ids
        self.error = None
        self.broken_archive_ids = set()
        # When set, the recent series end before this date.
        self.frozen_date = None
        self.recent_fetch_count = 0
        self.fetched_archive_ids = []

    def fetch_recent_series(self, today):
        self.recent_fetch_count += 1
        if self.error:
            raise self.error
        return self._provider.fetch_recent_series(self.frozen_date or today)

    def fetch_archives(self, archive_ids):
        self.fetched_archive_ids += archive_ids
        if self.error:
            raise self.error
        available_ids = [id_ for id_ in archive_ids if id_ not in self.broken_archive_ids]
        return self._provider.fetch_archives(available_ids)


class FailingForecastProvider:
    def fetch_forecast(self, today):
        raise ProviderError("HTTP 500")


def create_providers(weather=None):
    providers = create_replay_providers(weather or UniformWeather(), NATIONAL_NETWORKS)
    observations = [ControlledProvider(provider) for provider in providers.observations]
    return replace(providers, observations=observations)


def create_silent_progress():
    return Progress(disable=True)


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=LOCAL_TIME_ZONE)


def load_last_dates(session):
    """Return the last observed ISO date of DE, AT and CH."""
    return [day and date.isoformat(day) for day in load_observed_through(session).values()]


def load_kassel_gts(session, iso_date):
    day = date.fromisoformat(iso_date)
    daily_gts = load_observed_season(session, KASSEL_CELL_ID, day.year)
    return float(daily_gts[get_day_index(day)])
