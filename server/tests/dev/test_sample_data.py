from collections import Counter
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from dev.sample_data import SAMPLE_INVITE_CODES, SAMPLE_PASSWORD, seed_sample_data
from dev.sample_data.agenda import Agenda
from dev.sample_data.clients import LINDE_CLIENTS
from dev.sample_data.seeding import create_dossier
from kiem.clock import PRACTICE_TIME_ZONE
from kiem.context import open_context
from kiem.models.dossier import Dossier
from kiem.models.practice import Practice
from kiem.schemas.dossiers import InviteState
from kiem.services.dossiers.invite_state import INVITE_STATE

MONDAY = datetime(2027, 3, 22, 12, tzinfo=PRACTICE_TIME_ZONE)


@pytest.fixture
async def sample_data(resources):
    async with open_context(resources) as context:
        await seed_sample_data(context)


async def sign_in(api, email):
    response = await api.post("/auth/login", json={"email": email, "password": SAMPLE_PASSWORD})
    return {"Authorization": f"Bearer {response.json()['accessToken']}"}


@pytest.mark.usefixtures("sample_data")
async def test_documented_clients_have_their_dossiers(api):
    dossier_counts = {}
    for name in ("sanne", "elif", "lotte", "eva"):
        response = await api.get("/dossiers", headers=await sign_in(api, f"{name}@example.org"))
        dossier_counts[name] = len(response.json())

    assert dossier_counts == {"sanne": 1, "elif": 2, "lotte": 0, "eva": 1}


@pytest.mark.usefixtures("sample_data")
async def test_client_can_download_her_scans_and_pregnancy_card(api):
    api.headers.update(await sign_in(api, "sanne@example.org"))
    [dossier] = (await api.get("/dossiers")).json()
    studies = (await api.get(f"/dossiers/{dossier['id']}/scans")).json()["items"]
    documents = (await api.get(f"/dossiers/{dossier['id']}/documents")).json()["items"]
    [card] = [document for document in documents if document["kind"] == "pregnancy_card"]

    for file in (studies[0]["images"][0], card):
        link = (await api.get(f"/media/{file['storageKey']}/url")).json()
        assert len((await api.get(link["url"])).content) == file["bytes"]


@pytest.mark.usefixtures("sample_data")
async def test_documented_invite_codes_have_their_states(api):
    status_codes = {
        state: (await api.post("/invites/preview", json={"code": code})).status_code
        for code, state in SAMPLE_INVITE_CODES.items()
    }

    assert status_codes == {"pending": 200, "expired": 410}


@pytest.mark.usefixtures("sample_data")
async def test_every_invite_state_occurs(factory):
    states = await factory.fetch_all(select(INVITE_STATE).select_from(Dossier))

    assert set(states) == set(InviteState)


@pytest.mark.parametrize("weekday", range(7))
def test_agenda_is_filled_today_and_on_every_workday_of_the_week(weekday):
    now = MONDAY + timedelta(weekday)
    practice, random = Practice(id=uuid4()), Random(0)

    with time_machine.travel(now):
        agenda = Agenda(random)
        start_times = [
            planned.appointment.starts_at
            for client in LINDE_CLIENTS
            for planned in agenda.plan_visits(
                client, create_dossier(practice, client, None, random)
            )
        ]

    counts_by_day = Counter(start_time.date() for start_time in start_times)
    days = [now, *(MONDAY + timedelta(index) for index in range(5))]
    assert min(counts_by_day[day.date()] for day in days) >= 4
    assert len(set(start_times)) == len(start_times)
