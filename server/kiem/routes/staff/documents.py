from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from kiem.routes.dependencies import CurrentStaff, LockedDossier, RequestContext
from kiem.schemas.documents import DocumentUpdate, DocumentUpload, StaffDocument
from kiem.services.media import documents

router = APIRouter(
    prefix="/staff/practices/{practice_id}/dossiers/{dossier_id}/documents", tags=["staff"]
)


@router.get("")
async def list_documents(
    context: RequestContext, staff: CurrentStaff, dossier_id: UUID
) -> list[StaffDocument]:
    rows = await documents.list_documents(context, staff, dossier_id)
    return [StaffDocument.model_validate(row) for row in rows]


@router.post("", status_code=201)
async def upload_document(
    context: RequestContext,
    staff: CurrentStaff,
    dossier_id: UUID,
    upload: Annotated[DocumentUpload, File()],
) -> StaffDocument:
    document = await documents.add_document(context, staff, dossier_id, upload)
    return StaffDocument.model_validate(document)


@router.put("/{document_id}")
async def update_document(
    context: RequestContext,
    staff: CurrentStaff,
    dossier: LockedDossier,
    document_id: UUID,
    body: DocumentUpdate,
) -> StaffDocument:
    document = await documents.update_document(context, staff, dossier, document_id, body)
    return StaffDocument.model_validate(document)


@router.delete("/{document_id}", status_code=204)
async def delete_document(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, document_id: UUID
) -> None:
    await documents.delete_document(context, staff, dossier, document_id)
