from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.inbox import Inbox
from dev.inbox_routes import create_inbox_router
from dev.storage import DirectoryStorage, create_storage_router
from kiem.gateways import Gateways
from kiem.main import create_app
from kiem.settings import Settings

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:\d+)?"


def create_development_app(
    settings: Settings, gateways: Gateways, inbox: Inbox, storage: DirectoryStorage
) -> FastAPI:
    """Return the real API, plus the stand-ins' routes and CORS for the browser preview."""
    app = create_app(settings, gateways)
    app.include_router(create_inbox_router(inbox))
    app.include_router(create_storage_router(storage))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app
