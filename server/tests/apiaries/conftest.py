import pytest

from tests.accounts.factories import create_auth_headers


@pytest.fixture
def client(client, app, user):
    """A client that is signed in as `user`."""
    client.headers.update(create_auth_headers(app, user))
    return client
