from tests.media.sample_files import create_pdf


async def test_new_document_starts_unshared(staff, sync_list):
    document = await staff.create_document()

    assert (document["shared"], document["sharedAt"]) == (False, None)
    assert await staff.get_json("/documents") == [document]
    assert (await sync_list("documents"))["ids"] == []


async def test_document_is_stored_unchanged_with_its_size_and_page_count(staff):
    content = create_pdf(page_count=3)

    document = await staff.create_document(content=content, file_name="scan0001")

    assert (document["bytes"], document["pageCount"]) == (len(content), 3)
    assert (await staff.download_file(document["storageKey"])).content == content


async def test_client_gets_a_shared_document_without_its_file_name(staff, sync_list):
    document = await staff.create_document(shared=True)

    [client_document] = (await sync_list("documents"))["items"]

    assert client_document["storageKey"] == document["storageKey"]
    assert client_document["sharedAt"] is not None
    assert "fileName" not in client_document


async def test_retried_upload_returns_the_first_document(staff):
    document = await staff.create_document()

    assert await staff.create_document(id=document["id"]) == document
    assert len(await staff.get_json("/documents")) == 1


async def test_reused_id_with_another_file_returns_409(staff):
    document = await staff.create_document()

    response = await staff.post_document(id=document["id"], content=create_pdf(page_count=2))

    assert response.json()["code"] == "already_created"


async def test_blank_title_is_refused(staff):
    response = await staff.post_document(title=" ")

    assert response.json()["fields"] == {"title": "required"}


async def test_password_protected_pdf_leaves_no_document(staff):
    response = await staff.post_document(content=create_pdf(user_password="secret"))

    assert (response.status_code, response.json()["code"]) == (422, "pdf_password_protected")
    assert await staff.get_json("/documents") == []


async def test_new_title_reaches_an_incremental_sync(staff, sync_list):
    await staff.create_document(shared=True)
    [document] = await staff.get_json("/documents")
    cursor = (await sync_list("documents"))["cursor"]

    await staff.send("PUT", f"/documents/{document['id']}", json=document | {"title": "Uitslag"})

    [changed_document] = (await sync_list("documents", since=cursor))["items"]
    assert changed_document["title"] == "Uitslag"


async def test_edit_of_a_stale_version_returns_409(staff):
    document = await staff.create_document()
    path = f"/documents/{document['id']}"
    await staff.send("PUT", path, json=document | {"title": "Uitslag"})

    response = await staff.send("PUT", path, json=document | {"title": "Verslag"})

    assert response.json()["code"] == "version_conflict"


async def test_deleted_document_leaves_both_lists(staff, sync_list):
    document = await staff.create_document(shared=True)

    await staff.delete(f"/documents/{document['id']}")

    assert (await sync_list("documents"))["ids"] == await staff.get_json("/documents") == []


async def test_every_write_is_logged(staff, fetch_events):
    document = await staff.create_document()
    await staff.send("PUT", f"/documents/{document['id']}", json=document | {"title": "Uitslag"})
    await staff.delete(f"/documents/{document['id']}")

    events = await fetch_events(object_type="document", object_id=document["id"])

    assert [event.action for event in events] == ["create", "update", "delete"]
