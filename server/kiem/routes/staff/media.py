from uuid import UUID

from fastapi import APIRouter, Response

from kiem.routes.archive_response import ZIP_RESPONSES, create_archive_response
from kiem.routes.dependencies import CurrentAdmin, CurrentStaff, RequestContext
from kiem.schemas.media import DeletedItem, MediaLink, StorageKey
from kiem.services.exports.archives import export_staff_dossier
from kiem.services.media import deleted_items
from kiem.services.media.links import create_staff_link

router = APIRouter(prefix="/staff/practices/{practice_id}", tags=["staff"])


@router.get("/media/{key}/url")
async def get_media_link(
    context: RequestContext, staff: CurrentStaff, key: StorageKey, download: bool = False
) -> MediaLink:
    return await create_staff_link(context, staff, key, download=download)


@router.get("/dossiers/{dossier_id}/deleted-items")
async def list_deleted_items(
    context: RequestContext, admin: CurrentAdmin, dossier_id: UUID
) -> list[DeletedItem]:
    return await deleted_items.list_deleted_items(context, admin, dossier_id)


@router.delete("/dossiers/{dossier_id}/deleted-items/{item_id}", status_code=204)
async def purge_deleted_item(
    context: RequestContext, admin: CurrentAdmin, dossier_id: UUID, item_id: UUID
) -> None:
    await deleted_items.purge_item(context, admin, dossier_id, item_id)


@router.get("/dossiers/{dossier_id}/export", response_class=Response, responses=ZIP_RESPONSES)
async def export_dossier(
    context: RequestContext, staff: CurrentStaff, dossier_id: UUID
) -> Response:
    return create_archive_response(await export_staff_dossier(context, staff, dossier_id))
