"""The providers that the jobs read."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

from trachtblick.grid.models import WeatherSource
from trachtblick.grid.publication import NATIONAL_NETWORKS
from trachtblick.weather.production import open_production_providers
from trachtblick.weather.providers import ForecastProvider, ObservationProvider
from trachtblick.weather.settings import WeatherSettings


@dataclass(frozen=True)
class WeatherProviders:
    observations: Sequence[ObservationProvider]
    forecast: ForecastProvider
    # The credit that the app shows with their data.
    attribution: Sequence[WeatherSource] = NATIONAL_NETWORKS


@contextmanager
def open_national_providers() -> Iterator[WeatherProviders]:
    with open_production_providers(WeatherSettings()) as providers:
        yield WeatherProviders(providers.observations, providers.forecast)
