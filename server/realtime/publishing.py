"""Messages to open sockets, published when the current transaction commits.

A client can fetch all that a message says, so losing one loses nothing and never fails a write.
"""

import asyncio
import logging
from functools import cache
from threading import Lock, Thread
from typing import Any
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from redis import RedisError

from households.models import Member
from realtime.protocol import CloseCode, get_tablet_group, get_user_group

logger = logging.getLogger(__name__)
publisher_lock = Lock()


def notify_tablet(tablet_id: UUID) -> None:
    publish_message([get_tablet_group(tablet_id)], {"type": "fetch"})


def notify_parents(
    *, household_id: UUID, child_id: UUID | None = None, details: dict[str, Any] | None = None
) -> None:
    """Tell the household's current members that something they can see has changed.

    `details` are further keys of the message, which narrow what a phone has to fetch.
    """
    user_ids = Member.objects.filter(household_id=household_id).values_list("user_id", flat=True)
    publish_message(
        [get_user_group(user_id) for user_id in user_ids],
        build_changed_message(household_id, child_id) | (details or {}),
    )


def notify_households(household_ids: list[UUID]) -> None:
    """Do what `notify_parents` does for each of `household_ids`, in one query."""
    members = Member.objects.filter(household__in=household_ids)
    for user_id, household_id in members.values_list("user_id", "household_id"):
        publish_message([get_user_group(user_id)], build_changed_message(household_id))


def build_changed_message(household_id: UUID, child_id: UUID | None = None) -> dict[str, Any]:
    return {
        "type": "changed",
        "householdId": str(household_id),
        "childId": str(child_id) if child_id else None,
    }


def publish_message(groups: list[str], message: dict[str, Any]) -> None:
    publish_on_commit(groups, {"type": "forward.message", "message": message})


def close_sockets(group: str, code: CloseCode) -> None:
    publish_on_commit([group], {"type": "close.socket", "code": code.value})


def publish_on_commit(groups: list[str], event: dict[str, Any]) -> None:
    def publish() -> None:
        # `cache` alone would let concurrent first calls each start a loop.
        with publisher_lock:
            loop = get_publisher_loop()
        asyncio.run_coroutine_threadsafe(send_to_groups(groups, event), loop).result()

    transaction.on_commit(publish, robust=True)


@cache
def get_publisher_loop() -> asyncio.AbstractEventLoop:
    """Return one lasting loop, because the channel layer opens a Redis connection for each loop."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="publisher", daemon=True).start()
    return loop


async def send_to_groups(groups: list[str], event: dict[str, Any]) -> bool:
    """Return whether Redis accepted the event."""
    try:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            for group in groups:
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Socket event %s was not published: %r", event["type"], error)
        return False
    return True
