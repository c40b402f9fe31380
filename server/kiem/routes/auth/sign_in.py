from fastapi import APIRouter, Response

from kiem.routes.auth.refresh_cookie import (
    RefreshCookie,
    build_login_response,
    build_token_response,
    delete_refresh_cookie,
)
from kiem.routes.dependencies import RequestContext
from kiem.schemas.accounts.sign_in import (
    ForgotPasswordRequest,
    LoginRequest,
    LoginResponse,
    RefreshRequest,
    ResendCodeRequest,
    ResetPasswordRequest,
    SecondFactorChallenge,
    SecondFactorRequest,
    TokenResponse,
)
from kiem.services.accounts import sessions
from kiem.services.accounts.sign_in import login, password_reset, second_factor

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(context: RequestContext, body: LoginRequest, response: Response) -> LoginResponse:
    return build_login_response(response, context.settings, await login.sign_in(context, body))


@router.post("/second-factor")
async def verify_second_factor(
    context: RequestContext, body: SecondFactorRequest, response: Response
) -> LoginResponse:
    """The answer can be another challenge: staff enroll an authenticator after a sent code."""
    result = await second_factor.answer_challenge(context, body)
    return build_login_response(response, context.settings, result)


@router.post("/second-factor/resend")
async def resend_second_factor(
    context: RequestContext, body: ResendCodeRequest
) -> SecondFactorChallenge:
    return await second_factor.resend_code(context, body)


@router.post("/refresh")
async def refresh_session(
    context: RequestContext,
    response: Response,
    body: RefreshRequest | None = None,
    cookie: RefreshCookie = None,
) -> TokenResponse:
    """Without `refreshToken`, the console's cookie is used."""
    tokens = await sessions.refresh_session(context, _get_refresh_token(body) or cookie)
    return build_token_response(response, context.settings, tokens)


@router.post("/logout", status_code=204)
async def sign_out(
    context: RequestContext,
    response: Response,
    body: RefreshRequest | None = None,
    cookie: RefreshCookie = None,
) -> None:
    """Without `refreshToken`, the console's cookie is used."""
    refresh_token = _get_refresh_token(body)
    await sessions.sign_out(context, refresh_token or cookie)
    if refresh_token is None:
        delete_refresh_cookie(response)


@router.post("/forgot", status_code=204)
async def request_password_reset(context: RequestContext, body: ForgotPasswordRequest) -> None:
    await password_reset.request_password_reset(context, body.email)


@router.post("/reset", status_code=204)
async def reset_password(context: RequestContext, body: ResetPasswordRequest) -> None:
    await password_reset.reset_password(context, body)


def _get_refresh_token(body: RefreshRequest | None) -> str | None:
    return body.refresh_token if body else None
