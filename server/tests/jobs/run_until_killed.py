"""Run the daily job and send SIGKILL to this process after a given SQL statement.

Arguments: database URL, current time, part of the statement.
"""

import signal
import sys
from datetime import datetime

from sqlalchemy import event

from dev.clock import FixedClock
from tests.jobs.factories import create_providers
from trachtblick.core.database import create_database_engine
from trachtblick.jobs.daily import run_daily_job

database_url, now, statement_fragment = sys.argv[1:]
engine = create_database_engine(database_url)


@event.listens_for(engine, "after_cursor_execute", named=True)
def kill_process(statement, **_):
    if statement_fragment in statement:
        signal.raise_signal(signal.SIGKILL)


run_daily_job(engine, create_providers(), FixedClock(datetime.fromisoformat(now)))
