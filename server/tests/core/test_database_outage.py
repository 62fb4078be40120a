from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

from tests.accounts.factories import create_auth_headers, create_user
from tests.apiaries.factories import KASSEL
from tests.database_outage import stop_database
from tests.grid.factories import publish_uniform_weather
from tests.waiting import wait_until

CLIENT_COUNT = 6
APIARY_COUNT = 10


def test_request_during_an_outage_gets_503(client, settings):
    with stop_database(settings.database_url):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_first_request_after_an_outage_succeeds(client, settings):
    client.get("/health")
    with stop_database(settings.database_url):
        pass

    response = client.get("/health")

    assert response.status_code == 200


def test_restarts_under_load_lose_and_duplicate_nothing(app, client, session, settings, clock):
    publish_uniform_weather(session, clock.now)
    user_headers = [create_auth_headers(app, create_user(session)) for _ in range(CLIENT_COUNT)]
    status_codes = []

    def send_request(method, path, **options):
        response = client.request(method, path, **options)
        status_codes.append(response.status_code)
        return response.is_success

    def create_apiaries(headers):
        for _ in range(APIARY_COUNT):
            body = {"id": str(uuid4()), "name": "Garten"} | KASSEL
            wait_until(partial(send_request, "POST", "/apiaries", json=body, headers=headers), 60)
            send_request("GET", "/apiaries", headers=headers)

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        results = executor.map(create_apiaries, user_headers)
        for created_count in (5, 20):
            wait_until(lambda count=created_count: status_codes.count(201) >= count, 60)
            failure_count = status_codes.count(503)
            with stop_database(settings.database_url):
                wait_until(lambda count=failure_count: status_codes.count(503) > count, 60)
        list(results)

    assert set(status_codes) == {200, 201, 503}
    apiary_counts = [len(client.get("/apiaries", headers=item).json()) for item in user_headers]
    assert apiary_counts == [APIARY_COUNT] * CLIENT_COUNT
