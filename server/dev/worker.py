"""The worker and the schedule of `npm run dev`, with PostgreSQL as the broker."""

from threading import Thread

from celery.beat import Service

from dev.environment import DevelopmentEnvironment
from kiem.logs import configure_logging
from kiem.tasks.app import create_celery_app


def run_worker() -> None:
    configure_logging()
    environment = DevelopmentEnvironment()
    app = create_celery_app(environment.broker_url, environment.create_resources)
    # Without `scheduler_cls`, Service ignores the setting and writes a schedule file.
    schedule = Service(app, scheduler_cls=app.conf.beat_scheduler)
    Thread(target=schedule.start, name="schedule", daemon=True).start()
    app.worker_main(["--quiet", "worker", "--pool=solo"])


if __name__ == "__main__":
    run_worker()
