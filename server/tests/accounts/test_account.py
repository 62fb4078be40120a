from tests.accounts.factories import create_auth_headers, create_user


def test_update_changes_only_the_given_field(app, client, session):
    headers = create_auth_headers(app, create_user(session, default_channel="push"))

    client.patch("/account", json={"locale": "en"}, headers=headers)

    account = client.get("/account", headers=headers).json()
    assert (account["locale"], account["defaultChannel"]) == ("en", "push")


def test_update_cannot_mark_the_address_as_verified(app, client, session):
    headers = create_auth_headers(app, create_user(session))

    response = client.patch("/account", json={"emailVerified": True}, headers=headers)

    assert response.json()["emailVerified"] is False


def test_unverified_user_cannot_choose_the_email_channel(app, client, session):
    headers = create_auth_headers(app, create_user(session))

    response = client.patch("/account", json={"defaultChannel": "email"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "email_not_verified")


def test_verified_user_can_choose_the_email_channel(app, client, session):
    headers = create_auth_headers(app, create_user(session, email_verified=True))

    response = client.patch("/account", json={"defaultChannel": "email"}, headers=headers)

    assert response.json()["defaultChannel"] == "email"
