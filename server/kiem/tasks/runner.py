"""Runs async jobs from synchronous code: a Celery task, or a background thread of the API."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import cache

from kiem.context import Context, Resources, open_context

Job = Callable[[Context], Awaitable[object]]


def create_job_runner(create_resources: Callable[[], Resources]) -> Callable[[Job], None]:
    """Return a function that runs a job in one transaction. It is not thread-safe."""

    # Pooled connections belong to one process and one event loop: both are made on first use.
    @cache
    def get_runtime() -> tuple[asyncio.Runner, Resources]:
        return asyncio.Runner(), create_resources()

    def run_job(job: Job) -> None:
        runner, resources = get_runtime()
        runner.run(_run_in_context(resources, job))

    return run_job


async def _run_in_context(resources: Resources, job: Job) -> None:
    async with open_context(resources) as context:
        await job(context)
