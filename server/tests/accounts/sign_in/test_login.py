import unicodedata

import pytest

from kiem.services.accounts.passwords import hash_password, verify_password
from kiem.services.accounts.sign_in import login
from tests.accounts.steps import (
    EMAIL,
    WRONG_PASSWORD,
    build_headers,
    fetch_audit_events,
    get_error,
    post_login,
    sign_in,
)


async def test_correct_password_returns_a_working_access_token(api, user):
    tokens = await sign_in(api)

    response = await api.get("/me", headers=build_headers(tokens))

    assert response.json()["id"] == str(user.id)


async def test_email_matches_whatever_its_case_or_surrounding_spaces(api, user):
    assert (await post_login(api, email="  Sanne@Example.ORG ")).status_code == 200


async def test_password_matches_whatever_its_unicode_composition(api, factory):
    password = "crème brûlée à volonté"
    await factory.create_user(email=EMAIL, password_hash=await hash_password(password))

    response = await post_login(api, password=unicodedata.normalize("NFD", password))

    assert response.status_code == 200


@pytest.mark.parametrize("password", [WRONG_PASSWORD, "short", "nul\x00character"])
async def test_wrong_password_returns_401(api, user, password):
    assert get_error(await post_login(api, password=password)) == (401, "invalid_credentials")


async def test_unknown_account_gets_the_same_answer_as_a_wrong_password(api, user):
    known = await post_login(api, password=WRONG_PASSWORD)
    unknown = await post_login(api, email="nobody@example.org")

    assert (unknown.status_code, unknown.json()) == (known.status_code, known.json())


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
async def test_one_hash_is_verified_without_holding_a_connection(
    api, user, database, monkeypatch, email
):
    connection_counts = []

    async def count_connections(password, password_hash):
        connection_counts.append(database.engine.pool.checkedout())
        return await verify_password(password, password_hash)

    monkeypatch.setattr(login, "verify_password", count_connections)

    await post_login(api, email=email)

    assert connection_counts == [0]


async def test_password_that_is_replaced_during_verification_is_refused(
    api, user, factory, monkeypatch
):
    async def replace_during_verification(password, password_hash):
        await factory.update(user, password_hash="replaced")
        return await verify_password(password, password_hash)

    monkeypatch.setattr(login, "verify_password", replace_during_verification)

    assert get_error(await post_login(api)) == (401, "invalid_credentials")


async def test_app_session_of_staff_does_not_reach_staff_routes(api, admin):
    headers = build_headers(await sign_in(api))

    response = await api.get(f"/staff/practices/{admin.practice_id}", headers=headers)

    assert response.status_code == 404


async def test_console_sign_ins_are_in_the_log_of_the_practice(api, admin, factory):
    await post_login(api, password=WRONG_PASSWORD, audience="console")
    await sign_in(api, audience="console")

    events = await fetch_audit_events(factory, practice_id=admin.practice_id)

    assert [(event.action, event.outcome, event.actor_name) for event in events] == [
        ("sign_in", "denied", "Marit Visser"),
        ("sign_in", "success", "Marit Visser"),
    ]


async def test_app_sign_in_of_staff_is_not_in_the_log_of_the_practice(api, admin, factory):
    await sign_in(api)

    [event] = await fetch_audit_events(factory, actor_id=admin.user_id)

    assert (event.actor_role, event.practice_id) == ("client", None)


async def test_attempt_on_an_unknown_account_is_logged_as_anonymous(create_api_client, factory):
    await post_login(create_api_client("192.0.2.201"), email="nobody@example.org")

    [event] = await fetch_audit_events(factory, network_address="192.0.2.201")

    assert (event.outcome, event.actor_role, event.actor_name) == ("denied", "anonymous", "")
