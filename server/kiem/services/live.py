"""Live updates. An event names only a user, and reaches every worker through PostgreSQL NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy import ARRAY, Text, Uuid, any_, cast, func, literal, select
from sqlalchemy.exc import SQLAlchemyError

from kiem.access.sessions import IS_SESSION_ACTIVE
from kiem.context import Context, Resources
from kiem.database import CONNECT_TIMEOUT_SECONDS
from kiem.models.dossier import Dossier
from kiem.models.user import UserSession
from kiem.tokens import AccessClaims

SYNC_CHANNEL = "kiem_sync"
SESSIONS_ENDED_CHANNEL = "kiem_sessions_ended"
SESSION_CHECK_INTERVAL_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1
DATABASE_ERRORS = (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, SQLAlchemyError)

logger = structlog.get_logger()


async def notify_client(context: Context, user_id: UUID) -> None:
    """Tell the user's open apps to sync, once the context's transaction commits."""
    await context.db.execute(select(func.pg_notify(SYNC_CHANNEL, str(user_id))))


async def notify_practice_clients(context: Context, practice_id: UUID) -> None:
    """Like `notify_client`, for each client who sees a dossier of the practice."""
    await context.db.execute(
        select(func.pg_notify(SYNC_CHANNEL, cast(Dossier.client_user_id, Text))).where(
            Dossier.practice_id == practice_id, Dossier.visible, Dossier.client_user_id.is_not(None)
        )
    )


async def notify_sessions_ended(context: Context, user_id: UUID) -> None:
    """Close the sockets of the user's ended sessions, once the context's transaction commits."""
    await context.db.execute(select(func.pg_notify(SESSIONS_ENDED_CHANNEL, str(user_id))))


@dataclass(eq=False)
class Subscription:
    """One socket's pending event. It is a flag, so a slow socket accumulates nothing."""

    session_id: UUID
    has_session_ended: bool = False
    event: asyncio.Event = field(default_factory=asyncio.Event)


class LiveHub:
    """Serves all sockets of one process from one database connection."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._subscriptions_by_user: dict[str, set[Subscription]] = {}
        self._check_requested = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(self._listen_with_reconnect())
            yield
            listener.cancel()

    @contextmanager
    def subscribe(self, claims: AccessClaims) -> Iterator[Subscription]:
        user_id = str(claims.user_id)
        subscription = Subscription(claims.session_id)
        subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except DATABASE_ERRORS as error:
                logger.warning("live_listener_disconnected", error_type=type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await asyncpg.connect(
            self._resources.settings.database_url.get_secret_value(),
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": "kiem-live"},
        )
        try:
            connection.add_termination_listener(lambda _: self._check_requested.set())
            await connection.add_listener(SYNC_CHANNEL, self._handle_notification)
            await connection.add_listener(SESSIONS_ENDED_CHANNEL, self._handle_notification)
            # Notifications sent while there was no connection are lost, so every app syncs once.
            for subscription in self._list_subscriptions():
                subscription.event.set()
            while True:
                self._check_requested.clear()
                # Raises on a connection that was closed, or dropped without notice.
                await connection.execute("SELECT 1")
                await self._mark_ended_sessions()
                with suppress(TimeoutError):
                    async with asyncio.timeout(SESSION_CHECK_INTERVAL_SECONDS):
                        await self._check_requested.wait()
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, channel: str, user_id: object
    ) -> None:
        for subscription in self._subscriptions_by_user.get(str(user_id), ()):
            if channel == SYNC_CHANNEL:
                subscription.event.set()
            else:
                self._check_requested.set()

    async def _mark_ended_sessions(self) -> None:
        subscriptions = self._list_subscriptions()
        if not subscriptions:
            return
        session_ids = literal([item.session_id for item in subscriptions], ARRAY(Uuid))
        statement = select(UserSession.id).where(
            UserSession.id == any_(session_ids), IS_SESSION_ACTIVE
        )
        async with self._resources.database.create_session() as db:
            active_ids = set(await db.scalars(statement))
        for subscription in subscriptions:
            if subscription.session_id not in active_ids:
                subscription.has_session_ended = True
                subscription.event.set()

    def _list_subscriptions(self) -> list[Subscription]:
        return [item for items in self._subscriptions_by_user.values() for item in items]
