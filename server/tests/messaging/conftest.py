from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.context import open_context
from kiem.models.outbox import OutboxMessage
from kiem.models.user import DevicePlatform, DeviceToken, UserSession
from kiem.services.messages.mail import queue_client_invitation
from tests.messaging.live_server import live_url, open_socket

__all__ = ["live_url", "open_socket"]


@pytest.fixture
def run_service(resources):
    """Call a service function in its own committed transaction."""

    async def call_service(function, *arguments, **keywords):
        async with open_context(resources) as context:
            return await function(context, *arguments, **keywords)

    return call_service


@pytest.fixture
def create_device(factory):
    async def save_device(user):
        session = await factory.save(UserSession(user_id=user.id, audience="app"))
        return await factory.save(
            DeviceToken(
                user_id=user.id,
                session_id=session.id,
                token=uuid4().hex,
                platform=DevicePlatform.IOS,
            )
        )

    return save_device


@pytest.fixture
async def device(scenario, create_device):
    return await create_device(scenario.client)


@pytest.fixture
def queue_invitation(factory, scenario, run_service):
    async def create_queued_invitation(language="en", practice_name="De Linde", **values):
        invitation = await factory.create_invitation(scenario.dossier, **values)
        await run_service(
            queue_client_invitation,
            invitation,
            code="7K4MQ2XD",
            practice_name=practice_name,
            language=language,
        )
        return invitation

    return create_queued_invitation


@pytest.fixture
def fetch_outbox(factory):
    return lambda: factory.fetch_all(select(OutboxMessage).order_by(OutboxMessage.queued_at))


@pytest.fixture
def code_expiry():
    return get_now() + timedelta(minutes=10)
