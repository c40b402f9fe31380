"""Requests and assertions that several account tests share."""

import re

from sqlalchemy import select

from kiem.models.audit import AuditEvent

EMAIL = "sanne@example.org"
PHONE = "+31612345678"
PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long passphrase"
WRONG_PASSWORD = "not the right password"


async def post_login(api, email=EMAIL, password=PASSWORD, **fields):
    return await api.post("/auth/login", json={"email": email, "password": password, **fields})


async def sign_in(api, **fields):
    response = await post_login(api, **fields)
    assert response.status_code == 200
    return response.json()


async def post_refresh(api, tokens):
    return await api.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def post_code(api, challenge, code):
    body = {"challengeToken": challenge["challengeToken"], "code": code}
    return await api.post("/auth/second-factor", json=body)


async def is_signed_in(api, headers):
    return (await api.get("/me", headers=headers)).status_code == 200


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422
    return response.json()["fields"]


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def fetch_audit_events(factory, **columns):
    statement = select(AuditEvent).filter_by(**columns).order_by(AuditEvent.occurred_at)
    return await factory.fetch_all(statement)


class Mailbox:
    """Reads a recipient's mail and SMS, after delivering what is queued."""

    def __init__(self, inbox, deliver_messages):
        self._inbox = inbox
        self._deliver_messages = deliver_messages

    async def read_messages(self, recipient):
        await self._deliver_messages()
        return self._inbox.find_messages(recipient)

    async def read_code(self, recipient):
        return await self._search_newest(recipient, r"\b(\d{6})\b")

    async def read_token(self, recipient):
        return await self._search_newest(recipient, r"#([0-9a-f]{64})")

    async def _search_newest(self, recipient, pattern):
        newest_message, *_ = await self.read_messages(recipient)
        match = re.search(pattern, newest_message.text)
        return match and match[1]
