from fastapi import APIRouter, Response

from kiem.routes.auth.refresh_cookie import build_login_response
from kiem.routes.dependencies import OptionalCaller, RequestContext
from kiem.schemas.accounts.invites import (
    AcceptInviteRequest,
    AcceptInviteResponse,
    AcceptStaffInviteRequest,
    InvitePreview,
    InvitePreviewRequest,
    StaffInvitePreview,
    StaffInvitePreviewRequest,
    VerifyInviteEmailRequest,
)
from kiem.schemas.accounts.sign_in import LoginResponse
from kiem.services.accounts.invites import client, staff

router = APIRouter(tags=["invites"])


@router.post("/invites/preview")
async def preview_invite(context: RequestContext, body: InvitePreviewRequest) -> InvitePreview:
    return await client.get_invite_preview(context, body.code)


@router.post("/invites/verify-email", status_code=204)
async def verify_invite_email(context: RequestContext, body: VerifyInviteEmailRequest) -> None:
    """For an SMS invitation: mail the `emailCode` that a new account needs."""
    await client.send_invite_email_code(context, body)


@router.post("/invites/accept")
async def accept_invite(
    context: RequestContext, caller: OptionalCaller, body: AcceptInviteRequest
) -> AcceptInviteResponse:
    """Link the dossier to the caller or, without a Bearer token, to a new account."""
    if caller is not None:
        dossier_id = await client.accept_with_account(context, caller, body)
        return AcceptInviteResponse(dossier_id=dossier_id, access_token=None, refresh_token=None)
    dossier_id, tokens = await client.accept_with_new_account(context, body)
    return AcceptInviteResponse(
        dossier_id=dossier_id, access_token=tokens.access_token, refresh_token=tokens.refresh_token
    )


@router.post("/staff-invites/preview")
async def preview_staff_invite(
    context: RequestContext, body: StaffInvitePreviewRequest
) -> StaffInvitePreview:
    return await staff.get_staff_invite_preview(context, body.token)


@router.post("/staff-invites/accept")
async def accept_staff_invite(
    context: RequestContext,
    caller: OptionalCaller,
    body: AcceptStaffInviteRequest,
    response: Response,
) -> LoginResponse:
    """An existing account needs a console session, which the answer replaces."""
    result = await staff.join_practice(context, caller, body)
    return build_login_response(response, context.settings, result)
