import datetime as dt
from uuid import UUID

from kiem.schemas.base import ApiModel
from kiem.schemas.fields import CalendarDate, Name, OptionalText, Version
from kiem.schemas.sync import SyncList


class ClientScanImage(ApiModel):
    id: UUID
    storage_key: str
    thumbnail_key: str
    width: int
    height: int
    bytes: int


class ClientScanStudy(ApiModel):
    id: UUID
    dossier_id: UUID
    date: dt.date
    kind: str
    note: str | None
    updated_at: dt.datetime
    images: list[ClientScanImage]


class ClientScanStudyList(SyncList[ClientScanStudy]):
    pass


class StaffScanImage(ApiModel):
    id: UUID
    storage_key: str
    thumbnail_key: str
    original_key: str
    file_name: str
    width: int
    height: int
    bytes: int


class StaffScanStudy(ApiModel):
    id: UUID
    version: int
    dossier_id: UUID
    date: dt.date
    kind: str
    note: str | None
    shared: bool
    updated_at: dt.datetime
    images: list[StaffScanImage]


class ScanStudyFields(ApiModel):
    date: CalendarDate
    kind: Name
    note: OptionalText = None


class ScanStudyCreate(ScanStudyFields):
    id: UUID


class ScanStudyUpdate(ScanStudyFields):
    version: Version
