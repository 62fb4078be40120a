"""One season of all land cells, computed from station observations."""

from dataclasses import dataclass
from datetime import date

import numpy as np

from trachtblick.grid.arrays import BoolArray, FloatArray, IntArray
from trachtblick.grid.cells import CELLS, Country
from trachtblick.grid.completeness import count_observed_days
from trachtblick.grid.gts import MAX_GAP_DAYS, accumulate_gts, bridge_gaps
from trachtblick.grid.seasons import get_day_count, get_season_date
from trachtblick.grid.stations import CellMeans, interpolate_elevations, interpolate_means
from trachtblick.weather.observation_storage import SeasonObservations


@dataclass(frozen=True)
class SeasonGrid:
    """Arrays are [cell, day] or [cell], for all of `CELL_IDS`."""

    season: int
    # The countries whose own network has observed a day of the season.
    observed_through: dict[Country, date]
    # The days before this index are observed; the forecast continues from it.
    observed_day_counts: IntArray
    # NaN on every day without an observation.
    observed_means: CellMeans
    # With short gaps bridged: finite up to some day and NaN afterwards.
    gts: FloatArray
    sea_level_means: FloatArray
    elevations_m: FloatArray
    elevation_spreads_m: FloatArray

    @property
    def is_gap(self) -> BoolArray:
        return np.isnan(self.observed_means.means)


def compute_season_grid(
    observations: SeasonObservations,
    season: int,
    today: date,
    previous_observations: SeasonObservations | None = None,
) -> SeasonGrid:
    """Compute the days of `season` before `today`.

    `previous_observations`, of the season before, gives the size of each network in January.
    """
    country_day_counts = count_observed_days(observations, previous_observations, season, today)
    # The border cells of a country without a network follow its neighbours' stations.
    default_day_count = max(country_day_counts.values(), default=0)
    day_counts = np.array(
        [country_day_counts.get(cell.country, default_day_count) for cell in CELLS]
    )

    observed_means = interpolate_means(observations)
    is_unobserved = np.arange(get_day_count(season)) >= day_counts[:, None]
    for values in observed_means:
        values[is_unobserved] = np.nan
    gts = accumulate_gts(bridge_gaps(observed_means.means), season)

    # A cell that lacks only its last few days keeps its latest sum.
    known_day_counts = np.isfinite(gts).sum(axis=1)
    has_recent_sum = (known_day_counts > 0) & (day_counts - known_day_counts <= MAX_GAP_DAYS)
    elevations_m, elevation_spreads_m = interpolate_elevations(observations)
    return SeasonGrid(
        season=season,
        observed_through={
            country: get_season_date(season, day_count - 1)
            for country, day_count in country_day_counts.items()
            if day_count > 0
        },
        observed_day_counts=np.where(has_recent_sum, known_day_counts, day_counts),
        observed_means=observed_means,
        gts=gts,
        sea_level_means=bridge_gaps(observed_means.sea_level_means),
        elevations_m=elevations_m,
        elevation_spreads_m=elevation_spreads_m,
    )
