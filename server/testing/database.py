import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.db import OperationalError, connection

POLL_INTERVAL_SECONDS = 0.01
MAX_POLL_COUNT = 1000


@contextmanager
def terminate_connection() -> Iterator[None]:
    """Make the queries inside the block fail as they do after a database crash."""
    with suppress(OperationalError), connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")
    try:
        yield
    finally:
        # Django does this after each request, but its test client does not.
        connection.close()


def wait_until_blocking() -> None:
    """Return when another connection waits for a lock that this one holds."""
    with connection.cursor() as cursor:
        for _ in range(MAX_POLL_COUNT):
            cursor.execute(
                "SELECT FROM pg_locks "
                "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.rowcount:
                return
            time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"No connection was blocked after {MAX_POLL_COUNT} polls")
