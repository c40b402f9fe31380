import pytest
from sqlalchemy import event

from kiem.compiled_query import CompiledQuery
from kiem.context import open_context
from tests.proof.access_matrix import list_allowed_callers
from tests.proof.records import Caller, RecordsFactory
from tests.proof.sample_requests import READ_ROUTE_NAMES, build_request

ADDED_ROW_COUNT = 5


@pytest.fixture
def statements(database, monkeypatch):
    executed_statements = []

    def record_statement(statement, **_):
        executed_statements.append(statement)

    async def record_compiled_query(query, *arguments):
        record_statement(query.sql)
        return await fetch_rows(query, *arguments)

    fetch_rows = CompiledQuery.fetch_rows
    monkeypatch.setattr(CompiledQuery, "fetch_rows", record_compiled_query)
    engines = [database.engine.sync_engine, database.autocommit_engine.sync_engine]
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield executed_statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def count_queries(api, records, statements):
    async def count_route_queries():
        query_counts = {}
        for name in READ_ROUTE_NAMES:
            request = build_request(name, records)
            headers = records.headers[Caller.CLIENT if is_client_route(name) else Caller.ADMIN]
            # A client's first read in an hour also writes to the access log.
            await request.send(api, headers)
            statements.clear()
            (await request.send(api, headers)).raise_for_status()
            query_counts[name] = len(statements)
        return query_counts

    return count_route_queries


def is_client_route(route_name):
    return Caller.CLIENT in list_allowed_callers(route_name)


async def add_rows(factory, records):
    await factory.add_rows(records.dossier)
    practice = await factory.create_practice()
    await factory.create_dossier(practice, client_user_id=records.client.id)


async def test_query_count_does_not_depend_on_the_row_count(
    resources, records, password_hash, count_queries
):
    expected_counts = await count_queries()

    async with open_context(resources) as context:
        for _ in range(ADDED_ROW_COUNT):
            await add_rows(RecordsFactory(context, password_hash), records)

    assert expected_counts["list_my_appointments"] == 1
    assert await count_queries() == expected_counts
