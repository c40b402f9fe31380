from sqlalchemy import select

from kiem.access.sessions import Caller, create_session_ended_error
from kiem.context import Context
from kiem.models.practice import Practice, Staff
from kiem.models.user import User
from kiem.schemas.accounts.profile import Me, MeUpdate, StaffMembership
from kiem.services.accounts.users import lock_caller
from kiem.services.changes import assign_values


async def get_profile(context: Context, caller: Caller) -> Me:
    user = await context.db.get(User, caller.user_id)
    if user is None:
        raise create_session_ended_error()
    rows = await context.db.execute(
        select(
            Staff.id.label("staff_id"),
            Staff.practice_id,
            Practice.name.label("practice_name"),
            Staff.name,
            Staff.role,
        )
        .join(Practice)
        .where(Staff.user_id == user.id)
        .order_by(Practice.name, Practice.id)
    )
    memberships = [StaffMembership.model_validate(row) for row in rows]
    return Me(
        id=user.id,
        email=user.email,
        phone=user.phone,
        language=user.language,
        push_enabled=user.push_enabled,
        is_staff=bool(memberships),
        memberships=memberships if caller.may_act_as_staff else [],
    )


async def update_profile(context: Context, caller: Caller, changes: MeUpdate) -> None:
    user = await lock_caller(context, caller)
    assign_values(user, changes.model_dump(exclude_none=True))
