from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime

import numpy as np
import pytest
from numpy import nan
from numpy.testing import assert_array_equal

from tests.grid.factories import (
    KASSEL_CELL_ID,
    publish_daily_means,
    publish_seasons,
    publish_uniform_weather,
    store_daily_means,
    store_forecast_means,
)
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.core.database import open_session
from trachtblick.grid.cells import find_cell_id
from trachtblick.grid.freshness import load_observed_through
from trachtblick.grid.history import load_observed_season
from trachtblick.grid.publication import publish_season
from trachtblick.grid.series import load_cell_series

NEW_YEAR = date(2026, 1, 1)
FREILASSING_CELL_ID = find_cell_id(47.88, 12.85)
SALZBURG_CELL_ID = find_cell_id(47.8, 13.15)
MUNICH_CELL_ID = find_cell_id(48.14, 11.58)


def create_morning(year, month, day):
    return datetime(year, month, day, 6, tzinfo=LOCAL_TIME_ZONE)


def load_series(session, now, cell_id=KASSEL_CELL_ID):
    return load_cell_series(session, [cell_id], now.date(), now.date())


def test_repeated_publication_gives_the_same_series(session, clock):
    publish_uniform_weather(session, clock.now, forecast_mean_c=10)
    expected_gts = load_series(session, clock.now).gts

    publish_seasons(session, clock.now, [2026])

    assert_array_equal(load_series(session, clock.now).gts, expected_gts)


def test_concurrent_publications_both_succeed(engine, session, clock):
    store_daily_means(session, NEW_YEAR, [4] * 105)
    session.commit()

    def publish_in_own_session(_):
        with open_session(engine) as own_session:
            publish_seasons(own_session, clock.now, [2026])

    with ThreadPoolExecutor() as executor:
        list(executor.map(publish_in_own_session, range(2)))

    assert load_series(session, clock.now).current_gts == [330]


def test_failed_run_keeps_the_previous_data(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4)
    store_daily_means(session, NEW_YEAR, [20] * 105)
    publish_season(session, 2026, clock.now)

    session.rollback()

    assert load_series(session, clock.now).current_gts == [330]


def test_corrected_observation_changes_all_later_sums(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4)

    publish_daily_means(session, clock.now, date(2026, 3, 10), [14])

    assert load_series(session, clock.now).current_gts == [340]


@pytest.mark.parametrize(("elevation_m", "expected_gts"), [(1500, 2), (1501, nan)])
def test_only_stations_up_to_1500_m_are_used(session, elevation_m, expected_gts):
    now = create_morning(2026, 1, 2)
    store_daily_means(session, NEW_YEAR, [4], elevation_m=elevation_m)

    publish_seasons(session, now, [2026])

    assert_array_equal(load_observed_season(session, KASSEL_CELL_ID, 2026)[0], expected_gts)


def test_series_has_sea_level_means_and_the_station_elevation(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    series = load_series(session, clock.now)

    assert_array_equal(series.sea_level_means[0, 104:106], [5, 11])
    assert series.elevations_m[0] == pytest.approx(200)
    assert series.elevation_spreads_m[0] == pytest.approx(0, abs=0.01)


def test_forecast_is_never_stored_as_observed(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    assert_array_equal(load_observed_season(session, KASSEL_CELL_ID, 2026)[104:106], [330, nan])


def test_series_of_a_past_date_uses_no_later_value(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    series = load_cell_series(session, [KASSEL_CELL_ID], date(2026, 3, 2), clock.now.date())

    assert (series.current_gts, series.observed_through) == ([150], [date(2026, 3, 1)])
    assert np.isnan(series.gts[0, 60:]).all()


def test_night_minima_start_today(session, clock):
    store_forecast_means(session, clock.now, [5, 5, 5], night_minima_c=[1, -2, 3])

    publish_uniform_weather(session, clock.now)

    assert_array_equal(load_series(session, clock.now).outlook_minima[0, :4], [1, -2, 3, nan])


def test_stored_forecasts_bridge_an_observation_outage(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)
    later = create_morning(2026, 4, 19)
    store_forecast_means(session, later, [20] * 8)

    publish_seasons(session, later, [2026])

    series = load_series(session, later)
    assert_array_equal(series.outlook_gts[0, :2], [330, 400])
    assert series.observed_through == [date(2026, 4, 15)]


def test_previous_forecast_serves_after_a_missed_run(session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    outlook_gts = load_series(session, create_morning(2026, 4, 17)).outlook_gts

    assert_array_equal(outlook_gts[0], [330, 360, 370, 380, 390, 400, 410, nan])


def test_neighbouring_network_does_not_advance_a_country(session):
    now = create_morning(2026, 1, 6)
    store_daily_means(session, NEW_YEAR, [4] * 5, [FREILASSING_CELL_ID])
    store_daily_means(session, NEW_YEAR, [4] * 2, [SALZBURG_CELL_ID])

    publish_seasons(session, now, [2026])

    assert load_observed_through(session) == {
        "DE": date(2026, 1, 5),
        "AT": date(2026, 1, 2),
        "CH": None,
    }
    assert load_series(session, now, SALZBURG_CELL_ID).current_gts == [4]


def test_border_cell_of_a_country_without_a_network_follows_its_neighbours(session):
    now = create_morning(2026, 1, 6)

    publish_daily_means(session, now, NEW_YEAR, [4] * 5, cell_ids=[FREILASSING_CELL_ID])

    assert load_series(session, now, SALZBURG_CELL_ID).current_gts == [10]


@pytest.mark.parametrize(("missing_day_count", "expected_gts"), [(14, 274), (15, nan)])
def test_cell_keeps_its_latest_sum_for_14_missing_days(
    session, clock, missing_day_count, expected_gts
):
    store_daily_means(session, NEW_YEAR, [4] * 105, [MUNICH_CELL_ID])

    publish_daily_means(session, clock.now, NEW_YEAR, [4] * (105 - missing_day_count))

    assert_array_equal(load_series(session, clock.now).current_gts, [expected_gts])


def test_cell_has_no_value_after_a_long_gap(session, clock):
    publish_daily_means(session, clock.now, NEW_YEAR, [4] * 10 + [None] * 15 + [4] * 80, [10] * 8)

    assert np.isnan(load_series(session, clock.now).outlook_gts).all()


def test_forecast_resets_at_new_year(session):
    now = create_morning(2025, 12, 29)

    publish_uniform_weather(session, now, daily_mean_c=4, forecast_mean_c=10)

    outlook_gts = load_series(session, now).outlook_gts
    assert_array_equal(outlook_gts[0], [1358, 1378, 1388, 5, 10, 15, 20, 25])


def test_sum_is_zero_on_1_january(session):
    now = create_morning(2026, 1, 1)

    publish_uniform_weather(session, now, forecast_mean_c=10, previous_season_count=1)

    series = load_series(session, now)
    assert_array_equal(series.outlook_gts[0, :3], [0, 10, 15])
    assert series.observed_through == [date(2025, 12, 31)]


def test_new_season_starts_before_its_first_run(session):
    publish_uniform_weather(session, create_morning(2025, 12, 31), forecast_mean_c=10)

    series = load_series(session, create_morning(2026, 1, 2))

    assert_array_equal(series.outlook_gts[0, :2], [0, 15])
    assert series.elevations_m[0] == pytest.approx(200)


def test_new_season_has_no_sum_after_outdated_observations(session):
    publish_uniform_weather(session, create_morning(2020, 12, 31))

    series = load_series(session, create_morning(2026, 1, 10))

    assert_array_equal(series.current_gts, [nan])


def test_forecast_includes_29_february(session):
    now = create_morning(2024, 2, 28)

    publish_uniform_weather(session, now, daily_mean_c=4, forecast_mean_c=4)

    assert_array_equal(load_series(session, now).outlook_gts[0, :3], [143, 149, 153])
