"""Deterministic sample weather with the climate of Germany, Austria and Switzerland."""

from datetime import date

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

from dev.weather.providers import Station, Temperatures, list_season_dates
from dev.weather.terrain import estimate_elevations
from trachtblick.grid.cells import CELL_CENTRES_M, CELLS
from trachtblick.grid.completeness import NETWORK_BY_COUNTRY
from trachtblick.weather.providers import Position

SEED = 24
STATION_SPACING_M = 21_000
REFERENCE_LAT = 51.0
REFERENCE_LON = 10.0
COLDEST_DAY_INDEX = 17
# Standard deviations of the daily anomaly: everywhere, per degree north and per degree east.
ANOMALY_DEVIATIONS_C = np.array([3.1, 0.35, 0.22])
ANOMALY_MEMORY_DAYS = 5
WARMING_C_PER_YEAR = 0.045
# A cold spell with night frost, a few days after the default date of `npm run dev`.
COLD_SPELL_DATE = np.datetime64(date(2026, 4, 20))
COLD_SPELL_C = 4.5


class SyntheticWeather:
    def __init__(self) -> None:
        random = np.random.default_rng(SEED)
        cells = [CELLS[index] for index in _select_station_cells(random)]
        lats = np.array([cell.lat for cell in cells])
        lons = np.array([cell.lon for cell in cells])
        elevations_m = (
            estimate_elevations(lats, lons) * random.uniform(0.9, 1.1, len(cells))
        ).round()
        self.stations = [
            Station(
                NETWORK_BY_COUNTRY[cell.country],
                f"S{cell.id}",
                Position(cell.lat, cell.lon, elevation_m),
            )
            for cell, elevation_m in zip(cells, elevations_m.tolist(), strict=True)
        ]
        north, east = lats - REFERENCE_LAT, lons - REFERENCE_LON
        self._annual_means_c = 10.7 - 0.44 * north - 0.06 * east - 0.0056 * elevations_m
        self._amplitudes_c = 8.8 - 0.17 * north + 0.21 * east
        self._anomaly_patterns = np.column_stack([np.ones(len(cells)), north, east])

    def load_season(self, season: int) -> Temperatures:
        random = np.random.default_rng([SEED, season])
        dates = list_season_dates(season)
        annual_cycle = -np.cos(2 * np.pi * (np.arange(len(dates)) - COLDEST_DAY_INDEX) / len(dates))
        anomalies_c = [
            deviation_c * _generate_correlated_noise(random, len(dates))
            for deviation_c in ANOMALY_DEVIATIONS_C
        ]
        cold_spell_c = COLD_SPELL_C * np.exp(-(((dates - COLD_SPELL_DATE).astype(int) / 1.5) ** 2))
        means_c = (
            self._annual_means_c[:, np.newaxis]
            + np.outer(self._amplitudes_c, annual_cycle)
            + WARMING_C_PER_YEAR * (season - 2010)
            + self._anomaly_patterns @ anomalies_c
            + random.normal(0, 0.5, (len(self.stations), len(dates)))
            - cold_spell_c
        )
        night_cooling_c = 5 + 1.5 * annual_cycle + _generate_correlated_noise(random, len(dates))
        return Temperatures(means_c.round(1), (means_c - night_cooling_c.clip(1)).round(1))


def _select_station_cells(random: np.random.Generator) -> list[int]:
    """Return the indexes of random cells that are at least `STATION_SPACING_M` apart."""
    neighbours = KDTree(CELL_CENTRES_M).query_ball_point(CELL_CENTRES_M, STATION_SPACING_M)
    is_available = np.ones(len(CELLS), dtype=bool)
    indexes = []
    for index in random.permutation(len(CELLS)):
        if is_available[index]:
            indexes.append(int(index))
            is_available[neighbours[index]] = False
    return sorted(indexes)


def _generate_correlated_noise(random: np.random.Generator, day_count: int) -> NDArray[np.float64]:
    """Return noise of variance 1 in which warm and cold days come in spells."""
    kernel = np.exp(-np.arange(6 * ANOMALY_MEMORY_DAYS) / ANOMALY_MEMORY_DAYS)
    noise = random.standard_normal(day_count + len(kernel) - 1)
    return np.convolve(noise, kernel / np.linalg.norm(kernel), mode="valid")
