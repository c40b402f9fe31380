"""Connection pools and migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

from kiem.settings import Settings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 5


def get_asyncpg_url(database_url: str) -> URL:
    """Translate a libpq-style address into one for SQLAlchemy's asyncpg dialect."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


class Database:
    """Two pools, so that a request inside a transaction never waits for its own pool.

    `create_session` gives transactions. `autocommit_engine` serves single statements: the app's
    reads, and writes that must survive the rollback of a refused request.
    """

    def __init__(self, settings: Settings) -> None:
        self.engine = _create_engine(settings, pool_pre_ping=True)
        self.autocommit_engine = _create_engine(settings, isolation_level="AUTOCOMMIT")
        event.listen(self.autocommit_engine.sync_engine, "checkout", _reject_closed_connection)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def _create_engine(settings: Settings, **options: bool | str) -> AsyncEngine:
    return create_async_engine(
        get_asyncpg_url(settings.database_url.get_secret_value()),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Statement parameters are personal data and must not reach an exception's message.
        hide_parameters=True,
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "server_settings": {"jit": "off", "timezone": "UTC"},
        },
        **options,
    )


def _create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    """Apply all migrations. Runs its own event loop, so call it outside one."""
    command.upgrade(_create_alembic_config(database_url), "head")
