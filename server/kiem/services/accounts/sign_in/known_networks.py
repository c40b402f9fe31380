"""Networks from which a user has signed in or reset her password. See `KnownNetwork`."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from kiem.clock import get_now
from kiem.context import Context
from kiem.crypto import hash_secret
from kiem.models.user import User
from kiem.models.verification import KnownNetwork
from kiem.services.accounts.rate_limits import get_network

KNOWN_NETWORK_LIFETIME = timedelta(days=90)


async def remember_network(context: Context, user_id: UUID) -> None:
    expires_at = get_now() + KNOWN_NETWORK_LIFETIME
    await context.db.execute(
        insert(KnownNetwork)
        .values(user_id=user_id, network_hash=_hash_network(context), expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[KnownNetwork.user_id, KnownNetwork.network_hash],
            set_={"expires_at": expires_at},
        )
    )


async def is_known_network(context: Context, email: str) -> bool:
    condition = exists().where(
        User.email == email,
        KnownNetwork.user_id == User.id,
        KnownNetwork.network_hash == _hash_network(context),
        KnownNetwork.expires_at > get_now(),
    )
    return bool(await context.db.scalar(select(condition)))


def _hash_network(context: Context) -> str:
    return hash_secret(context.settings, get_network(context))
