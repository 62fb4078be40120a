"""Events between processes, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable

import psycopg
from sqlalchemy import func
from sqlmodel import Session, select

logger = logging.getLogger(__name__)

CHANNEL = "trachtblick_events"
RECONNECT_DELAY_SECONDS = 1

# Receives an event's payload, or None after a (re)connect, when events may have been missed.
EventHandler = Callable[[str | None], None]


def publish_event(session: Session, topic: str, payload: str = "") -> None:
    """Send an event to every API process when the transaction of `session` commits."""
    session.exec(select(func.pg_notify(CHANNEL, f"{topic}:{payload}")))


class EventListener:
    """Calls the subscribed handlers on the event loop, using one database connection."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._handlers: defaultdict[str, list[EventHandler]] = defaultdict(list)

    def subscribe(self, topic: str, handler: EventHandler) -> None:
        self._handlers[topic].append(handler)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_events()
            except psycopg.OperationalError:
                logger.warning("Event connection lost; retrying in %d s", RECONNECT_DELAY_SECONDS)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            for topic in self._handlers:
                self._dispatch_event(topic, None)
            async for notification in connection.notifies():
                topic, _, payload = notification.payload.partition(":")
                self._dispatch_event(topic, payload)

    def _dispatch_event(self, topic: str, payload: str | None) -> None:
        for handler in self._handlers[topic]:
            handler(payload)
