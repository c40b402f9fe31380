"""Access tokens. A token only names a session; `access.sessions` decides whether it is active."""

import time
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from kiem.clock import get_now
from kiem.crypto import derive_key
from kiem.errors import ApiError, ErrorCode
from kiem.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
KEY_PURPOSE = "access-token"
VERIFIED_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, purpose), ALGORITHM)


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(settings, KEY_PURPOSE), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        claims, expiry_timestamp = _verify_token(derive_key(settings, KEY_PURPOSE), token)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "access token is invalid or expired") from error
    if expiry_timestamp <= time.time():
        raise ApiError(ErrorCode.UNAUTHENTICATED, "access token is expired")
    return claims


# Parsing a token is a quarter of a sync request. Expiry and the session are checked on each use.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(key: bytes, token: str) -> tuple[AccessClaims, int]:
    payload = jwt.decode(token, jwt.Key.load(key, ALGORITHM), [ALGORITHM])
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"])), payload["exp"]
