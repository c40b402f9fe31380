from datetime import timedelta

from sqlalchemy import select, update

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.base import Base
from kiem.models.invitation import Invitation
from kiem.models.user import UserSession
from kiem.tasks.app import SCHEDULED_JOBS
from tests.proof.sample_requests import build_request

TIME_COLUMN_NAMES = {"expires_at", "last_used_at", "queued_at"}
# A client's invitation is part of her dossier's history, so it is kept.
EXPIRING_TABLES = {
    table
    for table in Base.metadata.tables.values()
    if "expires_at" in table.c and table is not Invitation.__table__
} | {UserSession.__table__}


async def list_filled_tables(database):
    async with database.engine.connect() as connection:
        return {table for table in EXPIRING_TABLES if await connection.scalar(select(table))}


async def test_schedule_empties_every_table_with_an_expiry(api, records, resources, database):
    await build_request("request_password_reset", records).send(api, {})
    assert await list_filled_tables(database) == EXPIRING_TABLES
    last_year = get_now() - timedelta(days=365)
    async with database.engine.begin() as connection:
        for table in EXPIRING_TABLES:
            column_names = TIME_COLUMN_NAMES.intersection(table.c.keys())
            await connection.execute(update(table).values(dict.fromkeys(column_names, last_year)))

    for job, _ in SCHEDULED_JOBS.values():
        async with open_context(resources) as context:
            await job(context)

    assert await list_filled_tables(database) == set()
