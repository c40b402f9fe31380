from fastapi import APIRouter

from kiem.routes.dependencies import CurrentCaller, RequestContext
from kiem.schemas.accounts.profile import (
    ChangeContactRequest,
    ChangePasswordRequest,
    ConfirmContactRequest,
    Me,
    MeUpdate,
    VerifyPasswordRequest,
)
from kiem.services.accounts.profile import contact, deletion, details, password

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_me(context: RequestContext, caller: CurrentCaller) -> Me:
    return await details.get_profile(context, caller)


@router.put("")
async def update_me(context: RequestContext, caller: CurrentCaller, body: MeUpdate) -> Me:
    await details.update_profile(context, caller, body)
    return await details.get_profile(context, caller)


@router.delete("", status_code=204)
async def delete_me(context: RequestContext, caller: CurrentCaller) -> None:
    """For someone who is also staff, only the client side is removed."""
    await deletion.delete_account(context, caller)


@router.post("/password", status_code=204)
async def change_password(
    context: RequestContext, caller: CurrentCaller, body: ChangePasswordRequest
) -> None:
    """Ends all other sessions."""
    await password.change_password(context, caller, body)


@router.post("/verify-password", status_code=204)
async def verify_password(
    context: RequestContext, caller: CurrentCaller, body: VerifyPasswordRequest
) -> None:
    """Unlocks the app. The fifth wrong password in a row ends the session."""
    await password.confirm_password(context, caller, body.password)


@router.post("/contact", status_code=204)
async def change_contact(
    context: RequestContext, caller: CurrentCaller, body: ChangeContactRequest
) -> None:
    await contact.start_contact_change(context, caller, body)


@router.post("/contact/confirm")
async def confirm_contact(
    context: RequestContext, caller: CurrentCaller, body: ConfirmContactRequest
) -> Me:
    await contact.finish_contact_change(context, caller, body.code)
    return await details.get_profile(context, caller)
