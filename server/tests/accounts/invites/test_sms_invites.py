from datetime import date

import pytest

from kiem.models.invitation import InvitationChannel
from kiem.services.accounts.rate_limits import VERIFICATION_CODES_BY_OWNER
from tests.accounts.invites.steps import (
    CODE,
    fetch_client_id,
    post_accept,
    post_accept_signed_in,
    post_preview,
)
from tests.accounts.steps import (
    EMAIL,
    PHONE,
    build_headers,
    create_wrong_code,
    get_error,
    get_field_errors,
)


@pytest.fixture(autouse=True)
async def invitation(factory, dossier):
    return await factory.create_invitation(
        dossier, CODE, channel=InvitationChannel.SMS, target=PHONE
    )


@pytest.fixture
async def email_code(api, mailbox):
    await post_verify_email(api)
    return await mailbox.read_code(EMAIL)


async def post_verify_email(api, email=EMAIL):
    return await api.post("/invites/verify-email", json={"code": CODE, "email": email})


async def test_preview_reveals_no_address_or_account(api, user):
    preview = (await post_preview(api)).json()

    assert (preview["channel"], preview["email"], preview["accountExists"]) == ("sms", None, False)


async def test_new_account_has_the_verified_address_and_the_invited_number(api, email_code):
    tokens = (await post_accept(api, email=EMAIL, emailCode=email_code)).json()

    me = (await api.get("/me", headers=build_headers(tokens))).json()

    assert (me["email"], me["phone"]) == (EMAIL, PHONE)


@pytest.mark.parametrize(
    ("fields", "missing_field"), [({}, "email"), ({"email": EMAIL}, "emailCode")]
)
async def test_new_account_requires_a_verified_address(api, fields, missing_field):
    assert get_field_errors(await post_accept(api, **fields)) == {missing_field: "required"}


async def test_email_code_verifies_only_the_address_it_was_sent_to(api, email_code):
    response = await post_accept(api, email="other@example.org", emailCode=email_code)

    assert get_field_errors(response) == {"emailCode": "wrong_code"}


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_email_code_has_five_attempts(api, email_code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await post_accept(api, email=EMAIL, emailCode=create_wrong_code(email_code))

    response = await post_accept(api, email=EMAIL, emailCode=email_code)

    assert response.status_code == expected_status


async def test_wrong_date_of_birth_does_not_spend_the_email_code(api, email_code, factory, dossier):
    await factory.update(dossier, date_of_birth=date(1994, 3, 21))
    await post_accept(api, email=EMAIL, emailCode=email_code, dateOfBirth="1990-01-01")

    response = await post_accept(api, email=EMAIL, emailCode=email_code, dateOfBirth="1994-03-21")

    assert response.status_code == 200


async def test_address_with_an_account_gets_a_notice_without_a_code(api, user, mailbox):
    response = await post_verify_email(api)

    assert response.status_code == 204
    assert await mailbox.read_code(EMAIL) is None


async def test_accepting_does_not_reveal_that_an_address_has_an_account(api, user):
    await post_verify_email(api)

    response = await post_accept(api, email=EMAIL, emailCode="123456")

    assert get_field_errors(response) == {"emailCode": "wrong_code"}


async def test_one_invitation_sends_a_limited_number_of_mails(api):
    for index in range(VERIFICATION_CODES_BY_OWNER.rate.amount):
        await post_verify_email(api, f"user{index}@example.org")

    assert get_error(await post_verify_email(api)) == (429, "rate_limited")


async def test_existing_account_is_linked_and_keeps_its_number(
    api, user, headers, factory, dossier
):
    await post_accept_signed_in(api, headers)

    assert await fetch_client_id(factory, dossier) == user.id
    assert (await factory.reload(user)).phone is None
