from datetime import date, timedelta

import pytest

from tests.grid.factories import KASSEL_CELL_ID, publish_daily_means, publish_uniform_weather
from tests.waiting import wait_until
from trachtblick.grid.cells import CELL_INDEXES
from trachtblick.phenology.plants import PLANT_INDEXES, PlantId

KASSEL_INDEX = CELL_INDEXES[KASSEL_CELL_ID]


@pytest.fixture
def client(client, headers):
    client.headers.update(headers)
    return client


@pytest.fixture
def weather(session, clock):
    """4 °C since the start of last season, and a forecast of 12 °C."""
    publish_uniform_weather(session, clock.now, 4, forecast_mean_c=12, previous_season_count=1)


def get_cherry(client, **parameters):
    plants = client.get(f"/cells/{KASSEL_CELL_ID}/plants", params=parameters).json()
    return plants[PLANT_INDEXES[PlantId.CHERRY]]


def get_outlook(client):
    return client.get(f"/cells/{KASSEL_CELL_ID}/outlook").json()


@pytest.mark.usefixtures("weather")
def test_plants_use_the_forecast_today(client):
    assert get_cherry(client) == {
        "plantId": "cherry",
        "thresholdC": 130,
        "thresholdStatus": "reached",
        "thresholdDate": "2026-02-23",
        "bloomWindow": {
            "earliestDate": "2026-04-11",
            "expectedDate": "2026-04-19",
            "latestDate": "2026-04-27",
        },
        "bloomSource": "estimate",
    }


@pytest.mark.usefixtures("weather")
def test_plants_are_corrected_for_the_elevation(client):
    assert get_cherry(client, elevationM=0)["bloomWindow"]["expectedDate"] == "2026-04-07"


def test_plants_on_a_past_date_use_no_later_measurement(client, session, clock):
    means_c = [4] * (365 + 59) + [20] * 46
    publish_daily_means(session, clock.now, date(2025, 1, 1), means_c, [20] * 8)

    assert get_cherry(client, date="2026-03-01")["bloomWindow"]["expectedDate"] == "2026-04-26"


@pytest.mark.parametrize("query", ["date=1999-12-31", "date=2026-04-17", "elevationM=nan"])
def test_plants_reject_a_parameter_out_of_range(client, query):
    assert client.get(f"/cells/{KASSEL_CELL_ID}/plants?{query}").status_code == 422


def test_plants_of_an_unknown_cell_are_not_found(client):
    assert client.get("/cells/000_000/plants").status_code == 404


@pytest.mark.usefixtures("weather")
def test_outlook_forecasts_the_7_days_after_today(client):
    forecast = get_outlook(client)["forecast"]

    assert forecast[0] == {"date": "2026-04-17", "gts": 354, "minimumTemperatureC": 7}
    assert [day["gts"] for day in forecast] == [354, 366, 378, 390, 402, 414, 426]


@pytest.mark.usefixtures("weather")
def test_outlook_follows_a_new_publication(client, session, clock):
    assert get_outlook(client)["gts"] == 330

    publish_daily_means(session, clock.now, date(2026, 4, 15), [14])

    wait_until(lambda: get_outlook(client)["gts"] == 340)


@pytest.mark.usefixtures("weather")
def test_outlook_becomes_stale_on_the_next_day_without_a_publication(client, clock):
    get_outlook(client)

    clock.now += timedelta(days=1)

    outlook = get_outlook(client)
    assert (outlook["today"], outlook["isStale"], outlook["gts"]) == ("2026-04-17", True, 330)


@pytest.mark.usefixtures("weather")
@pytest.mark.parametrize(("plant_id", "expected_days"), [("cherry", 3), ("dandelion", -2)])
def test_bloom_layer_counts_the_days_from_today(client, plant_id, expected_days):
    days = client.get("/map-layers/bloom", params={"plantId": plant_id}).json()["daysUntilBloom"]

    assert (len(days), days[0], days[KASSEL_INDEX]) == (5298, None, expected_days)


@pytest.mark.usefixtures("weather")
def test_normal_layer_follows_the_forecast(client):
    days = client.get("/map-layers/normal").json()["days"]

    assert [day["daysAhead"][KASSEL_INDEX] for day in days] == [0, 4, 6, 8, 10, 12, 14, 16]
