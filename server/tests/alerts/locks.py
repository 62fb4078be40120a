from sqlalchemy import text

from tests.waiting import wait_until

COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def wait_for_blocked_backend(session):
    """Return when another connection waits for a lock that `session` holds."""
    wait_until(lambda: session.scalar(COUNT_BLOCKED_BACKENDS), timeout_seconds=60)
