"""Inviting staff to a practice. Each change locks the practice's row first."""

from typing import Literal
from uuid import UUID

from sqlalchemy import exists, select, update

from kiem.access.audit import Activity, record_activity, record_denial
from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.invitation import DeliveryStatus, InvitationStatus, StaffInvitation
from kiem.models.practice import Practice, Staff
from kiem.models.user import Language, User
from kiem.schemas.accounts.members import (
    StaffInvitationCreate,
    StaffInvitationSummary,
)
from kiem.services.accounts.codes import generate_token
from kiem.services.accounts.rate_limits import STAFF_INVITATIONS_BY_PRACTICE, enforce_rate_limit
from kiem.services.accounts.users import find_user
from kiem.services.messages.mail import queue_staff_invitation
from kiem.services.practices import lock_practice

IS_PENDING = StaffInvitation.status == InvitationStatus.PENDING
REVOKE_PENDING = update(StaffInvitation).where(IS_PENDING).values(status=InvitationStatus.REVOKED)


async def list_staff_invitations(context: Context, admin: Staff) -> list[StaffInvitationSummary]:
    invitations = await context.db.scalars(
        select(StaffInvitation)
        .where(StaffInvitation.practice_id == admin.practice_id, IS_PENDING)
        .order_by(StaffInvitation.email)
    )
    return [
        StaffInvitationSummary(
            id=invitation.id,
            email=invitation.email,
            role=invitation.role,
            expires_at=invitation.expires_at,
            status=_get_invitation_status(invitation),
        )
        for invitation in invitations
    ]


async def invite_member(context: Context, admin: Staff, request: StaffInvitationCreate) -> None:
    await enforce_rate_limit(context, STAFF_INVITATIONS_BY_PRACTICE, admin.practice_id)
    practice = await lock_practice(context, admin.practice_id)
    admin_user = await context.db.get_one(User, admin.user_id)
    invitation = await send_staff_invitation(context, practice, request, admin_user.language)
    activity = Activity(
        AuditAction.CREATE, AuditObjectType.INVITATION, object_id=invitation.id, detail=request.role
    )
    await record_activity(context, admin, activity)


async def send_staff_invitation(
    context: Context, practice: Practice, request: StaffInvitationCreate, default_language: Language
) -> StaffInvitation:
    """Send a new link, which replaces any earlier one to that address."""
    await check_not_member(context, practice.id, request.email)
    await context.db.execute(
        REVOKE_PENDING.where(
            StaffInvitation.practice_id == practice.id, StaffInvitation.email == request.email
        )
    )
    token = generate_token()
    invitation = StaffInvitation(
        practice_id=practice.id,
        email=request.email,
        role=request.role,
        code_hash=hash_secret(context.settings, token),
    )
    context.db.add(invitation)
    user = await find_user(context, request.email)
    language = user.language if user else default_language
    await queue_staff_invitation(
        context, invitation, token=token, practice_name=practice.name, language=language
    )
    return invitation


async def revoke_staff_invitation(context: Context, admin: Staff, invitation_id: UUID) -> None:
    activity = Activity(AuditAction.DELETE, AuditObjectType.INVITATION, object_id=invitation_id)
    await lock_practice(context, admin.practice_id)
    revoked_id = await context.db.scalar(
        REVOKE_PENDING.where(
            StaffInvitation.practice_id == admin.practice_id, StaffInvitation.id == invitation_id
        ).returning(StaffInvitation.id)
    )
    if revoked_id is None:
        await record_denial(context, admin, activity)
        raise ApiError(ErrorCode.NOT_FOUND, f"staff invitation {invitation_id} not found")
    await record_activity(context, admin, activity)


async def check_not_member(context: Context, practice_id: UUID, email: str) -> None:
    is_member = exists().where(
        Staff.practice_id == practice_id, Staff.user_id == User.id, User.email == email
    )
    if await context.db.scalar(select(is_member)):
        raise ApiError(ErrorCode.ALREADY_STAFF, "email already belongs to this practice's staff")


def _get_invitation_status(
    invitation: StaffInvitation,
) -> Literal["sent", "expired", "undelivered"]:
    if invitation.delivery_status == DeliveryStatus.FAILED:
        return "undelivered"
    return "expired" if invitation.expires_at <= get_now() else "sent"
