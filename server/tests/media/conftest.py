import pytest
from sqlalchemy import select

from kiem.gateways.storage import StorageError
from kiem.models.audit import AuditEvent
from tests.media.staff_client import StaffClient


@pytest.fixture
def staff(api, scenario):
    return StaffClient(api, scenario)


@pytest.fixture
def get_as_client(api, scenario):
    async def send_get_request(path, **params):
        return await api.get(path, params=params, headers=scenario.client_headers)

    return send_get_request


@pytest.fixture
def sync_list(get_as_client, scenario):
    async def fetch_list(list_name, **params):
        response = await get_as_client(f"/dossiers/{scenario.dossier.id}/{list_name}", **params)
        return response.raise_for_status().json()

    return fetch_list


@pytest.fixture
def fetch_events(factory, scenario):
    """Return the dossier's audit events whose columns have the given values, oldest first."""

    async def select_events(**values):
        statement = select(AuditEvent).filter_by(dossier_id=scenario.dossier.id, **values)
        return await factory.fetch_all(statement.order_by(AuditEvent.occurred_at))

    return select_events


@pytest.fixture
def disable_storage_method(monkeypatch, storage):
    def raise_storage_error(*_):
        raise StorageError("connection refused")

    return lambda method_name: monkeypatch.setattr(storage, method_name, raise_storage_error)
