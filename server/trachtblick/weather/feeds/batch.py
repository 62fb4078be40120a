"""Concurrent downloads in which one bad file does not affect the others."""

import logging
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from itertools import islice
from typing import TypeVar

from trachtblick.weather.feeds.download import UnavailableError
from trachtblick.weather.providers import ProviderError

CONCURRENT_DOWNLOAD_COUNT = 4
MAX_CONSECUTIVE_FAILURE_COUNT = 8

Key = TypeVar("Key")
Result = TypeVar("Result")

logger = logging.getLogger(__name__)


def fetch_all(fetch: Callable[[Key], Result], keys: Iterable[Key]) -> Iterator[Result]:
    """Yield `fetch(key)` in the order of `keys`, and log and skip each `ProviderError`.

    Downloads run only `CONCURRENT_DOWNLOAD_COUNT` ahead of the consumer, which bounds memory.
    The batch ends early during an outage, where hundreds of timeouts would block the job for hours.
    """
    remaining_keys = iter(keys)
    consecutive_failure_count = 0
    with ThreadPoolExecutor(CONCURRENT_DOWNLOAD_COUNT) as executor:
        futures = deque(
            executor.submit(fetch, key) for key in islice(remaining_keys, CONCURRENT_DOWNLOAD_COUNT)
        )
        while futures:
            try:
                result = futures.popleft().result()
            except ProviderError as error:
                logger.warning("Skipped %s", error)
                if isinstance(error, UnavailableError):
                    consecutive_failure_count += 1
            else:
                consecutive_failure_count = 0
                yield result
            if consecutive_failure_count == MAX_CONSECUTIVE_FAILURE_COUNT:
                logger.error("Stopped after %d unavailable files", consecutive_failure_count)
                return
            futures.extend(executor.submit(fetch, key) for key in islice(remaining_keys, 1))
