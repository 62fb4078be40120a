from datetime import date
from math import nan

import pytest

from tests.weather.factories import KASSEL, load_values
from trachtblick.weather.feeds.daily_means import create_series
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import Network, Quality


def store_feed_means(session, means_c, quality=Quality.RECENT):
    means = {date(2025, 3, day): mean_c for day, mean_c in enumerate(means_c, start=1)}
    series = create_series(Network.DWD, "00001", KASSEL, quality, means, date(2025, 12, 31))
    return store_observations(session, [series])


def load_means(session):
    return [mean_c for _, mean_c, _ in load_values(session, 2025)]


def test_missing_value_between_two_values_withdraws_the_stored_one(session):
    store_feed_means(session, [1, 30, 3])

    changed_seasons = store_feed_means(session, [1, nan, 3])

    assert changed_seasons == {2025}
    assert load_means(session) == [1, 3]


@pytest.mark.parametrize(
    "means_c",
    [[nan, nan, nan], [1, nan, nan], [nan, nan, 3]],
    ids=["empty column", "empty end", "empty start"],
)
def test_missing_values_at_either_end_withdraw_nothing(session, means_c):
    store_feed_means(session, [1, 2, 3])

    store_feed_means(session, means_c)

    assert load_means(session) == [1, 2, 3]


def test_recent_feed_does_not_withdraw_a_historical_value(session):
    store_feed_means(session, [1, 2, 3], Quality.HISTORICAL)

    store_feed_means(session, [1, nan, 3])

    assert load_means(session) == [1, 2, 3]


def test_recent_feed_does_not_restore_a_value_that_the_archive_withdrew(session):
    store_feed_means(session, [1, nan, 3], Quality.HISTORICAL)

    store_feed_means(session, [1, 30, 3])

    assert load_means(session) == [1, 3]


def test_late_value_replaces_a_withdrawal(session):
    store_feed_means(session, [1, nan, 3])

    store_feed_means(session, [1, 2, 3])

    assert load_means(session) == [1, 2, 3]
