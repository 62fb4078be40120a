from datetime import date, timedelta

import pytest

from tests.apiaries.factories import create_apiary, create_bloom_record
from tests.grid.factories import publish_daily_means, publish_uniform_weather
from tests.waiting import wait_until
from trachtblick.phenology.plants import PlantId


@pytest.fixture(autouse=True)
def apiary(session, clock, user, client):
    """An apiary whose list has been requested once."""
    publish_uniform_weather(session, clock.now, daily_mean_c=4)
    apiary = create_apiary(session, user)
    client.get("/apiaries")
    return apiary


def get_listed_apiary(client):
    return client.get("/apiaries").json()[0]


def test_list_shows_an_edit_by_another_process(client, session, apiary):
    apiary.name = "Wiese"
    session.commit()

    assert get_listed_apiary(client)["name"] == "Wiese"


def test_list_shows_a_new_record(client, session, apiary):
    create_bloom_record(session, apiary, PlantId.HAZEL, date(2026, 2, 1))

    assert get_listed_apiary(client)["plants"][0]["bloomSource"] == "record"


def test_list_follows_a_new_publication(client, session, clock):
    publish_daily_means(session, clock.now, date(2026, 4, 15), [14])

    wait_until(lambda: get_listed_apiary(client)["gts"] == 340)


def test_list_turns_stale_at_seven_in_the_morning(client, clock):
    clock.now = clock.now.replace(hour=6) + timedelta(days=1)
    assert get_listed_apiary(client)["isStale"] is False

    clock.now += timedelta(hours=1)

    assert get_listed_apiary(client)["isStale"] is True
