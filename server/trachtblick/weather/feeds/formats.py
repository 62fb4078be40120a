"""Readers of the container formats that the feeds share. Invalid content raises `ValueError`."""

import csv
import io
import math
import zlib
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from fnmatch import fnmatchcase
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

MAX_MEMBER_BYTES = 50_000_000
# zipfile raises RuntimeError for an encrypted member or an unsupported version.
ZIP_ERRORS = (BadZipFile, zlib.error, EOFError, RuntimeError, OverflowError)


class SizeLimitError(ValueError):
    """A download or a zip member exceeds its size limit."""


@contextmanager
def open_zip_member(content: bytes, name_pattern: str, max_bytes: int) -> Iterator[IO[bytes]]:
    """Open the first member whose name matches the shell pattern `name_pattern`."""
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            members = (
                item for item in archive.infolist() if fnmatchcase(item.filename, name_pattern)
            )
            member = next(members, None)
            if member is None:
                raise ValueError(f"the zip file has no member {name_pattern}")
            # zipfile stops at the declared size, and bounds each read for these two methods.
            if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise ValueError(f"unsupported compression method {member.compress_type}")
            if member.file_size > max_bytes:
                raise SizeLimitError(f"{name_pattern} decompresses to over {max_bytes:,} bytes")
            with archive.open(member) as file:
                yield file
    except ZIP_ERRORS as error:
        raise ValueError(f"invalid zip file: {error}") from error


def read_zip_text(content: bytes, name_pattern: str) -> str:
    with open_zip_member(content, name_pattern, MAX_MEMBER_BYTES) as file:
        return file.read(MAX_MEMBER_BYTES).decode("latin-1")


def read_columns(
    text: str, delimiter: str, columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> Iterator[list[str]]:
    """Yield each row's stripped values of `columns`, then of `optional_columns` ("" if absent)."""
    if not text.endswith("\n"):
        raise ValueError("the last line is truncated")
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter)
    try:
        names = [name.strip() for name in next(reader)]
        if missing_columns := [column for column in columns if column not in names]:
            raise ValueError(f"the header lacks {', '.join(missing_columns)}")
        indexes = [
            names.index(column) if column in names else None
            for column in (*columns, *optional_columns)
        ]
        for row in filter(None, reader):
            if len(row) != len(names):
                raise ValueError(f"line {reader.line_num} has {len(row)} of {len(names)} fields")
            yield ["" if index is None else row[index].strip() for index in indexes]
    except csv.Error as error:
        raise ValueError(f"line {reader.line_num}: {error}") from error


def parse_temperature(text: str, missing_text: str = "") -> float:
    return math.nan if text == missing_text else float(text)
