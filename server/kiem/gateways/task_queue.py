import threading
from collections.abc import Callable, Mapping
from concurrent.futures import Future, ThreadPoolExecutor
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

DELIVERY_TASK_NAME = "deliver_messages"
REDIS_TIMEOUTS_SECONDS = {"socket_connect_timeout": 2, "socket_timeout": 2}

logger = structlog.get_logger()


class TaskQueue(Protocol):
    def trigger_delivery(self) -> None:
        """Asks a worker to deliver the outbox. Does not block and does not raise."""


class CeleryTaskQueue:
    """Publishes on a background thread, so that a broker outage delays no request.

    When the broker is unreachable, that thread calls `deliver_without_broker`.
    """

    def __init__(
        self,
        broker_url: str,
        timeouts: Mapping[str, int] = REDIS_TIMEOUTS_SECONDS,
        *,
        deliver_without_broker: Callable[[], None] | None = None,
    ) -> None:
        self._deliver_without_broker = deliver_without_broker
        self._celery = Celery(broker=broker_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {"max_retries": 0, **timeouts}
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-queue")
        self._is_publish_queued = threading.Event()

    def trigger_delivery(self) -> None:
        # One task delivers every due row, so triggers that wait for the thread are merged.
        if not self._is_publish_queued.is_set():
            self._is_publish_queued.set()
            self._executor.submit(self._publish_delivery_task).add_done_callback(_log_failure)

    def _publish_delivery_task(self) -> None:
        self._is_publish_queued.clear()
        try:
            self._celery.send_task(DELIVERY_TASK_NAME, retry=False, ignore_result=True)
        except OperationalError:
            logger.warning("delivery_trigger_failed")
            if self._deliver_without_broker:
                self._deliver_without_broker()


def _log_failure(future: Future[None]) -> None:
    if error := future.exception():
        logger.error("task_failed", task=DELIVERY_TASK_NAME, error_type=type(error).__name__)
