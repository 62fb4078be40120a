import asyncio
import gzip
from threading import Event

import pytest

from tests.waiting import wait_until
from trachtblick.core.events import publish_event
from trachtblick.core.schemas import ApiModel
from trachtblick.grid.publication import PUBLICATION_TOPIC
from trachtblick.grid.response_cache import MAX_ENTRY_COUNT, ResponseCache


class VersionBody(ApiModel):
    version: int


@pytest.fixture
def cache(app):
    return ResponseCache(app.state.context)


def read_body(client, cache, key, version):
    body = client.portal.call(cache.get_body, key, lambda _: VersionBody(version=version))
    return VersionBody.model_validate_json(gzip.decompress(body.content))


def test_concurrent_requests_share_one_build(client, cache):
    sessions = []

    def build_body(session):
        sessions.append(session)
        return VersionBody(version=1)

    async def request_concurrently():
        await asyncio.gather(*(cache.get_body("key", build_body) for _ in range(20)))

    client.portal.call(request_concurrently)

    assert len(sessions) == 1


def test_failed_build_is_not_cached(client, cache):
    def raise_error(_):
        raise ConnectionError

    with pytest.raises(ConnectionError):
        client.portal.call(cache.get_body, "key", raise_error)

    assert read_body(client, cache, "key", version=2).version == 2


def test_least_recently_used_entry_is_evicted(client, cache):
    for key in range(MAX_ENTRY_COUNT + 1):
        read_body(client, cache, key, version=1)

    assert read_body(client, cache, 0, version=2).version == 2


def test_body_whose_build_overlaps_a_publication_is_not_kept(app, client, cache, session):
    is_building, is_published = Event(), Event()

    def build_slowly(_):
        is_building.set()
        is_published.wait(timeout=10)
        return VersionBody(version=1)

    pending_body = client.portal.start_task_soon(cache.get_body, "key", build_slowly)
    wait_until(is_building.is_set)
    app.state.context.events.subscribe(PUBLICATION_TOPIC, lambda _: is_published.set())

    publish_event(session, PUBLICATION_TOPIC)
    session.commit()
    pending_body.result()

    assert read_body(client, cache, "key", version=2).version == 2
