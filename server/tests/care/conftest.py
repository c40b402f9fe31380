from uuid import uuid4

import pytest
from sqlalchemy import select

from kiem.models.user import DeviceToken, UserSession


@pytest.fixture
async def staff_api(api, scenario):
    """The API as the scenario's midwife. A request with its own headers overrides this."""
    api.headers.update(scenario.staff_headers)
    return api


@pytest.fixture
def dossier_body():
    return {
        "id": str(uuid4()),
        "givenName": "Elif",
        "familyName": "Yılmaz",
        "email": "elif@example.org",
        "language": "tr",
        "startDate": "2024-10-25",
    }


@pytest.fixture
def appointment_body():
    return {
        "id": str(uuid4()),
        "startsAt": "2099-01-14T10:30:00+01:00",
        "durationMin": 20,
        "type": "checkup",
        "shared": True,
    }


@pytest.fixture
def edit_dossier(staff_api, scenario):
    """Save the dossier's form with some fields changed."""

    async def put_dossier(url=scenario.dossier_url, **changes):
        current = (await staff_api.get(url)).json()
        return await staff_api.put(url, json=current | changes)

    return put_dossier


@pytest.fixture
def sync_appointments(api, scenario):
    async def get_appointments(since=None):
        return await api.get(
            f"/dossiers/{scenario.dossier.id}/appointments",
            params={"since": since} if since else {},
            headers=scenario.client_headers,
        )

    return get_appointments


@pytest.fixture
def get_client_dossiers(api, scenario):
    async def fetch_dossiers():
        return (await api.get("/dossiers", headers=scenario.client_headers)).json()

    return fetch_dossiers


@pytest.fixture
async def device(factory, scenario):
    [session] = await factory.fetch_all(
        select(UserSession).where(UserSession.user_id == scenario.client.id)
    )
    return await factory.save(
        DeviceToken(user_id=session.user_id, session_id=session.id, token="device", platform="ios")
    )
