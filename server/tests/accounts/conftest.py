from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from kiem.models.practice import StaffRole
from kiem.services.accounts.passwords import hash_password
from tests.accounts.steps import EMAIL, PASSWORD, Mailbox
from tests.conftest import BASE_URL


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_password(PASSWORD)


@pytest.fixture
async def user(factory, password_hash):
    return await factory.create_user(email=EMAIL, password_hash=password_hash)


@pytest.fixture
async def headers(factory, user):
    return await factory.create_headers(user.id)


@pytest.fixture
async def practice(factory):
    return await factory.create_practice()


@pytest.fixture
async def admin(factory, practice, user):
    """Makes `user` the only admin of `practice`."""
    return await factory.create_staff(practice, user, name="Marit Visser", role=StaffRole.ADMIN)


@pytest.fixture
def mailbox(inbox, deliver_messages):
    return Mailbox(inbox, deliver_messages)


@pytest.fixture
def second_factor(settings):
    settings.second_factor_enabled = True


@pytest.fixture
async def create_api_client(app):
    """Creates a client whose requests come from the given network address."""
    async with AsyncExitStack() as stack:

        def build_api_client(network_address):
            transport = ASGITransport(app, client=(network_address, 1))
            client = AsyncClient(transport=transport, base_url=BASE_URL)
            stack.push_async_callback(client.aclose)
            return client

        yield build_api_client
