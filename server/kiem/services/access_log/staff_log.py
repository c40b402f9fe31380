"""The practice's access log, newest first. Reading it is logged too."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import read_staff_dossier
from kiem.clock import get_start_of_day
from kiem.context import Context
from kiem.models.audit import IS_STAFF_EVENT, AuditAction, AuditEvent, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.schemas.access_log import AuditActor, AuditEntry, AuditFilter, AuditPage
from kiem.services.columns import get_schema_columns

PAGE_SIZE = 50
CLIENT_NAME = (
    select(Dossier.given_name + " " + Dossier.family_name)
    .where(Dossier.id == AuditEvent.dossier_id)
    .scalar_subquery()
    .label("client_name")
)


async def record_log_access(
    context: Context, staff: Staff, audit_filter: AuditFilter, action: AuditAction
) -> None:
    object_type = AuditObjectType.ACCESS_LOG
    if audit_filter.dossier_id is None:
        await record_activity(context, staff, Activity(action, object_type))
    else:
        await read_staff_dossier(context, staff, audit_filter.dossier_id, object_type, action)


async def read_audit_page(
    context: Context, staff: Staff, audit_filter: AuditFilter, cursor: UUID | None
) -> AuditPage:
    await record_log_access(context, staff, audit_filter, AuditAction.READ)
    return await fetch_audit_page(context.db, staff, audit_filter, cursor, PAGE_SIZE)


async def fetch_audit_page(
    db: AsyncSession, staff: Staff, audit_filter: AuditFilter, cursor: UUID | None, page_size: int
) -> AuditPage:
    """Return the events that are older than the event whose id is `cursor`."""
    statement = (
        select(*get_schema_columns(AuditEntry, AuditEvent), CLIENT_NAME)
        .where(AuditEvent.practice_id == staff.practice_id)
        .order_by(AuditEvent.occurred_at.desc(), AuditEvent.id.desc())
        .limit(page_size + 1)
    )
    if audit_filter.actor_id is not None:
        statement = statement.where(IS_STAFF_EVENT, AuditEvent.actor_id == audit_filter.actor_id)
    if audit_filter.dossier_id is not None:
        statement = statement.where(AuditEvent.dossier_id == audit_filter.dossier_id)
    if audit_filter.first_day is not None:
        period_start = get_start_of_day(audit_filter.first_day)
        statement = statement.where(AuditEvent.occurred_at >= period_start)
    if audit_filter.last_day is not None:
        period_end = get_start_of_day(audit_filter.last_day + timedelta(days=1))
        statement = statement.where(AuditEvent.occurred_at < period_end)
    if cursor is not None:
        statement = statement.where(_is_older_than(cursor))

    entries = [AuditEntry.model_validate(row) for row in await db.execute(statement)]
    next_cursor = entries[page_size - 1].id if len(entries) > page_size else None
    return AuditPage(items=entries[:page_size], next_cursor=next_cursor)


def _is_older_than(event_id: UUID) -> ColumnElement[bool]:
    event = aliased(AuditEvent)
    event_time = select(event.occurred_at).where(event.id == event_id).scalar_subquery()
    return tuple_(AuditEvent.occurred_at, AuditEvent.id) < tuple_(event_time, event_id)


async def list_audit_actors(context: Context, staff: Staff) -> list[AuditActor]:
    """List everyone who has acted as staff in this log, former staff included.

    DISTINCT would read years of events; this query steps through the index from one actor to
    the next.
    """
    first_actor = (
        select(AuditEvent.actor_id.label("id"), AuditEvent.actor_name.label("name"))
        .where(AuditEvent.practice_id == staff.practice_id, IS_STAFF_EVENT)
        .order_by(AuditEvent.actor_id.desc(), AuditEvent.occurred_at.desc())
        .limit(1)
    )
    actors = first_actor.subquery().select().cte(recursive=True)
    next_actor = first_actor.where(AuditEvent.actor_id < actors.c.id).correlate(actors).lateral()
    actors = actors.union_all(select(next_actor).select_from(actors.join(next_actor, true())))
    rows = await context.db.execute(select(actors).order_by(actors.c.name))
    return [AuditActor.model_validate(row) for row in rows]
