import asyncio
from datetime import timedelta

import pyotp
import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.invitation import StaffInvitation
from kiem.models.user import SessionAudience
from tests.accounts.steps import (
    EMAIL,
    PASSWORD,
    build_headers,
    get_error,
    get_field_errors,
    get_status_codes,
    post_code,
)


@pytest.fixture
async def token(api, factory, practice, mailbox):
    await api.post(
        f"/staff/practices/{practice.id}/member-invitations",
        json={"email": EMAIL, "role": "assistant"},
        headers=await factory.create_admin_headers(practice),
    )
    return await mailbox.read_token(EMAIL)


async def post_join(api, token, headers=None, password=PASSWORD):
    body = {"token": token, "name": "Zoë d'Hondt", "password": password}
    return await api.post("/staff-invites/accept", json=body, headers=headers)


async def fetch_memberships(api, tokens):
    me = (await api.get("/me", headers=build_headers(tokens))).json()
    return [(item["name"], item["role"]) for item in me["memberships"]]


async def test_preview_names_the_practice_and_role(api, token):
    response = await api.post("/staff-invites/preview", json={"token": token})

    assert response.json() == {
        "practiceName": "Verloskundigen De Linde",
        "email": EMAIL,
        "role": "assistant",
        "accountExists": False,
    }


async def test_new_account_joins_with_the_invited_role(api, token):
    tokens = (await post_join(api, token)).json()

    assert await fetch_memberships(api, tokens) == [("Zoë d'Hondt", "assistant")]


async def test_new_account_requires_a_password(api, token):
    assert get_field_errors(await post_join(api, token, password=None)) == {"password": "required"}


async def test_new_account_enrolls_an_authenticator_first(api, token, second_factor):
    body = (await post_join(api, token)).json()
    code = pyotp.parse_uri(body["secondFactor"]["totpUri"]).now()

    tokens = (await post_code(api, body["secondFactor"], code)).json()

    assert body["accessToken"] is None
    assert len(await fetch_memberships(api, tokens)) == 1


async def test_token_is_single_use_when_requests_race(api, token):
    responses = await asyncio.gather(post_join(api, token), post_join(api, token))

    assert get_status_codes(responses) == [200, 410]


async def test_expired_invitation_returns_410(api, token, factory):
    [invitation] = await factory.fetch_all(select(StaffInvitation))
    await factory.update(invitation, expires_at=get_now() - timedelta(seconds=1))

    assert get_error(await post_join(api, token)) == (410, "invite_invalid")


async def test_token_never_signs_in_to_an_existing_account(api, token, user):
    assert get_error(await post_join(api, token)) == (409, "account_exists")


async def test_another_account_cannot_accept(api, token, factory):
    other_user = await factory.create_user()
    headers = await factory.create_headers(other_user.id, SessionAudience.CONSOLE)

    response = await post_join(api, token, headers, password=None)

    assert get_error(response) == (403, "invite_for_other_account")


async def test_app_session_cannot_accept(api, token, headers):
    assert get_error(await post_join(api, token, headers)) == (403, "forbidden")


async def test_client_who_joins_must_enroll_an_authenticator(
    api, token, user, factory, second_factor
):
    headers = await factory.create_headers(user.id, SessionAudience.CONSOLE)

    body = (await post_join(api, token, headers, password=None)).json()

    assert (body["accessToken"], body["secondFactor"]["method"]) == (None, "totp_enrollment")


async def test_other_console_session_of_a_client_gains_no_staff_access(
    api, token, user, factory, practice, second_factor
):
    headers = await factory.create_headers(user.id, SessionAudience.CONSOLE)
    other_headers = await factory.create_headers(user.id, SessionAudience.CONSOLE)
    (await post_join(api, token, headers, password=None)).raise_for_status()

    response = await api.get(f"/staff/practices/{practice.id}", headers=other_headers)

    assert response.status_code == 404


async def test_verified_staff_join_a_second_practice_at_once(
    api, token, user, factory, second_factor
):
    staff = await factory.create_staff(await factory.create_practice(), user)
    headers = await factory.create_staff_headers(staff)

    tokens = (await post_join(api, token, headers, password=None)).json()

    assert len(await fetch_memberships(api, tokens)) == 2
