import pytest

from tests.accounts.factories import create_auth_headers, create_user
from tests.apiaries.factories import create_apiary


@pytest.fixture
def user(session):
    return create_user(session, email_verified=True)


@pytest.fixture
def apiary(session, user):
    return create_apiary(session, user)


@pytest.fixture
def headers(app, user):
    return create_auth_headers(app, user)
