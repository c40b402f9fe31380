import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from kiem.cli import app as cli
from kiem.database import Database
from kiem.models.practice import Practice
from kiem.models.verification import RecoveryCode, TotpCredential
from tests.accounts.steps import fetch_audit_events

ADMIN_EMAIL = "marit@example.org"
CREATE_PRACTICE = [
    "create-practice",
    "--name=De Linde",
    "--street=Lindelaan 12",
    "--postcode=3581ab",
    "--city=Utrecht",
    "--phone=030-1234567",
    "--email=info@example.org",
    f"--admin-email={ADMIN_EMAIL}",
]


@pytest.fixture
def run_command(resources):
    """A command runs its own event loop, so it gets a thread and connections of its own."""

    def create_resources():
        return replace(resources, database=Database(resources.settings))

    async def invoke_command(*arguments):
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, obj=create_resources)

    return invoke_command


async def fetch_invited_role(api, mailbox):
    token = await mailbox.read_token(ADMIN_EMAIL)
    return (await api.post("/staff-invites/preview", json={"token": token})).json()["role"]


async def test_create_practice_stores_normalized_details(run_command, factory):
    result = await run_command(*CREATE_PRACTICE)

    [practice] = await factory.fetch_all(select(Practice))
    assert (practice.postcode, practice.phone) == ("3581 AB", "+31301234567")
    assert str(practice.id) in result.stdout


async def test_create_practice_invites_its_first_admin(run_command, api, mailbox):
    await run_command(*CREATE_PRACTICE)

    assert await fetch_invited_role(api, mailbox) == "admin"


async def test_invalid_option_is_reported_in_one_line(run_command):
    result = await run_command(*CREATE_PRACTICE, "--postcode=12")

    assert (result.exit_code, result.stderr) == (1, "Error: postcode: invalid_postcode\n")


async def test_invite_admin_invites_to_an_existing_practice(run_command, practice, api, mailbox):
    await run_command("invite-admin", str(practice.id), ADMIN_EMAIL)

    assert await fetch_invited_role(api, mailbox) == "admin"


@pytest.mark.parametrize(
    "arguments",
    [("invite-admin", str(uuid4()), ADMIN_EMAIL), ("reset-second-factor", ADMIN_EMAIL)],
    ids=["practice", "account"],
)
async def test_unknown_target_is_an_error(run_command, arguments):
    result = await run_command(*arguments)

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: ")


async def test_reset_second_factor_removes_the_credentials(run_command, admin, factory):
    credential = TotpCredential(user_id=admin.user_id, encrypted_secret="secret", last_timecode=1)
    await factory.save(credential)
    recovery_code = await factory.save(RecoveryCode(user_id=admin.user_id, code_hash="hash"))

    await run_command("reset-second-factor", "Sanne@Example.org")

    assert await factory.reload(credential) is None
    assert await factory.reload(recovery_code) is None


async def test_reset_second_factor_is_in_the_log_of_the_practice(run_command, admin, factory):
    await run_command("reset-second-factor", "sanne@example.org")

    [event] = await fetch_audit_events(factory, practice_id=admin.practice_id)
    assert (event.actor_name, event.detail) == ("Operator", "totp_reset")


async def test_migrate_succeeds_on_a_current_database(run_command, database_url):
    assert (await run_command("migrate", f"--database-url={database_url}")).exit_code == 0
