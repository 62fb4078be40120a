import pytest
import stamina

from dev.feeds.server import run_feed_server
from trachtblick.weather.feeds.download import ATTEMPT_COUNT
from trachtblick.weather.production import open_production_providers


@pytest.fixture(autouse=True)
def disable_retry_backoff():
    with stamina.set_testing(True, attempts=ATTEMPT_COUNT):
        yield


@pytest.fixture
def feed_server():
    with run_feed_server() as server:
        yield server


@pytest.fixture
def providers(feed_server):
    """The production providers, pointed at `feed_server`."""
    with open_production_providers(feed_server.get_settings()) as providers:
        yield providers


@pytest.fixture
def observation_providers(providers):
    return {provider.network: provider for provider in providers.observations}
