"""The two ways in which a stored file is removed: an admin's purge and the orphan clean-up."""

from datetime import timedelta
from io import BytesIO

import pytest
import time_machine

from kiem.clock import get_now
from kiem.context import open_context
from kiem.services.media.orphans import delete_orphaned_files
from kiem.services.media.stored_files import store_file
from tests.media.staff_client import StaffClient


@pytest.fixture
async def admin_headers(factory, scenario):
    return await factory.create_admin_headers(scenario.practice)


@pytest.fixture
def purge_item(staff, admin_headers):
    return lambda item: staff.send("DELETE", f"/deleted-items/{item['id']}", headers=admin_headers)


@pytest.fixture
def run_cleanup(resources):
    async def run_cleanup_after(*, after):
        with time_machine.travel(get_now() + after):
            async with open_context(resources) as context:
                await delete_orphaned_files(context)

    return run_cleanup_after


@pytest.fixture
async def deleted_document(staff):
    document = await staff.create_document()
    await staff.delete(f"/documents/{document['id']}")
    return document


def get_keys(*rows):
    return {value for row in rows for field, value in row.items() if field.endswith("Key")}


def list_stored_keys(storage):
    return {stored_object.key for page in storage.list_objects() for stored_object in page}


async def test_admin_lists_deleted_items_newest_first(staff, admin_headers, deleted_document):
    study, deleted_study = await staff.create_study(), await staff.create_study(kind="growth")
    await staff.create_image(study, file_name="kept.jpg")
    image = await staff.create_image(study, file_name="misfiled.jpg")
    await staff.delete(f"/scans/{study['id']}/images/{image['id']}")
    await staff.delete(f"/scans/{deleted_study['id']}")

    items = (await staff.send("GET", "/deleted-items", headers=admin_headers)).json()

    assert [(item["itemType"], item["description"], item["studyDate"]) for item in items] == [
        ("scan_study", "growth", "2027-01-08"),
        ("scan_image", "misfiled.jpg", "2027-01-08"),
        ("document", deleted_document["title"], None),
    ]


async def test_purge_removes_a_document_and_is_logged(
    staff, storage, admin_headers, purge_item, deleted_document, fetch_events
):
    await purge_item(deleted_document)

    [event] = await fetch_events(action="purge")
    assert (event.actor_role, str(event.object_id)) == ("admin", deleted_document["id"])
    assert deleted_document["storageKey"] not in list_stored_keys(storage)
    assert (await staff.send("GET", "/deleted-items", headers=admin_headers)).json() == []


async def test_purge_of_a_study_removes_all_its_files(staff, storage, purge_item):
    study = await staff.create_study()
    images = [await staff.create_image(study) for _ in range(2)]
    await staff.delete(f"/scans/{study['id']}/images/{images[0]['id']}")
    await staff.delete(f"/scans/{study['id']}")

    response = await purge_item(study)

    assert response.status_code == 204
    assert get_keys(*images).isdisjoint(list_stored_keys(storage))


async def test_purge_of_an_image_keeps_the_other_images(staff, storage, purge_item):
    study = await staff.create_study()
    purged_image, kept_image = await staff.create_image(study), await staff.create_image(study)
    await staff.delete(f"/scans/{study['id']}/images/{purged_image['id']}")

    await purge_item(purged_image)

    assert get_keys(purged_image, kept_image) & list_stored_keys(storage) == get_keys(kept_image)


async def test_item_that_is_not_deleted_cannot_be_purged(staff, purge_item):
    assert (await purge_item(await staff.create_document())).status_code == 404


async def test_midwife_cannot_purge(staff, deleted_document):
    response = await staff.send("DELETE", f"/deleted-items/{deleted_document['id']}")

    assert response.status_code == 403


async def test_item_of_another_dossier_cannot_be_purged(api, factory, purge_item):
    other_staff = StaffClient(api, await factory.create_scenario())
    document = await other_staff.create_document()
    await other_staff.delete(f"/documents/{document['id']}")

    assert (await purge_item(document)).status_code == 404


async def test_cleanup_completes_a_purge_made_during_a_storage_outage(
    storage, purge_item, deleted_document, disable_storage_method, monkeypatch, run_cleanup
):
    disable_storage_method("delete_object")
    response = await purge_item(deleted_document)
    monkeypatch.undo()

    await run_cleanup(after=timedelta(hours=25))

    assert response.status_code == 204
    assert deleted_document["storageKey"] not in list_stored_keys(storage)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
async def test_file_without_a_row_is_deleted_after_a_day(storage, run_cleanup, age_hours, is_kept):
    key = await store_file(storage, BytesIO(b"orphan"), ".jpg")

    await run_cleanup(after=timedelta(hours=age_hours))

    assert (key in list_stored_keys(storage)) == is_kept


async def test_cleanup_keeps_files_with_a_row_even_when_deleted(
    staff, storage, deleted_document, run_cleanup
):
    image = await staff.create_image(await staff.create_study())

    await run_cleanup(after=timedelta(days=30))

    assert get_keys(image, deleted_document) <= list_stored_keys(storage)


async def test_cleanup_keeps_objects_that_the_server_did_not_name(storage, run_cleanup):
    storage.put_object("backup.sql", BytesIO(b"backup"))

    await run_cleanup(after=timedelta(days=30))

    assert "backup.sql" in list_stored_keys(storage)
