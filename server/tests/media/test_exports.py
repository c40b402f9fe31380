import json
import re
import tracemalloc
import zipfile
from datetime import UTC, datetime
from io import BytesIO
from urllib.parse import unquote

import pytest

from kiem.clock import get_now, get_today
from kiem.context import open_context
from kiem.models.appointment import AppointmentStatus, AppointmentType
from kiem.models.user import Language
from kiem.services.exports.archives import export_staff_dossier
from kiem.services.exports.summary import load_export_texts
from tests.media.sample_files import create_pdf, create_png

STUDY_DIRECTORY = "scans/01 2027-01-08 20 wekenecho"


@pytest.fixture
def request_client_export(get_as_client, scenario):
    return lambda: get_as_client(f"/dossiers/{scenario.dossier.id}/export")


@pytest.fixture
async def mixed_items(staff, factory, scenario):
    """Create a shared, an unshared and a deleted item of each type, marked in their texts."""
    study = await staff.create_study(shared=True, note="SHARED")
    await staff.create_image(study, content=create_png(), file_name="IMG_1.png")
    deleted_image = await staff.create_image(study, file_name="DELETED.jpg")
    await staff.delete(f"/scans/{study['id']}/images/{deleted_image['id']}")
    await staff.create_study(date="2027-01-09", note="HIDDEN")
    await staff.delete(f"/scans/{(await staff.create_study(shared=True, note='DELETED'))['id']}")
    await staff.create_document(shared=True, title="SHARED")
    await staff.create_document(title="HIDDEN")
    deleted_document = await staff.create_document(shared=True, title="DELETED")
    await staff.delete(f"/documents/{deleted_document['id']}")
    await factory.create_appointment(scenario.dossier, note="SHARED")
    await factory.create_appointment(scenario.dossier, note="HIDDEN", shared=False)
    await factory.create_appointment(scenario.dossier, note="DELETED", deleted_at=get_now())


def read_archive(response):
    with zipfile.ZipFile(BytesIO(response.raise_for_status().content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def get_item_markers(files):
    data = json.loads(files["dossier.json"])
    noted_items = [*data["appointments"], *data["scanStudies"]]
    return [item["note"] for item in noted_items] + [item["title"] for item in data["documents"]]


@pytest.mark.usefixtures("mixed_items")
async def test_client_export_has_only_shared_items_and_no_originals(request_client_export):
    files = read_archive(await request_client_export())

    assert get_item_markers(files) == 3 * ["SHARED"]
    assert list(files) == [
        "summary-nl.html",
        "dossier.json",
        f"{STUDY_DIRECTORY}/001.jpg",
        "documents/01 SHARED.pdf",
    ]


@pytest.mark.usefixtures("mixed_items")
async def test_staff_export_adds_unshared_items_and_originals(staff):
    files = read_archive(await staff.send("GET", "/export"))

    assert get_item_markers(files) == 3 * ["SHARED", "HIDDEN"]
    assert files[f"{STUDY_DIRECTORY}/originals/001 IMG_1.png"] == create_png()
    assert not any("DELETED" in name for name in files)


async def test_client_export_has_nothing_of_another_dossier(factory, request_client_export):
    await factory.create_appointment((await factory.create_scenario()).dossier)

    assert get_item_markers(read_archive(await request_client_export())) == []


async def test_hidden_dossier_cannot_be_exported(factory, scenario, request_client_export):
    await factory.update(scenario.dossier, visible=False)

    assert (await request_client_export()).status_code == 404


async def test_response_has_the_archive_name_type_and_length(request_client_export):
    response = await request_client_export()

    assert response.headers["Content-Type"] == "application/zip"
    assert int(response.headers["Content-Length"]) == len(response.content)
    assert f'"Kiem {get_today()} Sanne de Vries.zip"' in response.headers["Content-Disposition"]


async def test_documents_with_one_unsafe_title_get_distinct_safe_paths(staff):
    for page_count in (1, 2):
        await staff.create_document(title="../孕期卡", content=create_pdf(page_count))

    files = read_archive(await staff.send("GET", "/export"))

    assert files["documents/01 ..-孕期卡.pdf"] == create_pdf(1)
    assert files["documents/02 ..-孕期卡.pdf"] == create_pdf(2)


async def test_summary_links_resolve_inside_the_archive(staff):
    await staff.create_image(await staff.create_study(kind="3D #1 & 100%"))
    await staff.create_document(title="Uitslag #2")

    files = read_archive(await staff.send("GET", "/export"))

    links = re.findall(r'href="([^"#]+)"', files["summary-nl.html"].decode())
    assert [unquote(link) in files for link in links] == [True, True]


async def test_summary_is_in_the_language_of_the_account(factory, scenario, request_client_export):
    await factory.update(scenario.client, language=Language.AR)

    summary = read_archive(await request_client_export())["summary-ar.html"].decode()

    assert '<html lang="ar" dir="rtl">' in summary
    assert "موعد الولادة المتوقع" in summary


@pytest.mark.parametrize("language", Language)
async def test_staff_export_has_a_dutch_summary_and_the_clients(staff, factory, scenario, language):
    await factory.update(scenario.dossier, language=language)

    files = read_archive(await staff.send("GET", "/export"))

    assert set(files) == {"dossier.json", "summary-nl.html", f"summary-{language}.html"}


async def test_summary_shows_amsterdam_time(factory, scenario, request_client_export):
    await factory.create_appointment(
        scenario.dossier, starts_at=datetime(2027, 6, 30, 22, 30, tzinfo=UTC)
    )

    summary = read_archive(await request_client_export())["summary-nl.html"].decode()

    assert "1 juli 2027 · 00:30" in summary


async def test_markup_stays_text_in_the_summary(factory, scenario, request_client_export):
    await factory.update(scenario.dossier, given_name="<script>")
    await factory.create_appointment(scenario.dossier, note="<script>")

    summary = read_archive(await request_client_export())["summary-nl.html"].decode()

    assert summary.count("&lt;script&gt;") == 2


async def test_exports_are_logged(staff, request_client_export, fetch_events):
    await request_client_export()
    await staff.send("GET", "/export")

    events = await fetch_events(action="export", outcome="success")

    assert [event.actor_role for event in events] == ["client", "midwife"]


async def test_storage_outage_returns_503_and_no_partial_archive(staff, disable_storage_method):
    await staff.create_document()
    disable_storage_method("get_object_size")

    assert (await staff.send("GET", "/export")).status_code == 503


async def test_export_streams_without_holding_a_file_in_memory(staff, resources, scenario):
    file_bytes = 10_000_000
    await staff.create_document(content=create_pdf().ljust(file_bytes, b"\0"))
    async with open_context(resources) as context:
        archive = await export_staff_dossier(context, scenario.midwife, scenario.dossier.id)

    tracemalloc.start()
    streamed_bytes = sum(len(chunk) for chunk in archive.stream)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < file_bytes / 5 < file_bytes < streamed_bytes


@pytest.mark.parametrize("language", Language)
def test_every_language_has_every_text(language):
    texts = load_export_texts(language)

    assert set(texts["appointment_types"]) == set(AppointmentType)
    assert set(texts["appointment_statuses"]) == set(AppointmentStatus)
    for section, dutch_texts in load_export_texts(Language.NL).items():
        assert texts[section].keys() == dutch_texts.keys()
