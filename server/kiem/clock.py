from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

PRACTICE_TIME_ZONE = ZoneInfo("Europe/Amsterdam")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return datetime.now(PRACTICE_TIME_ZONE).date()


def get_start_of_day(day: date) -> datetime:
    """Return the instant at which `day` starts in the practice's time zone."""
    return datetime.combine(day, time.min, PRACTICE_TIME_ZONE)
