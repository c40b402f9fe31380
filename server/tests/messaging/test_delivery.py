import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from kiem.clock import get_now
from kiem.context import open_context
from kiem.gateways.errors import TemporaryDeliveryError
from kiem.services.messages.delivery import delete_finished_messages, deliver_next_message
from kiem.services.messages.mail import queue_account_exists_notice


class FailingMailGateway:
    """Raises the given errors in turn, then passes mail on."""

    def __init__(self, gateway):
        self.gateway = gateway
        self.errors = []

    async def send_mail(self, mail):
        await asyncio.sleep(0)
        if self.errors:
            raise self.errors.pop(0)
        await self.gateway.send_mail(mail)


@pytest.fixture
def gateways(gateways):
    return replace(gateways, mail=FailingMailGateway(gateways.mail))


@pytest.fixture
def queue_notice(run_service):
    return lambda recipient="sanne@example.org": run_service(
        queue_account_exists_notice, recipient=recipient, language="en"
    )


@pytest.fixture
def deliver_after(deliver_messages):
    async def deliver_messages_after(**delay):
        with time_machine.travel(get_now() + timedelta(**delay)):
            await deliver_messages()

    return deliver_messages_after


async def test_commit_triggers_delivery(queue_notice, gateways):
    await queue_notice()

    assert gateways.task_queue.trigger_count == 1


async def test_rolled_back_transaction_queues_nothing(resources, fetch_outbox):
    async with open_context(resources) as context:
        await queue_account_exists_notice(context, recipient="a@example.org", language="en")
        await context.db.rollback()

    assert await fetch_outbox() == []


async def test_pending_row_reveals_neither_code_nor_recipient(queue_invitation, fetch_outbox):
    invitation = await queue_invitation()

    [message] = await fetch_outbox()

    assert "7K4MQ2XD" not in str(vars(message))
    assert invitation.target not in str(vars(message))


async def test_sent_row_loses_its_body(queue_invitation, deliver_messages, fetch_outbox, factory):
    invitation = await queue_invitation()

    await deliver_messages()

    [message] = await fetch_outbox()
    assert (message.status, message.encrypted_body) == ("sent", None)
    assert (await factory.reload(invitation)).delivery_status == "sent"


async def test_refused_address_marks_the_invitation_failed(
    queue_invitation, deliver_messages, fetch_outbox, factory
):
    invitation = await queue_invitation(target="bounce@example.org")

    await deliver_messages()

    [message] = await fetch_outbox()
    assert (message.status, message.encrypted_body) == ("failed", None)
    assert (await factory.reload(invitation)).delivery_status == "failed"


@pytest.mark.parametrize(
    "change",
    [{"status": "revoked"}, {"status": "accepted"}, {"expires_at": get_now() - timedelta(days=1)}],
)
async def test_invitation_that_no_longer_holds_is_not_sent(
    queue_invitation, deliver_messages, factory, inbox, change
):
    await factory.update(await queue_invitation(), **change)

    await deliver_messages()

    assert inbox.messages == []


async def test_invitation_undelivered_for_a_day_is_marked_failed(
    queue_invitation, deliver_after, fetch_outbox, factory
):
    invitation = await queue_invitation()

    await deliver_after(hours=25)

    [message] = await fetch_outbox()
    assert (message.status, message.encrypted_body) == ("expired", None)
    assert (await factory.reload(invitation)).delivery_status == "failed"


@pytest.mark.parametrize(
    ("retry_after_seconds", "delay_seconds", "expected_count"),
    [(0, 5, 0), (0, 11, 1), (900, 600, 0), (900, 901, 1)],
)
async def test_temporary_failure_is_retried_after_its_delay(
    queue_notice, deliver_after, gateways, inbox, retry_after_seconds, delay_seconds, expected_count
):
    gateways.mail.errors = [TemporaryDeliveryError("down", timedelta(seconds=retry_after_seconds))]
    await queue_notice()
    await deliver_after(seconds=0)

    await deliver_after(seconds=delay_seconds)

    assert len(inbox.messages) == expected_count


async def test_retry_delay_doubles(queue_notice, deliver_after, gateways, fetch_outbox):
    gateways.mail.errors = [TemporaryDeliveryError("down")] * 2
    await queue_notice()
    await deliver_after(seconds=0)

    await deliver_after(seconds=100)

    [message] = await fetch_outbox()
    assert (message.next_attempt_at - get_now()).total_seconds() == pytest.approx(120, abs=5)


async def test_unexpected_error_does_not_block_later_messages(
    queue_notice, deliver_messages, gateways, inbox
):
    gateways.mail.errors = [ValueError("bug")]
    await queue_notice("first@example.org")
    await queue_notice("second@example.org")
    with pytest.raises(ValueError, match="bug"):
        await deliver_messages()

    await deliver_messages()

    assert [message.recipient for message in inbox.messages] == ["second@example.org"]


async def test_concurrent_workers_send_each_message_once(queue_notice, deliver_messages, inbox):
    recipients = [f"{index:02}@example.org" for index in range(20)]
    for recipient in recipients:
        await queue_notice(recipient)

    await asyncio.gather(*(deliver_messages() for _ in range(4)))

    assert sorted(message.recipient for message in inbox.messages) == recipients


async def test_message_is_due_again_when_its_worker_does_not_commit(
    queue_notice, resources, deliver_messages, inbox
):
    await queue_notice()
    async with open_context(resources) as context:
        await deliver_next_message(context)
        await context.db.rollback()

    await deliver_messages()

    assert len(inbox.messages) == 2


async def test_cleanup_deletes_old_finished_rows_only(
    queue_notice, deliver_messages, run_service, fetch_outbox
):
    await queue_notice()
    await deliver_messages()
    await queue_notice()

    with time_machine.travel(get_now() + timedelta(days=31)):
        await run_service(delete_finished_messages)

    assert [message.status for message in await fetch_outbox()] == ["pending"]
