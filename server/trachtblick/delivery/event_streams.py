"""The server-sent event streams that are open on this API process."""

from asyncio import Queue
from collections.abc import AsyncIterator
from functools import partial
from uuid import UUID

import anyio
from sse_starlette import EventSourceResponse, ServerSentEvent

from trachtblick.accounts.revocation import REVOCATION_TOPIC
from trachtblick.alerts.events import UserEvent
from trachtblick.core.context import AppContext

# None ends the stream.
EventQueue = Queue[UserEvent | None]


class EventStreams:
    """Forwards database events to streams. An event has no content; the client refetches."""

    def __init__(self, context: AppContext) -> None:
        self._queues_by_user_id: dict[str, set[EventQueue]] = {}
        for event in UserEvent:
            context.events.subscribe(event, partial(self._forward_event, event))
        context.events.subscribe(REVOCATION_TOPIC, partial(self._forward_event, None))

    def create_response(self, user_id: UUID) -> EventSourceResponse:
        queue = EventQueue()
        shutdown_event = anyio.Event()

        async def end_stream_on_shutdown() -> None:
            await shutdown_event.wait()
            queue.put_nowait(None)

        return EventSourceResponse(
            self._stream_events(user_id, queue),
            data_sender_callable=end_stream_on_shutdown,
            shutdown_event=shutdown_event,
            shutdown_grace_period=1,
        )

    async def _stream_events(
        self, user_id: UUID, queue: EventQueue
    ) -> AsyncIterator[ServerSentEvent]:
        """Yield every kind of event once, for what the client missed, and then the live events."""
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
