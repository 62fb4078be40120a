"""The combinations of weather, clock and database that the development server can run on."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime, time
from pathlib import Path

import numpy as np

from dev.clock import RunningClock
from dev.weather.measured import MeasuredWeather
from dev.weather.providers import TemperatureSource, create_replay_providers
from dev.weather.scripted import ScriptedWeather
from dev.weather.synthetic import SyntheticWeather
from trachtblick.core.clock import LOCAL_TIME_ZONE, SystemClock
from trachtblick.grid.models import WeatherSource
from trachtblick.jobs.providers import WeatherProviders, open_national_providers
from trachtblick.weather.providers import FIRST_SEASON

DEFAULT_DATE = date(2026, 4, 16)
# After the nightly job and after the time at which alerts are delivered.
START_TIME = time(9, tzinfo=LOCAL_TIME_ZONE)


class ScenarioError(Exception):
    """The options do not describe a scenario that can run."""


@dataclass(frozen=True)
class Scenario:
    database_name: str
    clock: RunningClock
    providers: WeatherProviders
    # None with the real providers.
    weather: ScriptedWeather | None = None


@contextmanager
def open_scenario(
    current_date: date | None, station_data_directory: Path | None, is_live: bool
) -> Iterator[Scenario]:
    if is_live:
        if current_date or station_data_directory:
            raise ScenarioError("--live-weather excludes the other weather options.")
        with open_national_providers() as providers:
            clock = RunningClock(SystemClock().get_now())
            yield Scenario("trachtblick_dev_live", clock, providers)
    elif station_data_directory:
        yield _create_replay_scenario(station_data_directory, current_date or DEFAULT_DATE)
    else:
        yield create_sample_scenario(current_date or DEFAULT_DATE)


def create_sample_scenario(current_date: date = DEFAULT_DATE) -> Scenario:
    return _create_scenario("sample", SyntheticWeather(), [WeatherSource.SAMPLE], current_date)


def _create_replay_scenario(directory: Path, current_date: date) -> Scenario:
    source = MeasuredWeather(directory)
    if np.isnan(source.load_season(current_date.year).means_c).all():
        raise ScenarioError(
            f"{directory} has no measurements of {current_date.year}. "
            "Pass --current-date with a year that it has."
        )
    networks = sorted({WeatherSource(station.network) for station in source.stations})
    path_hash = hashlib.sha256(bytes(directory.resolve())).hexdigest()[:8]
    attribution = [WeatherSource.REPLAY, *networks]
    return _create_scenario(f"replay_{path_hash}", source, attribution, current_date)


def _create_scenario(
    name: str, source: TemperatureSource, attribution: list[WeatherSource], current_date: date
) -> Scenario:
    if current_date.year < FIRST_SEASON:
        raise ScenarioError(f"--current-date must be in {FIRST_SEASON} or later.")
    weather = ScriptedWeather(source)
    clock = RunningClock(datetime.combine(current_date, START_TIME))
    providers = create_replay_providers(weather, attribution)
    return Scenario(f"trachtblick_dev_{name}", clock, providers, weather)
