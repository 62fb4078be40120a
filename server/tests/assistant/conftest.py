import pytest


@pytest.fixture
def ask_question(client, headers):
    def post_question(question="Wann blüht der Raps?", headers=headers):
        return client.post("/assistant", json={"question": question}, headers=headers)

    return post_question


@pytest.fixture
def get_conversation(client, headers):
    return lambda headers=headers: client.get("/assistant", headers=headers).json()
