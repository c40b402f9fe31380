"""The content of `dossier.json` in an export. Each `path` is relative to the archive's root."""

import datetime as dt
from uuid import UUID

from kiem.models.appointment import AppointmentStatus, AppointmentType
from kiem.models.media import DocumentKind
from kiem.models.user import Language
from kiem.schemas.base import ApiModel


class ExportedPractice(ApiModel):
    name: str
    street: str
    postcode: str
    city: str
    phone: str
    email: str


class ExportedDossier(ApiModel):
    id: UUID
    label: str
    given_name: str
    family_name: str
    date_of_birth: dt.date | None
    email: str | None
    phone: str | None
    language: Language
    start_date: dt.date
    due_date: dt.date
    archived_at: dt.datetime | None


class ExportedAppointment(ApiModel):
    id: UUID
    starts_at: dt.datetime
    duration_min: int
    type: AppointmentType
    scan_kind: str | None
    status: AppointmentStatus
    location: str | None
    note: str | None
    shared: bool


class ExportedScanImage(ApiModel):
    id: UUID
    path: str
    original_path: str | None
    width: int
    height: int


class ExportedScanStudy(ApiModel):
    id: UUID
    date: dt.date
    kind: str
    note: str | None
    shared: bool
    images: list[ExportedScanImage]


class ExportedDocument(ApiModel):
    id: UUID
    path: str
    title: str
    kind: DocumentKind
    page_count: int
    shared: bool
    shared_at: dt.datetime | None


class DossierExport(ApiModel):
    exported_at: dt.datetime
    practice: ExportedPractice
    dossier: ExportedDossier
    appointments: list[ExportedAppointment]
    scan_studies: list[ExportedScanStudy]
    documents: list[ExportedDocument]
