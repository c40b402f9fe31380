"""Writes the access log."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, func, insert, select

from kiem.context import Context
from kiem.models.audit import ActorRole, AuditAction, AuditEvent, AuditObjectType, AuditOutcome
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff

CLIENT_READ_AUDIT_INTERVAL = timedelta(hours=1)

# An event about a dossier goes to the log of the dossier's practice, whoever the actor is.
INSERT_EVENT = insert(AuditEvent.metadata.tables[AuditEvent.__tablename__]).values(
    practice_id=func.coalesce(
        select(Dossier.practice_id)
        .where(Dossier.id == bindparam("logged_dossier_id"))
        .scalar_subquery(),
        bindparam("actor_practice_id", type_=Dossier.practice_id.type),
    )
)


@dataclass(frozen=True)
class Actor:
    """Who acts. A client is named by her account's e-mail address."""

    id: UUID | None
    name: str
    role: ActorRole
    practice_id: UUID | None = None

    @classmethod
    def from_staff(cls, staff: Staff) -> "Actor":
        return cls(staff.user_id, staff.name, ActorRole(staff.role), staff.practice_id)

    @classmethod
    def from_client(cls, user_id: UUID, email: str) -> "Actor":
        return cls(user_id, email, ActorRole.CLIENT)


ANONYMOUS_ACTOR = Actor(id=None, name="", role=ActorRole.ANONYMOUS)


@dataclass(frozen=True)
class Activity:
    """What is done. `detail` is a short technical note without medical content."""

    action: AuditAction
    object_type: AuditObjectType
    dossier_id: UUID | None = None
    object_id: UUID | None = None
    detail: str | None = None


async def record_activity(context: Context, actor: Actor | Staff, activity: Activity) -> None:
    """Log `activity` in the request's transaction, so that both commit or neither does."""
    parameters = _build_parameters(context, actor, activity, AuditOutcome.SUCCESS)
    await context.db.execute(INSERT_EVENT, parameters)


async def record_denial(context: Context, actor: Actor | Staff, activity: Activity) -> None:
    """Log a refused `activity` at once, because the request's transaction will roll back."""
    parameters = _build_parameters(context, actor, activity, AuditOutcome.DENIED)
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(INSERT_EVENT, parameters)


def is_client_read_logged(object_type: AuditObjectType) -> ColumnElement[bool]:
    """Tell whether the client's read of the enclosing query's dossier was logged recently."""
    return exists().where(
        AuditEvent.dossier_id == Dossier.id,
        AuditEvent.occurred_at > func.now() - CLIENT_READ_AUDIT_INTERVAL,
        AuditEvent.actor_id == Dossier.client_user_id,
        AuditEvent.actor_role == ActorRole.CLIENT,
        AuditEvent.action == AuditAction.READ,
        AuditEvent.outcome == AuditOutcome.SUCCESS,
        AuditEvent.object_type == object_type,
        AuditEvent.object_id.is_(None),
    )


def _build_parameters(
    context: Context, actor: Actor | Staff, activity: Activity, outcome: AuditOutcome
) -> dict[str, object]:
    if isinstance(actor, Staff):
        actor = Actor.from_staff(actor)
    return {
        **vars(activity),
        "outcome": outcome,
        "actor_id": actor.id,
        "actor_name": actor.name,
        "actor_role": actor.role,
        "network_address": context.network_address,
        "logged_dossier_id": activity.dossier_id,
        "actor_practice_id": None if activity.dossier_id else actor.practice_id,
    }
