"""Staff reads of appointments: of one dossier, of a period, and what needs attention."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func

from kiem.access.audit import Activity, record_activity
from kiem.access.staff import read_staff_dossier, select_staff_dossiers, select_staff_items
from kiem.clock import get_start_of_day
from kiem.context import Context
from kiem.errors import FieldError, FieldErrorCode
from kiem.models.appointment import Appointment, AppointmentStatus
from kiem.models.audit import AuditAction, AuditObjectType
from kiem.models.dossier import Dossier
from kiem.models.practice import Staff
from kiem.schemas.agenda import AgendaEntry, AgendaPeriod, AttentionList, InviteProblem
from kiem.schemas.appointments import StaffAppointment
from kiem.schemas.dossiers import DossierReference
from kiem.services.columns import build_json_object, get_schema_columns
from kiem.services.dossiers.invite_state import FAILED_INVITE_STATES, INVITE_STATE

MAX_AGENDA_DAYS = 31
MAX_OVERDUE_APPOINTMENTS = 50
AGENDA_ACTIVITY = Activity(AuditAction.READ, AuditObjectType.AGENDA)
APPOINTMENT_COLUMNS = get_schema_columns(StaffAppointment, Appointment)
APPOINTMENT_JSON = build_json_object(StaffAppointment, Appointment).label("appointment")
DOSSIER_JSON = build_json_object(DossierReference, Dossier).label("dossier")


async def list_dossier_appointments(
    context: Context, staff: Staff, dossier_id: UUID
) -> list[StaffAppointment]:
    dossier = await read_staff_dossier(context, staff, dossier_id, AuditObjectType.APPOINTMENT)
    rows = await context.db.execute(
        select_staff_items(Appointment, dossier)
        .with_only_columns(*APPOINTMENT_COLUMNS)
        .order_by(Appointment.starts_at.desc())
    )
    return [StaffAppointment.model_validate(row) for row in rows]


def _select_agenda_entries(staff: Staff) -> Select[Any, Any]:
    return (
        select_staff_dossiers(staff)
        .join(Appointment)
        .where(Appointment.practice_id == staff.practice_id, Appointment.deleted_at.is_(None))
        .with_only_columns(APPOINTMENT_JSON, DOSSIER_JSON)
    )


async def list_agenda(context: Context, staff: Staff, period: AgendaPeriod) -> list[AgendaEntry]:
    if not 0 <= (period.last_day - period.first_day).days < MAX_AGENDA_DAYS:
        raise FieldError("to", FieldErrorCode.OUT_OF_RANGE)
    rows = await context.db.execute(
        _select_agenda_entries(staff)
        .where(
            Appointment.starts_at >= get_start_of_day(period.first_day),
            Appointment.starts_at < get_start_of_day(period.last_day + timedelta(days=1)),
        )
        .order_by(Appointment.starts_at, Appointment.id)
    )
    await record_activity(context, staff, AGENDA_ACTIVITY)
    return [AgendaEntry.model_validate(row) for row in rows]


async def list_attention_items(context: Context, staff: Staff) -> AttentionList:
    failed_invites = await context.db.execute(
        select_staff_dossiers(staff)
        .where(Dossier.archived_at.is_(None), INVITE_STATE.in_(FAILED_INVITE_STATES))
        .with_only_columns(DOSSIER_JSON, INVITE_STATE)
        .order_by(Dossier.due_date)
    )
    ends_at = Appointment.starts_at + func.make_interval(0, 0, 0, 0, 0, Appointment.duration_min)
    overdue_appointments = await context.db.execute(
        _select_agenda_entries(staff)
        .where(
            Appointment.status == AppointmentStatus.PLANNED,
            Appointment.starts_at < func.now(),
            ends_at < func.now(),
        )
        .order_by(Appointment.starts_at.desc())
        .limit(MAX_OVERDUE_APPOINTMENTS)
    )
    await record_activity(context, staff, AGENDA_ACTIVITY)
    return AttentionList(
        invites=[InviteProblem.model_validate(row) for row in failed_invites],
        overdue_appointments=[AgendaEntry.model_validate(row) for row in overdue_appointments],
    )
