"""The width of a bloom window. docs/bloom-estimates.md derives the constants."""

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.normals import NORMAL_SEASON_COUNT
from trachtblick.phenology.plants import PLANTS

# Of a normal distribution: the standard deviation per mean absolute error, and the number of
# standard deviations on each side of the mean that contain 80%.
DEVIATION_PER_ERROR = 1.253
DEVIATIONS_PER_HALF_WIDTH = 1.282

BLOOM_DEVIATIONS = DEVIATION_PER_ERROR * np.array([plant.bloom_error_days for plant in PLANTS])
WEATHER_DEVIATIONS = DEVIATION_PER_ERROR * np.array([plant.weather_error_days for plant in PLANTS])
# The lead time of `Plant.weather_error_days`, and the one from which the error stops growing.
REFERENCE_LEAD_DAYS = 28
MAX_LEAD_DAYS = 70
DELAY_DAYS_PER_M = 0.035
# `Plant.bloom_error_days` comes from median dates, which vary less than those of single years.
WINDOW_SCALE = 1.02


def compute_half_widths(
    lead_days: FloatArray,
    normal_season_counts: IntArray,
    elevation_spreads_m: FloatArray,
    record_counts: IntArray,
    scale: float,
) -> FloatArray:
    """Return the whole days on each side of the expected date, as `[site, plant]`.

    `lead_days[site, plant]` counts the days up to the expected date that come from the normal.
    `elevation_spreads_m[site]` is 0 for a site with a known elevation.
    """
    # Records average out a site's persistent deviation: half of the plant's variance, and all of
    # the error of an unknown elevation.
    general_weights = 1 / (record_counts + 1)
    bloom_variances = BLOOM_DEVIATIONS**2 * (1 + general_weights) / 2
    elevation_variances = (DELAY_DAYS_PER_M * elevation_spreads_m[:, None] * general_weights) ** 2

    lead_factors = np.clip(lead_days, 0, MAX_LEAD_DAYS) / REFERENCE_LEAD_DAYS
    # A normal of fewer seasons is itself less certain.
    normal_factors = (1 + 1 / np.maximum(normal_season_counts, 1)) / (1 + 1 / NORMAL_SEASON_COUNT)
    weather_variances = WEATHER_DEVIATIONS**2 * lead_factors * normal_factors[:, None]

    deviations = np.sqrt(bloom_variances + elevation_variances + weather_variances)
    # Rounded down, because n whole days on each side cover a continuous range of n + 0.5 days.
    return np.asarray(np.floor(scale * DEVIATIONS_PER_HALF_WIDTH * deviations))
