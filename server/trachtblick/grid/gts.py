"""The grassland temperature sum (GTS) of daily mean temperatures."""

from functools import cache

import numpy as np

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.seasons import get_day_count, get_season_date

MONTH_WEIGHTS = {1: 0.5, 2: 0.75}
MAX_GAP_DAYS = 14
LAPSE_RATE_K_PER_M = 0.005


@cache
def get_day_weights(season: int) -> FloatArray:
    months = (get_season_date(season, index).month for index in range(get_day_count(season)))
    return np.array([MONTH_WEIGHTS.get(month, 1.0) for month in months])


def accumulate_gts(daily_means: FloatArray, season: int) -> FloatArray:
    """Sum `daily_means[..., day]` from 1 January. The sum is NaN from the first missing day on."""
    weights = get_day_weights(season)[: daily_means.shape[-1]]
    return np.cumsum(np.maximum(daily_means, 0) * weights, axis=-1)


def bridge_gaps(daily_means: FloatArray) -> FloatArray:
    """Interpolate each gap of up to MAX_GAP_DAYS in `daily_means[cell, day]` linearly in time.

    A gap at the start takes the first value. The result is NaN from the start of a longer gap on,
    and after the last value.
    """
    bridged = daily_means.copy()
    is_missing = np.isnan(daily_means)
    has_gap = (is_missing[:, :-1] & ~is_missing[:, 1:]).any(axis=1)
    for cell_index in np.flatnonzero(has_gap):
        bridged[cell_index] = _bridge_series(daily_means[cell_index])
    return bridged


def _bridge_series(daily_means: FloatArray) -> FloatArray:
    known_days = np.flatnonzero(~np.isnan(daily_means))
    gap_lengths = np.diff(known_days, prepend=-1) - 1
    usable_days = known_days[np.maximum.accumulate(gap_lengths) <= MAX_GAP_DAYS]
    if usable_days.size == 0:
        return np.full_like(daily_means, np.nan)
    all_days = np.arange(daily_means.size)
    return np.asarray(np.interp(all_days, usable_days, daily_means[usable_days], right=np.nan))
