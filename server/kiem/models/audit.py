from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from kiem.models.base import Base

IS_STAFF_EVENT = text("actor_role IN ('midwife', 'assistant', 'admin')")


class AuditAction(StrEnum):
    CREATE = "create"
    READ = "read"
    UPDATE = "update"
    DELETE = "delete"
    SEARCH = "search"
    EXPORT = "export"
    PURGE = "purge"
    SHARE = "share"
    UNSHARE = "unshare"
    CHANGE_STATUS = "change_status"
    SIGN_IN = "sign_in"


class AuditOutcome(StrEnum):
    SUCCESS = "success"
    DENIED = "denied"


class ActorRole(StrEnum):
    MIDWIFE = "midwife"
    ASSISTANT = "assistant"
    ADMIN = "admin"
    CLIENT = "client"
    ANONYMOUS = "anonymous"


class AuditObjectType(StrEnum):
    DOSSIER = "dossier"
    APPOINTMENT = "appointment"
    SCAN_STUDY = "scan_study"
    SCAN_IMAGE = "scan_image"
    DOCUMENT = "document"
    INVITATION = "invitation"
    ACCOUNT = "account"
    PRACTICE = "practice"
    STAFF = "staff"
    AGENDA = "agenda"
    ACCESS_LOG = "access_log"


class AuditEvent(Base):
    """One line of the NEN 7513 access log.

    A trigger refuses updates and deletes. There are no foreign keys, so that an event outlives
    whatever it names.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "practice_id", "occurred_at"),
        Index(None, "practice_id", "actor_id", "occurred_at", postgresql_where=IS_STAFF_EVENT),
        Index(None, "dossier_id", "occurred_at"),
    )

    occurred_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    action: Mapped[AuditAction]
    outcome: Mapped[AuditOutcome]
    actor_id: Mapped[UUID | None]
    actor_name: Mapped[str]
    actor_role: Mapped[ActorRole]
    practice_id: Mapped[UUID | None]
    dossier_id: Mapped[UUID | None]
    object_type: Mapped[AuditObjectType]
    object_id: Mapped[UUID | None]
    detail: Mapped[str | None]
    network_address: Mapped[str | None]
