"""Builds the response bodies of apiaries from the cached weather."""

import weakref
from collections import OrderedDict
from collections.abc import Sequence
from datetime import UTC, datetime
from threading import Lock
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from pydantic import TypeAdapter
from sqlmodel import Session

from trachtblick.apiaries.estimates import load_sites
from trachtblick.apiaries.models import Apiary
from trachtblick.apiaries.schemas import ApiaryResponse
from trachtblick.apiaries.service import load_apiaries
from trachtblick.core.clock import get_local_date
from trachtblick.core.context import AppContext
from trachtblick.core.dependencies import ContextDependency
from trachtblick.grid.cells import CELL_INDEXES
from trachtblick.grid.freshness import get_due_date
from trachtblick.phenology.outlooks import build_site_outlooks
from trachtblick.phenology.sites import CellWeather, Sites
from trachtblick.phenology.weather_loading import WeatherCache

LIST_ADAPTER = TypeAdapter(list[ApiaryResponse])
# A list of 20 apiaries has about 80 kB.
MAX_CACHED_LIST_COUNT = 500


class ApiaryResponseBuilder:
    def __init__(self, context: AppContext) -> None:
        self._weather_cache = context.get_singleton(WeatherCache)
        self._lock = Lock()
        self._cached_lists: OrderedDict[UUID, tuple[object, bytes]] = OrderedDict()

    def build_apiary(self, session: Session, apiary: Apiary, now: datetime) -> ApiaryResponse:
        weather, sites = self._load_inputs(session, [apiary], now)
        return _build_responses([apiary], weather, sites, now)[0]

    def build_list_json(self, session: Session, user_id: UUID, now: datetime) -> bytes:
        """Return the user's list, reusing the previous body if all its inputs are unchanged."""
        apiaries = load_apiaries(session, user_id)
        weather, sites = self._load_inputs(session, apiaries, now)
        inputs = (
            [apiary.model_dump() for apiary in apiaries],
            sites.records,
            # Weak, so that a cached list does not keep replaced weather in memory.
            weakref.ref(weather),
            get_due_date(now),
        )
        cached_inputs, content = self._cached_lists.get(user_id, (None, b""))
        if cached_inputs != inputs:
            # NumPy releases the GIL on each call, so concurrent builds are slower than serial ones.
            with self._lock:
                responses = _build_responses(apiaries, weather, sites, now)
                content = LIST_ADAPTER.dump_json(responses, by_alias=True)
                self._cached_lists[user_id] = (inputs, content)
                if len(self._cached_lists) > MAX_CACHED_LIST_COUNT:
                    self._cached_lists.popitem(last=False)
        return content

    def _load_inputs(
        self, session: Session, apiaries: Sequence[Apiary], now: datetime
    ) -> tuple[CellWeather, Sites]:
        sites = load_sites(session, apiaries, CELL_INDEXES)
        today = get_local_date(now)
        return self._weather_cache.load_weather(session, today, sites.cell_indexes), sites


def _build_responses(
    apiaries: Sequence[Apiary], weather: CellWeather, sites: Sites, now: datetime
) -> list[ApiaryResponse]:
    return [
        {
            "id": apiary.id,
            "user_id": apiary.user_id,
            "name": apiary.name,
            "lat": apiary.lat,
            "lon": apiary.lon,
            "elevation_m": apiary.elevation_m,
            "is_home": apiary.is_home,
            "note": apiary.note,
            "created_at": apiary.created_at.astimezone(UTC),
            "updated_at": apiary.updated_at.astimezone(UTC),
            **outlook,
        }
        for apiary, outlook in zip(apiaries, build_site_outlooks(weather, sites, now), strict=True)
    ]


async def provide_response_builder(context: ContextDependency) -> ApiaryResponseBuilder:
    return context.get_singleton(ApiaryResponseBuilder)


ResponseBuilderDependency = Annotated[ApiaryResponseBuilder, Depends(provide_response_builder)]
