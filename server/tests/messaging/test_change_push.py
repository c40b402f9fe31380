from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from kiem.clock import get_now
from kiem.context import open_context
from kiem.gateways.errors import UnregisteredDeviceError
from kiem.services.messages.delivery import deliver_due_messages
from kiem.services.messages.mail import queue_account_exists_notice
from kiem.services.messages.push import drop_dossier_messages, queue_change_push

UNREACHABLE_CHANGES = [
    ("client", {"push_enabled": False}),
    ("dossier", {"visible": False}),
    ("dossier", {"client_user_id": None}),
    ("dossier", {"archived_at": get_now()}),
]


class UnregisteredPushGateway:
    async def send_push(self, push):
        raise UnregisteredDeviceError("gone")


@pytest.fixture
def queue_push(run_service, scenario, device):
    return lambda: run_service(queue_change_push, scenario.dossier)


async def test_push_is_generic_and_in_the_users_language(
    queue_push, deliver_messages, factory, scenario, device, inbox
):
    await factory.update(scenario.client, language="en")

    await queue_push()
    await deliver_messages()

    [push] = inbox.find_messages(device.token)
    assert (push.subject, push.text) == ("Kiem", "There is an update for you. Open Kiem to see it.")


async def test_each_device_of_the_client_and_no_other_gets_the_push(
    queue_push, deliver_messages, create_device, factory, scenario, device, inbox
):
    second_device = await create_device(scenario.client)
    await create_device(await factory.create_user())

    await queue_push()
    await deliver_messages()

    assert {push.recipient for push in inbox.messages} == {device.token, second_device.token}


async def test_ten_changes_in_a_minute_make_one_push(queue_push, deliver_messages, inbox):
    start_time = get_now()

    for index in range(10):
        with time_machine.travel(start_time + timedelta(seconds=6 * index), tick=False):
            await queue_push()
            await deliver_messages()

    assert len(inbox.messages) == 1


async def test_change_after_a_minute_makes_a_new_push(queue_push, deliver_messages, inbox):
    await queue_push()
    await deliver_messages()

    with time_machine.travel(get_now() + timedelta(seconds=61)):
        await queue_push()
        await deliver_messages()

    assert len(inbox.messages) == 2


async def test_push_that_was_never_sent_does_not_suppress_the_next(
    queue_push, deliver_messages, factory, scenario, inbox
):
    await queue_push()
    await factory.update(scenario.dossier, visible=False)
    await deliver_messages()
    await factory.update(scenario.dossier, visible=True)

    await queue_push()
    await deliver_messages()

    assert len(inbox.messages) == 1


async def test_changes_during_an_outage_make_one_push(queue_push, fetch_outbox):
    await queue_push()

    with time_machine.travel(get_now() + timedelta(minutes=30)):
        await queue_push()

    assert len(await fetch_outbox()) == 1


@pytest.mark.parametrize(("row_name", "change"), UNREACHABLE_CHANGES)
async def test_unreachable_client_gets_no_push(
    queue_push, factory, scenario, fetch_outbox, row_name, change
):
    await factory.update(getattr(scenario, row_name), **change)

    await queue_push()

    assert await fetch_outbox() == []


@pytest.mark.parametrize(("row_name", "change"), UNREACHABLE_CHANGES)
async def test_queued_push_is_not_sent_once_the_client_is_unreachable(
    queue_push, deliver_messages, factory, scenario, inbox, row_name, change
):
    await queue_push()
    await factory.update(getattr(scenario, row_name), **change)

    await deliver_messages()

    assert inbox.messages == []


async def test_queued_push_is_not_sent_to_the_next_user_of_the_device(
    queue_push, deliver_messages, factory, device, inbox
):
    await queue_push()
    await factory.update(device, user_id=(await factory.create_user()).id)

    await deliver_messages()

    assert inbox.messages == []


async def test_unregistered_device_token_is_deleted(queue_push, resources, factory, device):
    await queue_push()
    gateways = replace(resources.gateways, push=UnregisteredPushGateway())

    async with open_context(replace(resources, gateways=gateways)) as context:
        await deliver_due_messages(context)

    assert await factory.reload(device) is None


async def test_mail_goes_before_an_earlier_push(queue_push, run_service, deliver_messages, inbox):
    await queue_push()
    await run_service(queue_account_exists_notice, recipient="a@example.org", language="en")

    await deliver_messages()

    assert [message.channel for message in inbox.messages] == ["email", "push"]


async def test_dropping_a_dossiers_messages_deletes_its_pending_pushes_only(
    queue_push, run_service, scenario, fetch_outbox
):
    await queue_push()
    await run_service(queue_account_exists_notice, recipient="a@example.org", language="en")

    await run_service(drop_dossier_messages, scenario.dossier.id)

    assert [message.channel for message in await fetch_outbox()] == ["email"]
