import io
from zipfile import ZIP_BZIP2, ZipFile

import pytest

from dev.feeds.dwd import build_zip
from trachtblick.weather.feeds.formats import SizeLimitError, read_columns, read_zip_text


def test_zip_member_above_50_megabytes_is_refused():
    content = build_zip({"data.txt": bytes(50_000_001)})

    with pytest.raises(SizeLimitError, match="over 50,000,000 bytes"):
        read_zip_text(content, "*.txt")


def test_compression_method_with_unbounded_reads_is_refused():
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_BZIP2) as archive:
        archive.writestr("data.txt", "a")

    with pytest.raises(ValueError, match="unsupported compression method"):
        read_zip_text(buffer.getvalue(), "*.txt")


def test_columns_are_selected_by_their_padded_names():
    rows = read_columns(" b;  a\r\n 1;  2\r\n", ";", ["a", "b"], ["c"])

    assert list(rows) == [["2", "1", ""]]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("a;b\n1;1", "the last line is truncated"),
        ("a;b\n1\n", "line 2 has 1 of 2 fields"),
        ("<html>\n", "the header lacks a"),
    ],
)
def test_invalid_table_is_refused(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        list(read_columns(text, ";", ["a"]))
