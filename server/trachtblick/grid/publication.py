"""Publication of the grid from the stored station values, in the caller's transaction."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import delete, insert
from sqlmodel import Session, col, select

from trachtblick.core.clock import get_local_date
from trachtblick.core.database import acquire_transaction_lock
from trachtblick.core.events import publish_event
from trachtblick.grid.cells import CELL_IDS
from trachtblick.grid.forecast_grid import compute_forecast_grid, get_forecast_period
from trachtblick.grid.history import store_day_maps
from trachtblick.grid.models import (
    CellForecast,
    CellNormal,
    CellSeason,
    CountrySeason,
    Publication,
    WeatherSource,
)
from trachtblick.grid.normals import NORMAL_SEASON_COUNT, derive_normals
from trachtblick.grid.season_grid import SeasonGrid, compute_season_grid
from trachtblick.grid.storage import copy_cell_rows
from trachtblick.weather.forecast_storage import load_forecasts
from trachtblick.weather.observation_storage import load_observations

PUBLICATION_TOPIC = "grid_published"
NATIONAL_NETWORKS = (WeatherSource.DWD, WeatherSource.GEOSPHERE, WeatherSource.METEOSWISS)


def publish_season(session: Session, season: int, now: datetime) -> None:
    """Replace the observed days of `season`. Call `publish_forecast` after the last season."""
    _begin_publication(session)
    grid = _compute_stored_season(session, season, get_local_date(now))
    session.exec(delete(CellSeason).where(col(CellSeason.season) == season))
    columns = {
        "observed_day_count": grid.observed_day_counts,
        "elevation_m": grid.elevations_m,
        "elevation_spread_m": grid.elevation_spreads_m,
        "gts": grid.gts,
        "sea_level_means": grid.sea_level_means,
        "is_gap": grid.is_gap,
    }
    copy_cell_rows(session, CellSeason, {"season": season}, columns)
    store_day_maps(session, grid)

    session.exec(delete(CountrySeason).where(col(CountrySeason.season) == season))
    for country, day in grid.observed_through.items():
        session.exec(
            insert(CountrySeason).values(season=season, country=country, observed_through=day)
        )
    is_outdated = col(CellNormal.season).between(season + 1, season + NORMAL_SEASON_COUNT)
    session.exec(delete(CellNormal).where(is_outdated))


def publish_forecast(
    session: Session, now: datetime, attribution: Sequence[WeatherSource] = NATIONAL_NETWORKS
) -> None:
    """Replace the forecast, store the current season's normal and record the publication."""
    _begin_publication(session)
    today = get_local_date(now)
    observed = _compute_stored_season(session, today.year, today)
    start_date, day_count = get_forecast_period(observed, today)
    forecasts = load_forecasts(session, start_date, day_count)
    grid = compute_forecast_grid(observed, forecasts, start_date)
    session.exec(delete(CellForecast))
    columns = {
        "gts": grid.gts,
        "sea_level_means": grid.sea_level_means,
        "night_minima": grid.night_minima,
    }
    copy_cell_rows(session, CellForecast, {"start_date": start_date}, columns)

    _store_missing_normals(session, today.year)
    session.exec(delete(Publication))
    session.exec(insert(Publication).values(published_at=now, attribution=list(attribution)))


def _begin_publication(session: Session) -> None:
    """Wait for a concurrent publication, and queue the event that the commit sends."""
    acquire_transaction_lock(session, PUBLICATION_TOPIC)
    publish_event(session, PUBLICATION_TOPIC)


def _compute_stored_season(session: Session, season: int, today: date) -> SeasonGrid:
    observations = load_observations(session, season)
    return compute_season_grid(observations, season, today, load_observations(session, season - 1))


def _store_missing_normals(session: Session, season: int) -> None:
    if session.exec(select(CellNormal.cell_id).where(CellNormal.season == season).limit(1)).first():
        return
    normal_gts, season_counts = derive_normals(session, CELL_IDS, season)
    session.exec(delete(CellNormal))
    columns = {"season_count": season_counts, "gts": normal_gts}
    copy_cell_rows(session, CellNormal, {"season": season}, columns)
