"""Observed GTS of past days. A missing day is NaN, also where later sums bridge it."""

from collections.abc import Sequence
from datetime import date

import numpy as np
from sqlmodel import Session

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.cells import CELL_IDS
from trachtblick.grid.seasons import get_day_count, get_day_index
from trachtblick.grid.storage import ARRAY_DTYPES, decode_arrays, fetch_binary_rows

DAY_RANGE_STATEMENT = """
    SELECT
        cell_id,
        substr(gts, %(first_index)s * %(gts_size)s + 1, %(day_count)s * %(gts_size)s) AS gts,
        substr(is_gap, %(first_index)s + 1, %(day_count)s) AS is_gap
    FROM cell_seasons
    WHERE season = %(season)s AND cell_id = ANY (%(cell_ids)s)
"""


def load_observed_days(session: Session, days: Sequence[date]) -> FloatArray:
    """Return [cell, index in `days`] for all cells."""
    gts = np.empty((len(CELL_IDS), len(days)), dtype=np.float32)
    seasons = np.array([day.year for day in days])
    day_indexes = np.array([get_day_index(day) for day in days])
    for season in np.unique(seasons).tolist():
        indexes = day_indexes[seasons == season]
        day_range = range(indexes.min(), indexes.max() + 1)
        range_gts = _load_day_range(session, CELL_IDS, season, day_range)
        gts[:, seasons == season] = range_gts[:, indexes - day_range.start]
    return gts


def load_observed_season(session: Session, cell_id: str, season: int) -> FloatArray:
    """Return one value per day of `season`."""
    return _load_day_range(session, [cell_id], season, range(get_day_count(season))).ravel()


def _load_day_range(
    session: Session, cell_ids: Sequence[str], season: int, day_range: range
) -> FloatArray:
    rows = fetch_binary_rows(
        session,
        DAY_RANGE_STATEMENT,
        cell_ids=list(cell_ids),
        season=season,
        first_index=day_range.start,
        day_count=len(day_range),
        gts_size=np.dtype(ARRAY_DTYPES["gts"]).itemsize,
    )
    gts_by_cell_id = {row.cell_id: row.gts for row in rows}
    gaps_by_cell_id = {row.cell_id: row.is_gap for row in rows}
    gts = decode_arrays("gts", map(gts_by_cell_id.get, cell_ids), len(day_range))
    is_gap = decode_arrays("is_gap", map(gaps_by_cell_id.get, cell_ids), len(day_range))
    return np.where(is_gap, np.nan, gts)
