from kiem.models.appointment import Appointment
from kiem.models.audit import AuditObjectType
from kiem.schemas.appointments import ClientAppointment
from kiem.services.sync import SyncListQuery, build_json_object

CLIENT_APPOINTMENTS = SyncListQuery(
    Appointment, build_json_object(ClientAppointment, Appointment), AuditObjectType.APPOINTMENT
)
