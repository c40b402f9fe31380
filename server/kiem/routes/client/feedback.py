from fastapi import APIRouter

from kiem.routes.dependencies import CurrentCaller, RequestContext
from kiem.schemas.accounts.profile import FeedbackCreate
from kiem.services.accounts.profile.feedback import submit_feedback

router = APIRouter(tags=["account"])


@router.post("/feedback", status_code=204)
async def create_feedback(
    context: RequestContext, caller: CurrentCaller, body: FeedbackCreate
) -> None:
    await submit_feedback(context, caller, body)
