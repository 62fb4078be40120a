"""Weather that a test or a developer changes while the server runs."""

from datetime import date

import numpy as np

from dev.weather.providers import Temperatures, TemperatureSource, list_season_dates
from trachtblick.weather.providers import ProviderError


class ScriptedWeather:
    """`source`, except that all stations have the means given in `means_by_date`."""

    def __init__(self, source: TemperatureSource) -> None:
        self._source = source
        self.stations = source.stations
        self.means_by_date: dict[date, float | None] = {}
        self.is_available = True

    def load_season(self, season: int) -> Temperatures:
        if not self.is_available:
            raise ProviderError("is_available is False")
        temperatures = self._source.load_season(season)
        dates = list_season_dates(season).tolist()
        overrides_c = np.array([self.means_by_date.get(day) for day in dates], dtype=float)
        means_c = np.where(np.isnan(overrides_c), temperatures.means_c, overrides_c)
        return Temperatures(means_c, temperatures.night_minima_c + means_c - temperatures.means_c)
