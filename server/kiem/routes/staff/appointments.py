from uuid import UUID

from fastapi import APIRouter

from kiem.routes.dependencies import CurrentStaff, LockedDossier, RequestContext
from kiem.schemas.appointments import (
    AppointmentCreate,
    AppointmentStatusUpdate,
    AppointmentUpdate,
    StaffAppointment,
)
from kiem.services.appointments import editing
from kiem.services.appointments.agenda import list_dossier_appointments

router = APIRouter(
    prefix="/staff/practices/{practice_id}/dossiers/{dossier_id}/appointments", tags=["staff"]
)


@router.get("")
async def list_appointments(
    context: RequestContext, staff: CurrentStaff, dossier_id: UUID
) -> list[StaffAppointment]:
    return await list_dossier_appointments(context, staff, dossier_id)


@router.post("", status_code=201)
async def create_appointment(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, body: AppointmentCreate
) -> StaffAppointment:
    appointment = await editing.create_appointment(context, staff, dossier, body)
    return StaffAppointment.model_validate(appointment)


@router.put("/{appointment_id}")
async def update_appointment(
    context: RequestContext,
    staff: CurrentStaff,
    dossier: LockedDossier,
    appointment_id: UUID,
    body: AppointmentUpdate,
) -> StaffAppointment:
    appointment = await editing.update_appointment(context, staff, dossier, appointment_id, body)
    return StaffAppointment.model_validate(appointment)


@router.put("/{appointment_id}/status")
async def change_appointment_status(
    context: RequestContext,
    staff: CurrentStaff,
    dossier: LockedDossier,
    appointment_id: UUID,
    body: AppointmentStatusUpdate,
) -> StaffAppointment:
    appointment = await editing.change_appointment_status(
        context, staff, dossier, appointment_id, body
    )
    return StaffAppointment.model_validate(appointment)


@router.delete("/{appointment_id}", status_code=204)
async def delete_appointment(
    context: RequestContext, staff: CurrentStaff, dossier: LockedDossier, appointment_id: UUID
) -> None:
    await editing.delete_appointment(context, staff, dossier, appointment_id)
