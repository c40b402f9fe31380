from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from kiem.models.appointment import AppointmentType
from kiem.models.invitation import InvitationChannel
from kiem.models.user import Language
from kiem.phone_numbers import format_phone_number
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import (
    CalendarDate,
    Line,
    Name,
    OptionalDate,
    OptionalEmail,
    OptionalPhone,
    Version,
)
from kiem.schemas.practices import PracticeDetails

ItemIds = Annotated[list[UUID], Field(max_length=500)]


class ClientDossier(ApiModel):
    id: UUID
    practice_id: UUID
    label: str = Field(description="Empty when the app should show the due date instead.")
    given_name: str
    family_name: str
    start_date: date
    due_date: date
    archived_at: datetime | None
    cursor: str = Field(description="Changes when anything that the client can see changes.")
    practice: PracticeDetails


class InviteState(StrEnum):
    NONE = "none"
    SENDING = "sending"
    SENT = "sent"
    UNDELIVERED = "undelivered"
    EXPIRED = "expired"
    REVOKED = "revoked"
    BLOCKED = "blocked"
    ACCEPTED = "accepted"


class DossierReference(ApiModel):
    id: UUID
    given_name: str
    family_name: str
    due_date: date


class StaffDossierBase(DossierReference):
    email: str | None
    phone: str | None
    start_date: date
    visible: bool
    archived_at: datetime | None
    invite_state: InviteState

    @computed_field
    def phone_display(self) -> str | None:
        return self.phone and format_phone_number(self.phone)


class NextAppointment(ApiModel):
    starts_at: datetime
    type: AppointmentType


class DossierSummary(StaffDossierBase):
    next_appointment: NextAppointment | None


class DossierPage(ApiModel):
    items: list[DossierSummary]
    total: int
    page: int
    page_size: int


class InvitationSummary(ApiModel):
    channel: InvitationChannel
    target: str
    created_at: datetime
    expires_at: datetime
    accepted_at: datetime | None


class LinkedAccount(ApiModel):
    email: str


class ItemCounts(ApiModel):
    appointments: int
    scans: int
    documents: int


class StaffDossier(StaffDossierBase):
    version: int
    date_of_birth: date | None
    language: Language
    label: str
    invitation: InvitationSummary | None
    linked_account: LinkedAccount | None
    counts: ItemCounts


class DossierSearch(ApiModel):
    search: Line = ""
    filter: Literal["in_care", "invite_open", "archived", "all"] = "in_care"
    sort: Literal["name", "due_date"] = "due_date"
    order: Literal["asc", "desc"] = "asc"
    page: int = Field(default=1, ge=1, le=100_000)
    page_size: int = Field(default=25, ge=1, le=100)


class ContactDetails(ApiModel):
    email: OptionalEmail = None
    phone: OptionalPhone = None


class DossierFields(ContactDetails):
    given_name: Name
    family_name: Name
    date_of_birth: OptionalDate = None
    language: Language
    label: Line = ""
    start_date: CalendarDate


class DossierCreate(DossierFields):
    id: UUID
    due_date: OptionalDate = None
    invite_channel: InvitationChannel | None = None


class DossierUpdate(DossierFields):
    version: Version
    due_date: CalendarDate


class VisibilityUpdate(ApiModel):
    visible: bool


class InvitationCreate(ApiModel):
    channel: InvitationChannel


class EndOfCareRequest(ApiModel):
    cancel_appointments: bool


class SharingUpdate(ApiModel):
    shared: bool
    appointment_ids: ItemIds = Field(default_factory=list)
    scan_study_ids: ItemIds = Field(default_factory=list)
    document_ids: ItemIds = Field(default_factory=list)
