"""How many days a season is ahead of the normal of the previous ten seasons."""

from datetime import date

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.seasons import get_day_index
from trachtblick.phenology.curves import find_crossing_days


def compute_days_ahead(
    curves: FloatArray, normal_curves: FloatArray, day_indexes: IntArray, season: int
) -> FloatArray:
    """Return how much later the normal has the GTS that a curve has on `day_indexes[site, day]`.

    The result is NaN for a negative day index and where either value is unknown. From September
    on it keeps the value of 31 August, because the flat autumn normal would turn a small GTS
    difference into weeks.
    """
    compared_days = np.minimum(day_indexes, get_day_index(date(season, 8, 31)))
    values = np.take_along_axis(curves, np.maximum(compared_days, 0), axis=1)
    # The first midpoint at or above a value follows the day whose normal is nearest to it.
    midpoints = (normal_curves[:, :-1] + normal_curves[:, 1:]) / 2
    days_ahead = find_crossing_days(midpoints, values) - compared_days
    return np.where(compared_days >= 0, days_ahead, np.nan)
