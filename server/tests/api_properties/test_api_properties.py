"""Seeded property tests: every request gets a success or a refusal in the API's error format."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.api_properties.operations import OPERATIONS, Input, Operation
from tests.api_properties.values import (
    EXTREME_HEADER_VALUES,
    HEADER_NAMES,
    MALFORMED_BODIES,
    build_value_strategy,
    list_extreme_values,
)

ROUTES_WITH_INPUTS = [route for route, operation in OPERATIONS.items() if operation.inputs]
ROUTES_WITH_BODY = [route for route, operation in OPERATIONS.items() if operation.body_type]
# The mailed code is random, so no fixed request has it.
ROUTES_WITH_CODE = {"POST /auth/verify", "POST /auth/reset"}


def assert_success_or_refusal(response, request):
    assert response.status_code < 500, request
    if response.is_client_error:
        assert response.json().keys() == {"code", "message"}, request


@pytest.mark.parametrize("route", sorted(OPERATIONS.keys() - ROUTES_WITH_CODE))
def test_valid_request_succeeds(send_request, route):
    """The other tests vary this request, so each of their values reaches the route's logic."""
    response = send_request(OPERATIONS[route].build_request({}))

    assert response.is_success, response.text


@pytest.mark.parametrize("route", ROUTES_WITH_INPUTS)
def test_one_extreme_value_causes_no_server_error(send_request, route):
    operation = OPERATIONS[route]

    for item in operation.inputs:
        for value in list_extreme_values(item):
            request = operation.build_request({item: value})
            assert_success_or_refusal(send_request(request), request)


@pytest.mark.parametrize("route", ROUTES_WITH_INPUTS)
def test_random_values_cause_no_server_error(send_request, route):
    operation = OPERATIONS[route]
    strategies = {item: build_value_strategy(item) for item in operation.inputs}

    @settings(
        derandomize=True,
        database=None,
        deadline=None,
        max_examples=10,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(st.fixed_dictionaries({}, optional=strategies).map(operation.build_request))
    def check_request(request):
        assert_success_or_refusal(send_request(request), request)

    check_request()


@pytest.mark.parametrize("route", ROUTES_WITH_BODY)
def test_malformed_body_causes_no_server_error(send_request, route):
    for content in MALFORMED_BODIES:
        request = OPERATIONS[route].build_request({}) | {"content": content}
        assert_success_or_refusal(send_request(request), request)


@pytest.mark.parametrize("route", ["GET /grid", "POST /feedback"])
@pytest.mark.parametrize("header_name", HEADER_NAMES)
def test_extreme_header_causes_no_server_error(send_request, route, header_name):
    for value in EXTREME_HEADER_VALUES:
        request = OPERATIONS[route].build_request({}) | {"headers": {header_name: value}}
        assert_success_or_refusal(send_request(request), request)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_extreme_unsubscribe_token_is_not_found(send_request, method):
    """The unsubscribe page is HTML, so the OpenAPI document omits it."""
    token = Input("query", "token", {"type": "string"})
    operation = Operation(method, "/unsubscribe", [token], body_type=None)

    for value in list_extreme_values(token):
        assert send_request(operation.build_request({token: value})).status_code == 404
