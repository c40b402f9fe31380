"""Authenticator apps and recovery codes. The caller holds the user's lock."""

import secrets
from uuid import UUID

import pyotp
from pyotp.exceptions import OTPVerificationError
from sqlalchemy import delete, select

from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import decrypt_text
from kiem.invite_codes import ALPHABET
from kiem.models.verification import RecoveryCode, TotpCredential
from kiem.services.accounts.codes import hash_code

ISSUER_NAME = "Kiem"
ALLOWED_DRIFT_INTERVALS = 1
RECOVERY_CODE_COUNT = 10
RECOVERY_CODE_LENGTH = 10


def build_totp_uri(secret: str, email: str) -> str:
    return pyotp.TOTP(secret).provisioning_uri(email, issuer_name=ISSUER_NAME)


async def find_totp_credential(context: Context, user_id: UUID) -> TotpCredential | None:
    return await context.db.scalar(select(TotpCredential).where(TotpCredential.user_id == user_id))


def enroll_totp(context: Context, user_id: UUID, encrypted_secret: str, code: str) -> bool:
    """Store the secret if `code` proves that the user's authenticator app has it."""
    timecode = _find_timecode(context, encrypted_secret, code)
    if timecode is None:
        return False
    context.db.add(
        TotpCredential(user_id=user_id, encrypted_secret=encrypted_secret, last_timecode=timecode)
    )
    return True


async def use_totp_code(context: Context, user_id: UUID, code: str) -> bool:
    credential = await find_totp_credential(context, user_id)
    if credential is None:
        return False
    timecode = _find_timecode(context, credential.encrypted_secret, code)
    if timecode is None or timecode <= credential.last_timecode:
        return False
    credential.last_timecode = timecode
    return True


def create_recovery_codes(context: Context, user_id: UUID) -> list[str]:
    """Store new codes and return them as shown to the user, in two groups."""
    codes = [
        "".join(secrets.choice(ALPHABET) for _ in range(RECOVERY_CODE_LENGTH))
        for _ in range(RECOVERY_CODE_COUNT)
    ]
    context.db.add_all(
        RecoveryCode(user_id=user_id, code_hash=hash_code(context.settings, user_id, code))
        for code in codes
    )
    group_length = RECOVERY_CODE_LENGTH // 2
    return [f"{code[:group_length]}-{code[group_length:]}" for code in codes]


async def use_recovery_code(context: Context, user_id: UUID, code: str) -> bool:
    deleted_id = await context.db.scalar(
        delete(RecoveryCode)
        .where(
            RecoveryCode.user_id == user_id,
            RecoveryCode.code_hash == hash_code(context.settings, user_id, code),
        )
        .returning(RecoveryCode.id)
    )
    return deleted_id is not None


async def delete_totp_credential(context: Context, user_id: UUID) -> None:
    for model in (TotpCredential, RecoveryCode):
        await context.db.execute(delete(model).where(model.user_id == user_id))


def _find_timecode(context: Context, encrypted_secret: str, code: str) -> int | None:
    totp = pyotp.TOTP(decrypt_text(context.settings, encrypted_secret))
    try:
        return totp.verify_and_get_timecode(
            code, for_time=get_now(), valid_window=ALLOWED_DRIFT_INTERVALS
        )
    except OTPVerificationError:
        return None
