from datetime import UTC, date, datetime
from math import nan

import pytest
from numpy.testing import assert_allclose

from dev.feeds import mosmix
from tests.weather.factories import KASSEL
from trachtblick.weather.providers import Position, ProviderError

TODAY = date(2026, 4, 16)
STEP_COUNT = 72


def build_placemark(station_id, temperatures_c=(5,) * STEP_COUNT, position=KASSEL):
    temperatures_k = [None if value is None else value + 273.15 for value in temperatures_c]
    elements = {
        "E_TTT": mosmix.format_values([1] * STEP_COUNT),
        "TTT": mosmix.format_values(temperatures_k),
    }
    return mosmix.build_placemark(station_id, position, elements)


@pytest.fixture
def fetch_run(feed_server, providers):
    def publish_and_fetch_run(*placemarks, issued_at=datetime(2026, 4, 16, 2, tzinfo=UTC)):
        content = mosmix.build_kmz(issued_at, STEP_COUNT, placemarks)
        feed_server.routes[mosmix.LATEST_RUN_PATH] = content
        return providers.forecast.fetch_forecast(TODAY)

    return publish_and_fetch_run


def test_hours_are_averaged_per_utc_day(fetch_run):
    run = fetch_run(build_placemark("A1", [1] * 21 + [0, 4] * 12 + [3] * 24 + [4] * 3))

    assert (run.first_date, run.is_first_day_complete) == (TODAY, False)
    assert_allclose(run.stations[0].means_c, [1, 2, 3, nan])


def test_run_issued_at_23_utc_starts_with_a_complete_day(fetch_run):
    run = fetch_run(build_placemark("A1"), issued_at=datetime(2026, 4, 15, 23, tzinfo=UTC))

    assert (run.first_date, run.is_first_day_complete) == (TODAY, True)
    assert_allclose(run.stations[0].means_c, [5, 5, 5])


@pytest.mark.parametrize("value_c", [None, 500], ids=["missing", "implausible"])
def test_day_with_an_invalid_hour_has_no_mean(fetch_run, value_c):
    run = fetch_run(build_placemark("A1", [5] * 30 + [value_c] + [5] * 41))

    assert_allclose(run.stations[0].means_c, [5, nan, 5, nan])


@pytest.mark.parametrize(
    ("step_index", "expected_minimum_c"),
    [(14, 5), (15, -2), (28, -2), (29, 5)],
    ids=["17:00", "18:00", "07:00", "08:00"],
)
def test_night_runs_from_18_to_7_utc(fetch_run, step_index, expected_minimum_c):
    temperatures_c = [-2 if index == step_index else 5 for index in range(STEP_COUNT)]

    run = fetch_run(build_placemark("A1", temperatures_c))

    assert_allclose(run.stations[0].night_minima_c, [nan, expected_minimum_c, 5, nan])


def test_position_comes_from_the_kml_and_not_the_catalogue(feed_server, fetch_run):
    run = fetch_run(build_placemark("10763", position=Position(49.5, 11.05, 314)))

    assert run.stations[0].position == Position(49.5, 11.05, 314)
    assert [request.path for request in feed_server.requests] == [mosmix.LATEST_RUN_PATH]


@pytest.mark.parametrize(
    "placemark",
    [
        build_placemark("B2", position=None),
        build_placemark("B2", [5] * 10),
        build_placemark("B2", position=Position(40.4, -3.7, 600)),
    ],
    ids=["no coordinates", "too few values", "outside the region"],
)
def test_unusable_station_is_skipped(fetch_run, placemark):
    run = fetch_run(placemark, build_placemark("A1"))

    assert [station.station_id for station in run.stations] == ["A1"]


def test_run_from_the_future_is_refused(fetch_run):
    with pytest.raises(ProviderError, match="is after 2026-04-16"):
        fetch_run(build_placemark("A1"), issued_at=datetime(2062, 4, 16, 2, tzinfo=UTC))


def test_feed_that_stopped_updating_is_refused(fetch_run):
    with pytest.raises(ProviderError, match="run is from 2026-04-14"):
        fetch_run(build_placemark("A1"), issued_at=datetime(2026, 4, 14, 23, tzinfo=UTC))


def test_malformed_xml_is_refused(fetch_run):
    with pytest.raises(ProviderError, match="invalid KML"):
        fetch_run(build_placemark("A1"), "<kml:Placemark>")
