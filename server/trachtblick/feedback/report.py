"""Feedback as the operator reads it in a terminal."""

import re
import textwrap
from datetime import date, datetime, time

from sqlmodel import Session, col, select

from trachtblick.accounts.models import User
from trachtblick.core.clock import LOCAL_TIME_ZONE
from trachtblick.feedback.models import Feedback

# All but tab and line feed. A terminal would execute them.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")


def print_feedback(session: Session, since: date | None) -> None:
    """Print the feedback from the local date `since` onwards, oldest first."""
    statement = select(Feedback, User.email).join(User).order_by(col(Feedback.created_at))
    if since is not None:
        start = datetime.combine(since, time.min, LOCAL_TIME_ZONE)
        statement = statement.where(Feedback.created_at >= start)
    entries = [_format_entry(feedback, email) for feedback, email in session.exec(statement)]
    print("\n\n".join(entries) or "No feedback.")


def _format_entry(feedback: Feedback, email: str) -> str:
    local_time = feedback.created_at.astimezone(LOCAL_TIME_ZONE)
    heading = f"{local_time:%Y-%m-%d %H:%M}  {email}  app {feedback.app_version}"
    return CONTROL_CHARACTERS.sub("", f"{heading}\n{textwrap.indent(feedback.text, '    ')}")
