"""Writes files to storage under random keys.

Files are written before their row, so a failure leaves at most a file without a row.
"""

import re
import secrets
from collections.abc import Iterable
from io import BytesIO
from typing import BinaryIO

import structlog
from fastapi import UploadFile

from kiem.errors import ApiError, ErrorCode
from kiem.gateways.storage import StorageError, StorageGateway
from kiem.http.body_limit import UPLOAD_MAX_BYTES
from kiem.models.media import ScanImage
from kiem.services.media.image_processing import ProcessedImage
from kiem.services.media.threads import run_storage_call

KEY_PATTERN = re.compile(r"[0-9a-f]{32}\.(jpg|png|pdf)")

logger = structlog.get_logger()


def check_upload_size(upload: UploadFile) -> None:
    """Enforce the exact limit; the limit on the request body includes the form's other parts."""
    if (upload.size or 0) > UPLOAD_MAX_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {UPLOAD_MAX_BYTES} bytes")


async def store_file(storage: StorageGateway, content: BinaryIO, extension: str) -> str:
    """Return the new key under which `content` is stored."""
    key = f"{secrets.token_hex(16)}{extension}"
    content.seek(0)
    await run_storage_call(storage.put_object, key, content)
    return key


async def store_image(
    storage: StorageGateway, original: BinaryIO, processed: ProcessedImage, **columns: object
) -> ScanImage:
    """Store the image's three variants, and return their unsaved row with `columns` set."""
    return ScanImage(
        original_key=await store_file(storage, original, processed.original_extension),
        storage_key=await store_file(storage, BytesIO(processed.content), ".jpg"),
        thumbnail_key=await store_file(storage, BytesIO(processed.thumbnail), ".jpg"),
        width=processed.width,
        height=processed.height,
        bytes=len(processed.content),
        **columns,
    )


async def delete_files(storage: StorageGateway, keys: Iterable[str]) -> None:
    """Delete files that have no row. During a storage outage they are left to the clean-up."""
    try:
        for key in keys:
            await run_storage_call(storage.delete_object, key)
    except StorageError:
        logger.warning("files_left_for_orphan_cleanup")
