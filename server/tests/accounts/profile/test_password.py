import asyncio

from tests.accounts.steps import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    WRONG_PASSWORD,
    fetch_audit_events,
    get_error,
    is_signed_in,
    post_login,
)


async def post_verify(api, headers, password=PASSWORD):
    return await api.post("/me/verify-password", json={"password": password}, headers=headers)


async def post_change(api, headers, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await api.post("/me/password", json=body, headers=headers)


async def fail_verifications(api, headers, count):
    return [await post_verify(api, headers, WRONG_PASSWORD) for _ in range(count)]


async def test_correct_password_is_verified(api, headers):
    assert (await post_verify(api, headers)).status_code == 204


async def test_fifth_wrong_password_ends_the_session(api, headers):
    responses = await fail_verifications(api, headers, 5)

    assert [response.status_code for response in responses] == [403, 403, 403, 403, 401]
    assert not await is_signed_in(api, headers)


async def test_wrong_passwords_leave_other_sessions_alone(api, user, headers, factory):
    other_headers = await factory.create_headers(user.id)

    await fail_verifications(api, headers, 5)

    assert await is_signed_in(api, other_headers)


async def test_concurrent_guesses_get_no_extra_attempts(api, headers):
    responses = await asyncio.gather(*(post_verify(api, headers, WRONG_PASSWORD) for _ in range(9)))

    assert [response.status_code for response in responses].count(403) == 4


async def test_correct_password_restores_the_attempts(api, headers):
    await fail_verifications(api, headers, 4)
    await post_verify(api, headers)

    await fail_verifications(api, headers, 4)

    assert await is_signed_in(api, headers)


async def test_change_replaces_the_password(api, headers):
    await post_change(api, headers)

    assert (await post_login(api)).status_code == 401
    assert (await post_login(api, password=NEW_PASSWORD)).status_code == 200


async def test_change_requires_the_current_password(api, headers):
    response = await post_change(api, headers, WRONG_PASSWORD)

    assert get_error(response) == (403, "wrong_password")
    assert (await post_login(api)).status_code == 200


async def test_change_ends_only_the_other_sessions(api, user, headers, factory):
    other_headers = await factory.create_headers(user.id)

    await post_change(api, headers)

    assert await is_signed_in(api, headers)
    assert not await is_signed_in(api, other_headers)


async def test_change_mails_a_notice(api, headers, mailbox):
    await post_change(api, headers)

    assert len(await mailbox.read_messages(EMAIL)) == 1


async def test_refused_and_successful_changes_are_logged(api, user, headers, factory):
    await post_change(api, headers, WRONG_PASSWORD)
    await post_change(api, headers)

    events = await fetch_audit_events(factory, actor_id=user.id)

    assert [(event.outcome, event.detail) for event in events] == [
        ("denied", "wrong_password"),
        ("success", "password_changed"),
    ]
