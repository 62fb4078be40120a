"""Bloom estimates for apiaries, with their elevations and bloom records."""

from collections.abc import Sequence
from datetime import date
from typing import Protocol
from uuid import UUID

import numpy as np
from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import Session, col, select

from trachtblick.apiaries.models import BloomRecord
from trachtblick.phenology.estimation import SiteEstimates, estimate_sites
from trachtblick.phenology.sites import SiteRecord, Sites
from trachtblick.phenology.weather_loading import load_cell_weather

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
    return estimate_sites(weather, load_sites(session, apiaries, cell_indexes))


def load_sites(
    session: Session, apiaries: Sequence[ApiarySite], cell_indexes: dict[str, int]
) -> Sites:
    """`cell_indexes` maps each cell id to its row in the weather that the sites will use."""
    site_indexes = {(apiary.id, apiary.cell_id): index for index, apiary in enumerate(apiaries)}
    apiary_ids = [apiary.id for apiary in apiaries]
    rows = session.exec(RECORDS_STATEMENT, params={"apiary_ids": apiary_ids})
    return Sites(
        cell_indexes=np.array([cell_indexes[apiary.cell_id] for apiary in apiaries], dtype=int),
        elevations_m=np.array([apiary.elevation_m for apiary in apiaries], dtype=float),
        records=[
            SiteRecord(site_indexes[apiary_id, cell_id], plant_id, day)
            for apiary_id, cell_id, plant_id, day in rows
            if (apiary_id, cell_id) in site_indexes
        ],
    )
