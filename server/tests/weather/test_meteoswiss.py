from datetime import date

import pytest

from dev.feeds import meteoswiss
from tests.weather.factories import KASSEL, count_requests, list_values
from trachtblick.weather.providers import Network, Quality

TODAY = date(2026, 4, 16)
JANUARY_2 = date(2026, 1, 2)
ALL_SEASONS = range(2000, 2027)


@pytest.fixture
def provider(feed_server, observation_providers):
    feed_server.routes[meteoswiss.STATION_LIST_PATH] = meteoswiss.build_station_list(
        {"BAS": KASSEL}
    )
    return observation_providers[Network.METEOSWISS]


def publish_file(feed_server, kind, means_c):
    feed_server.routes[meteoswiss.get_daily_path("BAS", kind)] = meteoswiss.build_daily_csv(means_c)


def test_empty_temperature_is_missing_and_not_zero(feed_server, provider):
    publish_file(feed_server, "recent", {date(2026, 4, 14): "", date(2026, 4, 15): "0"})

    assert list_values(provider.fetch_recent_series(TODAY)) == [("BAS", "2026-04-15", 0)]


def test_archive_has_historical_quality_from_2000_on(feed_server, provider):
    publish_file(feed_server, "historical", {date(1999, 12, 31): 1, date(2000, 1, 1): 2})

    [archive] = provider.fetch_archives(provider.list_archive_ids(ALL_SEASONS, TODAY))

    assert list_values(archive.series) == [("BAS", "2000-01-01", 2)]
    assert archive.series[0].quality == Quality.HISTORICAL


@pytest.mark.parametrize(
    ("today", "expected_id"), [(date(2026, 3, 31), "BAS/2024"), (date(2026, 4, 1), "BAS/2025")]
)
def test_archive_id_changes_after_the_rollover(provider, today, expected_id):
    assert provider.list_archive_ids(ALL_SEASONS, today) == [expected_id]


def test_current_season_needs_no_archive(provider):
    assert provider.list_archive_ids(range(2026, 2027), TODAY) == []


def test_rollover_reads_the_previous_season_from_the_historical_file(feed_server, provider):
    publish_file(feed_server, "recent", {})
    publish_file(feed_server, "historical", {date(2024, 12, 31): 1, date(2025, 12, 31): 2})

    assert list_values(provider.fetch_recent_series(JANUARY_2)) == [("BAS", "2025-12-31", 2)]


def test_rollover_accepts_a_missing_recent_file(feed_server, provider):
    publish_file(feed_server, "historical", {date(2025, 12, 31): 2})

    assert list_values(provider.fetch_recent_series(JANUARY_2)) == [("BAS", "2025-12-31", 2)]


def test_rollover_accepts_the_previous_season_in_the_recent_file(feed_server, provider):
    publish_file(feed_server, "recent", {date(2025, 12, 31): 2, date(2026, 1, 1): 3})
    publish_file(feed_server, "historical", {date(2024, 12, 31): 1})

    assert list_values(provider.fetch_recent_series(JANUARY_2)) == [
        ("BAS", "2025-12-31", 2),
        ("BAS", "2026-01-01", 3),
    ]


def test_historical_file_is_not_read_after_the_rollover(feed_server, provider):
    provider.fetch_recent_series(TODAY)

    assert count_requests(feed_server, meteoswiss.get_daily_path("BAS", "historical")) == 0


def test_repeated_update_sends_the_etag_and_returns_the_same_values(feed_server, provider):
    publish_file(feed_server, "recent", {date(2026, 4, 15): 3})
    provider.fetch_recent_series(TODAY)

    series = provider.fetch_recent_series(TODAY)

    assert feed_server.requests[-1].etag is not None
    assert list_values(series) == [("BAS", "2026-04-15", 3)]
