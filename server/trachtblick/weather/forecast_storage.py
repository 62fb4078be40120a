"""Storage of forecasts per station and day."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import delete, text
from sqlmodel import Session, col, select

from trachtblick.weather.models import StationForecastDay
from trachtblick.weather.plausibility import find_plausible_means
from trachtblick.weather.providers import ForecastRun

# Past forecast days bridge an outage of an observation network.
RETENTION_PERIOD = timedelta(days=31)

UPSERT_STATEMENT = text("""
    INSERT INTO station_forecast_days AS stored
        (date, station_id, lat, lon, elevation_m, mean_c, night_minimum_c, issued_at)
    SELECT date, station_id, lat, lon, elevation_m, mean_c, NULLIF(night_minimum_c, 'NaN'),
        :issued_at
    FROM unnest(
        CAST(:dates AS date[]), CAST(:station_ids AS text[]), CAST(:lats AS float8[]),
        CAST(:lons AS float8[]), CAST(:elevations_m AS float8[]), CAST(:means_c AS float8[]),
        CAST(:night_minima_c AS float8[])
    ) AS run (date, station_id, lat, lon, elevation_m, mean_c, night_minimum_c)
    ON CONFLICT (date, station_id) DO UPDATE SET
        lat = excluded.lat,
        lon = excluded.lon,
        elevation_m = excluded.elevation_m,
        mean_c = excluded.mean_c,
        night_minimum_c = COALESCE(excluded.night_minimum_c, stored.night_minimum_c),
        issued_at = excluded.issued_at
    WHERE excluded.date >= :first_complete_date AND excluded.issued_at >= stored.issued_at
""")
UPSERT_ARRAY_NAMES = (
    "dates",
    "station_ids",
    "lats",
    "lons",
    "elevations_m",
    "means_c",
    "night_minima_c",
)


@dataclass(frozen=True)
class StationForecasts:
    """One row per station; the temperatures are [row, day], NaN if missing."""

    lats: NDArray[np.float64]
    lons: NDArray[np.float64]
    elevations_m: NDArray[np.float64]
    means_c: NDArray[np.float64]
    night_minima_c: NDArray[np.float64]


def store_forecast(session: Session, run: ForecastRun) -> None:
    """Store the days of `run`. The caller commits.

    Only a complete day replaces a stored one, and only one of an earlier run. An incomplete
    first day is stored where no earlier run covers it.
    """
    rows = list(_iterate_rows(run))
    if not rows:
        return
    columns = map(list, zip(*rows, strict=True))
    first_complete_date = run.first_date + timedelta(days=0 if run.is_first_day_complete else 1)
    connection = session.connection()
    connection.execute(
        UPSERT_STATEMENT,
        {
            **dict(zip(UPSERT_ARRAY_NAMES, columns, strict=True)),
            "issued_at": run.issued_at,
            "first_complete_date": first_complete_date,
        },
    )
    oldest_date = run.first_date - RETENTION_PERIOD
    connection.execute(delete(StationForecastDay).where(col(StationForecastDay.date) < oldest_date))


def load_forecasts(session: Session, first_date: date, day_count: int) -> StationForecasts:
    """Load `day_count` days from `first_date` on. A station has its position of the last day."""
    statement = (
        select(StationForecastDay)
        .where(col(StationForecastDay.date) >= first_date)
        .where(col(StationForecastDay.date) < first_date + timedelta(day_count))
        .order_by(col(StationForecastDay.date), col(StationForecastDay.station_id))
    )
    rows = session.connection().execute(statement).all()
    positions = {row.station_id: (row.lat, row.lon, row.elevation_m) for row in rows}
    indexes_by_station_id = {station_id: index for index, station_id in enumerate(positions)}
    station_indexes = [indexes_by_station_id[row.station_id] for row in rows]
    day_indexes = [(row.date - first_date).days for row in rows]

    means_c, night_minima_c = np.full((2, len(positions), day_count), np.nan)
    means_c[station_indexes, day_indexes] = [row.mean_c for row in rows]
    night_minima_c[station_indexes, day_indexes] = [row.night_minimum_c for row in rows]
    lats, lons, elevations_m = np.array(list(positions.values())).reshape(-1, 3).T
    return StationForecasts(lats, lons, elevations_m, means_c, night_minima_c)


def _iterate_rows(run: ForecastRun) -> Iterator[tuple[object, ...]]:
    """Yield the values of `UPSERT_ARRAY_NAMES` for each station and day with a mean."""
    for station in run.stations:
        dates = np.datetime64(run.first_date) + np.arange(len(station.means_c))
        mask = find_plausible_means(
            f"forecast station {station.station_id}", dates, station.means_c
        )
        position = station.position
        site = (float(position.lat), float(position.lon), float(position.elevation_m))
        for day, mean_c, night_minimum_c in zip(
            dates[mask].tolist(),
            station.means_c[mask].tolist(),
            station.night_minima_c[mask].tolist(),
            strict=True,
        ):
            yield (day, station.station_id, *site, mean_c, night_minimum_c)
