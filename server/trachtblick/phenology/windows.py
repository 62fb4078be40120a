"""The width of a bloom window. docs/bloom-estimates.md derives the constants."""

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.normals import NORMAL_SEASON_COUNT
from trachtblick.phenology.plants import PLANTS

# Each error term is a mean absolute error in days. 80% of a normal distribution lie within this
# multiple of its mean absolute error.
HALF_WIDTH_PER_ERROR = 1.61
PLANT_ERRORS_DAYS = np.array([plant.bloom_error_days for plant in PLANTS])
# Extending a season with the normal for n days adds this error times the square root of n.
WEATHER_ERROR_DAYS = 0.87
MAX_LEAD_DAYS = 60
# The error that an unknown elevation adds, per metre of the surrounding stations' spread.
ELEVATION_ERROR_DAYS_PER_M = 0.025


def compute_half_widths(
    lead_days: FloatArray,
    normal_season_counts: IntArray,
    elevation_spreads_m: FloatArray,
    record_counts: IntArray,
) -> FloatArray:
    """Return the whole days on each side of the expected date, as `[site, plant]`.

    `lead_days[site, plant]` counts the days up to the expected date that come from the normal.
    `elevation_spreads_m[site]` is 0 for a site with a known elevation.
    """
    # Half of a plant's variance is the site's persistent deviation, which records average out.
    general_weights = 1 / (record_counts + 1)
    plant_variances = PLANT_ERRORS_DAYS**2 * (1 + general_weights) / 2
    elevation_errors = ELEVATION_ERROR_DAYS_PER_M * elevation_spreads_m[:, None] * general_weights
    # A normal of fewer seasons is itself less certain.
    normal_factors = (1 + 1 / np.maximum(normal_season_counts, 1)) / (1 + 1 / NORMAL_SEASON_COUNT)
    weather_variances = (
        WEATHER_ERROR_DAYS**2 * np.clip(lead_days, 0, MAX_LEAD_DAYS) * normal_factors[:, None]
    )
    errors = np.sqrt(plant_variances + elevation_errors**2 + weather_variances)
    # The dates within n whole days cover a continuous range of n + 0.5 days on each side.
    return np.asarray(np.floor(HALF_WIDTH_PER_ERROR * errors))
