"""In-memory weather of one cell whose stations are at 200 m."""

from datetime import date

import numpy as np

from trachtblick.grid.gts import accumulate_gts
from trachtblick.grid.normals import compute_normal_gts
from trachtblick.grid.seasons import get_day_count, get_day_index
from trachtblick.grid.series import CellSeries
from trachtblick.phenology.sites import CellWeather

SEA_LEVEL_DIFFERENCE_C = 1


def create_weather(
    as_of=date(2026, 4, 16),
    observed_mean_c=4.0,
    forecast_means_c=(),
    previous_means_c=(4.0,) * 10,
    elevation_spread_m=0,
):
    """Return constant temperatures per season; `previous_means_c` ends with the latest season."""
    season, observed_day_count = as_of.year, get_day_index(as_of)
    known_means = [observed_mean_c] * observed_day_count + list(forecast_means_c)
    means = np.full((1, get_day_count(season)), np.nan)
    means[0, : len(known_means)] = known_means
    previous_means = np.full((1, 10, get_day_count(season)), np.nan)
    previous_means[0, 10 - len(previous_means_c) :] = np.array(previous_means_c)[:, None]
    gts = accumulate_gts(means, season)
    series = CellSeries(
        cell_ids=["112_087"],
        season=season,
        as_of=as_of,
        gts=gts,
        sea_level_means=means + SEA_LEVEL_DIFFERENCE_C,
        observed_day_counts=np.array([observed_day_count]),
        observed_through=[None],
        outlook_gts=np.full((1, 8), gts[0, observed_day_count - 1] if observed_day_count else 0),
        outlook_minima=np.full((1, 8), np.nan),
        normal_gts=compute_normal_gts(accumulate_gts(previous_means, season)),
        normal_season_counts=np.array([len(previous_means_c)]),
        elevations_m=np.array([200.0]),
        elevation_spreads_m=np.array([elevation_spread_m], dtype=float),
    )
    return CellWeather(series, previous_means + SEA_LEVEL_DIFFERENCE_C)
