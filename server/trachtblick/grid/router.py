from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from fastapi.security import HTTPBearer

from trachtblick.accounts.dependencies import provide_user_id
from trachtblick.core.clock import get_today
from trachtblick.core.context import get_app_context
from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.core.errors import ApiError
from trachtblick.grid import service
from trachtblick.grid.dependencies import CellIdDependency, check_range
from trachtblick.grid.history import load_observed_season
from trachtblick.grid.response_cache import get_cached_response
from trachtblick.grid.rounding import round_to_floats
from trachtblick.grid.schemas import Grid, GridHistory, GridOutlook, NormalBand, SeasonCurve
from trachtblick.grid.series import FORECAST_DAY_COUNT
from trachtblick.weather.providers import FIRST_DATE, FIRST_SEASON

MAX_HISTORY_DAY_COUNT = 31
MAX_HISTORY_STEP_DAYS = 31

BEARER_SCHEME = HTTPBearer(auto_error=False)
AUTHENTICATION = (Depends(provide_user_id),)


router = APIRouter(tags=["grid"])


def parse_date_parameter(request: Request, default: date) -> date:
    text = request.query_params.get("date")
    try:
        return default if text is None else date.fromisoformat(text)
    except ValueError:
        raise ApiError(422, "invalid_request", "date must be a valid YYYY-MM-DD date.") from None


# This route reads its token and its parameter itself and declares them for OpenAPI only, because
# FastAPI's dependency resolution takes longer than the rest of a cached response.
@router.get(
    "/grid",
    response_model=Grid,
    openapi_extra={
        "security": [{BEARER_SCHEME.scheme_name: []}],
        "parameters": [
            {"name": "date", "in": "query", "schema": {"type": "string", "format": "date"}}
        ],
    },
)
async def get_grid(request: Request) -> Response:
    """The GTS of all cells through `date`. Today, the default, is the latest observed sum."""
    await provide_user_id(request, await BEARER_SCHEME(request))
    today = get_today(get_app_context(request).clock)
    day = parse_date_parameter(request, default=today)
    check_range("date", day, FIRST_DATE, today + timedelta(days=FORECAST_DAY_COUNT))
    return await get_cached_response(
        request, ("grid", day), lambda session: service.build_grid_json(session, day, today)
    )


@router.get("/grid/outlook", response_model=GridOutlook, dependencies=AUTHENTICATION)
async def get_grid_outlook(
    request: Request, today: TodayDependency, now: NowDependency
) -> Response:
    """The GTS of all cells from today to today + 7."""
    return await get_cached_response(
        request, "grid_outlook", lambda session: service.build_grid_outlook(session, today, now)
    )


@router.get("/grid/history", response_model=GridHistory, dependencies=AUTHENTICATION)
async def get_grid_history(
    request: Request,
    today: TodayDependency,
    start: date,
    day_count: Annotated[int, Query(alias="dayCount", ge=1, le=MAX_HISTORY_DAY_COUNT)] = 1,
    step_days: Annotated[int, Query(alias="stepDays", ge=1, le=MAX_HISTORY_STEP_DAYS)] = 1,
) -> Response:
    """The observed GTS of all cells on `dayCount` days. Days from today on are omitted."""
    check_range("start", start, FIRST_DATE, today - timedelta(days=1))
    requested_days = (start + timedelta(days=index * step_days) for index in range(day_count))
    days = tuple(day for day in requested_days if day < today)
    return await get_cached_response(
        request, ("grid_history", days), lambda session: service.build_grid_history(session, days)
    )


@router.get("/cells/{cellId}/seasons/{year}", dependencies=AUTHENTICATION)
def get_season_curve(
    cell_id: CellIdDependency, year: int, today: TodayDependency, session: SessionDependency
) -> SeasonCurve:
    """The observed GTS on each day of `year`; null for a missing or future day."""
    check_range("year", year, FIRST_SEASON, today.year)
    return SeasonCurve(daily_gts=round_to_floats(load_observed_season(session, cell_id, year)))


@router.get("/cells/{cellId}/normal", dependencies=AUTHENTICATION)
def get_normal_band(
    cell_id: CellIdDependency,
    today: TodayDependency,
    session: SessionDependency,
    season: int | None = None,
) -> NormalBand:
    """The range and mean of the ten seasons before `season`, by default the current one."""
    season = today.year if season is None else season
    check_range("season", season, FIRST_SEASON, today.year)
    return service.build_normal_band(session, cell_id, season)
