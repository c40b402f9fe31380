"""Signed links to stored files. Access is checked for every link."""

from datetime import timedelta
from pathlib import PurePosixPath

from kiem.access.media import StoredFile, read_client_file, read_staff_file
from kiem.access.sessions import Caller
from kiem.clock import get_now
from kiem.context import Context
from kiem.models.media import Document
from kiem.models.practice import Staff
from kiem.schemas.media import MediaLink
from kiem.services.media.file_names import build_content_disposition, build_file_name

LINK_LIFETIME = timedelta(minutes=10)


async def create_client_link(context: Context, caller: Caller, key: str) -> MediaLink:
    file = await read_client_file(context, caller, key)
    return _sign_link(context, key, _get_shared_title(file), download=False)


async def create_staff_link(
    context: Context, staff: Staff, key: str, *, download: bool
) -> MediaLink:
    file = await read_staff_file(context, staff, key)
    title = file.image.file_name if file.image else _get_shared_title(file)
    return _sign_link(context, key, title, download=download)


def _get_shared_title(file: StoredFile) -> str:
    """Return a title without the uploaded file's name, which is for the practice only."""
    return file.item.title if isinstance(file.item, Document) else f"Kiem {file.item.date}"


def _sign_link(context: Context, key: str, title: str, *, download: bool) -> MediaLink:
    file_name = build_file_name(title, PurePosixPath(key).suffix)
    expires_at = get_now().replace(microsecond=0) + LINK_LIFETIME
    url = context.gateways.storage.create_link(
        key,
        content_disposition=build_content_disposition(
            "attachment" if download else "inline", file_name
        ),
        lifetime=LINK_LIFETIME,
    )
    return MediaLink(url=url, expires_at=expires_at)
