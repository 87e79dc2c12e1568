from collections.abc import Collection
from uuid import UUID

from django.db import connection
from django.db.models.expressions import RawSQL


def select_ids(ids: Collection[UUID]) -> RawSQL:
    """Return `ids` for an `__in` lookup as one string. A list is converted item by item."""
    id_list = ",".join(item.hex for item in ids)
    return RawSQL("SELECT unnest(string_to_array(%s, ',')::uuid[])", [id_list])


def release_connection() -> None:
    """Return the connection to the pool before a slow call, unless a transaction needs it."""
    if not connection.in_atomic_block:
        connection.close()
