"""The objects that all requests of one API process share."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Any, TypeVar, cast

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from trachtblick.core.clock import Clock
from trachtblick.core.database import POOL_SIZE, create_database_engine, open_session
from trachtblick.core.events import EventListener
from trachtblick.core.settings import Settings

T = TypeVar("T")


class AppContext:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self.events = EventListener(settings.database_url)
        self._session_limiter = asyncio.Semaphore(POOL_SIZE)
        self._singletons: dict[Callable[[AppContext], Any], Any] = {}

    def get_singleton(self, factory: Callable[["AppContext"], T]) -> T:
        """Return this process's one result of `factory`, such as a cache, created on first use."""
        if factory not in self._singletons:
            self._singletons[factory] = factory(self)
        return cast(T, self._singletons[factory])

    @asynccontextmanager
    async def acquire_session(self) -> AsyncIterator[Session]:
        """Wait on the event loop for a free connection.

        Waiting in the thread pool instead would leave no thread for requests with a connection.
        """
        async with self._session_limiter:
            session = open_session(self.engine)
            try:
                yield session
            finally:
                # Only a rollback blocks.
                if session.in_transaction():
                    await run_in_threadpool(session.close)
                else:
                    session.close()

    async def run_in_session(self, operation: Callable[[Session], T]) -> T:
        """Run `operation` in a thread, with a session that is closed directly afterwards."""

        def run_and_close(session: Session) -> T:
            with session:
                return operation(session)

        async with self.acquire_session() as session:
            return await run_in_threadpool(run_and_close, session)


def get_app_context(request: Request) -> AppContext:
    return cast(AppContext, request.app.state.context)
