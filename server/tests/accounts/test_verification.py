from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from tests.accounts.factories import create_auth_headers, create_user
from tests.accounts.requests import extract_code, get_auth_headers, log_in, register_account
from trachtblick.accounts.models import OneTimeCode


@pytest.fixture
def code(client, receive_mails):
    register_account(client)
    return extract_code(receive_mails()[0])


@pytest.fixture
def headers(client, code):
    return get_auth_headers(log_in(client))


def verify_email(client, headers, code):
    return client.post("/auth/verify", json={"code": code}, headers=headers)


def test_code_verifies_the_address(client, headers, code):
    verify_email(client, headers, code)

    assert client.get("/account", headers=headers).json()["emailVerified"] is True


def test_code_may_contain_spaces(client, headers, code):
    assert verify_email(client, headers, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_code_is_stored_hashed(session, code):
    assert code not in session.exec(select(OneTimeCode.code_hash)).one()


def test_wrong_code_is_rejected(client, headers):
    response = verify_email(client, headers, "wrong")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_code")


def test_code_expires_after_24_hours(client, clock, headers, code):
    clock.now += timedelta(hours=24)

    assert verify_email(client, headers, code).status_code == 422


@pytest.mark.parametrize(("failure_count", "status_code"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, headers, code, failure_count, status_code):
    for _ in range(failure_count):
        verify_email(client, headers, "wrong")

    assert verify_email(client, headers, code).status_code == status_code


def test_concurrent_attempts_are_all_counted(client, headers, code):
    with ThreadPoolExecutor(5) as executor:
        list(executor.map(lambda _: verify_email(client, headers, "wrong"), range(5)))

    assert verify_email(client, headers, code).status_code == 422


def test_code_does_not_verify_another_user(app, client, session, code):
    other_headers = create_auth_headers(app, create_user(session))
    client.post("/auth/resend", headers=other_headers)

    assert verify_email(client, other_headers, code).status_code == 422


def test_resend_replaces_the_code(client, headers, code, receive_mails):
    client.post("/auth/resend", headers=headers)
    new_code = extract_code(receive_mails()[0])

    assert verify_email(client, headers, code).status_code == 422
    assert verify_email(client, headers, new_code).status_code == 200


def test_resend_sends_nothing_to_a_verified_address(client, headers, code, receive_mails):
    verify_email(client, headers, code)

    client.post("/auth/resend", headers=headers)

    assert receive_mails() == []
