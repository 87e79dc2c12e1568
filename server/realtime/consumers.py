import asyncio
import json
from contextlib import suppress
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings

from access.authentication import Caller, authenticate_token
from common.errors import ApiError
from realtime.keepalive import Message, SocketIdentity, keepalive_loop
from realtime.protocol import CloseCode, get_tablet_group, get_token_group, get_user_group
from tablets.models import Tablet


def parse_token(text: str | None) -> str:
    """Return the token of an `authenticate` message, or an empty string for anything else."""
    try:
        message = json.loads(text or "")
    except (ValueError, RecursionError):
        return ""
    match message:
        case {"type": "authenticate", "token": str(token)}:
            return token
        case _:
            return ""


def list_groups(caller: Caller) -> list[str]:
    if isinstance(caller, Tablet):
        return [get_tablet_group(caller.id)]
    return [get_user_group(caller.user_id), get_token_group(caller.id)]


class UpdatesConsumer(AsyncWebsocketConsumer):
    """Authenticates with its first message, then only sends."""

    authentication_timer: asyncio.Task[None] | None = None
    is_authenticated = False
    is_closed = False

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        finally:
            # `disconnect` does not run when a handler raises.
            self.is_closed = True
            self.cancel_authentication_timer()
            keepalive_loop.remove_socket(self)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class first switches threads to close old database connections. The only query
        # here runs in `database_sync_to_async`, which closes them itself.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.authentication_timer = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.UNAUTHENTICATED)

    def cancel_authentication_timer(self) -> None:
        if self.authentication_timer is not None:
            self.authentication_timer.cancel()
            self.authentication_timer = None

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated or self.is_closed:
            return
        self.cancel_authentication_timer()
        try:
            caller = await database_sync_to_async(authenticate_token)(parse_token(text_data))
        except ApiError:
            await self.close(CloseCode.UNAUTHENTICATED)
            return

        self.is_authenticated = True
        # The base class leaves `self.groups` on disconnect.
        self.groups = list_groups(caller)
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        keepalive_loop.add_socket(self, SocketIdentity(caller.id, isinstance(caller, Tablet)))
        await self.send_message({"type": "ready"})

    async def send_message(self, message: Message) -> None:
        if not self.is_closed:
            # An ASGI server raises `OSError` for a client that has just disconnected.
            with suppress(OSError):
                await self.send(json.dumps(message))

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            with suppress(OSError):
                await super().close(code, reason)

    async def forward_message(self, event: dict[str, Any]) -> None:
        await self.send_message(event["message"])

    async def close_socket(self, event: dict[str, Any]) -> None:
        await self.close(event["code"])
