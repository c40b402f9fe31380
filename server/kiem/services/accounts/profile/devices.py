from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kiem.access.sessions import Caller
from kiem.context import Context
from kiem.errors import ApiError, ErrorCode
from kiem.models.user import DeviceToken, SessionAudience
from kiem.schemas.accounts.profile import DeviceRegistration
from kiem.services.accounts.users import lock_caller


async def save_device_token(context: Context, caller: Caller, device: DeviceRegistration) -> None:
    """A session has one token, and a token belongs to the session that registered it last."""
    if caller.audience != SessionAudience.APP:
        raise ApiError(ErrorCode.FORBIDDEN, "only an app session can register a device")
    await lock_caller(context, caller)
    await context.db.execute(
        delete(DeviceToken).where(
            DeviceToken.session_id == caller.session_id, DeviceToken.token != device.token
        )
    )
    values = {
        "user_id": caller.user_id,
        "session_id": caller.session_id,
        "platform": device.platform,
    }
    await context.db.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
