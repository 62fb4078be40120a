"""Bloom estimates for apiaries, with their elevations and bloom records."""

from collections.abc import Sequence
from datetime import UTC, date, datetime
from typing import Protocol
from uuid import UUID

import numpy as np
from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import Session, col, select

from trachtblick.apiaries.models import Apiary, BloomRecord
from trachtblick.apiaries.schemas import ApiaryResponse
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.grid.cells import CELL_INDEXES
from trachtblick.phenology.estimation import SiteEstimates, estimate_sites
from trachtblick.phenology.outlooks import build_site_outlooks
from trachtblick.phenology.sites import SiteRecord, Sites
from trachtblick.phenology.weather_loading import WeatherCache, load_cell_weather

RECORDS_STATEMENT = select(
    col(BloomRecord.apiary_id),
    col(BloomRecord.cell_id),
    col(BloomRecord.plant_id),
    col(BloomRecord.date),
).where(BloomRecord.apiary_id == any_(bindparam("apiary_ids", type_=ARRAY(Uuid))))


class ApiarySite(Protocol):
    """An `Apiary`, or a row with these of its columns."""

    @property
    def id(self) -> UUID: ...
    @property
    def cell_id(self) -> str: ...
    @property
    def elevation_m(self) -> float | None: ...


def estimate_apiaries(
    session: Session, apiaries: Sequence[ApiarySite], today: date
) -> SiteEstimates:
    """Estimate a batch of up to about 10,000 apiaries from the data that `session` sees."""
    cell_ids = sorted({apiary.cell_id for apiary in apiaries})
    weather = load_cell_weather(session, cell_ids, today, today)
    cell_indexes = {cell_id: index for index, cell_id in enumerate(cell_ids)}
    return estimate_sites(weather, _load_sites(session, apiaries, cell_indexes))


def build_apiary_responses(
    session: Session, apiaries: Sequence[Apiary], weather_cache: WeatherCache, now: datetime
) -> list[ApiaryResponse]:
    sites = _load_sites(session, apiaries, CELL_INDEXES)
    today = now.astimezone(LOCAL_TIME_ZONE).date()
    weather = weather_cache.load_weather(session, today, sites.cell_indexes)
    return [
        {
            "id": apiary.id,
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


def _load_sites(
    session: Session, apiaries: Sequence[ApiarySite], cell_indexes: dict[str, int]
) -> Sites:
    site_indexes = {(apiary.id, apiary.cell_id): index for index, apiary in enumerate(apiaries)}
    rows = session.exec(RECORDS_STATEMENT, params={"apiary_ids": [a.id for a in apiaries]})
    return Sites(
        cell_indexes=np.array([cell_indexes[apiary.cell_id] for apiary in apiaries], dtype=int),
        elevations_m=np.array([apiary.elevation_m for apiary in apiaries], dtype=float),
        records=[
            SiteRecord(site_indexes[apiary_id, cell_id], plant_id, day)
            for apiary_id, cell_id, plant_id, day in rows
            if (apiary_id, cell_id) in site_indexes
        ],
    )
