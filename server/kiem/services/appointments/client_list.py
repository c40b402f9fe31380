from kiem.models.appointment import Appointment
from kiem.models.audit import AuditObjectType
from kiem.schemas.appointments import ClientAppointment
from kiem.services.columns import build_json_object
from kiem.services.sync import SyncListQuery

CLIENT_APPOINTMENTS = SyncListQuery(
    Appointment, build_json_object(ClientAppointment, Appointment), AuditObjectType.APPOINTMENT
)
