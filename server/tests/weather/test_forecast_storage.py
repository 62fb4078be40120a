from datetime import UTC, date, datetime
from math import nan

import numpy as np
from numpy.testing import assert_array_equal

from tests.weather.factories import FULDA, KASSEL, create_station_series, load_values
from trachtblick.weather.forecast_storage import load_forecasts, store_forecast
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import ForecastRun, StationForecast

APRIL_1 = date(2026, 4, 1)


def create_run(issue_time, means_c, night_minima_c=None, position=KASSEL):
    issued_at = datetime.fromisoformat(issue_time).replace(tzinfo=UTC)
    night_minima_c = night_minima_c or [nan] * len(means_c)
    station = StationForecast(
        "00001", position, np.array(means_c, float), np.array(night_minima_c, float)
    )
    return ForecastRun(issued_at, issued_at.date(), False, [station])


def test_first_run_stores_its_incomplete_first_day(session):
    store_forecast(session, create_run("2026-04-01T02:00", [5, 6], [nan, -1]))

    forecasts = load_forecasts(session, APRIL_1, 3)

    assert_array_equal(forecasts.means_c, [[5, 6, nan]])
    assert_array_equal(forecasts.night_minima_c, [[nan, -1, nan]])


def test_later_run_replaces_only_its_complete_days(session):
    store_forecast(session, create_run("2026-04-01T02:00", [1, 2, 3, 4]))

    store_forecast(session, create_run("2026-04-02T02:00", [12, 13, nan]))

    assert_array_equal(load_forecasts(session, APRIL_1, 4).means_c, [[1, 2, 13, 4]])


def test_earlier_run_does_not_replace_a_later_one(session):
    store_forecast(session, create_run("2026-04-01T05:00", [1, 2]))

    store_forecast(session, create_run("2026-04-01T02:00", [11, 12]))

    assert_array_equal(load_forecasts(session, APRIL_1, 2).means_c, [[1, 2]])


def test_incomplete_night_keeps_the_stored_minimum(session):
    store_forecast(session, create_run("2026-04-01T02:00", [1, 2], [nan, -3]))

    store_forecast(session, create_run("2026-04-01T20:00", [1, 2], [nan, nan]))

    assert_array_equal(load_forecasts(session, APRIL_1, 2).night_minima_c, [[nan, -3]])


def test_implausible_forecast_mean_is_rejected(session):
    store_forecast(session, create_run("2026-04-01T02:00", [5, 60]))

    assert_array_equal(load_forecasts(session, APRIL_1, 2).means_c, [[5, nan]])


def test_days_older_than_31_days_are_deleted(session):
    store_forecast(session, create_run("2026-04-01T02:00", [1, 2]))

    store_forecast(session, create_run("2026-05-03T02:00", [3]))

    assert_array_equal(load_forecasts(session, APRIL_1, 2).means_c, [[nan, 2]])


def test_forecast_station_is_not_joined_with_observed_station_of_same_id(session):
    store_observations(session, [create_station_series({"2026-04-01": 9}, position=KASSEL)])

    store_forecast(session, create_run("2026-04-01T02:00", [5], position=FULDA))

    assert load_forecasts(session, APRIL_1, 1).elevations_m.tolist() == [255]
    assert load_values(session, 2026) == [("2026-04-01", 9, 230)]
