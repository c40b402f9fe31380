"""Ending care after a birth, a loss or a transfer. The caller holds the dossier's lock."""

from sqlalchemy import func

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import select_staff_items
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.appointment import Appointment, AppointmentStatus
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.services.appointments.editing import apply_status
from kiem.services.changes import mark_dossier_changed
from kiem.services.dossiers.invitations import revoke_invitation
from kiem.services.messages.push import drop_dossier_messages


async def end_care(
    context: Context, staff: Staff, dossier: Dossier, *, cancel_appointments: bool
) -> None:
    """Archive first: changes to an archived dossier send no push."""
    if dossier.archived_at is not None:
        return
    dossier.archived_at = get_now()
    if cancel_appointments:
        # One that lies in the past may have taken place, so staff still decide its status.
        upcoming_appointments = select_staff_items(Appointment, dossier).where(
            Appointment.status == AppointmentStatus.PLANNED, Appointment.starts_at >= func.now()
        )
        for appointment in await context.db.scalars(upcoming_appointments):
            await apply_status(context, staff, dossier, appointment, AppointmentStatus.CANCELLED)
            appointment.cancelled_by_end_of_care = True
    await revoke_invitation(context, staff, dossier)
    await drop_dossier_messages(context, dossier.id)
    await _record_care_change(context, staff, dossier, "archived")


async def resume_care(context: Context, staff: Staff, dossier: Dossier) -> None:
    """Undo `end_care`. A revoked invite stays revoked, because its code cannot be sent again."""
    if dossier.archived_at is None:
        return
    cancelled_appointments = select_staff_items(Appointment, dossier).where(
        Appointment.cancelled_by_end_of_care
    )
    for appointment in await context.db.scalars(cancelled_appointments):
        await apply_status(context, staff, dossier, appointment, AppointmentStatus.PLANNED)
    dossier.archived_at = None
    await _record_care_change(context, staff, dossier, "in_care")


async def _record_care_change(context: Context, staff: Staff, dossier: Dossier, state: str) -> None:
    await mark_dossier_changed(context, dossier, affects_client=True)
    activity = Activity(
        AuditAction.CHANGE_STATUS, AuditObjectType.DOSSIER, dossier.id, detail=state
    )
    await record_activity(context, staff, activity)
