"""JSON log lines without personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def _replace_exception_with_location(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Log an exception's type and stack only: its message can quote an address or a row."""
    error = sys.exception() if event.pop("exc_info", None) else None
    if error is not None:
        event["error_type"] = type(error).__name__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


class LibraryLogHandler(logging.Handler):
    """Forwards the first line of a record's template: its arguments can hold personal data."""

    def emit(self, record: logging.LogRecord) -> None:
        is_template = isinstance(record.msg, str)
        message = record.msg.partition("\n")[0] if is_template else type(record.msg).__name__
        structlog.get_logger().log(
            record.levelno, message, source=record.name, exc_info=bool(record.exc_info)
        )


def forward_library_logs() -> None:
    # Not INFO: at that level httpx logs each URL, and an APNs URL holds the device token.
    logging.basicConfig(level=logging.WARNING, handlers=[LibraryLogHandler()], force=True)
    # Uvicorn's own handler prints each exception's message.
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True


def configure_logging(level: int = logging.INFO) -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            _replace_exception_with_location,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
