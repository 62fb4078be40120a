"""A per-process cache of compressed responses that depend only on the published weather."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Hashable
from typing import NamedTuple

from fastapi import Request, Response
from pydantic_core import to_json
from sqlmodel import Session

from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.core.context import AppContext, get_app_context
from trachtblick.core.schemas import ApiModel
from trachtblick.grid.freshness import OBSERVATION_DEADLINE
from trachtblick.grid.publication import PUBLICATION_TOPIC

MAX_ENTRY_COUNT = 256
# Larger bodies use gzip level 5, which takes half the time of 6 and adds 1 to 6%.
MAX_LEVEL_6_BYTES = 256_000

# Returns a model or its JSON.
BodyBuilder = Callable[[Session], ApiModel | bytes]


class CompressedBody(NamedTuple):
    content: bytes
    etag: str


def compress_body(body: ApiModel | bytes) -> CompressedBody:
    content = body if isinstance(body, bytes) else to_json(body, by_alias=True)
    # Weak, because it stands for the compressed and the uncompressed representation.
    etag = f'W/"{hashlib.sha256(content).hexdigest()[:32]}"'
    gzip_level = 6 if len(content) <= MAX_LEVEL_6_BYTES else 5
    return CompressedBody(gzip.compress(content, gzip_level), etag)


class ResponseCache:
    """Keeps the most recently used bodies until the next publication.

    An entry is the task that builds the body. Concurrent requests share it, and a publication
    discards it even while it runs, so a body of the previous data is never kept.
    """

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._tasks: OrderedDict[Hashable, asyncio.Task[CompressedBody]] = OrderedDict()
        context.events.subscribe(PUBLICATION_TOPIC, lambda _: self._tasks.clear())

    async def get_body(self, key: Hashable, build_body: BodyBuilder) -> CompressedBody:
        if key not in self._tasks:
            self._tasks[key] = asyncio.create_task(self._build_entry(key, build_body))
            if len(self._tasks) > MAX_ENTRY_COUNT:
                self._tasks.popitem(last=False)
        self._tasks.move_to_end(key)
        return await asyncio.shield(self._tasks[key])

    async def _build_entry(self, key: Hashable, build_body: BodyBuilder) -> CompressedBody:
        try:
            return await self._context.run_in_session(
                lambda session: compress_body(build_body(session))
            )
        except Exception:
            self._tasks.pop(key, None)
            raise


async def get_cached_response(request: Request, key: Hashable, build_body: BodyBuilder) -> Response:
    """Respond with the body cached for `key`, today's date and the current staleness deadline."""
    context = get_app_context(request)
    now = context.clock.get_now().astimezone(LOCAL_TIME_ZONE)
    dated_key = (key, now.date(), now.time() >= OBSERVATION_DEADLINE)
    body = await context.get_singleton(ResponseCache).get_body(dated_key, build_body)

    headers = {"ETag": body.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(body.content), 200, headers, "application/json")
    return Response(body.content, 200, headers | {"Content-Encoding": "gzip"}, "application/json")
