"""Sends the outbox rows that are due, at least once each.

A row stays locked while it is sent. If the worker dies, the lock ends with its connection and the
row is due again.
"""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, select, update

from kiem.clock import get_now
from kiem.context import Context
from kiem.gateways.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnregisteredDeviceError,
)
from kiem.gateways.mail import Mail
from kiem.gateways.push import Push
from kiem.gateways.sms import Sms
from kiem.models.appointment import Appointment
from kiem.models.dossier import Dossier
from kiem.models.invitation import (
    DeliveryStatus,
    Invitation,
    InvitationBase,
    InvitationStatus,
    StaffInvitation,
)
from kiem.models.outbox import MessageChannel, MessageStatus, OutboxMessage
from kiem.models.user import DeviceToken
from kiem.services.messages.outbox import decrypt_body
from kiem.services.messages.push import select_reachable_devices
from kiem.services.messages.reminders import build_reminder_condition

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY_DOUBLINGS = 6
FINISHED_MESSAGE_RETENTION = timedelta(days=30)

logger = structlog.get_logger()


async def deliver_due_messages(context: Context) -> None:
    """Commit after each message, so that a crash repeats at most one."""
    while await deliver_next_message(context):
        await context.db.commit()


async def deliver_next_message(context: Context) -> bool:
    """Return False when no unlocked message is due."""
    message = await context.db.scalar(
        select(OutboxMessage)
        .where(
            OutboxMessage.status == MessageStatus.PENDING,
            OutboxMessage.next_attempt_at <= get_now(),
        )
        # A user who waits for a sign-in code goes before the day's batch of reminders.
        .order_by(OutboxMessage.channel == MessageChannel.PUSH, OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if message is None:
        return False
    if message.expires_at > get_now() and await _check_preconditions(context, message):
        await _attempt_delivery(context, message)
    else:
        await _finish_message(context, message, MessageStatus.EXPIRED)
    return True


async def delete_finished_messages(context: Context) -> None:
    await context.db.execute(
        delete(OutboxMessage).where(
            OutboxMessage.status != MessageStatus.PENDING,
            OutboxMessage.queued_at < get_now() - FINISHED_MESSAGE_RETENTION,
        )
    )


async def _check_preconditions(context: Context, message: OutboxMessage) -> bool:
    if reference := _find_invitation_reference(message):
        model, invitation_id = reference
        condition = exists().where(
            model.id == invitation_id,
            model.status == InvitationStatus.PENDING,
            model.expires_at > get_now(),
        )
    elif message.device_token_id:
        devices = select_reachable_devices().where(
            DeviceToken.id == message.device_token_id, Dossier.id == message.dossier_id
        )
        if message.appointment_id:
            devices = devices.join(Appointment, build_reminder_condition()).where(
                Appointment.id == message.appointment_id,
                Appointment.starts_at == message.appointment_starts_at,
            )
        condition = devices.exists()
    else:
        return True
    return bool(await context.db.scalar(select(condition)))


async def _attempt_delivery(context: Context, message: OutboxMessage) -> None:
    log = logger.bind(message_id=str(message.id), channel=message.channel)
    message.attempt_count += 1
    try:
        await _send_message(context, message)
    except TemporaryDeliveryError as error:
        log.warning("delivery_postponed", reason=str(error))
        _schedule_retry(message, error.retry_after)
    except PermanentDeliveryError as error:
        log.warning("delivery_failed", reason=str(error))
        await _finish_message(context, message, MessageStatus.FAILED)
        if isinstance(error, UnregisteredDeviceError):
            await context.db.execute(
                delete(DeviceToken).where(DeviceToken.id == message.device_token_id)
            )
    except Exception:
        # Without a committed retry this row would be selected again and block all others.
        _schedule_retry(message)
        await context.db.commit()
        raise
    else:
        await _finish_message(context, message, MessageStatus.SENT)


async def _send_message(context: Context, message: OutboxMessage) -> None:
    match decrypt_body(context.settings, message):
        case Mail() as mail:
            await context.gateways.mail.send_mail(mail)
        case Sms() as sms:
            await context.gateways.sms.send_sms(sms)
        case Push() as push:
            await context.gateways.push.send_push(push)


def _schedule_retry(message: OutboxMessage, minimum_delay: timedelta = timedelta(0)) -> None:
    backoff = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count - 1, MAX_RETRY_DELAY_DOUBLINGS)
    message.next_attempt_at = min(get_now() + max(backoff, minimum_delay), message.expires_at)


async def _finish_message(context: Context, message: OutboxMessage, status: MessageStatus) -> None:
    message.status = status
    message.encrypted_body = None
    if reference := _find_invitation_reference(message):
        model, invitation_id = reference
        is_sent = status == MessageStatus.SENT
        await context.db.execute(
            update(model)
            .where(model.id == invitation_id)
            .values(delivery_status=DeliveryStatus.SENT if is_sent else DeliveryStatus.FAILED)
        )


def _find_invitation_reference(message: OutboxMessage) -> tuple[type[InvitationBase], UUID] | None:
    if message.invitation_id:
        return Invitation, message.invitation_id
    if message.staff_invitation_id:
        return StaffInvitation, message.staff_invitation_id
    return None
