import pytest

from tests.accounts.factories import create_user
from trachtblick.delivery.dispatch import dispatch_alerts
from trachtblick.delivery.push_gateway import QueuePushGateway


@pytest.fixture
def user(session):
    return create_user(session, email="imker@example.org", email_verified=True)


@pytest.fixture
def push_gateway():
    return QueuePushGateway()


@pytest.fixture
def run_dispatch(engine, push_gateway, settings, clock):
    return lambda: dispatch_alerts(engine, push_gateway, settings, clock)
