from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kiem.clock import get_now
from kiem.models.base import Base, Versioned
from kiem.models.user import Language

PREGNANCY_LENGTH_DAYS = 280
MAX_DUE_DATE_ADJUSTMENT_DAYS = 30


class Dossier(Versioned, Base):
    __tablename__ = "dossiers"
    __table_args__ = (
        CheckConstraint(
            f"abs(due_date - start_date - {PREGNANCY_LENGTH_DAYS})"
            f" <= {MAX_DUE_DATE_ADJUSTMENT_DAYS}",
            name="due_date_range",
        ),
        CheckConstraint("email IS NOT NULL OR phone IS NOT NULL", name="has_contact"),
        Index(None, "practice_id", "due_date"),
    )

    practice_id: Mapped[UUID] = mapped_column(ForeignKey("practices.id"))
    client_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    label: Mapped[str] = mapped_column(default="")
    given_name: Mapped[str]
    family_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.NL)
    date_of_birth: Mapped[date | None]
    # Name, e-mail and phone without case or accents; see `services.dossiers.search`.
    search_text: Mapped[str]
    start_date: Mapped[date]
    due_date: Mapped[date]
    visible: Mapped[bool] = mapped_column(default=True)
    archived_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The last change to the dossier or any item, and the last one that the client can see.
    changed_at: Mapped[datetime] = mapped_column(default=get_now)
    client_changed_at: Mapped[datetime] = mapped_column(default=get_now)


class DossierItem(Versioned, Base):
    """Something that staff can share. Deletion only sets `deleted_at`: it is a legal record."""

    __abstract__ = True

    dossier_id: Mapped[UUID] = mapped_column(ForeignKey("dossiers.id"), index=True)
    shared: Mapped[bool] = mapped_column(default=False)
    shared_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]
