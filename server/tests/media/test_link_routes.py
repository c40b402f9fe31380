from datetime import datetime, timedelta
from urllib.parse import unquote

import pytest
import time_machine

from kiem.clock import get_now
from tests.media.sample_files import create_png
from tests.media.staff_client import StaffClient


@pytest.fixture
async def study(staff):
    return await staff.create_study(shared=True)


@pytest.fixture
async def image(staff, study):
    return await staff.create_image(study, file_name="de Vries 20w.jpg")


@pytest.fixture
def request_client_link(get_as_client):
    return lambda key: get_as_client(f"/media/{key}/url")


@pytest.fixture
async def unknown_key_error(request_client_link):
    response = await request_client_link(f"{'0' * 32}.jpg")
    assert response.status_code == 404
    return response.json()


def parse_disposition(response):
    header = response.headers["Content-Disposition"]
    return header.split(";")[0], unquote(header.split("filename*=UTF-8''")[1])


@pytest.mark.parametrize("key_field", ["storageKey", "thumbnailKey"])
async def test_client_downloads_a_shared_image(api, image, request_client_link, key_field):
    link = (await request_client_link(image[key_field])).json()

    response = await api.get(link["url"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert parse_disposition(response) == ("inline", "Kiem 2027-01-08.jpg")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(595, 200), (605, 403)])
async def test_link_is_valid_for_10_minutes(
    api, image, request_client_link, age_seconds, expected_status
):
    link = (await request_client_link(image["storageKey"])).json()
    issued_at = datetime.fromisoformat(link["expiresAt"]) - timedelta(minutes=10)
    assert abs(get_now() - issued_at) < timedelta(seconds=5)

    with time_machine.travel(issued_at + timedelta(seconds=age_seconds)):
        assert (await api.get(link["url"])).status_code == expected_status


async def test_client_cannot_reach_the_original(image, request_client_link, unknown_key_error):
    assert (await request_client_link(image["originalKey"])).json() == unknown_key_error


async def test_unsharing_ends_access(staff, study, image, request_client_link, unknown_key_error):
    await staff.set_sharing(shared=False, scanStudyIds=[study["id"]])

    assert (await request_client_link(image["storageKey"])).json() == unknown_key_error


async def test_client_cannot_reach_an_unshared_document(
    staff, request_client_link, unknown_key_error
):
    await staff.create_document(shared=True)
    document = await staff.create_document()

    assert (await request_client_link(document["storageKey"])).json() == unknown_key_error


async def test_hiding_the_dossier_ends_access(factory, scenario, image, request_client_link):
    await factory.update(scenario.dossier, visible=False)

    assert (await request_client_link(image["storageKey"])).status_code == 404


async def test_another_client_is_refused_and_logged(api, factory, image, fetch_events):
    other_scenario = await factory.create_scenario()

    response = await api.get(
        f"/media/{image['storageKey']}/url", headers=other_scenario.client_headers
    )

    [event] = await fetch_events(outcome="denied")
    assert (response.status_code, event.actor_id) == (404, other_scenario.client.id)


async def test_staff_of_another_practice_are_refused_and_logged(api, factory, image, fetch_events):
    other_scenario = await factory.create_scenario()

    response = await StaffClient(api, other_scenario).request_link(image["storageKey"])

    [event] = await fetch_events(outcome="denied")
    assert (response.status_code, event.actor_id) == (404, other_scenario.midwife.user_id)


@pytest.mark.parametrize("path", ["/scans/{study_id}", "/scans/{study_id}/images/{image_id}"])
async def test_deleted_image_is_out_of_reach(staff, study, image, request_client_link, path):
    await staff.delete(path.format(study_id=study["id"], image_id=image["id"]))

    assert (await request_client_link(image["storageKey"])).status_code == 404
    assert (await staff.request_link(image["originalKey"])).status_code == 404


async def test_deleted_document_is_out_of_reach(staff, request_client_link):
    document = await staff.create_document(shared=True)

    await staff.delete(f"/documents/{document['id']}")

    assert (await request_client_link(document["storageKey"])).status_code == 404
    assert (await staff.request_link(document["storageKey"])).status_code == 404


async def test_each_link_is_logged(staff, image, request_client_link, fetch_events):
    await request_client_link(image["storageKey"])
    await staff.request_link(image["originalKey"])

    events = await fetch_events(action="read", object_id=image["id"])

    assert [(event.actor_role, event.detail) for event in events] == [
        ("client", None),
        ("midwife", "original"),
    ]


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [("Картка вагітної", "Картка вагітної.pdf"), ('Brief "NIPT" 1/2', "Brief 'NIPT' 1-2.pdf")],
)
async def test_document_downloads_under_its_title(staff, title, expected_name):
    document = await staff.create_document(title=title)

    response = await staff.download_file(document["storageKey"], download=True)

    assert parse_disposition(response) == ("attachment", expected_name)


async def test_original_downloads_with_the_extension_of_its_content(staff, study):
    image = await staff.create_image(study, content=create_png(), file_name='超声 "1".JPG')

    response = await staff.download_file(image["originalKey"], download=True)

    assert parse_disposition(response) == ("attachment", "超声 '1'.png")


async def test_key_with_a_nul_byte_is_refused(request_client_link):
    assert (await request_client_link("a%00b")).status_code == 422
