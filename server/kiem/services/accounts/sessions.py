"""Starts, refreshes and ends sessions.

A refresh token carries its own id and that of the token it was issued for, its parent. The session
stores the id of the last token used. That token stays valid, so a lost response signs nobody out,
until one of its children is used. Any other token of the session is a reuse and ends the session.
"""

from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete, select

from kiem.access.sessions import IS_SESSION_ACTIVE, create_session_ended_error
from kiem.clock import get_now
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction
from kiem.models.user import SessionAudience, User, UserSession
from kiem.services.accounts.account_log import record_account_activity, record_account_denial
from kiem.services.accounts.sign_in.known_networks import remember_network
from kiem.services.live import notify_sessions_ended
from kiem.settings import Settings
from kiem.tokens import ALGORITHM, AccessClaims, encode_access_token, load_signing_key

KEY_PURPOSE = "refresh-token"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    audience: SessionAudience


@dataclass(frozen=True)
class RefreshClaims:
    user_id: UUID
    session_id: UUID
    token_id: UUID
    parent_id: UUID


async def start_session(
    context: Context, user: User, audience: SessionAudience, *, totp_verified: bool = False
) -> SessionTokens:
    session = UserSession(user_id=user.id, audience=audience, totp_verified=totp_verified)
    context.db.add(session)
    await context.db.flush()
    await remember_network(context, user.id)
    await record_account_activity(context, user, AuditAction.SIGN_IN, audience=audience)
    return _issue_tokens(context.settings, session)


async def refresh_session(context: Context, refresh_token: str | None) -> SessionTokens:
    claims = _decode_refresh_token(context.settings, refresh_token)
    if claims is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refresh token is missing or invalid")
    session = await context.db.scalar(
        select(UserSession)
        .where(UserSession.id == claims.session_id, IS_SESSION_ACTIVE)
        .with_for_update()
    )
    if session is None:
        raise create_session_ended_error()
    if session.refresh_token_id not in (claims.token_id, claims.parent_id):
        user = await context.db.get_one(User, session.user_id)
        await end_sessions(context, user.id, UserSession.id == session.id)
        await context.db.commit()
        await record_account_denial(
            context, user, AuditAction.SIGN_IN, "refresh_token_reused", session.audience
        )
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refresh token was reused; session has ended")
    session.refresh_token_id = claims.token_id
    session.last_used_at = get_now()
    return _issue_tokens(context.settings, session)


async def sign_out(context: Context, refresh_token: str | None) -> None:
    """Accept any token of the session, since an offline sign-out is sent later."""
    if claims := _decode_refresh_token(context.settings, refresh_token):
        await end_sessions(context, claims.user_id, UserSession.id == claims.session_id)


async def end_sessions(context: Context, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """End the user's sessions that meet `conditions`, with their device tokens and sockets."""
    await context.db.execute(delete(UserSession).where(UserSession.user_id == user_id, *conditions))
    await notify_sessions_ended(context, user_id)


def _issue_tokens(settings: Settings, session: UserSession) -> SessionTokens:
    # The refresh token has no expiry of its own: the session's applies.
    payload = {
        "sub": str(session.user_id),
        "sid": str(session.id),
        "jti": str(uuid4()),
        "parent": str(session.refresh_token_id),
    }
    return SessionTokens(
        access_token=encode_access_token(settings, AccessClaims(session.user_id, session.id)),
        refresh_token=jwt.encode(payload, load_signing_key(settings, KEY_PURPOSE), ALGORITHM),
        audience=session.audience,
    )


def _decode_refresh_token(settings: Settings, token: str | None) -> RefreshClaims | None:
    try:
        payload = jwt.decode(token or "", load_signing_key(settings, KEY_PURPOSE), [ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return RefreshClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        token_id=UUID(payload["jti"]),
        parent_id=UUID(payload["parent"]),
    )
