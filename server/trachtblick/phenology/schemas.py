"""Response bodies with thresholds and bloom estimates."""

import datetime
from typing import Annotated, Literal

from pydantic import Field

from trachtblick.core.schemas import ApiModel
from trachtblick.phenology.plants import PlantId

# From below the lowest land point of the three countries to above their highest summit.
ElevationM = Annotated[float, Field(ge=-100, le=4700)]


class BloomWindow(ApiModel):
    """The start of flowering. About 80% of real dates lie between the earliest and the latest."""

    earliest_date: datetime.date
    expected_date: datetime.date
    latest_date: datetime.date


class PlantOutlook(ApiModel):
    plant_id: PlantId
    threshold_c: int
    threshold_status: Literal["reached", "expected", "later"] = Field(
        description="`expected` means within 7 days. `later` has a date if a normal exists."
    )
    threshold_date: datetime.date | None
    bloom_window: BloomWindow | None
    bloom_source: Literal["estimate", "calibrated", "record"]


class ForecastDay(ApiModel):
    date: datetime.date
    gts: float | None
    minimum_temperature_c: float | None


class SiteOutlook(ApiModel):
    cell_id: str
    today: datetime.date
    gts: float | None
    observed_through: datetime.date | None
    is_stale: bool
    days_ahead_of_normal: int | None = Field(description="Negative when the season is late.")
    is_hilly: bool = Field(description="Whether an elevation improves the bloom dates markedly.")
    forecast: list[ForecastDay]
    plants: list[PlantOutlook]
    next_bloom_plant_id: PlantId | None


class BloomLayer(ApiModel):
    today: datetime.date
    days_until_bloom: list[int | None] = Field(
        description="In the order of the cell table. Negative when flowering has started."
    )


class NormalLayerDay(ApiModel):
    date: datetime.date
    days_ahead: list[int | None] = Field(description="In the order of the cell table.")


class NormalLayer(ApiModel):
    today: datetime.date
    days: list[NormalLayerDay]
