from starlette.types import ASGIApp, Message, Receive, Scope, Send

# These paths hold no personal data, and their file names change with their content.
IMMUTABLE_PATH_PREFIX = "/console/assets/"


def _build_content_security_policy(media_origin: str) -> str:
    return "; ".join(
        [
            "default-src 'none'",
            "script-src 'self'",
            "style-src 'self'",
            "font-src 'self'",
            "connect-src 'self'",
            f"img-src 'self' blob: {media_origin}",
            f"frame-src {media_origin}",
            "base-uri 'none'",
            "form-action 'self'",
            "frame-ancestors 'none'",
        ]
    )


class SecurityHeadersMiddleware:
    """Adds each header that the response does not set itself."""

    def __init__(self, app: ASGIApp, media_origin: str) -> None:
        self.app = app
        self.default_headers = {
            b"cache-control": b"no-store",
            b"content-security-policy": _build_content_security_policy(media_origin).encode(),
            b"strict-transport-security": b"max-age=63072000",
            b"x-content-type-options": b"nosniff",
            b"referrer-policy": b"no-referrer",
            b"cross-origin-opener-policy": b"same-origin",
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = self.default_headers.copy()
                if message["status"] == 200 and scope["path"].startswith(IMMUTABLE_PATH_PREFIX):
                    headers[b"cache-control"] = b"public, max-age=31536000, immutable"
                for name, _ in message["headers"]:
                    headers.pop(name, None)
                message["headers"] = [*message["headers"], *headers.items()]
            await send(message)

        await self.app(scope, receive, send_with_headers)
