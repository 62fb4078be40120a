import pytest

from tests.waiting import wait_until
from trachtblick.core.events import publish_event


@pytest.fixture
def payloads(app):
    received = []
    app.state.context.events.subscribe("topic", received.append)
    return received


def test_committed_event_reaches_subscriber(payloads, client, session):
    wait_until(lambda: payloads)

    publish_event(session, "topic", "a:b")
    session.commit()

    wait_until(lambda: len(payloads) == 2)
    assert payloads == [None, "a:b"]
