from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from kiem.routes.dependencies import CurrentStaff, LockedDossier, RequestContext
from kiem.schemas.media import FileUpload
from kiem.schemas.scans import ScanStudyCreate, ScanStudyUpdate, StaffScanImage, StaffScanStudy
from kiem.services.media import images, studies

router = APIRouter(
    prefix="/staff/practices/{practice_id}/dossiers/{dossier_id}/scans", tags=["staff"]
)


@router.get("")
async def list_scan_studies(
    context: RequestContext, staff: CurrentStaff, dossier_id: UUID
) -> list[StaffScanStudy]:
    return await studies.list_studies(context, staff, dossier_id)


@router.post("", status_code=201)
async def create_scan_study(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: ScanStudyCreate
) -> StaffScanStudy:
    return await studies.create_study(context, staff, dossier, body)


@router.put("/{study_id}")
async def update_scan_study(
    context: RequestContext,
    staff: CurrentStaff,
    dossier: LockedDossier,
    study_id: UUID,
    body: ScanStudyUpdate,
) -> StaffScanStudy:
    return await studies.update_study(context, staff, dossier, study_id, body)


@router.delete("/{study_id}", status_code=204)
async def delete_scan_study(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, study_id: UUID
) -> None:
    await studies.delete_study(context, staff, dossier, study_id)


@router.post("/{study_id}/images", status_code=201)
async def upload_scan_image(
    context: RequestContext,
    staff: CurrentStaff,
    dossier_id: UUID,
    study_id: UUID,
    upload: Annotated[FileUpload, File()],
) -> StaffScanImage:
    image = await images.add_image(context, staff, dossier_id, study_id, upload)
    return StaffScanImage.model_validate(image)


@router.delete("/{study_id}/images/{image_id}", status_code=204)
async def delete_scan_image(
    context: RequestContext,
    staff: CurrentStaff,
    dossier: LockedDossier,
    study_id: UUID,
    image_id: UUID,
) -> None:
    await images.delete_image(context, staff, dossier, study_id, image_id)
