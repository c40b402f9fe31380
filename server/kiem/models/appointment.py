from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kiem.models.dossier import DossierItem

# SQL text, because PostgreSQL cannot match a partial index to a bound parameter in a cached plan.
IS_PLANNED = text("status = 'planned' AND deleted_at IS NULL")


class AppointmentType(StrEnum):
    CHECKUP = "checkup"
    SCAN = "scan"
    INTAKE = "intake"


class AppointmentStatus(StrEnum):
    PLANNED = "planned"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class Appointment(DossierItem):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint("duration_min > 0", name="positive_duration"),
        Index(None, "practice_id", "starts_at"),
        Index("ix_appointments_planned", "practice_id", "starts_at", postgresql_where=IS_PLANNED),
        Index(None, "dossier_id", "starts_at", postgresql_where=IS_PLANNED),
        Index(None, "starts_at", postgresql_where=IS_PLANNED),
    )

    # A copy of the dossier's, so that the agenda is one index range.
    practice_id: Mapped[UUID] = mapped_column(ForeignKey("practices.id"))
    starts_at: Mapped[datetime]
    # The time that the client saw before the appointment was moved.
    previous_starts_at: Mapped[datetime | None]
    # The `starts_at` for which a reminder was queued; a moved appointment gets a new one.
    reminded_starts_at: Mapped[datetime | None]
    duration_min: Mapped[int]
    type: Mapped[AppointmentType]
    scan_kind: Mapped[str | None]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.PLANNED)
    cancelled_by_end_of_care: Mapped[bool] = mapped_column(default=False)
    location: Mapped[str | None]
    note: Mapped[str | None]
