import time
from contextlib import ExitStack, closing
from dataclasses import replace
from datetime import timedelta

import pytest
import stamina
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from dev.feeds import dwd as dwd_feed
from dev.feeds.server import Response, run_feed_server
from tests.accounts.factories import create_user
from tests.alerts.factories import create_rule
from tests.apiaries.factories import create_apiary
from tests.database_outage import stop_database
from tests.jobs.factories import load_kassel_gts, load_last_dates, parse_local_time
from trachtblick.accounts.models import User
from trachtblick.alerts.models import Notification
from trachtblick.apiaries.models import Apiary
from trachtblick.jobs.daily import run_daily_job
from trachtblick.weather.feeds.download import Downloader, DownloadLimits
from trachtblick.weather.feeds.dwd import DwdProvider

OLD_DATES = ["2026-02-22"] * 3
NEW_DATES = ["2026-02-23"] * 3


@pytest.fixture(autouse=True)
def prepare_threshold_crossing(run_job, session, clock):
    """GTS 128 is published, and the next run reaches the dandelion threshold with 131."""
    clock.now = parse_local_time("2026-02-23T04:00")
    run_job()
    create_rule(session, create_apiary(session, create_user(session)))
    clock.now += timedelta(days=1)


def count_reached_alerts(session):
    """The job also fills the demo account's inbox, which is not counted."""
    statement = select(Notification.id).filter_by(kind="reached").join(Apiary).join(User)
    return len(session.exec(statement.filter_by(is_demo=False)).all())


@pytest.mark.parametrize(
    ("statement_fragment", "expected_dates_after_kill"),
    [
        ("INSERT INTO station_seasons", OLD_DATES),
        ("INSERT INTO station_forecast_days", OLD_DATES),
        ("DELETE FROM cell_seasons", OLD_DATES),
        ("INSERT INTO publications", OLD_DATES),
        ("INSERT INTO notifications", NEW_DATES),
        ("UPDATE feed_updates", NEW_DATES),
    ],
)
def test_next_run_completes_a_killed_job(
    run_job, run_until_killed, session, statement_fragment, expected_dates_after_kill
):
    run_until_killed("update_weather", statement_fragment)
    dates_after_kill = load_last_dates(session)

    run_job()

    assert dates_after_kill == expected_dates_after_kill
    assert load_kassel_gts(session, "2026-02-23") == 131
    assert count_reached_alerts(session) == 1


def test_next_run_completes_a_job_that_lost_the_database(
    run_job, engine, providers, session, settings, clock
):
    class InterruptingForecastProvider:
        def fetch_forecast(self, today):
            outage.enter_context(stop_database(settings.database_url))
            return providers.forecast.fetch_forecast(today)

    with ExitStack() as outage, pytest.raises(OperationalError):
        run_daily_job(engine, replace(providers, forecast=InterruptingForecastProvider()), clock)

    run_job()

    assert load_last_dates(session) == NEW_DATES
    assert count_reached_alerts(session) == 1


def respond_slowly(_request):
    time.sleep(0.5)
    return Response()


@pytest.mark.parametrize(
    "handler",
    [respond_slowly, lambda _: Response(status_code=500), lambda _: Response(bytes(range(256)))],
    ids=["timeout", "500", "garbage"],
)
def test_broken_feed_makes_only_its_country_stale(engine, providers, clock, client, handler):
    clock.now = parse_local_time("2026-02-24T07:00")
    limits = DownloadLimits(idle_timeout_seconds=0.1)
    with (
        run_feed_server() as server,
        closing(Downloader(server.get_settings().dwd_base_url, limits)) as downloader,
        stamina.set_testing(True),
    ):
        server.routes[dwd_feed.RECENT_DIRECTORY] = handler
        server.routes[dwd_feed.TEN_MINUTE_DIRECTORY] = handler
        observations = [DwdProvider(downloader), *providers.observations[1:]]

        run_daily_job(engine, replace(providers, observations=observations), clock)

    health = client.get("/health").json()
    assert health["observedThrough"] == {"DE": "2026-02-22", "AT": "2026-02-23", "CH": "2026-02-23"}
    assert health["staleCountries"] == ["DE"]
