"""Real measurements from a station data directory."""

from functools import cache
from pathlib import Path

import numpy as np

from dev.weather.providers import Station, Temperatures, list_season_dates
from trachtblick.weather.station_files import (
    list_observation_files,
    read_observation_file,
    read_stations,
)


class MeasuredWeather:
    """The files contain no night minima, so the forecast shows no frost."""

    def __init__(self, directory: Path) -> None:
        self._positions = read_stations(directory)
        self._paths = list_observation_files(directory)
        self.stations = [Station(*key, position) for key, position in self._positions.items()]
        # Each network's provider asks for the same seasons, and parsing a file is slow.
        self.load_season = cache(self._read_season)

    def _read_season(self, season: int) -> Temperatures:
        dates = list_season_dates(season)
        means_c = np.full((len(self.stations), len(dates)), np.nan)
        station_indexes = {key: index for index, key in enumerate(self._positions)}
        for path in self._paths:
            if path.name.startswith(f"daily_mean_{season}."):
                for series in read_observation_file(path, self._positions):
                    station_index = station_indexes[series.network, series.station_id]
                    is_in_season = (series.dates >= dates[0]) & (series.dates <= dates[-1])
                    day_indexes = np.searchsorted(dates, series.dates[is_in_season])
                    means_c[station_index, day_indexes] = series.means_c[is_in_season]
        return Temperatures(means_c, np.broadcast_to(np.nan, means_c.shape))
