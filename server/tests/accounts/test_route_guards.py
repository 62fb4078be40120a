"""Calls every route of the API, so that a new one cannot omit its guard."""

import re

from tests.accounts.factories import create_auth_headers, create_user

PUBLIC_ROUTES = {
    "POST /auth/register",
    "POST /auth/login",
    "POST /auth/demo",
    "POST /auth/forgot",
    "POST /auth/reset",
    "GET /imprint",
    "GET /health",
    "GET /unsubscribe",
    "POST /unsubscribe",
}
POST_ROUTES_THAT_STORE_NOTHING = {"POST /auth/refresh"}


def list_protected_routes(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }
    return routes - PUBLIC_ROUTES


def get_error_code(client, route, headers=None):
    method, path = route.split()
    response = client.request(method, re.sub(r"{\w+}", "1", path), headers=headers)
    return response.json()["code"] if response.is_error else None


def test_every_route_needs_a_token(app, client):
    routes = list_protected_routes(app)

    error_codes = {route: get_error_code(client, route) for route in routes}

    assert error_codes == dict.fromkeys(routes, "unauthorized")


def test_every_write_rejects_the_demo_account(app, client, session):
    headers = create_auth_headers(app, create_user(session, is_demo=True))
    routes = list_protected_routes(app) - POST_ROUTES_THAT_STORE_NOTHING
    write_routes = {route for route in routes if not route.startswith("GET")}

    error_codes = {route: get_error_code(client, route, headers) for route in write_routes}

    assert error_codes == dict.fromkeys(write_routes, "demo_read_only")
