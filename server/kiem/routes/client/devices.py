from fastapi import APIRouter

from kiem.routes.dependencies import CurrentCaller, RequestContext
from kiem.schemas.accounts.profile import DeviceRegistration
from kiem.services.accounts.profile.devices import save_device_token

router = APIRouter(tags=["account"])


@router.post("/devices", status_code=204)
async def register_device(
    context: RequestContext, caller: CurrentCaller, body: DeviceRegistration
) -> None:
    await save_device_token(context, caller, body)
