from datetime import timedelta
from uuid import uuid4

import pytest

from kiem.clock import get_now


@pytest.fixture
def search(staff_api, scenario):
    async def search_dossiers(**params):
        return (await staff_api.get(f"{scenario.practice_url}/dossiers", params=params)).json()

    return search_dossiers


@pytest.fixture
async def elif_id(staff_api, scenario, dossier_body):
    body = dossier_body | {"familyName": "van ’t Yılmaz-Müller", "phone": "0612345678"}
    return (await staff_api.post(f"{scenario.practice_url}/dossiers", json=body)).json()["id"]


def get_ids(page):
    return [item["id"] for item in page["items"]]


@pytest.mark.parametrize(
    "text",
    [
        "ELIF",
        "yilmaz",
        "Muller",
        "van 't",
        "Yılmaz, Elif",
        "elif@example",
        "06-1234 5678",
        "+31 6 12345678",
        "+31 (0)6 12345678",
        "0031612345678",
    ],
)
async def test_search_finds_a_client_as_typed(search, elif_id, text):
    assert get_ids(await search(search=text)) == [elif_id]


@pytest.mark.parametrize("text", ["%", "_", "' OR 1=1 --"])
async def test_search_text_is_not_a_pattern(search, elif_id, text):
    assert get_ids(await search(search=text)) == []


async def test_search_stays_within_the_practice(search, factory, scenario):
    await factory.create_dossier(await factory.create_practice())

    assert get_ids(await search(search="sanne")) == [str(scenario.dossier.id)]


async def test_pages_cover_each_dossier_once(search, factory, scenario):
    for _ in range(4):
        await factory.create_dossier(scenario.practice)

    pages = [await search(page=number, pageSize=2) for number in (1, 2, 3)]

    assert len({dossier_id for page in pages for dossier_id in get_ids(page)}) == 5
    assert pages[0]["total"] == 5


async def test_sorts_by_name_descending(search, scenario, elif_id):
    assert get_ids(await search(sort="name", order="desc")) == [str(scenario.dossier.id), elif_id]


async def test_archived_filter_lists_only_archived_dossiers(search, factory, scenario):
    archived = await factory.create_dossier(scenario.practice, archived_at=get_now())

    assert get_ids(await search(filter="archived")) == [str(archived.id)]


async def test_invite_open_filter_lists_only_unaccepted_invites(search, factory, scenario):
    invited = await factory.create_dossier(scenario.practice)
    await factory.create_invitation(invited)
    await factory.create_dossier(scenario.practice)

    assert get_ids(await search(filter="invite_open")) == [str(invited.id)]


async def test_next_appointment_is_the_first_planned_one_ahead(search, factory, scenario):
    for day_offset, status, appointment_type in [
        (-1, "planned", "intake"),
        (1, "cancelled", "intake"),
        (2, "planned", "scan"),
        (3, "planned", "checkup"),
    ]:
        starts_at = get_now() + timedelta(days=day_offset)
        await factory.create_appointment(
            scenario.dossier, starts_at=starts_at, status=status, type=appointment_type
        )

    page = await search()

    assert page["items"][0]["nextAppointment"]["type"] == "scan"


@pytest.mark.parametrize("contact", [{"email": "ELIF@example.org"}, {"phone": "06 12345678"}])
async def test_duplicate_contact_is_found(staff_api, scenario, elif_id, contact):
    url = f"{scenario.practice_url}/dossiers/search-duplicates"

    response = await staff_api.post(url, json=contact)

    assert [item["id"] for item in response.json()] == [elif_id]


async def test_duplicate_contact_is_allowed(staff_api, scenario, elif_id, dossier_body):
    body = dossier_body | {"id": str(uuid4())}

    response = await staff_api.post(f"{scenario.practice_url}/dossiers", json=body)

    assert response.status_code == 201
