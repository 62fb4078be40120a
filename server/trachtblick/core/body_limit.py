"""The size limit of request bodies. Starlette's own middleware answers in plain text."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# The largest valid body, the alert rules of 20 apiaries, has about 40 kB.
MAX_BODY_BYTES = 262_144


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI replaces any other exception type with a 400 while it reads a body.
        raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes.")
