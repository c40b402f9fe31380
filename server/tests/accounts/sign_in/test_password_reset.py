import asyncio
import time
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.verification import PasswordReset
from kiem.services.accounts.sign_in.password_reset import MIN_RESPONSE_SECONDS
from tests.accounts.steps import (
    EMAIL,
    NEW_PASSWORD,
    get_error,
    get_field_errors,
    get_status_codes,
    is_signed_in,
    post_code,
    post_login,
    sign_in,
)


async def post_forgot(api, email=EMAIL):
    return await api.post("/auth/forgot", json={"email": email})


async def post_reset(api, token, password=NEW_PASSWORD):
    return await api.post("/auth/reset", json={"token": token, "password": password})


@pytest.fixture
async def token(api, user, mailbox):
    await post_forgot(api)
    return await mailbox.read_token(EMAIL)


async def test_reset_replaces_the_password(api, token):
    await post_reset(api, token)

    assert (await post_login(api)).status_code == 401
    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


async def test_unknown_address_returns_204_and_gets_no_mail(api, mailbox):
    response = await post_forgot(api, "nobody@example.org")

    assert response.status_code == 204
    assert await mailbox.read_messages("nobody@example.org") == []


async def test_unknown_address_is_not_answered_sooner(api):
    started_at = time.monotonic()

    await post_forgot(api, "nobody@example.org")

    assert time.monotonic() - started_at >= MIN_RESPONSE_SECONDS


async def test_reset_ends_all_sessions(api, token, headers):
    await post_reset(api, token)

    assert not await is_signed_in(api, headers)


async def test_reset_mails_a_notice(api, token, mailbox):
    await post_reset(api, token)

    assert len(await mailbox.read_messages(EMAIL)) == 2


async def test_token_is_single_use_when_requests_race(api, token):
    responses = await asyncio.gather(post_reset(api, token), post_reset(api, token))

    assert get_status_codes(responses) == [204, 410]


async def test_later_request_leaves_the_earlier_link_valid(api, token):
    await post_forgot(api)

    assert (await post_reset(api, token)).status_code == 204


async def test_reset_invalidates_the_other_links(api, token, mailbox):
    await post_forgot(api)
    await post_reset(api, await mailbox.read_token(EMAIL))

    assert get_error(await post_reset(api, token)) == (410, "reset_invalid")


async def test_expired_token_returns_410(api, token, factory):
    [reset] = await factory.fetch_all(select(PasswordReset))
    await factory.update(reset, expires_at=get_now() - timedelta(seconds=1))

    assert get_error(await post_reset(api, token)) == (410, "reset_invalid")


@pytest.mark.parametrize(("length", "expected_code"), [(11, "too_short"), (129, "too_long")])
async def test_refused_password_does_not_spend_the_token(api, token, length, expected_code):
    response = await post_reset(api, token, "a" * length)

    assert get_field_errors(response) == {"password": expected_code}
    assert (await post_reset(api, token, "a" * 12)).status_code == 204


async def test_reset_does_not_bypass_the_second_factor(api, token, second_factor):
    await post_reset(api, token)

    body = await sign_in(api, password=NEW_PASSWORD)

    assert (body["accessToken"], body["secondFactor"]["method"]) == (None, "email")


async def test_reset_invalidates_a_challenge_of_the_old_password(
    api, token, second_factor, mailbox
):
    challenge = (await sign_in(api))["secondFactor"]
    code = await mailbox.read_code(EMAIL)

    await post_reset(api, token)

    assert get_error(await post_code(api, challenge, code)) == (410, "challenge_expired")
