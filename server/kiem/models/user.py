from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kiem.clock import get_now
from kiem.models.base import Base


class Language(StrEnum):
    NL = "nl"
    EN = "en"
    TR = "tr"
    AR = "ar"
    PL = "pl"
    DE = "de"
    FR = "fr"
    ES = "es"
    ZH = "zh"
    UK = "uk"


class SessionAudience(StrEnum):
    APP = "app"
    CONSOLE = "console"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class FeedbackKind(StrEnum):
    SUPPORT = "support"
    FEEDBACK = "feedback"


class User(Base):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    # Set only after the user has proved that she receives messages at this number.
    phone: Mapped[str | None]
    password_hash: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.NL)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class UserSession(Base):
    """One sign-in on one device. Deleting the row ends the session."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    audience: Mapped[SessionAudience]
    totp_verified: Mapped[bool] = mapped_column(default=False)
    refresh_token_id: Mapped[UUID] = mapped_column(default=uuid4)
    failed_password_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]


class Feedback(Base):
    __tablename__ = "feedback"
    __table_args__ = (CheckConstraint("char_length(body) <= 2000", name="body_length"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[FeedbackKind]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
