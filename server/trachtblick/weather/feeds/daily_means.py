"""The conversion of parsed daily means to a `StationSeries`."""

import math
from datetime import date

import numpy as np

from trachtblick.weather.providers import FIRST_SEASON, Network, Position, Quality, StationSeries

FIRST_DATE = date(FIRST_SEASON, 1, 1)
EPOCH_ORDINAL = date(1970, 1, 1).toordinal()

# Degrees Celsius by date; NaN is a missing value.
DailyMeans = dict[date, float]


def create_series(
    network: Network,
    station_id: str,
    position: Position,
    quality: Quality,
    means: DailyMeans,
    last_date: date,
) -> StationSeries:
    """Return the values from `FIRST_DATE` to `last_date` in date order, without missing ones."""
    days = sorted(
        day
        for day, mean in means.items()
        if FIRST_DATE <= day <= last_date and not math.isnan(mean)
    )
    # NumPy converts integers about ten times faster than `date` objects.
    dates = np.array([day.toordinal() - EPOCH_ORDINAL for day in days], dtype="datetime64[D]")
    means_c = np.array([means[day] for day in days], dtype=np.float64)
    return StationSeries(network, station_id, position, quality, dates, means_c)
