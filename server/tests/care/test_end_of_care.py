from datetime import timedelta

import pytest

from kiem.clock import get_now


@pytest.fixture
def end_care(staff_api, scenario):
    async def post_end_of_care(*, cancel_appointments=True, url=scenario.dossier_url):
        body = {"cancelAppointments": cancel_appointments}
        return (await staff_api.post(f"{url}/end-of-care", json=body)).json()

    return post_end_of_care


async def test_client_sees_the_dossier_as_archived(end_care, get_client_dossiers):
    await end_care()

    [dossier] = await get_client_dossiers()
    assert dossier["archivedAt"] is not None


@pytest.mark.parametrize(
    ("cancel_appointments", "day_offset", "expected_status"),
    [(True, 3, "cancelled"), (False, 3, "planned"), (True, -3, "planned")],
)
async def test_only_upcoming_appointments_are_cancelled_on_request(
    end_care, factory, scenario, cancel_appointments, day_offset, expected_status
):
    starts_at = get_now() + timedelta(days=day_offset)
    appointment = await factory.create_appointment(scenario.dossier, starts_at=starts_at)

    await end_care(cancel_appointments=cancel_appointments)

    assert (await factory.reload(appointment)).status == expected_status


async def test_open_invite_is_revoked(end_care, factory, scenario):
    dossier = await factory.create_dossier(scenario.practice)
    await factory.create_invitation(dossier)

    body = await end_care(url=f"{scenario.practice_url}/dossiers/{dossier.id}")

    assert body["inviteState"] == "revoked"


async def test_no_push_arrives_not_even_a_queued_one(
    end_care, staff_api, scenario, appointment_body, device, deliver_messages, inbox
):
    await staff_api.post(f"{scenario.dossier_url}/appointments", json=appointment_body)

    await end_care()

    await deliver_messages()
    assert inbox.find_messages(device.token) == []


async def test_undo_restores_only_the_appointments_that_it_cancelled(
    end_care, staff_api, factory, scenario
):
    planned = await factory.create_appointment(scenario.dossier)
    cancelled = await factory.create_appointment(scenario.dossier, status="cancelled")
    await end_care()

    response = await staff_api.delete(f"{scenario.dossier_url}/end-of-care")

    assert response.json()["archivedAt"] is None
    assert (await factory.reload(planned)).status == "planned"
    assert (await factory.reload(cancelled)).status == "cancelled"
