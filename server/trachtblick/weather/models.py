"""Tables of station observations and station forecasts."""

import datetime as dt

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel


class StationSeason(SQLModel, table=True):
    """The daily means of one station at one position in one season.

    Both arrays have one element per day of the season. Of the rows of a relocated station, at
    most one has a value for a given day.
    """

    __tablename__ = "station_seasons"

    season: int = Field(primary_key=True)
    network: str = Field(primary_key=True)
    station_id: str = Field(primary_key=True)
    lat: float = Field(primary_key=True)
    lon: float = Field(primary_key=True)
    elevation_m: float = Field(primary_key=True)
    # Little-endian int16, in hundredths of a degree Celsius, or -32768 for a withdrawn value.
    means: bytes
    # uint8: a `Quality`, or 0 for a day without a value.
    qualities: bytes


class StationForecastDay(SQLModel, table=True):
    """The forecast of one station for one UTC day."""

    __tablename__ = "station_forecast_days"

    date: dt.date = Field(primary_key=True)
    station_id: str = Field(primary_key=True)
    lat: float
    lon: float
    elevation_m: float
    mean_c: float
    night_minimum_c: float | None
    issued_at: dt.datetime = Field(sa_type=DateTime(timezone=True))
