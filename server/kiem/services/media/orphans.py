"""Deletes the files that a failed upload or a storage outage left without a row."""

from datetime import timedelta

from sqlalchemy import select, union_all

from kiem.clock import get_now
from kiem.context import Context
from kiem.models.media import Document, ScanImage
from kiem.services.media.stored_files import KEY_PATTERN
from kiem.services.media.threads import run_storage_call

# A younger file may belong to an upload whose row is not committed yet.
ORPHAN_MIN_AGE = timedelta(days=1)
KEY_COLUMNS = (
    ScanImage.storage_key,
    ScanImage.thumbnail_key,
    ScanImage.original_key,
    Document.storage_key,
)


async def delete_orphaned_files(context: Context) -> int:
    """Return the number of deleted files. Objects that this server did not name are kept."""
    storage = context.gateways.storage
    cutoff = get_now() - ORPHAN_MIN_AGE
    deleted_count = 0
    pages = storage.list_objects()
    while (page := await run_storage_call(lambda: next(pages, None))) is not None:
        keys = {
            stored_object.key
            for stored_object in page
            if stored_object.modified_at < cutoff and KEY_PATTERN.fullmatch(stored_object.key)
        }
        for key in keys - await _fetch_referenced_keys(context, keys):
            await run_storage_call(storage.delete_object, key)
            deleted_count += 1
    return deleted_count


async def _fetch_referenced_keys(context: Context, keys: set[str]) -> set[str]:
    statement = union_all(*(select(column).where(column.in_(keys)) for column in KEY_COLUMNS))
    # Without a transaction, which would stay open while a large bucket is listed.
    async with context.database.autocommit_engine.connect() as connection:
        return set(await connection.scalars(statement))
