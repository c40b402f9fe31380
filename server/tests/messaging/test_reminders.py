import asyncio
from datetime import datetime, timedelta

import pytest
import time_machine

from kiem.clock import PRACTICE_TIME_ZONE
from kiem.services.messages.reminders import queue_reminders


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=PRACTICE_TIME_ZONE)


# The clocks go forward in the night between these two.
NOW = parse_local_time("2099-03-28 10:00")
STARTS_AT = parse_local_time("2099-03-29 09:00")
WITHDRAWALS = [
    ("appointment", {"status": "cancelled"}),
    ("appointment", {"shared": False}),
    ("appointment", {"deleted_at": NOW}),
    ("appointment", {"starts_at": STARTS_AT + timedelta(days=7)}),
    ("dossier", {"visible": False}),
    ("dossier", {"archived_at": NOW}),
    ("client", {"push_enabled": False}),
]


@pytest.fixture
async def appointment(factory, scenario, device):
    return await factory.create_appointment(scenario.dossier, starts_at=STARTS_AT)


@pytest.fixture
def update_row(factory, scenario, appointment):
    rows = {"appointment": appointment, "dossier": scenario.dossier, "client": scenario.client}
    return lambda row_name, change: factory.update(rows[row_name], **change)


async def test_reminder_is_generic(appointment, run_service, deliver_messages, inbox, device):
    await run_service(queue_reminders, NOW)
    await deliver_messages()

    [push] = inbox.find_messages(device.token)
    assert push.text == "Je hebt morgen een afspraak. Open Kiem voor de details."


async def test_repeated_and_concurrent_runs_queue_one_reminder(
    appointment, run_service, fetch_outbox
):
    await asyncio.gather(*(run_service(queue_reminders, NOW) for _ in range(3)))
    await run_service(queue_reminders, NOW + timedelta(hours=1))

    assert len(await fetch_outbox()) == 1


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        ("2099-03-27 12:00", 0),
        ("2099-03-28 09:59", 0),
        ("2099-03-28 10:00", 1),
        ("2099-03-28 19:59", 1),
        ("2099-03-28 20:00", 0),
        ("2099-03-29 08:00", 0),
    ],
)
async def test_reminder_is_queued_in_the_daytime_of_the_day_before(
    appointment, run_service, fetch_outbox, now, expected_count
):
    await run_service(queue_reminders, parse_local_time(now))

    assert len(await fetch_outbox()) == expected_count


@pytest.mark.parametrize(
    ("starts_at", "expected_count"),
    [
        ("2099-03-28 23:59", 0),
        ("2099-03-29 00:00", 1),
        ("2099-03-29 23:59", 1),
        ("2099-03-30 00:00", 0),
    ],
)
async def test_tomorrow_is_the_calendar_day_in_amsterdam(
    update_row, run_service, fetch_outbox, starts_at, expected_count
):
    await update_row("appointment", {"starts_at": parse_local_time(starts_at)})

    await run_service(queue_reminders, NOW)

    assert len(await fetch_outbox()) == expected_count


@pytest.mark.parametrize(("row_name", "change"), WITHDRAWALS)
async def test_withdrawn_appointment_gets_no_reminder(
    update_row, run_service, fetch_outbox, row_name, change
):
    await update_row(row_name, change)

    await run_service(queue_reminders, NOW)

    assert await fetch_outbox() == []


@pytest.mark.parametrize(("row_name", "change"), WITHDRAWALS)
async def test_queued_reminder_is_not_sent_after_withdrawal(
    update_row, run_service, deliver_messages, inbox, row_name, change
):
    await run_service(queue_reminders, NOW)
    await update_row(row_name, change)

    await deliver_messages()

    assert inbox.messages == []


async def test_moved_appointment_gets_a_reminder_for_its_new_day(
    update_row, run_service, fetch_outbox
):
    await run_service(queue_reminders, NOW)
    await update_row("appointment", {"starts_at": STARTS_AT + timedelta(days=7)})

    await run_service(queue_reminders, NOW + timedelta(days=7))

    assert len(await fetch_outbox()) == 2


async def test_delayed_reminder_is_not_sent_at_night(
    appointment, run_service, deliver_messages, inbox
):
    await run_service(queue_reminders, NOW)

    with time_machine.travel(NOW + timedelta(hours=13)):
        await deliver_messages()

    assert inbox.messages == []


async def test_reminder_changes_neither_version_nor_sync_cursor(appointment, run_service, factory):
    await run_service(queue_reminders, NOW)

    reminded = await factory.reload(appointment)

    assert reminded.reminded_starts_at == STARTS_AT
    assert (reminded.version, reminded.updated_at) == (appointment.version, appointment.updated_at)
