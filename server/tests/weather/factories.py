import numpy as np

from dev.feeds.server import Response
from trachtblick.weather.observation_storage import load_observations
from trachtblick.weather.providers import Network, Position, Quality, StationSeries

KASSEL = Position(51.3, 9.5, 230)
FULDA = Position(50.5, 9.7, 255)


def create_station_series(
    means_by_date, quality=Quality.RECENT, position=KASSEL, network=Network.DWD
):
    dates = np.array(list(means_by_date), dtype="datetime64[D]")
    means_c = np.array(list(means_by_date.values()), dtype=float)
    return StationSeries(network, "00001", position, quality, dates, means_c)


def list_values(station_series):
    """Return (station id, ISO date, mean) for each value."""
    return [
        (series.station_id, str(day), round(mean_c, 3))
        for series in station_series
        for day, mean_c in zip(series.dates, series.means_c.tolist(), strict=True)
    ]


def load_values(session, season):
    """Return (ISO date, mean, elevation) for each stored value, in date order."""
    observations = load_observations(session, season)
    return sorted(
        (
            str(np.datetime64(f"{season}-01-01") + day_index),
            observations.means_c[row_index, day_index],
            observations.elevations_m[row_index],
        )
        for row_index, day_index in np.argwhere(~np.isnan(observations.means_c))
    )


def respond_with(*responses):
    """Return a handler that sends the responses in order and then repeats the last one."""
    pending = [item if isinstance(item, Response) else Response(item) for item in responses]
    return lambda request: pending.pop(0) if len(pending) > 1 else pending[0]


def count_requests(feed_server, path):
    return sum(request.path == path for request in feed_server.requests)
