from datetime import date

import numpy as np

from trachtblick.grid.completeness import count_observed_days
from trachtblick.weather.observation_storage import SeasonObservations

TODAY = date(2026, 4, 16)


def create_observations(**daily_station_counts):
    """Give each named network 10 stations, of which the listed number reports on each day."""
    means_c = np.full((len(daily_station_counts), 10, 365), np.nan)
    for network_means, station_counts in zip(means_c, daily_station_counts.values(), strict=True):
        for day_index, station_count in enumerate(station_counts):
            network_means[:station_count, day_index] = 4
    networks = np.repeat(list(daily_station_counts), 10)
    zeros = np.zeros(len(networks))
    return SeasonObservations(networks, networks, zeros, zeros, zeros, means_c.reshape(-1, 365))


def test_each_country_has_its_own_count():
    observations = create_observations(dwd=[10] * 5, meteoswiss=[10] * 3)

    assert count_observed_days(observations, None, 2026, TODAY) == {"DE": 5, "CH": 3}


def test_few_early_stations_do_not_complete_a_day():
    observations = create_observations(dwd=[10, 10, 4])

    assert count_observed_days(observations, None, 2026, TODAY) == {"DE": 2}


def test_half_of_the_network_completes_a_day():
    observations = create_observations(dwd=[10, 10, 5])

    assert count_observed_days(observations, None, 2026, TODAY) == {"DE": 3}


def test_few_early_stations_do_not_complete_1_january():
    previous_observations = create_observations(dwd=[10] * 365)

    day_counts = count_observed_days(
        create_observations(dwd=[4]), previous_observations, 2026, TODAY
    )

    assert day_counts == {"DE": 0}


def test_network_that_stays_small_counts_again_after_30_days():
    observations = create_observations(dwd=[10] + [4] * 31)

    assert count_observed_days(observations, None, 2026, TODAY) == {"DE": 32}


def test_today_and_later_days_are_never_observed():
    observations = create_observations(dwd=[10] * 365)

    assert count_observed_days(observations, None, 2026, date(2026, 1, 3)) == {"DE": 2}
