from datetime import timedelta

import jwt
import pytest
from fastapi.testclient import TestClient

from tests.accounts.factories import create_user
from tests.accounts.requests import get_auth_headers
from tests.waiting import wait_until
from trachtblick.accounts.dependencies import AuthenticatedUserId


def add_cached_route(app):
    @app.get("/user-id")
    async def get_user_id(user_id: AuthenticatedUserId):
        return user_id


def test_token_is_valid_after_a_year_without_use(client, clock, headers):
    clock.now += timedelta(days=366)

    assert client.get("/account", headers=headers).status_code == 200


def test_token_expires_after_550_days(client, clock, headers):
    clock.now += timedelta(days=551)

    assert client.get("/account", headers=headers).status_code == 401


def test_refreshed_token_outlives_the_original(client, clock, headers):
    clock.now += timedelta(days=500)
    refreshed_headers = get_auth_headers(client.post("/auth/refresh", headers=headers))
    clock.now += timedelta(days=500)

    assert client.get("/account", headers=refreshed_headers).status_code == 200


def test_token_signed_with_another_secret_is_rejected(client, session):
    payload = {"sub": str(create_user(session).id), "ver": 0, "exp": 2**32}
    token = jwt.encode(payload, "another-secret-" * 3)

    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Basic YTpi", b"Bearer \xff"])
def test_malformed_authorization_header_is_rejected(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_deletion_revokes_a_cached_token_at_once(app, client, headers):
    add_cached_route(app)
    assert client.get("/user-id", headers=headers).status_code == 200

    client.delete("/account", headers=headers)

    assert client.get("/user-id", headers=headers).status_code == 401


def test_deletion_revokes_a_token_cached_by_another_process(client, second_app, headers):
    add_cached_route(second_app)
    with TestClient(second_app) as second_client:
        assert second_client.get("/user-id", headers=headers).status_code == 200

        client.delete("/account", headers=headers)

        wait_until(lambda: second_client.get("/user-id", headers=headers).status_code == 401)
