from pydantic import Field

from kiem.schemas.appointments import StaffAppointment
from kiem.schemas.base import ApiModel
from kiem.schemas.dossiers import DossierReference, InviteState
from kiem.schemas.fields import CalendarDate


class AgendaPeriod(ApiModel):
    first_day: CalendarDate = Field(alias="from")
    last_day: CalendarDate = Field(alias="to")


class AgendaEntry(ApiModel):
    appointment: StaffAppointment
    dossier: DossierReference


class InviteProblem(ApiModel):
    dossier: DossierReference
    invite_state: InviteState


class AttentionList(ApiModel):
    invites: list[InviteProblem]
    overdue_appointments: list[AgendaEntry]
