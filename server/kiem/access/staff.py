"""Which dossiers and items staff may reach: those of their own practice that are not deleted."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select

from kiem.access.audit import Activity, record_activity, record_denial
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier, DossierItem
from kiem.models.practice import Staff

Item = TypeVar("Item", bound=DossierItem)


def select_staff_dossiers(staff: Staff) -> Select[Dossier]:
    return select(Dossier).where(Dossier.practice_id == staff.practice_id)


def select_staff_items(model: type[Item], dossier: Dossier) -> Select[Item]:
    return select(model).where(model.dossier_id == dossier.id, model.deleted_at.is_(None))


async def read_staff_dossier(
    context: Context,
    staff: Staff,
    dossier_id: UUID,
    object_type: AuditObjectType = AuditObjectType.DOSSIER,
    action: AuditAction = AuditAction.READ,
) -> Dossier:
    """Return the dossier, and log that `staff` reads its `object_type`."""
    activity = Activity(action, object_type, dossier_id)
    dossier = await _find_dossier(context, staff, select_staff_dossiers(staff), activity)
    await record_activity(context, staff, activity)
    return dossier


async def lock_staff_dossier(context: Context, staff: Staff, dossier_id: UUID) -> Dossier:
    """Return the dossier, locked until the commit. Every write to it or its items starts here."""
    statement = (
        select_staff_dossiers(staff)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    activity = Activity(AuditAction.UPDATE, AuditObjectType.DOSSIER, dossier_id)
    return await _find_dossier(context, staff, statement, activity)


async def get_staff_item(
    context: Context, model: type[Item], dossier: Dossier, item_id: UUID
) -> Item:
    item = await context.db.scalar(select_staff_items(model, dossier).where(model.id == item_id))
    if item is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {item_id} not found")
    return item


async def _find_dossier(
    context: Context, staff: Staff, statement: Select[Dossier], activity: Activity
) -> Dossier:
    dossier = await context.db.scalar(statement.where(Dossier.id == activity.dossier_id))
    if dossier is None:
        await record_denial(context, staff, activity)
        raise ApiError(ErrorCode.NOT_FOUND, f"dossier {activity.dossier_id} not found")
    return dossier
