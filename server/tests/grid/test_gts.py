from datetime import date

import numpy as np
import pytest
from numpy import nan
from numpy.testing import assert_array_equal

from trachtblick.grid.gts import accumulate_gts, bridge_gaps
from trachtblick.grid.seasons import get_day_index


def bridge_series(daily_means):
    return bridge_gaps(np.array([daily_means], dtype=float))[0]


@pytest.mark.parametrize(
    ("day", "expected_gts"),
    [
        (date(2023, 1, 31), 62),
        (date(2023, 3, 1), 150),
        (date(2024, 2, 29), 149),
        (date(2024, 3, 1), 153),
    ],
)
def test_four_degrees_are_weighted_by_month(day, expected_gts):
    gts = accumulate_gts(np.full(90, 4.0), day.year)

    assert gts[get_day_index(day)] == expected_gts


def test_negative_mean_counts_as_zero():
    assert_array_equal(accumulate_gts(np.array([4, -10, 2.0]), 2023), [2, 2, 3])


def test_missing_mean_does_not_count_as_zero():
    assert_array_equal(accumulate_gts(np.array([4, nan, 2]), 2023), [2, nan, nan])


def test_gap_of_14_days_is_interpolated():
    assert_array_equal(bridge_series([0] + [nan] * 14 + [15]), range(16))


def test_gap_of_15_days_ends_the_series():
    bridged = bridge_series([1, nan, 3] + [nan] * 15 + [5, 5])

    assert_array_equal(bridged, [1, 2, 3] + [nan] * 17)


def test_short_gap_at_the_start_takes_the_first_value():
    assert_array_equal(bridge_series([nan, nan, 3, 4]), [3, 3, 3, 4])


def test_long_gap_at_the_start_leaves_no_value():
    assert np.isnan(bridge_series([nan] * 15 + [3, 4])).all()


def test_days_after_the_last_value_stay_missing():
    assert_array_equal(bridge_series([1, nan, 3, nan]), [1, 2, 3, nan])
