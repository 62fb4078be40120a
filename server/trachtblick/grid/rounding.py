"""Conversion of arrays to the rounded, nullable lists of response bodies."""

from typing import TypeVar

import numpy as np

from trachtblick.grid.arrays import FloatArray

T = TypeVar("T")


def round_to_floats(values: FloatArray) -> list[float | None]:
    """Round to one decimal; NaN becomes None."""
    return _replace_missing_values(values.astype(np.float64).round(1).tolist(), values)


def round_to_ints(values: FloatArray) -> list[int | None]:
    """Round as a client rounds the result of `round_to_floats`; NaN becomes None."""
    rounded = np.floor(np.where(np.isnan(values), 0, values).astype(np.float64).round(1) + 0.5)
    return _replace_missing_values(rounded.astype(int).tolist(), values)


def _replace_missing_values(items: list[T | None], values: FloatArray) -> list[T | None]:
    for index in np.flatnonzero(np.isnan(values)).tolist():
        items[index] = None
    return items
