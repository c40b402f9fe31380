import json

import pytest

from tests.messaging.live_server import receive_close_code, receive_event
from tests.proof.access_matrix import ACCESS_RULES, SIGNED_IN, list_allowed_callers
from tests.proof.records import Caller
from tests.proof.sample_requests import HTTP_ROUTE_NAMES, READ_ROUTE_NAMES, ROUTES, build_request

LIVE_ROUTE_NAME = "stream_live_events"


async def connect_as(open_socket, headers):
    websocket = await open_socket(headers)
    if not headers:
        await websocket.send(json.dumps({}))
    return websocket


def test_every_route_has_a_rule():
    assert ROUTES.keys() == ACCESS_RULES.keys()


def test_only_one_route_is_a_websocket():
    assert ROUTES.keys() - HTTP_ROUTE_NAMES == {LIVE_ROUTE_NAME}


@pytest.mark.parametrize(
    "route_name", [name for name in HTTP_ROUTE_NAMES if ACCESS_RULES.get(name)]
)
async def test_refused_callers_change_nothing(api, records, dump_tables, route_name):
    request = build_request(route_name, records)
    rows = await dump_tables()

    statuses = {
        caller: (await request.send(api, records.headers[caller])).status_code
        for caller in ACCESS_RULES[route_name]
    }

    assert statuses == ACCESS_RULES[route_name]
    assert await dump_tables() == rows


@pytest.mark.parametrize("route_name", HTTP_ROUTE_NAMES)
async def test_allowed_callers_succeed(api, create_records, route_name):
    # An account route changes only the caller's own account, so its callers can share the rows.
    shares_rows = route_name in READ_ROUTE_NAMES or ACCESS_RULES[route_name] is SIGNED_IN
    records = None
    failures = {}
    for caller in list_allowed_callers(route_name):
        if records is None or not shares_rows:
            records = await create_records()
        response = await build_request(route_name, records).send(api, records.headers[caller])
        if not response.is_success:
            failures[caller] = response.json()

    assert failures == {}


@pytest.mark.parametrize("caller", ACCESS_RULES[LIVE_ROUTE_NAME])
async def test_websocket_refuses_a_caller_without_a_session(open_socket, records, caller):
    websocket = await connect_as(open_socket, records.headers[caller])

    assert await receive_close_code(websocket) == 4401


async def test_websocket_tells_only_the_client_of_her_change(api, open_socket, records):
    websockets = {}
    for caller in list_allowed_callers(LIVE_ROUTE_NAME):
        websockets[caller] = await connect_as(open_socket, records.headers[caller])
        assert await receive_event(websockets[caller]) == {"type": "ready"}

    await build_request("create_appointment", records).send(api, records.headers[Caller.MIDWIFE])

    assert await receive_event(websockets.pop(Caller.CLIENT)) == {"type": "sync"}
    for websocket in websockets.values():
        await websocket.close()
        assert [message async for message in websocket] == []
