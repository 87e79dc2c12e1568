from collections.abc import Collection
from uuid import UUID

from django.db import connection
from django.db.models.expressions import RawSQL


def select_ids(ids: Collection[UUID]) -> RawSQL:
    """Return `ids` for an `__in` lookup as one parameter, which the ORM need not visit singly."""
    return RawSQL("SELECT unnest(%s::uuid[])", [list(ids)])


def release_connection() -> None:
    """Return the connection to the pool before a slow call, unless a transaction needs it."""
    if not connection.in_atomic_block:
        connection.close()
