from datetime import timedelta

import pytest

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.invitation import StaffInvitation
from kiem.models.user import UserSession
from kiem.models.verification import (
    ContactVerification,
    KnownNetwork,
    PasswordReset,
    SignInChallenge,
)
from kiem.services.accounts.cleanup import delete_expired_rows


@pytest.fixture
def survives_cleanup(resources, factory):
    async def run_cleanup(row):
        await factory.save(row)
        async with open_context(resources) as context:
            await delete_expired_rows(context)
        return await factory.reload(row) is not None

    return run_cleanup


@pytest.mark.parametrize(("minutes_left", "is_kept"), [(1, True), (-1, False)])
@pytest.mark.parametrize(
    ("model", "values"),
    [
        (SignInChallenge, {"token_hash": "hash", "audience": "app", "method": "email"}),
        (PasswordReset, {"token_hash": "hash"}),
        (ContactVerification, {"channel": "sms", "target": "+31612345678", "code_hash": "hash"}),
        (KnownNetwork, {"network_hash": "hash"}),
    ],
)
async def test_row_is_kept_until_it_expires(
    survives_cleanup, user, model, values, minutes_left, is_kept
):
    row = model(user_id=user.id, expires_at=get_now() + timedelta(minutes=minutes_left), **values)

    assert await survives_cleanup(row) == is_kept


@pytest.mark.parametrize(("audience", "is_kept"), [("app", True), ("console", False)])
async def test_session_is_kept_while_active(survives_cleanup, user, audience, is_kept):
    last_used_at = get_now() - timedelta(hours=1)
    session = UserSession(user_id=user.id, audience=audience, last_used_at=last_used_at)

    assert await survives_cleanup(session) == is_kept


@pytest.mark.parametrize(("days_expired", "is_kept"), [(89, True), (91, False)])
async def test_expired_staff_invitation_is_kept_for_90_days(
    survives_cleanup, practice, days_expired, is_kept
):
    invitation = StaffInvitation(
        practice_id=practice.id,
        email="noor@example.org",
        role="midwife",
        code_hash="hash",
        expires_at=get_now() - timedelta(days=days_expired),
    )

    assert await survives_cleanup(invitation) == is_kept
