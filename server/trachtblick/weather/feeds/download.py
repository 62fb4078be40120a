"""HTTP downloads with timeouts, size limits, rate limits and retries."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, NamedTuple, TypeVar

import httpx
import stamina
from pyrate_limiter import Limiter, Rate

from trachtblick.weather.feeds.formats import SizeLimitError
from trachtblick.weather.providers import ProviderError

ATTEMPT_COUNT = 3
INITIAL_BACKOFF_SECONDS = 1
MAXIMUM_RETRY_AFTER_SECONDS = 60
USER_AGENT = "Trachtblick"

Result = TypeVar("Result")


@dataclass(frozen=True)
class DownloadLimits:
    # Applies to the body after HTTP content decoding.
    maximum_bytes: int = 30_000_000
    # Applies to connecting and to each read.
    idle_timeout_seconds: float = 30
    total_timeout_seconds: float = 120
    rates: tuple[Rate, ...] = ()
    # The longest wait for `rates` to permit a request.
    rate_timeout_seconds: float = 10


class UnavailableError(ProviderError):
    """The service does not respond, is overloaded or reports an internal error."""

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class RejectedRequestError(ProviderError):
    """The service answered with a status that a retry does not change, such as 404."""

    def __init__(self, message: str, status_code: int) -> None:
        super().__init__(message)
        self.status_code = status_code


class InvalidContentError(ProviderError):
    """The body is empty, truncated or malformed."""


class _CacheEntry(NamedTuple):
    etag: str
    result: Any


class Downloader:
    """Downloads files below one base URL. Threads can share an instance."""

    def __init__(self, base_url: str, limits: DownloadLimits) -> None:
        self._limits = limits
        self._limiter = Limiter(list(limits.rates)) if limits.rates else None
        self._cache: dict[str, _CacheEntry] = {}
        self._client = httpx.Client(
            base_url=base_url,
            timeout=limits.idle_timeout_seconds,
            headers={"User-Agent": USER_AGENT},
        )

    def close(self) -> None:
        self._client.close()
        if self._limiter:
            self._limiter.close()

    def fetch_file(
        self, path: str, parse: Callable[[bytes], Result], *, use_etag: bool = False
    ) -> Result:
        """Download and parse `path`, or raise `ProviderError` after the last attempt.

        `parse` raises `ValueError` for invalid content, which is retried like a failed transfer.
        With `use_etag`, the result is kept and returned while the file is unchanged.
        """
        for attempt in stamina.retry_context(
            on=_decide_retry,
            attempts=ATTEMPT_COUNT,
            timeout=None,
            wait_initial=INITIAL_BACKOFF_SECONDS,
        ):
            with attempt:
                result = self._fetch_once(path, parse, use_etag)
        return result

    def _fetch_once(self, path: str, parse: Callable[[bytes], Result], use_etag: bool) -> Result:
        label = f"{self._client.base_url.host}: {path.partition('?')[0]}"
        rate_timeout_seconds = self._limits.rate_timeout_seconds
        if self._limiter and not self._limiter.try_acquire(timeout=rate_timeout_seconds):
            raise ProviderError(f"{label}: the request quota is exhausted")
        cache_entry = self._cache.get(path) if use_etag else None
        headers = {"If-None-Match": cache_entry.etag} if cache_entry else {}
        result: Result
        try:
            with self._client.stream("GET", path, headers=headers) as response:
                if cache_entry and response.status_code == httpx.codes.NOT_MODIFIED:
                    result = cache_entry.result
                    return result
                _check_status(label, response)
                content = self._read_body(response)
            result = parse(content)
        except httpx.RequestError as error:
            raise UnavailableError(f"{label}: {error!r}") from error
        except SizeLimitError as error:
            raise ProviderError(f"{label}: {error}") from error
        except ValueError as error:
            raise InvalidContentError(f"{label}: {error}") from error
        if use_etag and "ETag" in response.headers:
            self._cache[path] = _CacheEntry(response.headers["ETag"], result)
        return result

    def _read_body(self, response: httpx.Response) -> bytes:
        # httpx restarts its timeout with every chunk, so a slow transfer needs its own deadline.
        deadline = time.monotonic() + self._limits.total_timeout_seconds
        content = bytearray()
        for chunk in response.iter_bytes():
            content += chunk
            if len(content) > self._limits.maximum_bytes:
                raise SizeLimitError(f"the body exceeds {self._limits.maximum_bytes:,} bytes")
            if time.monotonic() > deadline:
                raise httpx.ReadTimeout(
                    f"the transfer exceeds {self._limits.total_timeout_seconds} seconds"
                )
        if not content:
            raise ValueError("the body is empty")
        return bytes(content)


def _check_status(label: str, response: httpx.Response) -> None:
    message = f"{label}: HTTP {response.status_code}"
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        raise UnavailableError(message, _get_retry_after_seconds(response))
    if not response.is_success:
        raise RejectedRequestError(message, response.status_code)


def _get_retry_after_seconds(response: httpx.Response) -> int | None:
    value = response.headers.get("Retry-After", "")
    if not value and response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        value = response.headers.get("RateLimit-Reset", "")
    return int(value) if value.isdecimal() else None


def _decide_retry(error: Exception) -> bool | float:
    """Return whether to retry with exponential backoff, or the delay that the service requested."""
    if isinstance(error, UnavailableError) and error.retry_after_seconds:
        if error.retry_after_seconds > MAXIMUM_RETRY_AFTER_SECONDS:
            return False
        return float(error.retry_after_seconds)
    return isinstance(error, UnavailableError | InvalidContentError)
