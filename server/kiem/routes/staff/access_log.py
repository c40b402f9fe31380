from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from kiem.models.audit import AuditAction
from kiem.routes.dependencies import CurrentAdmin, CurrentStaff, RequestContext
from kiem.schemas.access_log import (
    AuditActor,
    AuditCursor,
    AuditFilter,
    AuditPage,
    AuditPageRequest,
)
from kiem.services.access_log import staff_log
from kiem.services.access_log.csv_export import stream_audit_csv

router = APIRouter(prefix="/staff/practices/{practice_id}", tags=["staff"])


@router.get("/access-log")
async def list_practice_events(
    context: RequestContext, admin: CurrentAdmin, query: Annotated[AuditPageRequest, Query()]
) -> AuditPage:
    return await staff_log.read_audit_page(context, admin, query, query.cursor)


@router.get("/access-log/actors")
async def list_audit_actors(context: RequestContext, admin: CurrentAdmin) -> list[AuditActor]:
    return await staff_log.list_audit_actors(context, admin)


@router.get(
    "/access-log/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_practice_events(
    context: RequestContext, admin: CurrentAdmin, audit_filter: Annotated[AuditFilter, Query()]
) -> StreamingResponse:
    await staff_log.record_log_access(context, admin, audit_filter, AuditAction.EXPORT)
    return StreamingResponse(
        stream_audit_csv(context.database, admin, audit_filter),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="kiem-access-log.csv"'},
    )


@router.get("/dossiers/{dossier_id}/access-log")
async def list_dossier_events(
    context: RequestContext,
    staff: CurrentStaff,
    dossier_id: UUID,
    cursor: AuditCursor | None = None,
) -> AuditPage:
    return await staff_log.read_audit_page(
        context, staff, AuditFilter(dossier_id=dossier_id), cursor
    )
