from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kiem.models.base import Base, Versioned


class StaffRole(StrEnum):
    MIDWIFE = "midwife"
    ASSISTANT = "assistant"
    ADMIN = "admin"


class Practice(Versioned, Base):
    __tablename__ = "practices"

    name: Mapped[str]
    street: Mapped[str]
    postcode: Mapped[str]
    city: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    urgent_phone: Mapped[str | None]
    when_to_call: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class Staff(Base):
    __tablename__ = "staff"
    __table_args__ = (UniqueConstraint("practice_id", "user_id"),)

    practice_id: Mapped[UUID] = mapped_column(ForeignKey("practices.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    role: Mapped[StaffRole]
