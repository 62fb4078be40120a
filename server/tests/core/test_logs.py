import logging

from trachtblick.core.logs import RedactingFormatter


def test_traceback_names_the_errors_without_their_messages():
    error = RuntimeError("imker@example.org")
    error.__cause__ = ValueError("51.3, 9.5")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (RuntimeError, error, None)})

    text = RedactingFormatter().format(record)

    assert text == "Failed\nbuiltins.RuntimeError\nCaused by:\nbuiltins.ValueError"
