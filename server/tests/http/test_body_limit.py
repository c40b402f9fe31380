from httpx import ASGITransport, AsyncClient
from starlette.requests import Request
from starlette.responses import PlainTextResponse

from kiem.http.body_limit import BodyLimitMiddleware


async def serve_page(scope, receive, send):
    # A file response also calls `receive`, to detect a disconnect.
    await Request(scope, receive).body()
    await PlainTextResponse("page")(scope, receive, send)


async def test_get_of_the_console_documents_tab_is_not_an_upload(settings):
    transport = ASGITransport(BodyLimitMiddleware(serve_page, settings))

    async with AsyncClient(transport=transport, base_url="https://kiem.example") as client:
        response = await client.get("/console/practices/1/clients/2/documents")

    assert (response.status_code, response.text) == (200, "page")
