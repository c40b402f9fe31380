from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kiem.access.staff import read_staff_dossier
from kiem.routes.dependencies import CurrentStaff, LockedDossier, RequestContext
from kiem.schemas.dossiers import (
    ContactDetails,
    DossierCreate,
    DossierPage,
    DossierSearch,
    DossierSummary,
    DossierUpdate,
    EndOfCareRequest,
    InvitationCreate,
    SharingUpdate,
    StaffDossier,
    VisibilityUpdate,
)
from kiem.services.dossiers import details, end_of_care, invitations, search, sharing
from kiem.services.dossiers.details import describe_dossier

router = APIRouter(prefix="/staff/practices/{practice_id}/dossiers", tags=["staff"])


@router.get("")
async def search_dossiers(
    context: RequestContext, staff: CurrentStaff, query: Annotated[DossierSearch, Query()]
) -> DossierPage:
    return await search.search_dossiers(context, staff, query)


@router.post("/search-duplicates")
async def search_duplicate_dossiers(
    context: RequestContext, staff: CurrentStaff, body: ContactDetails
) -> list[DossierSummary]:
    return await search.find_duplicate_dossiers(context, staff, body)


@router.post("", status_code=201)
async def create_dossier(
    context: RequestContext, staff: CurrentStaff, body: DossierCreate
) -> StaffDossier:
    return await describe_dossier(context, await details.create_dossier(context, staff, body))


@router.get("/{dossier_id}")
async def get_dossier(
    context: RequestContext, staff: CurrentStaff, dossier_id: UUID
) -> StaffDossier:
    return await describe_dossier(context, await read_staff_dossier(context, staff, dossier_id))


@router.put("/{dossier_id}")
async def update_dossier(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: DossierUpdate
) -> StaffDossier:
    await details.update_dossier(context, staff, dossier, body)
    return await describe_dossier(context, dossier)


@router.put("/{dossier_id}/visibility")
async def set_dossier_visibility(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: VisibilityUpdate
) -> StaffDossier:
    await details.set_visibility(context, staff, dossier, visible=body.visible)
    return await describe_dossier(context, dossier)


@router.put("/{dossier_id}/sharing", status_code=204)
async def update_sharing(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: SharingUpdate
) -> None:
    await sharing.update_sharing(context, staff, dossier, body)


@router.post("/{dossier_id}/invitation")
async def send_invitation(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: InvitationCreate
) -> StaffDossier:
    await invitations.send_invitation(context, staff, dossier, body.channel)
    return await describe_dossier(context, dossier)


@router.delete("/{dossier_id}/invitation")
async def revoke_invitation(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier
) -> StaffDossier:
    await invitations.revoke_invitation(context, staff, dossier)
    return await describe_dossier(context, dossier)


@router.delete("/{dossier_id}/account")
async def unlink_account(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier
) -> StaffDossier:
    await invitations.unlink_account(context, staff, dossier)
    return await describe_dossier(context, dossier)


@router.post("/{dossier_id}/end-of-care")
async def end_care(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: EndOfCareRequest
) -> StaffDossier:
    await end_of_care.end_care(
        context, staff, dossier, cancel_appointments=body.cancel_appointments
    )
    return await describe_dossier(context, dossier)


@router.delete("/{dossier_id}/end-of-care")
async def resume_care(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier
) -> StaffDossier:
    await end_of_care.resume_care(context, staff, dossier)
    return await describe_dossier(context, dossier)
