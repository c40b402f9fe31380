"""What the operator's commands do."""

from dataclasses import replace
from uuid import UUID

from kiem.access.audit import ANONYMOUS_ACTOR, Activity, record_activity
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.practice import Practice, StaffRole
from kiem.models.user import Language, SessionAudience, UserSession
from kiem.schemas.accounts.members import StaffInvitationCreate
from kiem.schemas.practices import PracticeCreate
from kiem.services.accounts.member_invitations import send_staff_invitation
from kiem.services.accounts.sessions import end_sessions
from kiem.services.accounts.sign_in.totp import delete_totp_credential
from kiem.services.accounts.users import (
    delete_pending_codes,
    find_user,
    list_memberships,
    lock_user,
)
from kiem.services.practices import lock_practice


async def create_practice(context: Context, details: PracticeCreate, language: Language) -> UUID:
    practice = Practice(**details.model_dump(exclude={"admin_email"}))
    context.db.add(practice)
    await context.db.flush()
    activity = Activity(AuditAction.CREATE, AuditObjectType.PRACTICE, object_id=practice.id)
    await _record_command(context, practice.id, activity)
    await invite_admin(context, practice.id, details.admin_email, language)
    return practice.id


async def invite_admin(context: Context, practice_id: UUID, email: str, language: Language) -> None:
    request = StaffInvitationCreate(email=email, role=StaffRole.ADMIN)
    practice = await lock_practice(context, practice_id)
    invitation = await send_staff_invitation(context, practice, request, language)
    activity = Activity(AuditAction.CREATE, AuditObjectType.INVITATION, object_id=invitation.id)
    await _record_command(context, practice.id, activity)


async def reset_second_factor(context: Context, email: str) -> None:
    """End the user's console sessions; her next sign-in enrolls a new authenticator."""
    user = await find_user(context, email)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, "no account has this e-mail address")
    await lock_user(context, user.id)
    await delete_totp_credential(context, user.id)
    await delete_pending_codes(context, user.id)
    await end_sessions(context, user.id, UserSession.audience == SessionAudience.CONSOLE)
    activity = Activity(
        AuditAction.UPDATE, AuditObjectType.ACCOUNT, object_id=user.id, detail="totp_reset"
    )
    for staff in await list_memberships(context, user.id):
        await _record_command(context, staff.practice_id, activity)


async def _record_command(context: Context, practice_id: UUID, activity: Activity) -> None:
    actor = replace(ANONYMOUS_ACTOR, name="Operator", practice_id=practice_id)
    await record_activity(context, actor, activity)
