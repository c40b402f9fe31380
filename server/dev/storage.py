"""A directory that stands in for object storage, with signed and expiring links."""

import hmac
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import BinaryIO
from urllib.parse import urlencode

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from kiem.gateways.storage import READ_CHUNK_BYTES, StorageError, StoredObject

ROUTE_PREFIX = "/dev/storage"
SIGNING_KEY = b"development-storage-signing-key"
PAGE_SIZE = 1000


class DirectoryStorage:
    """Stores objects in `directory`. `public_url` is the origin that serves the storage router."""

    def __init__(self, directory: Path, public_url: str) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory
        self._public_url = public_url.rstrip("/")

    def put_object(self, key: str, content: BinaryIO) -> None:
        with _translate_errors(), (self.directory / key).open("wb") as file:
            shutil.copyfileobj(content, file)

    def get_object_size(self, key: str) -> int:
        with _translate_errors():
            return (self.directory / key).stat().st_size

    def stream_object(self, key: str) -> Iterator[bytes]:
        with _translate_errors(), (self.directory / key).open("rb") as file:
            while chunk := file.read(READ_CHUNK_BYTES):
                yield chunk

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            (self.directory / key).unlink(missing_ok=True)

    def list_objects(self) -> Iterator[list[StoredObject]]:
        with _translate_errors():
            objects = [
                StoredObject(path.name, datetime.fromtimestamp(path.stat().st_mtime, UTC))
                for path in sorted(self.directory.iterdir())
            ]
        for start_index in range(0, len(objects), PAGE_SIZE):
            yield objects[start_index : start_index + PAGE_SIZE]

    def create_link(self, key: str, *, content_disposition: str, lifetime: timedelta) -> str:
        expires = str(int(time.time() + lifetime.total_seconds()))
        query = {
            "disposition": content_disposition,
            "expires": expires,
            "signature": _sign_link(key, content_disposition, expires),
        }
        return f"{self._public_url}{ROUTE_PREFIX}/{key}?{urlencode(query)}"


def create_storage_router(storage: DirectoryStorage) -> APIRouter:
    """Return the router that serves the links of `storage`."""
    router = APIRouter(prefix=ROUTE_PREFIX, include_in_schema=False)

    @router.get("/{key}")
    def get_object(
        key: str, disposition: str = "", expires: str = "", signature: str = ""
    ) -> Response:
        expected_signature = _sign_link(key, disposition, expires)
        is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
        if not is_authentic or int(expires) < time.time():
            return Response(status_code=403)
        path = storage.directory / key
        if not path.is_file():
            return Response(status_code=404)
        # The API's default policy forbids framing, which the console's PDF preview needs.
        policy = "frame-ancestors *"
        headers = {"Content-Disposition": disposition, "Content-Security-Policy": policy}
        return FileResponse(path, headers={**headers, "Cache-Control": "no-store"})

    return router


def _sign_link(key: str, content_disposition: str, expires: str) -> str:
    message = "\n".join([key, content_disposition, expires])
    return hmac.digest(SIGNING_KEY, message.encode(), "sha256").hex()


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageError(str(error)) from error
