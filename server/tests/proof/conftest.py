from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.test_server import UnlimitedRateLimiter
from kiem.context import open_context
from kiem.models.audit import AuditEvent
from kiem.models.base import Base
from tests.accounts.conftest import password_hash
from tests.messaging.live_server import live_url, open_socket
from tests.proof.records import RecordsFactory

__all__ = ["live_url", "open_socket", "password_hash"]


@pytest.fixture
def settings(settings):
    settings.second_factor_enabled = True
    return settings


@pytest.fixture
def gateways(gateways):
    """A 429 would hide what a route does with the request."""
    return replace(gateways, rate_limiter=UnlimitedRateLimiter())


@pytest.fixture
def create_records(resources, password_hash):
    async def save_records():
        async with open_context(resources) as context:
            return await RecordsFactory(context, password_hash).create_records()

    return save_records


@pytest.fixture
async def records(create_records):
    return await create_records()


@pytest.fixture
def dump_tables(database):
    """Return every row, except those of the access log, which also records refusals."""
    statement = " UNION ALL ".join(
        f"SELECT row_value::text FROM {table.name} AS row_value"
        for table in Base.metadata.sorted_tables
        if table is not AuditEvent.__table__
    )

    async def select_all_rows():
        async with database.engine.connect() as connection:
            return set(await connection.scalars(text(statement)))

    return select_all_rows
