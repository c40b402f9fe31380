"""Accepting an invitation to a dossier."""

from datetime import date
from uuid import UUID

from sqlalchemy import update

from kiem.access.audit import Activity, Actor, record_activity
from kiem.access.sessions import Caller
from kiem.context import Context, release_connection
from kiem.errors import FieldError, FieldErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.invitation import (
    MAX_DATE_OF_BIRTH_ATTEMPTS,
    Invitation,
    InvitationChannel,
    InvitationStatus,
)
from kiem.models.practice import Practice
from kiem.models.user import SessionAudience, User
from kiem.schemas.accounts.invites import (
    AcceptInviteRequest,
    InvitePreview,
    VerifyInviteEmailRequest,
)
from kiem.services.accounts.contact_verification import (
    send_verification_code,
    use_verification_code,
)
from kiem.services.accounts.invites.lookup import (
    get_valid_invitation,
    lock_invitation,
    mark_accepted,
    record_invitation_denial,
    refuse_invalid_invitation,
    refuse_other_account,
)
from kiem.services.accounts.passwords import hash_password
from kiem.services.accounts.sessions import SessionTokens, start_session
from kiem.services.accounts.users import (
    create_account_exists_error,
    create_user,
    find_user,
    lock_caller,
)
from kiem.services.changes import mark_dossier_changed


async def get_invite_preview(context: Context, code: str) -> InvitePreview:
    invitation = await get_valid_invitation(context, Invitation, code)
    dossier = await context.db.get_one(Dossier, invitation.dossier_id)
    if dossier.client_user_id is not None:
        await refuse_invalid_invitation(context, invitation, None)
    practice = await context.db.get_one(Practice, dossier.practice_id)
    return InvitePreview(
        practice_name=practice.name,
        practice_city=practice.city,
        channel=invitation.channel,
        email=invitation.target if invitation.channel == InvitationChannel.EMAIL else None,
        language=dossier.language,
        account_exists=await _find_invited_user(context, invitation) is not None,
        requires_date_of_birth=dossier.date_of_birth is not None,
    )


async def send_invite_email_code(context: Context, request: VerifyInviteEmailRequest) -> None:
    invitation = await get_valid_invitation(context, Invitation, request.code)
    if invitation.channel != InvitationChannel.SMS:
        raise FieldError("code", FieldErrorCode.INVALID)
    dossier = await _lock_unlinked_dossier(context, invitation, None)
    language = request.language or dossier.language
    await send_verification_code(
        context, invitation, InvitationChannel.EMAIL, request.email, language
    )


async def accept_with_account(
    context: Context, caller: Caller, request: AcceptInviteRequest
) -> UUID:
    """Link the dossier to the caller, unless the invited address has an account of its own."""
    invitation = await get_valid_invitation(context, Invitation, request.code, caller)
    invited_user = await _find_invited_user(context, invitation)
    if invited_user is not None and invited_user.id != caller.user_id:
        await refuse_other_account(context, invitation, caller)
    user = await lock_caller(context, caller)
    dossier = await _lock_unlinked_dossier(context, invitation, caller)
    await _check_date_of_birth(context, invitation, dossier, request.date_of_birth, caller)
    await _link_dossier(context, invitation, dossier, user)
    return dossier.id


async def accept_with_new_account(
    context: Context, request: AcceptInviteRequest
) -> tuple[UUID, SessionTokens]:
    """Return the dossier's id and the first session. A code never opens an existing account."""
    invitation = await get_valid_invitation(context, Invitation, request.code)
    if await _find_invited_user(context, invitation):
        raise create_account_exists_error()
    if request.password is None:
        raise FieldError("password", FieldErrorCode.REQUIRED)
    await release_connection(context)
    password_hash = await hash_password(request.password)

    dossier = await _lock_unlinked_dossier(context, invitation, None)
    await _check_date_of_birth(context, invitation, dossier, request.date_of_birth, None)
    language = request.language or dossier.language
    if invitation.channel == InvitationChannel.SMS:
        email = await _verify_email(context, invitation, request)
        user = await create_user(context, email, password_hash, language, invitation.target)
    else:
        user = await create_user(context, invitation.target, password_hash, language)
    await _link_dossier(context, invitation, dossier, user)
    return dossier.id, await start_session(context, user, SessionAudience.APP)


async def _find_invited_user(context: Context, invitation: Invitation) -> User | None:
    if invitation.channel != InvitationChannel.EMAIL:
        return None
    return await find_user(context, invitation.target)


async def _lock_unlinked_dossier(
    context: Context, invitation: Invitation, caller: Caller | None
) -> Dossier:
    dossier = await context.db.get_one(
        Dossier, invitation.dossier_id, with_for_update={"key_share": True}, populate_existing=True
    )
    await lock_invitation(context, invitation, caller)
    if dossier.client_user_id is not None:
        await refuse_invalid_invitation(context, invitation, caller)
    return dossier


async def _check_date_of_birth(
    context: Context,
    invitation: Invitation,
    dossier: Dossier,
    date_of_birth: date | None,
    caller: Caller | None,
) -> None:
    if dossier.date_of_birth is None or dossier.date_of_birth == date_of_birth:
        return
    if date_of_birth is None:
        raise FieldError("dateOfBirth", FieldErrorCode.REQUIRED)
    invitation.wrong_date_of_birth_count += 1
    is_blocked = invitation.wrong_date_of_birth_count >= MAX_DATE_OF_BIRTH_ATTEMPTS
    if is_blocked:
        invitation.status = InvitationStatus.REVOKED
    await context.db.commit()
    await record_invitation_denial(
        context, invitation, caller, FieldErrorCode.DATE_OF_BIRTH_MISMATCH
    )
    if is_blocked:
        await refuse_invalid_invitation(context, invitation, caller)
    raise FieldError("dateOfBirth", FieldErrorCode.DATE_OF_BIRTH_MISMATCH)


async def _verify_email(
    context: Context, invitation: Invitation, request: AcceptInviteRequest
) -> str:
    if request.email is None:
        raise FieldError("email", FieldErrorCode.REQUIRED)
    if request.email_code is None:
        raise FieldError("emailCode", FieldErrorCode.REQUIRED)
    verification = await use_verification_code(context, invitation, request.email_code)
    if verification is None or verification.target != request.email:
        await record_invitation_denial(context, invitation, None, FieldErrorCode.WRONG_CODE)
        raise FieldError("emailCode", FieldErrorCode.WRONG_CODE)
    return verification.target


async def _link_dossier(
    context: Context, invitation: Invitation, dossier: Dossier, user: User
) -> None:
    mark_accepted(invitation)
    # A statement leaves `version` alone, so a form that staff have open gets no false conflict.
    await context.db.execute(
        update(Dossier).where(Dossier.id == dossier.id).values(client_user_id=user.id)
    )
    await mark_dossier_changed(context, dossier, affects_client=True)
    activity = Activity(
        AuditAction.UPDATE, AuditObjectType.INVITATION, dossier.id, invitation.id, "accepted"
    )
    await record_activity(context, Actor.from_client(user.id, user.email), activity)
