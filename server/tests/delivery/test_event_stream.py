"""The test client buffers responses, so a second API replica serves the stream on loopback."""

import socket
from contextlib import contextmanager
from threading import Thread

import httpx
import pytest
import uvicorn

from tests.accounts.factories import create_user
from tests.alerts.factories import create_notification, create_rule, publish_gts
from tests.waiting import wait_until
from trachtblick.accounts.revocation import commit_revocation
from trachtblick.alerts.evaluation import evaluate_alerts
from trachtblick.alerts.events import UserEvent, publish_user_event
from trachtblick.api import create_app


@pytest.fixture
def replica(settings, clock):
    return create_app(settings, clock)


@contextmanager
def serve_app(app):
    """Provide the URL of `app` once it listens for database events."""
    connect_events = []
    app.state.context.events.subscribe("test", connect_events.append)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: connect_events)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


@pytest.fixture
def event_names(replica, headers):
    """The names of the events that follow the two initial ones."""
    with (
        serve_app(replica) as url,
        httpx.stream(
            "GET", f"{url}/events", headers=headers, timeout=20, trust_env=False
        ) as stream,
    ):
        lines = stream.iter_lines()
        names = (line.removeprefix("event: ") for line in lines if line.startswith("event: "))
        assert [next(names), next(names)] == ["inbox", "push"]
        yield names


def test_evaluation_sends_inbox_event(engine, session, clock, apiary, event_names):
    create_rule(session, apiary)
    publish_gts(session, clock, 133)

    evaluate_alerts(engine, clock)

    assert next(event_names) == "inbox"


def test_dispatch_sends_push_event(client, session, apiary, headers, run_dispatch, event_names):
    client.put("/devices/phone-0123456789abcdef", json={"platform": "ios"}, headers=headers)
    create_notification(session, apiary, channels=["push"])

    run_dispatch()

    assert "push" in event_names


def test_change_on_another_replica_sends_inbox_event(client, headers, event_names):
    client.post("/inbox/read", headers=headers)

    assert next(event_names) == "inbox"


def test_stream_omits_other_users_events(session, user, event_names):
    publish_user_event(session, UserEvent.INBOX, [create_user(session).id])
    publish_user_event(session, UserEvent.PUSH, [user.id])
    session.commit()

    assert next(event_names) == "push"


def test_revocation_ends_the_stream(app, session, user, event_names):
    commit_revocation(session, app.state.context, user.id)

    assert list(event_names) == []


def test_stream_holds_no_database_connection(replica, event_names):
    assert replica.state.context.engine.pool.checkedout() == 0
