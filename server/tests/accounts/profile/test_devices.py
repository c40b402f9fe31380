import pytest
from sqlalchemy import select

from kiem.models.user import DeviceToken, SessionAudience
from tests.accounts.steps import get_error, get_field_errors

TOKEN = "dGVzdA:APA91b-test_token"


async def post_device(api, headers, token=TOKEN):
    return await api.post("/devices", json={"token": token, "platform": "android"}, headers=headers)


async def fetch_devices(factory):
    devices = await factory.fetch_all(select(DeviceToken))
    return [(device.user_id, device.token) for device in devices]


async def test_repeated_registration_stores_one_token(api, user, headers, factory):
    await post_device(api, headers)
    await post_device(api, headers)

    assert await fetch_devices(factory) == [(user.id, TOKEN)]


async def test_token_moves_to_the_user_who_registered_it_last(api, headers, factory):
    next_user = await factory.create_user()
    await post_device(api, headers)

    await post_device(api, await factory.create_headers(next_user.id))

    assert await fetch_devices(factory) == [(next_user.id, TOKEN)]


async def test_new_token_replaces_that_of_the_same_session(api, user, headers, factory):
    await post_device(api, headers)

    await post_device(api, headers, "rotated")

    assert await fetch_devices(factory) == [(user.id, "rotated")]


async def test_user_can_have_two_devices(api, user, headers, factory):
    await post_device(api, headers)

    await post_device(api, await factory.create_headers(user.id), "tablet")

    assert len(await fetch_devices(factory)) == 2


@pytest.mark.parametrize("token", ["", "../path", "two words", "line\n"])
async def test_malformed_token_is_refused(api, headers, token):
    assert get_field_errors(await post_device(api, headers, token)) == {"token": "invalid"}


async def test_console_session_cannot_register_a_device(api, user, factory):
    headers = await factory.create_headers(user.id, SessionAudience.CONSOLE)

    assert get_error(await post_device(api, headers)) == (403, "forbidden")
