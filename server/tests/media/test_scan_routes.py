from uuid import uuid4

import pytest


def get_ids(rows):
    return [row["id"] for row in rows]


async def test_new_study_starts_unshared(staff, sync_list):
    study = await staff.create_study()

    assert study["shared"] is False
    assert await staff.get_json("/scans") == [study]
    assert (await sync_list("scans"))["ids"] == []


async def test_studies_are_listed_newest_first(staff):
    older = await staff.create_study(date="2026-11-02")
    newer = await staff.create_study(date="2027-01-08")

    assert get_ids(await staff.get_json("/scans")) == [newer["id"], older["id"]]


async def test_retried_create_returns_the_first_study(staff):
    study = await staff.create_study()

    assert await staff.create_study(id=study["id"]) == study
    assert len(await staff.get_json("/scans")) == 1


async def test_reused_id_with_other_content_returns_409(staff):
    study = await staff.create_study()

    response = await staff.post_study(id=study["id"], kind="growth")

    assert response.json()["code"] == "already_created"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("kind", " ", "required"), ("date", "0001-01-01", "out_of_range")],
)
async def test_invalid_study_names_the_field(staff, field, value, expected_code):
    response = await staff.post_study(**{field: value})

    assert response.json()["fields"] == {field: expected_code}


async def test_edit_changes_the_study_and_its_version(staff):
    study = await staff.create_study()

    response = await staff.send("PUT", f"/scans/{study['id']}", json=study | {"kind": "Pretecho"})

    assert (response.json()["kind"], response.json()["version"]) == ("Pretecho", 2)
    assert await staff.get_json("/scans") == [response.json()]


async def test_edit_of_a_stale_version_returns_409(staff):
    study = await staff.create_study()
    await staff.send("PUT", f"/scans/{study['id']}", json=study | {"kind": "growth"})

    response = await staff.send("PUT", f"/scans/{study['id']}", json=study | {"kind": "dating"})

    assert response.json()["code"] == "version_conflict"


async def test_upload_leaves_the_study_version_unchanged(staff):
    await staff.create_study(shared=True)
    [study] = await staff.get_json("/scans")

    await staff.create_image(study)

    assert (await staff.get_json("/scans"))[0]["version"] == study["version"]


async def test_client_gets_images_in_upload_order_without_staff_fields(staff, sync_list):
    study = await staff.create_study(shared=True)
    images = [await staff.create_image(study) for _ in range(4)]

    [client_study] = (await sync_list("scans"))["items"]

    client_fields = ("id", "storageKey", "thumbnailKey", "width", "height", "bytes")
    assert client_study["images"] == [
        {field: image[field] for field in client_fields} for image in images
    ]


async def test_added_image_reaches_an_incremental_sync(staff, sync_list):
    study = await staff.create_study(shared=True)
    await staff.create_study(shared=True)
    cursor = (await sync_list("scans"))["cursor"]

    image = await staff.create_image(study)

    [changed_study] = (await sync_list("scans", since=cursor))["items"]
    assert get_ids(changed_study["images"]) == [image["id"]]


async def test_deleted_image_leaves_an_incremental_sync(staff, sync_list):
    study = await staff.create_study(shared=True)
    image = await staff.create_image(study)
    cursor = (await sync_list("scans"))["cursor"]

    await staff.delete(f"/scans/{study['id']}/images/{image['id']}")

    [changed_study] = (await sync_list("scans", since=cursor))["items"]
    assert changed_study["images"] == []
    assert (await staff.get_json("/scans"))[0]["images"] == []


async def test_upload_to_an_unshared_study_keeps_the_client_cursor(staff, sync_list):
    cursor = (await sync_list("scans"))["cursor"]

    await staff.create_image(await staff.create_study())

    assert (await sync_list("scans"))["cursor"] == cursor


async def test_deleted_study_leaves_both_lists(staff, sync_list):
    study = await staff.create_study(shared=True)
    cursor = (await sync_list("scans"))["cursor"]

    await staff.delete(f"/scans/{study['id']}")

    client_list = await sync_list("scans", since=cursor)
    assert client_list["ids"] == await staff.get_json("/scans") == []
    assert client_list["cursor"] != cursor


async def test_image_cannot_be_deleted_through_another_study(staff):
    image = await staff.create_image(await staff.create_study())
    other_study = await staff.create_study()

    response = await staff.send("DELETE", f"/scans/{other_study['id']}/images/{image['id']}")

    assert response.status_code == 404


async def test_upload_to_an_unknown_study_returns_404(staff):
    assert (await staff.post_image({"id": uuid4()})).status_code == 404


async def test_every_write_is_logged(staff, fetch_events, scenario):
    study = await staff.create_study()
    image = await staff.create_image(study)
    await staff.send("PUT", f"/scans/{study['id']}", json=study | {"kind": "growth"})
    await staff.delete(f"/scans/{study['id']}/images/{image['id']}")
    await staff.delete(f"/scans/{study['id']}")

    events = await fetch_events(actor_id=scenario.midwife.user_id)

    assert [(event.action, event.object_type, str(event.object_id)) for event in events] == [
        ("create", "scan_study", study["id"]),
        ("create", "scan_image", image["id"]),
        ("update", "scan_study", study["id"]),
        ("delete", "scan_image", image["id"]),
        ("delete", "scan_study", study["id"]),
    ]
