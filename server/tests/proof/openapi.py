"""The fields of each request, read from the exported OpenAPI file."""

import json
from dataclasses import dataclass
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = {
    operation["operationId"]: operation
    for path_item in DOCUMENT["paths"].values()
    for operation in path_item.values()
}


@dataclass(frozen=True)
class RequestField:
    # "path", "query" or "body": also the attribute of `SampleRequest` that holds the value.
    location: str
    name: str
    schema: dict


def resolve_schema(schema):
    """Follow a reference, and take the first branch of a nullable value."""
    if "anyOf" in schema:
        return resolve_schema(schema["anyOf"][0])
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def list_request_fields(route_name):
    """List the parameters and the body's properties, except an uploaded file."""
    operation = OPERATIONS[route_name]
    fields = [
        RequestField(parameter["in"], parameter["name"], resolve_schema(parameter["schema"]))
        for parameter in operation.get("parameters", [])
    ]
    for media_type in operation.get("requestBody", {}).get("content", {}).values():
        properties = resolve_schema(media_type["schema"])["properties"]
        fields += [
            RequestField("body", name, resolve_schema(schema))
            for name, schema in properties.items()
            if name != "file"
        ]
    return fields
