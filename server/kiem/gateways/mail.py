from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from kiem.gateways.errors import PermanentDeliveryError, TemporaryDeliveryError
from kiem.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    reply_to: str | None = None


class MailGateway(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises TemporaryDeliveryError or PermanentDeliveryError."""


class SmtpMailGateway:
    def __init__(self, settings: ProductionSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                _build_mime_message(mail, sender=settings.mail_from),
                recipients=[mail.recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise _classify_reply(error.recipients[0].code) from error
        except aiosmtplib.SMTPDataError as error:
            raise _classify_reply(error.code) from error
        except aiosmtplib.SMTPNotSupported as error:
            raise PermanentDeliveryError(f"SMTP extension missing: {error.message}") from error
        # A refused login or sender is a configuration error: the mail waits for its correction.
        except (aiosmtplib.SMTPException, OSError) as error:
            raise TemporaryDeliveryError(f"SMTP {type(error).__name__}") from error


def _build_mime_message(mail: Mail, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # The email package decodes an RFC 2047 word ("=?…?="), and writes out a line break in it.
    message["Subject"] = " ".join(mail.subject.replace("=?", "= ?").split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.text, cte="quoted-printable")
    if mail.html:
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
    return message


def _classify_reply(reply_code: int) -> Exception:
    reason = f"SMTP reply {reply_code}"
    if reply_code >= FIRST_PERMANENT_REPLY_CODE:
        return PermanentDeliveryError(reason)
    return TemporaryDeliveryError(reason)
