"""Password hashing, off the event loop."""

import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# Per worker process. It bounds the rate of sign-ins, and so what they take from other requests.
HASHING_THREAD_COUNT = 1

# OWASP's recommended Argon2id parameters. One lane keeps a hash on one core.
_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
_executor = ThreadPoolExecutor(HASHING_THREAD_COUNT, thread_name_prefix="password-hashing")
_UNMATCHABLE_HASH = _hasher.hash(secrets.token_urlsafe())


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _hasher.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so timing reveals no account."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _hasher.verify, _normalize_password(password), password_hash or _UNMATCHABLE_HASH
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFKC", password)
