import pytest

from tests.accounts.factories import create_auth_headers, create_user


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def headers(app, user):
    return create_auth_headers(app, user)


@pytest.fixture
def ask_question(client, headers):
    def ask_question(question="Wann blüht der Raps?", headers=headers):
        return client.post("/assistant", json={"question": question}, headers=headers)

    return ask_question


@pytest.fixture
def get_conversation(client, headers):
    return lambda headers=headers: client.get("/assistant", headers=headers).json()
