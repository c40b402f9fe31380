import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.smtp import SMTP

from kiem.gateways.errors import PermanentDeliveryError, TemporaryDeliveryError
from kiem.gateways.mail import Mail, SmtpMailGateway
from kiem.gateways.sms import EmailSmsGateway, Sms
from kiem.settings import ProductionSettings

MAIL = Mail("sanne@example.org", "Welkom", "Tekst")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 - aiosmtpd's hook
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook
        self.envelopes.append(envelope)
        return self.data_reply

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
async def smtp():
    handler = RecordingHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    settings = ProductionSettings.model_construct(
        smtp_host="127.0.0.1",
        smtp_port=server.sockets[0].getsockname()[1],
        smtp_security="none",
        mail_from="Kiem <noreply@kiem.example>",
    )
    async with server:
        yield SimpleNamespace(
            handler=handler, server=server, settings=settings, gateway=SmtpMailGateway(settings)
        )


async def test_mail_arrives_with_text_and_html_in_any_script(smtp):
    await smtp.gateway.send_mail(
        Mail("sanne@example.org", "مرحبًا", "欢迎", "<p>Вітаємо</p>", reply_to="eva@example.org")
    )

    message = smtp.handler.parse_message()
    assert (message["From"], message["To"], message["Subject"], message["Reply-To"]) == (
        "Kiem <noreply@kiem.example>",
        "sanne@example.org",
        "مرحبًا",
        "eva@example.org",
    )
    assert [part.get_content().strip() for part in message.iter_parts()] == [
        "欢迎",
        "<p>Вітаємо</p>",
    ]


@pytest.mark.parametrize(
    "subject", ["Hi\r\nBcc: eva@example.org", "=?utf-8?q?Hi=0D=0ABcc:_eva@example.org?="]
)
async def test_line_break_in_subject_adds_no_header(smtp, subject):
    await smtp.gateway.send_mail(Mail("sanne@example.org", subject, "Tekst"))

    message = smtp.handler.parse_message()
    assert message["Bcc"] is None
    assert "eva@example.org" in message["Subject"]


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("code", "expected_error"), [(550, PermanentDeliveryError), (451, TemporaryDeliveryError)]
)
async def test_refusal_is_classified_without_quoting_the_address(
    smtp, reply_name, code, expected_error
):
    setattr(smtp.handler, reply_name, f"{code} sanne@example.org refused")

    with pytest.raises(expected_error, match=f"^SMTP reply {code}$"):
        await smtp.gateway.send_mail(MAIL)


async def test_stopped_server_is_a_temporary_error(smtp):
    smtp.server.close()

    with pytest.raises(TemporaryDeliveryError):
        await smtp.gateway.send_mail(MAIL)


async def test_mail_waits_when_required_starttls_is_not_offered(smtp):
    smtp.settings.smtp_security = "starttls"

    with pytest.raises(TemporaryDeliveryError):
        await smtp.gateway.send_mail(MAIL)

    assert smtp.handler.envelopes == []


async def test_address_that_the_server_cannot_take_is_a_permanent_error(smtp):
    with pytest.raises(PermanentDeliveryError):
        await smtp.gateway.send_mail(Mail("zoë@example.org", "Welkom", "Tekst"))


@pytest.mark.parametrize(
    ("template", "expected_address"),
    [
        ("{digits}@sms.example", "31612345678@sms.example"),
        ("{number}@sms.example", "+31612345678@sms.example"),
    ],
)
async def test_sms_is_a_plain_mail_to_the_templates_address(smtp, template, expected_address):
    await EmailSmsGateway(smtp.gateway, template).send_sms(Sms("+31612345678", "Je code"))

    assert smtp.handler.envelopes[0].rcpt_tos == [expected_address]
    assert smtp.handler.parse_message().get_content().strip() == "Je code"
