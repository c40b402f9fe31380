"""The second sign-in step: answering a challenge."""

from typing import NoReturn

from sqlalchemy import delete, select

from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode, FieldError, FieldErrorCode
from kiem.models.audit import AuditAction
from kiem.models.user import User
from kiem.models.verification import SecondFactorMethod, SignInChallenge
from kiem.schemas.accounts.sign_in import (
    ResendCodeRequest,
    SecondFactorChallenge,
    SecondFactorRequest,
)
from kiem.services.accounts import rate_limits
from kiem.services.accounts.account_log import record_account_activity, record_account_denial
from kiem.services.accounts.codes import MAX_CODE_ATTEMPTS, is_matching_code
from kiem.services.accounts.rate_limits import (
    clear_rate_limit,
    enforce_network_limit,
    enforce_rate_limit,
)
from kiem.services.accounts.sessions import start_session
from kiem.services.accounts.sign_in import totp
from kiem.services.accounts.sign_in.challenges import (
    SignInResult,
    is_totp_required,
    send_challenge_code,
    start_totp_challenge,
)
from kiem.services.accounts.users import lock_user

SENT_CODE_METHODS = (SecondFactorMethod.SMS, SecondFactorMethod.EMAIL)
ACCOUNT_LIMITS = (rate_limits.CODE_CHECKS_BY_ACCOUNT, rate_limits.DAILY_CODE_CHECKS_BY_ACCOUNT)


async def answer_challenge(context: Context, request: SecondFactorRequest) -> SignInResult:
    user, challenge = await _lock_challenge(context, request.challenge_token)
    # Counted per audience, so that a correct app code does not clear the count of TOTP guesses.
    for limit in ACCOUNT_LIMITS:
        await enforce_rate_limit(context, limit, user.id, challenge.audience)
    if not await _use_code(context, user, challenge, request.code):
        await _refuse_code(context, user, challenge)
    for limit in ACCOUNT_LIMITS:
        await clear_rate_limit(context, limit, user.id, challenge.audience)
    await context.db.execute(
        delete(SignInChallenge).where(
            SignInChallenge.user_id == user.id, SignInChallenge.audience == challenge.audience
        )
    )

    totp_verified = challenge.method not in SENT_CODE_METHODS
    if not totp_verified and await is_totp_required(context, user, challenge.audience):
        return SignInResult(challenge=await start_totp_challenge(context, user))
    recovery_codes = None
    if challenge.method == SecondFactorMethod.TOTP_ENROLLMENT:
        recovery_codes = totp.create_recovery_codes(context, user.id)
        await record_account_activity(context, user, AuditAction.UPDATE, "totp_enrolled")
    tokens = await start_session(context, user, challenge.audience, totp_verified=totp_verified)
    return SignInResult(tokens=tokens, recovery_codes=recovery_codes)


async def resend_code(context: Context, request: ResendCodeRequest) -> SecondFactorChallenge:
    user, challenge = await _lock_challenge(context, request.challenge_token)
    if challenge.method not in SENT_CODE_METHODS:
        raise ApiError(ErrorCode.FORBIDDEN, f"a {challenge.method} challenge has no code to send")
    return await send_challenge_code(
        context, user, challenge, request.challenge_token, request.channel
    )


async def _lock_challenge(context: Context, token: str) -> tuple[User, SignInChallenge]:
    await enforce_network_limit(context, rate_limits.CODE_CHECKS_BY_NETWORK)
    statement = select(SignInChallenge).where(
        SignInChallenge.token_hash == hash_secret(context.settings, token),
        SignInChallenge.expires_at > get_now(),
        SignInChallenge.failed_attempt_count < MAX_CODE_ATTEMPTS,
    )
    user_id = await context.db.scalar(statement.with_only_columns(SignInChallenge.user_id))
    user = await lock_user(context, user_id) if user_id else None
    challenge = await context.db.scalar(statement)
    if user is None or challenge is None:
        raise ApiError(ErrorCode.CHALLENGE_EXPIRED, "challengeToken is unknown, used or expired")
    return user, challenge


async def _use_code(context: Context, user: User, challenge: SignInChallenge, code: str) -> bool:
    if challenge.code_hash is not None:
        return is_matching_code(context.settings, user.id, code, challenge.code_hash)
    if challenge.encrypted_totp_secret is not None:
        return totp.enroll_totp(context, user.id, challenge.encrypted_totp_secret, code)
    if await totp.use_recovery_code(context, user.id, code):
        await record_account_activity(context, user, AuditAction.UPDATE, "recovery_code_used")
        return True
    return await totp.use_totp_code(context, user.id, code)


async def _refuse_code(context: Context, user: User, challenge: SignInChallenge) -> NoReturn:
    challenge.failed_attempt_count += 1
    await context.db.commit()
    await record_account_denial(
        context, user, AuditAction.SIGN_IN, "wrong_code", challenge.audience
    )
    if challenge.failed_attempt_count >= MAX_CODE_ATTEMPTS:
        raise ApiError(ErrorCode.CHALLENGE_EXPIRED, f"code was wrong {MAX_CODE_ATTEMPTS} times")
    raise FieldError("code", FieldErrorCode.WRONG_CODE)
