"""Logs one line for each request, and answers for errors that no handler expects."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kiem.http.error_handlers import create_error_response, translate_unexpected_error

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            logger.exception("request_failed")
            # After the status line, returning makes the server abort the incomplete response.
            if status_code is None:
                response = create_error_response(translate_unexpected_error(error))
                await response(scope, receive, send_with_request_id)
        # The route's name stands in for the URL, whose path and query can hold personal data.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "name", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
