"""One contract for the directory stand-in and a real S3 server."""

import asyncio
import os
import socket
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import boto3
import httpx
import pytest
from fastapi import FastAPI

from dev.storage import DirectoryStorage, create_storage_router
from kiem.gateways.storage import READ_CHUNK_BYTES, S3Storage, StorageError
from kiem.services.media.file_names import build_content_disposition

KEY = "0123456789abcdef.pdf"
CONTENT = b"%PDF-1.7 content"


def create_s3_storage(endpoint_url, **overrides):
    arguments = {
        "endpoint_url": endpoint_url,
        "public_url": endpoint_url,
        "bucket": "kiem",
        "region": "us-east-1",
        "access_key_id": "access-key",
        "secret_access_key": "secret-key",
    }
    return S3Storage(**arguments | overrides)


@pytest.fixture
def directory_backend(tmp_path):
    storage = DirectoryStorage(tmp_path, "http://storage.test")
    app = FastAPI()
    app.include_router(create_storage_router(storage))
    return storage, httpx.ASGITransport(app)


@pytest.fixture(scope="module")
def s3_bucket_storage():
    endpoint_url = os.environ["S3_ENDPOINT_URL"]
    access_key_id = os.environ["S3_ACCESS_KEY_ID"]
    secret_access_key = os.environ["S3_SECRET_ACCESS_KEY"]
    bucket = f"kiem-test-{uuid4().hex}"
    session = boto3.Session(access_key_id, secret_access_key, region_name="us-east-1")
    s3_client = session.client("s3", endpoint_url=endpoint_url)
    s3_client.create_bucket(Bucket=bucket)
    yield create_s3_storage(
        endpoint_url,
        bucket=bucket,
        access_key_id=access_key_id,
        secret_access_key=secret_access_key,
    )
    s3_client.delete_bucket(Bucket=bucket)


@pytest.fixture
def s3_backend(s3_bucket_storage):
    yield s3_bucket_storage, httpx.AsyncHTTPTransport()
    for key in list_keys(s3_bucket_storage):
        s3_bucket_storage.delete_object(key)


@pytest.fixture(params=["directory", pytest.param("s3", marks=pytest.mark.integration)])
def backend(request):
    return request.getfixturevalue(f"{request.param}_backend")


@pytest.fixture
def storage(backend):
    storage, _ = backend
    storage.put_object(KEY, BytesIO(CONTENT))
    return storage


@pytest.fixture
async def link_client(backend):
    _, transport = backend
    async with httpx.AsyncClient(transport=transport) as client:
        yield client


def list_keys(storage):
    return [stored_object.key for page in storage.list_objects() for stored_object in page]


def create_link(storage, content_disposition="inline", lifetime=timedelta(minutes=10)):
    return storage.create_link(KEY, content_disposition=content_disposition, lifetime=lifetime)


def test_large_object_streams_back_in_bounded_chunks(storage):
    content = os.urandom(3 * READ_CHUNK_BYTES + 1)
    storage.put_object("large.jpg", BytesIO(content))

    chunks = list(storage.stream_object("large.jpg"))

    assert b"".join(chunks) == content
    assert max(map(len, chunks)) <= READ_CHUNK_BYTES


def test_object_size_is_its_byte_count(storage):
    assert storage.get_object_size(KEY) == len(CONTENT)


def test_size_of_missing_object_raises(storage):
    with pytest.raises(StorageError):
        storage.get_object_size("missing.pdf")


def test_streaming_missing_object_raises(storage):
    with pytest.raises(StorageError):
        list(storage.stream_object("missing.pdf"))


def test_deleted_object_is_not_listed(storage):
    storage.put_object("other.pdf", BytesIO(CONTENT))

    storage.delete_object(KEY)

    assert list_keys(storage) == ["other.pdf"]


def test_deleting_missing_object_changes_nothing(storage):
    storage.delete_object("missing.pdf")

    assert list_keys(storage) == [KEY]


def test_listed_object_has_its_modification_time(storage):
    [[stored_object]] = storage.list_objects()

    assert abs(datetime.now(UTC) - stored_object.modified_at) < timedelta(minutes=1)


async def test_link_serves_content_with_its_type_and_without_caching(storage, link_client):
    response = await link_client.get(create_link(storage))

    assert response.content == CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Cache-Control"] == "no-store"


async def test_link_serves_its_content_disposition(storage, link_client):
    content_disposition = build_content_disposition("attachment", "بطاقة الحمل; 100% + 'Zoë'.pdf")

    response = await link_client.get(create_link(storage, content_disposition))

    assert response.headers["Content-Disposition"] == content_disposition


async def test_expired_link_returns_403(storage, link_client):
    link = create_link(storage, lifetime=timedelta(seconds=1))
    await asyncio.sleep(2.1)

    assert (await link_client.get(link)).status_code == 403


@pytest.mark.parametrize(("original", "altered"), [(KEY, "other.pdf"), ("inline", "attachment")])
async def test_altered_link_returns_403(storage, link_client, original, altered):
    storage.put_object("other.pdf", BytesIO(CONTENT))

    response = await link_client.get(create_link(storage).replace(original, altered))

    assert response.status_code == 403


async def test_unsigned_link_returns_403(storage, link_client):
    unsigned_link, _ = create_link(storage).split("?")

    assert (await link_client.get(unsigned_link)).status_code == 403


async def test_link_to_deleted_object_returns_404(storage, link_client):
    link = create_link(storage)
    storage.delete_object(KEY)

    assert (await link_client.get(link)).status_code == 404


def test_s3_link_is_signed_for_the_public_url():
    storage = create_s3_storage("http://internal.test", public_url="https://files.test")

    assert create_link(storage).startswith(f"https://files.test/kiem/{KEY}?")


def test_unreachable_s3_server_raises_storage_error():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        storage = create_s3_storage(f"http://127.0.0.1:{non_listening_socket.getsockname()[1]}")

        with pytest.raises(StorageError):
            storage.put_object(KEY, BytesIO(CONTENT))
