"""Issues the challenge of the second sign-in step. The caller holds the user's lock."""

from dataclasses import dataclass
from datetime import timedelta

import pyotp

from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import encrypt_text, hash_secret
from kiem.errors import ApiError, ErrorCode
from kiem.models.invitation import InvitationChannel
from kiem.models.user import SessionAudience, User
from kiem.models.verification import SecondFactorMethod, SignInChallenge
from kiem.schemas.accounts.sign_in import SecondFactorChallenge
from kiem.services.accounts.codes import CODE_LIFETIME, generate_code, generate_token, hash_code
from kiem.services.accounts.rate_limits import SIGN_IN_CODES_BY_ACCOUNT, enforce_rate_limit
from kiem.services.accounts.sessions import SessionTokens
from kiem.services.accounts.sign_in.totp import build_totp_uri, find_totp_credential
from kiem.services.accounts.users import list_memberships
from kiem.services.messages.mail import queue_code

# Long enough to install an authenticator app.
ENROLLMENT_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class SignInResult:
    """Either `tokens`, or the `challenge` to answer next."""

    tokens: SessionTokens | None = None
    challenge: SecondFactorChallenge | None = None
    recovery_codes: list[str] | None = None


async def is_totp_required(context: Context, user: User, audience: SessionAudience) -> bool:
    return audience == SessionAudience.CONSOLE and bool(await list_memberships(context, user.id))


async def start_challenge(
    context: Context, user: User, audience: SessionAudience
) -> SecondFactorChallenge:
    """Start the step that follows the password.

    Staff without an authenticator first get a code, or a password alone could enroll one.
    """
    requires_totp = await is_totp_required(context, user, audience)
    if requires_totp and await find_totp_credential(context, user.id):
        return await start_totp_challenge(context, user)
    token = generate_token()
    challenge = SignInChallenge(
        user_id=user.id, token_hash=hash_secret(context.settings, token), audience=audience
    )
    channel = InvitationChannel.SMS if user.phone else InvitationChannel.EMAIL
    response = await send_challenge_code(context, user, challenge, token, channel)
    context.db.add(challenge)
    return response


async def start_totp_challenge(context: Context, user: User) -> SecondFactorChallenge:
    """Ask for a TOTP code, or offer enrollment. `user` has already received a code or link."""
    token = generate_token()
    challenge = SignInChallenge(
        user_id=user.id,
        token_hash=hash_secret(context.settings, token),
        audience=SessionAudience.CONSOLE,
        method=SecondFactorMethod.TOTP,
        expires_at=get_now() + CODE_LIFETIME,
    )
    totp_uri = None
    if await find_totp_credential(context, user.id) is None:
        secret = pyotp.random_base32()
        totp_uri = build_totp_uri(secret, user.email)
        challenge.method = SecondFactorMethod.TOTP_ENROLLMENT
        challenge.encrypted_totp_secret = encrypt_text(context.settings, secret)
        challenge.expires_at = get_now() + ENROLLMENT_LIFETIME
    context.db.add(challenge)
    return SecondFactorChallenge(
        challenge_token=token, method=challenge.method, masked_target=None, totp_uri=totp_uri
    )


async def send_challenge_code(
    context: Context, user: User, challenge: SignInChallenge, token: str, channel: InvitationChannel
) -> SecondFactorChallenge:
    """Send a new code, which replaces the challenge's previous one."""
    recipient = user.phone if channel == InvitationChannel.SMS else user.email
    if recipient is None:
        raise ApiError(ErrorCode.CONTACT_MISSING, "the account has no verified phone number")
    await enforce_rate_limit(context, SIGN_IN_CODES_BY_ACCOUNT, user.id)
    code = generate_code()
    challenge.method = SecondFactorMethod(channel)
    challenge.code_hash = hash_code(context.settings, user.id, code)
    challenge.expires_at = get_now() + CODE_LIFETIME
    await queue_code(
        context,
        "sign_in_code",
        channel=channel,
        recipient=recipient,
        language=user.language,
        code=code,
        expires_at=challenge.expires_at,
    )
    return SecondFactorChallenge(
        challenge_token=token,
        method=challenge.method,
        masked_target=_mask_recipient(channel, recipient),
        totp_uri=None,
    )


def _mask_recipient(channel: InvitationChannel, recipient: str) -> str:
    if channel == InvitationChannel.SMS:
        return f"•••• {recipient[-2:]}"
    local_part, _, domain = recipient.rpartition("@")
    return f"{local_part[0]}•••@{domain}"
