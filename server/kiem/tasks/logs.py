"""Replaces Celery's log with the API's JSON lines, which hold no personal data."""

import logging

import structlog
from celery import signals

from kiem.logs import forward_library_logs

logger = structlog.get_logger()


def configure_worker_logging() -> None:
    # Celery's own failure log quotes the exception's message, which can name a recipient.
    logging.getLogger("celery.app.trace").disabled = True
    signals.task_failure.connect(_log_task_failure)
    signals.setup_logging.connect(_forward_library_warnings)


def _log_task_failure(sender: object, **_: object) -> None:
    logger.exception("task_failed", task=getattr(sender, "name", None))


def _forward_library_warnings(**_: object) -> None:
    forward_library_logs()
