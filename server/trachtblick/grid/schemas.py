"""Response bodies of the grid. A list with one value per cell has the order of `CELL_IDS`."""

import datetime as dt
from enum import StrEnum
from typing import TypeVar

import numpy as np
from pydantic import Field

from trachtblick.core.schemas import ApiModel
from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.models import WeatherSource

T = TypeVar("T")


class GtsKind(StrEnum):
    OBSERVED = "observed"
    FORECAST = "forecast"


class ObservedThrough(ApiModel):
    de: dt.date | None = Field(alias="DE")
    at: dt.date | None = Field(alias="AT")
    ch: dt.date | None = Field(alias="CH")


class GridCellValue(ApiModel):
    cell_id: str
    lat: float
    lon: float
    gts: float | None
    kind: GtsKind


class Grid(ApiModel):
    date: dt.date
    observed_through: ObservedThrough
    cells: list[GridCellValue]


class GridDay(ApiModel):
    date: dt.date
    kind: GtsKind
    gts: list[int | None]


class GridOutlook(ApiModel):
    today: dt.date
    observed_through: ObservedThrough
    is_stale: bool
    attribution: list[WeatherSource]
    days: list[GridDay]


class GridHistory(ApiModel):
    days: list[GridDay]


class SeasonCurve(ApiModel):
    daily_gts: list[float | None]


class NormalBand(ApiModel):
    minimum_gts: list[float | None]
    mean_gts: list[float | None]
    maximum_gts: list[float | None]


def to_optional_floats(values: FloatArray) -> list[float | None]:
    """Round to one decimal; NaN becomes None."""
    return _replace_missing_values(values.astype(np.float64).round(1).tolist(), values)


def to_optional_ints(values: FloatArray) -> list[int | None]:
    """Round as a client rounds the result of `to_optional_floats`; NaN becomes None."""
    rounded = np.floor(np.where(np.isnan(values), 0, values).astype(np.float64).round(1) + 0.5)
    return _replace_missing_values(rounded.astype(int).tolist(), values)


def _replace_missing_values(items: list[T | None], values: FloatArray) -> list[T | None]:
    for index in np.flatnonzero(np.isnan(values)).tolist():
        items[index] = None
    return items
