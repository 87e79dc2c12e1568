from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from config.asgi import application
from realtime.tests.sockets import RECEIVE_TIMEOUT_SECONDS


async def test_refuses_a_handshake_and_keeps_no_queue_while_redis_is_down(
    redis_outage: None,
) -> None:
    communicator = WebsocketCommunicator(application, "/ws/v1")

    is_accepted, _ = await communicator.connect(RECEIVE_TIMEOUT_SECONDS)

    queues = channel_layers[DEFAULT_CHANNEL_LAYER].channels  # type: ignore[attr-defined]
    assert (is_accepted, queues) == (False, {})
