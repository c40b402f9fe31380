import csv
import io
from datetime import timedelta

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from kiem.clock import get_now, get_today
from kiem.models.audit import AuditEvent


@pytest.fixture
def list_events(factory, scenario):
    async def list_dossier_events():
        statement = select(AuditEvent).where(AuditEvent.dossier_id == scenario.dossier.id)
        return await factory.fetch_all(statement.order_by(AuditEvent.occurred_at))

    return list_dossier_events


@pytest.fixture
def create_event(factory, scenario):
    async def save_event(**values):
        defaults = {
            "action": "read",
            "outcome": "success",
            "actor_id": scenario.midwife.user_id,
            "actor_name": scenario.midwife.name,
            "actor_role": "midwife",
            "practice_id": scenario.practice.id,
            "dossier_id": scenario.dossier.id,
            "object_type": "dossier",
        }
        return await factory.save(AuditEvent(**defaults | values))

    return save_event


@pytest.fixture
async def get_admin_log(api, factory, scenario):
    headers = await factory.create_admin_headers(scenario.practice)

    async def fetch_admin_log(path="", **params):
        url = f"{scenario.practice_url}/access-log{path}"
        return await api.get(url, params=params, headers=headers)

    return fetch_admin_log


@pytest.fixture
def get_client_log(api, scenario):
    async def fetch_client_log(**params):
        url = f"/dossiers/{scenario.dossier.id}/access-log"
        return (await api.get(url, params=params, headers=scenario.client_headers)).json()

    return fetch_client_log


async def test_staff_read_is_logged_with_actor_and_address(staff_api, scenario, list_events):
    await staff_api.get(scenario.dossier_url)

    [event] = await list_events()
    assert (event.action, event.actor_name, event.actor_role, event.network_address) == (
        "read",
        "Fenna Bakker",
        "midwife",
        "127.0.0.1",
    )


async def test_status_change_is_logged(staff_api, scenario, factory, list_events):
    appointment = await factory.create_appointment(scenario.dossier)

    await staff_api.put(
        f"{scenario.dossier_url}/appointments/{appointment.id}/status",
        json={"version": 1, "status": "no_show"},
    )

    [event] = await list_events()
    assert (event.action, event.detail) == ("change_status", "no_show")


async def test_repeated_client_reads_are_logged_once(sync_appointments, list_events):
    await sync_appointments()
    await sync_appointments()

    assert len(await list_events()) == 1


async def test_client_read_is_logged_again_after_an_hour(
    sync_appointments, list_events, create_event, scenario
):
    await create_event(
        actor_id=scenario.client.id,
        actor_role="client",
        object_type="appointment",
        occurred_at=get_now() - timedelta(minutes=61),
    )

    await sync_appointments()

    assert len(await list_events()) == 2


async def test_denied_attempt_is_logged_at_the_dossiers_practice(
    api, factory, scenario, list_events
):
    outsider = await factory.create_staff(await factory.create_practice())
    url = f"/staff/practices/{outsider.practice_id}/dossiers/{scenario.dossier.id}"

    await api.get(url, headers=await factory.create_staff_headers(outsider))

    [event] = await list_events()
    assert (event.outcome, event.practice_id) == ("denied", scenario.practice.id)


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET detail = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
async def test_database_refuses_to_change_events(database, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with database.engine.begin() as connection:
            await connection.execute(text(statement))


async def test_reading_the_log_is_logged(get_admin_log):
    [entry] = (await get_admin_log()).json()["items"]

    assert (entry["action"], entry["objectType"]) == ("read", "access_log")


async def test_pages_cover_events_of_one_instant_once(get_admin_log, create_event, scenario):
    occurred_at = get_now()
    expected_ids = [str((await create_event(occurred_at=occurred_at)).id) for _ in range(60)]
    actor_id = scenario.midwife.user_id

    first = (await get_admin_log(actorId=actor_id)).json()
    second = (await get_admin_log(actorId=actor_id, cursor=first["nextCursor"])).json()

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(expected_ids)
    assert second["nextCursor"] is None


async def test_period_filter_includes_its_last_day(get_admin_log, create_event):
    await create_event(occurred_at=get_now() - timedelta(days=9))
    event = await create_event(occurred_at=get_now() - timedelta(days=3))
    day = get_today() - timedelta(days=3)

    response = await get_admin_log(**{"from": day, "to": day})

    assert [item["id"] for item in response.json()["items"]] == [str(event.id)]


async def test_actors_are_the_staff_in_the_log(get_admin_log, create_event, scenario):
    await create_event()
    await create_event()
    await create_event(actor_id=scenario.practice.id, actor_name="Former colleague")
    await create_event(actor_id=scenario.client.id, actor_name="client", actor_role="client")

    response = await get_admin_log("/actors")

    assert [actor["name"] for actor in response.json()] == ["Fenna Bakker", "Former colleague"]


@pytest.mark.parametrize("name", ["=1+1", "+31", "-2", "@SUM(A1)"])
async def test_csv_keeps_a_formula_as_text(get_admin_log, create_event, scenario, name):
    await create_event(actor_name=name)

    response = await get_admin_log("/export", actorId=scenario.midwife.user_id)

    [row] = csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=";")
    assert row["actor_name"] == f"'{name}"


async def test_client_sees_one_view_a_day_without_its_items(get_client_log, create_event):
    await create_event(action="create", object_type="scan_study")
    await create_event(action="read", object_type="document")

    assert (await get_client_log())["items"] == [
        {
            "date": str(get_today()),
            "actorName": "Fenna Bakker",
            "actorRole": "midwife",
            "action": "viewed",
        }
    ]


async def test_client_log_continues_on_a_second_page(get_client_log, create_event):
    for day_count in range(32):
        await create_event(occurred_at=get_now() - timedelta(days=day_count))

    first = await get_client_log()
    second = await get_client_log(cursor=first["nextCursor"])

    assert (len(first["items"]), len(second["items"])) == (30, 2)
