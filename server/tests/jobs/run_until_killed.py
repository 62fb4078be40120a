"""Run one task of the worker and send SIGKILL to this process after a given SQL statement.

Arguments: name of the task, current time, part of the statement. Settings are in the environment.
"""

import signal
import sys
from datetime import datetime

from sqlalchemy import event

from dev.clock import FixedClock
from tests.jobs.factories import create_providers
from trachtblick.core.database import create_database_engine
from trachtblick.core.settings import Settings
from trachtblick.delivery.push_gateway import QueuePushGateway
from trachtblick.jobs.worker import Worker
from trachtblick.mail.smtp import MailSettings, SmtpMailer

task_name, now, statement_fragment = sys.argv[1:]
settings = Settings()
engine = create_database_engine(settings.database_url)


@event.listens_for(engine, "after_cursor_execute", named=True)
def kill_process(statement, **_):
    if statement_fragment in statement:
        signal.raise_signal(signal.SIGKILL)


clock, mailer = FixedClock(datetime.fromisoformat(now)), SmtpMailer(MailSettings())
worker = Worker(engine, settings, clock, create_providers(), mailer, QueuePushGateway())
getattr(worker, task_name)()
