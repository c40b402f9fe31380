from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kiem.clock import get_now
from kiem.models.base import Base
from kiem.models.practice import StaffRole

INVITATION_LIFETIME = timedelta(days=14)
MAX_DATE_OF_BIRTH_ATTEMPTS = 5
IS_PENDING = text("status = 'pending'")


class InvitationChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class InvitationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    REVOKED = "revoked"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


def calculate_invitation_expiry() -> datetime:
    return get_now() + INVITATION_LIFETIME


class InvitationBase(Base):
    """A single-use code. It is valid while `status` is pending and `expires_at` lies ahead."""

    __abstract__ = True

    code_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.PENDING)
    delivery_status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime] = mapped_column(default=calculate_invitation_expiry)
    accepted_at: Mapped[datetime | None]


class Invitation(InvitationBase):
    __tablename__ = "invitations"
    __table_args__ = (
        Index(None, "dossier_id", "created_at"),
        Index(None, "dossier_id", unique=True, postgresql_where=IS_PENDING),
    )

    dossier_id: Mapped[UUID] = mapped_column(ForeignKey("dossiers.id"))
    channel: Mapped[InvitationChannel]
    target: Mapped[str]
    wrong_date_of_birth_count: Mapped[int] = mapped_column(default=0)


class StaffInvitation(InvitationBase):
    __tablename__ = "staff_invitations"
    __table_args__ = (
        Index(None, "practice_id", "email", unique=True, postgresql_where=IS_PENDING),
    )

    practice_id: Mapped[UUID] = mapped_column(ForeignKey("practices.id"))
    email: Mapped[str]
    role: Mapped[StaffRole]
