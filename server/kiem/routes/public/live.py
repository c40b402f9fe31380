"""The WebSocket on which an app learns that it should sync.

The app's first message is `{"accessToken": "…"}`, which keeps the token out of the URL. The server
answers `{"type": "ready"}`, and later sends `{"type": "sync"}` for each change.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from kiem.access.sessions import authenticate_caller
from kiem.context import open_context
from kiem.errors import ApiError
from kiem.routes.dependencies import get_resources
from kiem.schemas.base import ApiModel
from kiem.services.live import DATABASE_ERRORS, LiveHub, Subscription
from kiem.tokens import AccessClaims, decode_access_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


class LiveAuthentication(ApiModel):
    access_token: str


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, await _receive_claims(websocket))
        except (ApiError, ValidationError):
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, *DATABASE_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_claims(websocket: WebSocket) -> AccessClaims:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
    return decode_access_token(get_resources(websocket).settings, authentication.access_token)


async def _serve_socket(websocket: WebSocket, claims: AccessClaims) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    # Subscribing first leaves no gap in which the session could end unnoticed.
    with hub.subscribe(claims) as subscription:
        async with open_context(get_resources(websocket)) as context:
            await authenticate_caller(context, claims)
        await websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(_send_events(websocket, subscription))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender.cancel()


async def _send_events(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while await subscription.event.wait() and not subscription.has_session_ended:
            subscription.event.clear()
            await websocket.send_json({"type": "sync"})
        await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
