from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.inbox import FileInbox, InboxMessage, MemoryInbox
from dev.inbox_routes import create_inbox_router


def test_file_inbox_shows_what_another_instance_wrote_newest_first(tmp_path):
    reader, writer = FileInbox(tmp_path / "inbox.jsonl"), FileInbox(tmp_path / "inbox.jsonl")

    for recipient, text in [("+31611", "one\nline"), ("+31622", "other"), ("+31611", "two")]:
        writer.add_message(InboxMessage(channel="sms", recipient=recipient, text=text))

    assert [message.text for message in reader.find_messages("+31611")] == ["two", "one\nline"]


async def test_inbox_page_shows_markup_as_text():
    inbox = MemoryInbox()
    inbox.add_message(InboxMessage(channel="sms", recipient="+31611", text="<b>Eik</b>"))
    app = FastAPI()
    app.include_router(create_inbox_router(inbox))

    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        response = await client.get("/dev/inbox")

    assert "&lt;b&gt;Eik&lt;/b&gt;" in response.text
    assert "<b>" not in response.text
