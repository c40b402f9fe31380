"""The access log as CSV that a Dutch spreadsheet opens: UTF-8 with a BOM, and semicolons."""

import csv
import io
from collections.abc import AsyncIterator, Iterable
from datetime import datetime

from kiem.clock import PRACTICE_TIME_ZONE
from kiem.database import Database
from kiem.models.practice import Staff
from kiem.schemas.access_log import AuditEntry, AuditFilter
from kiem.services.access_log.staff_log import fetch_audit_page

BATCH_SIZE = 1000
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def _format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.astimezone(PRACTICE_TIME_ZONE).isoformat(timespec="seconds")
    text = "" if value is None else str(value)
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _format_rows(rows: Iterable[Iterable[object]]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";", quoting=csv.QUOTE_ALL)
    writer.writerows(map(_format_cell, row) for row in rows)
    return output.getvalue()


async def stream_audit_csv(
    database: Database, staff: Staff, audit_filter: AuditFilter
) -> AsyncIterator[str]:
    """Each batch takes its own connection, so that a slow download holds none."""
    yield BYTE_ORDER_MARK + _format_rows([AuditEntry.model_fields])
    cursor = None
    while True:
        async with database.create_session() as db:
            page = await fetch_audit_page(db, staff, audit_filter, cursor, BATCH_SIZE)
        yield _format_rows(entry.model_dump().values() for entry in page.items)
        cursor = page.next_cursor
        if cursor is None:
            return
