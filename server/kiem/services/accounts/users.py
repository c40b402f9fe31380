"""Finds, creates and locks users.

A change to a user's credentials, sessions or codes locks the user's row first. The lock order is
practice, user, dossier, invitation.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from kiem.access.sessions import Caller, create_session_ended_error
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.practice import Staff
from kiem.models.user import Language, User, UserSession
from kiem.models.verification import ContactVerification, PasswordReset, SignInChallenge


async def find_user(context: Context, email: str) -> User | None:
    return await context.db.scalar(select(User).where(User.email == email))


async def lock_user(context: Context, user_id: UUID) -> User | None:
    return await context.db.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_caller(context: Context, caller: Caller) -> User:
    """Raise 401 when the session ended while this request waited for the lock."""
    user = await lock_user(context, caller.user_id)
    has_session = await context.db.scalar(
        select(exists().where(UserSession.id == caller.session_id))
    )
    if user is None or not has_session:
        raise create_session_ended_error()
    return user


async def create_user(
    context: Context, email: str, password_hash: str, language: Language, phone: str | None = None
) -> User:
    user = await context.db.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, language=language, phone=phone)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise create_account_exists_error()
    return user


def create_account_exists_error() -> ApiError:
    return ApiError(ErrorCode.ACCOUNT_EXISTS, "the e-mail address already has an account")


async def list_memberships(context: Context, user_id: UUID) -> Sequence[Staff]:
    return (await context.db.scalars(select(Staff).where(Staff.user_id == user_id))).all()


async def delete_pending_codes(context: Context, user_id: UUID) -> None:
    """Invalidate what was issued under credentials that have just changed."""
    for model in (SignInChallenge, PasswordReset, ContactVerification):
        await context.db.execute(delete(model).where(model.user_id == user_id))
