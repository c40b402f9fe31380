from uuid import UUID

from kiem.access.audit import Activity, record_activity
from kiem.access.client import refuse_client, select_client_dossiers
from kiem.access.sessions import Caller
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Practice, Staff
from kiem.schemas.practices import PracticeUpdate
from kiem.services.changes import assign_values, check_version
from kiem.services.live import notify_practice_clients


async def get_client_practice(context: Context, caller: Caller, practice_id: UUID) -> Practice:
    """A client sees a practice only while it shares a dossier with her."""
    has_dossier = select_client_dossiers(caller.session_id).where(
        Dossier.practice_id == practice_id
    )
    if await context.db.scalar(has_dossier.with_only_columns(Dossier.id).limit(1)) is None:
        activity = Activity(AuditAction.READ, AuditObjectType.PRACTICE, object_id=practice_id)
        await refuse_client(context, caller, activity)
    return await context.db.get_one(Practice, practice_id)


async def get_staff_practice(context: Context, staff: Staff) -> Practice:
    return await context.db.get_one(Practice, staff.practice_id)


async def update_practice(context: Context, admin: Staff, request: PracticeUpdate) -> Practice:
    practice = await get_staff_practice(context, admin)
    check_version(practice, request.version)
    if (request.street, request.postcode) != (practice.street, practice.postcode):
        # Coordinates of the old address would send a client to the wrong place.
        practice.lat = practice.lng = None
    assign_values(practice, request.model_dump(exclude={"version"}))
    await context.db.flush()
    await notify_practice_clients(context, practice.id)
    activity = Activity(AuditAction.UPDATE, AuditObjectType.PRACTICE, object_id=practice.id)
    await record_activity(context, admin, activity)
    return practice


async def lock_practice(context: Context, practice_id: UUID) -> Practice:
    practice = await context.db.get(Practice, practice_id, with_for_update={"key_share": True})
    if practice is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"practice {practice_id} not found")
    return practice
