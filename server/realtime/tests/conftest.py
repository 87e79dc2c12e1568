from collections.abc import AsyncIterator

import pytest
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from pytest_django import Settings

from realtime.tests.sockets import SocketPool


@pytest.fixture(autouse=True)
def postpone_keepalives(settings: Settings) -> None:
    settings.SOCKET_KEEPALIVE_INTERVAL_SECONDS = 3600


@pytest.fixture
async def sockets(transactional_db: None) -> AsyncIterator[SocketPool]:
    pool = SocketPool()
    yield pool
    await pool.disconnect_all()
    await channel_layers[DEFAULT_CHANNEL_LAYER].flush()
