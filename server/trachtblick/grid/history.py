"""Observed GTS of past days. A missing day is NaN, also where later sums bridge it."""

from collections.abc import Sequence
from datetime import date

import numpy as np
from sqlmodel import Session, col, delete

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.cells import CELL_IDS
from trachtblick.grid.models import DayMap
from trachtblick.grid.season_grid import SeasonGrid
from trachtblick.grid.seasons import get_day_count, get_season_date
from trachtblick.grid.storage import copy_rows, decode_arrays, encode_column, fetch_binary_rows


def store_day_maps(session: Session, grid: SeasonGrid) -> None:
    """Replace the maps of the season of `grid`."""
    is_in_season = col(DayMap.day).between(date(grid.season, 1, 1), date(grid.season, 12, 31))
    session.exec(delete(DayMap).where(is_in_season))
    maps = np.where(grid.is_gap, np.nan, grid.gts).T
    day_indexes = np.flatnonzero(~np.isnan(maps).all(axis=1))
    days = [get_season_date(grid.season, index) for index in day_indexes.tolist()]
    copy_rows(session, DayMap, {"day": days, "gts": encode_column("gts", maps[day_indexes])})


def load_day_maps(session: Session, days: Sequence[date]) -> FloatArray:
    """Return [index in `days`, cell] for all cells."""
    statement = "SELECT day, gts FROM day_maps WHERE day = ANY (%(days)s)"
    maps = dict(fetch_binary_rows(session, statement, days=list(days)))
    return decode_arrays("gts", map(maps.get, days), len(CELL_IDS))


def load_observed_season(session: Session, cell_id: str, season: int) -> FloatArray:
    """Return one value per day of `season`."""
    rows = fetch_binary_rows(
        session,
        "SELECT gts, is_gap FROM cell_seasons WHERE season = %(season)s AND cell_id = %(cell_id)s",
        season=season,
        cell_id=cell_id,
    )
    encoded_gts, encoded_gaps = rows[0] if rows else (None, None)
    gts = decode_arrays("gts", [encoded_gts], get_day_count(season))
    is_gap = decode_arrays("is_gap", [encoded_gaps], get_day_count(season))
    return np.where(is_gap, np.nan, gts).ravel()
