"""Schemathesis on `openapi.json`. FUZZ_SEED and FUZZ_EXAMPLE_COUNT give another or a longer run."""

import asyncio
import os
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.messaging.live_server import serve_app
from tests.proof.access_matrix import get_allowed_headers
from tests.proof.openapi import OPENAPI_PATH, OPERATIONS, list_request_fields
from tests.proof.sample_requests import build_request

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
async def base_url(shared_app):
    async with serve_app(shared_app) as address:
        yield f"http://{address}"


def merge_fields(generated, valid, data):
    """Keep the generated values, or only one of them: few generated bodies pass validation."""
    if not isinstance(generated, dict) or not generated:
        return generated
    name = data.draw(st.none() | st.sampled_from(sorted(generated)))
    return generated if name is None else valid | {name: generated[name]}


def fuzz_operation(operation, request, base_url, headers):
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode, path_parameters=request.path, headers=headers)
        for mode in list_generation_modes(request)
    )

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Requests change the rows, so a repeated request need not fail again.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases, st.data())
    def check_case(case, data):
        case.query = merge_fields(case.query, request.query, data)
        if request.body is not None:
            case.body = merge_fields(case.body, request.body, data)
        if request.file and isinstance(case.body, dict) and data.draw(st.booleans()):
            case.body["file"] = request.file[1]
        response = case.call_and_validate(base_url, headers=headers, checks=CHECKS)
        prepare_next_write(request, response)

    check_case()


def list_generation_modes(request):
    return list(GenerationMode) if request.body else [GenerationMode.POSITIVE]


def prepare_next_write(request, response):
    """Without a new id and the current version, each later write would stop at a 409."""
    body = request.body or {}
    if "id" in body:
        body["id"] = str(uuid4())
    if "version" in body and response.status_code == 200:
        body["version"] = response.json()["version"]


def find_operation(request):
    return SCHEMA[request.path_template][request.method]


@pytest.mark.parametrize("route_name", OPERATIONS)
async def test_success_response_matches_its_schema(api, records, route_name):
    request = build_request(route_name, records)

    response = await request.send(api, get_allowed_headers(route_name, records))

    assert response.is_success
    # Schemathesis needs the body of the request, which httpx streams for an upload.
    response.request.read()
    case = find_operation(request).Case(path_parameters=request.path)
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize(
    "route_name",
    [
        name
        for name in OPERATIONS
        if any(field.location != "path" for field in list_request_fields(name))
    ],
)
async def test_generated_requests_get_documented_responses(app, base_url, records, route_name):
    request = build_request(route_name, records)
    headers = get_allowed_headers(route_name, records)

    await asyncio.to_thread(fuzz_operation, find_operation(request), request, base_url, headers)
