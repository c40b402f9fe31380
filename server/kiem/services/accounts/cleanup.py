from datetime import timedelta

from sqlalchemy import delete

from kiem.access.sessions import IS_SESSION_ACTIVE
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.invitation import StaffInvitation
from kiem.models.user import UserSession
from kiem.models.verification import (
    ContactVerification,
    KnownNetwork,
    PasswordReset,
    SignInChallenge,
)

# An admin sees an expired invitation, and can resend it, for this long.
STAFF_INVITATION_RETENTION = timedelta(days=90)


async def delete_expired_rows(context: Context) -> None:
    now = get_now()
    for model in (SignInChallenge, PasswordReset, ContactVerification, KnownNetwork):
        await context.db.execute(delete(model).where(model.expires_at <= now))
    await context.db.execute(delete(UserSession).where(~IS_SESSION_ACTIVE))
    await context.db.execute(
        delete(StaffInvitation).where(
            StaffInvitation.expires_at <= now - STAFF_INVITATION_RETENTION
        )
    )
