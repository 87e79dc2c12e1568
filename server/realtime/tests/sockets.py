from typing import Any

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from testing.clients import ApiClient

RECEIVE_TIMEOUT_SECONDS = 10


class SocketPool:
    """Opens sockets to the ASGI application and closes them after the test."""

    def __init__(self) -> None:
        self.communicators: list[WebsocketCommunicator] = []

    async def connect(self) -> WebsocketCommunicator:
        communicator = WebsocketCommunicator(application, "/ws/v1")
        self.communicators.append(communicator)
        await communicator.connect(RECEIVE_TIMEOUT_SECONDS)
        return communicator

    async def connect_as(self, client: ApiClient) -> WebsocketCommunicator:
        communicator = await self.connect()
        await communicator.send_json_to({"type": "authenticate", "token": client.token})
        assert await receive_message(communicator) == {"type": "ready"}
        return communicator

    async def disconnect_all(self) -> None:
        while self.communicators:
            await self.communicators.pop().disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_message(communicator: WebsocketCommunicator) -> Any:
    return await communicator.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(communicator: WebsocketCommunicator) -> Any:
    return (await communicator.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def send_request(client: ApiClient, method: str, path: str, body: Any = None) -> Any:
    return await database_sync_to_async(client.send)(method, path, body)
