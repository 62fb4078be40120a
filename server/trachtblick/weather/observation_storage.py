"""Storage of observed daily means as one array row per station, position and season."""

import calendar
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import delete, insert, inspect
from sqlmodel import Session, col, select

from trachtblick.core.database import acquire_transaction_lock
from trachtblick.weather.models import StationSeason
from trachtblick.weather.plausibility import find_plausible_means
from trachtblick.weather.providers import FIRST_SEASON, Position, Quality, StationSeries

MEAN_DTYPE = "<i2"
MEAN_UNITS_PER_DEGREE = 100
MISSING_QUALITY = 0
# Stored with a quality like a mean, so that a feed of lower quality cannot restore the value.
WITHDRAWN_MEAN = -32768


@dataclass(frozen=True)
class SeasonObservations:
    """One row per station and position; `means_c` is [row, day of the season], NaN if missing."""

    networks: NDArray[np.str_]
    station_ids: NDArray[np.str_]
    lats: NDArray[np.float64]
    lons: NDArray[np.float64]
    elevations_m: NDArray[np.float64]
    means_c: NDArray[np.float64]


class _StationSeasonKey(NamedTuple):
    season: int
    station_id: str


class _EncodedDays(NamedTuple):
    means: bytes
    qualities: bytes


class _Update(NamedTuple):
    position: Position
    quality: Quality
    day_indexes: NDArray[np.int64]
    means: NDArray[np.int16]


def store_observations(session: Session, station_series: Iterable[StationSeries]) -> set[int]:
    """Merge the series into the stored days and return the seasons whose values changed.

    A value or a withdrawal replaces a stored one of equal or lower quality. A missing or
    implausible value changes nothing. The caller commits.
    """
    updates: dict[str, dict[_StationSeasonKey, list[_Update]]] = defaultdict(
        lambda: defaultdict(list)
    )
    for series in station_series:
        for season, update in _split_by_season(series):
            updates[series.network][_StationSeasonKey(season, series.station_id)].append(update)

    # A merge reads and rewrites whole rows, so concurrent writers would lose each other's days.
    acquire_transaction_lock(session, str(StationSeason.__tablename__))
    changed_seasons: set[int] = set()
    for network, network_updates in updates.items():
        changed_seasons |= _store_network_updates(session, network, network_updates)
    return changed_seasons


def load_observations(session: Session, season: int) -> SeasonObservations:
    statement = (
        select(StationSeason)
        .where(col(StationSeason.season) == season)
        .order_by(*inspect(StationSeason).primary_key)
    )
    rows = session.connection().execute(statement).all()
    shape = (len(rows), _count_days(season))
    means = np.frombuffer(b"".join(row.means for row in rows), MEAN_DTYPE).reshape(shape)
    qualities = np.frombuffer(b"".join(row.qualities for row in rows), np.uint8).reshape(shape)
    is_missing = (qualities == MISSING_QUALITY) | (means == WITHDRAWN_MEAN)
    return SeasonObservations(
        networks=np.array([row.network for row in rows], dtype=np.str_),
        station_ids=np.array([row.station_id for row in rows], dtype=np.str_),
        lats=np.array([row.lat for row in rows], dtype=np.float64),
        lons=np.array([row.lon for row in rows], dtype=np.float64),
        elevations_m=np.array([row.elevation_m for row in rows], dtype=np.float64),
        means_c=np.where(is_missing, np.nan, means / MEAN_UNITS_PER_DEGREE),
    )


def _count_days(season: int) -> int:
    return 366 if calendar.isleap(season) else 365


def _split_by_season(series: StationSeries) -> Iterator[tuple[int, _Update]]:
    label = f"{series.network} station {series.station_id}"
    is_plausible = find_plausible_means(label, series.dates, series.means_c)
    dates = np.concatenate([series.dates[is_plausible], series.withdrawn_dates])
    means = np.full(len(dates), WITHDRAWN_MEAN, np.int16)
    means[: is_plausible.sum()] = np.rint(series.means_c[is_plausible] * MEAN_UNITS_PER_DEGREE)
    years = dates.astype("datetime64[Y]")
    day_indexes = (dates - years).astype(np.int64)
    for year in np.unique(years[years >= np.datetime64(str(FIRST_SEASON))]):
        mask = years == year
        update = _Update(series.position, series.quality, day_indexes[mask], means[mask])
        yield year.item().year, update


def _store_network_updates(
    session: Session, network: str, updates: dict[_StationSeasonKey, list[_Update]]
) -> set[int]:
    stored_rows = _load_rows(session, network, updates.keys())
    changed_rows: dict[int, dict[str, dict[Position, _EncodedDays]]] = defaultdict(dict)
    for key, key_updates in updates.items():
        merged_rows = _merge_updates(stored_rows[key], key_updates, _count_days(key.season))
        if merged_rows != stored_rows[key]:
            changed_rows[key.season][key.station_id] = merged_rows
    for season, station_rows in changed_rows.items():
        _replace_rows(session, network, season, station_rows)
    return set(changed_rows)


def _load_rows(
    session: Session, network: str, keys: Iterable[_StationSeasonKey]
) -> dict[_StationSeasonKey, dict[Position, _EncodedDays]]:
    seasons, station_ids = zip(*keys, strict=True)
    statement = select(StationSeason).where(
        col(StationSeason.network) == network,
        col(StationSeason.season).in_(set(seasons)),
        col(StationSeason.station_id).in_(set(station_ids)),
    )
    rows: dict[_StationSeasonKey, dict[Position, _EncodedDays]] = defaultdict(dict)
    for row in session.connection().execute(statement):
        position = Position(row.lat, row.lon, row.elevation_m)
        key = _StationSeasonKey(row.season, row.station_id)
        rows[key][position] = _EncodedDays(row.means, row.qualities)
    return rows


def _merge_updates(
    stored_rows: dict[Position, _EncodedDays], updates: list[_Update], day_count: int
) -> dict[Position, _EncodedDays]:
    """Apply the updates to the rows of one station and season."""
    positions = list(dict.fromkeys([*stored_rows, *(update.position for update in updates)]))
    means = np.zeros((len(positions), day_count), MEAN_DTYPE)
    qualities = np.zeros((len(positions), day_count), np.uint8)
    for row_index, days in enumerate(stored_rows.values()):
        means[row_index] = np.frombuffer(days.means, MEAN_DTYPE)
        qualities[row_index] = np.frombuffer(days.qualities, np.uint8)

    for update in updates:
        has_precedence = update.quality >= qualities.max(axis=0)[update.day_indexes]
        day_indexes = update.day_indexes[has_precedence]
        means[:, day_indexes] = 0
        qualities[:, day_indexes] = MISSING_QUALITY
        row_index = positions.index(update.position)
        means[row_index, day_indexes] = update.means[has_precedence]
        qualities[row_index, day_indexes] = update.quality

    return {
        position: _EncodedDays(means[row_index].tobytes(), qualities[row_index].tobytes())
        for row_index, position in enumerate(positions)
        if qualities[row_index].any()
    }


def _replace_rows(
    session: Session,
    network: str,
    season: int,
    station_rows: dict[str, dict[Position, _EncodedDays]],
) -> None:
    connection = session.connection()
    connection.execute(
        delete(StationSeason).where(
            col(StationSeason.season) == season,
            col(StationSeason.network) == network,
            col(StationSeason.station_id).in_(station_rows),
        )
    )
    connection.execute(
        insert(StationSeason).values(season=season, network=network),
        [
            {"station_id": station_id, **vars(position), **days._asdict()}
            for station_id, rows in station_rows.items()
            for position, days in rows.items()
        ],
    )
