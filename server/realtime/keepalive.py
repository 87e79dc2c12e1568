"""One keepalive loop for all sockets of a process, with a constant number of queries.

A tablet polls after 12 seconds of silence, and a process holds more tablets than it can serve by
polling. Late keepalives would overload it for good, so they are spread out and never wait long.
"""

import asyncio
import logging
from collections.abc import Collection
from dataclasses import dataclass
from itertools import cycle
from typing import Any, Protocol
from uuid import UUID

from channels.db import database_sync_to_async
from django.conf import settings
from django.db import OperationalError
from django.db.models import Exists, OuterRef

from accounts.models import ParentToken
from commands.models import Command
from common.clock import get_current_time
from common.database import select_ids
from realtime.protocol import CloseCode
from tablets.models import Tablet
from tablets.presence import record_contacts

logger = logging.getLogger(__name__)

# The sockets are split into this many batches, which are spaced evenly over the interval.
BATCH_COUNT = 10
QUERY_TIMEOUT_SECONDS = 1.0

Message = dict[str, Any]


class Socket(Protocol):
    async def send_message(self, message: Message) -> None: ...

    async def close(self, code: int) -> None: ...


@dataclass(frozen=True, slots=True)
class SocketIdentity:
    """The id of the socket's `Tablet` or `ParentToken`."""

    id: UUID
    is_tablet: bool


def build_tablet_messages(tablet_ids: Collection[UUID]) -> dict[UUID, Message]:
    record_contacts(tablet_ids)
    pending_commands = Command.objects.filter_pending(get_current_time())
    rows = Tablet.objects.filter(pk__in=select_ids(tablet_ids)).values_list(
        "pk", "config_version", Exists(pending_commands.filter(tablet=OuterRef("pk")))
    )
    return {
        tablet_id: {"type": "fetch"}
        if has_pending_command
        else {"type": "keepalive", "configVersion": config_version}
        for tablet_id, config_version, has_pending_command in rows
    }


def build_parent_messages(token_ids: Collection[UUID]) -> dict[UUID, Message]:
    tokens = ParentToken.objects.filter_unexpired(get_current_time()).filter(pk__in=token_ids)
    return {token_id: {"type": "keepalive"} for token_id in tokens.values_list("pk", flat=True)}


def build_messages(identities: Collection[SocketIdentity]) -> dict[UUID, Message]:
    """Return the keepalive message of each identity that is still valid."""
    tablet_ids = [identity.id for identity in identities if identity.is_tablet]
    token_ids = [identity.id for identity in identities if not identity.is_tablet]
    return build_tablet_messages(tablet_ids) | build_parent_messages(token_ids)


async def load_messages(identities: Collection[SocketIdentity]) -> dict[UUID, Message]:
    """Run `build_messages`. A slow or failed database gives every identity a bare keepalive."""
    # Sockets authenticate on the shared thread, so these queries use another.
    build_in_thread = database_sync_to_async(build_messages, thread_sensitive=False)
    task = asyncio.ensure_future(build_in_thread(identities))
    try:
        # Cancelling the task would wait for its thread, so the timeout leaves it running.
        return await asyncio.wait_for(asyncio.shield(task), QUERY_TIMEOUT_SECONDS)
    except (TimeoutError, OperationalError) as error:
        logger.warning("The keepalive queries failed: %r", error)
        return {identity.id: {"type": "keepalive"} for identity in identities}


async def send_keepalives(batch: dict[Socket, SocketIdentity]) -> None:
    messages = await load_messages(batch.values()) if batch else {}
    for socket, identity in batch.items():
        if message := messages.get(identity.id):
            await socket.send_message(message)
        else:
            await socket.close(CloseCode.UNAUTHENTICATED)


class KeepaliveLoop:
    """Runs while at least one socket is registered."""

    def __init__(self) -> None:
        self.identities: dict[Socket, SocketIdentity] = {}
        self.task: asyncio.Task[None] | None = None

    def add_socket(self, socket: Socket, identity: SocketIdentity) -> None:
        self.identities[socket] = identity
        if self.task is None:
            self.task = asyncio.create_task(self.run_forever())

    def remove_socket(self, socket: Socket) -> None:
        self.identities.pop(socket, None)
        if not self.identities and self.task is not None:
            self.task.cancel()
            self.task = None

    async def run_forever(self) -> None:
        loop = asyncio.get_running_loop()
        due_at = loop.time()
        for batch_index in cycle(range(BATCH_COUNT)):
            due_at += settings.SOCKET_KEEPALIVE_INTERVAL_SECONDS / BATCH_COUNT
            await asyncio.sleep(due_at - loop.time())
            batch = {
                socket: identity
                for socket, identity in self.identities.items()
                if identity.id.int % BATCH_COUNT == batch_index
            }
            try:
                await send_keepalives(batch)
            except Exception:
                logger.exception("Keepalive batch %s failed", batch_index)


keepalive_loop = KeepaliveLoop()
