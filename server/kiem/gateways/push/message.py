from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

# The only data that a push carries: the app answers it with a sync.
SYNC_EVENT = {"type": "sync"}
PUSH_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Push:
    recipient: str
    platform: Literal["ios", "android"]
    title: str
    text: str
    expires_at: datetime


class PushGateway(Protocol):
    async def send_push(self, push: Push) -> None:
        """Raises TemporaryDeliveryError, PermanentDeliveryError or UnregisteredDeviceError."""
