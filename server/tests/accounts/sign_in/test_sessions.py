import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.user import DeviceToken, UserSession
from tests.accounts.steps import (
    build_headers,
    fetch_audit_events,
    get_error,
    get_status_codes,
    is_signed_in,
    post_login,
    post_refresh,
    sign_in,
)


@pytest.fixture
async def tokens(api, user):
    return await sign_in(api)


async def refresh_tokens(api, tokens):
    response = await post_refresh(api, tokens)
    assert response.status_code == 200
    return response.json()


async def post_logout(api, tokens):
    return await api.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def age_session(factory, column, age):
    [session] = await factory.fetch_all(select(UserSession))
    return await factory.update(session, **{column: get_now() - age})


async def test_refresh_rotates_the_refresh_token(api, tokens):
    successor = await refresh_tokens(api, tokens)

    assert successor["refreshToken"] != tokens["refreshToken"]
    assert await is_signed_in(api, build_headers(successor))


async def test_token_stays_valid_after_a_lost_response(api, tokens):
    await refresh_tokens(api, tokens)

    successor = await refresh_tokens(api, tokens)

    assert (await post_refresh(api, successor)).status_code == 200


async def test_successor_stays_valid_when_a_delayed_duplicate_request_arrives(api, tokens):
    successor = await refresh_tokens(api, tokens)
    await refresh_tokens(api, tokens)

    assert (await post_refresh(api, successor)).status_code == 200


async def test_concurrent_refreshes_all_succeed(api, tokens):
    responses = await asyncio.gather(*(post_refresh(api, tokens) for _ in range(4)))

    assert get_status_codes(responses) == [200] * 4


async def test_reuse_after_the_successor_was_used_ends_the_session(api, tokens):
    latest = await refresh_tokens(api, await refresh_tokens(api, tokens))

    response = await post_refresh(api, tokens)

    assert get_error(response) == (401, "unauthenticated")
    assert not await is_signed_in(api, build_headers(latest))


async def test_two_holders_of_one_token_cannot_both_continue(api, tokens):
    first_copy = await refresh_tokens(api, tokens)
    second_copy = await refresh_tokens(api, tokens)
    await refresh_tokens(api, first_copy)

    assert (await post_refresh(api, second_copy)).status_code == 401


async def test_reuse_is_logged(api, tokens, user, factory):
    await refresh_tokens(api, await refresh_tokens(api, tokens))

    await post_refresh(api, tokens)

    [event] = await fetch_audit_events(factory, actor_id=user.id, outcome="denied")
    assert event.detail == "refresh_token_reused"


async def test_access_token_is_not_a_refresh_token(api, tokens):
    response = await post_refresh(api, {"refreshToken": tokens["accessToken"]})

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(api, tokens):
    assert not await is_signed_in(api, build_headers({"accessToken": tokens["refreshToken"]}))


@pytest.mark.parametrize("body", [None, {}, {"refreshToken": "not.a.tökén"}])
async def test_missing_or_malformed_token_returns_401(api, body):
    assert get_error(await api.post("/auth/refresh", json=body)) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("audience", "column", "age", "expected_status"),
    [
        ("app", "last_used_at", timedelta(days=89), 200),
        ("app", "last_used_at", timedelta(days=91), 401),
        ("app", "created_at", timedelta(days=300), 200),
        ("console", "last_used_at", timedelta(minutes=29), 200),
        ("console", "last_used_at", timedelta(minutes=31), 401),
        ("console", "created_at", timedelta(hours=11, minutes=59), 200),
        ("console", "created_at", timedelta(hours=12, minutes=1), 401),
    ],
)
async def test_session_lifetime(api, user, factory, audience, column, age, expected_status):
    tokens = await sign_in(api, audience=audience)
    await age_session(factory, column, age)

    assert (await post_refresh(api, tokens)).status_code == expected_status


async def test_refresh_counts_as_use(api, tokens, factory):
    session = await age_session(factory, "last_used_at", timedelta(days=89))

    await refresh_tokens(api, tokens)

    assert get_now() - (await factory.reload(session)).last_used_at < timedelta(minutes=1)


async def test_console_refresh_token_is_only_in_a_protected_cookie(api, user):
    response = await post_login(api, audience="console")

    attributes = set(response.headers["set-cookie"].split("; ")[1:])
    assert response.json()["refreshToken"] is None
    assert attributes == {"HttpOnly", "Path=/auth", "SameSite=strict", "Secure"}


async def test_console_refresh_rotates_the_cookie(api, user):
    await sign_in(api, audience="console")
    previous_cookie = api.cookies["kiem_refresh"]

    response = await api.post("/auth/refresh")

    assert response.json()["refreshToken"] is None
    assert api.cookies["kiem_refresh"] != previous_cookie


async def test_console_sign_out_ends_the_session_and_deletes_the_cookie(api, user):
    tokens = await sign_in(api, audience="console")

    await api.post("/auth/logout")

    assert not await is_signed_in(api, build_headers(tokens))
    assert "kiem_refresh" not in api.cookies


async def test_sign_out_ends_only_its_own_session(api, tokens, headers):
    await post_logout(api, tokens)

    assert not await is_signed_in(api, build_headers(tokens))
    assert await is_signed_in(api, headers)


async def test_sign_out_removes_the_device_token(api, tokens, factory):
    device = {"token": "abc123", "platform": "ios"}
    (await api.post("/devices", json=device, headers=build_headers(tokens))).raise_for_status()

    await post_logout(api, tokens)

    assert await factory.fetch_all(select(DeviceToken)) == []


async def test_repeated_sign_out_returns_204(api, tokens):
    await post_logout(api, tokens)

    assert (await post_logout(api, tokens)).status_code == 204
