"""Builds the API. Production runs `uvicorn --factory kiem.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from kiem.context import Resources
from kiem.database import Database
from kiem.gateways import Gateways
from kiem.gateways.production import create_production_gateways
from kiem.http.body_limit import BodyLimitMiddleware
from kiem.http.error_handlers import add_error_handlers
from kiem.http.request_log import RequestLogMiddleware
from kiem.http.security_headers import SecurityHeadersMiddleware
from kiem.logs import configure_logging, forward_library_logs
from kiem.routes.api import create_api
from kiem.services.live import LiveHub
from kiem.services.messages.delivery import deliver_due_messages
from kiem.settings import ProductionSettings, Settings
from kiem.tasks.runner import create_job_runner

GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    resources = Resources(settings, gateways, Database(settings))
    live_hub = LiveHub(resources)

    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
        async with live_hub.run():
            yield
        await resources.database.close()

    app = create_api(lifespan=manage_resources)
    app.state.resources = resources
    app.state.live_hub = live_hub
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, settings=settings)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, media_origin=settings.s3_public_url)
    app.mount("/static", StaticFiles(packages=[("kiem", "static")]))
    if settings.console_directory is not None:
        app.frontend("/console", directory=settings.console_directory, fallback="index.html")
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    run_job = create_job_runner(
        lambda: Resources(settings, create_production_gateways(settings), Database(settings))
    )
    # Without Redis no worker gets a task, so this process delivers the outbox instead.
    gateways = create_production_gateways(settings, lambda: run_job(deliver_due_messages))
    app = create_app(settings, gateways)
    # Last, so that a configuration error is still printed with its message.
    forward_library_logs()
    _tune_garbage_collector()
    return app


def _tune_garbage_collector() -> None:
    """A full collection pauses all requests, and by default it rescans every start-up object."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
