"""Holds the mail, SMS and pushes that the stand-in gateways receive."""

from datetime import UTC, datetime
from pathlib import Path
from typing import Literal, Protocol

from pydantic import BaseModel, Field


class InboxMessage(BaseModel):
    channel: Literal["email", "sms", "push"]
    recipient: str
    subject: str = ""
    text: str
    html: str | None = None
    received_at: datetime = Field(
        default_factory=lambda: datetime.now(UTC), serialization_alias="receivedAt"
    )


class Inbox(Protocol):
    def add_message(self, message: InboxMessage) -> None: ...

    def find_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        """Return the newest message first; all messages when `recipient` is None."""


class MemoryInbox:
    def __init__(self) -> None:
        self.messages: list[InboxMessage] = []

    def add_message(self, message: InboxMessage) -> None:
        self.messages.append(message)

    def find_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        return _filter_messages(self.messages, recipient)


class FileInbox:
    """One JSON line a message, so that the worker process writes what the API process shows."""

    def __init__(self, path: Path) -> None:
        self._path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()

    def add_message(self, message: InboxMessage) -> None:
        with self._path.open("ab", buffering=0) as file:
            file.write(message.model_dump_json().encode() + b"\n")

    def find_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        *complete_lines, _partial_line = self._path.read_bytes().split(b"\n")
        messages = [InboxMessage.model_validate_json(line) for line in complete_lines]
        return _filter_messages(messages, recipient)


def _filter_messages(messages: list[InboxMessage], recipient: str | None) -> list[InboxMessage]:
    return [
        message
        for message in reversed(messages)
        if recipient is None or message.recipient.casefold() == recipient.casefold()
    ]
