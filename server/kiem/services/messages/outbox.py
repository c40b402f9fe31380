"""Writes outbox rows. `delivery` reads them."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter

from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import decrypt_text, encrypt_text
from kiem.gateways.mail import Mail
from kiem.gateways.push import Push
from kiem.gateways.sms import Sms
from kiem.models.outbox import MessageChannel, OutboxMessage
from kiem.settings import Settings

MessageBody = Mail | Sms | Push

_CHANNELS_BY_BODY_TYPE = {
    Mail: MessageChannel.EMAIL,
    Sms: MessageChannel.SMS,
    Push: MessageChannel.PUSH,
}
_ADAPTERS_BY_CHANNEL = {
    channel: TypeAdapter[MessageBody](body_type)
    for body_type, channel in _CHANNELS_BY_BODY_TYPE.items()
}


def add_outbox_message(
    context: Context,
    body: MessageBody,
    *,
    expires_at: datetime,
    **preconditions: UUID | datetime,
) -> None:
    """Queue `body` in the context's transaction.

    `preconditions` are the columns of `OutboxMessage` that name what must hold at delivery.
    """
    channel = _CHANNELS_BY_BODY_TYPE[type(body)]
    serialized_body = _ADAPTERS_BY_CHANNEL[channel].dump_json(body).decode()
    now = get_now()
    context.db.add(
        OutboxMessage(
            channel=channel,
            encrypted_body=encrypt_text(context.settings, serialized_body),
            queued_at=now,
            next_attempt_at=now,
            expires_at=expires_at,
            **preconditions,
        )
    )
    context.has_queued_messages = True


def decrypt_body(settings: Settings, message: OutboxMessage) -> MessageBody:
    if message.encrypted_body is None:
        raise ValueError(f"outbox message with status {message.status} has no body")
    serialized_body = decrypt_text(settings, message.encrypted_body)
    return _ADAPTERS_BY_CHANNEL[message.channel].validate_json(serialized_body)
