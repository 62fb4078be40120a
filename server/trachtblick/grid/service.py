"""The response bodies of the grid routes, built from the published data."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

import numpy as np
from sqlmodel import Session

from trachtblick.grid.cells import CELL_IDS
from trachtblick.grid.freshness import load_freshness, load_observed_through
from trachtblick.grid.grid_json import encode_grid
from trachtblick.grid.history import load_day_maps
from trachtblick.grid.normals import compute_normal_gts, load_previous_gts
from trachtblick.grid.rounding import round_to_floats, round_to_ints
from trachtblick.grid.schemas import (
    GridDay,
    GridHistory,
    GridOutlook,
    GtsKind,
    NormalBand,
    ObservedThrough,
)
from trachtblick.grid.series import load_cell_series


def build_grid_json(session: Session, day: date, today: date) -> bytes:
    if day < today:
        gts = load_day_maps(session, [day])[0]
    else:
        gts = load_cell_series(session, CELL_IDS, today, today).outlook_gts[:, (day - today).days]
    observed_through = ObservedThrough.model_validate(load_observed_through(session))
    return encode_grid(day, observed_through, gts, _get_kind(day, today))


def build_grid_outlook(session: Session, today: date, now: datetime) -> GridOutlook:
    freshness = load_freshness(session)
    outlook_gts = load_cell_series(session, CELL_IDS, today, today).outlook_gts
    days = [today + timedelta(days=offset) for offset in range(outlook_gts.shape[1])]
    return GridOutlook(
        today=today,
        observed_through=ObservedThrough.model_validate(freshness.observed_through),
        is_stale=freshness.is_stale(now),
        attribution=freshness.attribution,
        days=[
            GridDay(date=day, kind=_get_kind(day, today), gts=round_to_ints(gts))
            for day, gts in zip(days, outlook_gts.T, strict=True)
        ],
    )


def build_grid_history(session: Session, days: Sequence[date]) -> GridHistory:
    return GridHistory(
        days=[
            GridDay(date=day, kind=GtsKind.OBSERVED, gts=round_to_ints(gts))
            for day, gts in zip(days, load_day_maps(session, days), strict=True)
        ]
    )


def build_normal_band(session: Session, cell_id: str, season: int) -> NormalBand:
    previous_gts = load_previous_gts(session, [cell_id], season)[0]
    minimum_gts, maximum_gts = np.fmin.reduce(previous_gts), np.fmax.reduce(previous_gts)
    # After a season that ends early, the normal can leave the range of the remaining ones.
    mean_gts = compute_normal_gts(previous_gts).clip(minimum_gts, maximum_gts)
    return NormalBand(
        minimum_gts=round_to_floats(minimum_gts),
        mean_gts=round_to_floats(mean_gts),
        maximum_gts=round_to_floats(maximum_gts),
    )


def _get_kind(day: date, today: date) -> GtsKind:
    return GtsKind.FORECAST if day > today else GtsKind.OBSERVED
