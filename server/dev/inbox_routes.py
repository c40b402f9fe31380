from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from dev.inbox import Inbox, InboxMessage
from kiem.clock import PRACTICE_TIME_ZONE

PAGE_MESSAGE_COUNT = 50
# A mail's frame inherits this policy, and mail needs inline styles.
PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src *"


def create_inbox_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev/inbox", include_in_schema=False)
    templates = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)

    @router.get("")
    def show_inbox_page(recipient: str = "") -> HTMLResponse:
        html = templates.get_template("inbox.html").render(
            messages=inbox.find_messages(recipient.strip() or None)[:PAGE_MESSAGE_COUNT],
            recipient=recipient,
            time_zone=PRACTICE_TIME_ZONE,
        )
        return HTMLResponse(html, headers={"Content-Security-Policy": PAGE_POLICY})

    @router.get("/messages")
    def list_inbox_messages(recipient: str = "") -> list[InboxMessage]:
        return inbox.find_messages(recipient or None)

    return router
