import asyncio

import pytest

from kiem.database import Database


@pytest.fixture
async def single_connection_engine(settings):
    settings.database_pool_size = 1
    database = Database(settings)
    yield database.engine
    await database.close()


async def test_new_request_does_not_overtake_a_waiting_one(single_connection_engine):
    served_requests = []

    async def use_connection(name):
        async with single_connection_engine.connect():
            served_requests.append(name)

    connection = await single_connection_engine.connect()
    waiting_request = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)

    await connection.close()
    await use_connection("new")

    await waiting_request
    assert served_requests == ["waiting", "new"]
