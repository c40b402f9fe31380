import json
import time
from datetime import timedelta
from http import HTTPStatus

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from kiem.gateways.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnregisteredDeviceError,
)
from kiem.gateways.push.message import SYNC_EVENT, Push

ANDROID_CHANNEL_ID = "updates"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_RENEWAL_MARGIN_SECONDS = 300
DEFAULT_RETRY_AFTER_SECONDS = 60


class ServiceAccount(BaseModel):
    """The fields of a Firebase service account's JSON key that sending needs."""

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class _OauthToken(BaseModel):
    access_token: str
    expires_in: int


class FcmGateway:
    """`client` has the FCM host as its base URL."""

    def __init__(self, client: httpx.AsyncClient, account: ServiceAccount) -> None:
        self._client = client
        self._account = account
        self._private_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._access_token = ""
        self._renew_token_at = 0.0

    async def send_push(self, push: Push) -> None:
        ttl_seconds = max(0, int(push.expires_at.timestamp() - time.time()))
        message = {
            "token": push.recipient,
            "notification": {"title": push.title, "body": push.text},
            "data": {"body": json.dumps(SYNC_EVENT)},
            "android": {
                "priority": "high",
                "ttl": f"{ttl_seconds}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID},
            },
        }
        try:
            response = await self._client.post(
                f"/v1/projects/{self._account.project_id}/messages:send",
                headers={"authorization": f"Bearer {await self._get_access_token()}"},
                json={"message": message},
            )
        except httpx.TransportError as error:
            raise TemporaryDeliveryError(f"FCM {type(error).__name__}") from error
        _raise_for_status(response)

    async def _get_access_token(self) -> str:
        if time.time() >= self._renew_token_at:
            token = await self._request_oauth_token()
            self._access_token = token.access_token
            self._renew_token_at = time.time() + token.expires_in - TOKEN_RENEWAL_MARGIN_SECONDS
        return self._access_token

    async def _request_oauth_token(self) -> _OauthToken:
        account = self._account
        now = int(time.time())
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self._private_key, algorithm="RS256")
        response = await self._client.post(
            account.token_uri, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        if not response.is_success:
            raise TemporaryDeliveryError(f"FCM OAuth status {response.status_code}")
        return _OauthToken.model_validate_json(response.content)


def _raise_for_status(response: httpx.Response) -> None:
    if response.is_success:
        return
    reason = f"FCM status {response.status_code}"
    # A wrong project id is also a 404, and must not delete every device token.
    if response.status_code == HTTPStatus.NOT_FOUND and "UNREGISTERED" in response.text:
        raise UnregisteredDeviceError(reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        header = response.headers.get("retry-after", "")
        seconds = int(header) if header.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
        raise TemporaryDeliveryError(reason, timedelta(seconds=seconds))
    if response.is_server_error:
        raise TemporaryDeliveryError(reason)
    raise PermanentDeliveryError(reason)
