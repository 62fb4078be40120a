"""The `{code, message}` error format of the API."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

logger = logging.getLogger(__name__)


class ApiError(Exception):
    """A refusal that the client receives as `status_code`. The app translates `code`."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


def create_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(ascii(part).strip("'") for part in first_error["loc"])
        message = f"{location}: {first_error['msg']}"
        return create_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # The name of status 413 depends on the Python version.
        code = "body_too_large" if status == 413 else status.name.lower()
        return create_error_response(ApiError(error.status_code, code, error.detail, error.headers))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", type(error.orig).__name__)
        message = "The database is unavailable. Retry the request."
        return create_error_response(ApiError(503, "service_unavailable", message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after the response, so that the server logs it."""
        return create_error_response(ApiError(500, "server_error", "The request failed."))
