"""Extreme and random values for the inputs of a request."""

import math

from hypothesis import strategies as st

from tests.api_properties.operations import RESOURCE_ID, get_valid_value

WRONG_TYPE_VALUES = [None, [[]], {"a": 1}, "a\x00b", "\ud800", math.nan]
EXTREME_NUMBERS = [-1, 0, 0.5, 2**31, 2**63, 10**400, 1e308, -math.inf, "²", True]
EXTREME_DATES = [
    *("0001-01-01", "1999-12-31", "2000-01-01", "2024-02-29", "2025-12-31", "2026-01-01"),
    *("2026-02-30", "2026-04-16", "2026-04-23", "2026-12-31", "9999-12-31", 10**18),
]
EXTREME_STRINGS = ["", " ", "🐝", "x" * 5000, "%_\\'\"<{}>", "a\r\nb", 0]
# Values that pass the pattern of an input and are extreme within it.
EXTREME_VALUES_BY_NAME = {
    "cursor": [
        f"0001-01-01T00:00:00+23:59_{RESOURCE_ID}",
        f"9999-12-31T23:59:59-23:59_{RESOURCE_ID}",
    ],
    "email": ["a\x00@example.org", "a@bücher.de", "a@xn--a.de", "a@[::1]"],
    "lat": [-90, 90],
    "lon": [-180, 180],
    "password": ["Honigraum\x002026", "Honigraum\ud8002026"],
    "season": [2000, 2025, 2027, 9999],
    "year": [2000, 2025, 2027, 9999],
}
MALFORMED_BODIES = [
    *(b"", b"{", b"null", b"NaN", b'"text"', b"[]", b"{}", b"[null]", b"\xff\xfe{", b"\x00"),
    *(b'{"\\ud800": 1}', b"9" * 5000, b"[" * 100_000, b" " * 300_000),
]
HEADER_NAMES = ["Authorization", "Content-Type", "Accept-Encoding", "If-None-Match"]
EXTREME_HEADER_VALUES = [
    *(b"", b"\xff\xfe", b"x" * 10_000, b"*", b"text/plain", b"multipart/form-data"),
    *(b"application/json; charset=utf-16", b"Bearer", b"Bearer \xff.\xff.\xff", b"Bearer e30.e30."),
]


def list_extreme_values(item):
    match item.schema:
        case {"type": "integer" | "number"}:
            limits = [item.schema[key] for key in ("minimum", "maximum") if key in item.schema]
            values = EXTREME_NUMBERS + limits
        case {"format": "date"}:
            values = EXTREME_DATES
        case {"format": "uuid"} | {"enum": _} | {"type": "boolean"}:
            values = [""]
        case {"type": "array"}:
            values = [[], get_valid_value(item.name, item.schema) * 2]
        case _:
            values = EXTREME_STRINGS
    return WRONG_TYPE_VALUES + values + EXTREME_VALUES_BY_NAME.get(item.name, [])


def build_value_strategy(item):
    """Return a strategy for random values of the type of `item`, and for its extreme values."""
    match item.schema:
        case {"enum": members}:
            values = st.sampled_from(members)
        case {"type": "integer"}:
            values = st.integers()
        case {"type": "number"}:
            values = st.floats()
        case {"type": "boolean"}:
            values = st.booleans()
        case {"format": "date"}:
            values = st.dates().map(str)
        case {"format": "uuid"}:
            values = st.uuids().map(str)
        case _:
            values = st.text(st.characters())
    return values | st.sampled_from(list_extreme_values(item))
