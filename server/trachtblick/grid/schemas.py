"""Response bodies of the grid. A list with one value per cell has the order of `CELL_IDS`."""

import datetime as dt
from enum import StrEnum

from pydantic import Field

from trachtblick.core.schemas import ApiModel
from trachtblick.grid.models import WeatherSource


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
