import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.invitation import InvitationStatus
from kiem.models.user import Language, User
from tests.accounts.invites.steps import (
    fetch_client_id,
    post_accept,
    post_accept_signed_in,
    post_preview,
)
from tests.accounts.steps import (
    EMAIL,
    NEW_PASSWORD,
    build_headers,
    fetch_audit_events,
    get_error,
    get_field_errors,
    get_status_codes,
    post_login,
)

pytestmark = pytest.mark.usefixtures("invitation")


async def test_preview_names_the_practice_and_nothing_of_the_dossier(api):
    assert (await post_preview(api)).json() == {
        "practiceName": "Verloskundigen De Linde",
        "practiceCity": "Utrecht",
        "channel": "email",
        "email": EMAIL,
        "language": "nl",
        "accountExists": False,
        "requiresDateOfBirth": False,
    }


async def test_preview_tells_that_the_account_exists(api, user):
    assert (await post_preview(api)).json()["accountExists"] is True


async def test_preview_spends_nothing(api):
    await post_preview(api)

    assert (await post_accept(api)).status_code == 200


@pytest.mark.parametrize("code", ["abcd2345", " ABCD 2345 ", "abcd-2345", "AB-CD–23 45"])
async def test_code_is_accepted_as_typed(api, code):
    assert (await post_accept(api, code=code)).status_code == 200


async def test_new_account_sees_the_dossier_without_a_second_factor(api, dossier, second_factor):
    body = (await post_accept(api)).json()

    dossiers = (await api.get("/dossiers", headers=build_headers(body))).json()

    assert [item["id"] for item in dossiers] == [body["dossierId"]] == [str(dossier.id)]


async def test_new_account_can_sign_in(api):
    await post_accept(api)

    assert (await post_login(api)).status_code == 200


async def test_new_account_gets_the_invited_address_whatever_the_request_says(api, factory):
    await post_accept(api, email="other@example.org")

    assert await factory.fetch_all(select(User.email)) == [EMAIL]


@pytest.mark.parametrize(("language", "expected_language"), [(None, "tr"), ("pl", "pl")])
async def test_language_defaults_to_that_of_the_dossier(
    api, factory, dossier, language, expected_language
):
    await factory.update(dossier, language=Language.TR)

    await post_accept(api, language=language)

    assert await factory.fetch_all(select(User.language)) == [expected_language]


@pytest.mark.parametrize(("password", "expected_code"), [(None, "required"), ("a", "too_short")])
async def test_new_account_requires_a_valid_password(api, password, expected_code):
    assert get_field_errors(await post_accept(api, password=password)) == {
        "password": expected_code
    }


@pytest.mark.parametrize("post_request", [post_preview, post_accept])
@pytest.mark.parametrize(
    "values",
    [
        {"code_hash": "of another code"},
        {"expires_at": get_now() - timedelta(seconds=1)},
        {"status": InvitationStatus.REVOKED},
        {"status": InvitationStatus.ACCEPTED},
    ],
    ids=["unknown", "expired", "revoked", "used"],
)
async def test_invalid_invitation_returns_410(api, factory, invitation, values, post_request):
    await factory.update(invitation, **values)

    assert get_error(await post_request(api)) == (410, "invite_invalid")
    assert await factory.fetch_all(select(User)) == []


async def test_code_creates_one_account_when_requests_race(api, factory):
    responses = await asyncio.gather(*(post_accept(api) for _ in range(4)))

    assert get_status_codes(responses) == [200, 410, 410, 410]
    assert len(await factory.fetch_all(select(User))) == 1


async def test_two_invitations_to_one_address_create_one_account(api, factory, practice):
    other_dossier = await factory.create_dossier(practice, email=EMAIL)
    await factory.create_invitation(other_dossier, "WXYZ6789")

    responses = await asyncio.gather(post_accept(api), post_accept(api, code="WXYZ6789"))

    assert get_status_codes(responses) == [200, 409]


async def test_code_never_signs_in_to_an_existing_account(api, user, factory, dossier):
    response = await post_accept(api, password=NEW_PASSWORD)

    assert get_error(response) == (409, "account_exists")
    assert await fetch_client_id(factory, dossier) is None
    assert (await factory.reload(user)).password_hash == user.password_hash


async def test_owner_accepts_after_signing_in(api, user, headers, factory, dossier):
    response = await post_accept_signed_in(api, headers)

    assert response.json() == {
        "dossierId": str(dossier.id),
        "accessToken": None,
        "refreshToken": None,
    }
    assert await fetch_client_id(factory, dossier) == user.id


async def test_invitation_to_another_account_returns_403(api, user, factory, dossier):
    other_headers = await factory.create_headers((await factory.create_user()).id)

    response = await post_accept_signed_in(api, other_headers)

    assert get_error(response) == (403, "invite_for_other_account")
    assert await fetch_client_id(factory, dossier) is None


async def test_client_can_accept_an_invitation_to_her_other_address(api, factory, dossier):
    client = await factory.create_user()

    await post_accept_signed_in(api, await factory.create_headers(client.id))

    assert await fetch_client_id(factory, dossier) == client.id


async def test_code_links_one_of_two_accounts_that_race(api, factory):
    clients = [await factory.create_user() for _ in range(2)]
    all_headers = [await factory.create_headers(client.id) for client in clients]

    responses = await asyncio.gather(*(post_accept_signed_in(api, item) for item in all_headers))

    assert get_status_codes(responses) == [200, 410]


async def test_linked_dossier_cannot_be_linked_again(api, factory, dossier):
    owner = await factory.create_user()
    await factory.update(dossier, client_user_id=owner.id)

    assert get_error(await post_accept(api)) == (410, "invite_invalid")
    assert await fetch_client_id(factory, dossier) == owner.id


async def test_acceptance_causes_no_version_conflict_for_staff(api, factory, dossier):
    (await post_accept(api)).raise_for_status()

    assert (await factory.reload(dossier)).version == dossier.version


async def test_acceptance_and_reuse_are_in_the_log_of_the_practice(api, factory, practice):
    await post_accept(api)
    await post_accept(api)

    events = await fetch_audit_events(factory, practice_id=practice.id)

    assert [(event.outcome, event.actor_name, event.detail) for event in events] == [
        ("success", EMAIL, "accepted"),
        ("denied", "", "invite_invalid"),
    ]


async def test_hidden_dossier_is_linked_and_stays_hidden(api, user, headers, factory, dossier):
    await factory.update(dossier, visible=False)

    await post_accept_signed_in(api, headers)

    assert await fetch_client_id(factory, dossier) == user.id
    assert (await api.get("/dossiers", headers=headers)).json() == []
