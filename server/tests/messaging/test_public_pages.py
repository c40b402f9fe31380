import re

import pytest

from kiem.models.user import Language

PAGE_PATHS = ["/invite", "/reset"]


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_renders_in_each_language_and_direction(api, path):
    for language in Language:
        response = await api.get(path, params={"lang": language})

        direction = "rtl" if language == Language.AR else "ltr"
        assert f'<html lang="{language}" dir="{direction}">' in response.text


@pytest.mark.parametrize(
    ("requested", "accept_language", "expected"),
    [("tr", "en", "tr"), ("", "it,uk-UA;q=0.8", "uk"), ("<b>", "", "nl"), ("EN", "", "en")],
)
async def test_language_falls_back_to_the_browser_and_then_dutch(
    api, requested, accept_language, expected
):
    response = await api.get(
        "/invite", params={"lang": requested}, headers={"Accept-Language": accept_language}
    )

    assert f'<html lang="{expected}"' in response.text


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_needs_no_inline_script_or_style(api, path):
    response = await api.get(path)

    assert "unsafe" not in response.headers["content-security-policy"]
    assert not re.search(r"<style|\sstyle=|\son\w+=|<script(?![^>]*\ssrc=)", response.text)


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_static_files_of_the_page_exist(api, path):
    urls = re.findall(r'"(/static/[^"]+)"', (await api.get(path)).text)

    assert {(await api.get(url)).status_code for url in urls} == {200}


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_uses_the_fonts_of_the_built_console(api, settings, tmp_path, path):
    settings.console_directory = tmp_path

    assert 'href="/console/fonts.css"' in (await api.get(path)).text


async def test_invite_page_links_to_configured_stores_only(api, settings):
    settings.ios_store_url = "https://store.example/kiem"

    response = await api.get("/invite")

    assert 'href="https://store.example/kiem"' in response.text
    assert "Google Play" not in response.text


async def test_app_links_are_the_configured_stores(api, settings):
    settings.android_store_url = "https://store.example/kiem"

    response = await api.get("/app-links")

    assert response.json() == {"iosStoreUrl": None, "androidStoreUrl": "https://store.example/kiem"}


async def test_ios_opens_the_app_for_invite_links_only(api, settings):
    settings.apple_team_id = "ABCDE12345"

    response = await api.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.nl.kiem.app"], "components": [{"/": "/invite"}]}
    ]


async def test_android_asset_links_list_each_certificate(api, settings):
    settings.android_certificate_fingerprints = "aa:bb, CC:DD"

    [statement] = (await api.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "nl.kiem.app",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }
