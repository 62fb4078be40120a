"""Up to which day each country's station network has reported."""

from datetime import date

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from trachtblick.grid.arrays import IntArray
from trachtblick.grid.cells import Country
from trachtblick.grid.seasons import get_day_count
from trachtblick.weather.observation_storage import SeasonObservations
from trachtblick.weather.providers import Network

NETWORK_BY_COUNTRY = {
    Country.DE: Network.DWD,
    Country.AT: Network.GEOSPHERE,
    Country.CH: Network.METEOSWISS,
}
REFERENCE_DAY_COUNT = 30
MIN_REPORTING_SHARE = 0.5


def count_observed_days(
    observations: SeasonObservations,
    previous_observations: SeasonObservations | None,
    season: int,
    today: date,
) -> dict[Country, int]:
    """Return the number of days from 1 January through each country's last complete day.

    A day before `today` is complete when MIN_REPORTING_SHARE of the network reported, measured
    against its best day among the REFERENCE_DAY_COUNT before. A country whose network has no value
    in the season or in the reference days before it is omitted.
    """
    is_past = np.arange(get_day_count(season)) < (today - date(season, 1, 1)).days
    day_counts = {}
    for country, network in NETWORK_BY_COUNTRY.items():
        station_counts = _count_reporting_stations(observations, network) * is_past
        earlier_counts = (
            np.zeros(REFERENCE_DAY_COUNT, dtype=int)
            if previous_observations is None
            else _count_reporting_stations(previous_observations, network)[-REFERENCE_DAY_COUNT:]
        )
        all_counts = np.concatenate([earlier_counts, station_counts])
        if not all_counts.any():
            continue
        reference_counts = sliding_window_view(all_counts, REFERENCE_DAY_COUNT + 1).max(axis=1)
        is_complete = station_counts >= np.maximum(MIN_REPORTING_SHARE * reference_counts, 1)
        day_counts[country] = int(np.flatnonzero(is_complete).max(initial=-1)) + 1
    return day_counts


def _count_reporting_stations(observations: SeasonObservations, network: Network) -> IntArray:
    is_reported = ~np.isnan(observations.means_c[observations.networks == network])
    return np.asarray(is_reported.sum(axis=0))
