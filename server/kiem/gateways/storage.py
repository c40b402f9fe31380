"""Object storage for scan images and documents."""

import mimetypes
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TYPE_CHECKING, BinaryIO, Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

READ_CHUNK_BYTES = 256 * 1024


class StorageError(Exception):
    """The storage server is unreachable, refused the request or lacks the object."""


@dataclass(frozen=True)
class StoredObject:
    key: str
    modified_at: datetime


class StorageGateway(Protocol):
    """A private bucket. The extension of a key determines the object's content type.

    Every method except `create_link` blocks on I/O, so async code calls it in a thread, and raises
    `StorageError` on failure.
    """

    def put_object(self, key: str, content: BinaryIO) -> None: ...

    def get_object_size(self, key: str) -> int: ...

    def stream_object(self, key: str) -> Iterator[bytes]:
        """Yield the object in chunks. Nothing is requested before the first iteration."""

    def delete_object(self, key: str) -> None:
        """Delete the object. A missing object is not an error."""

    def list_objects(self) -> Iterator[list[StoredObject]]:
        """Yield all objects, in pages of at most 1,000."""

    def create_link(self, key: str, *, content_disposition: str, lifetime: timedelta) -> str:
        """Return a signed URL that answers 403 when it is altered or older than `lifetime`."""


class S3Storage:
    """A bucket on any S3-compatible server."""

    def __init__(
        self,
        *,
        endpoint_url: str,
        public_url: str,
        bucket: str,
        region: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        # Explicit credentials keep boto3 from querying an instance metadata address.
        session = boto3.Session(access_key_id, secret_access_key, region_name=region)
        config = Config(
            signature_version="s3v4",
            s3={"addressing_style": "path"},
            connect_timeout=3,
            read_timeout=10,
            retries={"mode": "standard", "total_max_attempts": 2},
            # Not every S3-compatible server implements the optional checksum trailers.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        )
        self._bucket = bucket
        self._client: S3Client = session.client("s3", endpoint_url=endpoint_url, config=config)
        # The host is part of the signature, so links are signed for the address that users reach.
        self._link_client: S3Client = session.client("s3", endpoint_url=public_url, config=config)

    def put_object(self, key: str, content: BinaryIO) -> None:
        content_type = mimetypes.guess_type(key)[0] or "application/octet-stream"
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def get_object_size(self, key: str) -> int:
        with _translate_errors():
            return self._client.head_object(Bucket=self._bucket, Key=key)["ContentLength"]

    def stream_object(self, key: str) -> Iterator[bytes]:
        with _translate_errors():
            response = self._client.get_object(Bucket=self._bucket, Key=key)
            with closing(response["Body"]) as body:
                yield from body.iter_chunks(READ_CHUNK_BYTES)

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def list_objects(self) -> Iterator[list[StoredObject]]:
        with _translate_errors():
            for page in self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket):
                yield [
                    StoredObject(entry["Key"], entry["LastModified"])
                    for entry in page.get("Contents", [])
                ]

    def create_link(self, key: str, *, content_disposition: str, lifetime: timedelta) -> str:
        return self._link_client.generate_presigned_url(
            "get_object",
            Params={
                "Bucket": self._bucket,
                "Key": key,
                "ResponseContentDisposition": content_disposition,
                "ResponseCacheControl": "no-store",
            },
            ExpiresIn=int(lifetime.total_seconds()),
        )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(str(error)) from error
