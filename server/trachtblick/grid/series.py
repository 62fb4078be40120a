"""The season of some cells as it is known on one date: observed days, forecast and normal."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

import numpy as np
from sqlmodel import Session

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.cells import get_cell
from trachtblick.grid.freshness import load_observed_through
from trachtblick.grid.gts import MAX_GAP_DAYS
from trachtblick.grid.normals import derive_normals
from trachtblick.grid.seasons import get_day_count, get_day_index, get_season_date, select_days
from trachtblick.grid.storage import decode_arrays, fetch_binary_rows

FORECAST_DAY_COUNT = 7
OUTLOOK_DAY_COUNT = FORECAST_DAY_COUNT + 1

# One statement, so that all arrays come from the same publication. A season without a row yet
# takes the elevations of the previous one.
SERIES_STATEMENT = """
    SELECT
        requested.ordinality,
        observed.gts,
        observed.sea_level_means,
        coalesce(observed.observed_day_count, 0) AS observed_day_count,
        coalesce(observed.elevation_m, previous.elevation_m) AS elevation_m,
        coalesce(observed.elevation_spread_m, previous.elevation_spread_m) AS elevation_spread_m,
        forecast.start_date AS forecast_start_date,
        forecast.gts AS forecast_gts,
        forecast.sea_level_means AS forecast_sea_level_means,
        forecast.night_minima AS forecast_night_minima,
        normal.gts AS normal_gts,
        coalesce(normal.season_count, 0) AS normal_season_count,
        EXISTS (SELECT FROM cell_normals WHERE season = %(season)s) AS is_normal_stored
    FROM unnest(%(cell_ids)s::text[]) WITH ORDINALITY AS requested (cell_id)
    LEFT JOIN cell_seasons AS observed
        ON observed.cell_id = requested.cell_id AND observed.season = %(season)s
    LEFT JOIN cell_seasons AS previous
        ON previous.cell_id = requested.cell_id AND previous.season = %(season)s - 1
        AND %(is_season_start)s
    LEFT JOIN cell_forecasts AS forecast
        ON forecast.cell_id = requested.cell_id AND %(is_forecast_used)s
    LEFT JOIN cell_normals AS normal
        ON normal.cell_id = requested.cell_id AND normal.season = %(season)s
"""


@dataclass(frozen=True)
class CellSeries:
    """The first axis of each array follows `cell_ids`. NaN is an unknown value."""

    cell_ids: Sequence[str]
    season: int
    as_of: date
    # [cell, day of the season]: observed, then forecast. Short gaps are bridged.
    gts: FloatArray
    sea_level_means: FloatArray
    # The days before this index are observed.
    observed_day_counts: IntArray
    observed_through: list[date | None]
    # [cell, day from `as_of` to `as_of` + 7]. The first GTS is the latest observed sum.
    outlook_gts: FloatArray
    outlook_minima: FloatArray
    # [cell, day of the season], and the number of previous seasons that it averages.
    normal_gts: FloatArray
    normal_season_counts: IntArray
    # Weighted mean and standard deviation of the surrounding stations' elevations.
    elevations_m: FloatArray
    elevation_spreads_m: FloatArray

    @property
    def current_gts(self) -> FloatArray:
        return self.outlook_gts[:, 0]


def load_cell_series(
    session: Session, cell_ids: Sequence[str], as_of: date, today: date
) -> CellSeries:
    """Load the observations before `as_of`, and the forecast if `as_of` is `today`."""
    season, day_count = as_of.year, get_day_count(as_of.year)
    # Sorted here, because PostgreSQL would sort the arrays of all cells on disk.
    rows = sorted(
        fetch_binary_rows(
            session,
            SERIES_STATEMENT,
            cell_ids=list(cell_ids),
            season=season,
            is_season_start=get_day_index(as_of) <= MAX_GAP_DAYS,
            is_forecast_used=as_of == today,
        )
    )
    stored_day_counts = np.array([row.observed_day_count for row in rows], dtype=int)
    observed_day_counts = np.minimum(stored_day_counts, get_day_index(as_of))
    is_observed = np.arange(day_count) < observed_day_counts[:, None]

    def decode_season(name: str) -> FloatArray:
        observed = decode_arrays(name, (getattr(row, name) for row in rows), day_count)
        forecast = _decode_forecast(rows, name, date(season, 1, 1), day_count)
        return np.where(is_observed, observed, forecast)

    gts = decode_season("gts")
    observed_through = _load_cell_observed_through(session, cell_ids, observed_day_counts, as_of)
    outlook_gts = _decode_forecast(rows, "gts", as_of, OUTLOOK_DAY_COUNT)
    outlook_gts[:, 0] = np.where(
        observed_day_counts > 0,
        gts[np.arange(len(rows)), observed_day_counts - 1],
        [_get_initial_gts(day, as_of) for day in observed_through],
    )
    if any(row.is_normal_stored for row in rows):
        normal_gts = decode_arrays("gts", (row.normal_gts for row in rows), day_count)
        normal_season_counts: IntArray = np.array([row.normal_season_count for row in rows])
    else:
        normal_gts, normal_season_counts = derive_normals(session, cell_ids, season)
    return CellSeries(
        cell_ids=cell_ids,
        season=season,
        as_of=as_of,
        gts=gts,
        sea_level_means=decode_season("sea_level_means"),
        observed_day_counts=observed_day_counts,
        observed_through=observed_through,
        outlook_gts=outlook_gts,
        outlook_minima=_decode_forecast(rows, "night_minima", as_of, OUTLOOK_DAY_COUNT),
        normal_gts=normal_gts,
        normal_season_counts=normal_season_counts,
        elevations_m=np.array([row.elevation_m for row in rows], dtype=float),
        elevation_spreads_m=np.array([row.elevation_spread_m for row in rows], dtype=float),
    )


def _decode_forecast(rows: list[Any], name: str, start_date: date, day_count: int) -> FloatArray:
    """Return `day_count` days from `start_date` of the forecast column `name`."""
    # All forecast rows cover the same period.
    sample_row = next((row for row in rows if row.forecast_start_date), None)
    if sample_row is None:
        return np.full((len(rows), day_count), np.nan, dtype=np.float32)
    stored_day_count = len(sample_row.forecast_gts) // np.dtype(np.float32).itemsize
    encoded = (getattr(row, f"forecast_{name}") for row in rows)
    values = decode_arrays(name, encoded, stored_day_count)
    return select_days(values, sample_row.forecast_start_date, start_date, day_count)


def _load_cell_observed_through(
    session: Session, cell_ids: Sequence[str], observed_day_counts: IntArray, as_of: date
) -> list[date | None]:
    """Return each cell's last observed day, or its country's if it has none in the season."""
    country_dates = {
        country: day and min(day, as_of - timedelta(days=1))
        for country, day in load_observed_through(session).items()
    }
    return [
        get_season_date(as_of.year, day_count - 1)
        if day_count > 0
        else country_dates[get_cell(cell_id).country]
        for cell_id, day_count in zip(cell_ids, observed_day_counts.tolist(), strict=True)
    ]


def _get_initial_gts(observed_through: date | None, as_of: date) -> float:
    """Return the GTS of a cell without an observed day: 0 while the season has only just begun."""
    is_awaiting_first_day = (
        observed_through is not None
        and observed_through.year < as_of.year
        and (as_of - observed_through).days <= MAX_GAP_DAYS + 1
    )
    return 0.0 if is_awaiting_first_day or get_day_index(as_of) == 0 else np.nan
