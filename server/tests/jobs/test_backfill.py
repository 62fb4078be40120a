import pytest

from tests.jobs.factories import create_silent_progress, load_kassel_gts, load_last_dates
from trachtblick.jobs.backfill import run_backfill
from trachtblick.weather.providers import ProviderError


@pytest.fixture
def backfill_seasons(session, providers, clock):
    return lambda seasons: run_backfill(
        session, providers, seasons, clock, create_silent_progress()
    )


def test_backfill_publishes_past_and_current_seasons(backfill_seasons, session):
    incomplete_networks = backfill_seasons(range(2025, 2027))

    assert incomplete_networks == []
    assert load_kassel_gts(session, "2025-03-01") == 150
    assert load_kassel_gts(session, "2026-04-15") == 330


def test_backfill_of_old_seasons_skips_the_recent_feed(backfill_seasons, dwd):
    backfill_seasons(range(2010, 2011))

    assert (dwd.fetched_archive_ids, dwd.recent_fetch_count) == (["2010"], 0)


def test_failed_archive_is_reported_and_the_others_are_published(backfill_seasons, dwd, session):
    dwd.broken_archive_ids = {"2010"}

    incomplete_networks = backfill_seasons(range(2010, 2012))

    assert incomplete_networks == ["dwd"]
    assert load_kassel_gts(session, "2011-03-01") == 150


def test_repeated_backfill_downloads_only_the_missing_archive(backfill_seasons, dwd, session):
    dwd.broken_archive_ids = {"2010"}
    backfill_seasons(range(2010, 2012))
    dwd.broken_archive_ids, dwd.fetched_archive_ids = set(), []

    backfill_seasons(range(2010, 2012))

    assert dwd.fetched_archive_ids == ["2010"]
    assert load_kassel_gts(session, "2010-03-01") == 150


def test_failed_network_does_not_block_the_others(backfill_seasons, dwd, session):
    dwd.error = ProviderError("HTTP 500")

    incomplete_networks = backfill_seasons(range(2010, 2011))

    assert incomplete_networks == ["dwd"]
    assert load_last_dates(session) == [None, "2010-12-31", "2010-12-31"]
