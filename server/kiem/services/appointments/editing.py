"""Staff writes to appointments. The caller holds the dossier's lock."""

from uuid import UUID

from kiem.access.staff import get_staff_item
from kiem.clock import get_now
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.appointment import Appointment, AppointmentStatus, AppointmentType
from kiem.models.audit import AuditAction
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.schemas.appointments import (
    AppointmentCreate,
    AppointmentFields,
    AppointmentStatusUpdate,
    AppointmentUpdate,
)
from kiem.services.changes import (
    assign_values,
    check_version,
    find_retried_row,
    record_item_change,
)
from kiem.services.dossiers.sharing import apply_sharing


def _get_editable_values(fields: AppointmentFields) -> dict[str, object]:
    values = fields.model_dump(exclude={"id", "version", "shared"})
    if fields.type != AppointmentType.SCAN:
        values["scan_kind"] = None
    return values


async def create_appointment(
    context: Context, staff: Staff, dossier: Dossier, request: AppointmentCreate
) -> Appointment:
    values = _get_editable_values(request) | {
        "dossier_id": dossier.id,
        "shared": request.shared,
        "deleted_at": None,
    }
    if retried_appointment := await find_retried_row(context, Appointment, request.id, values):
        return retried_appointment

    appointment = Appointment(id=request.id, practice_id=dossier.practice_id, **values)
    context.db.add(appointment)
    await record_item_change(context, staff, dossier, appointment, AuditAction.CREATE)
    return appointment


async def update_appointment(
    context: Context,
    staff: Staff,
    dossier: Dossier,
    appointment_id: UUID,
    request: AppointmentUpdate,
) -> Appointment:
    appointment = await get_staff_item(context, Appointment, dossier, appointment_id)
    check_version(appointment, request.version)
    # Unshare before the edit and share after it, so that a hidden edit sends no push.
    if not request.shared:
        await apply_sharing(context, staff, dossier, appointment, shared=False)
    if request.starts_at != appointment.starts_at:
        has_reached_client = appointment.shared and dossier.client_user_id is not None
        appointment.previous_starts_at = appointment.starts_at if has_reached_client else None
    assign_values(appointment, _get_editable_values(request))
    if context.db.is_modified(appointment):
        await record_item_change(context, staff, dossier, appointment, AuditAction.UPDATE)
    await apply_sharing(context, staff, dossier, appointment, shared=request.shared)
    return appointment


async def change_appointment_status(
    context: Context,
    staff: Staff,
    dossier: Dossier,
    appointment_id: UUID,
    request: AppointmentStatusUpdate,
) -> Appointment:
    """A planned appointment can get any status; going back to planned undoes a mistaken one."""
    appointment = await get_staff_item(context, Appointment, dossier, appointment_id)
    if appointment.status == request.status:
        return appointment
    check_version(appointment, request.version)
    if AppointmentStatus.PLANNED not in (appointment.status, request.status):
        detail = f"status cannot change from {appointment.status} to {request.status}"
        raise ApiError(ErrorCode.INVALID_STATUS_CHANGE, detail)
    await apply_status(context, staff, dossier, appointment, request.status)
    return appointment


async def apply_status(
    context: Context,
    staff: Staff,
    dossier: Dossier,
    appointment: Appointment,
    status: AppointmentStatus,
) -> None:
    appointment.status = status
    appointment.cancelled_by_end_of_care = False
    await record_item_change(
        context, staff, dossier, appointment, AuditAction.CHANGE_STATUS, detail=status
    )


async def delete_appointment(
    context: Context, staff: Staff, dossier: Dossier, appointment_id: UUID
) -> None:
    appointment = await get_staff_item(context, Appointment, dossier, appointment_id)
    appointment.deleted_at = get_now()
    await record_item_change(context, staff, dossier, appointment, AuditAction.DELETE)
