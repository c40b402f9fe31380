from kiem.models.invitation import InvitationChannel
from kiem.models.user import SessionAudience
from kiem.models.verification import SecondFactorMethod
from kiem.schemas.accounts.fields import ExistingPassword, Token, TypedCode
from kiem.schemas.base import ApiModel
from kiem.schemas.fields import Email, Password


class LoginRequest(ApiModel):
    email: Email
    password: ExistingPassword
    audience: SessionAudience = SessionAudience.APP


class SecondFactorChallenge(ApiModel):
    challenge_token: str
    method: SecondFactorMethod
    masked_target: str | None
    totp_uri: str | None


class LoginResponse(ApiModel):
    """Either tokens or `secondFactor`. A console session's refresh token is in a cookie."""

    access_token: str | None
    refresh_token: str | None
    second_factor: SecondFactorChallenge | None
    recovery_codes: list[str] | None


class SecondFactorRequest(ApiModel):
    challenge_token: Token
    code: TypedCode


class ResendCodeRequest(ApiModel):
    challenge_token: Token
    channel: InvitationChannel


class RefreshRequest(ApiModel):
    refresh_token: Token | None = None


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str | None


class ForgotPasswordRequest(ApiModel):
    email: Email


class ResetPasswordRequest(ApiModel):
    token: Token
    password: Password
