from datetime import date

import pytest
from sqlmodel import select

from tests.apiaries.factories import BERN, KASSEL, create_apiary, create_bloom_record
from tests.grid.factories import publish_uniform_weather
from trachtblick.apiaries.models import BloomRecord
from trachtblick.phenology.plants import PLANT_INDEXES, PlantId


@pytest.fixture
def apiary(session, user):
    return create_apiary(session, user)


@pytest.fixture
def weather(session, clock):
    """Cherry is expected on 7 April, in this season and the last."""
    publish_uniform_weather(session, clock.now, daily_mean_c=5, previous_season_count=1)


def put_record(client, apiary, day, season=None, **fields):
    path = f"/apiaries/{apiary.id}/bloom-records/cherry/{season or day[:4]}"
    return client.put(path, json={"date": day, **fields})


def get_records(client, apiary):
    return client.get(f"/apiaries/{apiary.id}/bloom-records").json()


def get_cherry(client):
    return client.get("/apiaries").json()[0]["plants"][PLANT_INDEXES[PlantId.CHERRY]]


def move_apiary(client, apiary, position):
    client.put(f"/apiaries/{apiary.id}", json={"name": apiary.name, **position})


def test_record_replaces_this_seasons_estimate(client, apiary):
    put_record(client, apiary, "2026-04-12")

    cherry = get_cherry(client)
    assert (cherry["bloomSource"], cherry["bloomWindow"]["expectedDate"]) == (
        "record",
        "2026-04-12",
    )


@pytest.mark.usefixtures("weather")
def test_last_seasons_record_calibrates_the_estimate(client, apiary):
    put_record(client, apiary, "2025-04-13")

    cherry = get_cherry(client)
    assert cherry["bloomSource"] == "calibrated"
    assert cherry["bloomWindow"]["expectedDate"] == "2026-04-10"


def test_second_record_of_a_season_corrects_the_first(client, apiary):
    put_record(client, apiary, "2026-04-12")

    put_record(client, apiary, "2026-04-10")

    assert get_records(client, apiary) == [
        {"plantId": "cherry", "season": 2026, "date": "2026-04-10"}
    ]


def test_delete_removes_only_the_named_season(client, apiary):
    put_record(client, apiary, "2025-04-12")
    put_record(client, apiary, "2026-04-12")

    client.delete(f"/apiaries/{apiary.id}/bloom-records/cherry/2026")

    assert [record["season"] for record in get_records(client, apiary)] == [2025]


@pytest.mark.usefixtures("weather")
@pytest.mark.parametrize("day", ["2026-03-10", "2025-05-10"])
def test_date_far_from_the_estimate_is_not_saved_unconfirmed(client, apiary, day):
    response = put_record(client, apiary, day)

    assert (response.status_code, response.json()["code"]) == (409, "implausible_date")
    assert get_records(client, apiary) == []


@pytest.mark.parametrize(("day", "expected_status"), [("2025-05-10", 200), ("2025-08-10", 409)])
def test_typical_date_is_the_reference_without_weather(client, apiary, day, expected_status):
    assert put_record(client, apiary, day).status_code == expected_status


def test_confirmed_implausible_date_is_saved(client, apiary):
    assert put_record(client, apiary, "2025-08-10", isConfirmed=True).status_code == 200


@pytest.mark.parametrize(
    ("day", "season", "expected_code"),
    [
        ("2026-04-17", 2026, "future_date"),
        ("2025-04-12", 2026, "date_outside_season"),
        ("1999-04-12", 1999, "invalid_request"),
    ],
)
def test_impossible_date_is_rejected_even_if_confirmed(client, apiary, day, season, expected_code):
    response = put_record(client, apiary, day, season, isConfirmed=True)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_move_to_another_cell_stops_using_the_records(client, apiary):
    put_record(client, apiary, "2026-04-12")

    move_apiary(client, apiary, BERN)

    assert (get_cherry(client)["bloomSource"], get_records(client, apiary)) == ("estimate", [])


def test_return_to_a_cell_uses_its_records_again(client, apiary):
    put_record(client, apiary, "2026-04-12")
    move_apiary(client, apiary, BERN)

    move_apiary(client, apiary, KASSEL)

    assert get_cherry(client)["bloomSource"] == "record"


def test_deleting_the_apiary_deletes_its_records(client, session, apiary):
    create_bloom_record(session, apiary, PlantId.CHERRY, date(2026, 4, 12))

    client.delete(f"/apiaries/{apiary.id}")

    assert session.exec(select(BloomRecord)).all() == []
