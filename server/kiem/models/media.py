import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kiem.clock import get_now
from kiem.models.base import Base
from kiem.models.dossier import DossierItem


class DocumentKind(StrEnum):
    PREGNANCY_CARD = "pregnancy_card"
    OTHER = "other"


class ScanStudy(DossierItem):
    __tablename__ = "scan_studies"

    date: Mapped[dt.date]
    kind: Mapped[str]
    note: Mapped[str | None]


class ScanImage(Base):
    __tablename__ = "scan_images"

    study_id: Mapped[UUID] = mapped_column(ForeignKey("scan_studies.id"), index=True)
    storage_key: Mapped[str] = mapped_column(unique=True)
    thumbnail_key: Mapped[str] = mapped_column(unique=True)
    # The file as uploaded, with its metadata: for the practice only.
    original_key: Mapped[str] = mapped_column(unique=True)
    file_name: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    bytes: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[dt.datetime | None]


class Document(DossierItem):
    __tablename__ = "documents"

    title: Mapped[str]
    kind: Mapped[DocumentKind]
    storage_key: Mapped[str] = mapped_column(unique=True)
    file_name: Mapped[str]
    bytes: Mapped[int]
    page_count: Mapped[int]
    created_at: Mapped[dt.datetime] = mapped_column(default=get_now)
