import pytest

from trachtblick.core.body_limit import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "wrap_content", [bytes, lambda body: iter([body])], ids=["sized", "chunked"]
)
def test_oversized_body_gets_413(client, wrap_content):
    content = wrap_content(b" " * (MAX_BODY_BYTES + 1))

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "The request body exceeds 262144 bytes.",
    }


def test_body_at_the_limit_is_read(client):
    content = b'{"email": "a@example.org", "password": "wrong password"}'.ljust(MAX_BODY_BYTES)

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 401
