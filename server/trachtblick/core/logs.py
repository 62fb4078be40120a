"""Logging that contains no e-mail address, coordinates, token or question."""

import logging
import traceback
from types import TracebackType
from typing import Any

from typing_extensions import override

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Omits the message of an exception, which can quote a row or a request body."""

    @override
    def formatException(self, exception_info: ExceptionInfo | tuple[None, None, None]) -> str:
        error = exception_info[1]
        sections = []
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{frames}{type(error).__module__}.{type(error).__qualname__}")
            error = error.__cause__
        return "\nCaused by:\n".join(sections)


def create_logging_config() -> dict[str, Any]:
    """Return the argument of `logging.config.dictConfig` and of uvicorn's `log_config`."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "default": {
                "()": RedactingFormatter,
                "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
            }
        },
        "handlers": {"default": {"class": "logging.StreamHandler", "formatter": "default"}},
        "root": {"handlers": ["default"], "level": "WARNING"},
        "loggers": {
            "trachtblick": {"level": "INFO"},
            "uvicorn.error": {"level": "INFO"},
            # Warns whenever a long task makes it skip an interval.
            "apscheduler": {"level": "ERROR"},
            # Warns of each retry without naming the download.
            "stamina": {"level": "ERROR"},
        },
    }
