from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from trachtblick.accounts.dependencies import provide_user_id
from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.grid.cells import CELL_INDEXES
from trachtblick.grid.dependencies import CellIdDependency, check_range
from trachtblick.grid.response_cache import get_cached_response
from trachtblick.phenology.estimation import estimate_sites
from trachtblick.phenology.map_layers import build_bloom_layer, build_normal_layer
from trachtblick.phenology.outlooks import build_plant_outlooks, build_site_outlooks
from trachtblick.phenology.plants import PLANTS_BY_ID, PlantId
from trachtblick.phenology.schemas import (
    BloomLayer,
    ElevationM,
    NormalLayer,
    PlantOutlook,
    SiteOutlook,
)
from trachtblick.phenology.sites import create_single_site
from trachtblick.phenology.weather_loading import WeatherCacheDependency, load_cell_weather
from trachtblick.weather.providers import FIRST_DATE

router = APIRouter(tags=["phenology"], dependencies=[Depends(provide_user_id)])

ElevationParameter = Annotated[ElevationM | None, Query(alias="elevationM")]


@router.get("/cells/{cellId}/plants")
def get_cell_plants(
    cell_id: CellIdDependency,
    today: TodayDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
    requested_day: Annotated[date | None, Query(alias="date")] = None,
    elevation_m: ElevationParameter = None,
) -> list[PlantOutlook]:
    """Each plant as known on the morning of `date`. A past date uses no forecast."""
    as_of = requested_day or today
    check_range("date", as_of, FIRST_DATE, today)
    if as_of == today:
        site = create_single_site(CELL_INDEXES[cell_id], elevation_m)
        weather = weather_cache.load_weather(session, today, site.cell_indexes)
    else:
        site = create_single_site(0, elevation_m)
        weather = load_cell_weather(session, [cell_id], as_of, today)
    return build_plant_outlooks(estimate_sites(weather, site), as_of)[0]


@router.get("/cells/{cellId}/outlook")
def get_cell_outlook(
    cell_id: CellIdDependency,
    today: TodayDependency,
    now: NowDependency,
    session: SessionDependency,
    weather_cache: WeatherCacheDependency,
    elevation_m: ElevationParameter = None,
) -> SiteOutlook:
    site = create_single_site(CELL_INDEXES[cell_id], elevation_m)
    weather = weather_cache.load_weather(session, today, site.cell_indexes)
    return build_site_outlooks(weather, site, now)[0]


@router.get("/map-layers/bloom", response_model=BloomLayer)
async def get_bloom_layer(
    request: Request,
    plant_id: Annotated[PlantId, Query(alias="plantId")],
    today: TodayDependency,
    weather_cache: WeatherCacheDependency,
) -> Response:
    """The days from today to the plant's expected start of flowering in every cell."""
    plant = PLANTS_BY_ID[plant_id]
    return await get_cached_response(
        request,
        ("bloom_layer", plant_id),
        lambda session: build_bloom_layer(weather_cache.load_series(session, today), plant),
    )


@router.get("/map-layers/normal", response_model=NormalLayer)
async def get_normal_layer(
    request: Request, today: TodayDependency, weather_cache: WeatherCacheDependency
) -> Response:
    """The days that every cell is ahead of its normal, from today to today + 7."""
    return await get_cached_response(
        request,
        "normal_layer",
        lambda session: build_normal_layer(weather_cache.load_series(session, today)),
    )
