"""GTS at a site's own elevation, from the sea-level temperatures of its cell."""

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.gts import LAPSE_RATE_K_PER_M, accumulate_gts
from trachtblick.phenology.sites import CellWeather


def correct_for_elevation(sea_level_means: FloatArray, elevations_m: FloatArray) -> FloatArray:
    """Return `sea_level_means[site, day]` at `elevations_m[site]`."""
    corrections = (LAPSE_RATE_K_PER_M * elevations_m).astype(sea_level_means.dtype)
    return sea_level_means - corrections[:, None]


def compute_season_curves(
    weather: CellWeather, cell_indexes: IntArray, elevations_m: FloatArray
) -> FloatArray:
    means = correct_for_elevation(weather.series.sea_level_means[cell_indexes], elevations_m)
    return accumulate_gts(means, weather.series.season)


def compute_normal_curves(
    weather: CellWeather, cell_indexes: IntArray, elevations_m: FloatArray
) -> FloatArray:
    """Return the mean GTS of the previous seasons; a day's mean omits the seasons that lack it."""
    _, season_count, day_count = weather.previous_sea_level_means.shape
    sums = np.zeros((len(cell_indexes), day_count), np.float32)
    counts = np.zeros(sums.shape, np.uint8)
    # A loop keeps the memory at one season per site.
    for season_index in range(season_count):
        sea_level_means = weather.previous_sea_level_means[cell_indexes, season_index]
        sums += np.fmax(correct_for_elevation(sea_level_means, elevations_m), 0)
        counts += ~np.isnan(sea_level_means)
    with np.errstate(invalid="ignore"):
        return accumulate_gts(sums / counts, weather.series.season)
