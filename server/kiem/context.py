"""What a service needs to do one unit of work: a request, a task or a command."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from kiem.database import Database
from kiem.gateways import Gateways
from kiem.settings import Settings


@dataclass(frozen=True)
class Resources:
    """Objects that live as long as the process."""

    settings: Settings
    gateways: Gateways
    database: Database


@dataclass
class Context:
    settings: Settings
    gateways: Gateways
    database: Database
    db: AsyncSession
    network_address: str | None
    has_queued_messages: bool = False


@asynccontextmanager
async def open_context(
    resources: Resources, network_address: str | None = None
) -> AsyncIterator[Context]:
    """Run one transaction: commit on success, then ask for delivery of its queued messages."""
    async with resources.database.create_session() as db:
        context = Context(
            resources.settings, resources.gateways, resources.database, db, network_address
        )
        yield context
        await db.commit()
    if context.has_queued_messages:
        resources.gateways.task_queue.trigger_delivery()


async def release_connection(context: Context) -> None:
    """Commit, so that the slow work that follows holds no pooled connection or row lock."""
    await context.db.commit()
