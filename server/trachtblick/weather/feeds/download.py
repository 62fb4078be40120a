"""HTTP downloads with timeouts, size limits, rate limits and retries."""

import asyncio
from collections.abc import Callable
from contextlib import ExitStack
from dataclasses import dataclass
from typing import Any, NamedTuple, TypeVar, cast

import httpx
import stamina
from anyio.from_thread import start_blocking_portal
from pyrate_limiter import Limiter, Rate

from trachtblick.weather.feeds.formats import SizeLimitError
from trachtblick.weather.providers import ProviderError

ATTEMPT_COUNT = 3
INITIAL_BACKOFF_SECONDS = 1
MAX_RETRY_AFTER_SECONDS = 60
USER_AGENT = "Trachtblick"

Result = TypeVar("Result")


@dataclass(frozen=True)
class DownloadLimits:
    # Applies to the body after HTTP content decoding.
    max_bytes: int = 30_000_000
    # Applies to connecting and to each read.
    idle_timeout_seconds: float = 30
    # Applies to one attempt, from connecting to the end of the body.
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
        self._client = httpx.AsyncClient(
            base_url=base_url,
            timeout=limits.idle_timeout_seconds,
            headers={"User-Agent": USER_AGENT},
        )
        # The timeouts of httpx apply per read, and only an asynchronous request can be cancelled
        # at a deadline. The portal runs the requests of all threads on one event loop.
        self._exit_stack = ExitStack()
        self._portal = self._exit_stack.enter_context(start_blocking_portal())
        self._exit_stack.callback(self._portal.call, self._client.aclose)

    def close(self) -> None:
        self._exit_stack.close()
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
        try:
            response, content = self._portal.call(self._download, path, headers)
            if cache_entry and response.status_code == httpx.codes.NOT_MODIFIED:
                return cast(Result, cache_entry.result)
            _check_status(label, response)
            if not content:
                raise ValueError("the body is empty")
            result = parse(content)
        except TimeoutError as error:
            seconds = self._limits.total_timeout_seconds
            raise UnavailableError(f"{label}: the transfer exceeds {seconds} seconds") from error
        except httpx.RequestError as error:
            raise UnavailableError(f"{label}: {error!r}") from error
        except SizeLimitError as error:
            raise ProviderError(f"{label}: {error}") from error
        except ValueError as error:
            raise InvalidContentError(f"{label}: {error}") from error
        if use_etag and "ETag" in response.headers:
            self._cache[path] = _CacheEntry(response.headers["ETag"], result)
        return result

    async def _download(self, path: str, headers: dict[str, str]) -> tuple[httpx.Response, bytes]:
        content = bytearray()
        async with (
            asyncio.timeout(self._limits.total_timeout_seconds),
            self._client.stream("GET", path, headers=headers) as response,
        ):
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > self._limits.max_bytes:
                    raise SizeLimitError(f"the body exceeds {self._limits.max_bytes:,} bytes")
        return response, bytes(content)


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
        if error.retry_after_seconds > MAX_RETRY_AFTER_SECONDS:
            return False
        return float(error.retry_after_seconds)
    return isinstance(error, UnavailableError | InvalidContentError)
