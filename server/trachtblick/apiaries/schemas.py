"""Request and response bodies of the apiary routes."""

import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from trachtblick.core.schemas import ApiModel, UserText
from trachtblick.phenology.plants import PlantId
from trachtblick.phenology.schemas import ElevationM, SiteOutlook


class ApiaryFields(ApiModel):
    name: Annotated[UserText, Field(min_length=1, max_length=40)]
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]
    elevation_m: ElevationM | None = None
    is_home: bool = False
    note: Annotated[UserText, Field(max_length=1000)] | None = None


class ApiaryCreate(ApiaryFields):
    id: UUID = Field(
        default_factory=uuid4, description="A retry with the same id creates no duplicate."
    )


class ApiaryUpdate(ApiaryFields):
    """Omitted fields keep their values, except that a move clears an omitted elevation."""


class ApiaryResponse(SiteOutlook):
    """An apiary with the outlook for its position."""

    id: UUID
    user_id: UUID
    name: str
    lat: float
    lon: float
    elevation_m: float | None
    is_home: bool
    note: str | None
    created_at: datetime.datetime
    updated_at: datetime.datetime


class BloomRecordUpdate(ApiModel):
    date: datetime.date
    is_confirmed: bool = Field(False, description="Accepts a date far from the estimate.")


class BloomRecordResponse(ApiModel):
    plant_id: PlantId
    season: int
    date: datetime.date
