from datetime import date

import numpy as np
from numpy import nan
from numpy.testing import assert_array_equal

from tests.grid.factories import KASSEL_CELL_ID, publish_daily_means, store_daily_means
from trachtblick.grid.normals import (
    compute_normal_gts,
    load_previous_gts,
    load_previous_sea_level_means,
)
from trachtblick.grid.publication import publish_season
from trachtblick.grid.series import load_cell_series

TODAY = date(2026, 4, 16)


def publish_january_day(session, now, season, mean_c):
    store_daily_means(session, date(season, 1, 1), [mean_c])
    publish_season(session, season, now)


def load_normal(session):
    series = load_cell_series(session, [KASSEL_CELL_ID], TODAY, TODAY)
    return series.normal_gts[0, 0], series.normal_season_counts[0]


def test_season_that_ends_early_does_not_make_the_normal_jump():
    previous_gts = np.array([[10, 20, nan, nan], [2, 4, 6, nan]])

    assert_array_equal(compute_normal_gts(previous_gts), [6, 12, 14, nan])


def test_normal_uses_only_the_previous_ten_seasons(session, clock):
    publish_january_day(session, clock.now, 2015, mean_c=30)
    publish_january_day(session, clock.now, 2016, mean_c=4)

    publish_daily_means(session, clock.now, date(2026, 1, 1), [30])

    assert load_normal(session) == (2, 1)


def test_stored_normal_follows_the_import_of_an_older_season(session, clock):
    publish_daily_means(session, clock.now, date(2025, 1, 1), [4])

    publish_january_day(session, clock.now, 2020, mean_c=8)

    assert load_normal(session) == (3, 2)


def test_29_february_is_dropped_for_a_common_year(session, clock):
    publish_daily_means(session, clock.now, date(2024, 1, 1), [4] * 70)

    previous_gts = load_previous_gts(session, [KASSEL_CELL_ID], 2025)

    assert_array_equal(previous_gts[0, -1, 58:61], [146, 153, 157])


def test_28_february_is_repeated_for_a_leap_year(session, clock):
    publish_daily_means(session, clock.now, date(2023, 1, 1), [4] * 70)

    previous_gts = load_previous_gts(session, [KASSEL_CELL_ID], 2024)

    assert_array_equal(previous_gts[0, -1, 58:61], [146, 146, 150])


def test_previous_seasons_follow_the_order_of_the_cells(session, clock):
    publish_january_day(session, clock.now, 2024, mean_c=4)

    means = load_previous_sea_level_means(session, ["150_100", KASSEL_CELL_ID], 2026)

    assert_array_equal(means[:, :, 0], [[nan] * 10, [nan] * 8 + [5, nan]])
