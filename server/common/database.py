from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before a slow call, unless a transaction needs it."""
    if not connection.in_atomic_block:
        connection.close()
