"""Each field of each request in turn gets a value that PostgreSQL or Python cannot handle."""

from urllib.parse import quote

import pytest
from pydantic.alias_generators import to_camel

from kiem.http.body_limit import JSON_MAX_BYTES, UPLOAD_MAX_BYTES
from tests.proof.access_matrix import get_allowed_headers
from tests.proof.openapi import OPERATIONS, list_request_fields
from tests.proof.sample_requests import build_request

TEXT_WITH_NUL = "long enough\0to be a password"
TEXT_WITH_SURROGATE = "long enough\ud83dto be a password"
OVERLONG_TEXT = "a" * 3000
INVALID_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2027-02-30"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2027-01-01T10:00"],
}
INVALID_INTEGERS = [-1, 2**31, 10**30]
# A password that could not have been set is a wrong password.
WRONG_PASSWORD_CODES = {"invalid_credentials", "wrong_password"}
BODY_ROUTE_NAMES = [name for name, operation in OPERATIONS.items() if "requestBody" in operation]


def list_invalid_values(field, *, is_json):
    if field.schema["type"] == "integer":
        return INVALID_INTEGERS
    # Only JSON can carry a lone surrogate: a URL or a form is UTF-8.
    texts = [TEXT_WITH_NUL, OVERLONG_TEXT, *([TEXT_WITH_SURROGATE] if is_json else [])]
    if field.schema["type"] == "array":
        return [[text] for text in texts]
    return texts + INVALID_VALUES_BY_FORMAT.get(field.schema.get("format"), [])


def is_error_of_field(response, field):
    if not response.is_client_error:
        return False
    error = response.json()
    field_name = to_camel(field.name) if field.location == "path" else field.name
    return field_name in error["fields"] or error["code"] in WRONG_PASSWORD_CODES


@pytest.mark.parametrize("route_name", [name for name in OPERATIONS if list_request_fields(name)])
async def test_invalid_value_is_an_error_of_its_field(api, records, route_name):
    failures = []
    for field in list_request_fields(route_name):
        request = build_request(route_name, records)
        values = getattr(request, field.location)
        is_json = field.location == "body" and request.file is None
        for value in list_invalid_values(field, is_json=is_json):
            values[field.name] = quote(value) if field.location == "path" else value
            response = await request.send(api, get_allowed_headers(route_name, records))
            if not is_error_of_field(response, field):
                failures.append(f"{field.name}={value!r:.40}: {response.status_code}")

    assert failures == []


@pytest.mark.parametrize("route_name", BODY_ROUTE_NAMES)
async def test_oversized_body_returns_413(api, records, route_name):
    request = build_request(route_name, records)
    if request.file:
        request.file = (request.file[0], bytes(UPLOAD_MAX_BYTES + 1))
    else:
        request.body["padding"] = "a" * JSON_MAX_BYTES

    response = await request.send(api, get_allowed_headers(route_name, records))

    assert response.status_code == 413
