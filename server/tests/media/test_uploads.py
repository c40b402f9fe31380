import asyncio
import threading
from contextlib import asynccontextmanager
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from kiem.http.body_limit import UPLOAD_MAX_BYTES
from tests.media.sample_files import create_heic, create_jpeg, create_pdf, create_png

EVENT_TIMEOUT_SECONDS = 10


@pytest.fixture
def pause_upload(monkeypatch, storage):
    """Run a block while an upload waits for storage; yields the upload's task."""
    has_started, may_continue = threading.Event(), threading.Event()
    put_object = storage.put_object

    def put_object_after_pause(key, content):
        has_started.set()
        may_continue.wait(EVENT_TIMEOUT_SECONDS)
        put_object(key, content)

    monkeypatch.setattr(storage, "put_object", put_object_after_pause)

    @asynccontextmanager
    async def hold_upload(upload):
        task = asyncio.create_task(upload)
        assert await asyncio.to_thread(has_started.wait, EVENT_TIMEOUT_SECONDS)
        yield task
        may_continue.set()
        await task

    return hold_upload


@pytest.fixture
def start_upload(staff):
    """Announce a body of `byte_count`; return the error code and the chunks that were read."""

    async def send_upload(headers, byte_count):
        sent_chunks = []

        async def generate_body():
            sent_chunks.append(b"--boundary")
            yield sent_chunks[-1]

        headers = headers | {
            "Content-Type": "multipart/form-data; boundary=boundary",
            "Content-Length": str(byte_count),
        }
        response = await staff.send("POST", "/documents", content=generate_body(), headers=headers)
        return response.json()["code"], sent_chunks

    return send_upload


@pytest.fixture
def count_stored_files(storage):
    return lambda: sum(len(page) for page in storage.list_objects())


@pytest.mark.parametrize("file_name", ["ECHO.JPG", "echo.jpeg", "echo.pdf", "echo", "超声 1.png"])
async def test_type_is_read_from_the_content(staff, file_name):
    study = await staff.create_study()

    image = await staff.create_image(study, content=create_png(), file_name=file_name)

    download = await staff.download_file(image["storageKey"])
    assert image["fileName"] == file_name
    assert image["bytes"] == len(download.content)
    assert Image.open(BytesIO(download.content)).format == "JPEG"


async def test_original_is_kept_unchanged(staff):
    content = create_jpeg(comment="Voluson E10")

    image = await staff.create_image(await staff.create_study(), content=content)

    assert (await staff.download_file(image["originalKey"])).content == content


async def test_refused_image_leaves_no_row(staff):
    response = await staff.post_image(await staff.create_study(), content=create_heic())

    assert (response.status_code, response.json()["code"]) == (422, "file_heic")
    assert (await staff.get_json("/scans"))[0]["images"] == []


async def test_upload_without_a_file_names_the_field(staff):
    study = await staff.create_study()

    response = await staff.send("POST", f"/scans/{study['id']}/images", data={"id": str(uuid4())})

    assert response.json()["fields"] == {"file": "required"}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
async def test_image_limit_is_exactly_20_mb(staff, excess_bytes, expected_status):
    content = create_jpeg().ljust(UPLOAD_MAX_BYTES + excess_bytes, b"\0")

    response = await staff.post_image(await staff.create_study(), content=content)

    assert response.status_code == expected_status


async def test_document_over_20_mb_is_refused(staff):
    response = await staff.post_document(content=create_pdf().ljust(UPLOAD_MAX_BYTES + 1, b"\0"))

    assert response.json()["code"] == "file_too_large"


async def test_oversized_upload_is_refused_before_its_body_is_read(start_upload, scenario):
    result = await start_upload(scenario.staff_headers, 10 * UPLOAD_MAX_BYTES)

    assert result == ("file_too_large", [])


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_anonymous_upload_is_refused_before_its_body_is_read(start_upload, headers):
    assert await start_upload(headers, UPLOAD_MAX_BYTES) == ("unauthenticated", [])


async def test_retried_image_upload_leaves_no_second_copy(staff, count_stored_files):
    study = await staff.create_study()
    image = await staff.create_image(study)
    expected_count = count_stored_files()

    await staff.create_image(study, id=image["id"])

    assert count_stored_files() == expected_count


async def test_retried_document_upload_leaves_no_second_copy(staff, count_stored_files):
    document = await staff.create_document()
    expected_count = count_stored_files()

    await staff.create_document(id=document["id"])

    assert count_stored_files() == expected_count


async def test_concurrent_retries_create_one_image(staff):
    study, image_id = await staff.create_study(), str(uuid4())

    images = await asyncio.gather(*(staff.create_image(study, id=image_id) for _ in range(3)))

    assert images == 3 * (await staff.get_json("/scans"))[0]["images"]


async def test_storage_outage_returns_503_and_leaves_no_row(staff, disable_storage_method):
    study = await staff.create_study()
    disable_storage_method("put_object")

    responses = [await staff.post_image(study), await staff.post_document()]

    assert [response.status_code for response in responses] == [503, 503]
    assert (await staff.get_json("/scans"))[0]["images"] == []
    assert await staff.get_json("/documents") == []


async def test_image_upload_holds_no_connection_while_it_waits(staff, database, pause_upload):
    async with pause_upload(staff.create_image(await staff.create_study())):
        assert database.engine.pool.checkedout() == 0


async def test_document_upload_holds_no_connection_while_it_waits(staff, database, pause_upload):
    async with pause_upload(staff.create_document()):
        assert database.engine.pool.checkedout() == 0


async def test_study_deleted_during_an_upload_gets_no_image(staff, pause_upload):
    study = await staff.create_study()

    async with pause_upload(staff.post_image(study)) as upload:
        await staff.delete(f"/scans/{study['id']}")

    assert upload.result().status_code == 404


async def test_image_reaches_the_client_of_a_study_shared_during_its_upload(
    staff, pause_upload, sync_list
):
    study = await staff.create_study()

    async with pause_upload(staff.create_image(study)):
        await staff.set_sharing(shared=True, scanStudyIds=[study["id"]])
        cursor = (await sync_list("scans"))["cursor"]

    changes = await sync_list("scans", since=cursor)
    assert changes["cursor"] != cursor
    assert len(changes["items"][0]["images"]) == 1
