import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, text, update

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.user import UserSession
from kiem.routes.public import live as live_route
from kiem.services import live
from kiem.services.live import notify_client, notify_sessions_ended
from tests.messaging.live_server import receive_close_code, receive_event, serve_api

SYNC = {"type": "sync"}
SILENCE_SECONDS = 0.3
LISTENERS = (
    "FROM pg_stat_activity WHERE application_name = 'kiem-live' AND datname = current_database()"
)


@pytest.fixture
def wait_for_listeners(factory, live_url):
    """A listener sends a sync when it connects, which a test of silence must not count."""

    async def wait_for_listener_count(expected_count=1):
        statement = text(f"SELECT pid {LISTENERS} AND query = 'SELECT 1'")
        async with asyncio.timeout(10):
            while len(await factory.fetch_all(statement)) < expected_count:  # noqa: ASYNC110 - polls PostgreSQL
                await asyncio.sleep(0.05)

    return wait_for_listener_count


@pytest.fixture
async def open_ready_socket(open_socket, wait_for_listeners):
    await wait_for_listeners()

    async def open_ready(headers, **options):
        websocket = await open_socket(headers, **options)
        assert await receive_event(websocket) == {"type": "ready"}
        return websocket

    return open_ready


@pytest.fixture
async def websocket(open_ready_socket, scenario):
    return await open_ready_socket(scenario.client_headers)


async def assert_silence(websocket):
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(websocket.recv(), SILENCE_SECONDS)


async def test_change_reaches_the_clients_sockets_on_every_worker(
    websocket, open_ready_socket, wait_for_listeners, scenario, run_service, settings, gateways
):
    async with serve_api(settings, gateways) as second_url:
        await wait_for_listeners(2)
        second_socket = await open_ready_socket(scenario.client_headers, url=second_url)

        await run_service(notify_client, scenario.client.id)

        assert [await receive_event(websocket), await receive_event(second_socket)] == [SYNC, SYNC]


async def test_another_users_change_sends_nothing(websocket, factory, run_service):
    await run_service(notify_client, (await factory.create_user()).id)

    await assert_silence(websocket)


async def test_event_waits_for_the_commit(websocket, resources, scenario):
    async with open_context(resources) as context:
        await notify_client(context, scenario.client.id)
        await assert_silence(websocket)

    assert await receive_event(websocket) == SYNC


@pytest.mark.parametrize("first_message", ['{"accessToken": "wrong"}', "{}", "[1]", "hi", b"\x00"])
async def test_bad_first_message_closes_with_4401(open_socket, first_message):
    websocket = await open_socket()

    await websocket.send(first_message)

    assert await receive_close_code(websocket) == 4401


async def test_socket_without_first_message_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(live_route, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert await receive_close_code(await open_socket()) == 1013


async def test_token_of_an_ended_session_closes_with_4401(open_socket, scenario, resources):
    async with open_context(resources) as context:
        await context.db.execute(delete(UserSession))

    assert await receive_close_code(await open_socket(scenario.client_headers)) == 4401


async def test_ending_a_session_closes_its_socket_only(
    websocket, open_ready_socket, factory, scenario, resources
):
    session_id = uuid4()
    headers = await factory.create_headers(scenario.client.id, id=session_id)
    ended_socket = await open_ready_socket(headers)

    async with open_context(resources) as context:
        await context.db.execute(delete(UserSession).where(UserSession.id == session_id))
        await notify_sessions_ended(context, scenario.client.id)

    assert await receive_close_code(ended_socket) == 4401
    await assert_silence(websocket)


async def test_periodic_check_closes_the_socket_of_an_expired_session(
    websocket, scenario, resources, run_service, monkeypatch
):
    monkeypatch.setattr(live, "SESSION_CHECK_INTERVAL_SECONDS", 0.05)
    await run_service(notify_sessions_ended, scenario.client.id)
    await assert_silence(websocket)

    async with open_context(resources) as context:
        last_used_at = get_now() - timedelta(days=91)
        await context.db.execute(update(UserSession).values(last_used_at=last_used_at))

    assert await receive_close_code(websocket) == 4401


async def test_lost_database_connection_causes_one_sync_and_events_resume(
    websocket, factory, scenario, run_service
):
    await factory.fetch_all(text(f"SELECT pg_terminate_backend(pid) {LISTENERS}"))
    catch_up_event = await receive_event(websocket)

    await run_service(notify_client, scenario.client.id)

    assert [catch_up_event, await receive_event(websocket)] == [SYNC, SYNC]


async def test_open_sockets_hold_no_pooled_connection(
    open_ready_socket, scenario, settings, run_service
):
    socket_count = settings.database_pool_size * 10
    sockets = [await open_ready_socket(scenario.client_headers) for _ in range(socket_count)]

    await run_service(notify_client, scenario.client.id)

    assert [await receive_event(websocket) for websocket in sockets] == [SYNC] * socket_count


async def test_practice_edit_reaches_its_clients(websocket, api, factory, scenario):
    headers = await factory.create_admin_headers(scenario.practice)
    practice = (await api.get(scenario.practice_url, headers=headers)).json()

    await api.put(scenario.practice_url, json=practice | {"name": "De Eik"}, headers=headers)

    assert await receive_event(websocket) == SYNC
