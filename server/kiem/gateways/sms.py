from dataclasses import dataclass
from typing import Protocol

from kiem.gateways.mail import Mail, MailGateway


@dataclass(frozen=True)
class Sms:
    recipient: str
    text: str


class SmsGateway(Protocol):
    async def send_sms(self, sms: Sms) -> None:
        """Raises TemporaryDeliveryError or PermanentDeliveryError."""


class EmailSmsGateway:
    """Sends an SMS as a mail to the operator's e-mail-to-SMS gateway.

    In `address_template`, `{number}` is the E.164 number and `{digits}` is the same without "+".
    """

    def __init__(self, mail_gateway: MailGateway, address_template: str) -> None:
        self._mail_gateway = mail_gateway
        self._address_template = address_template

    async def send_sms(self, sms: Sms) -> None:
        address = self._address_template.format(
            number=sms.recipient, digits=sms.recipient.removeprefix("+")
        )
        await self._mail_gateway.send_mail(Mail(recipient=address, subject="", text=sms.text))
