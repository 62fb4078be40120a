"""An HTTP server on loopback that stands in for all four weather services."""

import hashlib
from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

from trachtblick.weather.settings import WeatherSettings

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class Request:
    path: str
    query: dict[str, str]
    etag: str | None


@dataclass(frozen=True)
class Response:
    # An iterable is sent chunk by chunk, without a Content-Length.
    body: bytes | Iterable[bytes] = b""
    status_code: int = HTTPStatus.OK
    headers: Mapping[str, str] = field(default_factory=dict)


Handler = Callable[[Request], Response]


class FeedServer(ThreadingHTTPServer):
    """Serves `routes`, file contents or handlers by path, and an index for each directory."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.routes: dict[str, bytes | Handler] = {}
        self.requests: list[Request] = []
        self.base_url = f"http://127.0.0.1:{self.server_port}"

    def get_settings(self) -> WeatherSettings:
        return WeatherSettings(
            dwd_base_url=f"{self.base_url}/dwd/",
            mosmix_base_url=f"{self.base_url}/mosmix/",
            geosphere_base_url=f"{self.base_url}/geosphere/",
            meteoswiss_base_url=f"{self.base_url}/meteoswiss/",
        )

    def get_environment(self) -> dict[str, str]:
        """Return the variables that point a `trachtblick` process at this server."""
        return {name.upper(): url for name, url in self.get_settings().model_dump().items()}

    def create_response(self, request: Request) -> Response:
        route = self.routes.get(request.path)
        if callable(route):
            return route(request)
        if route is not None:
            etag = f'"{hashlib.sha256(route).hexdigest()}"'
            if request.etag == etag:
                return Response(status_code=HTTPStatus.NOT_MODIFIED)
            return Response(route, headers={"ETag": etag})
        if request.path.endswith("/"):
            return Response(self._render_index(request.path))
        return Response(status_code=HTTPStatus.NOT_FOUND)

    def _render_index(self, directory: str) -> bytes:
        names = [path.removeprefix(directory) for path in self.routes if path.startswith(directory)]
        # The real index truncates long labels.
        lines = "".join(
            f'<a href="{name}">{name[:20]}..&gt;</a>  01-Jan-2026 08:00:00  1234\r\n'
            for name in sorted(names)
        )
        return f'<html><body><pre><a href="../">../</a>\r\n{lines}</pre></body></html>'.encode()


class _RequestHandler(BaseHTTPRequestHandler):
    server: FeedServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        request = Request(url.path, dict(parse_qsl(url.query)), self.headers["If-None-Match"])
        self.server.requests.append(request)
        response = self.server.create_response(request)
        # A client disconnects when it reaches a timeout or a size limit.
        with suppress(ConnectionError):
            self._write_response(response)

    def log_message(self, *_: object, **__: object) -> None:
        """Print no access log."""

    def _write_response(self, response: Response) -> None:
        headers, chunks = response.headers, response.body
        if isinstance(chunks, bytes):
            headers, chunks = {"Content-Length": str(len(chunks)), **headers}, [chunks]
        self.send_response(response.status_code)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.writelines(chunks)


@contextmanager
def run_feed_server() -> Iterator[FeedServer]:
    with FeedServer() as server:
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        try:
            yield server
        finally:
            server.shutdown()
