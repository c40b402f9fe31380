"""The client's overview of who viewed her dossier."""

from datetime import date
from uuid import UUID

from sqlalchemy import Date, case, cast, func, select

from kiem.access.client import read_client_dossier
from kiem.access.sessions import Caller
from kiem.clock import PRACTICE_TIME_ZONE, get_start_of_day
from kiem.context import Context
from kiem.models.audit import IS_STAFF_EVENT, AuditAction, AuditEvent, AuditObjectType, AuditOutcome
from kiem.schemas.access_log import ClientAccessEntry, ClientAccessPage

DAYS_PER_PAGE = 30
EVENT_DATE = cast(func.timezone(PRACTICE_TIME_ZONE.key, AuditEvent.occurred_at), Date).label("date")
IS_DOSSIER_EXPORT = (AuditEvent.action == AuditAction.EXPORT) & (
    AuditEvent.object_type == AuditObjectType.DOSSIER
)
# Every other action counts as a view: "added" or "changed" would reveal unshared items.
ACTION = case((IS_DOSSIER_EXPORT, "exported"), else_="viewed").label("action")


async def read_client_access_page(
    context: Context, caller: Caller, dossier_id: UUID, before_date: date | None
) -> ClientAccessPage:
    await read_client_dossier(context, caller, dossier_id, AuditObjectType.ACCESS_LOG)
    statement = (
        select(EVENT_DATE, AuditEvent.actor_name, AuditEvent.actor_role, ACTION)
        .where(
            AuditEvent.dossier_id == dossier_id,
            AuditEvent.outcome == AuditOutcome.SUCCESS,
            IS_STAFF_EVENT,
        )
        .distinct()
        .order_by(EVENT_DATE.desc(), AuditEvent.actor_name, ACTION)
    )
    if before_date is not None:
        statement = statement.where(AuditEvent.occurred_at < get_start_of_day(before_date))
    entries = [ClientAccessEntry.model_validate(row) for row in await context.db.execute(statement)]

    dates = sorted({entry.date for entry in entries}, reverse=True)
    page_dates = dates[:DAYS_PER_PAGE]
    return ClientAccessPage(
        items=[entry for entry in entries if entry.date in page_dates],
        next_cursor=page_dates[-1] if len(dates) > DAYS_PER_PAGE else None,
    )
