"""The first sign-in step. Its answers and timing are the same whether or not the account exists."""

from kiem.context import Context, release_connection
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction
from kiem.schemas.accounts.sign_in import LoginRequest
from kiem.services.accounts import rate_limits
from kiem.services.accounts.account_log import record_account_denial
from kiem.services.accounts.passwords import verify_password
from kiem.services.accounts.rate_limits import (
    clear_rate_limit,
    enforce_network_limit,
    enforce_rate_limit,
    get_network,
)
from kiem.services.accounts.sessions import start_session
from kiem.services.accounts.sign_in.challenges import SignInResult, start_challenge
from kiem.services.accounts.sign_in.known_networks import is_known_network
from kiem.services.accounts.users import find_user, lock_user


async def sign_in(context: Context, request: LoginRequest) -> SignInResult:
    await _enforce_login_limits(context, request.email)
    user = await find_user(context, request.email)
    password_hash = user.password_hash if user else None
    await release_connection(context)
    is_correct = await verify_password(request.password, password_hash)
    if user and is_correct:
        user = await lock_user(context, user.id)
    # The second comparison refuses a password that was replaced while it was being verified.
    if user is None or not is_correct or user.password_hash != password_hash:
        await record_account_denial(
            context, user, AuditAction.SIGN_IN, "invalid_credentials", request.audience
        )
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")

    await clear_login_limit(context, user.email)
    if context.settings.second_factor_enabled:
        return SignInResult(challenge=await start_challenge(context, user, request.audience))
    return SignInResult(tokens=await start_session(context, user, request.audience))


async def clear_login_limit(context: Context, email: str) -> None:
    await clear_rate_limit(
        context, rate_limits.LOGIN_BY_ACCOUNT_AND_NETWORK, email, get_network(context)
    )


async def _enforce_login_limits(context: Context, email: str) -> None:
    await enforce_network_limit(context, rate_limits.LOGIN_BY_NETWORK)
    await enforce_rate_limit(
        context, rate_limits.LOGIN_BY_ACCOUNT_AND_NETWORK, email, get_network(context)
    )
    if not await is_known_network(context, email):
        await enforce_rate_limit(context, rate_limits.LOGIN_BY_ACCOUNT, email)
