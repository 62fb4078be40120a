from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from tests.accounts.requests import (
    NEW_PASSWORD,
    extract_code,
    log_in,
    register_account,
    request_reset,
    reset_password,
)
from trachtblick.accounts.cleanup import delete_expired_rows
from trachtblick.accounts.models import OneTimeCode, RateLimitCounter


def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        log_in(client, password="wrong")


def create_client(app, ip_address):
    return TestClient(app, client=(ip_address, 50000))


def test_11th_login_for_one_address_is_refused(client):
    register_account(client)
    fail_logins(client, 10)

    response = log_in(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"


def test_failed_logins_from_another_network_do_not_lock_out_the_owner(app, client):
    register_account(client)

    fail_logins(create_client(app, "192.0.2.1"), 101)

    assert log_in(client).status_code == 200


def test_101st_login_for_one_address_is_refused_from_every_network(app, client):
    register_account(client)

    for index in range(10):
        fail_logins(create_client(app, f"192.0.2.{index}"), 10)

    assert log_in(client).status_code == 429


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status_code"),
    [
        pytest.param("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429, id="same IPv6 prefix"),
        pytest.param("2001:db8:0:1::1", "2001:db8:0:2::1", 401, id="other IPv6 prefix"),
        pytest.param("::ffff:192.0.2.1", "192.0.2.1", 429, id="same mapped IPv4 address"),
        pytest.param("::ffff:192.0.2.1", "::ffff:192.0.2.2", 401, id="other mapped IPv4 address"),
    ],
)
def test_addresses_of_one_network_share_a_limit(
    app, client, first_ip, second_ip, expected_status_code
):
    fail_logins(create_client(app, first_ip), 10)

    response = log_in(create_client(app, second_ip))

    assert response.status_code == expected_status_code


def test_login_limit_ends_after_15_minutes(client, clock):
    register_account(client)
    fail_logins(client, 11)

    clock.now += timedelta(minutes=15)

    assert log_in(client).status_code == 200


def test_successful_login_resets_the_limit(client):
    register_account(client)
    fail_logins(client, 9)

    assert [log_in(client).status_code for _ in range(2)] == [200, 200]


def test_password_reset_clears_the_login_counters(client, receive_mails):
    register_account(client)
    receive_mails()
    fail_logins(client, 11)
    request_reset(client)

    reset_password(client, extract_code(receive_mails()[0]))

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_6th_mail_request_is_refused_even_for_an_unknown_address(client):
    assert [request_reset(client).status_code for _ in range(6)] == [204] * 5 + [429]


def test_151st_mail_request_from_one_ip_address_is_refused(client):
    status_codes = [request_reset(client, f"{i}@example.org").status_code for i in range(151)]

    assert status_codes == [204] * 150 + [429]


def test_class_of_30_registers_and_logs_in_from_one_ip_address(client):
    emails = [f"student{index}@example.org" for index in range(30)]

    for email in emails:
        register_account(client, email)

    assert {log_in(client, email).status_code for email in emails} == {200}


def test_api_processes_share_a_limit(client, second_app):
    for _ in range(5):
        request_reset(client)

    with TestClient(second_app) as second_client:
        assert request_reset(second_client).status_code == 429


def test_counters_hold_only_hashes(client, session):
    request_reset(client)

    keys = session.exec(select(RateLimitCounter.key_hash)).all()

    assert [len(bytes.fromhex(key)) for key in keys] == [32, 32]


@pytest.mark.parametrize(
    ("age_hours", "counter_count", "code_count"), [(0, 2, 1), (1, 0, 1), (24, 0, 0)]
)
def test_cleanup_deletes_only_expired_rows(
    client, session, clock, age_hours, counter_count, code_count
):
    register_account(client)

    delete_expired_rows(session, clock.now + timedelta(hours=age_hours))

    assert len(session.exec(select(RateLimitCounter)).all()) == counter_count
    assert len(session.exec(select(OneTimeCode)).all()) == code_count
