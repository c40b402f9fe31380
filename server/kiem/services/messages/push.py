"""Queues change pushes and reminders. Their texts are generic: a lock screen shows them."""

from datetime import datetime, time, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, or_, select, update

from kiem.clock import PRACTICE_TIME_ZONE, get_now, get_start_of_day
from kiem.context import Context
from kiem.gateways.push import Push
from kiem.models.appointment import Appointment, AppointmentStatus
from kiem.models.dossier import Dossier
from kiem.models.outbox import MessageStatus, OutboxMessage
from kiem.models.user import DevicePlatform, DeviceToken, Language, User
from kiem.services.messages.outbox import add_outbox_message
from kiem.services.messages.texts import load_texts

PUSH_TITLE = "Kiem"
CHANGE_PUSH_INTERVAL = timedelta(minutes=1)
CHANGE_PUSH_LIFETIME = timedelta(hours=12)
REMINDER_START_TIME = time(10)
REMINDER_END_TIME = time(20)


def select_reachable_devices() -> Select[UUID, str, DevicePlatform, Language]:
    """Select, joined to `Dossier`, the devices that may get a push about that dossier."""
    return (
        select(DeviceToken.id, DeviceToken.token, DeviceToken.platform, User.language)
        .join(User, User.id == DeviceToken.user_id)
        .join(Dossier, Dossier.client_user_id == User.id)
        .where(User.push_enabled, Dossier.visible, Dossier.archived_at.is_(None))
    )


def build_reminder_condition() -> ColumnElement[bool]:
    """Match an `Appointment`, with its `Dossier`, that the client still expects to attend."""
    return and_(
        Appointment.dossier_id == Dossier.id,
        Appointment.shared,
        Appointment.status == AppointmentStatus.PLANNED,
        Appointment.deleted_at.is_(None),
    )


async def queue_change_push(context: Context, dossier: Dossier) -> None:
    """Push the first change at once, and none for the changes in the minute after it.

    The caller holds the dossier's row lock, which serializes the check for an earlier push.
    """
    if dossier.client_user_id is None:
        return
    now = get_now()
    has_recent_push = exists().where(
        OutboxMessage.dossier_id == dossier.id,
        OutboxMessage.device_token_id == DeviceToken.id,
        OutboxMessage.appointment_id.is_(None),
        or_(
            OutboxMessage.status == MessageStatus.PENDING,
            and_(
                OutboxMessage.status == MessageStatus.SENT,
                OutboxMessage.queued_at > now - CHANGE_PUSH_INTERVAL,
            ),
        ),
    )
    devices = await context.db.execute(
        select_reachable_devices().where(Dossier.id == dossier.id, ~has_recent_push)
    )
    for device_id, token, platform, language in devices:
        push = _build_push(token, platform, language, "change", now + CHANGE_PUSH_LIFETIME)
        add_outbox_message(
            context,
            push,
            expires_at=push.expires_at,
            dossier_id=dossier.id,
            device_token_id=device_id,
        )


async def queue_reminders(context: Context, now: datetime) -> None:
    """In the daytime, queue one reminder for each of tomorrow's appointments that lacks one."""
    local_now = now.astimezone(PRACTICE_TIME_ZONE)
    if not REMINDER_START_TIME <= local_now.time() < REMINDER_END_TIME:
        return
    tomorrow = local_now.date() + timedelta(days=1)
    expires_at = datetime.combine(local_now.date(), REMINDER_END_TIME, PRACTICE_TIME_ZONE)
    result = await context.db.execute(
        select_reachable_devices()
        .add_columns(Dossier.id, Appointment.id, Appointment.starts_at)
        .join(Appointment, build_reminder_condition())
        .where(
            Appointment.starts_at >= get_start_of_day(tomorrow),
            Appointment.starts_at < get_start_of_day(tomorrow + timedelta(days=1)),
            Appointment.reminded_starts_at.is_distinct_from(Appointment.starts_at),
        )
        .with_for_update(of=Appointment, skip_locked=True)
    )
    appointment_ids = set()
    for device_id, token, platform, language, dossier_id, appointment_id, starts_at in result:
        appointment_ids.add(appointment_id)
        add_outbox_message(
            context,
            _build_push(token, platform, language, "reminder", expires_at),
            expires_at=expires_at,
            dossier_id=dossier_id,
            device_token_id=device_id,
            appointment_id=appointment_id,
            appointment_starts_at=starts_at,
        )
    # A bulk update leaves `version` alone, so an editor that staff have open stays valid.
    await context.db.execute(
        update(Appointment)
        .where(Appointment.id.in_(appointment_ids))
        .values(reminded_starts_at=Appointment.starts_at)
    )


async def drop_dossier_messages(context: Context, dossier_id: UUID) -> None:
    """Delete the dossier's pending pushes and reminders, except one that is being sent."""
    pending_ids = (
        select(OutboxMessage.id)
        .where(
            OutboxMessage.dossier_id == dossier_id, OutboxMessage.status == MessageStatus.PENDING
        )
        .with_for_update(skip_locked=True)
    )
    await context.db.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(pending_ids)))


def _build_push(
    token: str,
    platform: DevicePlatform,
    language: Language,
    text_key: Literal["change", "reminder"],
    expires_at: datetime,
) -> Push:
    text = load_texts(language)["push"][text_key]
    return Push(token, platform.value, PUSH_TITLE, text, expires_at)
