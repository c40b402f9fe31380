"""Changing the e-mail address or phone number: the password, then a code sent to the new one."""

from sqlalchemy.exc import IntegrityError

from kiem.access.sessions import Caller
from kiem.context import Context
from kiem.errors import FieldError, FieldErrorCode
from kiem.models.audit import AuditAction
from kiem.models.invitation import InvitationChannel
from kiem.models.user import User
from kiem.schemas.accounts.profile import ChangeContactRequest
from kiem.services.accounts.account_log import record_account_activity, record_account_denial
from kiem.services.accounts.contact_verification import (
    send_verification_code,
    use_verification_code,
)
from kiem.services.accounts.profile.password import confirm_password
from kiem.services.accounts.rate_limits import CODE_CHECKS_BY_NETWORK, enforce_network_limit
from kiem.services.accounts.users import (
    create_account_exists_error,
    delete_pending_codes,
    lock_caller,
)
from kiem.services.messages.mail import queue_security_notice


async def start_contact_change(
    context: Context, caller: Caller, request: ChangeContactRequest
) -> None:
    await confirm_password(context, caller, request.password)
    user = await lock_caller(context, caller)
    if request.target == user.email:
        raise create_account_exists_error()
    await send_verification_code(context, user, request.channel, request.target, user.language)


async def finish_contact_change(context: Context, caller: Caller, code: str) -> None:
    await enforce_network_limit(context, CODE_CHECKS_BY_NETWORK)
    user = await lock_caller(context, caller)
    verification = await use_verification_code(context, user, code)
    if verification is None:
        await record_account_denial(
            context, user, AuditAction.UPDATE, "wrong_code", caller.audience
        )
        raise FieldError("code", FieldErrorCode.WRONG_CODE)

    is_email = verification.channel == InvitationChannel.EMAIL
    # Queued before the change, so that the previous address is the one that is told.
    await queue_security_notice(
        context,
        recipient=user.email,
        language=user.language,
        change="email" if is_email else "phone",
    )
    if is_email:
        await _replace_email(context, user, verification.target)
    else:
        user.phone = verification.target
    await delete_pending_codes(context, user.id)
    detail = "email_changed" if is_email else "phone_changed"
    await record_account_activity(context, user, AuditAction.UPDATE, detail)


async def _replace_email(context: Context, user: User, email: str) -> None:
    user.email = email
    try:
        await context.db.flush()
    except IntegrityError as error:
        raise create_account_exists_error() from error
