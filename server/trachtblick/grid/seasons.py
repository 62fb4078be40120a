"""Day indexes. A season is a calendar year, and day 0 is its 1 January."""

import calendar
from datetime import date, timedelta

import numpy as np

from trachtblick.grid.arrays import FloatArray

LEAP_DAY_INDEX = 59


def get_day_count(season: int) -> int:
    return 366 if calendar.isleap(season) else 365


def get_day_index(day: date) -> int:
    return (day - date(day.year, 1, 1)).days


def get_season_date(season: int, day_index: int) -> date:
    return date(season, 1, 1) + timedelta(days=day_index)


def align_to_season(values: FloatArray, season: int) -> FloatArray:
    """Map another season's `values[..., day]` to the days of `season` by calendar date.

    29 February is dropped, or repeats 28 February.
    """
    if values.shape[-1] > get_day_count(season):
        return np.delete(values, LEAP_DAY_INDEX, axis=-1)
    if values.shape[-1] < get_day_count(season):
        return np.insert(values, LEAP_DAY_INDEX, values[..., LEAP_DAY_INDEX - 1], axis=-1)
    return values


def select_days(values: FloatArray, values_start: date, start: date, day_count: int) -> FloatArray:
    """Return `day_count` days from `start` of `values[..., day]`, with NaN outside its range."""
    selected = np.full((*values.shape[:-1], day_count), np.nan, dtype=values.dtype)
    offset = (start - values_start).days
    first_index, end_index = max(offset, 0), min(offset + day_count, values.shape[-1])
    if first_index < end_index:
        selected[..., first_index - offset : end_index - offset] = values[
            ..., first_index:end_index
        ]
    return selected
