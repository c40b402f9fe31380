"""Runs the API on a real port, since the in-process HTTP client cannot open a WebSocket."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack, asynccontextmanager

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dev.inbox import MemoryInbox
from kiem.main import create_app
from tests.conftest import create_test_gateways

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_app(app):
    """Yield the host and port on which `app` listens."""
    config = uvicorn.Config(app, lifespan="on", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{port}"
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def serve_api(settings, gateways):
    """Yield the URL of /live on a new app with its own listener, like one server worker."""
    async with serve_app(create_app(settings, gateways)) as address:
        yield f"ws://{address}/live"


async def receive_event(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def receive_close_code(websocket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await websocket.wait_closed()
    return websocket.close_code


@pytest.fixture(scope="module")
async def live_url(base_settings, storage):
    async with serve_api(base_settings, create_test_gateways(MemoryInbox(), storage)) as url:
        yield url


@pytest.fixture
async def open_socket(live_url):
    """Connect, and send the token of `headers` as the first message."""
    async with AsyncExitStack() as stack:

        async def open_authenticated_socket(headers=None, url=live_url):
            websocket = await stack.enter_async_context(connect(url, proxy=None))
            if headers:
                access_token = headers["Authorization"].removeprefix("Bearer ")
                await websocket.send(json.dumps({"accessToken": access_token}))
            return websocket

        yield open_authenticated_socket
