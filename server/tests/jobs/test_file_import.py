import math

import pytest

from dev.station_directory import write_station_files
from tests.jobs.factories import create_silent_progress, load_kassel_gts
from trachtblick.jobs.file_import import import_station_directory


@pytest.fixture
def import_directory(session, tmp_path, clock):
    return lambda: import_station_directory(session, tmp_path, clock, create_silent_progress())


def test_import_publishes_the_seasons_of_the_files(import_directory, tmp_path, session):
    write_station_files(tmp_path, {"2018-01-01": "4", "2019-01-01": "6"})

    result = import_directory()

    assert result == ([2018, 2019], [])
    assert load_kassel_gts(session, "2019-01-01") == 3


def test_file_with_a_bad_row_is_skipped_whole(import_directory, tmp_path, session):
    write_station_files(tmp_path, {"2018-01-01": "4", "2018-01-02": "warm", "2019-01-01": "6"})

    seasons, errors = import_directory()

    assert seasons == [2019]
    assert "daily_mean_2018.csv, line 5" in str(errors[0])
    assert math.isnan(load_kassel_gts(session, "2018-01-01"))


def test_file_with_a_future_date_is_rejected(import_directory, tmp_path):
    write_station_files(tmp_path, {"2026-04-16": "4"})

    seasons, errors = import_directory()

    assert seasons == []
    assert "2026-04-16, which is not before today" in str(errors[0])
