import math
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.weather.factories import FULDA, create_station_series, load_values
from trachtblick.core.database import open_session
from trachtblick.weather.observation_storage import load_observations, store_observations
from trachtblick.weather.providers import Network, Quality


def test_series_is_split_into_seasons(session):
    series = create_station_series({"2024-02-29": 3.1, "2024-12-31": -0.9, "2025-01-01": 0.0})

    changed_seasons = store_observations(session, [series])

    assert changed_seasons == {2024, 2025}
    assert load_values(session, 2024) == [("2024-02-29", 3.1, 230), ("2024-12-31", -0.9, 230)]
    assert load_values(session, 2025) == [("2025-01-01", 0.0, 230)]


def test_season_without_observations_has_no_rows(session):
    assert load_observations(session, 2024).means_c.shape == (0, 366)


def test_days_before_first_season_are_ignored(session):
    assert store_observations(session, [create_station_series({"1999-12-31": 1})]) == set()


def test_repeated_import_changes_no_season(session):
    series = create_station_series({"2025-03-01": 4})
    store_observations(session, [series])

    assert store_observations(session, [series]) == set()


def test_omitted_and_missing_days_keep_their_stored_values(session):
    store_observations(session, [create_station_series({"2025-03-01": 4, "2025-03-02": 5})])

    store_observations(session, [create_station_series({"2025-03-02": math.nan, "2025-03-03": 6})])

    assert [mean_c for _, mean_c, _ in load_values(session, 2025)] == [4, 5, 6]


@pytest.mark.parametrize(
    ("stored_quality", "new_quality", "expected_mean_c"),
    [
        (Quality.PROVISIONAL, Quality.RECENT, 2),
        (Quality.RECENT, Quality.PROVISIONAL, 1),
        (Quality.RECENT, Quality.RECENT, 2),
        (Quality.RECENT, Quality.HISTORICAL, 2),
        (Quality.HISTORICAL, Quality.RECENT, 1),
    ],
)
def test_value_replaces_equal_or_lower_quality(
    session, stored_quality, new_quality, expected_mean_c
):
    store_observations(session, [create_station_series({"2025-03-01": 1}, stored_quality)])

    store_observations(session, [create_station_series({"2025-03-01": 2}, new_quality)])

    assert load_values(session, 2025) == [("2025-03-01", expected_mean_c, 230)]


def test_relocated_station_has_each_day_at_one_position(session):
    store_observations(session, [create_station_series({"2025-03-01": 1, "2025-03-02": 2})])

    store_observations(session, [create_station_series({"2025-03-02": 3}, position=FULDA)])

    assert load_values(session, 2025) == [("2025-03-01", 1, 230), ("2025-03-02", 3, 255)]


def test_corrected_position_leaves_no_empty_row(session):
    store_observations(session, [create_station_series({"2025-03-01": 1})])

    store_observations(session, [create_station_series({"2025-03-01": 1}, position=FULDA)])

    assert load_observations(session, 2025).lats.tolist() == [50.5]


def test_equal_ids_in_two_networks_are_two_stations(session):
    german_series = create_station_series({"2025-03-01": 1})
    austrian_series = create_station_series({"2025-03-01": 2}, network=Network.GEOSPHERE)

    store_observations(session, [german_series, austrian_series])

    assert load_observations(session, 2025).networks.tolist() == ["dwd", "geosphere"]


@pytest.mark.parametrize("mean_c", [-45.1, 38.1, 1e300, math.inf])
def test_implausible_mean_is_rejected_and_logged(session, caplog, mean_c):
    series = create_station_series({"2025-03-01": -45, "2025-03-02": mean_c, "2025-03-03": 38})

    store_observations(session, [series])

    assert load_values(session, 2025) == [("2025-03-01", -45, 230), ("2025-03-03", 38, 230)]
    assert "Rejected 1 daily mean(s) of dwd station 00001" in caplog.text


def test_concurrent_writers_keep_each_others_days(engine, session):
    def store_day(day_number):
        with open_session(engine) as writer:
            store_observations(writer, [create_station_series({f"2025-03-0{day_number}": 1})])
            writer.commit()

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(store_day, range(1, 9)))

    assert len(load_values(session, 2025)) == 8
