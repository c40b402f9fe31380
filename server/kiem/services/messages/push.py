"""Builds pushes and queues the one for a change. Texts are generic: a lock screen shows them."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import Select, and_, delete, exists, or_, select

from kiem.clock import get_now
from kiem.context import Context
from kiem.gateways.push import Push
from kiem.models.dossier import Dossier
from kiem.models.outbox import MessageStatus, OutboxMessage
from kiem.models.user import DevicePlatform, DeviceToken, Language, User
from kiem.services.messages.outbox import add_outbox_message
from kiem.services.messages.texts import load_texts

PUSH_TITLE = "Kiem"
CHANGE_PUSH_INTERVAL = timedelta(minutes=1)
CHANGE_PUSH_LIFETIME = timedelta(hours=12)


def select_reachable_devices() -> Select[UUID, str, DevicePlatform, Language]:
    """Select, joined to `Dossier`, the devices that may get a push about that dossier."""
    return (
        select(DeviceToken.id, DeviceToken.token, DeviceToken.platform, User.language)
        .join(User, User.id == DeviceToken.user_id)
        .join(Dossier, Dossier.client_user_id == User.id)
        .where(User.push_enabled, Dossier.visible, Dossier.archived_at.is_(None))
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
        push = build_push(token, platform, language, "change", now + CHANGE_PUSH_LIFETIME)
        add_outbox_message(
            context,
            push,
            expires_at=push.expires_at,
            dossier_id=dossier.id,
            device_token_id=device_id,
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


def build_push(
    token: str,
    platform: DevicePlatform,
    language: Language,
    text_key: Literal["change", "reminder"],
    expires_at: datetime,
) -> Push:
    text = load_texts(language)["push"][text_key]
    return Push(token, platform.value, PUSH_TITLE, text, expires_at)
