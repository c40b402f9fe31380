"""Decides whether a session is active, and what it may reach."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select, update

from kiem.access.audit import Activity, Actor, record_denial
from kiem.clock import get_now
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.practice import Staff, StaffRole
from kiem.models.user import SessionAudience, User, UserSession
from kiem.tokens import AccessClaims

APP_IDLE_TIMEOUT = timedelta(days=90)
CONSOLE_IDLE_TIMEOUT = timedelta(minutes=30)
CONSOLE_MAX_AGE = timedelta(hours=12)
LAST_USED_RESOLUTION = timedelta(minutes=1)

IS_SESSION_ACTIVE = or_(
    and_(
        UserSession.audience == SessionAudience.APP,
        UserSession.last_used_at > func.now() - APP_IDLE_TIMEOUT,
    ),
    and_(
        UserSession.last_used_at > func.now() - CONSOLE_IDLE_TIMEOUT,
        UserSession.created_at > func.now() - CONSOLE_MAX_AGE,
    ),
)

SELECT_ACTIVE_SESSION = (
    select(User.email, UserSession.audience, UserSession.totp_verified, UserSession.last_used_at)
    .join(User)
    .where(UserSession.id == bindparam("session_id"), IS_SESSION_ACTIVE)
)
SELECT_MEMBERSHIP = select(Staff).where(
    Staff.practice_id == bindparam("practice_id"), Staff.user_id == bindparam("user_id")
)


@dataclass(frozen=True)
class Caller:
    """A user whose session was active at the start of this request."""

    user_id: UUID
    session_id: UUID
    email: str
    audience: SessionAudience
    may_act_as_staff: bool

    @property
    def actor(self) -> Actor:
        return Actor.from_client(self.user_id, self.email)


def create_session_ended_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHENTICATED, "session has ended")


async def authenticate_caller(context: Context, claims: AccessClaims) -> Caller:
    """Check the session and mark it as used, without opening the request's transaction."""
    async with context.database.autocommit_engine.connect() as connection:
        result = await connection.execute(SELECT_ACTIVE_SESSION, {"session_id": claims.session_id})
        session = result.one_or_none()
        if session is None:
            raise create_session_ended_error()
        if get_now() - session.last_used_at > LAST_USED_RESOLUTION:
            # A locked row is skipped: waiting for it would hold a connection of the shared pool.
            unlocked_session = (
                select(UserSession.id)
                .where(UserSession.id == claims.session_id)
                .with_for_update(skip_locked=True, key_share=True)
            )
            await connection.execute(
                update(UserSession)
                .where(UserSession.id.in_(unlocked_session))
                .values(last_used_at=func.now())
            )
    has_second_factor = session.totp_verified or not context.settings.second_factor_enabled
    return Caller(
        user_id=claims.user_id,
        session_id=claims.session_id,
        email=session.email,
        audience=session.audience,
        may_act_as_staff=session.audience == SessionAudience.CONSOLE and has_second_factor,
    )


async def authorize_staff(context: Context, caller: Caller, practice_id: UUID) -> Staff:
    """Return the caller's membership of the practice. Any other practice is "not found"."""
    parameters = {"practice_id": practice_id, "user_id": caller.user_id}
    staff = await context.db.scalar(SELECT_MEMBERSHIP, parameters)
    if staff is None or not caller.may_act_as_staff:
        activity = Activity(AuditAction.READ, AuditObjectType.PRACTICE, object_id=practice_id)
        await record_denial(context, replace(caller.actor, practice_id=practice_id), activity)
        raise ApiError(ErrorCode.NOT_FOUND, f"practice {practice_id} not found")
    return staff


async def authorize_admin(context: Context, staff: Staff) -> None:
    if staff.role != StaffRole.ADMIN:
        activity = Activity(AuditAction.READ, AuditObjectType.PRACTICE, detail="admin_required")
        await record_denial(context, staff, activity)
        raise ApiError(ErrorCode.FORBIDDEN, f"role {staff.role} may not use an admin route")
