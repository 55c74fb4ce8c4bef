import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from esen.config import Settings
from esen.gateways.container import Gateways
from esen.jobs.scheduler import run_scheduler
from esen.realtime.hub import SocketHub
from esen.realtime.listener import listen_for_broadcasts
from esen.routes import (
    appointments,
    areas,
    articles,
    attachments,
    auth,
    booking,
    calendar,
    centres,
    health_records,
    inbox,
    matching,
    me,
    notifications,
    own_centre,
    privacy,
    readiness,
    reports,
    requests,
    socket,
    threads,
)
from esen.routes.body_limit import BodyLimitMiddleware
from esen.routes.error_handlers import register_error_handlers
from esen.routes.openapi import EsenApi
from esen.routes.request_log import RequestLogMiddleware
from esen.schemas.base import ErrorResponse
from esen.services.runtime import Runtime

STARTUP_TIMEOUT_SECONDS = 15

ROUTERS = (
    appointments.router,
    areas.router,
    articles.router,
    attachments.router,
    auth.router,
    booking.router,
    calendar.router,
    centres.router,
    health_records.router,
    inbox.router,
    matching.router,
    me.router,
    notifications.router,
    own_centre.router,
    privacy.router,
    readiness.router,
    requests.router,
    reports.router,
    socket.router,
    threads.router,
)


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = EsenApi(
        title="Esen API",
        version=version("esen"),
        lifespan=_run_background_services,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        docs=None,
    )
    app.state.runtime = Runtime(settings, gateways)
    app.state.hub = SocketHub()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _run_background_services(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    hub: SocketHub = app.state.hub
    listener = asyncio.create_task(listen_for_broadcasts(runtime.settings.database_url, hub))
    try:
        await asyncio.wait_for(hub.is_listening.wait(), STARTUP_TIMEOUT_SECONDS)
        runtime.gateways.matcher.start()
        async with run_scheduler(runtime):
            yield
    finally:
        listener.cancel()
        await runtime.gateways.matcher.close()
        await runtime.close()
