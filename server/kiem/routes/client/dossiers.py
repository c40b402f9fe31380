from uuid import UUID

from fastapi import APIRouter, Response

from kiem.routes.dependencies import CurrentCaller, CurrentSyncReader, RequestContext
from kiem.schemas.access_log import ClientAccessPage
from kiem.schemas.appointments import ClientAppointmentList
from kiem.schemas.dossiers import ClientDossier
from kiem.schemas.fields import CalendarDate
from kiem.schemas.practices import PracticeDetails
from kiem.schemas.sync import SyncCursor
from kiem.services.access_log.client_log import read_client_access_page
from kiem.services.appointments.client_list import CLIENT_APPOINTMENTS
from kiem.services.dossiers.client_list import list_client_dossiers
from kiem.services.practices import get_client_practice

router = APIRouter(tags=["client"])


@router.get("/dossiers")
async def list_my_dossiers(reader: CurrentSyncReader) -> list[ClientDossier]:
    return await list_client_dossiers(reader)


@router.get("/dossiers/{dossier_id}/appointments", response_model=ClientAppointmentList)
async def list_my_appointments(
    reader: CurrentSyncReader, dossier_id: UUID, since: SyncCursor | None = None
) -> Response:
    body = await CLIENT_APPOINTMENTS.fetch_json(reader, dossier_id, since)
    return Response(body, media_type="application/json")


@router.get("/dossiers/{dossier_id}/access-log")
async def list_my_dossier_access(
    context: RequestContext,
    caller: CurrentCaller,
    dossier_id: UUID,
    cursor: CalendarDate | None = None,
) -> ClientAccessPage:
    return await read_client_access_page(context, caller, dossier_id, cursor)


@router.get("/practices/{practice_id}")
async def get_my_practice(
    context: RequestContext, caller: CurrentCaller, practice_id: UUID
) -> PracticeDetails:
    return PracticeDetails.model_validate(await get_client_practice(context, caller, practice_id))
