import asyncio
from datetime import date

import pytest

from tests.accounts.invites.steps import (
    fetch_client_id,
    post_accept,
    post_accept_signed_in,
    post_preview,
)
from tests.accounts.steps import get_error, get_field_errors, get_status_codes

DATE_OF_BIRTH = "1994-03-21"
WRONG_DATE = "1994-03-22"


@pytest.fixture(autouse=True)
async def store_date_of_birth(factory, dossier, invitation):
    await factory.update(dossier, date_of_birth=date.fromisoformat(DATE_OF_BIRTH))


async def post_wrong_dates(api, count):
    return await asyncio.gather(*(post_accept(api, dateOfBirth=WRONG_DATE) for _ in range(count)))


async def test_preview_asks_for_the_date(api):
    assert (await post_preview(api)).json()["requiresDateOfBirth"] is True


async def test_missing_date_costs_no_attempt(api, factory, invitation):
    response = await post_accept(api)

    assert get_field_errors(response) == {"dateOfBirth": "required"}
    assert (await factory.reload(invitation)).wrong_date_of_birth_count == 0


async def test_wrong_date_links_nothing(api, factory, dossier):
    response = await post_accept(api, dateOfBirth=WRONG_DATE)

    assert get_field_errors(response) == {"dateOfBirth": "date_of_birth_mismatch"}
    assert await fetch_client_id(factory, dossier) is None


async def test_signed_in_client_is_asked_too(api, headers):
    response = await post_accept_signed_in(api, headers, dateOfBirth=WRONG_DATE)

    assert get_field_errors(response) == {"dateOfBirth": "date_of_birth_mismatch"}


async def test_correct_date_is_accepted_after_four_wrong_ones(api):
    await post_wrong_dates(api, 4)

    assert (await post_accept(api, dateOfBirth=DATE_OF_BIRTH)).status_code == 200


async def test_five_wrong_dates_revoke_the_invitation(api):
    await post_wrong_dates(api, 5)

    assert get_error(await post_accept(api, dateOfBirth=DATE_OF_BIRTH)) == (410, "invite_invalid")


async def test_concurrent_guesses_get_five_attempts(api, factory, invitation):
    responses = await post_wrong_dates(api, 9)

    assert get_status_codes(responses) == [410] * 5 + [422] * 4
    assert (await factory.reload(invitation)).wrong_date_of_birth_count == 5


async def test_staff_see_why_the_invitation_was_revoked(api, factory, practice, dossier):
    await post_wrong_dates(api, 5)

    response = await api.get(
        f"/staff/practices/{practice.id}/dossiers/{dossier.id}",
        headers=await factory.create_admin_headers(practice),
    )

    assert response.json()["inviteState"] == "blocked"
