"""Queues the push that reminds a client of tomorrow's appointment."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, and_, update

from kiem.clock import PRACTICE_TIME_ZONE, get_start_of_day
from kiem.context import Context
from kiem.models.appointment import Appointment, AppointmentStatus
from kiem.models.dossier import Dossier
from kiem.services.messages.outbox import add_outbox_message
from kiem.services.messages.push import build_push, select_reachable_devices

REMINDER_START_TIME = time(10)
REMINDER_END_TIME = time(20)


def build_reminder_condition() -> ColumnElement[bool]:
    """Match an `Appointment`, with its `Dossier`, that the client still expects to attend."""
    return and_(
        Appointment.dossier_id == Dossier.id,
        Appointment.shared,
        Appointment.status == AppointmentStatus.PLANNED,
        Appointment.deleted_at.is_(None),
    )


async def queue_reminders(context: Context, now: datetime) -> None:
    """In the daytime, queue one reminder for each of tomorrow's appointments that lacks one."""
    local_now = now.astimezone(PRACTICE_TIME_ZONE)
    if not REMINDER_START_TIME <= local_now.time() < REMINDER_END_TIME:
        return
    tomorrow = local_now.date() + timedelta(days=1)
    expires_at = datetime.combine(local_now.date(), REMINDER_END_TIME, PRACTICE_TIME_ZONE)
    result = await context.db.execute(
        select_reachable_devices()
        .add_columns(Dossier.id, Appointment.id, Appointment.starts_at)
        .join(Appointment, build_reminder_condition())
        .where(
            Appointment.starts_at >= get_start_of_day(tomorrow),
            Appointment.starts_at < get_start_of_day(tomorrow + timedelta(days=1)),
            Appointment.reminded_starts_at.is_distinct_from(Appointment.starts_at),
        )
        .with_for_update(of=Appointment, skip_locked=True)
    )
    appointment_ids = set()
    for device_id, token, platform, language, dossier_id, appointment_id, starts_at in result:
        appointment_ids.add(appointment_id)
        add_outbox_message(
            context,
            build_push(token, platform, language, "reminder", expires_at),
            expires_at=expires_at,
            dossier_id=dossier_id,
            device_token_id=device_id,
            appointment_id=appointment_id,
            appointment_starts_at=starts_at,
        )
    # A bulk update leaves `version` alone, so an editor that staff have open stays valid.
    await context.db.execute(
        update(Appointment)
        .where(Appointment.id.in_(appointment_ids))
        .values(reminded_starts_at=Appointment.starts_at)
    )
