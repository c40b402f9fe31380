"""Deleted studies, images and documents, which an admin can list and purge."""

from uuid import UUID

from sqlalchemy import delete, select

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import lock_staff_dossier, read_staff_dossier
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.media import Document, ScanImage, ScanStudy
from kiem.models.practice import Staff
from kiem.schemas.media import DeletedItem
from kiem.services.media.stored_files import delete_files


async def list_deleted_items(context: Context, admin: Staff, dossier_id: UUID) -> list[DeletedItem]:
    dossier = await read_staff_dossier(context, admin, dossier_id)
    items = await _fetch_deleted_items(context, dossier)
    return sorted(items, key=lambda item: item.deleted_at, reverse=True)


async def purge_item(context: Context, admin: Staff, dossier_id: UUID, item_id: UUID) -> None:
    """Remove the rows and files of a deleted item permanently."""
    dossier = await lock_staff_dossier(context, admin, dossier_id)
    items_by_id = {item.id: item for item in await _fetch_deleted_items(context, dossier)}
    item = items_by_id.get(item_id)
    if item is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"deleted item {item_id} not found")
    keys = await _delete_rows(context, item)
    activity = Activity(AuditAction.PURGE, AuditObjectType(item.item_type), dossier.id, item.id)
    await record_activity(context, admin, activity)
    # Committed first, so that no file is destroyed without its audit event.
    await context.db.commit()
    await delete_files(context.gateways.storage, keys)


async def _fetch_deleted_items(context: Context, dossier: Dossier) -> list[DeletedItem]:
    """Return the deleted items. The images of a deleted study count as part of that study."""
    studies = select(
        ScanStudy.id,
        ScanStudy.kind.label("description"),
        ScanStudy.date.label("study_date"),
        ScanStudy.deleted_at,
    ).where(ScanStudy.dossier_id == dossier.id, ScanStudy.deleted_at.is_not(None))
    images = (
        select(
            ScanImage.id,
            ScanImage.file_name.label("description"),
            ScanStudy.date.label("study_date"),
            ScanImage.deleted_at,
        )
        .join_from(ScanImage, ScanStudy)
        .where(ScanStudy.dossier_id == dossier.id, ScanStudy.deleted_at.is_(None))
        .where(ScanImage.deleted_at.is_not(None))
    )
    documents = select(Document.id, Document.title.label("description"), Document.deleted_at).where(
        Document.dossier_id == dossier.id, Document.deleted_at.is_not(None)
    )
    statements = {"scan_study": studies, "scan_image": images, "document": documents}
    return [
        DeletedItem(item_type=item_type, **row)
        for item_type, statement in statements.items()
        for row in (await context.db.execute(statement)).mappings()
    ]


async def _delete_rows(context: Context, item: DeletedItem) -> list[str]:
    """Delete the rows of `item` and return the storage keys that they held."""
    if item.item_type == "document":
        statement = delete(Document).where(Document.id == item.id).returning(Document.storage_key)
        return list(await context.db.scalars(statement))
    is_study = item.item_type == "scan_study"
    image_rows = await context.db.execute(
        delete(ScanImage)
        .where((ScanImage.study_id if is_study else ScanImage.id) == item.id)
        .returning(ScanImage.storage_key, ScanImage.thumbnail_key, ScanImage.original_key)
    )
    if is_study:
        await context.db.execute(delete(ScanStudy).where(ScanStudy.id == item.id))
    return [key for row in image_rows for key in row]
