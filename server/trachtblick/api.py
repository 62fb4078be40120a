"""The FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from trachtblick.accounts.router import router as accounts_router
from trachtblick.alerts.router import router as alerts_router
from trachtblick.apiaries.router import router as apiaries_router
from trachtblick.assistant.language_model import LanguageModel
from trachtblick.assistant.router import router as assistant_router
from trachtblick.core.body_limit import BodyLimitMiddleware
from trachtblick.core.clock import Clock
from trachtblick.core.context import AppContext
from trachtblick.core.errors import register_error_handlers
from trachtblick.core.schemas import ErrorResponse
from trachtblick.core.settings import Settings
from trachtblick.delivery.push_gateway import PushGateway, QueuePushGateway
from trachtblick.delivery.router import router as delivery_router
from trachtblick.demo.router import router as demo_router
from trachtblick.feedback.router import router as feedback_router
from trachtblick.grid.router import router as grid_router
from trachtblick.health.router import router as health_router
from trachtblick.phenology.router import router as phenology_router
from trachtblick.privacy.router import router as privacy_router

ROUTERS = (
    grid_router,
    phenology_router,
    accounts_router,
    demo_router,
    apiaries_router,
    alerts_router,
    delivery_router,
    assistant_router,
    feedback_router,
    privacy_router,
    health_router,
)


def create_app(
    settings: Settings,
    clock: Clock,
    language_model: LanguageModel | None = None,
    push_gateway: PushGateway | None = None,
) -> FastAPI:
    context = AppContext(settings, clock)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(context.events.listen_forever())
        yield
        listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await listener_task
        context.engine.dispose()

    app = FastAPI(
        title="Trachtblick",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = context
    app.state.language_model = language_model
    app.state.push_gateway = push_gateway or QueuePushGateway()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        GZipMiddleware, compresslevel=1, exclude_content_types=("text/event-stream",)
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
