"""Tables of the published grid.

A `bytes` column is an array of the type in `storage.ARRAY_DTYPES`. In the tables with a
`cell_id` it has one element per day, and a cell without any value has no row.
"""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Column, DateTime
from sqlmodel import Field, SQLModel

from trachtblick.core.columns import create_enum_type
from trachtblick.grid.cells import Country


class WeatherSource(StrEnum):
    DWD = "dwd"
    GEOSPHERE = "geosphere"
    METEOSWISS = "meteoswiss"
    SAMPLE = "sample"
    REPLAY = "replay"


class CellSeason(SQLModel, table=True):
    """The observed days of one season. The fields are those of `season_grid.SeasonGrid`."""

    __tablename__ = "cell_seasons"

    season: int = Field(primary_key=True)
    cell_id: str = Field(primary_key=True)
    observed_day_count: int
    elevation_m: float
    elevation_spread_m: float
    gts: bytes
    sea_level_means: bytes
    is_gap: bytes


class DayMap(SQLModel, table=True):
    """The observed GTS of one day, so that a past day's map is one row instead of one per cell."""

    __tablename__ = "day_maps"

    day: date = Field(primary_key=True)
    # One element per cell, in the order of `CELL_IDS`. A day without any value has no row.
    gts: bytes


class CellForecast(SQLModel, table=True):
    """The latest forecast, from `start_date` on. It can extend into the next season."""

    __tablename__ = "cell_forecasts"

    cell_id: str = Field(primary_key=True)
    start_date: date
    gts: bytes
    sea_level_means: bytes
    night_minima: bytes


class CellNormal(SQLModel, table=True):
    """The mean GTS of the `season_count` seasons with data among the ten before `season`."""

    __tablename__ = "cell_normals"

    season: int = Field(primary_key=True)
    cell_id: str = Field(primary_key=True)
    season_count: int
    gts: bytes


class CountrySeason(SQLModel, table=True):
    """The last day of `season` that the country's own network has observed."""

    __tablename__ = "country_seasons"

    season: int = Field(primary_key=True)
    country: Country = Field(sa_column=Column(create_enum_type(Country), primary_key=True))
    observed_through: date


class Publication(SQLModel, table=True):
    """The latest completed publication; the table has at most one row."""

    __tablename__ = "publications"

    published_at: datetime = Field(sa_column=Column(DateTime(timezone=True), primary_key=True))
    attribution: list[WeatherSource] = Field(
        sa_column=Column(ARRAY(create_enum_type(WeatherSource)), nullable=False)
    )
