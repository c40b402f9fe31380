from datetime import timedelta

import pytest
from sqlalchemy import select

from kiem.clock import get_now
from kiem.models.user import SessionAudience, UserSession


@pytest.mark.parametrize(
    ("column", "age", "expected_status"),
    [
        ("last_used_at", timedelta(minutes=29), 200),
        ("last_used_at", timedelta(minutes=31), 401),
        ("created_at", timedelta(hours=11), 200),
        ("created_at", timedelta(hours=12, minutes=1), 401),
    ],
)
async def test_console_session_times_out(api, factory, scenario, column, age, expected_status):
    headers = await factory.create_headers(
        scenario.midwife.user_id, SessionAudience.CONSOLE, **{column: get_now() - age}
    )

    assert (await api.get(scenario.practice_url, headers=headers)).status_code == expected_status


async def test_request_restarts_the_idle_timeout(api, factory, scenario):
    staff = await factory.create_staff(scenario.practice)
    start_time = get_now()
    headers = await factory.create_headers(
        staff.user_id, SessionAudience.CONSOLE, last_used_at=start_time - timedelta(minutes=20)
    )

    await api.get(scenario.practice_url, headers=headers)

    [session] = await factory.fetch_all(select(UserSession).filter_by(user_id=staff.user_id))
    assert session.last_used_at >= start_time
