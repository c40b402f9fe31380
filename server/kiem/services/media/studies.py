"""Scan studies, as staff see and edit them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from kiem.access.staff import (
    get_staff_item,
    read_staff_dossier,
    select_staff_items,
)
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.media import ScanImage, ScanStudy
from kiem.models.practice import Staff
from kiem.schemas.scans import ScanStudyCreate, ScanStudyUpdate, StaffScanStudy
from kiem.services.changes import (
    assign_values,
    check_version,
    find_retried_row,
    record_item_change,
)

IMAGE_ORDER = (ScanImage.created_at, ScanImage.id)


async def list_studies(context: Context, staff: Staff, dossier_id: UUID) -> list[StaffScanStudy]:
    dossier = await read_staff_dossier(context, staff, dossier_id, AuditObjectType.SCAN_STUDY)
    studies = await context.db.scalars(
        select_staff_items(ScanStudy, dossier).order_by(ScanStudy.date.desc(), ScanStudy.id)
    )
    return await _describe_studies(context, studies.all())


async def create_study(
    context: Context, staff: Staff, dossier: Dossier, request: ScanStudyCreate
) -> StaffScanStudy:
    values = request.model_dump() | {"dossier_id": dossier.id, "deleted_at": None}
    study = await find_retried_row(context, ScanStudy, request.id, values)
    if study is None:
        study = ScanStudy(**values)
        context.db.add(study)
        await record_item_change(context, staff, dossier, study, AuditAction.CREATE)
    [description] = await _describe_studies(context, [study])
    return description


async def update_study(
    context: Context, staff: Staff, dossier: Dossier, study_id: UUID, request: ScanStudyUpdate
) -> StaffScanStudy:
    study = await get_staff_item(context, ScanStudy, dossier, study_id)
    check_version(study, request.version)
    assign_values(study, request.model_dump(exclude={"version"}))
    if context.db.is_modified(study):
        await record_item_change(context, staff, dossier, study, AuditAction.UPDATE)
    [description] = await _describe_studies(context, [study])
    return description


async def delete_study(context: Context, staff: Staff, dossier: Dossier, study_id: UUID) -> None:
    study = await get_staff_item(context, ScanStudy, dossier, study_id)
    study.deleted_at = get_now()
    await record_item_change(context, staff, dossier, study, AuditAction.DELETE)


async def fetch_images_by_study(
    context: Context, studies: Sequence[ScanStudy]
) -> defaultdict[UUID, list[ScanImage]]:
    """Return the images of `studies` that are not deleted, in upload order."""
    images = await context.db.scalars(
        select(ScanImage)
        .where(ScanImage.study_id.in_([study.id for study in studies]))
        .where(ScanImage.deleted_at.is_(None))
        .order_by(*IMAGE_ORDER)
    )
    images_by_study = defaultdict(list)
    for image in images:
        images_by_study[image.study_id].append(image)
    return images_by_study


async def _describe_studies(context: Context, studies: Sequence[ScanStudy]) -> list[StaffScanStudy]:
    images_by_study = await fetch_images_by_study(context, studies)
    return [
        StaffScanStudy(
            id=study.id,
            version=study.version,
            dossier_id=study.dossier_id,
            date=study.date,
            kind=study.kind,
            note=study.note,
            shared=study.shared,
            updated_at=study.updated_at,
            images=images_by_study[study.id],
        )
        for study in studies
    ]
