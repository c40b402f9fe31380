"""Tests run on a migrated PostgreSQL database, with real commits. It is emptied before each."""

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from dev.gateways import InboxMailGateway, InboxPushGateway, InboxSmsGateway
from dev.inbox import MemoryInbox
from dev.storage import DirectoryStorage, create_storage_router
from dev.task_queue import ManualTaskQueue
from dev.temporary_database import create_temporary_database
from kiem.context import Resources, open_context
from kiem.database import Database
from kiem.gateways import Gateways
from kiem.gateways.rate_limits import MemoryRateLimiter
from kiem.main import create_app
from kiem.models.audit import AuditEvent
from kiem.models.base import Base
from kiem.services.messages.delivery import deliver_due_messages
from kiem.settings import Settings
from tests.factories import Factory

BASE_URL = "https://kiem.example"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def base_settings(database_url):
    return Settings(
        database_url=database_url,
        database_pool_size=5,
        secret_key="test-only-secret-key-0123456789-abcdef",
        public_url=BASE_URL,
        s3_public_url=BASE_URL,
        support_email="support@kiem.example",
        second_factor_enabled=False,
    )


@pytest.fixture
def settings(base_settings):
    """A copy that a test may change, such as `settings.second_factor_enabled = True`."""
    return base_settings.model_copy()


@pytest.fixture(scope="session")
async def database(base_settings):
    database = Database(base_settings)
    yield database
    await database.close()


@pytest.fixture
def inbox():
    return MemoryInbox()


@pytest.fixture(scope="session")
def storage(tmp_path_factory):
    return DirectoryStorage(tmp_path_factory.mktemp("storage"), BASE_URL)


@pytest.fixture
def gateways(inbox, storage):
    return create_test_gateways(inbox, storage)


def create_test_gateways(inbox, storage):
    return Gateways(
        mail=InboxMailGateway(inbox),
        sms=InboxSmsGateway(inbox),
        push=InboxPushGateway(inbox),
        task_queue=ManualTaskQueue(),
        storage=storage,
        rate_limiter=MemoryRateLimiter(),
    )


@pytest.fixture
async def resources(settings, gateways, database):
    async with database.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            # The access log is append-only, so tests select their events by dossier or practice.
            if table is not AuditEvent.__table__:
                await connection.execute(delete(table))
    return Resources(settings, gateways, database)


@pytest.fixture(scope="session")
def shared_app(base_settings, storage):
    """Building the routes is slow, so one app serves all tests, each with its own resources."""
    app = create_app(base_settings, create_test_gateways(MemoryInbox(), storage))
    app.include_router(create_storage_router(storage), include_in_schema=False)
    return app


@pytest.fixture
def app(shared_app, resources):
    shared_app.state.resources = resources
    return shared_app


@pytest.fixture
async def api(app):
    async with AsyncClient(transport=ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
def deliver_messages(resources):
    async def run_delivery():
        async with open_context(resources) as context:
            await deliver_due_messages(context)

    return run_delivery


@pytest.fixture
async def scenario(factory):
    return await factory.create_scenario()
