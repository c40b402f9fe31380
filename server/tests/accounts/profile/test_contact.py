from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.verification import ContactVerification
from tests.accounts.steps import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    PHONE,
    WRONG_PASSWORD,
    create_wrong_code,
    get_error,
    get_field_errors,
    post_login,
)

NEW_EMAIL = "new@example.org"


async def post_contact(api, headers, **fields):
    body = {"password": PASSWORD, "channel": "email", "target": NEW_EMAIL} | fields
    return await api.post("/me/contact", json=body, headers=headers)


async def post_confirm(api, headers, code):
    return await api.post("/me/contact/confirm", json={"code": code}, headers=headers)


@pytest.fixture
async def code(api, headers, mailbox):
    await post_contact(api, headers)
    return await mailbox.read_code(NEW_EMAIL)


async def test_address_does_not_change_before_the_code(api, headers, code):
    assert (await api.get("/me", headers=headers)).json()["email"] == EMAIL


async def test_confirmed_address_becomes_the_login(api, headers, code):
    response = await post_confirm(api, headers, code)

    assert response.json()["email"] == NEW_EMAIL
    assert (await post_login(api, email=NEW_EMAIL)).status_code == 200


async def test_previous_address_gets_a_notice(api, headers, code, mailbox):
    await post_confirm(api, headers, code)

    assert len(await mailbox.read_messages(EMAIL)) == 1


async def test_reset_link_of_the_previous_address_stops_working(api, headers, code, mailbox):
    await api.post("/auth/forgot", json={"email": EMAIL})
    token = await mailbox.read_token(EMAIL)
    await post_confirm(api, headers, code)

    response = await api.post("/auth/reset", json={"token": token, "password": NEW_PASSWORD})

    assert get_error(response) == (410, "reset_invalid")


@pytest.mark.parametrize("target", ["06-12345678", "+31 6 1234 5678", "0031612345678"])
async def test_number_is_accepted_as_typed(api, headers, mailbox, target):
    await post_contact(api, headers, channel="sms", target=target)

    response = await post_confirm(api, headers, await mailbox.read_code(PHONE))

    assert response.json()["phone"] == PHONE


@pytest.mark.parametrize(
    ("channel", "target", "expected_code"),
    [("email", PHONE, "invalid_email"), ("sms", NEW_EMAIL, "invalid_phone")],
)
async def test_target_must_fit_the_channel(api, headers, channel, target, expected_code):
    response = await post_contact(api, headers, channel=channel, target=target)

    assert get_field_errors(response) == {"target": expected_code}


async def test_wrong_password_sends_no_code(api, headers, mailbox):
    response = await post_contact(api, headers, password=WRONG_PASSWORD)

    assert get_error(response) == (403, "wrong_password")
    assert await mailbox.read_messages(NEW_EMAIL) == []


async def test_five_wrong_codes_invalidate_the_code(api, headers, code):
    for _ in range(5):
        await post_confirm(api, headers, create_wrong_code(code))

    assert get_field_errors(await post_confirm(api, headers, code)) == {"code": "wrong_code"}


async def test_expired_code_is_refused(api, headers, code, factory):
    [verification] = await factory.fetch_all(select(ContactVerification))
    await factory.update(verification, expires_at=get_now() - timedelta(seconds=1))

    assert get_field_errors(await post_confirm(api, headers, code)) == {"code": "wrong_code"}


async def test_code_of_another_user_is_refused(api, code, factory):
    other_headers = await factory.create_headers((await factory.create_user()).id)

    assert get_field_errors(await post_confirm(api, other_headers, code)) == {"code": "wrong_code"}


async def test_taken_address_gets_the_same_answer_and_no_code(api, headers, factory, mailbox):
    await factory.create_user(email=NEW_EMAIL)

    response = await post_contact(api, headers)

    assert response.status_code == 204
    assert await mailbox.read_code(NEW_EMAIL) is None


async def test_address_that_was_taken_meanwhile_returns_409(api, headers, code, factory):
    await factory.create_user(email=NEW_EMAIL)

    assert get_error(await post_confirm(api, headers, code)) == (409, "account_exists")
