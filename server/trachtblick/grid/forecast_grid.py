"""The forecast of all land cells: the observed season, continued with station forecasts."""

from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np

from trachtblick.grid.arrays import FloatArray
from trachtblick.grid.gts import accumulate_gts, bridge_gaps
from trachtblick.grid.season_grid import SeasonGrid
from trachtblick.grid.seasons import get_day_count, get_season_date, select_days
from trachtblick.grid.stations import interpolate_means, interpolate_to_cells
from trachtblick.weather.forecast_storage import StationForecasts

# The whole range of a forecast run, so that today + 7 still has a value after a missed run.
FORECAST_HORIZON = timedelta(days=10)


@dataclass(frozen=True)
class ForecastGrid:
    """Arrays are [cell, day], with day 0 on `start_date`."""

    start_date: date
    gts: FloatArray
    sea_level_means: FloatArray
    night_minima: FloatArray


def get_forecast_period(observed: SeasonGrid, today: date) -> tuple[date, int]:
    """Return the first date that some cell has not observed, and the day count from it on."""
    start_date = get_season_date(observed.season, int(observed.observed_day_counts.min()))
    return start_date, (today + FORECAST_HORIZON - start_date).days + 1


def compute_forecast_grid(
    observed: SeasonGrid, forecasts: StationForecasts, start_date: date
) -> ForecastGrid:
    """Continue `observed` with `forecasts`, whose day 0 is `start_date`."""
    season = observed.season
    forecast_means = interpolate_means(forecasts)
    means, sea_level_means = (
        _join_daily_values(observed, observed_values, forecast_values, start_date)
        for observed_values, forecast_values in zip(
            observed.observed_means, forecast_means, strict=True
        )
    )
    gts = [accumulate_gts(values, season + offset) for offset, values in enumerate(means)]
    period = (date(season, 1, 1), start_date, forecasts.means_c.shape[1])
    return ForecastGrid(
        start_date=start_date,
        gts=select_days(np.hstack(gts), *period),
        sea_level_means=select_days(np.hstack(sea_level_means), *period),
        night_minima=interpolate_to_cells(forecasts, forecasts.night_minima_c),
    )


def _join_daily_values(
    observed: SeasonGrid, observed_values: FloatArray, forecast_values: FloatArray, start_date: date
) -> tuple[FloatArray, FloatArray]:
    """Return the gap-bridged values of the observed season and of the start of the next one."""
    season, day_count = observed.season, get_day_count(observed.season)
    this_season = np.where(
        np.arange(day_count) < observed.observed_day_counts[:, None],
        observed_values,
        select_days(forecast_values, start_date, date(season, 1, 1), day_count),
    )
    next_season = select_days(
        forecast_values, start_date, date(season + 1, 1, 1), FORECAST_HORIZON.days
    )
    return bridge_gaps(this_season), bridge_gaps(next_season)
