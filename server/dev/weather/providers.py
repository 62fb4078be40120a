"""Providers that serve a `TemperatureSource` as it was known on a given day."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import NamedTuple, Protocol

import numpy as np
from numpy.typing import NDArray

from trachtblick.grid.models import WeatherSource
from trachtblick.grid.seasons import get_day_index
from trachtblick.jobs.providers import WeatherProviders
from trachtblick.weather.providers import (
    Archive,
    ForecastRun,
    Network,
    Position,
    Quality,
    StationForecast,
    StationSeries,
)

FORECAST_DAY_COUNT = 10
FORECAST_ISSUE_TIME = time(3, tzinfo=UTC)


class Station(NamedTuple):
    network: Network
    id: str
    position: Position


class Temperatures(NamedTuple):
    """Arrays of [station, day]. NaN is a missing value."""

    means_c: NDArray[np.float64]
    night_minima_c: NDArray[np.float64]


class TemperatureSource(Protocol):
    """The temperatures of any day, whether it is before or after the current date."""

    @property
    def stations(self) -> Sequence[Station]: ...

    def load_season(self, season: int) -> Temperatures: ...


def list_season_dates(season: int) -> NDArray[np.datetime64]:
    return np.arange(f"{season}-01-01", f"{season + 1}-01-01", dtype="datetime64[D]")


@dataclass(frozen=True)
class ReplayObservationProvider:
    """Each finished season is one archive, and the current season is the recent series."""

    source: TemperatureSource
    network: Network

    def list_archive_ids(self, seasons: range, today: date) -> list[str]:
        return [str(season) for season in seasons if season < today.year]

    def fetch_archives(self, archive_ids: Sequence[str]) -> Iterator[Archive]:
        for archive_id in archive_ids:
            yield Archive(archive_id, self._list_series(int(archive_id), day_count=None))

    def fetch_recent_series(self, today: date) -> list[StationSeries]:
        return self._list_series(today.year, day_count=get_day_index(today))

    def _list_series(self, season: int, day_count: int | None) -> list[StationSeries]:
        dates = list_season_dates(season)[:day_count]
        means_c = self.source.load_season(season).means_c[:, :day_count]
        return [
            StationSeries(*station, Quality.HISTORICAL, dates, station_means_c)
            for station, station_means_c in zip(self.source.stations, means_c, strict=True)
            if station.network is self.network
        ]


@dataclass(frozen=True)
class ReplayForecastProvider:
    """Forecasts the source's own values of today and the following days."""

    source: TemperatureSource

    def fetch_forecast(self, today: date) -> ForecastRun:
        days = slice(get_day_index(today), get_day_index(today) + FORECAST_DAY_COUNT)
        seasons = [self.source.load_season(season) for season in (today.year, today.year + 1)]
        means_c, night_minima_c = np.concatenate(seasons, axis=2)[:, :, days]
        return ForecastRun(
            issued_at=datetime.combine(today, FORECAST_ISSUE_TIME),
            first_date=today,
            is_first_day_complete=True,
            stations=[
                StationForecast(station.id, station.position, means_c[index], night_minima_c[index])
                for index, station in enumerate(self.source.stations)
            ],
        )


def create_replay_providers(
    source: TemperatureSource, attribution: Sequence[WeatherSource]
) -> WeatherProviders:
    observations = [ReplayObservationProvider(source, network) for network in Network]
    return WeatherProviders(observations, ReplayForecastProvider(source), attribution)
