import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import date, timedelta

import pytest

from tests.grid.factories import store_daily_means
from tests.jobs.factories import (
    FailingForecastProvider,
    load_kassel_gts,
    load_last_dates,
    parse_local_time,
)
from trachtblick.jobs.daily import run_daily_job
from trachtblick.weather.providers import ProviderError


def test_run_publishes_all_countries_through_yesterday(run_job, session):
    outdated_feeds = run_job()

    assert outdated_feeds == []
    assert load_last_dates(session) == ["2026-04-15"] * 3
    assert load_kassel_gts(session, "2026-04-15") == 330


def test_second_run_downloads_nothing(run_job, dwd):
    run_job()

    run_job()

    assert dwd.recent_fetch_count == 1


def test_concurrent_runs_download_once(run_job, dwd):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(run_job) for _ in range(2)]

    assert [future.result() for future in futures] == [[], []]
    assert dwd.recent_fetch_count == 1


def test_forced_run_repeats_with_the_same_result(run_job, engine, providers, clock, dwd, session):
    run_job()

    run_daily_job(engine, providers, clock, is_forced=True)

    assert dwd.recent_fetch_count == 2
    assert load_kassel_gts(session, "2026-04-15") == 330


def test_midday_run_replaces_the_dwd_value(run_job, weather, clock, session):
    run_job()
    weather.means_by_date[date(2026, 4, 15)] = 6
    clock.now = parse_local_time("2026-04-16T13:00")

    run_job()

    assert load_kassel_gts(session, "2026-04-15") == 332


@pytest.mark.parametrize("error", [ProviderError("HTTP 500"), KeyError("unexpected")])
def test_failed_network_keeps_its_data_and_the_others_advance(
    run_job, geosphere, clock, session, error
):
    run_job()
    geosphere.error = error
    clock.now += timedelta(days=1)

    outdated_feeds = run_job()

    assert outdated_feeds == ["geosphere"]
    assert load_last_dates(session) == ["2026-04-16", "2026-04-15", "2026-04-16"]


def test_failed_forecast_does_not_block_the_observations(engine, providers, clock, session):
    providers = replace(providers, forecast=FailingForecastProvider())

    outdated_feeds = run_daily_job(engine, providers, clock)

    assert outdated_feeds == ["forecast"]
    assert load_last_dates(session) == ["2026-04-15"] * 3


def test_only_the_network_without_yesterday_is_retried(run_job, dwd, geosphere, clock, session):
    geosphere.frozen_date = date(2026, 4, 15)
    run_job()
    geosphere.frozen_date = None
    clock.now += timedelta(hours=1)

    run_job()

    assert (dwd.recent_fetch_count, geosphere.recent_fetch_count) == (1, 2)
    assert load_last_dates(session) == ["2026-04-15"] * 3


def test_run_catches_up_after_years_of_downtime(run_job, clock, session):
    clock.now = parse_local_time("2023-06-01T05:00")
    run_job()
    clock.now = parse_local_time("2026-04-16T05:00")

    run_job()

    final_sums = [load_kassel_gts(session, f"{year}-12-31") for year in (2023, 2024, 2025)]
    assert final_sums == [1370, 1373, 1370]


def test_failed_archive_is_retried_after_the_network_is_current(run_job, dwd, clock, session):
    clock.now = parse_local_time("2025-06-01T05:00")
    run_job()
    clock.now = parse_local_time("2026-04-16T05:00")
    dwd.broken_archive_ids = {"2025"}
    run_job()
    dwd.broken_archive_ids = set()
    clock.now += timedelta(hours=1)

    run_job()

    assert load_kassel_gts(session, "2025-12-31") == 1370


def test_run_publishes_the_previous_season_that_an_interrupted_run_stored(run_job, session):
    store_daily_means(session, date(2025, 1, 1), [4] * 365)
    session.commit()

    run_job()

    assert load_kassel_gts(session, "2025-03-01") == 150


def test_run_on_1_january_completes_the_previous_season(run_job, clock, session):
    clock.now = parse_local_time("2025-12-31T05:00")
    run_job()
    clock.now += timedelta(days=1)

    outdated_feeds = run_job()

    assert outdated_feeds == []
    assert load_kassel_gts(session, "2025-12-31") == 1370
    assert math.isnan(load_kassel_gts(session, "2026-01-01"))


def test_sum_restarts_in_the_new_season(run_job, clock, session):
    clock.now = parse_local_time("2025-12-31T05:00")
    run_job()
    clock.now += timedelta(days=2)

    run_job()

    assert load_kassel_gts(session, "2026-01-01") == 2


@pytest.mark.parametrize(
    ("now", "yesterday", "expected_gts"),
    [
        ("2024-03-01T04:00", "2024-02-29", 149),
        ("2026-03-29T05:00", "2026-03-28", 258),
        ("2026-10-25T04:00", "2026-10-24", 1098),
    ],
    ids=["leap day", "daylight saving start", "daylight saving end"],
)
def test_run_adds_exactly_one_day(run_job, clock, session, now, yesterday, expected_gts):
    clock.now = parse_local_time(now) - timedelta(days=1)
    run_job()
    clock.now = parse_local_time(now)

    run_job()

    assert load_last_dates(session) == [yesterday] * 3
    assert load_kassel_gts(session, yesterday) == expected_gts
