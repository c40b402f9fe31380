import asyncio
from datetime import datetime

import pytest


@pytest.fixture
def appointments_url(scenario):
    return f"{scenario.dossier_url}/appointments"


@pytest.fixture
async def appointment(staff_api, appointments_url, appointment_body):
    return (await staff_api.post(appointments_url, json=appointment_body)).json()


@pytest.fixture
def edit_appointment(staff_api, appointments_url):
    async def put_appointment(appointment, **changes):
        url = f"{appointments_url}/{appointment['id']}"
        return (await staff_api.put(url, json=appointment | changes)).json()

    return put_appointment


@pytest.fixture
def change_status(staff_api, appointments_url):
    async def put_status(appointment, status):
        body = {"version": appointment["version"], "status": status}
        url = f"{appointments_url}/{appointment['id']}/status"
        return (await staff_api.put(url, json=body)).json()

    return put_status


async def test_new_appointment_is_planned(appointment):
    assert appointment["status"] == "planned"


async def test_double_click_creates_one_appointment(staff_api, appointments_url, appointment_body):
    await asyncio.gather(*(staff_api.post(appointments_url, json=appointment_body) for _ in "12"))

    assert len((await staff_api.get(appointments_url)).json()) == 1


async def test_time_without_a_zone_is_refused(staff_api, appointments_url, appointment_body):
    body = appointment_body | {"startsAt": "2099-01-14T10:30:00"}

    response = await staff_api.post(appointments_url, json=body)

    assert response.json()["fields"] == {"startsAt": "invalid"}


async def test_second_edit_of_one_version_is_a_conflict(appointment, edit_appointment):
    await edit_appointment(appointment, note="first")

    assert (await edit_appointment(appointment, note="second"))["code"] == "version_conflict"


async def test_response_version_allows_the_next_edit(appointment, edit_appointment):
    edited = await edit_appointment(appointment, note="first", shared=False)

    assert (await edit_appointment(edited, note="second"))["note"] == "second"


async def test_scan_kind_is_kept_only_for_a_scan(appointment, edit_appointment):
    assert (await edit_appointment(appointment, scanKind="dating"))["scanKind"] is None


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_show"])
async def test_planned_appointment_takes_any_status(appointment, change_status, status):
    assert (await change_status(appointment, status))["status"] == status


async def test_status_change_can_be_undone(appointment, change_status):
    completed = await change_status(appointment, "completed")

    assert (await change_status(completed, "planned"))["status"] == "planned"


async def test_completed_appointment_cannot_be_cancelled(appointment, change_status):
    completed = await change_status(appointment, "completed")

    assert (await change_status(completed, "cancelled"))["code"] == "invalid_status_change"


async def test_deleted_appointment_is_kept_as_a_record(
    staff_api, appointments_url, factory, scenario
):
    row = await factory.create_appointment(scenario.dossier)

    await staff_api.delete(f"{appointments_url}/{row.id}")

    assert (await staff_api.get(appointments_url)).json() == []
    assert (await factory.reload(row)).deleted_at is not None


async def test_appointment_of_another_dossier_is_not_found(
    staff_api, appointments_url, factory, scenario
):
    other = await factory.create_appointment(await factory.create_dossier(scenario.practice))

    assert (await staff_api.delete(f"{appointments_url}/{other.id}")).status_code == 404


async def test_client_sees_the_time_before_a_move(appointment, edit_appointment, sync_appointments):
    await edit_appointment(appointment, startsAt="2099-01-15T09:00:00Z")

    [item] = (await sync_appointments()).json()["items"]
    expected_time = datetime.fromisoformat(appointment["startsAt"])
    assert datetime.fromisoformat(item["previousStartsAt"]) == expected_time


async def test_client_does_not_see_a_time_that_was_never_shared(
    appointment, edit_appointment, sync_appointments
):
    hidden = await edit_appointment(appointment, shared=False)

    await edit_appointment(hidden, startsAt="2099-01-15T09:00:00Z", shared=True)

    [item] = (await sync_appointments()).json()["items"]
    assert item["previousStartsAt"] is None


async def test_several_items_are_shared_at_once(staff_api, scenario, factory, sync_appointments):
    rows = [await factory.create_appointment(scenario.dossier, shared=False) for _ in range(2)]
    ids = [str(row.id) for row in rows]

    await staff_api.put(
        f"{scenario.dossier_url}/sharing", json={"shared": True, "appointmentIds": ids}
    )

    assert sorted((await sync_appointments()).json()["ids"]) == sorted(ids)


async def test_appointment_that_is_shared_again_does_not_show_as_moved(
    appointment, edit_appointment, sync_appointments
):
    moved = await edit_appointment(appointment, startsAt="2099-01-15T09:00:00Z")
    hidden = await edit_appointment(moved, shared=False)

    await edit_appointment(hidden, shared=True)

    [item] = (await sync_appointments()).json()["items"]
    assert item["previousStartsAt"] is None


async def test_move_before_the_invite_is_accepted_does_not_show_as_moved(
    appointment, edit_appointment, sync_appointments, factory, scenario
):
    await factory.update(scenario.dossier, client_user_id=None)
    await edit_appointment(appointment, startsAt="2099-01-15T09:00:00Z")

    await factory.update(scenario.dossier, client_user_id=scenario.client.id)

    [item] = (await sync_appointments()).json()["items"]
    assert item["previousStartsAt"] is None


async def test_retried_create_of_a_deleted_appointment_is_refused(
    staff_api, appointments_url, appointment, appointment_body
):
    await staff_api.delete(f"{appointments_url}/{appointment['id']}")

    response = await staff_api.post(appointments_url, json=appointment_body)

    assert response.status_code == 409


@pytest.mark.parametrize("note", ["e\u0301" * 2000, "a\r\n" * 999 + "ab"], ids=["nfd", "crlf"])
async def test_note_length_is_counted_after_normalization(appointment, edit_appointment, note):
    assert len((await edit_appointment(appointment, note=note))["note"]) == 2000
