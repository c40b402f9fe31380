"""The route table. It needs no settings, so `python -m kiem.routes.api` can print the OpenAPI."""

import json
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from starlette.types import Lifespan

from kiem.routes.auth import invites, sign_in
from kiem.routes.client import devices, feedback, me
from kiem.routes.client import dossiers as client_dossiers
from kiem.routes.client import media as client_media
from kiem.routes.public import app_links, health, live, pages
from kiem.routes.staff import (
    access_log,
    appointments,
    documents,
    dossiers,
    media,
    members,
    practice,
    scans,
)
from kiem.schemas.base import ErrorResponse

# Requests are matched in this order, so the app's sync routes come first.
ROUTERS = [
    client_dossiers.router,
    client_media.router,
    health.router,
    sign_in.router,
    invites.router,
    me.router,
    devices.router,
    feedback.router,
    members.router,
    practice.router,
    dossiers.router,
    appointments.router,
    scans.router,
    documents.router,
    media.router,
    access_log.router,
    live.router,
    app_links.router,
    pages.router,
]
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The server could not complete the request."},
}


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Kiem",
        version=version("kiem"),
        lifespan=lifespan,
        openapi_url=None,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Telemetry would record URLs and exception messages, which can hold personal data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
