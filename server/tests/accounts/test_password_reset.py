from datetime import timedelta

import pytest
from sqlmodel import select

from tests.accounts.factories import create_user
from tests.accounts.requests import (
    EMAIL,
    NEW_PASSWORD,
    extract_code,
    get_auth_headers,
    log_in,
    register_account,
    request_reset,
    reset_password,
)
from trachtblick.delivery.models import Device


@pytest.fixture
def verification_code(client, receive_mails):
    register_account(client)
    return extract_code(receive_mails()[0])


@pytest.fixture
def code(client, receive_mails, verification_code):
    request_reset(client)
    return extract_code(receive_mails()[0])


def test_reset_replaces_the_password(client, code):
    reset_password(client, code)

    assert log_in(client).status_code == 401
    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_in_with_a_verified_address(client, code):
    headers = get_auth_headers(reset_password(client, code))

    assert client.get("/account", headers=headers).json()["emailVerified"] is True


def test_reset_revokes_the_token_of_whoever_registered_the_address(client, code):
    earlier_headers = get_auth_headers(log_in(client))

    reset_password(client, code)

    assert client.get("/account", headers=earlier_headers).status_code == 401


def test_reset_unregisters_the_devices(client, session, code):
    headers = get_auth_headers(log_in(client))
    client.put(f"/devices/{'a' * 16}", json={"platform": "ios"}, headers=headers).raise_for_status()

    reset_password(client, code)

    assert session.exec(select(Device)).all() == []


def test_code_works_once(client, code):
    reset_password(client, code)

    assert reset_password(client, code).status_code == 422


def test_code_expires_after_1_hour(client, clock, code):
    clock.now += timedelta(hours=1)

    assert reset_password(client, code).status_code == 422


def test_short_password_does_not_invalidate_the_code(client, code):
    reset_password(client, code, password="short")

    assert reset_password(client, code).status_code == 200


def test_verification_code_does_not_reset_the_password(client, code, verification_code):
    assert reset_password(client, verification_code).status_code == 422


def test_forgot_does_not_reveal_an_unknown_address(client, receive_mails):
    response = request_reset(client, "unknown@example.org")

    assert (response.status_code, receive_mails()) == (204, [])


def test_reset_answers_unknown_address_and_wrong_code_alike(client, code):
    wrong_code = reset_password(client, "wrong")
    unknown_address = reset_password(client, code, email="unknown@example.org")

    assert wrong_code.status_code == unknown_address.status_code == 422
    assert wrong_code.json() == unknown_address.json()


def test_demo_account_gets_no_reset_code(client, session, receive_mails):
    create_user(session, email=EMAIL, is_demo=True)

    request_reset(client)

    assert receive_mails() == []
