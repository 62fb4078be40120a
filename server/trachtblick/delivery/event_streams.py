"""The server-sent event streams that are open on this API process."""

from asyncio import Queue
from collections.abc import AsyncIterator
from functools import partial
from uuid import UUID

from sse_starlette import ServerSentEvent

from trachtblick.accounts.revocation import REVOCATION_TOPIC
from trachtblick.alerts.events import UserEvent
from trachtblick.core.context import AppContext


class EventStreams:
    """Forwards database events to streams. An event has no content; the client refetches."""

    def __init__(self, context: AppContext) -> None:
        # None in a queue ends its stream.
        self._queues_by_user_id: dict[str, set[Queue[UserEvent | None]]] = {}
        for event in UserEvent:
            context.events.subscribe(event, partial(self._forward_event, event))
        context.events.subscribe(REVOCATION_TOPIC, partial(self._forward_event, None))

    async def stream_events(self, user_id: UUID) -> AsyncIterator[ServerSentEvent]:
        """Yield every kind of event once, for what the client missed, and then the live events."""
        queue: Queue[UserEvent | None] = Queue()
        for initial_event in UserEvent:
            queue.put_nowait(initial_event)
        queues = self._queues_by_user_id.setdefault(str(user_id), set())
        queues.add(queue)
        try:
            while event := await queue.get():
                yield ServerSentEvent("{}", event=event)
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[str(user_id)]

    def _forward_event(self, event: UserEvent | None, payload: str | None) -> None:
        """Queue `event` for the users in `payload`, or for all after a database reconnect."""
        user_ids = self._queues_by_user_id if payload is None else payload.split(",")
        for user_id in user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                queue.put_nowait(event)
