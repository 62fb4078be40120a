from datetime import date, datetime

from fastapi import APIRouter

from trachtblick.core.dependencies import NowDependency, SessionDependency, TodayDependency
from trachtblick.core.schemas import ApiModel
from trachtblick.grid.cells import Country
from trachtblick.grid.freshness import is_stale, load_freshness
from trachtblick.jobs.schedule import load_update_times

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    today: date
    observed_through: dict[Country, date | None]
    stale_countries: list[Country]
    is_stale: bool
    published_at: datetime | None
    feeds_updated_at: dict[str, datetime]


@router.get("/health")
def get_health(
    session: SessionDependency, now: NowDependency, today: TodayDependency
) -> HealthResponse:
    """200 whenever the database answers: a replica with stale data can still serve it."""
    freshness = load_freshness(session)
    stale_countries = [
        country for country, day in freshness.observed_through.items() if is_stale(day, now)
    ]
    return HealthResponse(
        today=today,
        observed_through=freshness.observed_through,
        stale_countries=stale_countries,
        is_stale=bool(stale_countries),
        published_at=freshness.published_at,
        feeds_updated_at=load_update_times(session),
    )
