"""Accepting an invitation to work at a practice."""

from kiem.access.audit import Activity, record_activity
from kiem.access.sessions import Caller
from kiem.context import Context, release_connection
from kiem.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.invitation import StaffInvitation
from kiem.models.practice import Practice, Staff
from kiem.models.user import SessionAudience, User, UserSession
from kiem.schemas.accounts.invites import AcceptStaffInviteRequest, StaffInvitePreview
from kiem.services.accounts.invites.lookup import (
    get_valid_invitation,
    lock_invitation,
    mark_accepted,
    refuse_other_account,
)
from kiem.services.accounts.member_invitations import check_not_member
from kiem.services.accounts.passwords import hash_password
from kiem.services.accounts.sessions import end_sessions, start_session
from kiem.services.accounts.sign_in.challenges import SignInResult, start_totp_challenge
from kiem.services.accounts.users import (
    create_account_exists_error,
    create_user,
    find_user,
    lock_caller,
)
from kiem.services.practices import lock_practice


async def get_staff_invite_preview(context: Context, token: str) -> StaffInvitePreview:
    invitation = await get_valid_invitation(context, StaffInvitation, token)
    practice = await context.db.get_one(Practice, invitation.practice_id)
    return StaffInvitePreview(
        practice_name=practice.name,
        email=invitation.email,
        role=invitation.role,
        account_exists=await find_user(context, invitation.email) is not None,
    )


async def join_practice(
    context: Context, caller: Caller | None, request: AcceptStaffInviteRequest
) -> SignInResult:
    """The invited address decides the account. An existing one must be the caller's."""
    invitation = await get_valid_invitation(context, StaffInvitation, request.token, caller)
    if caller is not None and caller.email == invitation.email:
        return await _join_with_account(context, invitation, caller, request.name)
    account_exists = await find_user(context, invitation.email) is not None
    if caller is not None and (account_exists or request.password is None):
        await refuse_other_account(context, invitation, caller)
    if account_exists:
        raise create_account_exists_error()
    return await _join_with_new_account(context, invitation, request)


async def _join_with_account(
    context: Context, invitation: StaffInvitation, caller: Caller, name: str
) -> SignInResult:
    if caller.audience != SessionAudience.CONSOLE:
        raise ApiError(ErrorCode.FORBIDDEN, "a staff invitation requires a console session")
    await lock_practice(context, invitation.practice_id)
    user = await lock_caller(context, caller)
    await lock_invitation(context, invitation, caller)
    await _add_member(context, invitation, user, name)
    await end_sessions(context, user.id, UserSession.id == caller.session_id)
    return await _enter_console(context, user, totp_verified=caller.may_act_as_staff)


async def _join_with_new_account(
    context: Context, invitation: StaffInvitation, request: AcceptStaffInviteRequest
) -> SignInResult:
    if request.password is None:
        raise FieldError("password", FieldErrorCode.REQUIRED)
    await release_connection(context)
    password_hash = await hash_password(request.password)
    await lock_practice(context, invitation.practice_id)
    await lock_invitation(context, invitation, None)
    user = await create_user(context, invitation.email, password_hash, request.language)
    await _add_member(context, invitation, user, request.name)
    return await _enter_console(context, user, totp_verified=False)


async def _add_member(context: Context, invitation: StaffInvitation, user: User, name: str) -> None:
    await check_not_member(context, invitation.practice_id, user.email)
    mark_accepted(invitation)
    staff = Staff(
        practice_id=invitation.practice_id, user_id=user.id, name=name, role=invitation.role
    )
    context.db.add(staff)
    await context.db.flush()
    activity = Activity(
        AuditAction.CREATE, AuditObjectType.STAFF, object_id=staff.id, detail=staff.role
    )
    await record_activity(context, staff, activity)


async def _enter_console(context: Context, user: User, *, totp_verified: bool) -> SignInResult:
    requires_totp = context.settings.second_factor_enabled
    if requires_totp and not totp_verified:
        return SignInResult(challenge=await start_totp_challenge(context, user))
    tokens = await start_session(
        context, user, SessionAudience.CONSOLE, totp_verified=requires_totp
    )
    return SignInResult(tokens=tokens)
