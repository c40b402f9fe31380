"""Stand-ins that put mail, SMS and pushes in an inbox."""

from dataclasses import dataclass

from dev.inbox import Inbox, InboxMessage
from kiem.gateways.errors import PermanentDeliveryError
from kiem.gateways.mail import Mail
from kiem.gateways.push import Push
from kiem.gateways.sms import Sms

REFUSED_RECIPIENT_PREFIX = "bounce"


@dataclass(frozen=True)
class InboxMailGateway:
    inbox: Inbox

    async def send_mail(self, mail: Mail) -> None:
        if mail.recipient.startswith(REFUSED_RECIPIENT_PREFIX):
            raise PermanentDeliveryError(f"recipient starts with {REFUSED_RECIPIENT_PREFIX!r}")
        self.inbox.add_message(
            InboxMessage(
                channel="email",
                recipient=mail.recipient,
                subject=mail.subject,
                text=mail.text,
                html=mail.html,
            )
        )


@dataclass(frozen=True)
class InboxSmsGateway:
    inbox: Inbox

    async def send_sms(self, sms: Sms) -> None:
        self.inbox.add_message(InboxMessage(channel="sms", recipient=sms.recipient, text=sms.text))


@dataclass(frozen=True)
class InboxPushGateway:
    inbox: Inbox

    async def send_push(self, push: Push) -> None:
        self.inbox.add_message(
            InboxMessage(
                channel="push", recipient=push.recipient, subject=push.title, text=push.text
            )
        )
