"""The console's refresh token travels in a cookie that scripts cannot read."""

from typing import Annotated

from fastapi import Cookie, Response

from kiem.models.user import SessionAudience
from kiem.schemas.accounts.sign_in import LoginResponse, TokenResponse
from kiem.services.accounts.sessions import SessionTokens
from kiem.services.accounts.sign_in.challenges import SignInResult
from kiem.settings import Settings

COOKIE_NAME = "kiem_refresh"
COOKIE_PATH = "/auth"

RefreshCookie = Annotated[str | None, Cookie(alias=COOKIE_NAME, include_in_schema=False)]


def build_token_response(
    response: Response, settings: Settings, tokens: SessionTokens
) -> TokenResponse:
    if tokens.audience == SessionAudience.APP:
        return TokenResponse(access_token=tokens.access_token, refresh_token=tokens.refresh_token)
    # Without an expiry the browser drops the cookie when it closes: computers are often shared.
    response.set_cookie(
        COOKIE_NAME,
        tokens.refresh_token,
        path=COOKIE_PATH,
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        samesite="strict",
    )
    return TokenResponse(access_token=tokens.access_token, refresh_token=None)


def build_login_response(
    response: Response, settings: Settings, result: SignInResult
) -> LoginResponse:
    tokens = build_token_response(response, settings, result.tokens) if result.tokens else None
    return LoginResponse(
        access_token=tokens.access_token if tokens else None,
        refresh_token=tokens.refresh_token if tokens else None,
        second_factor=result.challenge,
        recovery_codes=result.recovery_codes,
    )


def delete_refresh_cookie(response: Response) -> None:
    response.delete_cookie(COOKIE_NAME, path=COOKIE_PATH)
