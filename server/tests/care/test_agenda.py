from datetime import datetime, timedelta

import pytest

from kiem.clock import get_now


@pytest.fixture
def get_agenda(staff_api, scenario):
    async def fetch_agenda(first_day, last_day):
        params = {"from": first_day, "to": last_day}
        return (await staff_api.get(f"{scenario.practice_url}/agenda", params=params)).json()

    return fetch_agenda


@pytest.fixture
def get_attention(staff_api, scenario):
    async def fetch_attention_items():
        return (await staff_api.get(f"{scenario.practice_url}/attention")).json()

    return fetch_attention_items


@pytest.mark.parametrize(
    ("starts_at", "expected_count"),
    [
        ("2027-03-27T22:59:00Z", 0),
        ("2027-03-27T23:00:00Z", 1),
        ("2027-03-28T21:59:00Z", 1),
        ("2027-03-28T22:00:00Z", 0),
    ],
)
async def test_day_follows_amsterdam_across_a_clock_change(
    get_agenda, factory, scenario, starts_at, expected_count
):
    await factory.create_appointment(scenario.dossier, starts_at=datetime.fromisoformat(starts_at))

    assert len(await get_agenda("2027-03-28", "2027-03-28")) == expected_count


async def test_agenda_leaves_out_other_practices(get_agenda, factory):
    dossier = await factory.create_dossier(await factory.create_practice())
    await factory.create_appointment(dossier, starts_at=datetime.fromisoformat("2027-03-28T10:00Z"))

    assert await get_agenda("2027-03-28", "2027-03-28") == []


@pytest.mark.parametrize("last_day", ["2026-12-31", "2027-02-01"])
async def test_reversed_or_long_period_is_refused(get_agenda, last_day):
    assert (await get_agenda("2027-01-01", last_day))["fields"] == {"to": "out_of_range"}


@pytest.mark.parametrize(
    ("minutes_ago", "status", "expected_count"),
    [(21, "planned", 1), (19, "planned", 0), (21, "completed", 0)],
)
async def test_appointment_needs_attention_when_it_ended_and_is_still_planned(
    get_attention, factory, scenario, minutes_ago, status, expected_count
):
    starts_at = get_now() - timedelta(minutes=minutes_ago)
    await factory.create_appointment(scenario.dossier, starts_at=starts_at, status=status)

    assert len((await get_attention())["overdueAppointments"]) == expected_count


@pytest.mark.parametrize(
    ("delivery_status", "expected_states"), [("failed", ["undelivered"]), ("sent", [])]
)
async def test_undelivered_invite_needs_attention(
    get_attention, factory, scenario, delivery_status, expected_states
):
    dossier = await factory.create_dossier(scenario.practice)
    await factory.create_invitation(dossier, delivery_status=delivery_status)

    invites = (await get_attention())["invites"]

    assert [invite["inviteState"] for invite in invites] == expected_states
