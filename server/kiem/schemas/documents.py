from datetime import datetime
from uuid import UUID

from kiem.models.media import DocumentKind
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Name, Version
from kiem.schemas.media import FileUpload
from kiem.schemas.sync import SyncList


class ClientDocument(ApiModel):
    id: UUID
    dossier_id: UUID
    title: str
    kind: DocumentKind
    storage_key: str
    bytes: int
    page_count: int
    shared_at: datetime | None
    updated_at: datetime


class ClientDocumentList(SyncList[ClientDocument]):
    pass


class StaffDocument(ApiModel):
    id: UUID
    version: int
    dossier_id: UUID
    title: str
    kind: DocumentKind
    storage_key: str
    file_name: str
    bytes: int
    page_count: int
    shared: bool
    shared_at: datetime | None
    created_at: datetime
    updated_at: datetime


class DocumentUpload(FileUpload):
    title: Name
    kind: DocumentKind


class DocumentUpdate(ApiModel):
    version: Version
    title: Name
    kind: DocumentKind
