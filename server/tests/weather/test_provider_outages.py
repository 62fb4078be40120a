from datetime import date

import pytest

from dev.feeds import dwd, geosphere, meteoswiss, mosmix
from dev.feeds.server import Response
from tests.weather.factories import respond_with
from trachtblick.weather.providers import Network, ProviderError

TODAY = date(2026, 4, 16)
ENTRY_PATHS = (
    dwd.RECENT_DIRECTORY,
    dwd.TEN_MINUTE_DIRECTORY,
    geosphere.METADATA_PATH,
    meteoswiss.STATION_LIST_PATH,
    mosmix.LATEST_RUN_PATH,
)


@pytest.fixture(
    params=[Response(status_code=500), b"", b"<html>Maintenance</html>\n", bytes(range(256))],
    ids=["500", "empty", "html", "binary"],
    autouse=True,
)
def start_outage(request, feed_server):
    feed_server.routes |= dict.fromkeys(ENTRY_PATHS, respond_with(request.param))


@pytest.mark.parametrize("network", Network)
def test_observation_outage_raises_provider_error(observation_providers, network):
    with pytest.raises(ProviderError):
        observation_providers[network].fetch_recent_series(TODAY)


def test_forecast_outage_raises_provider_error(providers):
    with pytest.raises(ProviderError):
        providers.forecast.fetch_forecast(TODAY)
