from uuid import UUID

from fastapi import APIRouter, Response

from kiem.routes.archive_response import ZIP_RESPONSES, create_archive_response
from kiem.routes.dependencies import CurrentCaller, CurrentSyncReader, RequestContext
from kiem.schemas.documents import ClientDocumentList
from kiem.schemas.media import MediaLink, StorageKey
from kiem.schemas.scans import ClientScanStudyList
from kiem.schemas.sync import SyncCursor
from kiem.services.exports.archives import export_client_dossier
from kiem.services.media.client_lists import CLIENT_DOCUMENTS, CLIENT_SCAN_STUDIES
from kiem.services.media.links import create_client_link

router = APIRouter(tags=["client"])


@router.get("/dossiers/{dossier_id}/scans", response_model=ClientScanStudyList)
async def list_my_scans(
    reader: CurrentSyncReader, dossier_id: UUID, since: SyncCursor | None = None
) -> Response:
    body = await CLIENT_SCAN_STUDIES.fetch_json(reader, dossier_id, since)
    return Response(body, media_type="application/json")


@router.get("/dossiers/{dossier_id}/documents", response_model=ClientDocumentList)
async def list_my_documents(
    reader: CurrentSyncReader, dossier_id: UUID, since: SyncCursor | None = None
) -> Response:
    body = await CLIENT_DOCUMENTS.fetch_json(reader, dossier_id, since)
    return Response(body, media_type="application/json")


@router.get("/media/{key}/url")
async def get_my_media_link(
    context: RequestContext, caller: CurrentCaller, key: StorageKey
) -> MediaLink:
    return await create_client_link(context, caller, key)


@router.get("/dossiers/{dossier_id}/export", response_class=Response, responses=ZIP_RESPONSES)
async def export_my_dossier(
    context: RequestContext, caller: CurrentCaller, dossier_id: UUID
) -> Response:
    return create_archive_response(await export_client_dossier(context, caller, dossier_id))
