from datetime import date

import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.grid.factories import KASSEL_CELL_ID, publish_daily_means, publish_uniform_weather
from tests.waiting import wait_until
from trachtblick.grid.cells import CELL_INDEXES
from trachtblick.grid.schemas import Grid

KASSEL_INDEX = CELL_INDEXES[KASSEL_CELL_ID]


@pytest.fixture(autouse=True)
def authorize_client(app, client, session):
    client.headers.update(create_auth_headers(app, create_user(session)))


def get_kassel_cell(client, day):
    return client.get("/grid", params={"date": day}).json()["cells"][KASSEL_INDEX]


def test_four_degrees_on_every_day_give_150_on_1_march(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4)

    cell = get_kassel_cell(client, "2026-03-01")

    assert cell == {
        "cellId": "112_087",
        "lat": pytest.approx(51.3, abs=0.05),
        "lon": pytest.approx(9.5, abs=0.08),
        "gts": 150,
        "kind": "observed",
    }


def test_grid_defaults_to_the_latest_observed_sum(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    grid = client.get("/grid").json()

    assert grid["date"] == "2026-04-16"
    assert grid["observedThrough"] == {"DE": "2026-04-15", "AT": None, "CH": None}
    assert grid["cells"][KASSEL_INDEX]["gts"] == 330


def test_grid_of_a_future_day_adds_forecast_means_from_today_on(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    cell = get_kassel_cell(client, "2026-04-21")

    assert (cell["gts"], cell["kind"]) == (390, "forecast")


def test_grid_lists_cells_without_data_as_null(client):
    cells = client.get("/grid").json()["cells"]

    assert [cell["gts"] for cell in cells] == [None] * 5298


def test_grid_matches_its_schema(client, session, clock):
    publish_uniform_weather(session, clock.now)

    body = client.get("/grid").json()

    assert Grid.model_validate(body).model_dump(mode="json", by_alias=True) == body


def test_past_grid_follows_a_corrected_observation(client, session, clock):
    publish_daily_means(session, clock.now, date(2025, 1, 1), [4, 4])

    publish_daily_means(session, clock.now, date(2025, 1, 2), [8])

    assert get_kassel_cell(client, "2025-01-02")["gts"] == 6


def test_grid_shows_a_missing_day_as_null(client, session, clock):
    publish_daily_means(session, clock.now, date(2026, 1, 1), [4, None, 8])

    assert get_kassel_cell(client, "2026-01-02")["gts"] is None


def test_outlook_has_today_and_seven_forecast_days(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, forecast_mean_c=10)

    days = client.get("/grid/outlook").json()["days"]

    assert [day["gts"][KASSEL_INDEX] for day in days] == [330, 350, 360, 370, 380, 390, 400, 410]
    assert [day["kind"] for day in days] == ["observed"] + ["forecast"] * 7
    assert (days[0]["date"], days[7]["date"]) == ("2026-04-16", "2026-04-23")


def test_outlook_names_its_sources(client, session, clock):
    publish_uniform_weather(session, clock.now)

    assert client.get("/grid/outlook").json()["attribution"] == ["dwd", "geosphere", "meteoswiss"]


def test_cached_outlook_turns_stale_at_seven_without_a_publication(client, session, clock):
    publish_uniform_weather(session, clock.now)
    clock.now = clock.now.replace(day=17, hour=6, minute=59)
    outlook_before = client.get("/grid/outlook").json()

    clock.now = clock.now.replace(hour=7, minute=0)
    outlook_after = client.get("/grid/outlook").json()

    assert (outlook_before["isStale"], outlook_after["isStale"]) == (False, True)


def test_cached_outlook_moves_on_at_midnight(client, clock):
    clock.now = clock.now.replace(hour=23, minute=59)
    client.get("/grid/outlook")

    clock.now = clock.now.replace(day=17, hour=0, minute=0)

    assert client.get("/grid/outlook").json()["today"] == "2026-04-17"


def test_publication_replaces_the_cached_grid(client, session, clock):
    assert get_kassel_cell(client, "2026-03-01")["gts"] is None

    publish_uniform_weather(session, clock.now, daily_mean_c=4)

    wait_until(lambda: get_kassel_cell(client, "2026-03-01")["gts"] == 150)


def test_unchanged_outlook_is_not_downloaded_again(client):
    etag = client.get("/grid/outlook").headers["ETag"]

    response = client.get("/grid/outlook", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
def test_grid_is_compressed_if_the_client_accepts_it(client, accepted, expected_encoding):
    response = client.get("/grid", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["date"] == "2026-04-16"


def test_history_steps_across_new_year(client, session, clock):
    publish_uniform_weather(session, clock.now, daily_mean_c=4, previous_season_count=1)

    days = client.get("/grid/history?start=2025-12-26&dayCount=3&stepDays=5").json()["days"]

    assert [(day["date"], day["gts"][KASSEL_INDEX]) for day in days] == [
        ("2025-12-26", 1350),
        ("2025-12-31", 1370),
        ("2026-01-05", 10),
    ]


def test_history_ends_yesterday(client):
    days = client.get("/grid/history?start=2026-04-14&dayCount=5").json()["days"]

    assert [day["date"] for day in days] == ["2026-04-14", "2026-04-15"]


def test_season_shows_a_gap_and_bridges_it_in_later_sums(client, session, clock):
    publish_daily_means(session, clock.now, date(2024, 1, 1), [4, None, 8])

    daily_gts = client.get("/cells/112_087/seasons/2024").json()["dailyGts"]

    assert daily_gts == [2, None, 9] + [None] * 363


def test_season_without_data_has_a_null_for_each_day(client):
    assert client.get("/cells/112_087/seasons/2001").json() == {"dailyGts": [None] * 365}


def test_normal_spans_the_previous_seasons(client, session, clock):
    publish_daily_means(session, clock.now, date(2022, 1, 1), [2] * 365 + [6] * 365)

    band = client.get("/cells/112_087/normal?season=2026").json()

    assert {name: values[59] for name, values in band.items()} == {
        "minimumGts": 75,
        "meanGts": 150,
        "maximumGts": 225,
    }


def test_normal_without_previous_seasons_is_null(client):
    assert client.get("/cells/112_087/normal?season=2024").json()["meanGts"] == [None] * 366


@pytest.mark.parametrize(
    "path",
    [
        "/grid?date=1999-12-31",
        "/grid?date=2026-04-24",
        "/grid?date=2026-02-29",
        "/grid/history?start=2026-04-16",
        "/grid/history?start=9999-12-31&dayCount=31",
        "/grid/history?start=2020-01-01&dayCount=32",
        "/grid/history?start=2020-01-01&stepDays=0",
        "/cells/112_087/seasons/1999",
        "/cells/112_087/seasons/2027",
        "/cells/112_087/normal?season=0",
    ],
)
def test_parameter_out_of_range_is_rejected(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_unknown_cell_is_not_found(client):
    assert client.get("/cells/000_000/seasons/2020").status_code == 404


def test_cached_grid_still_needs_a_token(client):
    client.get("/grid")
    del client.headers["Authorization"]

    assert client.get("/grid").status_code == 401
