"""The stations that the grid uses, and their interpolation to the land cells."""

from typing import NamedTuple

import numpy as np

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.cells import CELL_CENTRES_M
from trachtblick.grid.gts import LAPSE_RATE_K_PER_M
from trachtblick.grid.interpolation import interpolate_daily_values
from trachtblick.grid.projection import project_coordinates
from trachtblick.weather.forecast_storage import StationForecasts
from trachtblick.weather.observation_storage import SeasonObservations

# Summit stations would make the valleys below them up to 60 days late.
MAX_STATION_ELEVATION_M = 1500

Stations = SeasonObservations | StationForecasts


class CellMeans(NamedTuple):
    """Daily mean temperatures as [cell, day]."""

    means: FloatArray
    sea_level_means: FloatArray


def select_input_stations(
    stations: Stations, station_values: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the projected positions and the values of the stations that the grid uses."""
    positions = project_coordinates(stations.lats, stations.lons)
    is_used = (stations.elevations_m <= MAX_STATION_ELEVATION_M) & np.isfinite(positions).all(-1)
    return positions[is_used], station_values[is_used]


def interpolate_to_cells(stations: Stations, station_values: FloatArray) -> FloatArray:
    """Return `[cell, day]` for `station_values[station, day]`."""
    positions, values = select_input_stations(stations, station_values)
    return interpolate_daily_values(positions, values, CELL_CENTRES_M)


def interpolate_means(stations: Stations) -> CellMeans:
    sea_level_means = stations.means_c + LAPSE_RATE_K_PER_M * stations.elevations_m[:, None]
    return CellMeans(
        interpolate_to_cells(stations, stations.means_c),
        interpolate_to_cells(stations, sea_level_means),
    )


def interpolate_elevations(stations: Stations) -> tuple[FloatArray, FloatArray]:
    """Return each cell's weighted mean and standard deviation of the station elevations."""
    has_values = ~np.isnan(stations.means_c).all(axis=1)
    elevations = np.where(has_values, stations.elevations_m, np.nan)
    moments = interpolate_to_cells(stations, np.column_stack([elevations, elevations**2]))
    means, mean_squares = moments.T
    return means, np.sqrt(np.maximum(mean_squares - means**2, 0))
