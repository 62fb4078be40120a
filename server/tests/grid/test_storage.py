import pytest
from sqlalchemy.exc import OperationalError

from trachtblick.grid.storage import fetch_binary_rows


def test_lost_connection_raises_the_error_that_the_api_reports_as_503(session):
    with pytest.raises(OperationalError):
        fetch_binary_rows(session, "SELECT pg_terminate_backend(pg_backend_pid())")
