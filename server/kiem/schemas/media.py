from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from kiem.schemas.base import ApiModel

StorageKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]{1,100}$")]


class FileUpload(ApiModel):
    id: UUID
    file: UploadFile


class MediaLink(ApiModel):
    url: str
    expires_at: datetime


class DeletedItem(ApiModel):
    id: UUID
    item_type: Literal["scan_study", "scan_image", "document"]
    description: str = Field(description="A study's kind, an image's file name or a title.")
    study_date: date | None = None
    deleted_at: datetime
