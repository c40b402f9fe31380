"""Finds the invitation that a code names. Every kind of invalid code gets the same answer."""

from typing import NoReturn, TypeVar

from sqlalchemy import select

from kiem.access.audit import ANONYMOUS_ACTOR, Activity, Actor, record_denial
from kiem.access.sessions import Caller
from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.invitation import Invitation, InvitationStatus, StaffInvitation
from kiem.services.accounts.rate_limits import INVITES_BY_NETWORK, enforce_network_limit

AnyInvitation = TypeVar("AnyInvitation", Invitation, StaffInvitation)


async def get_valid_invitation(
    context: Context, model: type[AnyInvitation], code: str, caller: Caller | None = None
) -> AnyInvitation:
    await enforce_network_limit(context, INVITES_BY_NETWORK)
    invitation = await context.db.scalar(
        select(model).where(model.code_hash == hash_secret(context.settings, code))
    )
    if invitation is None or not _is_valid(invitation):
        await refuse_invalid_invitation(context, invitation, caller)
    return invitation


async def lock_invitation(
    context: Context, invitation: Invitation | StaffInvitation, caller: Caller | None
) -> None:
    """Raise 410 when a concurrent request has used or revoked `invitation`."""
    await context.db.refresh(invitation, with_for_update={"key_share": True})
    if not _is_valid(invitation):
        await refuse_invalid_invitation(context, invitation, caller)


def mark_accepted(invitation: Invitation | StaffInvitation) -> None:
    invitation.status = InvitationStatus.ACCEPTED
    invitation.accepted_at = get_now()


async def refuse_invalid_invitation(
    context: Context, invitation: Invitation | StaffInvitation | None, caller: Caller | None
) -> NoReturn:
    await record_invitation_denial(context, invitation, caller, ErrorCode.INVITE_INVALID)
    raise ApiError(ErrorCode.INVITE_INVALID, "invitation is unknown, expired, revoked or used")


async def refuse_other_account(
    context: Context, invitation: Invitation | StaffInvitation, caller: Caller
) -> NoReturn:
    await record_invitation_denial(context, invitation, caller, ErrorCode.INVITE_FOR_OTHER_ACCOUNT)
    raise ApiError(ErrorCode.INVITE_FOR_OTHER_ACCOUNT, "invitation was sent to another account")


async def record_invitation_denial(
    context: Context,
    invitation: Invitation | StaffInvitation | None,
    caller: Caller | None,
    detail: str,
) -> None:
    actor = caller.actor if caller else ANONYMOUS_ACTOR
    if isinstance(invitation, StaffInvitation):
        actor = Actor(actor.id, actor.name, actor.role, invitation.practice_id)
    activity = Activity(
        AuditAction.UPDATE,
        AuditObjectType.INVITATION,
        dossier_id=invitation.dossier_id if isinstance(invitation, Invitation) else None,
        object_id=invitation.id if invitation else None,
        detail=detail,
    )
    await record_denial(context, actor, activity)


def _is_valid(invitation: Invitation | StaffInvitation) -> bool:
    return invitation.status == InvitationStatus.PENDING and invitation.expires_at > get_now()
