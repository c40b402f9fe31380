from uuid import UUID

from fastapi import APIRouter

from kiem.routes.dependencies import CurrentAdmin, RequestContext
from kiem.schemas.accounts.members import StaffInvitationCreate, StaffMemberUpdate, StaffOverview
from kiem.services.accounts import member_invitations, members

router = APIRouter(prefix="/staff/practices/{practice_id}", tags=["staff members"])


@router.get("/members")
async def list_members(context: RequestContext, admin: CurrentAdmin) -> StaffOverview:
    return await members.get_staff_overview(context, admin)


@router.put("/members/{member_id}", status_code=204)
async def update_member(
    context: RequestContext, admin: CurrentAdmin, member_id: UUID, body: StaffMemberUpdate
) -> None:
    await members.change_role(context, admin, member_id, body.role)


@router.delete("/members/{member_id}", status_code=204)
async def remove_member(context: RequestContext, admin: CurrentAdmin, member_id: UUID) -> None:
    await members.remove_member(context, admin, member_id)


@router.post("/member-invitations", status_code=204)
async def invite_member(
    context: RequestContext, admin: CurrentAdmin, body: StaffInvitationCreate
) -> None:
    """Inviting an address again replaces its earlier invitation."""
    await member_invitations.invite_member(context, admin, body)


@router.delete("/member-invitations/{invitation_id}", status_code=204)
async def revoke_member_invitation(
    context: RequestContext, admin: CurrentAdmin, invitation_id: UUID
) -> None:
    await member_invitations.revoke_staff_invitation(context, admin, invitation_id)
