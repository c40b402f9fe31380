from typing import Annotated

from fastapi import APIRouter, Query

from kiem.routes.dependencies import CurrentAdmin, CurrentStaff, RequestContext
from kiem.schemas.agenda import AgendaEntry, AgendaPeriod, AttentionList
from kiem.schemas.practices import PracticeUpdate, StaffPractice
from kiem.services import practices
from kiem.services.appointments import agenda

router = APIRouter(prefix="/staff/practices/{practice_id}", tags=["staff"])


@router.get("")
async def get_practice(context: RequestContext, staff: CurrentStaff) -> StaffPractice:
    return StaffPractice.model_validate(await practices.get_staff_practice(context, staff))


@router.put("")
async def update_practice(
    context: RequestContext, admin: CurrentAdmin, body: PracticeUpdate
) -> StaffPractice:
    return StaffPractice.model_validate(await practices.update_practice(context, admin, body))


@router.get("/agenda")
async def list_agenda(
    context: RequestContext, staff: CurrentStaff, period: Annotated[AgendaPeriod, Query()]
) -> list[AgendaEntry]:
    return await agenda.list_agenda(context, staff, period)


@router.get("/attention")
async def list_attention_items(context: RequestContext, staff: CurrentStaff) -> AttentionList:
    return await agenda.list_attention_items(context, staff)
