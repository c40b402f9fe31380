"""Replaces Celery's log with the API's JSON lines, which hold no personal data."""

import logging

import structlog
from celery import signals

logger = structlog.get_logger()


class _ForwardingHandler(logging.Handler):
    def emit(self, record: logging.LogRecord) -> None:
        logger.log(record.levelno, record.getMessage(), source=record.name)


def configure_worker_logging() -> None:
    # Celery's own failure log quotes the exception's message, which can name a recipient.
    logging.getLogger("celery.app.trace").disabled = True
    signals.task_failure.connect(_log_task_failure)
    signals.setup_logging.connect(_forward_library_warnings)


def _log_task_failure(sender: object, **_: object) -> None:
    logger.exception("task_failed", task=getattr(sender, "name", None))


def _forward_library_warnings(**_: object) -> None:
    # Not INFO: at that level httpx logs each URL, and an APNs URL holds the device token.
    logging.basicConfig(level=logging.WARNING, handlers=[_ForwardingHandler()], force=True)
