from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from tests.accounts.requests import EMAIL, NEW_PASSWORD, log_in, register_account
from trachtblick.accounts.models import User


def test_new_user_can_log_in_before_verifying(client):
    register_account(client)

    user = log_in(client).json()["user"]

    assert (user["email"], user["emailVerified"], user["defaultChannel"]) == (EMAIL, False, "inapp")


def test_password_is_stored_as_argon2_hash(client, session):
    register_account(client)

    assert session.exec(select(User.password_hash)).one().startswith("$argon2id$")


@pytest.mark.parametrize(
    ("locale", "subject"),
    [("de", "Bestätige deine E-Mail-Adresse"), ("en", "Confirm your e-mail address")],
)
def test_verification_mail_is_in_the_users_language(client, receive_mails, locale, subject):
    register_account(client, locale=locale)

    assert [(mail.recipient, mail.content.subject) for mail in receive_mails()] == [
        (EMAIL, subject)
    ]


def test_address_ignores_case_and_surrounding_spaces(client):
    register_account(client, email=" Imkerin@Example.ORG\n")

    assert log_in(client, email="IMKERIN@example.org ").json()["user"]["email"] == EMAIL


def test_password_matches_in_either_unicode_form(client):
    register_account(client, password="Bl\u00fctenhonig")

    assert log_in(client, password="Blu\u0308tenhonig").status_code == 200


@pytest.mark.parametrize(("password", "status_code"), [("x" * 9, 422), ("x" * 10, 201)])
def test_password_needs_10_characters(client, password, status_code):
    assert register_account(client, password=password).status_code == status_code


@pytest.mark.parametrize(
    "email", ["", "imkerin", "a@b", "a\x00@example.org", "a@example.org\nBcc: b@example.org"]
)
def test_malformed_address_is_rejected(client, email):
    response = register_account(client, email=email)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_password_with_a_lone_surrogate_is_rejected(client):
    response = client.post(
        "/auth/register",
        content=rb'{"email": "a@example.org", "password": "lindenhonig\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422


def test_response_does_not_reveal_an_existing_address(client):
    first_response = register_account(client)

    second_response = register_account(client)

    assert second_response.status_code == first_response.status_code
    assert second_response.content == first_response.content


def test_second_registration_keeps_the_password(client):
    register_account(client)

    register_account(client, password=NEW_PASSWORD)

    assert log_in(client).status_code == 200
    assert log_in(client, password=NEW_PASSWORD).status_code == 401


def test_second_registration_notifies_the_address(client, receive_mails):
    register_account(client)
    receive_mails()

    register_account(client)

    assert [mail.content.subject for mail in receive_mails()] == ["Du hast schon ein Konto"]


def test_concurrent_registrations_create_one_user(client, session):
    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(register_account, [client] * 5))

    assert [response.status_code for response in responses] == [201] * 5
    assert session.exec(select(User.email)).all() == [EMAIL]


def test_login_answers_unknown_address_and_wrong_password_alike(client):
    register_account(client)

    wrong_password = log_in(client, password=NEW_PASSWORD)
    unknown_address = log_in(client, email="unknown@example.org")

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()
