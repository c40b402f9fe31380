"""Six-digit codes and link tokens."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from kiem.crypto import hash_secret
from kiem.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def generate_token() -> str:
    # Hexadecimal, because mail clients drop a trailing "-" or "_" from a link.
    return secrets.token_hex(32)


def hash_code(settings: Settings, owner_id: UUID, code: str) -> str:
    """Include `owner_id`, so that equal codes of different owners have different hashes."""
    return hash_secret(settings, f"{owner_id} {code}")


def is_matching_code(settings: Settings, owner_id: UUID, code: str, code_hash: str) -> bool:
    return hmac.compare_digest(hash_code(settings, owner_id, code), code_hash)
