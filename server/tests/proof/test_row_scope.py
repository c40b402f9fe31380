"""A caller who may use a route reaches only her own rows through it."""

import zipfile
from io import BytesIO

import pytest

from tests.proof.access_matrix import ACCESS_RULES, OWN_CLIENT
from tests.proof.records import Caller
from tests.proof.sample_requests import HTTP_ROUTE_NAMES, READ_ROUTE_NAMES, ROUTES, build_request

STAFF_ROUTE_NAMES = [name for name in HTTP_ROUTE_NAMES if ROUTES[name].path.startswith("/staff/")]
CLIENT_ROUTE_NAMES = [name for name, rule in ACCESS_RULES.items() if rule is OWN_CLIENT]
# Each path parameter below the practice's.
NESTED_PARAMETERS = [
    (name, index)
    for name in STAFF_ROUTE_NAMES
    for index in range(1, len(ROUTES[name].param_convertors))
]
ITEM_ID_NAMES = ["appointment_id", "study_id", "image_id", "document_id"]
FILE_KEY_NAMES = ["key", "thumbnail_key", "document_key"]


@pytest.fixture
def send_as(api, records):
    async def send_request(caller, route_name, **path):
        request = build_request(route_name, records)
        request.path |= path
        return await request.send(api, records.headers[caller])

    return send_request


@pytest.fixture
def read_all_routes(send_as):
    """Return the text of every successful answer that `caller` gets from the read routes."""

    async def read_responses(caller):
        responses = [await send_as(caller, name) for name in READ_ROUTE_NAMES]
        return "".join(get_text(response) for response in responses if response.is_success)

    return read_responses


def get_text(response):
    if response.headers["content-type"] != "application/zip":
        return response.text
    with zipfile.ZipFile(BytesIO(response.content)) as archive:
        return "".join(archive.read(name).decode() for name in archive.namelist())


def find_ids(records, text, names=None):
    return {name for name in names or records.ids if records.ids[name] in text}


@pytest.mark.parametrize(("route_name", "index"), NESTED_PARAMETERS)
async def test_foreign_id_under_own_practice_is_not_found(
    api, records, create_records, dump_tables, route_name, index
):
    request = build_request(route_name, records)
    foreign_path = build_request(route_name, await create_records()).path
    request.path |= dict(list(foreign_path.items())[index:])
    rows = await dump_tables()

    response = await request.send(api, records.headers[Caller.ADMIN])

    assert response.status_code == 404
    assert await dump_tables() == rows


@pytest.mark.parametrize("field_name", ["appointmentIds", "scanStudyIds", "documentIds"])
async def test_foreign_item_cannot_be_unshared(
    api, records, create_records, dump_tables, field_name
):
    request = build_request("update_sharing", records)
    foreign_body = build_request("update_sharing", await create_records()).body
    request.body = {"shared": False, field_name: foreign_body[field_name]}
    rows = await dump_tables()

    response = await request.send(api, records.headers[Caller.ADMIN])

    assert response.status_code == 404
    assert await dump_tables() == rows


@pytest.mark.parametrize(
    "route_name",
    [
        "create_dossier",
        "create_appointment",
        "create_scan_study",
        "upload_scan_image",
        "upload_document",
    ],
)
async def test_repeating_a_foreign_create_does_not_return_its_row(
    api, records, create_records, route_name
):
    foreign_records = await create_records()
    request = build_request(route_name, foreign_records)
    (await request.send(api, foreign_records.headers[Caller.ADMIN])).raise_for_status()
    request.path = build_request(route_name, records).path

    response = await request.send(api, records.headers[Caller.ADMIN])

    assert response.json()["code"] == "already_created"


@pytest.mark.parametrize("route_name", ["list_practice_events", "export_practice_events"])
async def test_log_filter_does_not_reach_a_foreign_dossier(
    api, records, create_records, route_name
):
    foreign_records = await create_records()
    await build_request("get_dossier", foreign_records).send(
        api, foreign_records.headers[Caller.ADMIN]
    )
    request = build_request(route_name, records)
    request.query = {"dossierId": foreign_records.ids["dossier_id"]}

    response = await request.send(api, records.headers[Caller.ADMIN])

    assert "Fenna Bakker" not in response.text


@pytest.mark.parametrize("caller", [Caller.CLIENT, Caller.ADMIN])
async def test_reads_hold_no_row_of_another_practice(
    records, create_records, read_all_routes, caller
):
    foreign_records = await create_records()

    text = await read_all_routes(caller)

    assert find_ids(records, text, ITEM_ID_NAMES) == set(ITEM_ID_NAMES)
    assert find_ids(foreign_records, text) == set()


async def test_client_cannot_reach_another_dossier_of_her_practice(records, send_as):
    other_dossier_id = records.ids["invited_dossier_id"]
    route_names = [name for name in CLIENT_ROUTE_NAMES if "{dossier_id}" in ROUTES[name].path]

    responses = [
        await send_as(Caller.CLIENT, name, dossier_id=other_dossier_id) for name in route_names
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("route_name", CLIENT_ROUTE_NAMES)
@pytest.mark.parametrize("change", ["set_dossier_visibility", "unlink_account"])
async def test_hidden_or_unlinked_dossier_is_not_found(send_as, change, route_name):
    (await send_as(Caller.MIDWIFE, change)).raise_for_status()

    assert (await send_as(Caller.CLIENT, route_name)).status_code == 404


async def test_hidden_dossier_is_in_no_answer(records, send_as, read_all_routes):
    (await send_as(Caller.MIDWIFE, "set_dossier_visibility")).raise_for_status()

    assert find_ids(records, await read_all_routes(Caller.CLIENT)) == set()


async def test_unshared_items_are_in_no_answer(records, send_as, read_all_routes):
    (await send_as(Caller.MIDWIFE, "update_sharing")).raise_for_status()

    text = await read_all_routes(Caller.CLIENT)

    assert find_ids(records, text) == {"practice_id", "dossier_id"}


@pytest.mark.parametrize("key_name", FILE_KEY_NAMES)
async def test_unshared_file_has_no_link(records, send_as, key_name):
    (await send_as(Caller.MIDWIFE, "update_sharing")).raise_for_status()

    response = await send_as(Caller.CLIENT, "get_my_media_link", key=records.ids[key_name])

    assert response.status_code == 404
