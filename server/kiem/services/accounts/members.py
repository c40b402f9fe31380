"""A practice's staff members. Each change locks the practice's row first."""

from uuid import UUID

from sqlalchemy import exists, select

from kiem.access.audit import Activity, record_activity, record_denial
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.practice import Staff, StaffRole
from kiem.models.user import User
from kiem.schemas.accounts.members import (
    StaffMember,
    StaffOverview,
)
from kiem.services.accounts.member_invitations import list_staff_invitations
from kiem.services.practices import lock_practice


async def get_staff_overview(context: Context, admin: Staff) -> StaffOverview:
    members = await context.db.execute(
        select(
            Staff.id, Staff.name, User.email, Staff.role, (Staff.id == admin.id).label("is_self")
        )
        .join(User)
        .where(Staff.practice_id == admin.practice_id)
        .order_by(Staff.name, Staff.id)
    )
    return StaffOverview(
        members=[StaffMember.model_validate(member) for member in members],
        invitations=await list_staff_invitations(context, admin),
    )


async def change_role(context: Context, admin: Staff, member_id: UUID, role: StaffRole) -> None:
    activity = Activity(AuditAction.UPDATE, AuditObjectType.STAFF, object_id=member_id, detail=role)
    member = await _lock_member(context, admin, activity)
    if role != StaffRole.ADMIN:
        await _require_other_admin(context, admin, activity)
    await record_activity(context, admin, activity)
    member.role = role


async def remove_member(context: Context, admin: Staff, member_id: UUID) -> None:
    activity = Activity(AuditAction.DELETE, AuditObjectType.STAFF, object_id=member_id)
    member = await _lock_member(context, admin, activity)
    await _require_other_admin(context, admin, activity)
    await record_activity(context, admin, activity)
    await context.db.delete(member)


async def _lock_member(context: Context, admin: Staff, activity: Activity) -> Staff:
    await lock_practice(context, admin.practice_id)
    member = await context.db.scalar(
        select(Staff)
        .where(Staff.practice_id == admin.practice_id, Staff.id == activity.object_id)
        .execution_options(populate_existing=True)
    )
    if member is None:
        await record_denial(context, admin, activity)
        raise ApiError(ErrorCode.NOT_FOUND, f"staff member {activity.object_id} not found")
    return member


async def _require_other_admin(context: Context, admin: Staff, activity: Activity) -> None:
    """Refuse `activity` unless the practice has an admin besides the member that it changes."""
    has_other_admin = exists().where(
        Staff.practice_id == admin.practice_id,
        Staff.role == StaffRole.ADMIN,
        Staff.id != activity.object_id,
    )
    if not await context.db.scalar(select(has_other_admin)):
        await record_denial(context, admin, activity)
        raise ApiError(ErrorCode.LAST_ADMIN, "the practice would have no admin")
