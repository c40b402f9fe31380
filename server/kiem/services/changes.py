"""Bookkeeping that every write to a dossier shares. The caller holds the dossier's lock."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select, update

from kiem.access.audit import Activity, record_activity
from kiem.clock import get_now
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.appointment import Appointment
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.base import Base, Versioned
from kiem.models.dossier import Dossier, DossierItem
from kiem.models.media import Document, ScanStudy
from kiem.models.practice import Staff
from kiem.services.live import notify_client
from kiem.services.messages.push import queue_change_push

Row = TypeVar("Row", bound=Base)

OBJECT_TYPES = {
    Appointment: AuditObjectType.APPOINTMENT,
    ScanStudy: AuditObjectType.SCAN_STUDY,
    Document: AuditObjectType.DOCUMENT,
}


def check_version(row: Versioned, expected_version: int) -> None:
    if row.version != expected_version:
        detail = f"version is {row.version}, expected {expected_version}"
        raise ApiError(ErrorCode.VERSION_CONFLICT, detail)


def assign_values(row: Base, values: dict[str, object]) -> None:
    for name, value in values.items():
        setattr(row, name, value)


async def find_retried_row(
    context: Context, model: type[Row], row_id: UUID, values: dict[str, object]
) -> Row | None:
    """Return the row that an earlier try of this create request made, if there is one.

    `values` must include the column that scopes the row, such as `dossier_id`.
    """
    lock_id = func.hashtextextended(str(row_id), 0)
    # Concurrent tries wait here, so that the second one finds the row of the first.
    await context.db.execute(select(func.pg_advisory_xact_lock(lock_id)))
    row = await context.db.get(model, row_id)
    if row is not None and any(getattr(row, name) != value for name, value in values.items()):
        raise ApiError(ErrorCode.ALREADY_CREATED, f"id {row_id} exists with other content")
    return row


async def mark_dossier_changed(
    context: Context, dossier: Dossier, *, affects_client: bool
) -> datetime:
    """Return a time later than every earlier change, so that a cursor never skips this one."""
    changed_at = max(get_now(), dossier.changed_at + timedelta(microseconds=1))
    client_changed_at = changed_at if affects_client else dossier.client_changed_at
    # A statement leaves `version` alone, so a colleague's open form gets no false conflict.
    await context.db.execute(
        update(Dossier)
        .where(Dossier.id == dossier.id)
        .values(changed_at=changed_at, client_changed_at=client_changed_at)
    )
    if affects_client and dossier.visible and dossier.client_user_id is not None:
        await notify_client(context, dossier.client_user_id)
    return changed_at


async def mark_item_changed(
    context: Context, dossier: Dossier, item: DossierItem, *, was_shared: bool = False
) -> None:
    """Advance the `updated_at` of `item`, and notify the client if she sees or saw it."""
    changed_at = await mark_dossier_changed(
        context, dossier, affects_client=item.shared or was_shared
    )
    model = type(item)
    await context.db.execute(update(model).where(model.id == item.id).values(updated_at=changed_at))
    if item.shared and item.deleted_at is None:
        await queue_change_push(context, dossier)


async def record_item_change(
    context: Context,
    staff: Staff,
    dossier: Dossier,
    item: DossierItem,
    action: AuditAction,
    detail: str | None = None,
) -> None:
    """Call after applying `action` to `item`: mark it as changed and log the change."""
    await mark_item_changed(context, dossier, item, was_shared=action == AuditAction.UNSHARE)
    activity = Activity(action, OBJECT_TYPES[type(item)], dossier.id, item.id, detail)
    await record_activity(context, staff, activity)
