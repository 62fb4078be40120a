"""FastAPI dependencies. They are `async` because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from datetime import date, datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel import Session

from trachtblick.core.clock import get_today
from trachtblick.core.context import AppContext, get_app_context


async def provide_context(request: Request) -> AppContext:
    return get_app_context(request)


async def provide_session(request: Request) -> AsyncIterator[Session]:
    async with get_app_context(request).acquire_session() as session:
        yield session


async def provide_now(request: Request) -> datetime:
    return get_app_context(request).clock.get_now()


async def provide_today(request: Request) -> date:
    return get_today(get_app_context(request).clock)


ContextDependency = Annotated[AppContext, Depends(provide_context)]
SessionDependency = Annotated[Session, Depends(provide_session, scope="function")]
NowDependency = Annotated[datetime, Depends(provide_now)]
TodayDependency = Annotated[date, Depends(provide_today)]
