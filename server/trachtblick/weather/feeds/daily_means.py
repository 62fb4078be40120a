"""The conversion of parsed daily means to a `StationSeries`."""

from datetime import date

import numpy as np

from trachtblick.weather.providers import FIRST_DATE, Network, Position, Quality, StationSeries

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
    """Return the values from `FIRST_DATE` to `last_date` in date order, without missing ones.

    A missing value counts as withdrawn only between two present ones, so a feed that has stopped
    or has an empty column withdraws nothing.
    """
    days = sorted(day for day in means if FIRST_DATE <= day <= last_date)
    # NumPy converts integers about ten times faster than `date` objects.
    dates = np.array([day.toordinal() - EPOCH_ORDINAL for day in days], dtype="datetime64[D]")
    means_c = np.array([means[day] for day in days], dtype=np.float64)
    is_present = ~np.isnan(means_c)
    present_counts = is_present.cumsum()
    is_withdrawn = ~is_present & (present_counts > 0) & (present_counts < is_present.sum())
    return StationSeries(
        network,
        station_id,
        position,
        quality,
        dates[is_present],
        means_c[is_present],
        withdrawn_dates=dates[is_withdrawn],
    )
