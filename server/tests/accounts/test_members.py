import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.invitation import StaffInvitation
from kiem.models.practice import Staff, StaffRole
from kiem.services.accounts.members import remove_member
from tests.accounts.steps import EMAIL, fetch_audit_events, get_error

INVITEE = "noor@example.org"
LOCK_WAIT_SECONDS = 0.5


class StaffClient:
    """Sends the requests of one staff member to her practice's routes."""

    def __init__(self, api, practice_id, headers):
        self._api = api
        self._url = f"/staff/practices/{practice_id}"
        self._headers = headers

    async def send_request(self, method, path, body=None):
        return await self._api.request(method, self._url + path, json=body, headers=self._headers)

    async def fetch_overview(self):
        return (await self.send_request("GET", "/members")).json()

    async def invite_member(self, email=INVITEE, role="midwife"):
        return await self.send_request(
            "POST", "/member-invitations", {"email": email, "role": role}
        )

    async def demote_member(self, member):
        return await self.send_request("PUT", f"/members/{member.id}", {"role": "assistant"})

    async def remove_member(self, member):
        return await self.send_request("DELETE", f"/members/{member.id}")


MEMBER_CHANGES = [StaffClient.demote_member, StaffClient.remove_member]


@pytest.fixture
def create_client(api, factory):
    async def build_staff_client(staff):
        return StaffClient(api, staff.practice_id, await factory.create_staff_headers(staff))

    return build_staff_client


@pytest.fixture
async def client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
async def midwife(factory, practice):
    return await factory.create_staff(practice)


async def is_valid_token(api, token):
    return (await api.post("/staff-invites/preview", json={"token": token})).status_code == 200


async def test_overview_lists_the_members_of_this_practice(client, midwife, factory):
    await factory.create_staff(await factory.create_practice(), name="Elsewhere")

    members = (await client.fetch_overview())["members"]

    assert [(item["name"], item["role"], item["isSelf"]) for item in members] == [
        ("Fenna Bakker", "midwife", False),
        ("Marit Visser", "admin", True),
    ]


@pytest.mark.parametrize(
    ("email", "validity", "expected_status"),
    [
        (INVITEE, timedelta(days=1), "sent"),
        (INVITEE, timedelta(days=-1), "expired"),
        ("bounce@example.org", timedelta(days=1), "undelivered"),
    ],
)
async def test_overview_gives_the_status_of_an_invitation(
    client, factory, deliver_messages, email, validity, expected_status
):
    await client.invite_member(email)
    await deliver_messages()
    [invitation] = await factory.fetch_all(select(StaffInvitation))
    await factory.update(invitation, expires_at=get_now() + validity)

    [summary] = (await client.fetch_overview())["invitations"]

    assert summary["status"] == expected_status


async def test_inviting_again_replaces_the_link(api, client, mailbox):
    await client.invite_member()
    first_token = await mailbox.read_token(INVITEE)

    await client.invite_member(" Noor@Example.org ")

    assert not await is_valid_token(api, first_token)
    assert await is_valid_token(api, await mailbox.read_token(INVITEE))


async def test_double_click_delivers_one_invitation(client, mailbox):
    await asyncio.gather(client.invite_member(), client.invite_member())

    assert len(await mailbox.read_messages(INVITEE)) == 1


async def test_member_cannot_be_invited(client):
    assert get_error(await client.invite_member(EMAIL)) == (409, "already_staff")


async def test_revoked_invitation_stops_working(api, client, mailbox):
    await client.invite_member()
    token = await mailbox.read_token(INVITEE)
    [invitation] = (await client.fetch_overview())["invitations"]

    await client.send_request("DELETE", f"/member-invitations/{invitation['id']}")

    assert not await is_valid_token(api, token)


async def test_invitation_of_another_practice_cannot_be_revoked(client, create_client, factory):
    await client.invite_member()
    [invitation] = (await client.fetch_overview())["invitations"]
    other_admin = await factory.create_staff(await factory.create_practice(), role=StaffRole.ADMIN)
    other_client = await create_client(other_admin)

    response = await other_client.send_request("DELETE", f"/member-invitations/{invitation['id']}")

    assert response.status_code == 404


async def test_promotion_takes_effect_on_the_next_request(client, create_client, midwife):
    midwife_client = await create_client(midwife)

    await client.send_request("PUT", f"/members/{midwife.id}", {"role": "admin"})

    assert (await midwife_client.send_request("GET", "/members")).status_code == 200


async def test_removal_takes_effect_on_the_next_request(client, create_client, midwife):
    midwife_client = await create_client(midwife)

    await client.remove_member(midwife)

    assert (await midwife_client.send_request("GET", "/dossiers")).status_code == 404


@pytest.mark.parametrize("change_member", MEMBER_CHANGES)
async def test_midwife_cannot_change_a_member(create_client, admin, midwife, change_member):
    response = await change_member(await create_client(midwife), admin)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("change_member", MEMBER_CHANGES)
async def test_member_of_another_practice_is_not_found(client, factory, change_member):
    other_practice_member = await factory.create_staff(await factory.create_practice())

    assert get_error(await change_member(client, other_practice_member)) == (404, "not_found")


@pytest.mark.parametrize("change_member", MEMBER_CHANGES)
async def test_last_admin_is_kept(client, admin, midwife, change_member):
    assert get_error(await change_member(client, admin)) == (409, "last_admin")


@pytest.mark.parametrize("change_member", MEMBER_CHANGES)
async def test_one_admin_remains_when_two_leave_at_once(
    client, create_client, admin, factory, practice, change_member
):
    other_admin = await factory.create_staff(practice, role=StaffRole.ADMIN)
    other_client = await create_client(other_admin)

    await asyncio.gather(change_member(client, admin), change_member(other_client, other_admin))

    assert len(await factory.fetch_all(select(Staff).where(Staff.role == StaffRole.ADMIN))) == 1


async def test_removal_waits_for_an_uncommitted_removal_of_the_other_admin(
    client, admin, factory, practice, resources
):
    other_admin = await factory.create_staff(practice, role=StaffRole.ADMIN)

    async with open_context(resources) as context:
        await remove_member(context, other_admin, other_admin.id)
        removal = asyncio.create_task(client.remove_member(admin))
        await asyncio.wait([removal], timeout=LOCK_WAIT_SECONDS)

    assert get_error(await removal) == (409, "last_admin")


async def test_changes_and_refusals_are_logged(client, admin, midwife, factory):
    await client.demote_member(midwife)
    await client.remove_member(admin)

    events = await fetch_audit_events(factory, practice_id=admin.practice_id)

    assert [(event.action, event.outcome, event.object_id) for event in events] == [
        ("update", "success", midwife.id),
        ("delete", "denied", admin.id),
    ]
