import asyncio
import time

import pytest
import time_machine

from kiem.services.accounts import rate_limits
from tests.accounts.steps import (
    EMAIL,
    NEW_PASSWORD,
    WRONG_PASSWORD,
    get_error,
    get_status_codes,
    post_login,
    sign_in,
)

ATTEMPT_LIMIT = rate_limits.LOGIN_BY_ACCOUNT_AND_NETWORK.rate.amount


async def fail_logins(api, count, email=EMAIL):
    attempts = (post_login(api, email, WRONG_PASSWORD) for _ in range(count))
    return await asyncio.gather(*attempts)


@pytest.fixture
def exhaust_account_limit(create_api_client):
    async def fail_account_logins():
        for index in range(rate_limits.LOGIN_BY_ACCOUNT.rate.amount // ATTEMPT_LIMIT):
            await fail_logins(create_api_client(f"198.51.100.{index}"), ATTEMPT_LIMIT)

    return fail_account_logins


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
async def test_concurrent_logins_are_limited_whether_or_not_the_account_exists(api, user, email):
    responses = await fail_logins(api, ATTEMPT_LIMIT + 2, email)

    assert get_status_codes(responses) == [401] * ATTEMPT_LIMIT + [429] * 2


async def test_sign_in_works_again_after_retry_after(api, user):
    await fail_logins(api, ATTEMPT_LIMIT)
    refusal = await post_login(api)

    with time_machine.travel(time.time() + int(refusal.headers["Retry-After"])):
        response = await post_login(api)

    assert get_error(refusal) == (429, "rate_limited")
    assert response.status_code == 200


async def test_successful_sign_in_restores_the_attempts(api, user):
    await fail_logins(api, ATTEMPT_LIMIT - 1)
    await sign_in(api)

    assert (await post_login(api)).status_code == 200


async def test_one_network_cannot_lock_out_another(api, user, create_api_client):
    await fail_logins(create_api_client("198.51.100.7"), ATTEMPT_LIMIT * 4)

    assert (await post_login(api)).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_addresses_of_one_subscriber_share_a_limit(
    user, create_api_client, first_address, second_address, expected_status
):
    await fail_logins(create_api_client(first_address), ATTEMPT_LIMIT)

    assert (await post_login(create_api_client(second_address))).status_code == expected_status


async def test_guesses_from_many_networks_are_limited(api, user, exhaust_account_limit):
    await exhaust_account_limit()

    assert (await post_login(api)).status_code == 429


async def test_known_network_is_exempt_from_the_account_limit(api, user, exhaust_account_limit):
    await sign_in(api)
    await exhaust_account_limit()

    assert (await post_login(api)).status_code == 200


async def test_password_reset_ends_a_lockout(api, user, mailbox, exhaust_account_limit):
    await exhaust_account_limit()
    await fail_logins(api, ATTEMPT_LIMIT)
    await api.post("/auth/forgot", json={"email": EMAIL})
    token = await mailbox.read_token(EMAIL)
    await api.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})

    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


@pytest.mark.usefixtures("second_factor")
@pytest.mark.parametrize(
    ("path", "body", "limit"),
    [
        ("/auth/forgot", {"email": EMAIL}, rate_limits.RESET_MAILS_BY_ACCOUNT),
        ("/auth/reset", {"token": "x", "password": NEW_PASSWORD}, rate_limits.RESETS_BY_NETWORK),
        (
            "/auth/second-factor",
            {"challengeToken": "x", "code": "1"},
            rate_limits.CODE_CHECKS_BY_NETWORK,
        ),
        ("/invites/preview", {"code": "ABCD2345"}, rate_limits.INVITES_BY_NETWORK),
        ("/invites/accept", {"code": "ABCD2345"}, rate_limits.INVITES_BY_NETWORK),
        ("/feedback", {"kind": "support", "body": "Help"}, rate_limits.FEEDBACK_BY_ACCOUNT),
    ],
)
async def test_request_beyond_the_limit_returns_429(api, headers, path, body, limit):
    requests = (api.post(path, json=body, headers=headers) for _ in range(limit.rate.amount + 1))

    assert get_status_codes(await asyncio.gather(*requests)).count(429) == 1


async def test_logins_on_many_accounts_are_limited_by_network(api):
    count = rate_limits.LOGIN_BY_NETWORK.rate.amount + 1
    attempts = (post_login(api, f"user{index}@example.org") for index in range(count))

    assert get_status_codes(await asyncio.gather(*attempts)).count(429) == 1


async def test_sign_in_codes_are_limited(api, user, second_factor):
    for _ in range(rate_limits.SIGN_IN_CODES_BY_ACCOUNT.rate.amount):
        await sign_in(api)

    assert (await post_login(api)).status_code == 429
