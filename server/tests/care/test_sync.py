import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete

from kiem.clock import get_now
from kiem.models.user import UserSession
from kiem.schemas.appointments import ClientAppointmentList


@pytest.fixture
def create_appointment(staff_api, scenario, appointment_body):
    async def post_appointment(**changes):
        body = appointment_body | {"id": str(uuid4())} | changes
        return (await staff_api.post(f"{scenario.dossier_url}/appointments", json=body)).json()

    return post_appointment


async def test_list_matches_its_schema(create_appointment, sync_appointments):
    appointment = await create_appointment(note='Bring "everything"\n\\ 😀')

    body = ClientAppointmentList.model_validate_json((await sync_appointments()).text)

    assert [item.note for item in body.items] == [appointment["note"]]


async def test_unshared_appointment_is_not_listed(create_appointment, sync_appointments):
    await create_appointment(shared=False)

    body = (await sync_appointments()).json()

    assert (body["items"], body["ids"]) == ([], [])


async def test_since_returns_only_later_changes(create_appointment, sync_appointments):
    first = await create_appointment()
    cursor = (await sync_appointments()).json()["cursor"]
    second = await create_appointment()

    body = (await sync_appointments(cursor)).json()

    assert [item["id"] for item in body["items"]] == [second["id"]]
    assert set(body["ids"]) == {first["id"], second["id"]}


async def test_deleted_appointment_leaves_the_ids(
    staff_api, scenario, create_appointment, sync_appointments
):
    appointment = await create_appointment()

    await staff_api.delete(f"{scenario.dossier_url}/appointments/{appointment['id']}")

    assert (await sync_appointments()).json()["ids"] == []


async def test_dossier_cursor_stays_on_a_hidden_change(create_appointment, get_client_dossiers):
    dossiers_before = await get_client_dossiers()

    await create_appointment(shared=False)

    assert await get_client_dossiers() == dossiers_before


async def test_dossier_cursor_moves_on_unsharing(
    staff_api, scenario, create_appointment, get_client_dossiers
):
    appointment = await create_appointment()
    [dossier_before] = await get_client_dossiers()

    await staff_api.put(
        f"{scenario.dossier_url}/sharing",
        json={"shared": False, "appointmentIds": [appointment["id"]]},
    )

    [dossier] = await get_client_dossiers()
    assert dossier["cursor"] != dossier_before["cursor"]


async def test_change_is_found_after_the_server_clock_went_back(
    factory, scenario, create_appointment, sync_appointments
):
    future = get_now() + timedelta(hours=1)
    await factory.update(scenario.dossier, changed_at=future, client_changed_at=future)
    cursor = (await sync_appointments()).json()["cursor"]

    appointment = await create_appointment()

    assert [item["id"] for item in (await sync_appointments(cursor)).json()["items"]] == [
        appointment["id"]
    ]


async def test_cursor_skips_nothing_with_concurrent_writers(create_appointment, sync_appointments):
    writes = asyncio.gather(*(create_appointment() for _ in range(40)))
    received_ids, cursor, is_last_sync = set(), None, False

    while not is_last_sync:
        is_last_sync = writes.done()
        body = (await sync_appointments(cursor)).json()
        received_ids |= {item["id"] for item in body["items"]}
        cursor = body["cursor"]

    assert received_ids == {appointment["id"] for appointment in await writes}


async def test_concurrent_writers_get_distinct_times_after_the_clock_went_back(
    factory, scenario, create_appointment
):
    await factory.update(scenario.dossier, changed_at=get_now() + timedelta(hours=1))

    appointments = await asyncio.gather(*(create_appointment() for _ in range(10)))

    assert len({appointment["updatedAt"] for appointment in appointments}) == 10


async def test_dossier_includes_its_practice(get_client_dossiers):
    [dossier] = await get_client_dossiers()

    assert dossier["practice"]["phoneDisplay"] == "030 123 4567"


async def test_hidden_dossier_is_not_listed(staff_api, scenario, get_client_dossiers):
    await staff_api.put(f"{scenario.dossier_url}/visibility", json={"visible": False})

    assert await get_client_dossiers() == []


async def test_hidden_dossier_returns_404(factory, scenario, sync_appointments):
    await factory.update(scenario.dossier, visible=False)

    assert (await sync_appointments()).status_code == 404


@pytest.mark.parametrize("path", ["/dossiers", "/dossiers/{id}/appointments"])
async def test_ended_session_returns_401(api, scenario, database, path):
    async with database.engine.begin() as connection:
        await connection.execute(delete(UserSession))

    response = await api.get(path.format(id=scenario.dossier.id), headers=scenario.client_headers)

    assert response.status_code == 401


async def test_session_unused_for_90_days_returns_401(api, factory, scenario, get_client_dossiers):
    # Once a read is logged, the sync statement alone checks the session.
    await get_client_dossiers()
    last_used_at = get_now() - timedelta(days=90, minutes=1)
    headers = await factory.create_headers(scenario.client.id, last_used_at=last_used_at)

    assert (await api.get("/dossiers", headers=headers)).status_code == 401
