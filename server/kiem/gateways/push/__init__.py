from collections.abc import Mapping

import httpx

from kiem.gateways.errors import PermanentDeliveryError
from kiem.gateways.push.apns import ApnsGateway
from kiem.gateways.push.fcm import FcmGateway, ServiceAccount
from kiem.gateways.push.message import PUSH_TIMEOUT_SECONDS, Push, PushGateway
from kiem.settings import APP_ID, ProductionSettings

__all__ = ["PlatformPushGateway", "Push", "PushGateway", "create_push_gateway"]


class PlatformPushGateway:
    """Routes a push to the gateway of its device's platform."""

    def __init__(self, gateways_by_platform: Mapping[str, PushGateway]) -> None:
        self._gateways_by_platform = gateways_by_platform

    async def send_push(self, push: Push) -> None:
        gateway = self._gateways_by_platform.get(push.platform)
        if gateway is None:
            raise PermanentDeliveryError(f"no push credentials for platform {push.platform}")
        await gateway.send_push(push)


def create_push_gateway(settings: ProductionSettings) -> PushGateway:
    gateways: dict[str, PushGateway] = {}
    if settings.apns_key_file:
        gateways["ios"] = ApnsGateway(
            httpx.AsyncClient(
                base_url=settings.apns_url, http1=False, http2=True, timeout=PUSH_TIMEOUT_SECONDS
            ),
            private_key=settings.apns_key_file.read_text(),
            key_id=settings.apns_key_id,
            team_id=settings.apple_team_id,
            topic=APP_ID,
        )
    if settings.fcm_credentials_file:
        gateways["android"] = FcmGateway(
            httpx.AsyncClient(base_url=settings.fcm_url, timeout=PUSH_TIMEOUT_SECONDS),
            ServiceAccount.model_validate_json(settings.fcm_credentials_file.read_bytes()),
        )
    return PlatformPushGateway(gateways)
