from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kiem.models.appointment import AppointmentStatus, AppointmentType
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Instant, OptionalLine, OptionalText, Version
from kiem.schemas.sync import SyncList

MAX_DURATION_MINUTES = 8 * 60


class ClientAppointment(ApiModel):
    id: UUID
    dossier_id: UUID
    starts_at: datetime
    previous_starts_at: datetime | None
    duration_min: int
    type: AppointmentType
    scan_kind: str | None
    status: AppointmentStatus
    location: str | None
    note: str | None
    updated_at: datetime


class ClientAppointmentList(SyncList[ClientAppointment]):
    pass


class StaffAppointment(ApiModel):
    id: UUID
    version: int
    dossier_id: UUID
    starts_at: datetime
    duration_min: int
    type: AppointmentType
    scan_kind: str | None
    status: AppointmentStatus
    location: str | None
    note: str | None
    shared: bool
    updated_at: datetime


class AppointmentFields(ApiModel):
    starts_at: Instant
    duration_min: Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES)]
    type: AppointmentType
    scan_kind: OptionalLine = None
    location: OptionalLine = None
    note: OptionalText = None
    shared: bool


class AppointmentCreate(AppointmentFields):
    id: UUID


class AppointmentUpdate(AppointmentFields):
    version: Version


class AppointmentStatusUpdate(ApiModel):
    version: Version
    status: AppointmentStatus
