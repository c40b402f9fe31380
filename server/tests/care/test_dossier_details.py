import asyncio
from datetime import date

import pytest
import time_machine
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from kiem.clock import get_now, get_start_of_day
from kiem.models.dossier import Dossier
from kiem.models.user import SessionAudience


@pytest.fixture
def create_dossier(staff_api, scenario, dossier_body):
    async def post_dossier(**changes):
        return await staff_api.post(
            f"{scenario.practice_url}/dossiers", json=dossier_body | changes
        )

    return post_dossier


@pytest.fixture
def create_dossier_on(create_dossier, staff_api, factory, scenario):
    """Create a dossier with the clock fixed at the start of `today`, with a token of that day."""

    async def post_dossier_on(today, **changes):
        # Session timeouts use PostgreSQL's clock, which time_machine does not change.
        session_times = {"created_at": get_now(), "last_used_at": get_now()}
        with time_machine.travel(get_start_of_day(date.fromisoformat(today)).timestamp()):
            headers = await factory.create_headers(
                scenario.midwife.user_id, SessionAudience.CONSOLE, **session_times
            )
            staff_api.headers.update(headers)
            return await create_dossier(**changes)

    return post_dossier_on


@pytest.mark.parametrize(
    ("start_date", "due_date"),
    [
        ("2024-02-29", "2024-12-05"),
        ("2027-05-25", "2028-02-29"),
        ("2026-03-29", "2027-01-03"),
        ("2026-10-25", "2027-08-01"),
    ],
)
async def test_due_date_defaults_to_280_days_after_start(create_dossier_on, start_date, due_date):
    response = await create_dossier_on(start_date, startDate=start_date)

    assert response.json()["dueDate"] == due_date


async def test_start_date_of_tomorrow_is_refused(create_dossier_on):
    response = await create_dossier_on("2027-05-24", startDate="2027-05-25")

    assert response.json()["fields"] == {"startDate": "out_of_range"}


async def test_edit_refuses_a_start_date_in_the_future(edit_dossier):
    response = await edit_dossier(startDate="2098-01-01", dueDate="2098-10-08")

    assert response.json()["fields"] == {"startDate": "out_of_range"}


@pytest.mark.parametrize("due_date", ["2025-07-02", "2025-08-31"])
async def test_due_date_may_be_adjusted_by_30_days(create_dossier, due_date):
    response = await create_dossier(dueDate=due_date)

    assert response.json()["dueDate"] == due_date


@pytest.mark.parametrize("due_date", ["2025-07-01", "2025-09-01", "2024-10-24"])
async def test_due_date_beyond_30_days_is_refused(create_dossier, due_date):
    response = await create_dossier(dueDate=due_date)

    assert response.json()["fields"] == {"dueDate": "due_date_out_of_range"}


async def test_edit_holds_to_the_due_date_range(edit_dossier):
    response = await edit_dossier(dueDate="2099-01-01")

    assert response.json()["fields"] == {"dueDate": "due_date_out_of_range"}


async def test_database_refuses_a_due_date_out_of_range(factory, scenario):
    with pytest.raises(IntegrityError, match="due_date_range"):
        await factory.update(scenario.dossier, due_date=scenario.dossier.start_date)


@pytest.mark.parametrize(
    ("typed_number", "expected_number"),
    [
        ("06-12345678", "+31612345678"),
        ("+31 6 1234 5678", "+31612345678"),
        ("0031612345678", "+31612345678"),
        ("+31 (0)6 12 34 56 78", "+31612345678"),
        ("+48 512 345 678", "+48512345678"),
    ],
)
async def test_phone_is_accepted_as_typed(create_dossier, typed_number, expected_number):
    response = await create_dossier(phone=typed_number)

    assert response.json()["phone"] == expected_number


async def test_email_is_stored_without_case_or_spaces(create_dossier):
    response = await create_dossier(email="  Elif@Example.ORG ")

    assert response.json()["email"] == "elif@example.org"


@pytest.mark.parametrize(
    "name", ["van ’t Hof", "O'Brien", "Шевченко", "陈", "الإدريسي", "<b>é</b>"]
)
async def test_name_keeps_its_characters(create_dossier, name):
    response = await create_dossier(familyName=name)

    assert response.json()["familyName"] == name


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"email": ""}, {"email": "required"}),
        ({"email": "elif@"}, {"email": "invalid_email"}),
        ({"phone": "06-123"}, {"phone": "invalid_phone"}),
        ({"givenName": "  "}, {"givenName": "required"}),
        ({"givenName": "a\x00b"}, {"givenName": "invalid_characters"}),
        ({"givenName": "a" * 201}, {"givenName": "too_long"}),
        ({"startDate": "9999-12-31"}, {"startDate": "out_of_range"}),
        ({"dateOfBirth": "2099-01-01"}, {"dateOfBirth": "out_of_range"}),
    ],
)
async def test_bad_field_is_named(create_dossier, changes, expected_fields):
    response = await create_dossier(**changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_double_click_creates_one_dossier(create_dossier, factory):
    responses = await asyncio.gather(create_dossier(), create_dossier())

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await factory.fetch_all(select(Dossier).where(Dossier.given_name == "Elif"))) == 1


async def test_retry_with_other_content_is_a_conflict(create_dossier):
    await create_dossier()

    response = await create_dossier(givenName="Zeynep")

    assert response.json()["code"] == "already_created"


async def test_create_with_id_of_another_practice_reveals_nothing(create_dossier, factory):
    other_dossier = await factory.create_dossier(await factory.create_practice())

    response = await create_dossier(id=str(other_dossier.id))

    assert response.status_code == 409
    assert other_dossier.family_name not in response.text


async def test_edit_of_an_outdated_version_is_a_conflict(edit_dossier):
    await edit_dossier(givenName="Sanna")

    response = await edit_dossier(givenName="Susanne", version=1)

    assert response.json()["code"] == "version_conflict"


async def test_new_appointment_does_not_outdate_the_dossier_form(
    staff_api, scenario, appointment_body, edit_dossier
):
    await staff_api.post(f"{scenario.dossier_url}/appointments", json=appointment_body)

    response = await edit_dossier(givenName="Susanne", version=1)

    assert response.json()["givenName"] == "Susanne"


async def test_counts_leave_out_deleted_items(staff_api, scenario, factory):
    await factory.create_appointment(scenario.dossier)
    await factory.create_appointment(scenario.dossier, deleted_at=scenario.dossier.created_at)

    response = await staff_api.get(scenario.dossier_url)

    assert response.json()["counts"] == {"appointments": 1, "scans": 0, "documents": 0}
