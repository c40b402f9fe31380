"""Proves that someone receives messages at an address. The caller holds the owner's lock."""

from sqlalchemy import ColumnElement, delete, select

from kiem.clock import get_now
from kiem.context import Context
from kiem.models.invitation import Invitation, InvitationChannel
from kiem.models.user import Language, User
from kiem.models.verification import ContactVerification
from kiem.services.accounts import rate_limits
from kiem.services.accounts.codes import (
    CODE_LIFETIME,
    MAX_CODE_ATTEMPTS,
    generate_code,
    generate_token,
    hash_code,
    is_matching_code,
)
from kiem.services.accounts.rate_limits import enforce_network_limit, enforce_rate_limit
from kiem.services.accounts.users import find_user
from kiem.services.messages.mail import queue_account_exists_notice, queue_code

Owner = User | Invitation


async def send_verification_code(
    context: Context, owner: Owner, channel: InvitationChannel, target: str, language: Language
) -> None:
    """Replace the owner's pending code.

    An e-mail address that has an account gets a notice instead, and a code that nobody can type,
    so only the address's holder learns that the account exists.
    """
    await enforce_network_limit(context, rate_limits.VERIFICATION_CODES_BY_NETWORK)
    await enforce_rate_limit(context, rate_limits.VERIFICATION_CODES_BY_OWNER, owner.id)
    existing_user = await find_user(context, target) if channel == InvitationChannel.EMAIL else None
    code = generate_token() if existing_user else generate_code()
    expires_at = get_now() + CODE_LIFETIME
    await context.db.execute(delete(ContactVerification).where(_is_owned_by(owner)))
    context.db.add(
        ContactVerification(
            user_id=owner.id if isinstance(owner, User) else None,
            invitation_id=owner.id if isinstance(owner, Invitation) else None,
            channel=channel,
            target=target,
            code_hash=hash_code(context.settings, owner.id, code),
            expires_at=expires_at,
        )
    )
    if existing_user:
        await queue_account_exists_notice(
            context, recipient=target, language=existing_user.language
        )
    else:
        await queue_code(
            context,
            "verification_code",
            channel=channel,
            recipient=target,
            language=language,
            code=code,
            expires_at=expires_at,
        )


async def use_verification_code(
    context: Context, owner: Owner, code: str
) -> ContactVerification | None:
    """Return the verification that `code` answers, or commit the failed attempt and return None."""
    verification = await context.db.scalar(
        select(ContactVerification).where(
            _is_owned_by(owner),
            ContactVerification.expires_at > get_now(),
            ContactVerification.failed_attempt_count < MAX_CODE_ATTEMPTS,
        )
    )
    if verification is None:
        return None
    if not is_matching_code(context.settings, owner.id, code, verification.code_hash):
        verification.failed_attempt_count += 1
        await context.db.commit()
        return None
    await context.db.delete(verification)
    return verification


def _is_owned_by(owner: Owner) -> ColumnElement[bool]:
    if isinstance(owner, User):
        return ContactVerification.user_id == owner.id
    return ContactVerification.invitation_id == owner.id
