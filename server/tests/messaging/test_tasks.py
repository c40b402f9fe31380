import asyncio

import pytest
from structlog.testing import capture_logs

from kiem.context import Resources
from kiem.database import Database
from kiem.gateways.task_queue import DELIVERY_TASK_NAME
from kiem.tasks.app import SCHEDULED_JOBS, create_celery_app


@pytest.fixture
def run_task(resources):
    """Run a task as a worker does: on its own event loop, with its own connections."""
    settings = resources.settings
    app = create_celery_app(
        "memory://", lambda: Resources(settings, resources.gateways, Database(settings))
    )
    return lambda name: asyncio.to_thread(app.tasks[app.conf.beat_schedule[name]["task"]].apply)


async def test_every_scheduled_task_succeeds_in_one_worker(run_task, scenario):
    states = {name: (await run_task(name)).state for name in SCHEDULED_JOBS}

    assert states == dict.fromkeys(SCHEDULED_JOBS, "SUCCESS")


async def test_delivery_task_sends_queued_mail(run_task, queue_invitation, inbox):
    invitation = await queue_invitation()

    await run_task(DELIVERY_TASK_NAME)

    assert [message.recipient for message in inbox.messages] == [invitation.target]


async def test_failed_task_is_logged_without_the_errors_message(
    run_task, queue_invitation, inbox, monkeypatch, caplog
):
    def refuse_message(message):
        raise ValueError(message.recipient)

    monkeypatch.setattr(inbox, "add_message", refuse_message)
    invitation = await queue_invitation()

    with capture_logs() as events:
        await run_task(DELIVERY_TASK_NAME)

    assert [event["event"] for event in events] == ["task_failed"]
    assert invitation.target not in f"{events}{caplog.text}"
