import asyncio
import email
import email.policy
import re

from aiosmtpd.controller import Controller

from dev.production_server import find_free_port
from tests.integration.processes import Service
from tests.integration.waiting import TIMEOUT_SECONDS, wait_until


class MailServer(Service):
    def __init__(self):
        self.port = find_free_port()
        self._texts_by_recipient = {}
        # The next mail to each of these is never answered, which keeps its sender mid-delivery.
        self.recipients_to_stall = set()

    def start(self):
        self._controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="smtp", ready_timeout=TIMEOUT_SECONDS
        )
        self._controller.start()

    def stop(self):
        self._controller.stop()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - named by aiosmtpd
        (recipient,) = envelope.rcpt_tos
        if recipient in self.recipients_to_stall:
            self.recipients_to_stall.remove(recipient)
            await asyncio.Future()
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.get_texts(recipient).append(message.get_body("plain").get_content())
        return "250 OK"

    def get_texts(self, recipient):
        return self._texts_by_recipient.setdefault(recipient, [])

    def wait_for_match(self, recipient, pattern):
        """Return the first group of `pattern`, once a mail to `recipient` matches it."""
        return wait_until(lambda: re.search(pattern, "\n".join(self.get_texts(recipient))))[1]
