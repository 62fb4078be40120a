"""The ten seasons before a season, and their mean: the normal."""

from collections.abc import Sequence
from itertools import groupby
from operator import attrgetter

import numpy as np
from sqlmodel import Session

from trachtblick.grid.arrays import FloatArray, IntArray
from trachtblick.grid.seasons import align_to_season, get_day_count
from trachtblick.grid.storage import decode_arrays, fetch_binary_rows

NORMAL_SEASON_COUNT = 10
# Limits the memory of a normal for all cells.
CELL_BATCH_SIZE = 500


def load_previous_gts(session: Session, cell_ids: Sequence[str], season: int) -> FloatArray:
    """Return [cell, previous season, day of `season`], oldest season first; gaps are bridged."""
    return _load_previous_seasons(session, cell_ids, season, "gts")


def load_previous_sea_level_means(
    session: Session, cell_ids: Sequence[str], season: int
) -> FloatArray:
    """Return [cell, previous season, day of `season`], oldest season first; gaps are bridged."""
    return _load_previous_seasons(session, cell_ids, season, "sea_level_means")


def compute_normal_gts(previous_gts: FloatArray) -> FloatArray:
    """Return the mean over the seasons of `previous_gts[..., season, day]`.

    It averages daily increments, so a season that ends early does not make the normal jump.
    """
    increments = np.diff(previous_gts, axis=-1, prepend=np.float32(0))
    is_known = ~np.isnan(increments)
    season_counts = is_known.sum(axis=-2)
    sums = increments.sum(axis=-2, where=is_known)
    return np.cumsum(sums / np.where(season_counts > 0, season_counts, np.nan), axis=-1)


def derive_normals(
    session: Session, cell_ids: Sequence[str], season: int
) -> tuple[FloatArray, IntArray]:
    """Return the normal GTS [cell, day] and its season count [cell] from the stored seasons."""
    normal_gts = np.empty((len(cell_ids), get_day_count(season)), dtype=np.float32)
    season_counts = np.empty(len(cell_ids), dtype=int)
    for start in range(0, len(cell_ids), CELL_BATCH_SIZE):
        batch = slice(start, start + CELL_BATCH_SIZE)
        previous_gts = load_previous_gts(session, cell_ids[batch], season)
        normal_gts[batch] = compute_normal_gts(previous_gts)
        season_counts[batch] = np.isfinite(previous_gts[:, :, 0]).sum(axis=1)
    return normal_gts, season_counts


def _load_previous_seasons(
    session: Session, cell_ids: Sequence[str], season: int, column_name: str
) -> FloatArray:
    first_season = season - NORMAL_SEASON_COUNT
    rows = fetch_binary_rows(
        session,
        f"""
        SELECT season, requested.ordinality - 1 AS cell_index, {column_name} AS encoded
        FROM unnest(%(cell_ids)s::text[]) WITH ORDINALITY AS requested (cell_id)
        CROSS JOIN generate_series(%(first_season)s::int, %(last_season)s::int) AS seasons (season)
        JOIN cell_seasons USING (season, cell_id)
        """,
        cell_ids=list(cell_ids),
        first_season=first_season,
        last_season=season - 1,
    )
    shape = (len(cell_ids), NORMAL_SEASON_COUNT, get_day_count(season))
    values = np.full(shape, np.nan, dtype=np.float32)
    get_season = attrgetter("season")
    for row_season, row_group in groupby(sorted(rows, key=get_season), key=get_season):
        _, cell_indexes, encoded = zip(*row_group, strict=True)
        decoded = decode_arrays(column_name, encoded, get_day_count(row_season))
        values[list(cell_indexes), row_season - first_season] = align_to_season(decoded, season)
    return values
