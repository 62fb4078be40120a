"""Operations on GTS curves `[site, day]`, which are finite for a prefix and NaN afterwards."""

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray

# Exceeds every GTS and every threshold.
MAX_GTS = 100_000.0


def count_known_days(curves: FloatArray) -> IntArray:
    return np.asarray(np.count_nonzero(~np.isnan(curves), axis=1))


def get_day_values(curves: FloatArray, day_indexes: IntArray) -> FloatArray:
    """Return each curve's value on its day of `day_indexes[site]`; 0 before the first day."""
    values = curves[np.arange(len(curves)), np.maximum(day_indexes, 0)]
    return np.where(day_indexes < 0, 0, values)


def extend_with_normal(curves: FloatArray, normal_curves: FloatArray) -> FloatArray:
    """Continue each curve after its last known day with the daily increments of its normal."""
    last_days = count_known_days(curves) - 1
    anomalies = get_day_values(curves, last_days) - get_day_values(normal_curves, last_days)
    return np.where(np.isnan(curves), normal_curves + anomalies[:, None], curves)


def find_crossing_days(curves: FloatArray, targets: FloatArray) -> FloatArray:
    """Return the first day index on which each curve reaches each of `targets[site, target]`.

    The result is NaN where its known days do not, or the target is NaN.
    """
    site_count, day_count = curves.shape
    rows = np.arange(site_count)[:, None]
    # With NaN as MAX_GTS and an offset per row, all curves form one sorted array.
    offsets = rows * 2 * MAX_GTS
    sorted_values = (np.fmin(curves, MAX_GTS) + offsets).ravel()
    days = np.searchsorted(sorted_values, targets + offsets) - rows * day_count
    return np.where(days < count_known_days(curves)[:, None], days, np.nan)
