"""Secrets that prove who a user is. Codes and tokens are stored as keyed hashes."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kiem.models.base import Base
from kiem.models.invitation import InvitationChannel
from kiem.models.user import SessionAudience


class SecondFactorMethod(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    TOTP = "totp"
    TOTP_ENROLLMENT = "totp_enrollment"


class SignInChallenge(Base):
    """A sign-in that has passed its first step and awaits a code."""

    __tablename__ = "sign_in_challenges"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    audience: Mapped[SessionAudience]
    method: Mapped[SecondFactorMethod]
    code_hash: Mapped[str | None]
    encrypted_totp_secret: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class TotpCredential(Base):
    __tablename__ = "totp_credentials"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    encrypted_secret: Mapped[str]
    # Only a later timecode is accepted, which prevents replay.
    last_timecode: Mapped[int] = mapped_column(BigInteger)


class RecoveryCode(Base):
    __tablename__ = "recovery_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class ContactVerification(Base):
    """A code sent to `target`, for a user's contact change or an SMS invitation's new account."""

    __tablename__ = "contact_verifications"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, invitation_id) = 1", name="one_owner"),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    invitation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invitations.id", ondelete="CASCADE"), unique=True
    )
    channel: Mapped[InvitationChannel]
    target: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class KnownNetwork(Base):
    """A network from which the user signed in or reset the password.

    The account-wide sign-in limit does not apply to it, so an attacker cannot lock the user out.
    """

    __tablename__ = "known_networks"
    __table_args__ = (UniqueConstraint("user_id", "network_hash"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    network_hash: Mapped[str]
    expires_at: Mapped[datetime]
