import pytest

from dev.weather.scripted import ScriptedWeather
from tests.jobs.factories import UniformWeather, create_providers
from trachtblick.jobs.daily import run_daily_job


@pytest.fixture
def weather():
    return ScriptedWeather(UniformWeather())


@pytest.fixture
def providers(weather):
    return create_providers(weather)


@pytest.fixture
def dwd(providers):
    return providers.observations[0]


@pytest.fixture
def geosphere(providers):
    return providers.observations[1]


@pytest.fixture
def run_job(engine, providers, clock):
    return lambda: run_daily_job(engine, providers, clock)
