from datetime import date

import pytest

from dev.feeds import geosphere
from dev.feeds.geosphere import build_row, build_station_entry
from tests.grid.factories import publish_seasons
from tests.weather.factories import FULDA, KASSEL, count_requests, list_values
from trachtblick.grid.cells import Country
from trachtblick.grid.freshness import load_freshness
from trachtblick.weather.observation_storage import store_observations
from trachtblick.weather.providers import Network, Position

TODAY = date(2026, 4, 16)
APRIL_14 = date(2026, 4, 14)
APRIL_15 = date(2026, 4, 15)
VIENNA = Position(48.2, 16.4, 198)
TWO_STATIONS = (build_station_entry(1, KASSEL), build_station_entry(2, KASSEL))


@pytest.fixture
def provider(observation_providers):
    return observation_providers[Network.GEOSPHERE]


def publish_dataset(feed_server, rows, entries=TWO_STATIONS, unknown_ids=()):
    feed_server.routes[geosphere.METADATA_PATH] = geosphere.build_metadata(entries)
    feed_server.routes[geosphere.DATA_PATH] = geosphere.create_data_handler(
        rows, unknown_ids=unknown_ids
    )


def test_recent_series_cover_this_season_and_the_previous_one(feed_server, provider):
    days = [date(2024, 12, 31), date(2025, 1, 1), APRIL_15, TODAY]
    publish_dataset(feed_server, [build_row(day, 1, -1.0) for day in days])

    assert list_values(provider.fetch_recent_series(TODAY)) == [
        ("1", "2025-01-01", -1),
        ("1", "2026-04-15", -1),
    ]


def test_new_year_requests_only_the_previous_season(feed_server, provider):
    publish_dataset(feed_server, [build_row(date(2025, 12, 31), 1, 2)])

    assert list_values(provider.fetch_recent_series(date(2026, 1, 1))) == [("1", "2025-12-31", 2)]


def test_empty_field_is_a_missing_value(feed_server, provider):
    publish_dataset(feed_server, [build_row(APRIL_14, 1, 3), build_row(APRIL_15, 1, "")])

    assert list_values(provider.fetch_recent_series(TODAY)) == [("1", "2026-04-14", 3)]


def test_station_with_14_values_for_7_timestamps_is_rejected(feed_server, provider, caplog):
    doubled_rows = [build_row(date(2026, 4, day), 1, 5) for day in range(9, 16)] * 2
    publish_dataset(feed_server, [*doubled_rows, build_row(APRIL_15, 2, 7)])

    assert list_values(provider.fetch_recent_series(TODAY)) == [("2", "2026-04-15", 7)]
    assert "Rejected GeoSphere station 1: more than one value for 2026-04-09" in caplog.text


def test_station_closed_in_1986_is_not_requested(feed_server, provider):
    closed_station = build_station_entry(3, KASSEL, valid_to="1986-06-30T00:00:00+00:00")
    publish_dataset(feed_server, [build_row(APRIL_15, 1, 7)], [*TWO_STATIONS, closed_station], [3])

    assert list_values(provider.fetch_recent_series(TODAY)) == [("1", "2026-04-15", 7)]
    assert count_requests(feed_server, geosphere.DATA_PATH) == 2


def test_station_that_fails_the_request_is_isolated(feed_server, provider, caplog):
    publish_dataset(feed_server, [build_row(date(2020, 12, 31), 1, 7)], unknown_ids=[2])

    [archive] = provider.fetch_archives(["2020"])

    assert list_values(archive.series) == [("1", "2020-12-31", 7)]
    assert "Skipped GeoSphere station 2" in caplog.text


def test_dataset_that_rejects_every_station_does_not_exhaust_the_quota(feed_server, provider):
    entries = [build_station_entry(station_id, KASSEL) for station_id in range(16)]
    publish_dataset(feed_server, [], entries, unknown_ids=range(16))

    assert list(provider.fetch_archives(["2020"])) == []
    assert count_requests(feed_server, geosphere.DATA_PATH) == 9


def test_combined_station_has_the_position_of_each_days_site(feed_server, provider):
    entries = [build_station_entry(1, KASSEL), build_station_entry(11, FULDA, group_id=1)]
    rows = [build_row(APRIL_14, 1, 3, "11"), build_row(APRIL_15, 1, 4), build_row(APRIL_14, 11, 3)]
    publish_dataset(feed_server, rows, entries)

    series = provider.fetch_recent_series(TODAY)

    assert list_values(series) == [("1", "2026-04-14", 3), ("1", "2026-04-15", 4)]
    assert [item.position for item in series] == [FULDA, KASSEL]


def test_station_with_invalid_metadata_is_skipped(feed_server, provider):
    entries = [build_station_entry(1, KASSEL, altitude=None), build_station_entry(2, KASSEL)]
    publish_dataset(feed_server, [build_row(APRIL_15, 1, 3), build_row(APRIL_15, 2, 4)], entries)

    assert list_values(provider.fetch_recent_series(TODAY)) == [("2", "2026-04-15", 4)]


def test_dataset_that_stopped_updating_is_stale(feed_server, provider, session, clock):
    rows = [
        build_row(date(2026, 1, day), station_id, 4 if day <= 10 else "")
        for day in range(1, 32)
        for station_id in range(3)
    ]
    entries = [build_station_entry(station_id, VIENNA) for station_id in range(3)]
    publish_dataset(feed_server, rows, entries)

    seasons = store_observations(session, provider.fetch_recent_series(TODAY))
    publish_seasons(session, clock.now, seasons)

    freshness = load_freshness(session)
    assert freshness.observed_through[Country.AT] == date(2026, 1, 10)
    assert freshness.is_stale(clock.now)


def test_archive_ids_are_the_past_seasons(provider):
    assert provider.list_archive_ids(range(2024, 2027), TODAY) == ["2024", "2025"]


def test_archive_that_ends_early_is_omitted(feed_server, provider):
    publish_dataset(feed_server, [build_row(date(2020, 6, 30), 1, 7)])

    assert list(provider.fetch_archives(["2020"])) == []
