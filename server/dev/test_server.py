"""The real API on a temporary database, for the tests of the app and the console.

Usage: python -m dev.test_server --port N [--second-factor] [--sample-data]
    [--console-directory DIRECTORY]
"""

import asyncio
import logging
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
import uvicorn
from fastapi import FastAPI
from limits import RateLimitItem

from dev import test_routes
from dev.app import create_development_app
from dev.environment import ROOT_DIRECTORY, create_gateways, create_settings
from dev.inbox import MemoryInbox
from dev.sample_data import seed_sample_data
from dev.storage import DirectoryStorage
from dev.task_queue import InProcessTaskQueue
from dev.temporary_database import create_temporary_database
from kiem.context import Resources, open_context
from kiem.logs import configure_logging
from kiem.services.messages.delivery import deliver_due_messages

HOST = "127.0.0.1"
CONSOLE_DIRECTORY = ROOT_DIRECTORY / "console" / "dist"


class UnlimitedRateLimiter:
    """All tests share one network address, so real limits would make them disturb each other."""

    async def count_request(self, limit: RateLimitItem, key: str) -> int | None:
        return None

    async def clear_count(self, limit: RateLimitItem, key: str) -> None:
        return None


def run_test_server(
    port: int = 8000,
    second_factor: bool = False,
    sample_data: bool = False,
    console_directory: Path = CONSOLE_DIRECTORY,
) -> None:
    configure_logging(logging.WARNING)
    # Uvicorn raises the signal again after its shutdown; the default action would skip the drop.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with create_temporary_database() as database_url, TemporaryDirectory() as directory:
        settings = create_settings(database_url, f"http://{HOST}:{port}")
        settings.second_factor_enabled = second_factor
        settings.console_directory = console_directory if console_directory.is_dir() else None
        inbox = MemoryInbox()
        storage = DirectoryStorage(Path(directory), settings.public_url)
        task_queue = InProcessTaskQueue()
        gateways = create_gateways(inbox, storage, task_queue, UnlimitedRateLimiter())
        app = create_development_app(settings, gateways, inbox, storage)
        app.include_router(test_routes.router)
        asyncio.run(_serve(app, port, task_queue, sample_data=sample_data))


async def _serve(
    app: FastAPI, port: int, task_queue: InProcessTaskQueue, *, sample_data: bool
) -> None:
    resources: Resources = app.state.resources
    if sample_data:
        async with open_context(resources) as context:
            await seed_sample_data(context)
    config = uvicorn.Config(
        app, host=HOST, port=port, log_level="warning", timeout_graceful_shutdown=2
    )
    async with asyncio.TaskGroup() as tasks:
        delivery = tasks.create_task(_deliver_on_trigger(resources, task_queue))
        await uvicorn.Server(config).serve()
        delivery.cancel()


async def _deliver_on_trigger(resources: Resources, task_queue: InProcessTaskQueue) -> None:
    while True:
        await task_queue.wait_for_trigger()
        async with open_context(resources) as context:
            await deliver_due_messages(context)


if __name__ == "__main__":
    typer.run(run_test_server)
