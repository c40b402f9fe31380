from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

# An engine connects on first use, and this one is never used.
DIALECT = create_async_engine("postgresql+asyncpg://").dialect


class CompiledQuery:
    """A query that is turned into SQL once.

    For a large statement, SQLAlchemy's own cache lookup takes a tenth of a request. Values go to
    asyncpg and come back unconverted, so use this only with types that asyncpg handles itself.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self.sql = str(compiled)
        self.parameter_names = compiled.positiontup or []
        self.constants = compiled.params

    async def fetch_rows(
        self, connection: AsyncConnection, parameters: dict[str, object]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        values = self.constants | parameters
        arguments = tuple(values[name] for name in self.parameter_names)
        return (await connection.exec_driver_sql(self.sql, arguments)).all()
