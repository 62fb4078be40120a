from datetime import date

import pytest

from dev.feeds import dwd
from dev.feeds.server import Response
from tests.weather.factories import (
    FULDA,
    KASSEL,
    count_requests,
    list_values,
    load_values,
    respond_with,
)
from trachtblick.weather.feeds.dwd_parser import parse_daily_zip, parse_station_list
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import Network, Position, Quality

TODAY = date(2026, 4, 16)
APRIL_14 = date(2026, 4, 14)
APRIL_15 = date(2026, 4, 15)
ALL_SEASONS = range(2000, 2027)


@pytest.fixture
def provider(observation_providers):
    return observation_providers[Network.DWD]


def build_daily_zip(means_c):
    return dwd.build_daily_zip(means_c, {date(1950, 1, 1): KASSEL})


def publish_historical_file(feed_server, period, means_c):
    name = f"tageswerte_KL_00001_{period}_hist.zip"
    feed_server.routes[dwd.HISTORICAL_DIRECTORY + name] = build_daily_zip(means_c)
    return name


def publish_ten_minute_file(feed_server, temperatures_c, day=APRIL_15):
    routes = feed_server.routes
    routes[dwd.TEN_MINUTE_STATION_LIST_PATH] = dwd.build_station_list({"00001": FULDA})
    routes[dwd.get_ten_minute_path("00001")] = dwd.build_ten_minute_zip(day, temperatures_c)


@pytest.mark.parametrize(
    "row",
    [
        "00044 19690101 20260101             44     52.9336    8.2370 Großenkneten   Niedersachsen",
        "   44 19690101 20260101 44 52.9336 8.2370 Großenkneten Niedersachsen",
        "00044 19690101 20260101   44   52.9336   8.2370 Groß, Kneten (Ort)   Niedersachsen  Frei ",
    ],
    ids=["wide columns", "narrow columns", "trailing Frei"],
)
def test_station_list_row_parses_in_any_layout(row):
    content = f"header\r\n---\r\n{row}\r\n".encode("latin-1")

    assert parse_station_list(content) == {"00044": Position(52.9336, 8.237, 44)}


def test_truncated_station_list_row_is_skipped():
    content = dwd.build_station_list({"00001": KASSEL}) + b"00044 19690101 20260101 44 52.9336 8"

    assert parse_station_list(content) == {"00001": KASSEL}


def test_each_day_has_the_position_of_its_period():
    content = dwd.build_daily_zip(
        {APRIL_14: 1, APRIL_15: 2}, {date(1950, 1, 1): KASSEL, APRIL_15: FULDA}
    )

    assert parse_daily_zip(content) == {KASSEL: {APRIL_14: 1}, FULDA: {APRIL_15: 2}}


def test_archive_ids_follow_the_directory_index(feed_server, provider):
    publish_historical_file(feed_server, "19900101_20231231", {})
    provider.list_archive_ids(ALL_SEASONS, TODAY)
    feed_server.routes.clear()
    publish_historical_file(feed_server, "19900101_20241231", {})

    archive_ids = provider.list_archive_ids(ALL_SEASONS, TODAY)

    assert archive_ids == ["tageswerte_KL_00001_19900101_20241231_hist.zip"]


def test_archives_outside_the_seasons_are_not_listed(feed_server, provider):
    publish_historical_file(feed_server, "19500101_20091231", {})
    matching_name = publish_historical_file(feed_server, "19500101_20100630", {})
    publish_historical_file(feed_server, "20120101_20201231", {})

    assert provider.list_archive_ids(range(2010, 2012), TODAY) == [matching_name]


def test_two_historical_files_of_a_station_give_one_value_per_day(feed_server, provider, session):
    publish_historical_file(feed_server, "19500101_20241231", {date(2023, 5, 1): 11})
    publish_historical_file(feed_server, "19900101_20231231", {date(2023, 5, 1): 10})

    for archive in provider.fetch_archives(provider.list_archive_ids(ALL_SEASONS, TODAY)):
        store_observations(session, archive.series)

    assert load_values(session, 2023) == [("2023-05-01", 11, 230)]


def test_recent_series_omit_missing_values_and_days_after_yesterday(feed_server, provider):
    content = build_daily_zip({APRIL_14: -999, APRIL_15: -1.5, TODAY: 3})
    feed_server.routes[dwd.get_recent_path("00001")] = content

    assert list_values(provider.fetch_recent_series(TODAY)) == [("00001", "2026-04-15", -1.5)]


@pytest.mark.parametrize(
    "failure",
    [b"", build_daily_zip({APRIL_15: 9})[:-40], b"<html>\n", Response(status_code=500)],
    ids=["empty", "truncated", "malformed", "500"],
)
def test_bad_file_is_retried_and_skipped_and_stored_values_remain(
    feed_server, provider, session, failure
):
    bad_path = dwd.get_recent_path("00001")
    feed_server.routes[bad_path] = respond_with(build_daily_zip({APRIL_14: 1}), failure)
    store_observations(session, provider.fetch_recent_series(TODAY))
    feed_server.routes[dwd.get_recent_path("00002")] = build_daily_zip({APRIL_15: 2})
    feed_server.requests.clear()

    store_observations(session, provider.fetch_recent_series(TODAY))

    assert count_requests(feed_server, bad_path) == 3
    assert load_values(session, 2026) == [("2026-04-14", 1, 230), ("2026-04-15", 2, 230)]


def test_yesterday_is_derived_from_the_full_hours_of_the_ten_minute_file(feed_server, provider):
    feed_server.routes[dwd.get_recent_path("00001")] = build_daily_zip({APRIL_14: 1})
    publish_ten_minute_file(feed_server, [6, 20, 20, 20, 20, 20] * 24 + [30] * 12)

    _, provisional_series = provider.fetch_recent_series(TODAY)

    assert list_values([provisional_series]) == [("00001", "2026-04-15", 6)]
    assert provisional_series.quality == Quality.PROVISIONAL
    assert provisional_series.position == KASSEL


@pytest.mark.parametrize(
    ("temperatures_c", "expected_value_count"),
    [([5] * 126, 1), ([5] * 120, 0), ([5] * 120 + [-999] * 24, 0), ([5] * 120 + [99] * 24, 0)],
    ids=["21 hours", "20 hours", "missing values", "implausible values"],
)
def test_provisional_mean_needs_21_hours(
    feed_server, provider, temperatures_c, expected_value_count
):
    publish_ten_minute_file(feed_server, temperatures_c)

    assert len(list_values(provider.fetch_recent_series(TODAY))) == expected_value_count


def test_ten_minute_file_of_today_gives_no_value(feed_server, provider):
    publish_ten_minute_file(feed_server, [5] * 144, day=TODAY)

    assert provider.fetch_recent_series(TODAY) == []


def test_ten_minute_file_is_not_downloaded_when_daily_file_has_yesterday(feed_server, provider):
    feed_server.routes[dwd.get_recent_path("00001")] = build_daily_zip({APRIL_15: 1})
    publish_ten_minute_file(feed_server, [5] * 144)

    provider.fetch_recent_series(TODAY)

    assert count_requests(feed_server, dwd.get_ten_minute_path("00001")) == 0


def test_ten_minute_station_without_a_position_is_skipped(feed_server, provider):
    publish_ten_minute_file(feed_server, [5] * 144)
    feed_server.routes[dwd.get_ten_minute_path("00002")] = dwd.build_ten_minute_zip(
        APRIL_15, [7] * 144
    )

    assert list_values(provider.fetch_recent_series(TODAY)) == [("00001", "2026-04-15", 5)]
