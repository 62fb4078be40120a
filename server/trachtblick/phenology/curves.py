"""Operations on GTS curves `[site, day]`, which are finite for a prefix and NaN afterwards."""

import numpy as np

from trachtblick.grid.arrays import FloatArray, IntArray

# Exceeds every GTS and every threshold.
ROW_OFFSET = 100_000.0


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

    The result is NaN where the curve never does, or the target is NaN.
    """
    site_count, day_count = curves.shape
    rows = np.arange(site_count)[:, None]
    # With an offset per row, all curves form one sorted array, which needs one binary search.
    sorted_values = np.maximum.accumulate(np.fmax(curves, 0), axis=1) + rows * ROW_OFFSET
    days = np.searchsorted(sorted_values.ravel(), targets + rows * ROW_OFFSET) - rows * day_count
    return np.where(days < day_count, days, np.nan)
