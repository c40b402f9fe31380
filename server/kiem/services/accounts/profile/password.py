"""Checking and changing the password of a user who is signed in."""

from sqlalchemy import ColumnElement, update

from kiem.access.sessions import Caller, create_session_ended_error
from kiem.context import Context, release_connection
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction
from kiem.models.user import User, UserSession
from kiem.schemas.accounts.profile import ChangePasswordRequest
from kiem.services.accounts.account_log import record_account_activity, record_account_denial
from kiem.services.accounts.passwords import hash_password, verify_password
from kiem.services.accounts.rate_limits import PASSWORD_CHECKS_BY_ACCOUNT, enforce_rate_limit
from kiem.services.accounts.sessions import end_sessions
from kiem.services.accounts.users import delete_pending_codes, lock_caller
from kiem.services.messages.mail import queue_security_notice

MAX_PASSWORD_ATTEMPTS = 5


async def confirm_password(context: Context, caller: Caller, password: str) -> None:
    """Raise 403 for a wrong `password`; the fifth in a row ends the session and raises 401."""
    await enforce_rate_limit(context, PASSWORD_CHECKS_BY_ACCOUNT, caller.user_id)
    user = await lock_caller(context, caller)
    update_session = update(UserSession).where(UserSession.id == caller.session_id)
    # Counted before it is verified, so that concurrent requests get no extra attempts.
    attempt_number = await context.db.scalar(
        update_session.values(
            failed_password_count=UserSession.failed_password_count + 1
        ).returning(UserSession.failed_password_count)
    )
    if attempt_number is None:
        raise create_session_ended_error()
    await release_connection(context)

    is_attempt_allowed = attempt_number <= MAX_PASSWORD_ATTEMPTS
    if is_attempt_allowed and await verify_password(password, user.password_hash):
        await context.db.execute(update_session.values(failed_password_count=0))
        await context.db.commit()
        return
    await record_account_denial(
        context, user, AuditAction.SIGN_IN, "wrong_password", caller.audience
    )
    if attempt_number < MAX_PASSWORD_ATTEMPTS:
        raise ApiError(ErrorCode.WRONG_PASSWORD, "password is incorrect")
    await end_sessions(context, user.id, UserSession.id == caller.session_id)
    await context.db.commit()
    raise ApiError(
        ErrorCode.UNAUTHENTICATED,
        f"password was wrong {MAX_PASSWORD_ATTEMPTS} times; session has ended",
    )


async def change_password(context: Context, caller: Caller, request: ChangePasswordRequest) -> None:
    await confirm_password(context, caller, request.current_password)
    password_hash = await hash_password(request.new_password)
    user = await lock_caller(context, caller)
    await replace_password(context, user, password_hash, UserSession.id != caller.session_id)
    await record_account_activity(context, user, AuditAction.UPDATE, "password_changed")


async def replace_password(
    context: Context, user: User, password_hash: str, *session_conditions: ColumnElement[bool]
) -> None:
    """Also end the sessions that meet `session_conditions`. The caller holds the user's lock."""
    user.password_hash = password_hash
    await end_sessions(context, user.id, *session_conditions)
    await delete_pending_codes(context, user.id)
    await queue_security_notice(
        context, recipient=user.email, language=user.language, change="password"
    )
