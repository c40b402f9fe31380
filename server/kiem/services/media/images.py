"""Adds images to a scan study and deletes them. Neither changes the study's version."""

from uuid import UUID

from sqlalchemy import select

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import get_staff_item, lock_staff_dossier
from kiem.clock import get_now
from kiem.context import Context, release_connection
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.media import ScanImage, ScanStudy
from kiem.models.practice import Staff
from kiem.schemas.media import FileUpload
from kiem.services.changes import find_retried_row, mark_item_changed
from kiem.services.media.file_names import normalize_upload_name
from kiem.services.media.image_processing import process_image
from kiem.services.media.stored_files import check_upload_size, delete_files, store_image
from kiem.services.media.threads import run_decoder


async def add_image(
    context: Context, staff: Staff, dossier_id: UUID, study_id: UUID, upload: FileUpload
) -> ScanImage:
    await _lock_study(context, staff, dossier_id, study_id)
    # Releases the connection and the lock for the slow part; the rows are loaded again after it.
    await context.db.close()

    check_upload_size(upload.file)
    processed = await run_decoder(process_image, upload.file.file)
    values = {
        "id": upload.id,
        "study_id": study_id,
        "file_name": normalize_upload_name(upload.file.filename),
        "deleted_at": None,
    }
    image = await store_image(context.gateways.storage, upload.file.file, processed, **values)

    dossier, study = await _lock_study(context, staff, dossier_id, study_id)
    values["bytes"] = image.bytes
    if existing_image := await find_retried_row(context, ScanImage, upload.id, values):
        await release_connection(context)
        duplicate_keys = [image.original_key, image.storage_key, image.thumbnail_key]
        await delete_files(context.gateways.storage, duplicate_keys)
        return existing_image
    context.db.add(image)
    await _record_change(context, staff, dossier, study, image, AuditAction.CREATE)
    return image


async def delete_image(
    context: Context, staff: Staff, dossier: Dossier, study_id: UUID, image_id: UUID
) -> None:
    study = await get_staff_item(context, ScanStudy, dossier, study_id)
    image = await context.db.scalar(
        select(ScanImage).where(
            ScanImage.id == image_id, ScanImage.study_id == study.id, ScanImage.deleted_at.is_(None)
        )
    )
    if image is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"ScanImage {image_id} not found")
    image.deleted_at = get_now()
    await _record_change(context, staff, dossier, study, image, AuditAction.DELETE)


async def _lock_study(
    context: Context, staff: Staff, dossier_id: UUID, study_id: UUID
) -> tuple[Dossier, ScanStudy]:
    dossier = await lock_staff_dossier(context, staff, dossier_id)
    return dossier, await get_staff_item(context, ScanStudy, dossier, study_id)


async def _record_change(
    context: Context,
    staff: Staff,
    dossier: Dossier,
    study: ScanStudy,
    image: ScanImage,
    action: AuditAction,
) -> None:
    await mark_item_changed(context, dossier, study)
    await record_activity(
        context, staff, Activity(action, AuditObjectType.SCAN_IMAGE, dossier.id, image.id)
    )
