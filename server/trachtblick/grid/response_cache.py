"""A per-process cache of compressed responses that depend only on the published weather."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Hashable
from typing import NamedTuple

from fastapi import Request, Response
from sqlmodel import Session

from trachtblick.core.clock import get_today
from trachtblick.core.context import AppContext, get_app_context
from trachtblick.core.schemas import ApiModel
from trachtblick.grid.freshness import get_due_date
from trachtblick.grid.publication import PUBLICATION_TOPIC

MAX_ENTRY_COUNT = 256
GZIP_LEVEL = 6

BodyBuilder = Callable[[Session], ApiModel]


class CompressedBody(NamedTuple):
    content: bytes
    etag: str


def compress_body(body: ApiModel) -> CompressedBody:
    content = body.model_dump_json(by_alias=True).encode()
    # Weak, because it stands for the compressed and the uncompressed representation.
    etag = f'W/"{hashlib.sha256(content).hexdigest()[:32]}"'
    return CompressedBody(gzip.compress(content, GZIP_LEVEL), etag)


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
    dated_key = (key, get_today(context.clock), get_due_date(context.clock.get_now()))
    body = await context.get_singleton(ResponseCache).get_body(dated_key, build_body)

    headers = {"ETag": body.etag, "Cache-Control": "private, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return Response(gzip.decompress(body.content), 200, headers, "application/json")
    return Response(body.content, 200, headers | {"Content-Encoding": "gzip"}, "application/json")
