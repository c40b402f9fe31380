"""Every rate limit, and the functions that apply one."""

from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network, ip_address

from limits import RateLimitItem, parse

from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: RateLimitItem


# A practice or a mobile carrier shares one address, so the limits by network are the widest.
LOGIN_BY_NETWORK = RateLimit("login_by_network", parse("100 per 5 minutes"))
LOGIN_BY_ACCOUNT_AND_NETWORK = RateLimit("login_by_account_and_network", parse("10 per 15 minutes"))
LOGIN_BY_ACCOUNT = RateLimit("login_by_account", parse("30 per hour"))
CODE_CHECKS_BY_NETWORK = RateLimit("code_checks_by_network", parse("100 per 5 minutes"))
CODE_CHECKS_BY_ACCOUNT = RateLimit("code_checks_by_account", parse("10 per 15 minutes"))
DAILY_CODE_CHECKS_BY_ACCOUNT = RateLimit("daily_code_checks_by_account", parse("50 per day"))
SIGN_IN_CODES_BY_ACCOUNT = RateLimit("sign_in_codes_by_account", parse("10 per hour"))
VERIFICATION_CODES_BY_OWNER = RateLimit("verification_codes_by_owner", parse("5 per hour"))
VERIFICATION_CODES_BY_NETWORK = RateLimit("verification_codes_by_network", parse("30 per hour"))
PASSWORD_CHECKS_BY_ACCOUNT = RateLimit("password_checks_by_account", parse("30 per 15 minutes"))
RESETS_BY_NETWORK = RateLimit("resets_by_network", parse("30 per 15 minutes"))
RESET_MAILS_BY_ACCOUNT = RateLimit("reset_mails_by_account", parse("3 per 15 minutes"))
INVITES_BY_NETWORK = RateLimit("invites_by_network", parse("100 per 15 minutes"))
INVITATIONS_BY_DOSSIER = RateLimit("invitations_by_dossier", parse("10 per hour"))
STAFF_INVITATIONS_BY_PRACTICE = RateLimit("staff_invitations_by_practice", parse("50 per hour"))
FEEDBACK_BY_ACCOUNT = RateLimit("feedback_by_account", parse("10 per hour"))
FEEDBACK_BY_NETWORK = RateLimit("feedback_by_network", parse("50 per hour"))


def get_network(context: Context) -> str:
    """Return the caller's IPv4 address, or the IPv6 prefix that one subscriber controls."""
    try:
        address = ip_address(context.network_address or "")
    except ValueError:
        return "unknown"
    if not isinstance(address, IPv6Address):
        return str(address)
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def enforce_rate_limit(context: Context, limit: RateLimit, *identifiers: object) -> None:
    """Count this request for `identifiers`, and raise 429 when that exceeds `limit`."""
    key = _build_key(context, limit, identifiers)
    retry_seconds = await context.gateways.rate_limiter.count_request(limit.rate, key)
    if retry_seconds is not None:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"rate limit exceeded; retry after {retry_seconds} seconds",
            headers={"Retry-After": str(retry_seconds)},
        )


async def enforce_network_limit(context: Context, limit: RateLimit) -> None:
    await enforce_rate_limit(context, limit, get_network(context))


async def clear_rate_limit(context: Context, limit: RateLimit, *identifiers: object) -> None:
    key = _build_key(context, limit, identifiers)
    await context.gateways.rate_limiter.clear_count(limit.rate, key)


def _build_key(context: Context, limit: RateLimit, identifiers: tuple[object, ...]) -> str:
    # Hashed, so that Redis holds no e-mail or network address.
    return f"{limit.name}:{hash_secret(context.settings, ' '.join(map(str, identifiers)))}"
