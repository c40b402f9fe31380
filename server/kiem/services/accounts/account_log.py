"""Access log events about an account. Those of staff go to the log of each of their practices."""

from sqlalchemy import select

from kiem.access.audit import ANONYMOUS_ACTOR, Activity, Actor, record_activity, record_denial
from kiem.context import Context
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.practice import Staff
from kiem.models.user import SessionAudience, User


async def record_account_activity(
    context: Context,
    user: User,
    action: AuditAction,
    detail: str | None = None,
    audience: SessionAudience = SessionAudience.CONSOLE,
) -> None:
    """Pass the app `audience` for an event that concerns only the client side of `user`."""
    activity = Activity(action, AuditObjectType.ACCOUNT, object_id=user.id, detail=detail)
    for actor in await _list_actors(context, user, audience):
        await record_activity(context, actor, activity)


async def record_account_denial(
    context: Context,
    user: User | None,
    action: AuditAction,
    detail: str,
    audience: SessionAudience = SessionAudience.CONSOLE,
) -> None:
    user_id = user.id if user else None
    activity = Activity(action, AuditObjectType.ACCOUNT, object_id=user_id, detail=detail)
    for actor in await _list_actors(context, user, audience):
        await record_denial(context, actor, activity)


async def _list_actors(
    context: Context, user: User | None, audience: SessionAudience
) -> list[Actor]:
    # The query also runs without a user, so that timing does not reveal whether one exists.
    memberships = await context.db.scalars(
        select(Staff).where(Staff.user_id == (user.id if user else None))
    )
    if user is None:
        return [ANONYMOUS_ACTOR]
    staff_actors = [Actor.from_staff(staff) for staff in memberships]
    if staff_actors and audience == SessionAudience.CONSOLE:
        return staff_actors
    return [Actor.from_client(user.id, user.email)]
