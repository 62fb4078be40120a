"""Loads the temperatures for estimates, directly or through the API's per-process cache."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from threading import Lock
from typing import Annotated

import numpy as np
from fastapi import Depends
from sqlmodel import Session

from trachtblick.core.context import AppContext
from trachtblick.core.dependencies import ContextDependency
from trachtblick.grid.arrays import IntArray
from trachtblick.grid.cells import CELL_IDS
from trachtblick.grid.normals import NORMAL_SEASON_COUNT, load_previous_sea_level_means
from trachtblick.grid.publication import PUBLICATION_TOPIC
from trachtblick.grid.seasons import get_day_count
from trachtblick.grid.series import CellSeries, load_cell_series
from trachtblick.phenology.sites import CellWeather


def load_cell_weather(
    session: Session, cell_ids: Sequence[str], as_of: date, today: date
) -> CellWeather:
    return CellWeather(
        load_cell_series(session, cell_ids, as_of, today),
        load_previous_sea_level_means(session, cell_ids, as_of.year),
    )


@dataclass
class _CacheEntry:
    weather: CellWeather
    # The cells whose rows of `weather.previous_sea_level_means` are filled.
    loaded_cell_indexes: set[int] = field(default_factory=set)


class WeatherCache:
    """Today's weather of all cells until the next publication; at most about 100 MB."""

    def __init__(self, context: AppContext) -> None:
        self._lock = Lock()
        self._entries: dict[date, _CacheEntry] = {}
        context.events.subscribe(PUBLICATION_TOPIC, self._discard_entries)

    def load_weather(self, session: Session, today: date, cell_indexes: IntArray) -> CellWeather:
        """Return all of `CELL_IDS`. Previous seasons are valid only for `cell_indexes`."""
        entry = self._load_entry(session, today)
        missing_indexes = list(set(cell_indexes.tolist()) - entry.loaded_cell_indexes)
        if missing_indexes:
            entry.weather.previous_sea_level_means[missing_indexes] = load_previous_sea_level_means(
                session, [CELL_IDS[index] for index in missing_indexes], today.year
            )
            entry.loaded_cell_indexes.update(missing_indexes)
        return entry.weather

    def load_series(self, session: Session, today: date) -> CellSeries:
        """Return the series of all of `CELL_IDS`."""
        return self._load_entry(session, today).weather.series

    def _load_entry(self, session: Session, today: date) -> _CacheEntry:
        with self._lock:
            entries = self._entries
            if today not in entries:
                entries.clear()
                series = load_cell_series(session, CELL_IDS, today, today)
                shape = (len(CELL_IDS), NORMAL_SEASON_COUNT, get_day_count(today.year))
                entries[today] = _CacheEntry(CellWeather(series, np.empty(shape, np.float32)))
            return entries[today]

    def _discard_entries(self, _payload: str | None) -> None:
        # A new dictionary, so that a load in progress stores its outdated result in the old one.
        self._entries = {}


async def provide_weather_cache(context: ContextDependency) -> WeatherCache:
    return context.get_singleton(WeatherCache)


WeatherCacheDependency = Annotated[WeatherCache, Depends(provide_weather_cache)]
