"""Refuses oversized bodies. Starlette's own limit answers in plain text, not `ErrorResponse`."""

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kiem.errors import ApiError, ErrorCode
from kiem.settings import Settings
from kiem.tokens import decode_access_token

JSON_MAX_BYTES = 64 * 1024
UPLOAD_MAX_BYTES = 20 * 1024 * 1024
UPLOAD_PATH_SUFFIXES = ("/images", "/documents")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                self._check_headers(scope)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def _check_headers(self, scope: Scope) -> None:
        headers = Headers(scope=scope)
        _check_body_size(scope, int(headers.get("content-length", 0)))
        # FastAPI reads a body before it runs the route's dependencies, authentication included.
        if _is_upload(scope):
            _, access_token = get_authorization_scheme_param(headers.get("authorization"))
            decode_access_token(self.settings, access_token)


def _is_upload(scope: Scope) -> bool:
    # A GET of the console's documents tab has the same suffix, and no access token.
    path: str = scope["path"]
    return scope["method"] == "POST" and path.endswith(UPLOAD_PATH_SUFFIXES)


def _check_body_size(scope: Scope, byte_count: int) -> None:
    if byte_count <= JSON_MAX_BYTES:
        return
    if not _is_upload(scope):
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"body exceeds {JSON_MAX_BYTES} bytes")
    if byte_count > UPLOAD_MAX_BYTES + JSON_MAX_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {UPLOAD_MAX_BYTES} bytes")
