"""The API of `npm run dev`.

It listens on loopback. With PUBLIC_URL set to this computer's LAN address, such as
http://192.168.1.20:8000, it listens on all interfaces and puts that address in its links.
"""

import logging
from pathlib import Path
from urllib.parse import urlsplit

import uvicorn
from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from dev.app import create_development_app
from dev.environment import CONSOLE_URL, DevelopmentEnvironment
from kiem.logs import configure_logging

DEFAULT_PORT = 8000
LOOPBACK_HOSTS = ("127.0.0.1", "localhost")
ALL_INTERFACES = "0.0.0.0"  # noqa: S104 - only when PUBLIC_URL asks for it
SERVER_DIRECTORY = Path(__file__).parent.parent


def create_api_app() -> FastAPI:
    configure_logging(logging.WARNING)
    environment = DevelopmentEnvironment()
    app = create_development_app(
        environment.settings, environment.gateways, environment.inbox, environment.storage
    )

    @app.get("/console/{path:path}", include_in_schema=False)
    def redirect_to_console(path: str) -> RedirectResponse:
        """Mailed links point to the API, but Vite serves the console during development."""
        return RedirectResponse(CONSOLE_URL + path)

    return app


def run_api() -> None:
    public_url = urlsplit(DevelopmentEnvironment().settings.public_url)
    uvicorn.run(
        "dev.api:create_api_app",
        factory=True,
        host="127.0.0.1" if public_url.hostname in LOOPBACK_HOSTS else ALL_INTERFACES,
        port=public_url.port or DEFAULT_PORT,
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / "kiem"), str(SERVER_DIRECTORY / "dev")],
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    run_api()
