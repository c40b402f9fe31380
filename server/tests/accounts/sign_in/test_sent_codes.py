import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.verification import SignInChallenge
from tests.accounts.steps import (
    EMAIL,
    PHONE,
    WRONG_PASSWORD,
    build_headers,
    create_wrong_code,
    fetch_audit_events,
    get_error,
    get_field_errors,
    get_status_codes,
    is_signed_in,
    post_code,
    post_login,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("second_factor")


@pytest.fixture
async def challenge(api, user):
    return (await sign_in(api))["secondFactor"]


@pytest.fixture
async def sms_challenge(api, user, factory):
    await factory.update(user, phone=PHONE)
    return (await sign_in(api))["secondFactor"]


@pytest.fixture
async def code(challenge, mailbox):
    return await mailbox.read_code(EMAIL)


async def post_resend(api, challenge, channel):
    body = {"challengeToken": challenge["challengeToken"], "channel": channel}
    return await api.post("/auth/second-factor/resend", json=body)


async def test_password_alone_gives_no_tokens(api, user):
    body = await sign_in(api)

    assert (body["accessToken"], body["refreshToken"]) == (None, None)


async def test_wrong_password_sends_no_code(api, user, mailbox):
    await post_login(api, password=WRONG_PASSWORD)

    assert await mailbox.read_messages(EMAIL) == []


async def test_challenge_masks_the_email_address(challenge):
    assert (challenge["method"], challenge["maskedTarget"]) == ("email", "s•••@example.org")


async def test_mailed_code_completes_the_sign_in(api, challenge, code):
    response = await post_code(api, challenge, code)

    assert await is_signed_in(api, build_headers(response.json()))


@pytest.mark.parametrize("digits", ["0123456789", "٠١٢٣٤٥٦٧٨٩", "０１２３４５６７８９"])
async def test_code_is_accepted_with_a_space_and_in_any_script(api, challenge, code, digits):
    typed_code = f"{code[:3]} {code[3:]}".translate(str.maketrans("0123456789", digits))

    assert (await post_code(api, challenge, typed_code)).status_code == 200


async def test_verified_number_gets_the_code_by_sms(api, sms_challenge, mailbox):
    response = await post_code(api, sms_challenge, await mailbox.read_code(PHONE))

    assert (sms_challenge["method"], sms_challenge["maskedTarget"]) == ("sms", "•••• 78")
    assert response.status_code == 200


async def test_code_can_be_sent_by_email_instead(api, sms_challenge, mailbox):
    challenge = (await post_resend(api, sms_challenge, "email")).json()

    response = await post_code(api, challenge, await mailbox.read_code(EMAIL))

    assert response.status_code == 200


async def test_resend_by_sms_requires_a_number(api, challenge):
    assert get_error(await post_resend(api, challenge, "sms")) == (409, "contact_missing")


async def test_wrong_code_is_a_field_error(api, challenge, code):
    response = await post_code(api, challenge, create_wrong_code(code))

    assert get_field_errors(response) == {"code": "wrong_code"}


async def test_wrong_code_is_logged(api, challenge, code, user, factory):
    await post_code(api, challenge, create_wrong_code(code))

    [event] = await fetch_audit_events(factory, actor_id=user.id)
    assert (event.outcome, event.detail) == ("denied", "wrong_code")


async def test_concurrent_wrong_codes_get_five_attempts(api, challenge, code):
    wrong_code = create_wrong_code(code)

    responses = await asyncio.gather(*(post_code(api, challenge, wrong_code) for _ in range(8)))

    assert get_status_codes(responses) == [410] * 4 + [422] * 4
    assert get_error(await post_code(api, challenge, code)) == (410, "challenge_expired")


async def test_resend_does_not_restore_attempts(api, challenge, code):
    for _ in range(4):
        await post_code(api, challenge, "wrong")
    await post_resend(api, challenge, "email")

    assert get_error(await post_code(api, challenge, "wrong")) == (410, "challenge_expired")


async def test_code_is_single_use_when_requests_race(api, challenge, code):
    responses = await asyncio.gather(*(post_code(api, challenge, code) for _ in range(3)))

    assert get_status_codes(responses) == [200, 410, 410]


async def test_expired_challenge_returns_410(api, challenge, code, factory):
    [row] = await factory.fetch_all(select(SignInChallenge))
    await factory.update(row, expires_at=get_now() - timedelta(seconds=1))

    assert get_error(await post_code(api, challenge, code)) == (410, "challenge_expired")


async def test_staff_get_a_sent_code_in_the_app(api, admin, mailbox):
    challenge = (await sign_in(api))["secondFactor"]

    response = await post_code(api, challenge, await mailbox.read_code(EMAIL))

    assert await is_signed_in(api, build_headers(response.json()))


async def test_client_gets_a_console_session_with_a_sent_code(api, user, mailbox):
    challenge = (await sign_in(api, audience="console"))["secondFactor"]

    await post_code(api, challenge, await mailbox.read_code(EMAIL))

    assert (await api.post("/auth/refresh")).status_code == 200
