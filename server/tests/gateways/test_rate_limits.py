import asyncio
import os
import socket
from uuid import uuid4

import pytest
from limits import parse

from kiem.gateways.rate_limits import RedisRateLimiter

LIMIT = parse("2 per minute")


async def count_requests(limiters, key):
    return [await limiter.count_request(LIMIT, key) for limiter in limiters]


@pytest.fixture(params=["refusing", "unresponsive"])
def unreachable_limiter(request):
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            server.listen()
        yield RedisRateLimiter(f"redis://127.0.0.1:{server.getsockname()[1]}")


async def test_requests_are_still_limited_while_redis_is_unreachable(unreachable_limiter):
    async with asyncio.timeout(5):
        first, second, third = await count_requests([unreachable_limiter] * 3, "key")

    assert (first, second) == (None, None)
    assert 0 < third <= 60


async def test_count_can_be_cleared_while_redis_is_unreachable(unreachable_limiter):
    await count_requests([unreachable_limiter] * 2, "key")

    await unreachable_limiter.clear_count(LIMIT, "key")

    assert await unreachable_limiter.count_request(LIMIT, "key") is None


@pytest.mark.integration
async def test_workers_share_their_counts():
    limiters = [RedisRateLimiter(os.environ["REDIS_URL"]) for _ in range(3)]

    first, second, third = await count_requests(limiters, uuid4().hex)

    assert (first, second) == (None, None)
    assert 0 < third <= 60


@pytest.mark.integration
async def test_count_is_cleared_for_all_workers():
    first_limiter, second_limiter = (RedisRateLimiter(os.environ["REDIS_URL"]) for _ in range(2))
    key = uuid4().hex
    await count_requests([first_limiter] * 2, key)

    await second_limiter.clear_count(LIMIT, key)

    assert await first_limiter.count_request(LIMIT, key) is None
