import gzip
import itertools
import time
from contextlib import ExitStack, closing, suppress
from socketserver import BaseRequestHandler
from threading import Event

import pytest
import stamina
from pyrate_limiter import Duration, Rate

from dev.feeds.server import Response, run_feed_server
from tests.weather.factories import respond_with
from trachtblick.weather.feeds.download import Downloader, DownloadLimits, UnavailableError
from trachtblick.weather.providers import ProviderError


@pytest.fixture
def create_downloader(feed_server):
    with ExitStack() as stack:
        yield lambda **limits: stack.enter_context(
            closing(Downloader(feed_server.base_url, DownloadLimits(**limits)))
        )


@pytest.mark.parametrize(
    "failure",
    [
        Response(status_code=500),
        Response(status_code=429),
        Response(b""),
        Response(b"malformed"),
        Response(b"4", headers={"Content-Length": "2"}),
        Response(b"42", headers={"Content-Encoding": "gzip"}),
    ],
    ids=["500", "429", "empty", "malformed", "truncated", "invalid encoding"],
)
def test_failed_download_is_retried(feed_server, create_downloader, failure):
    feed_server.routes["/file"] = respond_with(failure, b"42")

    assert create_downloader().fetch_file("file", int) == 42


def test_download_fails_after_three_attempts(feed_server, create_downloader):
    feed_server.routes["/file"] = respond_with(Response(status_code=500))

    with pytest.raises(UnavailableError, match="file: HTTP 500"):
        create_downloader().fetch_file("file", int)

    assert len(feed_server.requests) == 3


def test_missing_file_is_not_retried(feed_server, create_downloader):
    with pytest.raises(ProviderError, match="HTTP 404"):
        create_downloader().fetch_file("file", int)

    assert len(feed_server.requests) == 1


def test_refused_connection_is_reported_as_unavailable():
    with run_feed_server() as stopped_server:
        downloader = Downloader(stopped_server.base_url, DownloadLimits())

    with closing(downloader), pytest.raises(UnavailableError, match="ConnectError"):
        downloader.fetch_file("file", int)


def test_unresponsive_service_times_out(feed_server, create_downloader):
    release_event = Event()
    feed_server.routes["/file"] = lambda request: release_event.wait(10) and Response(b"42")

    with pytest.raises(UnavailableError, match="Timeout"):
        create_downloader(idle_timeout_seconds=0.05).fetch_file("file", int)

    release_event.set()


def test_slow_transfer_times_out(feed_server, create_downloader):
    def generate_slow_body():
        while True:
            time.sleep(0.01)
            yield b"1"

    feed_server.routes["/file"] = lambda request: Response(generate_slow_body())

    with pytest.raises(UnavailableError, match=r"exceeds 0\.05 seconds"):
        create_downloader(total_timeout_seconds=0.05).fetch_file("file", int)


def test_slow_response_headers_time_out(feed_server, create_downloader):
    class SlowHeaderHandler(BaseRequestHandler):
        def handle(self):
            with suppress(ConnectionError):
                self.request.sendall(b"HTTP/1.1 200 OK\r\nServer: ")
                for _ in range(200):
                    time.sleep(0.01)
                    self.request.sendall(b"x")

    feed_server.RequestHandlerClass = SlowHeaderHandler

    with pytest.raises(UnavailableError, match=r"exceeds 0\.05 seconds"):
        create_downloader(total_timeout_seconds=0.05).fetch_file("file", int)


@pytest.mark.parametrize(
    "response",
    [
        Response(itertools.repeat(b"1" * 100)),
        Response(gzip.compress(b"1" * 100_000), headers={"Content-Encoding": "gzip"}),
    ],
    ids=["endless", "compressed"],
)
def test_oversized_body_is_refused_without_retry(feed_server, create_downloader, response):
    feed_server.routes["/file"] = respond_with(response)

    with pytest.raises(ProviderError, match="exceeds 1,000 bytes"):
        create_downloader(max_bytes=1000).fetch_file("file", len)

    assert len(feed_server.requests) == 1


def test_retry_waits_for_the_rate_limit_reset(feed_server, create_downloader, monkeypatch):
    rate_limited = Response(status_code=429, headers={"ratelimit-reset": "30"})
    feed_server.routes["/file"] = respond_with(rate_limited, b"42")
    delays_seconds = []
    monkeypatch.setattr(time, "sleep", delays_seconds.append)

    with stamina.set_testing(False):
        create_downloader().fetch_file("file", int)

    assert delays_seconds == [30]


def test_rate_limit_reset_beyond_60_seconds_is_not_awaited(feed_server, create_downloader):
    rate_limited = Response(status_code=429, headers={"ratelimit-reset": "3000"})
    feed_server.routes["/file"] = respond_with(rate_limited, b"42")

    with pytest.raises(UnavailableError, match="HTTP 429"):
        create_downloader().fetch_file("file", int)


def test_exhausted_quota_sends_no_request(feed_server, create_downloader):
    feed_server.routes["/file"] = b"42"
    downloader = create_downloader(rates=(Rate(1, Duration.HOUR),), rate_timeout_seconds=0.05)
    downloader.fetch_file("file", int)

    with pytest.raises(ProviderError, match="quota is exhausted"):
        downloader.fetch_file("file", int)

    assert len(feed_server.requests) == 1


def test_unchanged_file_is_not_parsed_again(feed_server, create_downloader):
    feed_server.routes["/file"] = b"42"
    downloader = create_downloader()
    first_result = downloader.fetch_file("file", list, use_etag=True)

    assert downloader.fetch_file("file", list, use_etag=True) is first_result


def test_changed_file_replaces_the_cached_result(feed_server, create_downloader):
    feed_server.routes["/file"] = b"42"
    downloader = create_downloader()
    downloader.fetch_file("file", int, use_etag=True)
    feed_server.routes["/file"] = b"43"

    assert downloader.fetch_file("file", int, use_etag=True) == 43
