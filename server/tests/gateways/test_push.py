import asyncio
import json
import socket
from dataclasses import replace
from datetime import timedelta
from urllib.parse import parse_qs

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from hypercorn.asyncio import serve
from hypercorn.config import Config
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from kiem.clock import get_now
from kiem.gateways.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnregisteredDeviceError,
)
from kiem.gateways.push import Push, create_push_gateway
from kiem.settings import ProductionSettings

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_KEY = rsa.generate_private_key(65537, 2048)
IOS_PUSH = Push("a1b2", "ios", "Kiem", "Er is een update", get_now() + timedelta(hours=12))
ANDROID_PUSH = replace(IOS_PUSH, platform="android")
UNREGISTERED_BODY = {"error": {"details": [{"errorCode": "UNREGISTERED"}]}}


class MockPushService:
    """APNs, FCM and Google's token endpoint, over HTTP/1.1 and HTTP/2."""

    def __init__(self, url):
        self.url = url
        self.requests = []
        self.token_requests = []
        self.response = Response()
        self.app = Starlette(
            routes=[
                Route("/3/device/a1b2", self.receive_push, methods=["POST"]),
                Route("/v1/projects/kiem/messages:send", self.receive_push, methods=["POST"]),
                Route("/token", self.issue_token, methods=["POST"]),
            ]
        )

    async def receive_push(self, request):
        await request.body()
        self.requests.append(request)
        return self.response

    async def issue_token(self, request):
        self.token_requests.append(parse_qs((await request.body()).decode()))
        return JSONResponse({"access_token": "oauth-token", "expires_in": 3600})


def serialize_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@pytest.fixture
async def service():
    listener = socket.create_server(("127.0.0.1", 0))
    service = MockPushService(f"http://127.0.0.1:{listener.getsockname()[1]}")
    config = Config.from_mapping(
        bind=f"fd://{listener.detach()}", errorlog=None, graceful_timeout=0
    )
    stopped = asyncio.Event()
    task = asyncio.create_task(serve(service.app, config, shutdown_trigger=stopped.wait))
    yield service
    stopped.set()
    await task


@pytest.fixture
def push_settings(service, tmp_path):
    account = {
        "project_id": "kiem",
        "client_email": "push@kiem.example",
        "private_key": serialize_key(FCM_KEY),
        "token_uri": f"{service.url}/token",
    }
    (tmp_path / "fcm.json").write_text(json.dumps(account))
    (tmp_path / "apns.p8").write_text(serialize_key(APNS_KEY))
    return ProductionSettings.model_construct(
        apns_key_file=tmp_path / "apns.p8",
        apns_key_id="KEY1234567",
        apple_team_id="TEAM123456",
        apns_url=service.url,
        fcm_credentials_file=tmp_path / "fcm.json",
        fcm_url=service.url,
    )


@pytest.fixture
def gateway(push_settings):
    return create_push_gateway(push_settings)


async def test_apns_request_is_a_visible_alert_over_http2(gateway, service):
    await gateway.send_push(IOS_PUSH)

    [request] = service.requests
    assert request.scope["http_version"] == "2"
    assert {name: value for name, value in request.headers.items() if "apns" in name} == {
        "apns-topic": "nl.kiem.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-expiration": str(int(IOS_PUSH.expires_at.timestamp())),
    }
    assert await request.json() == {
        "aps": {"alert": {"title": "Kiem", "body": "Er is een update"}, "sound": "default"},
        "body": {"type": "sync"},
    }


async def test_apns_provider_token_is_signed_with_the_teams_key(gateway, service):
    await gateway.send_push(IOS_PUSH)

    token = service.requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"
    assert (
        jwt.decode(token, jwt.Key.load(APNS_KEY.public_key(), "ES256"), ["ES256"])["iss"]
        == "TEAM123456"
    )


@pytest.mark.parametrize(("minutes", "expected_count"), [(19, 1), (59, 2)])
async def test_apns_provider_token_is_renewed_between_20_and_60_minutes(
    gateway, service, minutes, expected_count
):
    await gateway.send_push(IOS_PUSH)

    with time_machine.travel(get_now() + timedelta(minutes=minutes)):
        await gateway.send_push(IOS_PUSH)

    assert len({request.headers["authorization"] for request in service.requests}) == expected_count


async def test_fcm_request_is_a_visible_notification_with_the_sync_event(gateway, service):
    await gateway.send_push(ANDROID_PUSH)

    [request] = service.requests
    message = (await request.json())["message"]
    assert request.headers["authorization"] == "Bearer oauth-token"
    assert message["token"] == "a1b2"
    assert message["notification"] == {"title": "Kiem", "body": "Er is een update"}
    assert json.loads(message["data"]["body"]) == {"type": "sync"}
    assert message["android"]["notification"] == {"channel_id": "updates"}


async def test_fcm_token_request_is_signed_by_the_service_account(gateway, service):
    await gateway.send_push(ANDROID_PUSH)

    [assertion] = service.token_requests[0]["assertion"]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(FCM_KEY.public_key(), "RS256"),
        ["RS256"],
        audience=f"{service.url}/token",
    )
    assert claims["iss"] == "push@kiem.example"
    assert claims["scope"].endswith("/auth/firebase.messaging")


@pytest.mark.parametrize(("minutes", "expected_count"), [(30, 1), (59, 2)])
async def test_fcm_access_token_is_reused_until_it_nears_expiry(
    gateway, service, minutes, expected_count
):
    await gateway.send_push(ANDROID_PUSH)

    with time_machine.travel(get_now() + timedelta(minutes=minutes)):
        await gateway.send_push(ANDROID_PUSH)

    assert len(service.token_requests) == expected_count


@pytest.mark.parametrize(
    ("push", "response", "expected_error"),
    [
        (IOS_PUSH, Response(status_code=410), UnregisteredDeviceError),
        (IOS_PUSH, Response(status_code=400), PermanentDeliveryError),
        (ANDROID_PUSH, JSONResponse(UNREGISTERED_BODY, 404), UnregisteredDeviceError),
        (ANDROID_PUSH, Response(status_code=404), PermanentDeliveryError),
        (ANDROID_PUSH, Response(status_code=400), PermanentDeliveryError),
        (ANDROID_PUSH, Response(status_code=401), PermanentDeliveryError),
        (ANDROID_PUSH, Response(status_code=403), PermanentDeliveryError),
    ],
)
async def test_refusal_is_permanent(gateway, service, push, response, expected_error):
    service.response = response

    with pytest.raises(PermanentDeliveryError) as raised:
        await gateway.send_push(push)

    assert raised.type is expected_error


@pytest.mark.parametrize(
    ("push", "response", "expected_seconds"),
    [
        (IOS_PUSH, Response(status_code=429), 0),
        (IOS_PUSH, Response(status_code=503), 900),
        (ANDROID_PUSH, Response(status_code=429), 60),
        (ANDROID_PUSH, Response(status_code=429, headers={"Retry-After": "120"}), 120),
        (ANDROID_PUSH, Response(status_code=500), 0),
    ],
)
async def test_overload_is_temporary_with_the_services_delay(
    gateway, service, push, response, expected_seconds
):
    service.response = response

    with pytest.raises(TemporaryDeliveryError) as raised:
        await gateway.send_push(push)

    assert raised.value.retry_after.total_seconds() == expected_seconds


@pytest.mark.parametrize("push", [IOS_PUSH, ANDROID_PUSH])
async def test_refused_connection_is_temporary(push_settings, push):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
        push_settings.apns_url = push_settings.fcm_url = url

        with pytest.raises(TemporaryDeliveryError):
            await create_push_gateway(push_settings).send_push(push)


async def test_platform_without_credentials_fails_permanently(push_settings):
    push_settings.apns_key_file = None

    with pytest.raises(PermanentDeliveryError, match="no push credentials for platform ios"):
        await create_push_gateway(push_settings).send_push(IOS_PUSH)
