import pytest
from sqlalchemy.ext.asyncio import AsyncSession


async def test_personal_data_is_not_cached(api, scenario):
    response = await api.get("/dossiers", headers=scenario.client_headers)

    assert response.headers["cache-control"] == "no-store"


async def test_policy_allows_no_inline_code(api):
    policy = (await api.get("/health/live")).headers["content-security-policy"]

    assert "default-src 'none'" in policy
    assert "unsafe" not in policy


async def test_each_response_has_its_own_request_id(api):
    responses = [await api.get("/health/ready") for _ in range(2)]

    assert len({response.headers["x-request-id"] for response in responses}) == 2


async def test_unknown_path_is_an_error_response(api):
    assert (await api.get("/nothing")).json()["code"] == "not_found"


async def test_oversized_body_is_refused(api, scenario):
    response = await api.put(
        scenario.dossier_url, json={"label": "a" * 70_000}, headers=scenario.staff_headers
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_oversized_body_without_a_length_is_refused(api, scenario):
    async def generate_chunks():
        for _ in range(70):
            yield b" " * 1000

    response = await api.put(
        scenario.dossier_url, content=generate_chunks(), headers=scenario.staff_headers
    )

    assert response.status_code == 413


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe", b'{"givenName": "\\ud800"}'])
async def test_malformed_body_is_a_validation_error(api, scenario, content):
    headers = scenario.staff_headers | {"Content-Type": "application/json"}

    response = await api.put(scenario.dossier_url, content=content, headers=headers)

    assert response.json()["code"] == "validation_failed"


async def test_failed_commit_is_not_acknowledged(api, scenario, monkeypatch):
    async def fail_commit(_):
        raise ConnectionResetError

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    response = await api.put(
        f"{scenario.dossier_url}/visibility",
        json={"visible": False},
        headers=scenario.staff_headers,
    )

    assert response.status_code == 503


async def test_log_line_holds_no_search_text(api, scenario, capsys):
    url = f"{scenario.practice_url}/dossiers"

    await api.get(url, params={"search": "Vries"}, headers=scenario.staff_headers)

    output = capsys.readouterr().out
    assert "search_dossiers" in output
    assert "Vries" not in output
