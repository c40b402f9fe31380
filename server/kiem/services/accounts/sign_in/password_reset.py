"""Forgotten passwords. A reset starts no session, so it never bypasses the second factor."""

import asyncio
import time
from datetime import timedelta
from typing import NoReturn

from sqlalchemy import select

from kiem.clock import get_now
from kiem.context import Context, release_connection
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction
from kiem.models.user import User
from kiem.models.verification import PasswordReset
from kiem.schemas.accounts.sign_in import ResetPasswordRequest
from kiem.services.accounts import rate_limits
from kiem.services.accounts.account_log import record_account_activity, record_account_denial
from kiem.services.accounts.codes import generate_token
from kiem.services.accounts.passwords import hash_password
from kiem.services.accounts.profile.password import replace_password
from kiem.services.accounts.rate_limits import enforce_network_limit, enforce_rate_limit
from kiem.services.accounts.sign_in.known_networks import remember_network
from kiem.services.accounts.sign_in.login import clear_login_limit
from kiem.services.accounts.users import lock_user
from kiem.services.messages.mail import queue_password_reset

RESET_LIFETIME = timedelta(hours=1)
# Far longer than queueing the mail takes, so that timing does not reveal whether one was queued.
MIN_RESPONSE_SECONDS = 0.25


async def request_password_reset(context: Context, email: str) -> None:
    """Earlier links stay valid, so an attacker's requests cannot invalidate the user's own."""
    await enforce_network_limit(context, rate_limits.RESETS_BY_NETWORK)
    await enforce_rate_limit(context, rate_limits.RESET_MAILS_BY_ACCOUNT, email)
    deadline = time.monotonic() + MIN_RESPONSE_SECONDS
    user = await context.db.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    if user is not None:
        await _send_reset_link(context, user)
    await release_connection(context)
    await asyncio.sleep(deadline - time.monotonic())


async def reset_password(context: Context, request: ResetPasswordRequest) -> None:
    await enforce_network_limit(context, rate_limits.RESETS_BY_NETWORK)
    select_user_id = select(PasswordReset.user_id).where(
        PasswordReset.token_hash == hash_secret(context.settings, request.token),
        PasswordReset.expires_at > get_now(),
    )
    user_id = await context.db.scalar(select_user_id)
    if user_id is None:
        await _refuse_token(context)
    await release_connection(context)
    password_hash = await hash_password(request.password)

    user = await lock_user(context, user_id)
    if user is None or await context.db.scalar(select_user_id) is None:
        await _refuse_token(context)
    await replace_password(context, user, password_hash)
    await record_account_activity(context, user, AuditAction.UPDATE, "password_reset")
    # Restores sign-in for a user whose rate limits were exhausted, by herself or an attacker.
    await remember_network(context, user.id)
    await clear_login_limit(context, user.email)


async def _send_reset_link(context: Context, user: User) -> None:
    token = generate_token()
    expires_at = get_now() + RESET_LIFETIME
    context.db.add(
        PasswordReset(
            user_id=user.id, token_hash=hash_secret(context.settings, token), expires_at=expires_at
        )
    )
    await queue_password_reset(
        context, recipient=user.email, language=user.language, token=token, expires_at=expires_at
    )


async def _refuse_token(context: Context) -> NoReturn:
    await record_account_denial(context, None, AuditAction.UPDATE, "reset_invalid")
    raise ApiError(ErrorCode.RESET_INVALID, "token is unknown, used or expired")
