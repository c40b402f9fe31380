"""Inviting a client, and ending her access. The caller holds the dossier's lock."""

from sqlalchemy import select

from kiem.access.audit import Activity, Actor, record_activity
from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode
from kiem.invite_codes import generate_invite_code
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.invitation import Invitation, InvitationChannel, InvitationStatus
from kiem.models.practice import Practice, Staff
from kiem.services.accounts.rate_limits import INVITATIONS_BY_DOSSIER, enforce_rate_limit
from kiem.services.changes import mark_dossier_changed
from kiem.services.live import notify_client
from kiem.services.messages.mail import queue_client_invitation
from kiem.services.messages.push import drop_dossier_messages


def _get_invitation_target(dossier: Dossier, channel: InvitationChannel) -> str | None:
    return dossier.email if channel == InvitationChannel.EMAIL else dossier.phone


async def send_invitation(
    context: Context, staff: Staff, dossier: Dossier, channel: InvitationChannel
) -> None:
    """Send a new code, which replaces any earlier one."""
    if dossier.client_user_id is not None:
        raise ApiError(ErrorCode.ALREADY_LINKED, f"dossier {dossier.id} has an account")
    target = _get_invitation_target(dossier, channel)
    if target is None:
        raise ApiError(ErrorCode.CONTACT_MISSING, f"dossier has no address for channel {channel}")
    await enforce_rate_limit(context, INVITATIONS_BY_DOSSIER, dossier.id)
    await revoke_invitation(context, staff, dossier)

    code = generate_invite_code()
    invitation = Invitation(
        dossier_id=dossier.id,
        channel=channel,
        target=target,
        code_hash=hash_secret(context.settings, code),
    )
    context.db.add(invitation)
    practice = await context.db.get_one(Practice, dossier.practice_id)
    await queue_client_invitation(
        context, invitation, code=code, practice_name=practice.name, language=dossier.language
    )
    activity = Activity(AuditAction.CREATE, AuditObjectType.INVITATION, dossier.id, invitation.id)
    await record_activity(context, staff, activity)


async def _find_pending_invitation(context: Context, dossier: Dossier) -> Invitation | None:
    return await context.db.scalar(
        select(Invitation).where(
            Invitation.dossier_id == dossier.id, Invitation.status == InvitationStatus.PENDING
        )
    )


async def revoke_invitation(context: Context, staff: Staff, dossier: Dossier) -> None:
    invitation = await _find_pending_invitation(context, dossier)
    if invitation is None:
        return
    invitation.status = InvitationStatus.REVOKED
    activity = Activity(AuditAction.DELETE, AuditObjectType.INVITATION, dossier.id, invitation.id)
    await record_activity(context, staff, activity)


async def revoke_misaddressed_invitation(context: Context, staff: Staff, dossier: Dossier) -> None:
    """Revoke a code that was sent to an address which staff have since corrected."""
    invitation = await _find_pending_invitation(context, dossier)
    if invitation and invitation.target != _get_invitation_target(dossier, invitation.channel):
        await revoke_invitation(context, staff, dossier)


async def unlink_account(context: Context, actor: Actor | Staff, dossier: Dossier) -> None:
    user_id = dossier.client_user_id
    if user_id is None:
        return
    dossier.client_user_id = None
    await notify_client(context, user_id)
    await drop_dossier_messages(context, dossier.id)
    await mark_dossier_changed(context, dossier, affects_client=False)
    activity = Activity(AuditAction.UNSHARE, AuditObjectType.ACCOUNT, dossier.id, user_id)
    await record_activity(context, actor, activity)
