"""Who may download a stored file: whoever may see its item. Originals are for staff only."""

from dataclasses import dataclass
from typing import NoReturn

from sqlalchemy import or_, select

from kiem.access.audit import Activity, Actor, record_activity, record_denial
from kiem.access.client import is_shared_item, select_client_dossiers
from kiem.access.sessions import Caller
from kiem.access.staff import select_staff_dossiers
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.media import Document, ScanImage, ScanStudy
from kiem.models.practice import Staff


@dataclass(frozen=True)
class StoredFile:
    """A document's PDF, or one variant of `image` in the study `item`."""

    key: str
    item: ScanStudy | Document
    image: ScanImage | None = None

    @property
    def is_original(self) -> bool:
        return self.image is not None and self.key == self.image.original_key

    @property
    def is_deleted(self) -> bool:
        return any(row.deleted_at is not None for row in (self.item, self.image) if row)

    @property
    def activity(self) -> Activity:
        dossier_id = self.item.dossier_id
        if self.image is None:
            return Activity(AuditAction.READ, AuditObjectType.DOCUMENT, dossier_id, self.item.id)
        variants = {self.image.thumbnail_key: "thumbnail", self.image.original_key: "original"}
        detail = variants.get(self.key)
        return Activity(
            AuditAction.READ, AuditObjectType.SCAN_IMAGE, dossier_id, self.image.id, detail
        )


async def read_client_file(context: Context, caller: Caller, key: str) -> StoredFile:
    """Return the file under `key`, and log that `caller` reads it."""
    file = await _find_file(context, caller.actor, key)
    model = type(file.item)
    statement = select_client_dossiers(caller.session_id).join(model, is_shared_item(model))
    dossier = await context.db.scalar(statement.where(model.id == file.item.id))
    if dossier is None or file.is_deleted or file.is_original:
        await _refuse_file(context, caller.actor, file.activity)
    await record_activity(context, caller.actor, file.activity)
    return file


async def read_staff_file(context: Context, staff: Staff, key: str) -> StoredFile:
    """Return the file under `key`, and log that `staff` reads it."""
    file = await _find_file(context, staff, key)
    dossier = await context.db.scalar(
        select_staff_dossiers(staff).where(Dossier.id == file.item.dossier_id)
    )
    if dossier is None or file.is_deleted:
        await _refuse_file(context, staff, file.activity)
    await record_activity(context, staff, file.activity)
    return file


async def _find_file(context: Context, actor: Actor | Staff, key: str) -> StoredFile:
    """Search all dossiers, so that a denied attempt reaches the log of the file's practice."""
    key_columns = (ScanImage.storage_key, ScanImage.thumbnail_key, ScanImage.original_key)
    result = await context.db.execute(
        select(ScanStudy, ScanImage)
        .join(ScanImage)
        .where(or_(*(column == key for column in key_columns)))
    )
    if row := result.first():
        return StoredFile(key, *row)
    document = await context.db.scalar(select(Document).where(Document.storage_key == key))
    if document is None:
        activity = Activity(AuditAction.READ, AuditObjectType.DOSSIER, detail="unknown_file")
        await _refuse_file(context, actor, activity)
    return StoredFile(key, document)


async def _refuse_file(context: Context, actor: Actor | Staff, activity: Activity) -> NoReturn:
    await record_denial(context, actor, activity)
    raise ApiError(ErrorCode.NOT_FOUND, "file not found")
