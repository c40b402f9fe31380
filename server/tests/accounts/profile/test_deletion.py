import asyncio

import pytest
from sqlalchemy import select

from kiem.models.user import DeviceToken, Feedback
from tests.accounts.invites.steps import CODE, fetch_client_id, post_accept, post_accept_signed_in
from tests.accounts.steps import EMAIL, fetch_audit_events, is_signed_in, post_login


@pytest.fixture
async def dossier(factory, practice, user):
    return await factory.create_dossier(practice, email=EMAIL, client_user_id=user.id)


@pytest.fixture
async def app_data(api, headers):
    device = {"token": "abc123", "platform": "ios"}
    feedback = {"kind": "feedback", "body": "Fijn"}
    (await api.post("/devices", json=device, headers=headers)).raise_for_status()
    (await api.post("/feedback", json=feedback, headers=headers)).raise_for_status()


async def delete_account(api, headers):
    assert (await api.delete("/me", headers=headers)).status_code == 204


async def test_session_and_password_stop_working(api, headers):
    await delete_account(api, headers)

    assert not await is_signed_in(api, headers)
    assert (await post_login(api)).status_code == 401


async def test_dossier_stays_with_the_practice_unlinked(api, headers, factory, dossier):
    await delete_account(api, headers)

    assert await fetch_client_id(factory, dossier) is None


@pytest.mark.parametrize("is_staff", [False, True])
async def test_device_tokens_and_feedback_are_removed(
    api, user, headers, app_data, factory, practice, is_staff
):
    if is_staff:
        await factory.create_staff(practice, user)

    await delete_account(api, headers)

    assert await factory.fetch_all(select(DeviceToken)) == []
    assert await factory.fetch_all(select(Feedback)) == []


async def test_address_can_be_invited_again(api, headers, factory, dossier):
    await delete_account(api, headers)
    await factory.create_invitation(dossier, CODE)

    assert (await post_accept(api)).status_code == 200


async def test_log_outlives_the_account(api, user, headers, factory, dossier):
    await delete_account(api, headers)

    events = await fetch_audit_events(factory, actor_id=user.id)

    assert [(event.action, event.dossier_id, event.actor_name) for event in events] == [
        ("unshare", dossier.id, EMAIL),
        ("delete", None, EMAIL),
    ]


async def test_staff_lose_only_the_client_side(api, admin, headers, factory, dossier):
    console_headers = await factory.create_staff_headers(admin)

    await delete_account(api, headers)

    assert await fetch_client_id(factory, dossier) is None
    assert not await is_signed_in(api, headers)
    assert len((await api.get("/me", headers=console_headers)).json()["memberships"]) == 1


async def test_deletion_that_races_an_acceptance_leaves_no_link(api, headers, factory, practice):
    dossier = await factory.create_dossier(practice, email=EMAIL)
    await factory.create_invitation(dossier, CODE)

    acceptance, _ = await asyncio.gather(
        post_accept_signed_in(api, headers), delete_account(api, headers)
    )

    assert acceptance.status_code in (200, 401)
    assert await fetch_client_id(factory, dossier) is None
