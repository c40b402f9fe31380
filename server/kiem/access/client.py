"""Which dossiers and items a client may reach: her own, while visible, and what is shared."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, and_, select

from kiem.access.audit import Activity, record_activity, record_denial
from kiem.access.sessions import IS_SESSION_ACTIVE, Caller
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier, DossierItem
from kiem.models.user import UserSession


def select_client_dossiers(session_id: UUID | BindParameter[UUID]) -> Select[Dossier]:
    """Select the visible dossiers of the session's user; none once the session has ended.

    The session check is part of the statement, so that a sync needs one round trip.
    """
    session_user_id = select(UserSession.user_id).where(
        UserSession.id == session_id, IS_SESSION_ACTIVE
    )
    return select(Dossier).where(
        Dossier.client_user_id == session_user_id.scalar_subquery(), Dossier.visible
    )


def is_shared_item(model: type[DossierItem]) -> ColumnElement[bool]:
    """Match the items of the enclosing query's dossier that its client may see."""
    return and_(model.dossier_id == Dossier.id, model.shared, model.deleted_at.is_(None))


async def read_client_dossier(
    context: Context,
    caller: Caller,
    dossier_id: UUID,
    object_type: AuditObjectType = AuditObjectType.DOSSIER,
    action: AuditAction = AuditAction.READ,
) -> Dossier:
    """Return the dossier, and log that `caller` reads its `object_type`."""
    activity = Activity(action, object_type, dossier_id)
    dossier = await context.db.scalar(
        select_client_dossiers(caller.session_id).where(Dossier.id == dossier_id)
    )
    if dossier is None:
        await refuse_client(context, caller, activity)
    await record_activity(context, caller.actor, activity)
    return dossier


async def refuse_client(context: Context, caller: Caller, activity: Activity) -> NoReturn:
    """Log the attempt and answer exactly as for a row that does not exist."""
    await record_denial(context, caller.actor, activity)
    raise ApiError(ErrorCode.NOT_FOUND, f"{activity.object_type} not found")
