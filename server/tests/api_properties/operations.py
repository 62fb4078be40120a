"""The operations of the OpenAPI document, each with one valid value per input."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote

from tests.grid.factories import KASSEL_CELL_ID

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
RESOURCE_ID = "00000000-0000-4000-8000-000000000001"
# For inputs whose schema does not determine a valid value.
VALID_VALUES_BY_NAME = {
    "cellId": KASSEL_CELL_ID,
    "code": "12345678",
    "cursor": f"2026-04-16T00:00:00Z_{RESOURCE_ID}",
    "email": "imker@example.org",
    "id": "00000000-0000-4000-8000-000000000002",
    "lat": 51.3,
    "lon": 9.5,
    "password": "Honigraum-2026",
    "season": 2026,
    "token": "phone-0123456789abcdef",
    "year": 2026,
}
# The response to a valid request never ends.
STREAMING_ROUTES = {"GET /events"}


@dataclass(frozen=True)
class Input:
    location: str
    name: str
    schema: dict = field(compare=False, repr=False)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    inputs: list[Input]
    # "object", "array" of one object, or None.
    body_type: str | None

    def build_request(self, overrides):
        """Return the arguments of `client.request`. `overrides` maps an `Input` to its value."""
        url, query, body = self.path, [], {}
        for item in self.inputs:
            value = overrides.get(item, get_valid_value(item.name, item.schema))
            text = quote(str(value), safe="", errors="surrogatepass")
            if item.location == "path":
                url = url.replace(f"{{{item.name}}}", text)
            elif item.location == "query":
                query.append(f"{item.name}={text}")
            else:
                body[item.name] = value
        request = {"method": self.method, "url": f"{url}?{'&'.join(query)}"}
        if self.body_type:
            request["content"] = json.dumps([body] if self.body_type == "array" else body)
        return request


def resolve_schema(schema):
    """Follow a reference, and reduce a nullable type to the type."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_valid_value(name, schema):
    if name in VALID_VALUES_BY_NAME:
        return VALID_VALUES_BY_NAME[name]
    match resolve_schema(schema):
        case {"enum": members}:
            return members[0]
        case {"items": item_schema}:
            return [get_valid_value(name, item_schema)]
        case {"format": "date"}:
            return "2026-04-10"
        case {"format": "uuid"}:
            return RESOURCE_ID
        case {"type": "integer" | "number"}:
            return 1
        case {"type": "boolean"}:
            return True
        case {"type": "string"}:
            return "Garten"
    raise ValueError(f"{name} needs an entry in VALID_VALUES_BY_NAME")


def parse_operation(method, path, definition):
    inputs = [
        Input(parameter["in"], parameter["name"], resolve_schema(parameter["schema"]))
        for parameter in definition.get("parameters", [])
    ]
    if "requestBody" not in definition:
        return Operation(method, path, inputs, body_type=None)
    body_schema = resolve_schema(definition["requestBody"]["content"]["application/json"]["schema"])
    properties = resolve_schema(body_schema.get("items", body_schema))["properties"]
    inputs += [Input("body", name, resolve_schema(schema)) for name, schema in properties.items()]
    return Operation(method, path, inputs, body_schema["type"])


OPERATIONS = {
    route: parse_operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
    if (route := f"{method.upper()} {path}") not in STREAMING_ROUTES
}
