import math
from datetime import date

import pytest

from dev.scenarios import ScenarioError, open_scenario
from dev.seeding import prepare_database
from dev.station_directory import write_station_files
from tests.jobs.factories import load_kassel_gts, load_last_dates


@pytest.fixture
def replay_until(engine, tmp_path):
    dates = ["2000-01-01", "2000-01-02", "2000-01-03", "2001-01-01", "2001-01-02"]
    write_station_files(tmp_path, dict.fromkeys(dates, "4"))

    def prepare_replay(current_date):
        with open_scenario(current_date, tmp_path, is_live=False) as scenario:
            prepare_database(engine, scenario)

    return prepare_replay


def test_replay_observes_only_the_days_before_the_current_date(replay_until, session):
    replay_until(date(2000, 1, 3))

    assert load_last_dates(session) == ["2000-01-02", None, None]


def test_later_date_adds_the_days_in_between(replay_until, session):
    replay_until(date(2000, 1, 2))

    replay_until(date(2001, 1, 2))

    assert load_kassel_gts(session, "2000-01-03") == 6
    assert load_last_dates(session) == ["2001-01-01", None, None]


def test_earlier_date_removes_the_later_days(replay_until, session):
    replay_until(date(2001, 1, 3))

    replay_until(date(2000, 1, 2))

    assert load_last_dates(session) == ["2000-01-01", None, None]
    assert math.isnan(load_kassel_gts(session, "2001-01-01"))


def test_date_without_measurements_is_refused(replay_until):
    with pytest.raises(ScenarioError, match="no measurements of 2018"):
        replay_until(date(2018, 4, 16))
