from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kiem.models.base import Base


class MessageChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"
    PUSH = "push"


class MessageStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    EXPIRED = "expired"


class OutboxMessage(Base):
    """A mail, SMS or push, written in the transaction that causes it.

    The ids name what must still hold at delivery. They are not foreign keys: a row stays locked
    while it is sent, and a cascading delete would make a request wait for that.
    """

    __tablename__ = "outbox_messages"
    __table_args__ = (
        CheckConstraint(
            "(status = 'pending') = (encrypted_body IS NOT NULL)", name="body_only_while_pending"
        ),
        Index(
            "ix_outbox_messages_due", "next_attempt_at", postgresql_where=text("status = 'pending'")
        ),
    )

    channel: Mapped[MessageChannel]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.PENDING)
    encrypted_body: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    queued_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    invitation_id: Mapped[UUID | None]
    staff_invitation_id: Mapped[UUID | None]
    dossier_id: Mapped[UUID | None] = mapped_column(index=True)
    device_token_id: Mapped[UUID | None]
    appointment_id: Mapped[UUID | None]
    appointment_starts_at: Mapped[datetime | None]
