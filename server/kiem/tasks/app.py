"""The worker's tasks and their schedule.

Each task is idempotent and periodic, so one that is lost with its worker needs no redelivery.
"""

from collections.abc import Callable

from celery import Celery
from celery.schedules import crontab

from kiem.clock import PRACTICE_TIME_ZONE, get_now
from kiem.context import Context, Resources
from kiem.gateways.task_queue import DELIVERY_TASK_NAME
from kiem.services.accounts.cleanup import delete_expired_rows
from kiem.services.media.orphans import delete_orphaned_files
from kiem.services.messages.delivery import delete_finished_messages, deliver_due_messages
from kiem.services.messages.reminders import queue_reminders
from kiem.tasks.logs import configure_worker_logging
from kiem.tasks.runner import Job, create_job_runner

DELIVERY_INTERVAL_SECONDS = 10


async def queue_current_reminders(context: Context) -> None:
    await queue_reminders(context, get_now())


SCHEDULED_JOBS: dict[str, tuple[Job, crontab | int]] = {
    DELIVERY_TASK_NAME: (deliver_due_messages, DELIVERY_INTERVAL_SECONDS),
    "queue_reminders": (queue_current_reminders, crontab(minute="*/5")),
    "delete_expired_rows": (delete_expired_rows, crontab(minute=7)),
    "delete_finished_messages": (delete_finished_messages, crontab(hour=3, minute=17)),
    "delete_orphaned_files": (delete_orphaned_files, crontab(hour=3, minute=27)),
}


def create_celery_app(broker_url: str, create_resources: Callable[[], Resources]) -> Celery:
    app = Celery("kiem", broker=broker_url)
    app.conf.update(
        timezone=PRACTICE_TIME_ZONE.key,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        broker_connection_max_retries=None,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            name: {"task": name, "schedule": schedule}
            for name, (_, schedule) in SCHEDULED_JOBS.items()
        },
    )

    run_job = create_job_runner(create_resources)

    def register_task(name: str, job: Job) -> None:
        @app.task(name=name, shared=False)
        def run_task() -> None:
            run_job(job)

    for name, (job, _) in SCHEDULED_JOBS.items():
        register_task(name, job)
    configure_worker_logging()
    return app
