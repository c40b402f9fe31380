import socket
import time

from kombu import Connection

from kiem.gateways.task_queue import DELIVERY_TASK_NAME, CeleryTaskQueue


def test_trigger_publishes_the_delivery_task():
    with Connection("memory://") as connection, connection.SimpleQueue("celery") as queue:
        CeleryTaskQueue("memory://").trigger_delivery()

        assert queue.get(timeout=10).headers["task"] == DELIVERY_TASK_NAME


def test_trigger_does_not_wait_for_a_broker_that_never_answers():
    with socket.create_server(("127.0.0.1", 0)) as silent_broker:
        task_queue = CeleryTaskQueue(f"redis://127.0.0.1:{silent_broker.getsockname()[1]}")
        start_time = time.monotonic()

        for _ in range(100):
            task_queue.trigger_delivery()

        assert time.monotonic() - start_time < 1
