"""Which staff actions send the client a push."""

from datetime import timedelta

import pytest


@pytest.fixture
def count_pushes(device, deliver_messages, inbox):
    async def count_delivered_pushes():
        await deliver_messages()
        return len(inbox.find_messages(device.token))

    return count_delivered_pushes


@pytest.mark.parametrize(("shared", "expected_count"), [(True, 1), (False, 0)])
async def test_only_a_shared_appointment_makes_a_push(
    staff_api, scenario, appointment_body, count_pushes, shared, expected_count
):
    body = appointment_body | {"shared": shared}

    await staff_api.post(f"{scenario.dossier_url}/appointments", json=body)

    assert await count_pushes() == expected_count


@pytest.mark.parametrize(("visible", "expected_count"), [(True, 1), (False, 0)])
async def test_only_showing_a_dossier_makes_a_push(
    staff_api, factory, scenario, count_pushes, visible, expected_count
):
    await factory.update(scenario.dossier, visible=not visible)

    await staff_api.put(f"{scenario.dossier_url}/visibility", json={"visible": visible})

    assert await count_pushes() == expected_count


async def test_new_due_date_makes_a_push(edit_dossier, scenario, count_pushes):
    await edit_dossier(dueDate=str(scenario.dossier.due_date + timedelta(days=3)))

    assert await count_pushes() == 1


async def test_corrected_name_makes_no_push(edit_dossier, count_pushes):
    await edit_dossier(givenName="Susanne")

    assert await count_pushes() == 0
