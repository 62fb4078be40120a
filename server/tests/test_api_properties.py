"""Seeded property test: no request that is derived from the OpenAPI document causes a 500."""

import json
from pathlib import Path
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.accounts.factories import create_auth_headers, create_user
from tests.apiaries.factories import create_apiary
from tests.grid.factories import KASSEL_CELL_ID, publish_uniform_weather

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
    if "parameters" in operation or "requestBody" in operation
}
EXTREME_VALUES = st.sampled_from(
    [
        *(None, True, [], {}, [[]], -1, 0, 2**31, 2**63, 10**400, 1e308, -1e308),
        *(float("nan"), float("inf"), "", " ", "\x00", "a\x00b", "\ud800", "🐝", "x" * 5000),
        *("0001-01-01", "9999-12-31", "2026-02-30", "1999-12-31", "²", "%", "'", "a\r\nb"),
    ]
)
VALUES_BY_NAME = {
    "cellId": [KASSEL_CELL_ID],
    "email": ["imker@example.org"],
    "password": ["Honigraum-2026"],
    "code": ["12345678"],
    "token": ["a" * 36],
    "lat": [51.3],
    "lon": [9.5],
    "season": [2000, 2025, 2026],
    "year": [2000, 2025, 2026],
}


def build_valid_strategy(schema, name, known_values):
    if name in known_values:
        return st.sampled_from(known_values[name])
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    match schema:
        case {"anyOf": options}:
            return st.one_of([build_valid_strategy(item, name, known_values) for item in options])
        case {"enum": members}:
            return st.sampled_from(members)
        case {"properties": properties}:
            return st.fixed_dictionaries(
                {key: build_strategy(item, key, known_values) for key, item in properties.items()}
            )
        case {"items": item}:
            return st.lists(build_strategy(item, name, known_values), max_size=3)
        case {"format": "date"}:
            return st.sampled_from(["2026-04-10", "2026-04-23", "2025-12-31", "2024-02-29"])
        case {"format": "uuid"}:
            return st.uuids().map(str)
        case {"type": "integer" | "number"}:
            return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 3000)))
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "string"}:
            return st.text(max_size=20)
    return st.none()


def build_strategy(schema, name, known_values):
    """Most values are valid, so that an extreme one gets past the checks of its neighbours."""
    valid_values = build_valid_strategy(schema, name, known_values)
    return st.integers(0, 3).flatmap(lambda choice: EXTREME_VALUES if choice == 3 else valid_values)


@st.composite
def build_requests(draw, route, known_values):
    method, url = route.split()
    operation, query = OPERATIONS[route], []
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        value = draw(build_strategy(parameter["schema"], name, known_values))
        text = quote(str(value), safe="", errors="surrogatepass")
        if parameter["in"] == "path":
            url = url.replace(f"{{{name}}}", text)
        elif value is not None:
            query.append(f"{name}={text}")
    request = {"method": method, "url": f"{url}?{'&'.join(query)}"}
    if "requestBody" in operation:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        request["content"] = json.dumps(draw(build_valid_strategy(schema, "", known_values)))
    return request


@pytest.mark.parametrize("route", OPERATIONS)
def test_request_causes_no_server_error(app, client, session, clock, route):
    publish_uniform_weather(session, clock.now, forecast_mean_c=5)
    user = create_user(session, email_verified=True)
    headers = create_auth_headers(app, user) | {"Content-Type": "application/json"}
    known_values = VALUES_BY_NAME | {"apiaryId": [str(create_apiary(session, user).id)]}

    @settings(
        derandomize=True,
        database=None,
        deadline=None,
        max_examples=80,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(build_requests(route, known_values))
    def check_request(request):
        assert client.request(**request, headers=headers).status_code < 500

    check_request()
