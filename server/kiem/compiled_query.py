from typing import Any, cast

import asyncpg
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

# An engine connects on first use, and this one is never used.
DIALECT = create_async_engine("postgresql+asyncpg://").dialect


class CompiledQuery:
    """A query that SQLAlchemy turns into SQL once, and that asyncpg then runs directly.

    SQLAlchemy's cache lookup and result handling took a quarter of a sync request. Values pass
    unconverted, so use this only with types that asyncpg handles itself.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self.sql = str(compiled)
        self.parameter_names = compiled.positiontup or []
        self.constants = compiled.params

    async def fetch_rows(
        self, connection: AsyncConnection, parameters: dict[str, object]
    ) -> list[asyncpg.Record]:
        pooled_connection = await connection.get_raw_connection()
        # SQLAlchemy cannot type the connection of a driver; DIALECT says which one it is.
        driver_connection = cast("asyncpg.Connection", pooled_connection.driver_connection)
        values = self.constants | parameters
        return await driver_connection.fetch(
            self.sql, *(values[name] for name in self.parameter_names)
        )
