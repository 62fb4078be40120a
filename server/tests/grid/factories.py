"""Simple weather for tests. Each given cell has three stations at its centre."""

from datetime import date, timedelta

import numpy as np

from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.grid.cells import CELL_CENTRES_M, CELL_INDEXES, get_cell
from trachtblick.grid.completeness import NETWORK_BY_COUNTRY
from trachtblick.grid.projection import unproject_positions
from trachtblick.grid.publication import publish_forecast, publish_season
from trachtblick.weather.forecast_storage import store_forecast
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import (
    ForecastRun,
    Position,
    Quality,
    StationForecast,
    StationSeries,
)

KASSEL_CELL_ID = "112_087"
STATION_ELEVATION_M = 200


def create_stations(cell_id, elevation_m=STATION_ELEVATION_M, station_count=3):
    """Return {station id: position}."""
    lon, lat = unproject_positions(CELL_CENTRES_M[[CELL_INDEXES[cell_id]]])[0].tolist()
    return {f"{cell_id}-{index}": Position(lat, lon, elevation_m) for index in range(station_count)}


def store_daily_means(session, first_date, means_c, cell_ids=(KASSEL_CELL_ID,), **station_options):
    """Store one observed mean per day from `first_date` on and return the changed seasons."""
    dates = np.datetime64(first_date) + np.arange(len(means_c))
    means_c = np.array(means_c, dtype=float)
    series = [
        StationSeries(network, station_id, position, Quality.RECENT, dates, means_c)
        for cell_id in cell_ids
        for network in [NETWORK_BY_COUNTRY[get_cell(cell_id).country]]
        for station_id, position in create_stations(cell_id, **station_options).items()
    ]
    return store_observations(session, series)


def store_forecast_means(
    session, now, means_c, cell_ids=(KASSEL_CELL_ID,), night_minima_c=None, **station_options
):
    """Store one forecast mean per day from the date of `now` on."""
    means_c = np.array(means_c, dtype=float)
    minima_c = means_c - 5 if night_minima_c is None else np.array(night_minima_c, dtype=float)
    stations = [
        StationForecast(station_id, position, means_c, minima_c)
        for cell_id in cell_ids
        for station_id, position in create_stations(cell_id, **station_options).items()
    ]
    store_forecast(
        session, ForecastRun(now, now.astimezone(LOCAL_TIME_ZONE).date(), True, stations)
    )


def publish_seasons(session, now, seasons):
    """Publish the stored station values and commit."""
    for season in seasons:
        publish_season(session, season, now)
    publish_forecast(session, now)
    session.commit()


def publish_daily_means(
    session, now, first_date, means_c, forecast_means_c=(), cell_ids=(KASSEL_CELL_ID,)
):
    """Add observed means from `first_date` and forecast means from today, publish and commit."""
    seasons = store_daily_means(session, first_date, means_c, cell_ids)
    store_forecast_means(session, now, forecast_means_c, cell_ids)
    publish_seasons(session, now, seasons)


def publish_uniform_weather(
    session,
    now,
    daily_mean_c=4.0,
    forecast_mean_c=None,
    previous_season_count=0,
    cell_ids=(KASSEL_CELL_ID,),
):
    """Publish `daily_mean_c` through yesterday and, if given, `forecast_mean_c` for 8 days."""
    today = now.astimezone(LOCAL_TIME_ZONE).date()
    first_date = date(today.year - previous_season_count, 1, 1)
    means_c = [daily_mean_c] * ((today - first_date) // timedelta(days=1))
    forecast_means_c = [] if forecast_mean_c is None else [forecast_mean_c] * 8
    publish_daily_means(session, now, first_date, means_c, forecast_means_c, cell_ids)
