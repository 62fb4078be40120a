"""Response bodies with thresholds and bloom estimates."""

import datetime
from typing import Annotated, Literal

from pydantic import Field

from trachtblick.core.schemas import ApiDict, ApiModel
from trachtblick.phenology.plants import PlantId

# From below the lowest land point of the three countries to above their highest summit.
ElevationM = Annotated[float, Field(ge=-100, le=4700)]
ThresholdStatus = Literal["reached", "expected", "later"]
BloomSource = Literal["estimate", "calibrated", "record"]


class BloomWindow(ApiDict):
    """The start of flowering. About 80% of real dates lie between the earliest and the latest."""

    earliest_date: datetime.date
    expected_date: datetime.date
    latest_date: datetime.date


class PlantOutlook(ApiDict):
    plant_id: PlantId
    threshold_c: int
    threshold_status: Annotated[ThresholdStatus, Field(description="`expected` is within 7 days.")]
    threshold_date: datetime.date | None
    bloom_window: BloomWindow | None
    bloom_source: BloomSource


class ForecastDay(ApiDict):
    date: datetime.date
    gts: float | None
    minimum_temperature_c: float | None


class SiteOutlook(ApiDict):
    cell_id: str
    today: datetime.date
    gts: float | None
    observed_through: datetime.date | None
    is_stale: bool
    days_ahead_of_normal: Annotated[int | None, Field(description="Negative when behind.")]
    is_hilly: Annotated[bool, Field(description="Whether an elevation improves the bloom dates.")]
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
