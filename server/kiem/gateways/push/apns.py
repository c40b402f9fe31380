import time
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx
import jwt

from kiem.gateways.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnregisteredDeviceError,
)
from kiem.gateways.push.message import SYNC_EVENT, Push

# APNs refuses a provider token older than 60 minutes, and a renewal within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


class ApnsGateway:
    """`client` speaks HTTP/2 and has the production or sandbox host as its base URL."""

    def __init__(
        self, client: httpx.AsyncClient, *, private_key: str, key_id: str, team_id: str, topic: str
    ) -> None:
        self._client = client
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._key_id = key_id
        self._team_id = team_id
        self._topic = topic
        self._provider_token = ""
        self._provider_token_issued_at = 0

    async def send_push(self, push: Push) -> None:
        try:
            response = await self._client.post(
                f"/3/device/{quote(push.recipient, safe='')}",
                headers={
                    "authorization": f"bearer {self._get_provider_token()}",
                    "apns-topic": self._topic,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-expiration": str(int(push.expires_at.timestamp())),
                },
                json={
                    "aps": {"alert": {"title": push.title, "body": push.text}, "sound": "default"},
                    "body": SYNC_EVENT,
                },
            )
        except httpx.TransportError as error:
            raise TemporaryDeliveryError(f"APNs {type(error).__name__}") from error
        _raise_for_status(response)

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._provider_token = jwt.encode(
                {"iss": self._team_id, "iat": now},
                self._private_key,
                algorithm="ES256",
                headers={"kid": self._key_id},
            )
            self._provider_token_issued_at = now
        return self._provider_token


def _raise_for_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    reason = f"APNs status {response.status_code}"
    if response.status_code == HTTPStatus.GONE:
        raise UnregisteredDeviceError(reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise TemporaryDeliveryError(reason)
    if response.is_server_error:
        raise TemporaryDeliveryError(reason, SERVER_ERROR_RETRY_DELAY)
    raise PermanentDeliveryError(reason)
