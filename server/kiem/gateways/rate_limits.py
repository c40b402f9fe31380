"""Request counters for rate limits. The limits themselves are in `services/accounts/`."""

import math
import time
from typing import Protocol

import structlog
from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

REDIS_TIMEOUT_SECONDS = 0.25

logger = structlog.get_logger()


class RateLimiter(Protocol):
    async def count_request(self, limit: RateLimitItem, key: str) -> int | None:
        """Return None within `limit`, otherwise the seconds until `key` may retry."""

    async def clear_count(self, limit: RateLimitItem, key: str) -> None: ...


class StorageRateLimiter:
    def __init__(self, storage: Storage) -> None:
        self._strategy = FixedWindowRateLimiter(storage)

    async def count_request(self, limit: RateLimitItem, key: str) -> int | None:
        if await self._strategy.hit(limit, key):
            return None
        window = await self._strategy.get_window_stats(limit, key)
        return max(1, math.ceil(window.reset_time - time.time()))

    async def clear_count(self, limit: RateLimitItem, key: str) -> None:
        await self._strategy.clear(limit, key)


class MemoryRateLimiter(StorageRateLimiter):
    """Counts in this process only."""

    def __init__(self) -> None:
        super().__init__(MemoryStorage())


class RedisRateLimiter:
    """Counts in Redis for all workers, and in this process while Redis is unreachable."""

    def __init__(self, redis_url: str) -> None:
        self._shared = StorageRateLimiter(
            RedisStorage(
                redis_url,
                implementation="redispy",
                wrap_exceptions=True,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
            )
        )
        self._local = MemoryRateLimiter()

    async def count_request(self, limit: RateLimitItem, key: str) -> int | None:
        try:
            return await self._shared.count_request(limit, key)
        except StorageError:
            logger.warning("rate_limit_storage_unreachable")
            return await self._local.count_request(limit, key)

    async def clear_count(self, limit: RateLimitItem, key: str) -> None:
        await self._local.clear_count(limit, key)
        try:
            await self._shared.clear_count(limit, key)
        except StorageError:
            logger.warning("rate_limit_storage_unreachable")
