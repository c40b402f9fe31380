import asyncio
from dataclasses import dataclass

import pyotp
import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.verification import TotpCredential
from kiem.services.accounts.operator import reset_second_factor
from tests.accounts.steps import (
    EMAIL,
    build_headers,
    get_error,
    get_field_errors,
    get_status_codes,
    is_signed_in,
    post_code,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("second_factor")


@dataclass
class Enrollment:
    totp: pyotp.TOTP
    used_code: str
    recovery_codes: list
    headers: dict

    def generate_code(self, interval_offset=1):
        return self.totp.at(get_now(), counter_offset=interval_offset)


async def start_challenge(api):
    return (await sign_in(api, audience="console"))["secondFactor"]


@pytest.fixture
async def enrollment_challenge(api, admin, mailbox):
    challenge = await start_challenge(api)
    response = await post_code(api, challenge, await mailbox.read_code(EMAIL))
    return response.json()["secondFactor"]


@pytest.fixture
async def enrollment(api, enrollment_challenge):
    totp = pyotp.parse_uri(enrollment_challenge["totpUri"])
    code = totp.now()
    body = (await post_code(api, enrollment_challenge, code)).json()
    return Enrollment(totp, code, body["recoveryCodes"], build_headers(body))


async def test_password_alone_does_not_reveal_an_enrollment_secret(api, admin):
    challenge = await start_challenge(api)

    assert (challenge["method"], challenge["totpUri"]) == ("email", None)


async def test_sent_code_leads_staff_to_enrollment(enrollment_challenge):
    assert enrollment_challenge["method"] == "totp_enrollment"


async def test_enrollment_gives_a_session_that_reaches_staff_routes(api, enrollment, practice):
    response = await api.get(f"/staff/practices/{practice.id}", headers=enrollment.headers)

    assert response.status_code == 200


async def test_enrollment_gives_ten_distinct_recovery_codes(enrollment):
    assert len(set(enrollment.recovery_codes)) == 10


async def test_wrong_code_does_not_enroll(api, enrollment_challenge, factory):
    response = await post_code(api, enrollment_challenge, "abcdef")

    assert get_field_errors(response) == {"code": "wrong_code"}
    assert await factory.fetch_all(select(TotpCredential)) == []


async def test_secret_is_not_stored_in_plain_text(enrollment, factory):
    [credential] = await factory.fetch_all(select(TotpCredential))

    assert enrollment.totp.secret not in credential.encrypted_secret


async def test_enrolled_staff_sign_in_with_a_totp_code(api, enrollment):
    challenge = await start_challenge(api)

    body = (await post_code(api, challenge, enrollment.generate_code())).json()

    assert (challenge["method"], challenge["totpUri"]) == ("totp", None)
    assert body["recoveryCodes"] is None
    assert await is_signed_in(api, build_headers(body))


async def test_enrollment_code_cannot_be_replayed(api, enrollment):
    response = await post_code(api, await start_challenge(api), enrollment.used_code)

    assert get_field_errors(response) == {"code": "wrong_code"}


async def test_sign_in_code_cannot_be_replayed(api, enrollment):
    code = enrollment.generate_code()
    await post_code(api, await start_challenge(api), code)

    response = await post_code(api, await start_challenge(api), code)

    assert get_field_errors(response) == {"code": "wrong_code"}


async def test_code_starts_one_session_when_requests_race(api, enrollment):
    challenges = [await start_challenge(api), await start_challenge(api)]
    code = enrollment.generate_code()

    responses = await asyncio.gather(*(post_code(api, item, code) for item in challenges))

    assert get_status_codes(responses) == [200, 410]


async def test_code_beyond_the_allowed_drift_is_refused(api, enrollment):
    response = await post_code(api, await start_challenge(api), enrollment.generate_code(3))

    assert get_field_errors(response) == {"code": "wrong_code"}


async def test_recovery_code_works_once(api, enrollment):
    code = enrollment.recovery_codes[0].lower()

    responses = [await post_code(api, await start_challenge(api), code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 422]


async def test_totp_challenge_cannot_be_exchanged_for_a_sent_code(api, enrollment):
    body = {"challengeToken": (await start_challenge(api))["challengeToken"], "channel": "email"}

    response = await api.post("/auth/second-factor/resend", json=body)

    assert get_error(response) == (403, "forbidden")


async def test_new_challenges_do_not_give_unlimited_guesses(api, enrollment):
    for _ in range(10):
        await post_code(api, await start_challenge(api), "abcdef")

    response = await post_code(api, await start_challenge(api), enrollment.generate_code())

    assert get_error(response) == (429, "rate_limited")


async def test_operator_reset_ends_console_sessions_and_restarts_enrollment(
    api, enrollment, resources
):
    async with open_context(resources) as context:
        await reset_second_factor(context, EMAIL)

    assert not await is_signed_in(api, enrollment.headers)
    assert (await start_challenge(api))["method"] == "email"
