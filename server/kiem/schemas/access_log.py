import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kiem.models.audit import ActorRole, AuditAction, AuditObjectType, AuditOutcome
from kiem.models.practice import StaffRole
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import CalendarDate

AuditCursor = Annotated[UUID, Field(description="The `nextCursor` of the previous page.")]


class AuditFilter(ApiModel):
    actor_id: UUID | None = None
    dossier_id: UUID | None = None
    first_day: CalendarDate | None = Field(default=None, alias="from")
    last_day: CalendarDate | None = Field(default=None, alias="to")


class AuditPageRequest(AuditFilter):
    cursor: AuditCursor | None = None


class AuditEntry(ApiModel):
    id: UUID
    occurred_at: dt.datetime
    action: AuditAction
    outcome: AuditOutcome
    actor_id: UUID | None
    actor_name: str
    actor_role: ActorRole
    dossier_id: UUID | None
    client_name: str | None
    object_type: AuditObjectType
    object_id: UUID | None
    detail: str | None
    network_address: str | None


class AuditPage(ApiModel):
    items: list[AuditEntry]
    next_cursor: UUID | None


class AuditActor(ApiModel):
    id: UUID
    name: str


class ClientAccessEntry(ApiModel):
    """One staff member on one day. It names no item, so it reveals none that is not shared."""

    date: dt.date
    actor_name: str
    actor_role: StaffRole
    action: Literal["viewed", "exported"]


class ClientAccessPage(ApiModel):
    items: list[ClientAccessEntry]
    next_cursor: dt.date | None
