import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.invitation import Invitation


@pytest.fixture
async def dossier(factory, scenario):
    return await factory.create_dossier(scenario.practice)


@pytest.fixture
def dossier_url(scenario, dossier):
    return f"{scenario.practice_url}/dossiers/{dossier.id}"


@pytest.fixture
def invite(staff_api, dossier_url):
    async def send_invitation(channel="email"):
        return await staff_api.post(f"{dossier_url}/invitation", json={"channel": channel})

    return send_invitation


def get_code(message):
    return re.search(r"/invite\?lang=\w+#(\w+)", message.text)[1]


async def test_invite_mails_a_code_without_look_alikes(invite, dossier, deliver_messages, inbox):
    await invite()
    await deliver_messages()

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", get_code(inbox.find_messages(dossier.email)[0]))


async def test_invite_is_mailed_in_the_language_of_the_dossier(
    invite, factory, dossier, deliver_messages, inbox
):
    await factory.update(dossier, language="tr")

    await invite()
    await deliver_messages()

    [message] = inbox.find_messages(dossier.email)
    assert message.subject.endswith("sizi Kiem’e davet ediyor")
    assert "/invite?lang=tr#" in message.text


async def test_staff_never_see_the_code(invite, dossier, deliver_messages, inbox):
    response = await invite()
    await deliver_messages()

    assert get_code(inbox.find_messages(dossier.email)[0]) not in response.text


async def test_invite_is_valid_for_14_days(invite, factory):
    await invite()

    [invitation] = await factory.fetch_all(select(Invitation))
    assert round((invitation.expires_at - get_now()) / timedelta(days=1)) == 14


async def test_create_and_invite_is_one_request(staff_api, scenario, dossier_body):
    body = dossier_body | {"inviteChannel": "email"}

    response = await staff_api.post(f"{scenario.practice_url}/dossiers", json=body)

    assert response.json()["inviteState"] == "sending"


async def test_resending_revokes_the_old_invitation(invite, factory, dossier):
    old_invitation = await factory.create_invitation(dossier)

    await invite()

    assert (await factory.reload(old_invitation)).status == "revoked"


async def test_correcting_the_address_revokes_the_invitation(invite, edit_dossier, dossier_url):
    await invite()

    response = await edit_dossier(dossier_url, email="corrected@example.org")

    assert response.json()["inviteState"] == "revoked"


async def test_correcting_the_name_keeps_the_invitation(invite, edit_dossier, dossier_url):
    await invite()

    response = await edit_dossier(dossier_url, givenName="Susanne")

    assert response.json()["inviteState"] == "sending"


async def test_staff_can_revoke_an_invitation(invite, staff_api, dossier_url):
    await invite()

    response = await staff_api.delete(f"{dossier_url}/invitation")

    assert response.json()["inviteState"] == "revoked"


async def test_sms_invite_needs_a_phone_number(invite):
    assert (await invite("sms")).json()["code"] == "contact_missing"


async def test_linked_dossier_cannot_be_invited(staff_api, scenario):
    response = await staff_api.post(f"{scenario.dossier_url}/invitation", json={"channel": "email"})

    assert response.json()["code"] == "already_linked"


@pytest.mark.parametrize(
    ("values", "expected_state"),
    [
        ({"delivery_status": "sent"}, "sent"),
        ({"delivery_status": "failed"}, "undelivered"),
        ({"expires_at": get_now() - timedelta(seconds=1)}, "expired"),
        ({"status": "revoked", "wrong_date_of_birth_count": 5}, "blocked"),
        ({"status": "accepted"}, "none"),
    ],
)
async def test_invite_state_of_an_unlinked_dossier(
    staff_api, factory, dossier, dossier_url, values, expected_state
):
    await factory.create_invitation(dossier, **values)

    assert (await staff_api.get(dossier_url)).json()["inviteState"] == expected_state


async def test_unlinking_ends_access_at_once(staff_api, scenario, sync_appointments):
    await staff_api.delete(f"{scenario.dossier_url}/account")

    assert (await sync_appointments()).status_code == 404


async def test_archived_dossier_can_be_invited(invite, factory, dossier):
    await factory.update(dossier, archived_at=get_now())

    assert (await invite()).json()["inviteState"] == "sending"


async def test_resending_is_rate_limited(invite):
    responses = [await invite() for _ in range(11)]

    assert [response.status_code for response in responses] == 10 * [200] + [429]
