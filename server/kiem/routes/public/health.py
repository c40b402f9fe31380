from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kiem.routes.dependencies import RequestContext
from kiem.schemas.base import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
async def check_readiness(context: RequestContext) -> Health:
    """Only PostgreSQL is required: without Redis, SMTP or storage the lists can still be read."""
    await context.db.execute(select(1))
    return Health()
